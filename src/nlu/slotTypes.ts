import type { SlotType, SlotTypes } from './grammar/types';
import { parseCurrency, parseMoney, parseQuantity, parseUnit } from './slots/conversion';
import { parseInteger, parseNumber, parseOrdinal } from './slots/number';
import { parseAppLabel } from './slots/appLabel';
import { parsePhoneNumber } from './slots/phoneNumber';

const parseWord: SlotType['parse'] = (tokens, startIndex) => {
  const token = tokens[startIndex];
  return token && token.kind !== 'symbol' ? { value: token.text, endIndex: startIndex + 1 } : null;
};

/** The types that a pattern can name in `{slot:type}`. */
export const SLOT_TYPES: SlotTypes = {
  appLabel: { parse: parseAppLabel },
  currency: { parse: parseCurrency },
  integer: { parse: parseInteger },
  money: { parse: parseMoney },
  number: { parse: parseNumber },
  ordinal: { parse: parseOrdinal },
  phoneNumber: { parse: parsePhoneNumber },
  quantity: { parse: parseQuantity },
  unit: { parse: parseUnit },
  word: { parse: parseWord },
};
