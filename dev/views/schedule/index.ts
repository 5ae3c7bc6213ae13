import type { ScheduleServices } from '../../../src/services/schedule';
import type { FakePhone } from '../../fakes';
import { DatePicker } from './DatePicker';

export { AlertBanners } from './AlertBanners';

export function createScheduleViews(_phone: FakePhone): Omit<ScheduleServices, keyof FakePhone> {
  return { DatePicker };
}
