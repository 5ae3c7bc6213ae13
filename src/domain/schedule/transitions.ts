import { createId } from '../ids';
import type { DateRange } from '../time/types';
import { convertWallClock } from '../time/zonedTime';
import {
  DEFAULT_SNOOZE_SECONDS,
  getRemainingMs,
  isPaused,
  isPending,
  isRepeating,
  MAX_SNOOZE_SECONDS,
  MAX_TEXT_LENGTH,
  MAX_TIMER_SECONDS,
  ScheduleError,
  type ClockReading,
  type ItemKind,
  type ScheduledItem,
} from './item';
import { DAY_MS, getNextWallClock, getWallClock, listOccurrences, toWallClock } from './occurrences';

/** Returns the changed item, or throws a `ScheduleError`. */
export type Transition = (item: ScheduledItem, reading: ClockReading) => ScheduledItem;

/** Has `wallClock`, or `dueAt` for a fixed instant. */
export type Timing = Partial<Pick<ScheduledItem, 'dueAt' | 'wallClock' | 'weekdays'>>;

/** A timer has `durationSeconds` instead of a timing. */
export type ItemDraft = Timing & { kind: ItemKind; id?: string; text?: string; durationSeconds?: number };

function validateTimerLength(seconds: number): void {
  if (!(seconds >= 1 && seconds <= MAX_TIMER_SECONDS)) throw new ScheduleError('timerLength');
}

/** Returns the trimmed text. */
export function validateText(kind: ItemKind, input: string): string {
  const text = input.trim();
  if (text.length > MAX_TEXT_LENGTH) throw new ScheduleError('textLength');
  if (text === '' && kind === 'reminder') throw new ScheduleError('textMissing');
  return text;
}

/** Throws unless the result is in the future. */
export function resolveFirstDueAt(
  { dueAt, wallClock, weekdays = [] }: Timing,
  { now, timeZone }: ClockReading,
): number {
  const [firstDueAt = dueAt ?? now] = listOccurrences({ wallClock, weekdays }, now, timeZone);
  if (firstDueAt <= now) throw new ScheduleError('pastTime');
  return firstDueAt;
}

export function buildItem(draft: ItemDraft, reading: ClockReading): ScheduledItem {
  const { id = createId(), kind, wallClock, weekdays = [], durationSeconds = 0 } = draft;
  const { now, timeZone } = reading;
  const text = validateText(kind, draft.text ?? '');
  const item: ScheduledItem = { id, kind, text, state: 'scheduled', dueAt: now, createdAt: now, timeZone, weekdays };
  return kind === 'timer'
    ? restartTimer(item, reading, durationSeconds)
    : { ...item, wallClock, dueAt: resolveFirstDueAt(draft, reading) };
}

function scheduleAt(item: ScheduledItem, dueAt: number): ScheduledItem {
  const { endedAt, isSnoozed, isSwitchedOff, pausedRemainingMs, deliveredAlertId, ...lastingFields } = item;
  return { ...lastingFields, state: 'scheduled', dueAt };
}

/** Applies the passage of time and changes of the clock or zone. Returns `item` itself when it is up to date. */
export const advanceItem: Transition = (item, { now, timeZone }) => {
  if (!isPending(item)) return item;
  const followsWallClock = item.wallClock !== undefined && !item.isSnoozed;
  const dueAt =
    followsWallClock && item.timeZone !== timeZone && item.dueAt > now
      ? convertWallClock(toWallClock(item.dueAt, item.timeZone), timeZone)
      : item.dueAt;
  if (dueAt > now && !followsWallClock) return item;

  const [nextDueAt = dueAt] = listOccurrences(item, now, timeZone);
  if (dueAt > now)
    return nextDueAt === item.dueAt && timeZone === item.timeZone ? item : { ...item, dueAt: nextDueAt, timeZone };
  const recentOccurrences = listOccurrences(item, now - 7 * DAY_MS, timeZone, 8).filter(time => time <= now);
  const firedAt = Math.max(dueAt, ...recentOccurrences);
  return { ...item, state: 'fired', firedAt, dueAt: nextDueAt, timeZone, isSnoozed: false };
};

export const cancelItem: Transition = (item, { now }) => ({
  ...item,
  state: 'cancelled',
  endedAt: now,
  isSwitchedOff: false,
});

export const dismissItem: Transition = (item, { now }) => {
  if (item.state !== 'fired' && !(item.state === 'scheduled' && item.isSnoozed)) return item;
  const [nextDueAt] = isRepeating(item) ? listOccurrences(item, now, item.timeZone) : [];
  return nextDueAt ? scheduleAt(item, nextDueAt) : { ...item, state: 'dismissed', endedAt: now };
};

export function snoozeItem(
  item: ScheduledItem,
  { now }: ClockReading,
  seconds = DEFAULT_SNOOZE_SECONDS,
): ScheduledItem {
  if (!(seconds >= 1 && seconds <= MAX_SNOOZE_SECONDS)) throw new ScheduleError('snoozeLength');
  return { ...scheduleAt(item, now + Math.round(seconds * 1000)), isSnoozed: true };
}

/** Removes the occurrences of a repeating item that lie in `range`. */
export function skipOccurrences(item: ScheduledItem, { now, timeZone }: ClockReading, range: DateRange): ScheduledItem {
  const skippedRanges: [number, number][] = [
    ...(item.skippedRanges ?? []).filter(([, end]) => end > now - DAY_MS),
    [toWallClock(range.startAt, timeZone), toWallClock(range.endAt, timeZone)],
  ];
  return advanceItem({ ...item, skippedRanges }, { now, timeZone });
}

export const switchAlarmOff: Transition = (item, reading) => ({ ...cancelItem(item, reading), isSwitchedOff: true });

/** An alarm whose date has passed moves to the next day that has its time. */
export const switchAlarmOn: Transition = (item, reading) => {
  const wallClock = getWallClock(item, reading.timeZone);
  const nextWallClock = getNextWallClock(wallClock, reading.now, reading.timeZone);
  return buildItem({ ...item, wallClock: Math.max(wallClock, nextWallClock) }, reading);
};

export const pauseTimer: Transition = (item, { now }) =>
  isPending(item) ? { ...item, pausedRemainingMs: getRemainingMs(item, now) } : item;

export const resumeTimer: Transition = (item, { now }) =>
  isPaused(item) ? scheduleAt(item, now + getRemainingMs(item, now)) : item;

export function restartTimer(
  item: ScheduledItem,
  { now }: ClockReading,
  seconds = item.durationSeconds ?? 0,
): ScheduledItem {
  validateTimerLength(seconds);
  return { ...scheduleAt(item, now + Math.round(seconds * 1000)), durationSeconds: seconds };
}

/** A paused timer stays paused, and one that has fired runs again. */
export function extendTimer(item: ScheduledItem, { now }: ClockReading, deltaSeconds = 60): ScheduledItem {
  const remainingMs = getRemainingMs(item, now) + Math.round(deltaSeconds * 1000);
  validateTimerLength(remainingMs / 1000);
  return isPaused(item) ? { ...item, pausedRemainingMs: remainingMs } : scheduleAt(item, now + remainingMs);
}

/** Brings back an earlier version of an item, unless its only occurrence has passed since. */
export const restoreItem: Transition = ({ deliveredAlertId, ...item }, { now, timeZone }) => {
  if (!isPending(item) || item.dueAt > now) return item;
  const [dueAt] = listOccurrences(item, now, timeZone);
  if (dueAt === undefined) throw new ScheduleError('pastTime');
  return { ...scheduleAt(item, dueAt), timeZone };
};

/** What a button on a screen, card, widget or notification can do to an item. */
export const ITEM_ACTIONS = {
  addMinute: extendTimer,
  cancel: cancelItem,
  dismiss: dismissItem,
  pause: pauseTimer,
  restart: restartTimer,
  resume: resumeTimer,
  snooze: snoozeItem,
  switchOff: switchAlarmOff,
  switchOn: switchAlarmOn,
} satisfies Record<string, Transition>;
export type ItemAction = keyof typeof ITEM_ACTIONS;
