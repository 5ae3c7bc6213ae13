import type { LauncherServices } from '../../../src/services/launcher';
import type { FakePhone } from '../../fakes';
import { emulateTouchCancellation } from './touchCancellation';

export function createLauncherViews(_phone: FakePhone): Omit<LauncherServices, keyof FakePhone> {
  emulateTouchCancellation();
  return {};
}
