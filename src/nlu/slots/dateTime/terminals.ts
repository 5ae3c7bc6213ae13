import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotParser, Token } from '../../types';
import { convertToSeconds, parseTimeSpan } from '../duration';
import { memoizeParser } from '../memoizeByTokens';
import { parseInteger, parseOrdinal } from '../number';
import { parseTimeZone } from '../timeZone';
import type { Fields } from './fields';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'CA'];
/** Above 31, so that "March 32" is reported as impossible instead of being read as March. */
const MAX_DAY_NUMBER = 39;
/** 1,000 years. */
const MAX_SPAN_SECONDS = 1000 * 366 * 86_400;
const COUNT_PATTERN = /^(?:\d\d?|[12]\d{3})$/;
const COMPACT_TIME_PATTERN = /^([01]?\d|2[0-4])[.,]?([0-5]\d)$/;
const ZONE_ABBREVIATION_PATTERN = /^(?:utc|gmt|[a-z]{1,2}[des]t)$/;
const ZONE_ADJECTIVE_PATTERN = /^(?:atlantic|eastern|central|mountain|pacific|[cep]t)$/;
const ZONE_BOUNDARY_PATTERN = /^(?:|[.,?!]|in|on|to|about|today|tomorrow)$/;
const YEAR_FIRST_DATE_PATTERN = /^([12]\d{3})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST_DATE_PATTERN = /^(\d\d?)([-/.])(\d\d?)(?:\2([12]\d{3}|\d\d))?$/;

/** `buildFields` receives the parsed value and the text of its first token. */
function createTerminal<Value>(
  parse: SlotParser<Value>,
  buildFields: (value: Value, text: string) => Fields | false,
): SlotParser<Fields> {
  return (tokens, startIndex, context) => {
    const match = parse(tokens, startIndex, context);
    const value = match && buildFields(match.value, getTokenText(tokens, startIndex));
    return match && value ? { value, endIndex: match.endIndex } : null;
  };
}

/** Reads a digit token on its own, since "May 5 930" holds no thousands group. */
const parseCount = memoizeParser((tokens, startIndex, context) => {
  const token = tokens[startIndex];
  if (token?.kind !== 'number') return parseInteger(tokens, startIndex, context);
  return COUNT_PATTERN.test(token.text) ? { value: Number(token.text), endIndex: startIndex + 1 } : null;
});

function buildHour(hour: number, text: string): Fields {
  return hour === 0 || hour > 12 || text.startsWith('0') ? { hour, is24Hour: true } : { hour };
}

/** Parses "836", "0830" or "8.30". */
const parseCompactTime: SlotParser<Fields> = (tokens, startIndex) => {
  const match = COMPACT_TIME_PATTERN.exec(getTokenText(tokens, startIndex));
  if (!match) return null;
  const [, hour = '', minute] = match;
  return { value: { ...buildHour(Number(hour), hour), minute: Number(minute) }, endIndex: startIndex + 1 };
};

/** Parses "2027", "dos mil veintisiete" or "twenty twenty-seven". */
const parseYear: SlotParser<number> = (tokens, startIndex, context) => {
  const century = parseCount(tokens, startIndex, context);
  if (!century || century.value > 21 || tokens[startIndex]?.kind !== 'word' || context.language !== 'en')
    return century;
  const rest = parseCount(tokens, century.endIndex, context);
  return rest && rest.value >= 10 && rest.value < 100 ? { ...rest, value: century.value * 100 + rest.value } : null;
};

function expandYear(year: number): number {
  return year >= 100 ? year : year + (year < 70 ? 2000 : 1900);
}

function readNumericDate(text: string, { region }: ParseContext): Fields | null {
  const [, isoYear, , isoMonth, isoDay] = YEAR_FIRST_DATE_PATTERN.exec(text) ?? [];
  if (isoYear) return { year: Number(isoYear), month: Number(isoMonth), dayOfMonth: Number(isoDay) };
  const [, firstText, separator, secondText, year] = YEAR_LAST_DATE_PATTERN.exec(text) ?? [];
  if (!year && separator !== '/') return null;
  const [first, second] = [Number(firstText), Number(secondText)];
  if (!year && (Math.min(first, second) > 12 || Math.max(first, second) > 31)) return null;
  const isMonthFirst = first <= 12 && (second > 12 || MONTH_FIRST_REGIONS.includes(region));
  const date = isMonthFirst ? { month: first, dayOfMonth: second } : { month: second, dayOfMonth: first };
  if (!year) return { ...date, evidence: 'weak' };
  return { ...date, year: expandYear(Number(year)) };
}

function joinAttachedTokens(tokens: readonly Token[], startIndex: number, endIndex: number): string {
  let text = getTokenText(tokens, startIndex);
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (!isAttachedToken(tokens, index)) return '';
    text += getTokenText(tokens, index);
  }
  return text;
}

/** Parses "2027-03-12", "12/3/27", "12/3" or "12.03.2027". */
const parseNumericDate: SlotParser<Fields> = (tokens, startIndex, context) => {
  if (tokens[startIndex]?.kind !== 'number') return null;
  for (
    let endIndex = startIndex + (isAttachedToken(tokens, startIndex + 1) ? 5 : 1);
    endIndex > startIndex;
    endIndex -= 2
  ) {
    const text = joinAttachedTokens(tokens, startIndex, endIndex);
    const value = text.length > 2 && readNumericDate(text, context);
    if (value) return { value, endIndex };
  }
  return null;
};

/** Parses the zone after a time: "EST", "Tokyo time" or a final "eastern", but not the start of "Central Park". */
const parseZoneSuffix: SlotParser<Fields> = (tokens, startIndex, context) => {
  const text = getTokenText(tokens, startIndex);
  const isShortName =
    ZONE_ABBREVIATION_PATTERN.test(text) ||
    (ZONE_ADJECTIVE_PATTERN.test(text) && ZONE_BOUNDARY_PATTERN.test(getTokenText(tokens, startIndex + 1)));
  // Returning here leaves the place index unbuilt for ordinary requests.
  if (!isShortName && !tokens.slice(startIndex + 1, startIndex + 4).some(token => token.text === 'time')) return null;
  const match = parseTimeZone(tokens, startIndex, context);
  if (!match) return null;
  const endIndex = match.endIndex + (getTokenText(tokens, match.endIndex) === 'time' ? 1 : 0);
  return isShortName || getTokenText(tokens, endIndex - 1) === 'time'
    ? { value: { timeZone: match.value.timeZone }, endIndex }
    : null;
};

/** The terminals that contain no number or duration. */
export const NON_INITIAL_TERMINALS = ['zone', 'place'];

/** Returns `false` only if no terminal that can start a rule matches at `index`. */
export function hasTerminalAt(tokens: readonly Token[], index: number, context: ParseContext): boolean {
  return (
    tokens[index]?.kind === 'number' ||
    (parseCount(tokens, index, context) ??
      parseOrdinal(tokens, index, context) ??
      parseTimeSpan(tokens, index, context)) !== null
  );
}

/** The symbols that are parsed by code. A rule may start with any of them except `NON_INITIAL_TERMINALS`. */
export const TERMINALS: Record<string, SlotParser<Fields>> = {
  hour: createTerminal(parseCount, (hour, text) => hour <= 24 && buildHour(hour, text)),
  lateHour: createTerminal(parseCount, hour => hour > 12 && hour < 24 && { hour, is24Hour: true }),
  minute: createTerminal(
    parseCount,
    (minute, text) => minute < 60 && (minute >= 10 || /^0\d$/.test(text)) && { minute },
  ),
  minuteCount: createTerminal(parseCount, minute => minute > 0 && minute < 60 && { minute }),
  roundMinuteCount: createTerminal(parseCount, minute => minute > 0 && minute < 30 && minute % 5 === 0 && { minute }),
  second: createTerminal(parseCount, second => second < 60 && { second }),
  compactTime: parseCompactTime,
  hundredsTime: createTerminal(
    parseInteger,
    (value, text) =>
      value >= 100 && value <= 2400 && value % 100 === 0 && text !== 'a' && { hour: value / 100, is24Hour: true },
  ),
  dayNumber: createTerminal(parseCount, dayOfMonth => dayOfMonth > 0 && dayOfMonth <= MAX_DAY_NUMBER && { dayOfMonth }),
  dayOrdinal: createTerminal(parseOrdinal, dayOfMonth => dayOfMonth <= MAX_DAY_NUMBER && { dayOfMonth }),
  weekOrdinal: createTerminal(parseOrdinal, weekdayOrdinal => weekdayOrdinal <= 5 && { weekdayOrdinal }),
  monthNumber: createTerminal(parseCount, month => month > 0 && month <= 12 && { month }),
  year: createTerminal(parseYear, year => year >= 1600 && year < 2200 && { year }),
  shortYear: createTerminal(parseCount, year => year >= 20 && year < 100 && { year: expandYear(year) }),
  numericDate: parseNumericDate,
  span: createTerminal(parseTimeSpan, span => convertToSeconds(span) <= MAX_SPAN_SECONDS && { span }),
  zone: parseZoneSuffix,
  place: createTerminal(parseTimeZone, ({ timeZone }) => ({ timeZone })),
};
