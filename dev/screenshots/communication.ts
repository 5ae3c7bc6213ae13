import type { Scenario } from './scenario';

export const communicationScenarios: Scenario[] = [];
