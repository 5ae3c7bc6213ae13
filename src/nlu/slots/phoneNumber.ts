import type { SlotParser } from '../types';
import { parseInteger } from './number';

const MIN_DIGIT_COUNT = 3;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;
const SEPARATORS = new Set(['-', '(', ')', '.']);

/** Parses groups of digits, or digits spoken one by one, with an optional leading "+". */
export const parsePhoneNumber: SlotParser<string> = (tokens, startIndex, context) => {
  const prefix = tokens[startIndex]?.text === '+' ? '+' : '';
  let digits = '';
  let endIndex = startIndex;
  for (let index = startIndex + prefix.length; index < tokens.length && digits.length <= MAX_DIGIT_COUNT; index++) {
    const token = tokens[index]!;
    if (SEPARATORS.has(token.text) && index - endIndex < 2) continue;
    const group =
      token.kind === 'number' ? token.text.replaceAll('.', '') : String(parseInteger([token], 0, context)?.value);
    if (!(token.kind === 'number' ? /^\d+$/ : /^\d$/).test(group)) break;
    digits += group;
    endIndex = index + 1;
  }
  return digits.length >= MIN_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT
    ? { value: prefix + digits, endIndex }
    : null;
};
