import type { BaseFakes } from '../base';
import { createFakeAlerts, type FakeAlerts } from './alerts';
import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createFakeDeviceControls, type FakeDeviceControls } from './deviceControls';

export interface ScheduleFakes {
  alerts: FakeAlerts;
  calendar: FakeCalendar;
  deviceControls: FakeDeviceControls;
}

export function createScheduleFakes(base: BaseFakes): ScheduleFakes {
  return {
    alerts: createFakeAlerts(base),
    calendar: createFakeCalendar(base),
    deviceControls: createFakeDeviceControls(base),
  };
}
