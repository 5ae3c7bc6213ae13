import type { DateTimeParts } from '../../domain/time/types';
import type { ParseContext } from '../../nlu/types';
import { addDueAt, type DueSlots } from '../dueSlots';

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

const TITLE_LEAD_IN_PATTERN = /^(?:(?:that|que) )?(?:(?:(?:i|we) have|tengo|tenemos) (?!to |que ))?/i;

export function buildEventSlots(slots: CalendarCreateSlots, context: ParseContext): CalendarCreateSlots {
  return addDueAt({ ...slots, title: slots.title?.replace(TITLE_LEAD_IN_PATTERN, '') }, context);
}
