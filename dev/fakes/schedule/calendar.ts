import { createId } from '../../../src/domain/ids';
import type { CalendarEvent, CalendarService } from '../../../src/services/schedule/calendar';
import { assertGranted } from '../assertGranted';
import type { BaseFakes } from '../base';
import { convertToAsync, createState, type FakeState } from '../device';

export interface FakeCalendar extends CalendarService {
  /** The calendar provider's data. It is on the fake disk under `state/`, outside the app's storage. */
  events: FakeState<CalendarEvent[]>;
  isWritable: FakeState<boolean>;
}

export function createFakeCalendar({ device, permissions, windows }: BaseFakes): FakeCalendar {
  const events = device.createDurableState<CalendarEvent[]>('calendarEvents', []);
  const isWritable = createState(true);
  let isObserving = false;

  function readEvents(): CalendarEvent[] {
    assertGranted(permissions, 'calendar');
    return events.get();
  }

  return {
    events,
    isWritable,
    listEvents: convertToAsync((startAt, endAt) => {
      const allEvents = readEvents();
      isObserving = true;
      return allEvents
        .filter(event => event.startAt < endAt && (event.endAt > startAt || event.startAt === startAt))
        .sort((first, second) => first.startAt - second.startAt);
    }),
    createEvent: convertToAsync(draft => {
      const otherEvents = readEvents();
      if (!isWritable.get()) return null;
      const event = { ...draft, id: createId(), location: '', color: '#0A68F0' };
      events.set([...otherEvents, event]);
      return event;
    }),
    deleteEvent: convertToAsync(id => events.set(readEvents().filter(event => event.id !== id))),
    openEvent: convertToAsync(({ id, title }) => {
      device.logCall('calendar.openEvent', id);
      windows.openExternalScreen({ title: 'Calendar', text: title });
    }),
    onChange: listener => events.subscribe(() => isObserving && listener()),
  };
}
