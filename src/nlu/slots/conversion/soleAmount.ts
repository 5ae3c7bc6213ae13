import { getTokenText } from '../../tokenizer';
import type { ParseContext, SlotParser, Token } from '../../types';
import { memoizeByTokens, memoizeParser } from '../memoizeByTokens';
import { parseNumeral } from '../number';
import { PREPOSITION_PATTERN } from './unit';

type AmountParser = SlotParser<{ amount: string }>;

const OPERATOR_PATTERN =
  /^(?:plus|times|divided|multiplied|double|twice|triple|percent|few|several|mas|veces|dividido|multiplicado|mitad|doble|[+*×÷%])$/;
export const DETERMINER_PATTERN = /^(?:one|un|una)$/;

function hasSoleAmount(
  tokens: readonly Token[],
  context: ParseContext,
  parseAmount: AmountParser,
  parseName: SlotParser<unknown>,
): boolean {
  const amounts: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const amount = parseAmount(tokens, index, context);
    if (amount) amounts.push(amount.value.amount);
    let match = amount ?? parseName(tokens, index, context);
    if (!match) {
      const text = getTokenText(tokens, index);
      if (OPERATOR_PATTERN.test(text)) return false;
      const isDeterminer = DETERMINER_PATTERN.test(text) && !parseNumeral(tokens, index + 1, context);
      const number = isDeterminer ? null : parseNumeral(tokens, index, context);
      // The amount of "convert 50 to euros" has no unit of its own.
      if (number && !PREPOSITION_PATTERN.test(getTokenText(tokens, number.endIndex))) return false;
      if (number) amounts.push(number.value);
      match = number;
    }
    index = match?.endIndex ?? index + 1;
  }
  // Both articles of "convert a mile to a kilometer" are amounts.
  return amounts.length <= 1 || amounts.every(amount => amount === '1');
}

/**
 * Returns the parsers of an amount and of its unit's name, restricted to requests with no other number and no operator,
 * so that "2 plus 3 miles in km" never converts 3 miles.
 */
export function requireSoleAmount<Amount extends { amount: string }, Name>(
  readAmount: SlotParser<Amount>,
  parseName: SlotParser<Name>,
): [SlotParser<Amount>, SlotParser<Name>] {
  const parseAmount = memoizeParser(readAmount);
  const checkSoleAmount = memoizeByTokens((tokens, context) => hasSoleAmount(tokens, context, parseAmount, parseName));
  function restrictParser<Value>(parse: SlotParser<Value>): SlotParser<Value> {
    return (tokens, startIndex, context) => {
      const match = parse(tokens, startIndex, context);
      return match && checkSoleAmount(tokens, context) ? match : null;
    };
  }
  return [restrictParser(parseAmount), restrictParser(parseName)];
}
