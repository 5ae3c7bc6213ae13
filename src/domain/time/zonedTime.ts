// @date-fns/tz needs Intl polyfills on Hermes. These functions use only numeric Intl.DateTimeFormat fields.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Returns the minutes by which `timeZone` (by default the phone's) is ahead of UTC at `timestamp`. */
export function getUtcOffsetMinutes(timestamp: number, timeZone?: string): number {
  if (!timeZone) return 0 - new Date(timestamp).getTimezoneOffset();
  const fields = getFormatter(timeZone).format(timestamp).split(/\D+/).map(Number);
  const [month = NaN, dayOfMonth, year = NaN, hour = NaN, minute] = fields;
  // Some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, dayOfMonth, hour % 24, minute) / MINUTE_MS - Math.floor(timestamp / MINUTE_MS);
}

/** Returns local midnight of the date that the calendar in `timeZone` shows at `timestamp`. */
export function getZonedDate(timestamp: number, timeZone?: string): Date {
  const wallClock = new Date(timestamp + getUtcOffsetMinutes(timestamp, timeZone) * MINUTE_MS);
  return new Date(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate());
}

/** Returns when clocks in `timeZone` show the UTC fields of `wallClock`. Gaps and overlaps resolve as in `Date`. */
export function convertWallClock(wallClock: number, timeZone: string): number {
  const getOffsetMs = (timestamp: number): number => getUtcOffsetMinutes(timestamp, timeZone) * MINUTE_MS;
  const beforeTransition = wallClock - getOffsetMs(wallClock - DAY_MS);
  const afterTransition = wallClock - getOffsetMs(wallClock + DAY_MS);
  const isMatch = (timestamp: number): boolean => timestamp + getOffsetMs(timestamp) === wallClock;
  return [beforeTransition, afterTransition].find(isMatch) ?? beforeTransition;
}
