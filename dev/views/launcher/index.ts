import type { LauncherServices } from '../../../src/services/launcher';
import type { FakePhone } from '../../fakes';

export function createLauncherViews(_phone: FakePhone): Omit<LauncherServices, keyof FakePhone> {
  return {};
}
