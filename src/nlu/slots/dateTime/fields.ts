import type {
  DateTimeParts,
  DayParts,
  DayPeriod,
  Recurrence,
  TimeOfDay,
  TimeSpan,
  Weekday,
} from '../../../domain/time/types';

/** What the words of a phrase contribute. A rule's result is the union of its elements' fields. */
export interface Fields extends DayParts, Partial<TimeOfDay> {
  period?: DayPeriod;
  timeZone?: string;
  span?: TimeSpan;
  /** `ahead` counts from now, `after` and `before` from the named day or time, and a window is a range from today. */
  spanRole?: 'ahead' | 'after' | 'before' | 'nextWindow' | 'pastWindow' | 'interval';
  isRecurring?: boolean;
  /** `weekdays` were listed without "every". */
  isSingleWeek?: boolean;
  weekdays?: Weekday[];
  excludedWeekdays?: Weekday[];
  /** Ends a run of weekdays that starts at `weekday`. */
  lastWeekday?: Weekday;
  end?: Fields;
  /**
   * Marks words that often mean something else. A `weak` phrase ("the second", "may", "for 2") needs a clause boundary
   * or another phrase beside it. A `bare` phrase is a number alone.
   */
  evidence?: 'weak' | 'bare';
}

const ALL_WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const WORKING_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS: Weekday[] = [0, 6];

const DAY_KEYS = [
  'dayOffset',
  'year',
  'month',
  'dayOfMonth',
  'weekday',
  'weekdayOrdinal',
  'holiday',
  'direction',
  'unit',
  'unitOffset',
] as const;

export function createSpan(span: Partial<TimeSpan>): TimeSpan {
  return { months: 0, days: 0, seconds: 0, ...span };
}

/** Returns the union of both arguments, or `null` if they disagree. Lists are joined, and the later period wins. */
export function unifyFields(first: Fields, second: Fields): Fields | null {
  const union: Record<string, unknown> = { ...first };
  for (const key in second) {
    const firstValue = union[key];
    const value = second[key as keyof Fields];
    if (Array.isArray(firstValue)) union[key] = firstValue.concat(value);
    else if (firstValue === undefined || key === 'period' || key === 'evidence') union[key] = value;
    else if (firstValue !== value) return null;
  }
  return union;
}

function omitUndefined<Value extends object>(value: Value): Value {
  const result: Partial<Value> = {};
  for (const key in value) if (value[key] !== undefined) result[key] = value[key];
  return result as Value;
}

function buildTime({ hour, minute = 0, second, meridiem, is24Hour, isBeforeHour }: Fields): TimeOfDay | undefined {
  if (hour === undefined) return undefined;
  if (!isBeforeHour) return omitUndefined({ hour, minute, second, meridiem, is24Hour });
  const previousHour = is24Hour ? (hour + 23) % 24 : hour - 1 || 12;
  return omitUndefined({ hour: previousHour, minute: 60 - minute, meridiem, is24Hour, isBeforeHour });
}

function listWeekdays({ weekday, lastWeekday = weekday, weekdays = [] }: Fields): Weekday[] {
  if (weekday === undefined || lastWeekday === undefined) return weekdays;
  const runLength = (lastWeekday - weekday + 7) % 7;
  return [...weekdays, ...ALL_WEEKDAYS.filter(candidate => (candidate - weekday + 7) % 7 <= runLength)];
}

function buildRecurrence(fields: Fields): Recurrence | undefined {
  const interval = fields.spanRole === 'interval' ? fields.span : undefined;
  if (!interval && !fields.isRecurring && !fields.weekdays && fields.lastWeekday === undefined) return undefined;
  const namedWeekdays = listWeekdays(fields);
  if (interval) {
    const dayCount = interval.months === 0 && interval.seconds === 0 ? interval.days : 0;
    if (dayCount !== 1 && (dayCount !== 7 || namedWeekdays.length === 0)) return { kind: 'interval', interval };
  } else if (fields.holiday ?? fields.dayOfMonth ?? fields.weekdayOrdinal) {
    const isYearly = fields.holiday ?? fields.month;
    if (!fields.weekdays) return { kind: 'interval', interval: createSpan({ months: isYearly ? 12 : 1 }) };
  }
  const weekdays = ALL_WEEKDAYS.filter(
    weekday =>
      (namedWeekdays.length === 0 || namedWeekdays.includes(weekday)) && !fields.excludedWeekdays?.includes(weekday),
  );
  const isSingleWeek = fields.isSingleWeek && !fields.isRecurring && !interval;
  return { kind: 'weekly', weekdays, ...(isSingleWeek && { isSingleWeek }) };
}

/** Reads the first or last day of a unit other than a month: "the end of next week", "el último día de este año". */
function resolveUnitBound(fields: Fields): Fields {
  const { unit = 'month', month, dayOfMonth } = fields;
  if (unit === 'month' || month !== undefined || dayOfMonth === undefined) return fields;
  if (Math.abs(dayOfMonth) !== 1) return { ...fields, unit: undefined, unitOffset: undefined };
  const isStart = dayOfMonth === 1;
  if (unit === 'year') return { ...fields, month: isStart ? 1 : 12 };
  const [firstWeekday, lastWeekday] = unit === 'week' ? ([1, 5] as const) : ([6, 0] as const);
  return { weekday: isStart ? firstWeekday : lastWeekday, ...fields, dayOfMonth: undefined };
}

function buildDay(phraseFields: Fields, region: string): DayParts | undefined {
  const fields = resolveUnitBound(phraseFields);
  let day: Record<string, unknown> | undefined;
  for (let index = 0; index < DAY_KEYS.length; index++) {
    const key = DAY_KEYS[index]!;
    if (fields[key] !== undefined) (day ??= {})[key] = fields[key];
  }
  return day?.holiday ? { ...day, holidayRegion: region } : day;
}

function buildOffset({ span, spanRole }: Fields): TimeSpan | undefined {
  if (!span || spanRole === 'interval') return undefined;
  if (spanRole !== 'before' && spanRole !== 'pastWindow') return span;
  return { months: 0 - span.months, days: 0 - span.days, seconds: 0 - span.seconds };
}

/** Gives the start of a range what only its end states: "3 to 5 pm", "del 3 al 5 de mayo". */
function inheritFromEnd(start: Fields, end: Fields): Fields {
  if (start.hour === undefined || end.hour === undefined) {
    const isSameMonth = (start.dayOfMonth ?? Infinity) <= (end.dayOfMonth ?? 0);
    return isSameMonth ? { month: end.month, year: end.year, ...start } : start;
  }
  if (start.meridiem ?? start.period ?? start.is24Hour) return start;
  if (start.hour % 12 <= end.hour % 12) return { ...start, meridiem: end.meridiem, period: end.period };
  return {
    ...start,
    meridiem: end.meridiem === 'am' || end.period === 'morning' || end.period === 'dawn' ? 'pm' : 'am',
  };
}

export function buildDateTimeParts(phraseFields: Fields, region: string): DateTimeParts {
  const fields = { ...(phraseFields.end ? inheritFromEnd(phraseFields, phraseFields.end) : phraseFields) };
  const recurrence = buildRecurrence(fields);
  if (recurrence?.kind === 'weekly') fields.weekday = undefined;

  let offset = buildOffset(fields);
  let end: DateTimeParts['end'] = fields.end && buildDateTimeParts(fields.end, region);
  if (fields.spanRole === 'nextWindow' || fields.spanRole === 'pastWindow') {
    end = { offset };
    offset = undefined;
  } else if (fields.spanRole === 'ahead' && fields.weekday !== undefined && offset?.days && offset.days % 7 === 0) {
    // "In two weeks on Friday" names a week, whereas "two weeks from Friday" counts from that day.
    fields.unit = 'week';
    fields.unitOffset = offset.days / 7;
    offset = undefined;
  }
  const { period, timeZone } = fields;
  return omitUndefined({
    day: buildDay(fields, region),
    time: buildTime(fields),
    period,
    offset,
    recurrence,
    timeZone,
    end,
  });
}
