/** Returns local midnight of the date, or `null` if `month` (1 to 12) has no such day. `dayOfMonth` -1 is the last. */
export function createDate(year: number, month: number, dayOfMonth: number): Date | null {
  const date = dayOfMonth === -1 ? new Date(year, month, 0) : new Date(year, month - 1, dayOfMonth);
  return date.getMonth() === month - 1 ? date : null;
}

/** Returns the nth `weekday` of the month, or `null` if it has none. `ordinal` -1 is the last. */
export function findNthWeekday(year: number, month: number, weekday: number, ordinal: number): Date | null {
  if (ordinal === -1) return findNthWeekday(year, month, weekday, 5) ?? findNthWeekday(year, month, weekday, 4);
  const firstWeekday = new Date(year, month - 1, 1).getDay();
  return createDate(year, month, 1 + ((weekday - firstWeekday + 7) % 7) + (ordinal - 1) * 7);
}
