import type { Feature } from './types';

export const scenesFeature: Feature = {};
