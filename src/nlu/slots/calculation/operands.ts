import type { MatchContext, ParseContext, Token } from '../../types';
import { getNumberLexicon, type NumberLexicon, type NumberWord } from '../number/lexicon';

export type CalculationContext = ParseContext & Partial<Pick<MatchContext, 'previousValue' | 'previousIntent'>>;

export const MAX_PREAMBLE_LENGTH = 16;
const CONSTANT_NAMES = new Set(['pi', 'π', 'e']);

export function hasNumericValue(word: NumberWord | undefined): boolean {
  return (word?.cardinal ?? word?.scale ?? word?.denominator) !== undefined;
}

export function isOperand({ kind, text }: Token, lexicon: NumberLexicon): boolean {
  return kind === 'number' || hasNumericValue(lexicon.get(text)) || CONSTANT_NAMES.has(text);
}

/** Whether a number follows closely, so that a request without one is rejected before the syntax is compiled. */
export function hasOperand(tokens: readonly Token[], startIndex: number, context: CalculationContext): boolean {
  if (context.previousValue) return true;
  const lexicon = getNumberLexicon(context.language);
  for (let index = startIndex; index < startIndex + MAX_PREAMBLE_LENGTH; index += 1) {
    const token = tokens[index];
    if (!token) break;
    if (isOperand(token, lexicon)) return true;
  }
  return false;
}
