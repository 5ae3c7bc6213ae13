import type { Scenario } from './scenario';

export const scenesScenarios: Scenario[] = [];
