import type { Feature } from './types';

export const calculationFeature: Feature = {};
