import { canCombineDateTimeParts, mergeDateTimeParts } from '../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../domain/time/types';
import type { SlotType, SlotTypes } from './grammar/types';
import { parseAppLabel } from './slots/appLabel';
import { parseCalculation } from './slots/calculation';
import { parseCurrency, parseMoney, parseQuantity, parseUnit } from './slots/conversion';
import { parseDateTime, parseDateTimeAnswer } from './slots/dateTime';
import { parseDuration } from './slots/duration';
import { parseInteger, parseNumber, parseOrdinal } from './slots/number';
import { parsePhoneNumber } from './slots/phoneNumber';
import { parseTimeZone } from './slots/timeZone';

const parseWord: SlotType['parse'] = (tokens, startIndex) => {
  const token = tokens[startIndex];
  return token && token.kind !== 'symbol' ? { value: token.text, endIndex: startIndex + 1 } : null;
};

/** Parses a date without a time of day. */
const parseDay: SlotType['parse'] = (tokens, startIndex, context) => {
  const match = parseDateTime(tokens, startIndex, context);
  return match?.value.day && !match.value.time && !match.value.period ? match : null;
};

/** Without an amount before it, a single letter is more often part of an abbreviation than a unit. */
const parseUnitName: SlotType['parse'] = (tokens, startIndex, context) =>
  tokens[startIndex]?.text.length === 1 ? null : parseUnit(tokens, startIndex, context);

function combineDateTimeParts(first: DateTimeParts, second: DateTimeParts): DateTimeParts | null {
  return canCombineDateTimeParts(first, second) ? mergeDateTimeParts(first, second) : null;
}

/** The types that a pattern can name in `{slot:type}`. */
export const SLOT_TYPES: SlotTypes = {
  appLabel: { parse: parseAppLabel },
  calculation: { parse: parseCalculation },
  currency: { parse: parseCurrency },
  dateTime: { parse: parseDateTime, isExtracted: true, merge: combineDateTimeParts },
  day: { parse: parseDay },
  duration: { parse: parseDuration, isExtracted: true },
  integer: { parse: parseInteger },
  money: { parse: parseMoney },
  number: { parse: parseNumber },
  ordinal: { parse: parseOrdinal },
  phoneNumber: { parse: parsePhoneNumber },
  place: { parse: parseTimeZone, capturesText: true },
  quantity: { parse: parseQuantity },
  timeAnswer: { parse: parseDateTimeAnswer, merge: combineDateTimeParts },
  unit: { parse: parseUnit },
  unitName: { parse: parseUnitName },
  word: { parse: parseWord },
};
