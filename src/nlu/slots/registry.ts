import { canCombineDateTimeParts, mergeDateTimeParts } from '../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../domain/time/types';
import type { SlotType, SlotTypes } from '../grammar/types';

type Parser = SlotType['parse'];

const RANGE_WORDS = new Set(['to', 'until', 'and', 'a', 'para']);

/** Defers the evaluation of a parser's module, with its word tables, until a pattern needs the parser. */
function deferParser(loadParser: () => Parser): Parser {
  let parser: Parser | undefined;
  return (tokens, startIndex, context) => (parser ??= loadParser())(tokens, startIndex, context);
}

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
  appLabel: { parse: deferParser(() => require('./appLabel').parseAppLabel), isLookup: true },
  calculation: { parse: deferParser(() => require('./calculation').parseCalculation) },
  currency: { parse: deferParser(() => require('./conversion').parseCurrency), isLookup: true },
  dateTime: { parse: parseDateTime, isExtracted: true, merge: combineDateTimeParts },
  day: { parse: parseDay },
  duration: { parse: parseDuration, isExtracted: true },
  hour: { parse: parseHour },
  integer: { parse: deferParser(() => require('./number').parseInteger) },
  mentionedTime: { parse: parseDateTime },
  money: { parse: deferParser(() => require('./conversion').parseMoney) },
  number: { parse: deferParser(() => require('./number').parseNumber) },
  ordinal: { parse: deferParser(() => require('./number').parseOrdinal) },
  phoneNumber: { parse: deferParser(() => require('./phoneNumber').parsePhoneNumber) },
  place: { parse: deferParser(() => require('./timeZone').parseTimeZone), capturesText: true },
  quantity: { parse: deferParser(() => require('./conversion').parseQuantity) },
  timeAnswer: { parse: parseTimeAnswer, isExtracted: true, merge: combineDateTimeParts },
  unit: { parse: parseUnit, isLookup: true },
  unitName: { parse: parseUnitName, isLookup: true },
  word: { parse: parseWord, capturesText: true },
};
