import { foldText } from '../domain/text';
import type { Token } from './types';

const TOKEN_PATTERN = /(\d+(?:[.,]\d+)*)|([\p{L}\p{M}]+(?:['’][\p{L}\p{M}]+)*)|\S/gu;
const APOSTROPHE_PATTERN = /['’]/g;

/** Splits `text` into words, digit sequences with their inner separators, and single symbols. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match): Token => {
    const [source, digits, word] = match;
    return {
      kind: digits ? 'number' : word ? 'word' : 'symbol',
      text: word ? foldText(word).replace(APOSTROPHE_PATTERN, '') : source,
      startOffset: match.index,
      endOffset: match.index + source.length,
    };
  });
}
