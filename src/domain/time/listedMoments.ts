import type { DateTimeParts, Weekday } from './types';

function namesDay({ day, recurrence }: DateTimeParts): boolean {
  return (day ?? recurrence) !== undefined;
}

/** Returns the weekdays of `parts`, or `null` unless weekdays alone name its days. */
function listWeekdays({ day, recurrence }: DateTimeParts): Weekday[] | null {
  if (recurrence) return recurrence.kind === 'weekly' && !day ? recurrence.weekdays : null;
  return day?.weekday !== undefined && Object.keys(day).length === 1 ? [day.weekday] : null;
}

/** Joins "at 9 every Monday" and "Thursday", which are one list of weekdays. Returns `null` for any other pair. */
export function joinWeekdayLists(first: DateTimeParts, second: DateTimeParts): DateTimeParts | null {
  const [firstWeekdays, secondWeekdays] = [listWeekdays(first), listWeekdays(second)];
  if (!firstWeekdays || !secondWeekdays || (first.time && second.time)) return null;
  const weekdays = [...new Set([...firstWeekdays, ...secondWeekdays])].sort();
  const isSingleWeek = [first, second].every(
    ({ recurrence }) => recurrence?.kind !== 'weekly' || recurrence.isSingleWeek,
  );
  return { ...second, ...first, day: undefined, recurrence: { kind: 'weekly', weekdays, isSingleWeek } };
}

/** Gives each moment that lacks a day or a time those of the first that has them: "at 7 and at 8 tomorrow". */
export function completeMoments(moments: DateTimeParts[]): DateTimeParts[] {
  const { day, recurrence } = moments.find(namesDay) ?? {};
  const time = moments.find(parts => parts.time)?.time;
  return moments.map(parts => ({ time, ...parts, ...(!namesDay(parts) && { day, recurrence }) }));
}
