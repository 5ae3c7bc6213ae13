import type { WidgetServices } from '../../../src/services/widgets';
import type { FakePhone } from '../../fakes';

export function createWidgetViews(_phone: FakePhone): Omit<WidgetServices, keyof FakePhone> {
  return {};
}
