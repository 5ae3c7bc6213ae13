import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { setTimeOfDay } from './timeOfDay';
import type { DateTimeParts, Weekday } from './types';

export interface WeeklySchedule {
  /** 0 to 23, local time. */
  hour: number;
  minute: number;
  /** An empty list allows every weekday. */
  weekdays: readonly number[];
}

/** Returns the days on `weekdays` from the day of `startAt` to the same weekday a week later. */
export function listRecurringDays(weekdays: readonly number[], startAt: Date | number): Date[] {
  return Array.from({ length: 8 }, (_, dayIndex) => addDays(startOfDay(startAt), dayIndex)).filter(
    date => weekdays.length === 0 || weekdays.includes(date.getDay()),
  );
}

/** Returns the first time of `schedule` later than `after`. It keeps the wall-clock time across daylight saving. */
export function getNextOccurrence({ hour, minute, weekdays }: WeeklySchedule, after: number): number {
  const occurrences = listRecurringDays(weekdays, after).map(date => setTimeOfDay(date, { hour, minute }));
  return Math.min(...occurrences.filter(occurrence => occurrence > after));
}

/**
 * Returns the weekdays on which an item that is first due at `dueAt` repeats: an empty list if it does not repeat,
 * and `null` for a recurrence that weekdays cannot express, such as monthly or every two hours.
 */
export function resolveRepeatWeekdays({ recurrence }: DateTimeParts, dueAt: number): Weekday[] | null {
  if (!recurrence) return [];
  if (recurrence.kind === 'weekly') return recurrence.weekdays;
  const { months, days, seconds } = recurrence.interval;
  return days === 7 && months === 0 && seconds === 0 ? [new Date(dueAt).getDay() as Weekday] : null;
}
