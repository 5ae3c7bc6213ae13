import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, Token } from '../../types';
import { parseOrdinal } from '../number';
import { getCompiledSyntax } from './compileSyntax';
import { SYMBOL_NAMES } from './syntax';

const SPOKEN_OPERATOR_PATTERN = /^(?:plus|minus|times|by|over|of|off|and|from|to|mas|menos|por|entre|de|y|a)$/;

/** The mark is punctuation if it is doubled, closes "¡", or ends a calculation in words: "five times 3!". */
function isFactorialMark(tokens: readonly Token[], index: number): boolean {
  if (tokens[index - 1]?.kind !== 'number' && getTokenText(tokens, index - 1) !== ')') return false;
  if (getTokenText(tokens, index + 1) === '!') return false;
  if (index < tokens.length - 1 || tokens.some((token, otherIndex) => token.text === '!' && otherIndex < index))
    return true;
  return !SPOKEN_OPERATOR_PATTERN.test(getTokenText(tokens, index - 2)) && !tokens.some(token => token.text === '¡');
}

/** Returns the pattern symbols that `tokens[index]` matches. */
export function listSymbols(tokens: readonly Token[], index: number, context: ParseContext): string[] {
  const token = tokens[index];
  if (!token || (token.text === '!' && !isFactorialMark(tokens, index))) return [];
  // The x of "2x-3" is a variable.
  if (token.text === 'x' && isAttachedToken(tokens, index) && getTokenText(tokens, index + 1) === '-') return [];
  // A colon between spaces divides, whereas "3:30" is a time.
  if (token.text === ':' && !isAttachedToken(tokens, index) && tokens[index - 1]?.kind !== 'word') return ['/'];
  const isInfix =
    tokens[index + 1]?.kind === 'number' && isAttachedToken(tokens, index) === isAttachedToken(tokens, index + 1);
  if (token.text === '%' && isInfix) return ['mod'];
  if (token.kind === 'symbol') return [SYMBOL_NAMES.get(token.text) ?? token.text];
  const symbols = [token.text];
  if (token.kind === 'word') {
    for (const lemma of getCompiledSyntax(context.language).findLemmas(tokens, index)) symbols.push(`~${lemma}`);
  }
  if (parseOrdinal(tokens, index, context)) symbols.push('{ordinal}');
  return symbols;
}
