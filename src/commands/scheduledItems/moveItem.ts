import { addSeconds } from 'date-fns/addSeconds';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { SagaGenerator } from 'typed-redux-saga';
import { isRepeating, type ClockReading, type ScheduledItem } from '../../domain/schedule/item';
import { findOccurrence, resolveNamedDays } from '../../domain/schedule/matching';
import { toWallClock } from '../../domain/schedule/occurrences';
import { moveTiming } from '../../domain/schedule/spokenTiming';
import { cancelItem, skipOccurrences, type Timing } from '../../domain/schedule/transitions';
import type { DateTimeParts } from '../../domain/time/types';
import { readClock } from '../../store/schedule/currentItems';
import { changeItems, createItem } from '../../store/schedule/sagas';
import { addDueAt, type ChangeSlots, type DueSlots } from '../dueSlots';
import { getPreviousCardProps } from '../previousCard';
import type { CommandResult } from '../types';
import { createItemChoice, createNotFoundResult, findItems } from './lookup';
import { obtainTiming, reportTimedItem, setTimedItem, type TimedKind } from './timedItems';

interface MoveSlots extends DueSlots, ChangeSlots {
  itemId?: string;
  /** `dateTime` is the answer to the question for the new time. */
  isAnswer?: boolean;
}

/** Returns the single occurrence of a repeating item that "tomorrow's alarm" names. */
function findNamedOccurrence(
  item: ScheduledItem,
  slots: MoveSlots,
  { now, timeZone }: ClockReading,
): number | undefined {
  const range = isRepeating(item) && resolveNamedDays(slots.previousDateTime, now);
  return range ? findOccurrence(item, range, timeZone) : undefined;
}

/** Returns `undefined` without a shift, and for one that takes a repeating item to other weekdays. */
function getShiftedTime(item: ScheduledItem, { shiftSeconds, sign = 1 }: MoveSlots): DateTimeParts | undefined {
  if (shiftSeconds === undefined) return undefined;
  const source = new Date(item.dueAt);
  const date = addSeconds(source, sign * shiftSeconds);
  const time = { hour: date.getHours(), minute: date.getMinutes(), is24Hour: true };
  if (isRepeating(item)) return isSameDay(source, date) && !item.isSnoozed ? { time } : undefined;
  return { time, day: { year: date.getFullYear(), month: date.getMonth() + 1, dayOfMonth: date.getDate() } };
}

/** Replaces the occurrence at `occurrenceAt`, or else the one on the new day, by an item of its own. */
function* moveOccurrence(
  kind: TimedKind,
  series: ScheduledItem,
  timing: Timing,
  occurrenceAt?: number,
): SagaGenerator<CommandResult> {
  const item = yield* createItem({ kind, text: series.text, ...timing });
  const day = occurrenceAt ?? item.dueAt;
  const range = { startAt: startOfDay(day).getTime(), endAt: endOfDay(day).getTime() };
  yield* changeItems([series.id], (currentSeries, reading) => skipOccurrences(currentSeries, reading, range));
  return yield* reportTimedItem(kind, item, [series, cancelItem(item, yield* readClock())]);
}

/** Gives the item that `name` and `slots` select a new time. */
export function* moveItem(kind: TimedKind, slots: MoveSlots, name?: string): SagaGenerator<CommandResult> {
  const previousCard = slots.isFollowUp
    ? yield* getPreviousCardProps<{ itemIds: string[] }>('scheduledItems')
    : undefined;
  const itemId = slots.itemId ?? previousCard?.itemIds.at(-1);
  if (slots.isFollowUp && itemId === undefined) return yield* createNotFoundResult(kind);
  const items = yield* findItems(kind, { itemId, name, dateTime: slots.previousDateTime });
  const [item] = items;
  if (!item) return yield* createNotFoundResult(kind);
  if (items.length > 1) return yield* createItemChoice(kind, items, { intent: `${kind}.set`, slots: { ...slots } });

  // In "move it 30 minutes", the duration counts from the old time in an unknown direction, so the time is asked for.
  const timeSlots: MoveSlots =
    slots.isAnswer || !slots.dateTime?.offset?.seconds ? slots : { ...slots, dateTime: undefined, dueAt: undefined };
  const questionSlots: MoveSlots = { ...timeSlots, itemId, isAnswer: true };
  const reading = yield* readClock();
  const occurrenceAt = findNamedOccurrence(item, slots, reading);
  const source = occurrenceAt
    ? { ...item, dueAt: occurrenceAt, wallClock: toWallClock(occurrenceAt, reading.timeZone), weekdays: [] }
    : item;
  const shiftedTime = slots.isAnswer ? undefined : getShiftedTime(source, slots);
  const dueSlots = shiftedTime ? addDueAt({ ...questionSlots, dateTime: shiftedTime }, reading) : questionSlots;
  const timing = moveTiming(source, dueSlots.dateTime, reading) ?? (yield* obtainTiming(kind, dueSlots));
  if ('kind' in timing) return timing;
  return yield* isRepeating(item) && !timing.weekdays?.length
    ? moveOccurrence(kind, item, timing, occurrenceAt)
    : setTimedItem(kind, item.text, timing, item);
}
