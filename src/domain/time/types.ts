import type { HolidayId } from './holidays';

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type DayPeriod = 'dawn' | 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

export type CalendarUnit = 'week' | 'weekend' | 'month' | 'year';

/** Months and days follow the wall clock across daylight-saving changes. Seconds are elapsed time. */
export interface TimeSpan {
  months: number;
  days: number;
  seconds: number;
}

export interface TimeOfDay {
  /** As spoken: 1 to 12 unless `is24Hour` is set. 24 is the midnight that ends the day. */
  hour: number;
  minute: number;
  second?: number;
  meridiem?: 'am' | 'pm';
  is24Hour?: boolean;
  /** Whether the time was counted back from the next hour, as 6:45 is in "quarter to seven". */
  isBeforeHour?: boolean;
}

export interface DayParts {
  /** Days from today: 1 is tomorrow. */
  dayOffset?: number;
  year?: number;
  /** 1 is January. */
  month?: number;
  /** -1 is the last day of the month. */
  dayOfMonth?: number;
  weekday?: Weekday;
  /** Selects the nth `weekday` of the month. -1 is the last. */
  weekdayOrdinal?: number;
  holiday?: HolidayId;
  /** ISO 3166-1 alpha-2 code that selects the date of a `holiday` that differs by country. */
  holidayRegion?: string;
  /** Search direction from today, which is excluded. Without it, the search runs forward and includes today. */
  direction?: 'next' | 'previous';
  /** The week, weekend, month or year that lies `unitOffset` units from the current one. */
  unit?: CalendarUnit;
  unitOffset?: number;
}

/** With `isSingleWeek`, each weekday is meant once: "on Monday and Thursday". */
export type Recurrence =
  { kind: 'weekly'; weekdays: Weekday[]; isSingleWeek?: boolean } | { kind: 'interval'; interval: TimeSpan };

/** A date and time as it was said, before it is resolved against the current time. JSON-serializable. */
export interface DateTimeParts {
  day?: DayParts;
  time?: TimeOfDay;
  period?: DayPeriod;
  /** Distance from `day` and `time`, or from the current time. Negative values lie in the past. */
  offset?: TimeSpan;
  recurrence?: Recurrence;
  /** IANA identifier of the zone in which `time` is given, when it is not the phone's. */
  timeZone?: string;
  /** The other bound of a range, as in "from 3 to 5" or "the next two weeks". */
  end?: Pick<DateTimeParts, 'day' | 'time' | 'period' | 'offset'>;
}

/** Epoch milliseconds. `endAt` is exclusive. */
export interface DateRange {
  startAt: number;
  endAt: number;
}
