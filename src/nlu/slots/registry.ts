import { canCombineDateTimeParts, mergeDateTimeParts } from '../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../domain/time/types';
import type { Precondition, SlotType, SlotTypes } from '../grammar/types';
import type { SlotParser } from '../types';
import { createAddedTimesParser } from './addedTimes';
import { hasCurrencyTrigger, hasDateTimeTrigger, hasUnitTrigger, maySpellCurrencyCode } from './triggers';

type Parser = SlotType['parse'];

const RANGE_WORDS = new Set(['to', 'until', 'and', 'a', 'para']);

/** Defers the evaluation of a parser's module, with its word tables, until a pattern needs the parser. */
function deferParser(loadParser: () => Parser): Parser {
  let parser: Parser | undefined;
  return (tokens, startIndex, context) => (parser ??= loadParser())(tokens, startIndex, context);
}

function deferPrecondition(loadPrecondition: () => Precondition): Precondition {
  let precondition: Precondition | undefined;
  return (tokens, context) => (precondition ??= loadPrecondition())(tokens, context);
}

const containsCurrency = deferPrecondition(() => require('./conversion/currency').containsCurrency);
const containsUnit = deferPrecondition(() => require('./conversion/quantity').containsUnit);

const mayContainAppLabel = deferPrecondition(() => require('./appLabel').mayContainAppLabel);
const mayContainCalculation = deferPrecondition(() => require('./calculation/operands').mayContainCalculation);
const mayContainDuration = deferPrecondition(() => require('./duration').mayContainDuration);
const mayContainNumber = deferPrecondition(() => require('./number').mayContainNumber);
const mayContainCurrency: Precondition = (tokens, context) =>
  (hasCurrencyTrigger(tokens, context) || maySpellCurrencyCode(tokens)) && containsCurrency(tokens, context);
const mayContainDateTime: Precondition = (tokens, context) =>
  hasDateTimeTrigger(tokens, context) || mayContainNumber(tokens, context) || mayContainDuration(tokens, context);
const mayContainUnit: Precondition = (tokens, context) =>
  hasUnitTrigger(tokens, context) && containsUnit(tokens, context);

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
    precondition: mayContainDateTime,
  },
  addedTimes: {
    parse: createAddedTimesParser(parseDateTime as SlotParser<DateTimeParts>),
    isExtracted: true,
    precondition: mayContainDateTime,
  },
  appLabel: {
    parse: deferParser(() => require('./appLabel').parseAppLabel),
    isLookup: true,
    precondition: mayContainAppLabel,
  },
  calculation: {
    parse: deferParser(() => require('./calculation').parseCalculation),
    precondition: mayContainCalculation,
  },
  currency: {
    parse: deferParser(() => require('./conversion').parseCurrency),
    isLookup: true,
    precondition: mayContainCurrency,
  },
  dateTime: { parse: parseDateTime, isExtracted: true, merge: combineDateTimeParts, precondition: mayContainDateTime },
  day: { parse: parseDay, precondition: mayContainDateTime },
  duration: { parse: parseDuration, isExtracted: true, precondition: mayContainDuration },
  hour: { parse: parseHour, precondition: mayContainDateTime },
  integer: { parse: deferParser(() => require('./number').parseInteger), precondition: mayContainNumber },
  mentionedTime: { parse: parseDateTime, precondition: mayContainDateTime },
  money: { parse: deferParser(() => require('./conversion').parseMoney), precondition: mayContainCurrency },
  number: { parse: deferParser(() => require('./number').parseNumber), precondition: mayContainNumber },
  ordinal: { parse: deferParser(() => require('./number').parseOrdinal), precondition: mayContainNumber },
  phoneNumber: { parse: deferParser(() => require('./phoneNumber').parsePhoneNumber), precondition: mayContainNumber },
  place: { parse: deferParser(() => require('./timeZone').parseTimeZone), capturesText: true },
  quantity: { parse: deferParser(() => require('./conversion').parseQuantity), precondition: mayContainUnit },
  timeAnswer: {
    parse: parseTimeAnswer,
    isExtracted: true,
    merge: combineDateTimeParts,
    precondition: mayContainDateTime,
  },
  unit: { parse: parseUnit, isLookup: true, precondition: mayContainUnit },
  unitName: { parse: parseUnitName, isLookup: true, precondition: mayContainUnit },
  word: { parse: parseWord, capturesText: true },
};
