import type { Scenario } from './scenario';

export const widgetsScenarios: Scenario[] = [];
