import { createNumber, type Expression } from '../../../domain/arithmetic/calculation';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { SlotParser } from '../../types';
import { readMoney } from '../conversion/money';
import { parseDenominator, parseInteger, parseNumeral, parseOrdinal } from '../number';
import { MAX_DIGIT_COUNT } from '../number/digits';

const SUPERSCRIPT_PATTERN = /^[⁻⁰¹²³⁴-⁹]$/;

function mapToNumber(parse: SlotParser<number>, minimum = 0): SlotParser<Expression> {
  return (tokens, startIndex, context) => {
    const match = parse(tokens, startIndex, context);
    return match && match.value >= minimum ? { value: createNumber(match.value), endIndex: match.endIndex } : null;
  };
}

/** Parses an unsigned number, fraction or amount of money. */
export const parseLiteral: SlotParser<Expression> = (tokens, startIndex, context) => {
  const token = tokens[startIndex];
  const numeral = parseNumeral(tokens, startIndex, context);
  // "A third of a million" is a product, so that it is a calculation on its own and stays exact.
  const prepositionOffset = numeral
    ? tokens.slice(startIndex, numeral.endIndex).findIndex(({ text }) => text === 'of' || text === 'de')
    : -1;
  if (prepositionOffset > 0) return parseLiteral(tokens.slice(0, startIndex + prepositionOffset), startIndex, context);
  const money = numeral || tokens[startIndex + 1]?.kind !== 'word' ? readMoney(tokens, startIndex, context) : null;
  if (money)
    return {
      value: { type: 'number', value: money.value.amount, currency: money.value.currency },
      endIndex: money.endIndex,
    };
  if (numeral) {
    const { value, fraction, endIndex } = numeral;
    // A calculator's input can have a trailing decimal point: "5. + 2".
    const hasTrailingPoint =
      getTokenText(tokens, endIndex) === '.' &&
      isAttachedToken(tokens, endIndex) &&
      /^(?:plus|minus|times|mas|[-+*/×÷−^)])$/.test(getTokenText(tokens, endIndex + 1));
    return {
      value: fraction ? { type: 'fraction', ...fraction } : createNumber(value),
      endIndex: endIndex + (hasTrailingPoint ? 1 : 0),
    };
  }
  if (token?.kind !== 'number') return null;
  return {
    value: { type: 'invalid', errorCode: token.text.length > MAX_DIGIT_COUNT ? 'tooLong' : 'malformedNumber' },
    endIndex: startIndex + 1,
  };
};

/** Parses an exponent such as "²" or "⁻¹⁰". */
export const parseSuperscript: SlotParser<Expression> = (tokens, startIndex) => {
  let endIndex = startIndex;
  let text = '';
  while (SUPERSCRIPT_PATTERN.test(getTokenText(tokens, endIndex))) text += getTokenText(tokens, endIndex++);
  const exponent = text && text.normalize('NFKD').replace('−', '-');
  return /^-?\d+$/.test(exponent) ? { value: createNumber(exponent), endIndex } : null;
};

/** Capture types that contain no nested expression. */
export const LITERAL_PARSERS: Partial<Record<string, SlotParser<Expression>>> = {
  numeral: parseLiteral,
  integer: mapToNumber(parseInteger),
  ordinal: mapToNumber(parseOrdinal),
  // "La media de" is an average, not a half.
  denominator: mapToNumber(parseDenominator, 3),
  missingRate: (_tokens, endIndex) => ({
    value: { type: 'rate', operands: [{ type: 'invalid', errorCode: 'missingRate' }] },
    endIndex,
  }),
};
