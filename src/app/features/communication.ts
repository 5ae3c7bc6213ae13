import type { Feature } from './types';

export const communicationFeature: Feature = {};
