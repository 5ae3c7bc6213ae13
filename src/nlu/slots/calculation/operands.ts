import type { MatchContext, ParseContext, Token } from '../../types';
import { getNumberLexicon, type NumberWord } from '../number/lexicon';

export type CalculationContext = ParseContext & Partial<Pick<MatchContext, 'previousValue' | 'previousIntent'>>;

export const MAX_PREAMBLE_LENGTH = 16;
const CONSTANT_NAMES = new Set(['pi', 'π', 'e']);

export function hasNumericValue(word: NumberWord | undefined): boolean {
  return (word?.cardinal ?? word?.scale ?? word?.denominator) !== undefined;
}

/** Whether a number follows closely, so that a request without one is rejected before the syntax is compiled. */
export function hasOperand(tokens: readonly Token[], startIndex: number, context: CalculationContext): boolean {
  if (context.previousValue) return true;
  const lexicon = getNumberLexicon(context.language);
  for (let index = startIndex; index < startIndex + MAX_PREAMBLE_LENGTH; index += 1) {
    const token = tokens[index];
    if (!token) break;
    if (token.kind === 'number' || hasNumericValue(lexicon.get(token.text)) || CONSTANT_NAMES.has(token.text))
      return true;
  }
  return false;
}

export function mayContainCalculation(tokens: readonly Token[], context: CalculationContext): boolean {
  for (let index = 0; index < tokens.length; index += MAX_PREAMBLE_LENGTH) {
    if (hasOperand(tokens, index, context)) return true;
  }
  return false;
}
