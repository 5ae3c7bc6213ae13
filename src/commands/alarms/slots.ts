import { resolveDueAt } from '../../domain/time/resolveDueAt';
import type { DateTimeParts } from '../../domain/time/types';
import type { ParseContext } from '../../nlu/types';
import type { ChangeSlots } from '../dueSlots';
import { cleanItemName } from '../scheduledItems/cleanItemName';
import type { ItemSelection } from '../selection';

export interface AlarmSetSlots extends ChangeSlots {
  /** As it was said. It holds the recurrence. */
  dateTime?: DateTimeParts;
  /** Epoch milliseconds of the first ring. Absent until `dateTime` names a time: ask for the slot `dueAt`. */
  dueAt?: number;
  name?: string;
  /** "Wake me": an ambiguous hour is in the morning. */
  isWakeUp?: boolean;
}

/** Slots of `alarm.query`. */
export interface AlarmSelection extends ItemSelection {
  name?: string;
  /** "The 7 am alarm", "tomorrow's alarms". */
  dateTime?: DateTimeParts;
}

export interface AlarmCancelSlots extends AlarmSelection {
  /** "Stop" or "turn off" rather than "delete": a ringing alarm is meant, if there is one. */
  isStop?: boolean;
  /** Only the next ring of a repeating alarm is meant. */
  isSkip?: boolean;
}

export interface AlarmSnoozeSlots {
  durationSeconds?: number;
}

export function buildAlarmSelection({
  isWeekdays,
  ...slots
}: AlarmSelection & { isWeekdays?: boolean }): AlarmSelection {
  return isWeekdays
    ? { ...slots, dateTime: { ...slots.dateTime, recurrence: { kind: 'weekly', weekdays: [1, 2, 3, 4, 5] } } }
    : slots;
}

export function buildAlarmSetSlots(
  { seconds, ...captures }: AlarmSetSlots & { seconds?: number },
  { now }: ParseContext,
): AlarmSetSlots {
  const dateTime = captures.dateTime ?? (seconds ? { offset: { months: 0, days: 0, seconds } } : undefined);
  const options = { prefersMorning: captures.isWakeUp, prefersMorningOnLaterDay: true };
  const name = cleanItemName(captures.name);
  return { ...captures, name, dateTime, dueAt: (dateTime && resolveDueAt(dateTime, now, options)) ?? undefined };
}
