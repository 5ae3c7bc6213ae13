import { canCombineDateTimeParts, mergeDateTimeParts } from '../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../domain/time/types';
import type { Precondition, SlotFilter, SlotType, SlotTypes } from '../grammar/types';
import type { MatchContext, SlotParser } from '../types';
import { createAddedTimesParser } from './addedTimes';
import { memoizeByTokens } from './memoizeByTokens';
import { CURRENCY_START_FEATURES, FEATURES, NO_FILTER } from './wordFeatures';

type Parser = SlotType['parse'];

const RANGE_WORDS = new Set(['to', 'until', 'and', 'a', 'para']);

/** Defers the evaluation of a parser's module, with its word tables, until a pattern needs the parser. */
function deferParser(loadParser: () => Parser): Parser {
  let parser: Parser | undefined;
  return (tokens, startIndex, context) => (parser ??= loadParser())(tokens, startIndex, context);
}

/** Defers the evaluation of a precondition's module until an utterance needs it, and checks each utterance once. */
function deferPrecondition(loadPrecondition: () => Precondition): Precondition {
  let precondition: Precondition | undefined;
  return memoizeByTokens((tokens, context: MatchContext) => (precondition ??= loadPrecondition())(tokens, context));
}

function createFilter(features: number, startFeatures: number, precondition: Precondition | null = null): SlotFilter {
  return { features, startFeatures, precondition };
}

const containsCurrency = deferPrecondition(() => require('./conversion/currency').containsCurrency);
const containsUnit = deferPrecondition(() => require('./conversion/quantity').containsUnit);
const mayContainAppLabel = deferPrecondition(() => require('./appLabel').mayContainAppLabel);

const { any, currency, dateTime, dateTimeStart, durationWord, number, numberWord, operand, timeUnit, unit } = FEATURES;
const FILTERS = {
  appLabel: createFilter(any, any, mayContainAppLabel),
  calculation: createFilter(operand, any),
  currency: createFilter(currency, CURRENCY_START_FEATURES, containsCurrency),
  dateTime: createFilter(dateTime | number | timeUnit, dateTimeStart | numberWord | durationWord),
  duration: createFilter(timeUnit, numberWord | durationWord),
  money: createFilter(currency, CURRENCY_START_FEATURES | numberWord, containsCurrency),
  number: createFilter(number, numberWord),
  phoneNumber: createFilter(number, any),
  quantity: createFilter(unit, any, containsUnit),
  unit: createFilter(unit, unit, containsUnit),
};

const parseDateTime = deferParser(() => require('./dateTime').parseDateTime);
const parseDateTimeAnswer = deferParser(() => require('./dateTime').parseDateTimeAnswer);
const parseDuration = deferParser(() => require('./duration').parseDuration);
const parseUnit = deferParser(() => require('./conversion').parseUnit);

/** Parses a date without a time of day. */
const parseDay: Parser = (tokens, startIndex, context) => {
  const match = parseDateTime(tokens, startIndex, context);
  const parts = match?.value as DateTimeParts | undefined;
  return parts?.day && !parts.time && !parts.period ? match : null;
};

/** Parses a date or time that may be a bare hour, but not the amount of a duration, as in "for 20 minutes". */
const parseTimeAnswer: Parser = (tokens, startIndex, context) => {
  const match = parseDateTimeAnswer(tokens, startIndex, context);
  const duration = match && parseDuration(tokens, match.endIndex - 1, context);
  return duration && duration.endIndex > match.endIndex ? null : match;
};

/** Parses the first time of "7 to 8", which the date-time parser reads as one range. */
const parseHour: Parser = (tokens, startIndex, context) => {
  const endIndex = tokens.findIndex(
    (token, index) => index > startIndex && RANGE_WORDS.has(token.text) && tokens[index + 1]?.text !== '.',
  );
  return endIndex < 0 ? null : parseTimeAnswer(tokens.slice(0, endIndex), startIndex, context);
};

/** Without an amount before it, a single letter is more often part of an abbreviation than a unit. */
const parseUnitName: Parser = (tokens, startIndex, context) =>
  tokens[startIndex]?.text.length === 1 ? null : parseUnit(tokens, startIndex, context);

const parseWord: Parser = (tokens, startIndex) => {
  const token = tokens[startIndex];
  return token && token.kind !== 'symbol' ? { value: token.text, endIndex: startIndex + 1 } : null;
};

function combineDateTimeParts(first: DateTimeParts, second: DateTimeParts): DateTimeParts | null {
  return canCombineDateTimeParts(first, second) ? mergeDateTimeParts(first, second) : null;
}

/** The types that a pattern can name in `{slot:type}`. */
export const SLOT_TYPES: SlotTypes = {
  addedHours: {
    parse: createAddedTimesParser(parseTimeAnswer as SlotParser<DateTimeParts>),
    isExtracted: true,
    filter: FILTERS.dateTime,
  },
  addedTimes: {
    parse: createAddedTimesParser(parseDateTime as SlotParser<DateTimeParts>),
    isExtracted: true,
    filter: FILTERS.dateTime,
  },
  appLabel: {
    parse: deferParser(() => require('./appLabel').parseAppLabel),
    isLookup: true,
    filter: FILTERS.appLabel,
  },
  calculation: {
    parse: deferParser(() => require('./calculation').parseCalculation),
    filter: FILTERS.calculation,
  },
  currency: {
    parse: deferParser(() => require('./conversion').parseCurrency),
    isLookup: true,
    filter: FILTERS.currency,
  },
  dateTime: { parse: parseDateTime, isExtracted: true, merge: combineDateTimeParts, filter: FILTERS.dateTime },
  day: { parse: parseDay, filter: FILTERS.dateTime },
  duration: { parse: parseDuration, isExtracted: true, filter: FILTERS.duration },
  hour: { parse: parseHour, filter: FILTERS.dateTime },
  integer: { parse: deferParser(() => require('./number').parseInteger), filter: FILTERS.number },
  mentionedTime: { parse: parseDateTime, filter: FILTERS.dateTime },
  money: { parse: deferParser(() => require('./conversion').parseMoney), filter: FILTERS.money },
  number: { parse: deferParser(() => require('./number').parseNumber), filter: FILTERS.number },
  ordinal: { parse: deferParser(() => require('./number').parseOrdinal), filter: FILTERS.number },
  phoneNumber: { parse: deferParser(() => require('./phoneNumber').parsePhoneNumber), filter: FILTERS.phoneNumber },
  place: { parse: deferParser(() => require('./timeZone').parseTimeZone), capturesText: true, filter: NO_FILTER },
  quantity: { parse: deferParser(() => require('./conversion').parseQuantity), filter: FILTERS.quantity },
  timeAnswer: {
    parse: parseTimeAnswer,
    isExtracted: true,
    merge: combineDateTimeParts,
    filter: FILTERS.dateTime,
  },
  unit: { parse: parseUnit, isLookup: true, filter: FILTERS.unit },
  unitName: { parse: parseUnitName, isLookup: true, filter: FILTERS.unit },
  word: { parse: parseWord, capturesText: true, filter: NO_FILTER },
};
