import type { Scenario } from './scenario';

export const launcherScenarios: Scenario[] = [];
