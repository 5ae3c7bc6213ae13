import { resolveDueAt } from '../domain/time/resolveDueAt';
import type { DateTimeParts } from '../domain/time/types';
import type { ParseContext } from '../nlu/types';

export interface DueSlots {
  /** As it was said. It holds the recurrence, and the end of a range. */
  dateTime?: DateTimeParts;
  /** Epoch milliseconds. Absent until `dateTime` names a time of day: ask for the slot `dueAt`. */
  dueAt?: number;
}

export interface ChangeSlots {
  /** "Move my alarm to 8": an existing item gets the new time. */
  isChange?: boolean;
  /** Selects that item: "7 am" in "change my 7 am alarm to 8". */
  previousDateTime?: DateTimeParts;
  /** Selects the item of the last reply: "make it 8". */
  isFollowUp?: boolean;
  /** "15 minutes earlier": the distance from the item's time, and its direction. */
  shiftSeconds?: number;
  sign?: 1 | -1;
}

export function addDueAt<IntentSlots extends DueSlots>(
  slots: IntentSlots,
  { now }: Pick<ParseContext, 'now'>,
): IntentSlots {
  return { ...slots, dueAt: (slots.dateTime && resolveDueAt(slots.dateTime, now, { avoidsNight: true })) ?? undefined };
}
