import type { Scenario } from './scenario';

export const premiumScenarios: Scenario[] = [];
