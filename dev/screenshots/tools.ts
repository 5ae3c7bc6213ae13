import type { Scenario } from './scenario';

export const toolsScenarios: Scenario[] = [];
