import type { ViewerServices } from '../../../src/services/viewer';
import type { FakePhone } from '../../fakes';

export function createViewerViews(_phone: FakePhone): Omit<ViewerServices, keyof FakePhone> {
  return {};
}
