import { assistantFeature } from './assistant';
import { calculationFeature } from './calculation';
import { clockFeature } from './clock';
import { communicationFeature } from './communication';
import { coreFeature } from './core';
import { launcherFeature } from './launcher';
import { premiumFeature } from './premium';
import { scenesFeature } from './scenes';
import { scheduleFeature } from './schedule';
import { storageFeature } from './storage';
import { toolsFeature } from './tools';
import { viewerFeature } from './viewer';
import { widgetsFeature } from './widgets';
import type { Feature } from './types';

export const FEATURES: Feature[] = [
  coreFeature,
  assistantFeature,
  calculationFeature,
  clockFeature,
  communicationFeature,
  scheduleFeature,
  launcherFeature,
  viewerFeature,
  toolsFeature,
  storageFeature,
  scenesFeature,
  widgetsFeature,
  premiumFeature,
];
