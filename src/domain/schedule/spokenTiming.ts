import { resolveRepeatWeekdays } from '../time/recurrence';
import { isImpossibleDate, listCandidateDays } from '../time/resolveDay';
import { resolveDueAt } from '../time/resolveDueAt';
import { listCandidateHours } from '../time/timeOfDay';
import type { DateTimeParts } from '../time/types';
import { isRepeating, type ClockReading, type ScheduledItem } from './item';
import { combineWallClocks, DAY_MS, getNextWallClock, getWallClock, toWallClock } from './occurrences';
import type { Timing } from './transitions';

const FIRST_DAYTIME_HOUR = 7;
/** A reminder that moves from 4 pm "to 9" moves to the morning, and one from 6 pm to the evening. */
const DAYTIME_BIAS_MS = 4 * 3_600_000;

/** A time that daylight saving skips resolves to a later one. The following days must keep the time that was said. */
function getSpokenWallClock({ time, period }: DateTimeParts, dueAt: number, timeZone: string): number {
  const unshiftedWallClock = toWallClock(dueAt - DAY_MS, timeZone) + DAY_MS;
  const isSpokenHour = time && listCandidateHours(time, period).includes(new Date(unshiftedWallClock).getUTCHours());
  return isSpokenHour ? unshiftedWallClock : toWallClock(dueAt, timeZone);
}

/** Converts the slots of a request to an item's timing, or returns why that is not possible. */
export function resolveTiming(
  { dateTime = {}, dueAt }: { dateTime?: DateTimeParts; dueAt?: number },
  { now, timeZone }: ClockReading,
): Timing | 'impossibleDate' | 'missingTime' | 'unsupportedRepeat' {
  const weekdays = resolveRepeatWeekdays(dateTime, dueAt ?? now);
  if (!weekdays) return 'unsupportedRepeat';
  if (dueAt === undefined) return isImpossibleDate(dateTime, now) ? 'impossibleDate' : 'missingTime';
  const isElapsedTime = Boolean(dateTime.offset?.seconds) && !dateTime.time;
  if (weekdays.length > 0 || !(isElapsedTime || dateTime.timeZone))
    return { wallClock: getSpokenWallClock(dateTime, dueAt, timeZone), weekdays };
  // "In one minute" can pass while the user answers a question or grants a permission.
  return { dueAt: isElapsedTime && dueAt <= now ? (resolveDueAt(dateTime, now) ?? dueAt) : dueAt };
}

/** Returns a timing that does not repeat for each weekday of "on Monday and Thursday", and otherwise `timing` alone. */
export function splitSingleWeek(timing: Timing, { recurrence }: DateTimeParts = {}): Timing[] {
  const { wallClock, weekdays = [] } = timing;
  if (recurrence?.kind !== 'weekly' || !recurrence.isSingleWeek || wallClock === undefined) return [timing];
  return Array.from({ length: 7 }, (_, dayIndex) => ({ wallClock: wallClock + dayIndex * DAY_MS })).filter(day =>
    weekdays.includes(new Date(day.wallClock).getUTCDay()),
  );
}

/**
 * Returns the timing of `item` with only its time of day, or only its day, replaced by `parts`. An ambiguous hour is
 * the one nearer to the old time. Returns `null` when `parts` is a whole new timing.
 */
export function moveTiming(
  item: ScheduledItem,
  parts: DateTimeParts = {},
  { now, timeZone }: ClockReading,
): Timing | null {
  const { time, period, day, offset, recurrence } = parts;
  if (offset ?? recurrence ?? parts.timeZone) return null;
  const previousWallClock = getWallClock(item, timeZone);
  if (day) {
    const [date] = time || period || isRepeating(item) ? [] : listCandidateDays(day, now);
    return date ? { wallClock: combineWallClocks(toWallClock(date.getTime(), timeZone), previousWallClock) } : null;
  }
  if (!time) return null;
  const getDistance = (candidate: number): number => {
    const hour = new Date(candidate).getUTCHours();
    const isDaytime = hour >= FIRST_DAYTIME_HOUR && hour < FIRST_DAYTIME_HOUR + 12;
    const isPreferred = item.kind === 'reminder' && isDaytime && candidate > toWallClock(now, timeZone);
    return Math.abs(candidate - previousWallClock) - (isPreferred ? DAYTIME_BIAS_MS : 0);
  };
  const [wallClock = previousWallClock] = listCandidateHours(time, period)
    .map(hour => combineWallClocks(previousWallClock, (hour * 60 + time.minute) * 60_000))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return { wallClock: Math.max(wallClock, getNextWallClock(wallClock, now, timeZone)), weekdays: item.weekdays };
}
