import type { Services } from '../../src/services';
import type { FakePhone } from '../fakes';
import { SafeAreaProvider } from './SafeAreaProvider';
import { createScheduleViews } from './schedule';
import { createViewerViews } from './viewer';
import { createToolViews } from './tools';
import { createStorageViews } from './storage';
import { createSceneViews } from './scenes';
import { createWidgetViews } from './widgets';

/** Completes `phone` with the browser's stand-ins for native views. */
export function addFakeViews(phone: FakePhone): FakePhone & Services {
  return {
    ...phone,
    SafeAreaProvider,
    ...createScheduleViews(phone),
    ...createViewerViews(phone),
    ...createToolViews(phone),
    ...createStorageViews(phone),
    ...createSceneViews(phone),
    ...createWidgetViews(phone),
  };
}
