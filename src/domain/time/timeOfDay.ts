import type { DayPeriod, TimeOfDay } from './types';

/** `defaultHour` applies when a period is named without a time. */
export const PERIOD_HOURS: Record<DayPeriod, { startHour: number; defaultHour: number; endHour: number }> = {
  dawn: { startHour: 0, defaultHour: 6, endHour: 7 },
  morning: { startHour: 0, defaultHour: 9, endHour: 12 },
  midday: { startHour: 12, defaultHour: 12, endHour: 15 },
  afternoon: { startHour: 12, defaultHour: 15, endHour: 20 },
  evening: { startHour: 17, defaultHour: 19, endHour: 24 },
  night: { startHour: 18, defaultHour: 21, endHour: 24 },
};

const LAST_NIGHT_HOUR = 4;

/**
 * Returns the hours from the start of the day that `time` can mean, in ascending order: two for an ambiguous hour,
 * otherwise one. A night continues past midnight, so "tonight at 1" is hour 25.
 */
export function listCandidateHours({ hour, meridiem, is24Hour }: TimeOfDay, period?: DayPeriod): number[] {
  if (hour > 12) return [hour];
  const amHour = hour % 12;
  const pmHour = amHour + 12;
  if (period === 'night' || period === 'evening') {
    const isEarlyHour = period === 'night' && !meridiem && amHour <= LAST_NIGHT_HOUR;
    return [amHour === 0 || meridiem === 'am' || isEarlyHour ? amHour + 24 : pmHour];
  }
  if (meridiem) return [meridiem === 'am' ? amHour : pmHour];
  if (period === 'dawn') return [amHour];
  if (period === 'afternoon') return [pmHour];
  if (period === 'midday') return [hour >= 10 ? hour : pmHour];
  return period === 'morning' || is24Hour ? [hour] : [amHour, pmHour];
}

/** Returns epoch milliseconds. A time that daylight saving skips moves forward; a repeated time is the earlier one. */
export function setTimeOfDay(date: Date, { hour, minute, second = 0 }: TimeOfDay): number {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hour, minute, second).getTime();
}
