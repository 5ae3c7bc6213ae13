import type { DateTimeParts, DayParts } from './types';

function isSingleDay({ dayOffset, dayOfMonth, weekday, holiday }: DayParts): boolean {
  return (dayOffset ?? dayOfMonth ?? weekday ?? holiday) !== undefined;
}

/** "Next week" and "on Tuesday" complement each other. "Tomorrow" and "on Tuesday" do not. */
function canCombineDays(first: DayParts, second: DayParts): boolean {
  return isSingleDay(first) !== isSingleDay(second) && (first.dayOffset ?? second.dayOffset) === undefined;
}

function isElapsedTime(parts: DateTimeParts): boolean {
  return Boolean(parts.offset?.seconds) && !parts.time;
}

/** Returns whether `mergeDateTimeParts` would keep every value of both arguments. */
export function canCombineDateTimeParts(first: DateTimeParts, second: DateTimeParts): boolean {
  if (isElapsedTime(first) || isElapsedTime(second)) return false;
  // In "every Sunday, plan for next week", the week belongs to the text.
  if (first.recurrence?.kind === 'weekly' && first.recurrence.weekdays.length === 1 && second.day?.unit === 'week')
    return false;
  if (first.day && second.day && !canCombineDays(first.day, second.day)) return false;
  if ((first.offset && second.day) || (first.day && second.offset)) return false;
  return (['time', 'period', 'offset', 'recurrence'] as const).every(key => !first[key] || !second[key]);
}

/** Combines two phrases of one request, or a request and a later answer. `addition` wins where they conflict. */
export function mergeDateTimeParts(base: DateTimeParts | undefined, addition: DateTimeParts): DateTimeParts {
  if (!base || isElapsedTime(base) || isElapsedTime(addition)) return addition;
  const merged = { ...base, ...addition };
  if (base.day && addition.day && canCombineDays(base.day, addition.day)) merged.day = { ...base.day, ...addition.day };
  if (addition.day && !addition.offset) delete merged.offset;
  if (addition.offset && !addition.day) delete merged.day;
  return merged;
}
