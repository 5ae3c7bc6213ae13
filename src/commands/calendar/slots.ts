import type { DateTimeParts } from '../../domain/time/types';
import type { DueSlots } from '../dueSlots';

/** `dueAt` is the start. A `dateTime` with a day and no time describes an all-day event. */
export interface CalendarCreateSlots extends DueSlots {
  /** "lunch with Ana", without the date and time. */
  title?: string;
  durationSeconds?: number;
}

export interface CalendarQuerySlots {
  /** Resolves to a range with `resolveDateRange`. */
  dateTime?: DateTimeParts;
  /** Words of the event's title, without generic nouns: "Ana" in "when is my meeting with Ana". */
  query?: string;
  /** Only the next event is asked for. */
  isNext?: boolean;
}
