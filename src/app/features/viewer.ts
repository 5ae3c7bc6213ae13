import type { Feature } from './types';

export const viewerFeature: Feature = {};
