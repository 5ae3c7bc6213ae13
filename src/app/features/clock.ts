import type { Feature } from './types';

export const clockFeature: Feature = {};
