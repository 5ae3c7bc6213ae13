import type { DateTimeParts, Weekday } from './types';

const MERIDIEMS_BY_PERIOD: Partial<Record<string, 'am' | 'pm'>> = { morning: 'am', afternoon: 'pm', evening: 'pm' };

function namesDay({ day, recurrence }: DateTimeParts): boolean {
  return (day ?? recurrence) !== undefined;
}

/** Returns the weekdays of `parts`, or `null` unless weekdays alone name its days. */
function listWeekdays({ day, recurrence }: DateTimeParts): Weekday[] | null {
  if (recurrence) return recurrence.kind === 'weekly' && !day ? recurrence.weekdays : null;
  return day?.weekday !== undefined && Object.keys(day).length === 1 ? [day.weekday] : null;
}

/** Joins "at 9 every Monday" and "Thursday", which are one list of weekdays. Returns `null` for any other pair. */
function joinWeekdayLists(first: DateTimeParts, second: DateTimeParts): DateTimeParts | null {
  const [firstWeekdays, secondWeekdays] = [listWeekdays(first), listWeekdays(second)];
  if (!firstWeekdays || !secondWeekdays || (first.time && second.time)) return null;
  const weekdays = [...new Set([...firstWeekdays, ...secondWeekdays])].sort();
  const isSingleWeek = [first, second].every(
    ({ recurrence }) => recurrence?.kind !== 'weekly' || recurrence.isSingleWeek,
  );
  return { ...second, ...first, day: undefined, recurrence: { kind: 'weekly', weekdays, isSingleWeek } };
}

function getMeridiem({ time, period }: DateTimeParts): 'am' | 'pm' | undefined {
  if (!time) return undefined;
  return time.meridiem ?? (period && MERIDIEMS_BY_PERIOD[period]);
}

/** Reads hours without am or pm as rising through the day around one that has it: "7 am and 8", "11 and 2 pm". */
function inferMeridiems(moments: DateTimeParts[]): DateTimeParts[] {
  const anchorIndex = moments.findIndex(getMeridiem);
  const anchor = moments[anchorIndex];
  if (!anchor?.time) return moments;
  const anchorHour = anchor.time.hour % 12;
  return moments.map((parts, index) => {
    const { time, period } = parts;
    if (!time || time.meridiem || period || time.hour < 1 || time.hour > 12) return parts;
    const crossesNoon =
      !(namesDay(parts) && namesDay(anchor)) && ((time.hour % 12) - anchorHour) * (index - anchorIndex) < 0;
    return { ...parts, time: { ...time, meridiem: (getMeridiem(anchor) === 'am') === crossesNoon ? 'pm' : 'am' } };
  });
}

/** Gives each moment that lacks a day or a time those of the first that has them: "at 7 and at 8 tomorrow". */
function completeMoments(moments: DateTimeParts[]): DateTimeParts[] {
  const { day, recurrence } = moments.find(namesDay) ?? {};
  const time = moments.find(parts => parts.time)?.time;
  return moments.map(parts => ({ time, ...parts, ...(!namesDay(parts) && { day, recurrence }) }));
}

/** Returns the complete moments that an enumeration of dates and times stands for. */
export function resolveListedMoments(moments: DateTimeParts[]): DateTimeParts[] {
  const joinedMoments: DateTimeParts[] = [];
  for (const parts of moments) {
    const previousParts = joinedMoments.at(-1);
    const joinedParts = previousParts && joinWeekdayLists(previousParts, parts);
    if (joinedParts) joinedMoments.pop();
    joinedMoments.push(joinedParts ?? parts);
  }
  return completeMoments(inferMeridiems(joinedMoments));
}
