import { addDays } from 'date-fns/addDays';
import { resolveDateRange } from '../domain/time/resolveDateRange';
import type { DateRange, DateTimeParts } from '../domain/time/types';

/** Returns the whole days that `parts` names in a question about the past, where "Monday" is the last one. */
export function resolvePastDays({ day, offset, end }: DateTimeParts, now: number): DateRange | null {
  const range = resolveDateRange({ day, offset, end }, now);
  // "The last 7 days" includes today.
  if (range && !day && !offset && (end?.offset?.days ?? 0) < 0)
    return { ...range, startAt: addDays(range.startAt, 1).getTime() };
  if (!range || range.startAt <= now || !day) return range;
  const pastEnd = end?.day ? { ...end, day: { direction: 'previous' as const, ...end.day } } : end;
  return resolveDateRange({ day: { direction: 'previous', ...day }, offset, end: pastEnd }, now);
}
