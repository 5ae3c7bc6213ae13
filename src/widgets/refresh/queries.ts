import type { CalendarEvent } from '../../services/schedule/calendar';
import type { DeviceControl, DeviceControlService } from '../../services/schedule/deviceControls';
import type { WidgetQuery } from './queryCache';

export function createControlQuery<Data>(
  control: DeviceControl,
  readControl: (service: DeviceControlService) => Promise<Data>,
): WidgetQuery<Data> {
  return {
    key: control,
    loadData: ({ services }) => readControl(services.deviceControls),
    subscribe: ({ deviceControls }, listener) =>
      deviceControls.onChange(changedControl => changedControl === control && listener()),
  };
}

/** Requires the `calendar` permission. */
export function createEventsQuery(startAt: number, endAt: number): WidgetQuery<CalendarEvent[]> {
  return {
    key: `events ${startAt} ${endAt}`,
    loadData: ({ services }) => services.calendar.listEvents(startAt, endAt),
    subscribe: ({ calendar }, listener) => calendar.onChange(listener),
  };
}
