import type { DateTimeParts } from '../../domain/time/types';

export interface ClockTimeSlots {
  /** A place or time zone in the user's spelling. */
  place?: string;
  /** The place in which `dateTime` is given, or the first place of a difference. */
  sourcePlace?: string;
  dateTime?: DateTimeParts;
  query?: 'difference' | 'timeZone' | 'countdown';
}

/** Without `query`, the request asks for the date and weekday of `dateTime`, or of today. */
export interface ClockDateSlots {
  place?: string;
  dateTime?: DateTimeParts;
  query?: 'countdown' | 'dayCount' | 'year' | 'month' | 'weekNumber' | 'leapYear';
  /** "Since Christmas": the last occurrence of `dateTime` is meant instead of the next. */
  isPast?: boolean;
  /** The year that a `leapYear` query names. */
  year?: number;
}
