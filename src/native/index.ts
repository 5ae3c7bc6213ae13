import type { Services } from '../services';
import { createAppServices } from './apps';
import { createAssistantServices } from './assistant';
import { createCommunicationServices } from './communication';
import { createCoreServices } from './core';
import { createFileServices } from './files';
import { createLauncherServices } from './launcher';
import { createPremiumServices } from './premium';
import { createSceneServices } from './scenes';
import { createScheduleServices } from './schedule';
import { createStorageServices } from './storage';
import { createToolServices } from './tools';
import { createViewerServices } from './viewer';
import { createWidgetServices } from './widgets';

export function createNativeServices(): Services {
  return {
    ...createCoreServices(),
    ...createAppServices(),
    ...createAssistantServices(),
    ...createFileServices(),
    ...createCommunicationServices(),
    ...createScheduleServices(),
    ...createLauncherServices(),
    ...createViewerServices(),
    ...createToolServices(),
    ...createStorageServices(),
    ...createSceneServices(),
    ...createWidgetServices(),
    ...createPremiumServices(),
  };
}
