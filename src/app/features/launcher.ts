import type { Feature } from './types';

export const launcherFeature: Feature = {};
