import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { addTimeSpan, getUnitStart, isImpossibleDate, listCandidateDays } from './resolveDay';
import { resolveDueAt } from './resolveDueAt';
import { listCandidateHours, PERIOD_HOURS, setTimeOfDay } from './timeOfDay';
import type { DateRange, DateTimeParts, DayParts } from './types';

const HOUR_MS = 3_600_000;

function createRange(start: Date, end: Date): DateRange {
  return { startAt: start.getTime(), endAt: end.getTime() };
}

function createDayRange(date: Date | number): DateRange {
  return createRange(startOfDay(date), startOfDay(addDays(date, 1)));
}

function resolveYear({ year, month, direction, unit, unitOffset = 0 }: DayParts, now: number): number {
  const today = new Date(now);
  if (year !== undefined) return year;
  if (unit === 'year' || month === undefined) return today.getFullYear() + unitOffset;
  const monthDistance = month - 1 - today.getMonth();
  if (direction === 'previous') return today.getFullYear() - (monthDistance < 0 ? 0 : 1);
  return today.getFullYear() + (monthDistance < (direction === 'next' ? 1 : 0) ? 1 : 0);
}

function resolveWholeDays({ day = { dayOffset: 0 }, offset }: DateTimeParts, now: number): DateRange {
  const [date] = listCandidateDays(day, now);
  if (date) return createDayRange(offset ? addTimeSpan(day.dayOffset === 0 ? now : date, offset) : date);

  const { month, unit = 'year', unitOffset = 0 } = day;
  if (month !== undefined || unit === 'year') {
    const year = resolveYear(day, now);
    return createRange(new Date(year, (month ?? 1) - 1, 1), new Date(year, month ?? 12, 1));
  }
  const end = getUnitStart(unit === 'weekend' ? 'week' : unit, unitOffset + 1, now);
  return createRange(getUnitStart(unit, unitOffset, now), end);
}

function resolveBoundedDays(start: DateTimeParts, end: DateTimeParts, now: number): DateRange {
  let first = resolveWholeDays(start, now);
  let last = resolveWholeDays(end, now);
  if (start.day && first.startAt > last.startAt) {
    // The start's next occurrence follows the end, so the range is in progress.
    first = resolveWholeDays({ ...start, day: { direction: 'previous', ...start.day } }, now);
    if (first.startAt > last.startAt) last = resolveWholeDays(end, first.startAt);
  }
  return { startAt: Math.min(first.startAt, last.startAt), endAt: Math.max(first.endAt, last.endAt) };
}

function resolveTimedRange(parts: DateTimeParts, now: number): DateRange | null {
  const startAt = resolveDueAt(parts, now, { avoidsNight: true });
  if (startAt === null) return null;
  const { time, period } = parts.end ?? {};
  if (!time) return { startAt, endAt: startAt + HOUR_MS };
  const candidates = listCandidateHours(time, period)
    .flatMap(hour => [hour, hour + 24])
    .map(hour => setTimeOfDay(new Date(startAt), { ...time, hour }));
  return { startAt, endAt: Math.min(...candidates.filter(candidate => candidate > startAt)) };
}

/**
 * Returns the span that `parts` covers: whole days, a period of one day, a stated range, or the hour that starts at a
 * time of day. Returns `null` if the date is impossible.
 */
export function resolveDateRange(parts: DateTimeParts, now: number): DateRange | null {
  if (isImpossibleDate(parts, now)) return null;
  if (parts.time) return resolveTimedRange(parts, now);
  if (parts.recurrence && !parts.day) return createRange(startOfDay(now), startOfDay(addDays(now, 7)));

  if (parts.end) return resolveBoundedDays(parts, parts.end, now);
  const range = resolveWholeDays(parts, now);
  if (!parts.period) return range;
  const { startHour, endHour } = PERIOD_HOURS[parts.period];
  return {
    startAt: setTimeOfDay(new Date(range.startAt), { hour: startHour, minute: 0 }),
    endAt: setTimeOfDay(new Date(range.endAt - 1), { hour: endHour, minute: 0 }),
  };
}
