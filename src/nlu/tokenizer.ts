import { foldText } from '../domain/text';
import type { Token } from './types';

// Format characters (zero-width spaces, direction marks) arrive with pasted text and separate tokens like spaces.
const TOKEN_PATTERN = /(\d+(?:[.,]\d+)*)|(\p{L}[\p{L}\p{M}]*(?:['’][\p{L}\p{M}]+)*)|[^\s\p{Cf}\p{M}]/gu;
const APOSTROPHE_PATTERN = /['’]/g;
const FOLDED_WORD_PATTERN = /^[a-z]+$/;

/** Splits `text` into words, digit sequences with their inner separators, and single symbols. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const source = match[0];
    const kind = match[1] ? 'number' : match[2] ? 'word' : 'symbol';
    const token: Token = { kind, text: source, startOffset: match.index, endOffset: match.index + source.length };
    if (kind === 'word' && !FOLDED_WORD_PATTERN.test(source)) {
      token.text = foldText(source).replace(APOSTROPHE_PATTERN, '');
      if (source.length === 1 && source <= 'Z') token.isCapitalLetter = true;
    }
    tokens.push(token);
  }
  return tokens;
}

/** Returns the text of `tokens[index]`, or an empty string if `index` is out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Whether no character separates `tokens[index]` from the preceding token. */
export function isAttachedToken(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && token.startOffset === tokens[index - 1]?.endOffset;
}
