import { coreNamespaces } from './core';
import { assistantNamespaces } from './assistant';
import { communicationNamespaces } from './communication';
import { scheduleNamespaces } from './schedule';
import { launcherNamespaces } from './launcher';
import { viewerNamespaces } from './viewer';
import { toolNamespaces } from './tools';
import { storageNamespaces } from './storage';
import { sceneNamespaces } from './scenes';
import { widgetNamespaces } from './widgets';
import { premiumNamespaces } from './premium';

export const en = {
  ...coreNamespaces,
  ...assistantNamespaces,
  ...communicationNamespaces,
  ...scheduleNamespaces,
  ...launcherNamespaces,
  ...viewerNamespaces,
  ...toolNamespaces,
  ...storageNamespaces,
  ...sceneNamespaces,
  ...widgetNamespaces,
  ...premiumNamespaces,
};
