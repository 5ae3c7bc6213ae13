import type { Scenario } from './scenario';

export const scheduleScenarios: Scenario[] = [];
