import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { createDate, findNthWeekday } from './calendar';
import { getHolidayDate } from './holidays';
import type { CalendarUnit, DateTimeParts, DayParts, TimeSpan } from './types';

/** Covers the longest wait for a February 29 (8 years) and for a weekday on the 31st (under 30 months). */
const MAX_CYCLE_COUNT = 30;

export function addTimeSpan(date: Date | number, { months, days, seconds }: TimeSpan): number {
  return addDays(addMonths(date, months), days).getTime() + Math.round(seconds * 1000);
}

/** Returns the first day of the unit that lies `offset` units from `now`. Weeks start on Monday. */
export function getUnitStart(unit: CalendarUnit, offset: number, now: number): Date {
  const today = new Date(now);
  if (unit === 'year') return new Date(today.getFullYear() + offset, 0, 1);
  if (unit === 'month') return new Date(today.getFullYear(), today.getMonth() + offset, 1);
  return addDays(startOfISOWeek(today), offset * 7 + (unit === 'weekend' ? 5 : 0));
}

/** Returns the unit in which `day` occurs once, or `null` if it does not name a single day. */
function getCycleUnit(day: DayParts): CalendarUnit | null {
  if (day.holiday) return 'year';
  if ((day.dayOfMonth ?? day.weekdayOrdinal) !== undefined) return day.month === undefined ? 'month' : 'year';
  return day.weekday === undefined || day.month !== undefined ? null : 'week';
}

function findDayInCycle(day: DayParts, cycleStart: Date): Date | null {
  const year = day.year ?? cycleStart.getFullYear();
  const month = day.month ?? cycleStart.getMonth() + 1;
  if (day.holiday) return getHolidayDate(day.holiday, year, day.holidayRegion);
  if (day.dayOfMonth !== undefined) return createDate(year, month, day.dayOfMonth);
  if (day.weekday === undefined) return null;
  if (day.weekdayOrdinal !== undefined) return findNthWeekday(year, month, day.weekday, day.weekdayOrdinal);
  return addDays(cycleStart, (day.weekday - cycleStart.getDay() + 7) % 7);
}

/**
 * Returns the dates that `day` can mean, nearest first. A second date follows when the phrase repeats, as "Friday"
 * does, for use when the time has passed on the first. The list is empty for an impossible date and for a longer span.
 */
export function listCandidateDays(day: DayParts, now: number): Date[] {
  const today = startOfDay(now);
  if (day.dayOffset !== undefined) return [startOfDay(addDays(today, day.dayOffset))];
  const cycleUnit = getCycleUnit(day);
  if (!cycleUnit) return [];
  if (day.unit || day.year !== undefined) {
    const date = findDayInCycle(day, getUnitStart(day.unit ?? cycleUnit, day.unitOffset ?? 0, now));
    return date ? [date] : [];
  }

  const step = day.direction === 'previous' ? -1 : 1;
  const requiredWeekday = cycleUnit === 'month' ? day.weekday : undefined;
  const dates: Date[] = [];
  for (let cycleIndex = 0; cycleIndex < MAX_CYCLE_COUNT && dates.length < 2; cycleIndex++) {
    const date = findDayInCycle(day, getUnitStart(cycleUnit, cycleIndex * step, now));
    if (!date || date.getDay() !== (requiredWeekday ?? date.getDay())) continue;
    const distance = (date.getTime() - today.getTime()) * step;
    if (distance > 0 || (distance === 0 && !day.direction)) dates.push(date);
  }
  return dates;
}

/** `Date` reads the years 0 to 99 as 1900 to 1999. */
function isSupportedYear({ year }: DayParts): boolean {
  return year === undefined || (year >= 100 && year <= 9999);
}

/** Returns whether `parts` names a day that the calendar does not have, such as February 30. */
export function isImpossibleDate(parts: DateTimeParts, now: number): boolean {
  return [parts.day, parts.end?.day].some(
    day => day && (!isSupportedYear(day) || (getCycleUnit(day) && listCandidateDays(day, now).length === 0)),
  );
}
