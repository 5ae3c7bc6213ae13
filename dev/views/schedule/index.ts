import type { ScheduleServices } from '../../../src/services/schedule';
import type { FakePhone } from '../../fakes';

export function createScheduleViews(_phone: FakePhone): Omit<ScheduleServices, keyof FakePhone> {
  return {};
}
