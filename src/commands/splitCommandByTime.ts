import type { Command, Slots } from '../domain/assistantResult';
import { completeMoments, joinWeekdayLists } from '../domain/time/listedMoments';
import type { DateTimeParts } from '../domain/time/types';
import type { ParseContext } from '../nlu/types';
import { buildAlarmSetSlots } from './alarms/slots';
import { addDueAt, type DueSlots } from './dueSlots';

/** "Alarms for 7 and 7:30 tomorrow" gives two commands, which share the day. One with a single time is unchanged. */
export function splitCommandByTime(command: Command, context: ParseContext): Command[] {
  if (!command.slots.nextDateTime) return [command];
  const { nextDateTime, ...slots } = command.slots as Slots & DueSlots & { nextDateTime: DateTimeParts };
  const buildSlots = command.intent === 'alarm.set' ? buildAlarmSetSlots : addDueAt;
  const joinedParts = slots.dateTime ? joinWeekdayLists(slots.dateTime, nextDateTime) : nextDateTime;
  return (joinedParts ? [joinedParts] : completeMoments([slots.dateTime ?? {}, nextDateTime])).map(dateTime => ({
    intent: command.intent,
    slots: { ...buildSlots({ ...slots, dateTime }, context) },
  }));
}
