import type { Scenario } from './scenario';

export const storageScenarios: Scenario[] = [];
