import type { Scenario } from './scenario';

export const viewerScenarios: Scenario[] = [];
