import type { Command, Slots } from '../domain/assistantResult';
import { resolveListedMoments } from '../domain/time/listedMoments';
import type { DateTimeParts } from '../domain/time/types';
import type { ParseContext } from '../nlu/types';
import { buildAlarmSetSlots } from './alarms/slots';
import { addDueAt, type DueSlots } from './dueSlots';

/** "Alarms for 7 and 7:30 tomorrow" gives two commands, which share the day. One with a single time is unchanged. */
export function splitCommandByTime(command: Command, context: ParseContext): Command[] {
  const { durationSeconds, addedSeconds } = command.slots;
  if (addedSeconds !== undefined)
    return [durationSeconds, addedSeconds].map(seconds => ({ ...command, slots: { durationSeconds: seconds } }));
  if (!command.slots.addedTimes) return [command];
  const { addedTimes, ...slots } = command.slots as Slots & DueSlots & { addedTimes: DateTimeParts[] };
  const buildSlots = command.intent === 'alarm.set' ? buildAlarmSetSlots : addDueAt;
  return resolveListedMoments(slots.dateTime ? [slots.dateTime, ...addedTimes] : addedTimes).map(dateTime => ({
    intent: command.intent,
    slots: { ...buildSlots({ ...slots, dateTime }, context) },
  }));
}
