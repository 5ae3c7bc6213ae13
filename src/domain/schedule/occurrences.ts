// Hermes caches the local UTC offset across a time-zone change, so every function here takes the zone explicitly.
import { convertWallClock, getUtcOffsetMinutes } from '../time/zonedTime';
import { isRepeating, type ScheduledItem } from './item';

export const DAY_MS = 86_400_000;

type OccurrenceRule = Pick<ScheduledItem, 'wallClock' | 'weekdays' | 'skippedRanges'>;

export function toWallClock(timestamp: number, timeZone: string): number {
  return timestamp + getUtcOffsetMinutes(timestamp, timeZone) * 60_000;
}

/** Returns the wall clock with the date of `dateWallClock` and the time of day of `timeWallClock`. */
export function combineWallClocks(dateWallClock: number, timeWallClock: number): number {
  return dateWallClock - (dateWallClock % DAY_MS) + (timeWallClock % DAY_MS);
}

/** Returns the wall clock that `item` was set to. Snoozing does not change it. */
export function getWallClock(item: ScheduledItem, timeZone: string): number {
  return item.wallClock ?? toWallClock(item.dueAt, timeZone);
}

/** Returns the first `count` occurrences of `rule` that are later than `after`, in epoch milliseconds. */
export function listOccurrences(rule: OccurrenceRule, after: number, timeZone: string, count = 1): number[] {
  const { wallClock: firstWallClock, weekdays, skippedRanges = [] } = rule;
  if (firstWallClock === undefined) return [];
  if (!isRepeating(rule)) return [convertWallClock(firstWallClock, timeZone)].filter(dueAt => dueAt > after);

  const occurrences: number[] = [];
  const startWallClock = Math.max(firstWallClock, combineWallClocks(toWallClock(after, timeZone), firstWallClock));
  for (let wallClock = startWallClock; occurrences.length < count; wallClock += DAY_MS) {
    const isSkipped = skippedRanges.some(([start, end]) => wallClock >= start && wallClock < end);
    if (isSkipped || !weekdays.includes(new Date(wallClock).getUTCDay())) continue;
    const dueAt = convertWallClock(wallClock, timeZone);
    if (dueAt > after) occurrences.push(dueAt);
  }
  return occurrences;
}

/** Returns the first wall clock later than `now` that has the time of day of `wallClock`. */
export function getNextWallClock(wallClock: number, now: number, timeZone: string): number {
  const todayWallClock = combineWallClocks(toWallClock(now, timeZone), wallClock);
  return convertWallClock(todayWallClock, timeZone) > now ? todayWallClock : todayWallClock + DAY_MS;
}
