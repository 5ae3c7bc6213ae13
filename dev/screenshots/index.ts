import { assistantScenarios } from './assistant';
import { communicationScenarios } from './communication';
import { scheduleScenarios } from './schedule';
import { launcherScenarios } from './launcher';
import { viewerScenarios } from './viewer';
import { toolsScenarios } from './tools';
import { storageScenarios } from './storage';
import { scenesScenarios } from './scenes';
import { widgetsScenarios } from './widgets';
import { premiumScenarios } from './premium';
import type { Scenario } from './scenario';

export const SCENARIOS: Scenario[] = [
  ...assistantScenarios,
  ...communicationScenarios,
  ...scheduleScenarios,
  ...launcherScenarios,
  ...viewerScenarios,
  ...toolsScenarios,
  ...storageScenarios,
  ...scenesScenarios,
  ...widgetsScenarios,
  ...premiumScenarios,
];
