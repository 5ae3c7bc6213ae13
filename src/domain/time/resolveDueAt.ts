import { startOfDay } from 'date-fns/startOfDay';
import { listRecurringDays } from './recurrence';
import { addTimeSpan, listCandidateDays } from './resolveDay';
import { listCandidateHours, PERIOD_HOURS, setTimeOfDay } from './timeOfDay';
import type { DateTimeParts, TimeOfDay } from './types';
import { convertWallClock, getZonedDate } from './zonedTime';

export interface DueAtOptions {
  /** Reads an ambiguous hour as morning on any day, as "wake me" does. */
  prefersMorning?: boolean;
  /** Reads an ambiguous hour as morning only on a later or recurring day, as an alarm does. */
  prefersMorningOnLaterDay?: boolean;
  /** Reads "at 2", said later that day, as the next afternoon rather than the coming night, as an event does. */
  avoidsNight?: boolean;
}

const FIRST_MORNING_HOUR = 7;
const LAST_NIGHT_HOUR = 5;
/** From this hour on, "at 1" is the night that has begun. */
const LATE_EVENING_HOUR = 21;

function listDueDays({ day, offset, recurrence }: DateTimeParts, now: number): Date[] {
  const namedDays = day ? listCandidateDays(day, now) : [startOfDay(now)];
  const dates = offset ? namedDays.map(date => new Date(addTimeSpan(date, { ...offset, seconds: 0 }))) : namedDays;
  const [firstDate] = dates;
  if (!firstDate) return [];
  if (recurrence?.kind === 'weekly') return listRecurringDays(recurrence.weekdays, firstDate);
  return day || offset?.days || offset?.months ? dates : listRecurringDays([], firstDate);
}

function listDueHours(parts: DateTimeParts, time: TimeOfDay, isToday: boolean, options: DueAtOptions): number[] {
  const hasDay = Boolean(parts.day ?? (parts.offset?.days || parts.offset?.months));
  const hours = listCandidateHours(time, parts.period);
  const [amHour = time.hour, pmHour] = hours;
  if (pmHour === undefined) {
    if (!hasDay) return [amHour % 24];
    // "Tonight at 2", said after midnight, belongs to the night in progress.
    return isToday && amHour >= 24 && parts.day?.dayOffset === 0 ? [amHour - 24, amHour] : hours;
  }

  // "Friday at 9", said on a Friday afternoon, is next week's morning; "today at 9" is this evening.
  const isLaterDay = hasDay && (!isToday || (parts.day?.weekday !== undefined && parts.day.dayOffset === undefined));
  if (isLaterDay || parts.recurrence) {
    const prefersMorning = options.prefersMorning || options.prefersMorningOnLaterDay;
    const namedHour = amHour + (time.isBeforeHour ? 1 : 0);
    return [amHour > 0 && (prefersMorning || namedHour >= FIRST_MORNING_HOUR) ? amHour : pmHour];
  }
  if (options.avoidsNight && !isToday && amHour > 0 && amHour <= LAST_NIGHT_HOUR) return [pmHour];
  return options.prefersMorning && !hasDay && amHour > 0 ? [amHour] : hours;
}

function createDueAt(date: Date, time: TimeOfDay, timeZone?: string): number {
  if (!timeZone) return setTimeOfDay(date, time);
  const { hour, minute, second = 0 } = time;
  return convertWallClock(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), hour, minute, second),
    timeZone,
  );
}

/**
 * Returns the moment that `parts` names, in epoch milliseconds. It lies in the past only if the phrase does, as
 * "yesterday at 5". Returns `null` if the day or the time of day is missing, or if the date is impossible.
 */
export function resolveDueAt(parts: DateTimeParts, now: number, options: DueAtOptions = {}): number | null {
  const { day, period, offset, timeZone } = parts;
  if (offset && !parts.time && (offset.seconds !== 0 || (!day && !period))) {
    return !day || day.dayOffset === 0 ? addTimeSpan(now, offset) : null;
  }
  const time = parts.time ?? (period && { hour: PERIOD_HOURS[period].defaultHour, minute: 0, is24Hour: true });
  if (!time) return null;

  const todayStart = getZonedDate(now, timeZone).getTime();
  const avoidsNight = options.avoidsNight && new Date(now).getHours() < LATE_EVENING_HOUR;
  const candidatesByDay = listDueDays(parts, todayStart).map(date =>
    listDueHours(parts, time, date.getTime() === todayStart, { ...options, avoidsNight }).map(
      hour => createDueAt(date, { ...time, hour }, timeZone) + (offset?.seconds ?? 0) * 1000,
    ),
  );
  const dueAt = candidatesByDay.flat().find(candidate => candidate > now);
  return dueAt ?? (parts.time ? (candidatesByDay[0]?.at(-1) ?? null) : null);
}
