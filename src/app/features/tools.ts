import type { Feature } from './types';

export const toolsFeature: Feature = {};
