import type { CalendarService } from '../../services/schedule/calendar';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { NativeCalendar } from '../specs/NativeCalendar';

export const calendar: CalendarService = {
  listEvents: (startAt, endAt) => NativeCalendar.listEvents(startAt, endAt),
  createEvent: ({ title, startAt, endAt, isAllDay }) => NativeCalendar.createEvent(title, startAt, endAt, isAllDay),
  deleteEvent: id => NativeCalendar.deleteEvent(id),
  openEvent: ({ id, startAt, endAt, isAllDay }) => NativeCalendar.openEvent(id, startAt, endAt, isAllDay),
  onChange: adaptEventEmitter(NativeCalendar.onEventsChange),
};
