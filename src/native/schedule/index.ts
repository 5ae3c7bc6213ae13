import type { ScheduleServices } from '../../services/schedule';

export function createScheduleServices(): ScheduleServices {
  return {};
}
