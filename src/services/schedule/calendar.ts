import type { Subscribe } from '../subscription';

/** Times are epoch milliseconds, and `endAt` is exclusive. An all-day event starts and ends at local midnight. */
export interface CalendarEventDraft {
  title: string;
  startAt: number;
  endAt: number;
  isAllDay: boolean;
}

/** One occurrence of an event. The occurrences of a repeating event share their `id`. */
export interface CalendarEvent extends CalendarEventDraft {
  id: string;
  location: string;
  /** `#RRGGBB`. */
  color: string;
}

/** Requires the `calendar` permission. Event text must not be stored, logged or sent. */
export interface CalendarService {
  /** Resolves to the occurrences that overlap the range, ordered by start. Declined events are omitted. */
  listEvents: (startAt: number, endAt: number) => Promise<CalendarEvent[]>;
  /** Resolves to the event, or to `null` when the phone has no writable calendar. */
  createEvent: (draft: CalendarEventDraft) => Promise<CalendarEvent | null>;
  deleteEvent: (id: string) => Promise<void>;
  /** Shows the occurrence in the calendar app. Rejects when there is none. */
  openEvent: (event: CalendarEvent) => Promise<void>;
  /** Emits only after the first `listEvents`. */
  onChange: Subscribe;
}
