/** A calendar date as the integer YYYYMMDD. The day is 0 for a whole month. */
export type DateKey = number;

const YEAR_FIRST_PATTERN =
  /(?:^|\D)((?:19|20)\d\d)[-_. ]?(0[1-9]|1[0-2])(?:[-_. ]?([0-2]\d|3[01])(?:\d{4}|\d{6})?)?(?!\d)/;
const YEAR_LAST_PATTERN = /(?:^|\D)(?:(\d\d?)[-_.](\d\d?)|(0[1-9]|1[0-2]))[-_.]((?:19|20)\d\d)(?!\d)/;

export function createDateKey(year: number, month: number, day: number): DateKey {
  return year * 10_000 + month * 100 + day;
}

export function toDateKey(date: Date): DateKey {
  return createDateKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the dates that the digits of `name` can stand for: one for "IMG_20270305", two for "05-03-2027". */
export function extractDateKeys(name: string): DateKey[] | undefined {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(name);
  if (yearFirstMatch) {
    return [createDateKey(Number(yearFirstMatch[1]), Number(yearFirstMatch[2]), Number(yearFirstMatch[3] ?? 0))];
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(name);
  if (!yearLastMatch) return undefined;
  const [, first = 0, second = 0, month, year = 0] = yearLastMatch.map(Number);
  if (month) return [createDateKey(year, month, 0)];
  return [createDateKey(year, first, second), createDateKey(year, second, first)];
}
