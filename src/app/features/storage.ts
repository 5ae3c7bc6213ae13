import type { Feature } from './types';

export const storageFeature: Feature = {};
