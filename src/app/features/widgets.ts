import type { Feature } from './types';

export const widgetsFeature: Feature = {};
