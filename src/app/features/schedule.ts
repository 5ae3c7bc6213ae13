import type { Feature } from './types';

export const scheduleFeature: Feature = {};
