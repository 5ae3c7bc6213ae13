import type { ToolServices } from '../../../src/services/tools';
import type { FakePhone } from '../../fakes';

export function createToolViews(_phone: FakePhone): Omit<ToolServices, keyof FakePhone> {
  return {};
}
