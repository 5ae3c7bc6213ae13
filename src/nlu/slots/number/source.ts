import type { ParseContext, Token } from '../../types';
import { getNumberLexicon, type NumberLexicon, type NumberWord } from './lexicon';

export interface NumberSource {
  tokens: readonly Token[];
  context: ParseContext;
  lexicon: NumberLexicon;
}

const UNKNOWN_WORD: NumberWord = {};

/** Returns `null`, after one lookup, if no number can start at `startIndex`. */
export function createNumberSource(
  tokens: readonly Token[],
  startIndex: number,
  context: ParseContext,
): NumberSource | null {
  const token = tokens[startIndex];
  if (!token) return null;
  const lexicon = getNumberLexicon(context.language);
  return token.kind === 'number' || lexicon.has(token.text) ? { tokens, context, lexicon } : null;
}

export function getNumberWord({ tokens, lexicon }: NumberSource, index: number): NumberWord {
  return lexicon.get(tokens[index]?.text ?? '') ?? UNKNOWN_WORD;
}
