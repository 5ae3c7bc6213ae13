import { createBaseFakes, type BaseFakes } from './base';
import type { FakePhoneOptions } from './core';
import { createCommunicationFakes, type CommunicationFakes } from './communication';
import { createLauncherFakes, type LauncherFakes } from './launcher';
import { createPremiumFakes, type PremiumFakes } from './premium';
import { createSceneFakes, type SceneFakes } from './scenes';
import { createScheduleFakes, type ScheduleFakes } from './schedule';
import { createStorageFakes, type StorageFakes } from './storage';
import { createToolFakes, type ToolFakes } from './tools';
import { createViewerFakes, type ViewerFakes } from './viewer';
import { createWidgetFakes, type WidgetFakes } from './widgets';

/** Every service but the native views, with the controls of its fake. It runs in Node and in the browser. */
export type FakePhone = BaseFakes &
  CommunicationFakes &
  LauncherFakes &
  PremiumFakes &
  SceneFakes &
  ScheduleFakes &
  StorageFakes &
  ToolFakes &
  ViewerFakes &
  WidgetFakes;

export function createFakePhone(options: FakePhoneOptions = {}): FakePhone {
  const base = createBaseFakes(options);
  return {
    ...base,
    ...createCommunicationFakes(base),
    ...createLauncherFakes(base),
    ...createPremiumFakes(base),
    ...createSceneFakes(base),
    ...createScheduleFakes(base),
    ...createStorageFakes(base),
    ...createToolFakes(base),
    ...createViewerFakes(base),
    ...createWidgetFakes(base),
  };
}
