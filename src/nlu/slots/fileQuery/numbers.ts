import { LANGUAGES } from '../../../../contracts/language';
import { isNumeric, type NameWord } from '../../../domain/names/nameWords';
import type { ParseContext, Token } from '../../types';
import { parseInteger, parseOrdinal } from '../number';
import { getNumberLexicon } from '../number/lexicon';
import { INDEFINITE_ARTICLES } from './lexicon';
import { createSpan, type Span } from './phrases';

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi'.split(' ');
const MAX_NUMBER_WORD_COUNT = 8;
const MAX_DIGIT_COUNT = 12;
const MIN_SHORT_YEAR = 15;
const MAX_SHORT_YEAR = 39;

/** The words with which a file name can spell a number. */
const SPELLINGS_BY_NUMBER = new Map(ROMAN_NUMERALS.map((numeral, index) => [index + 1, [numeral]]));
for (const language of LANGUAGES) {
  getNumberLexicon(language).forEach(({ cardinal, ordinal }, word) => {
    const value = cardinal ?? ordinal;
    if (value === undefined || INDEFINITE_ARTICLES.has(word)) return;
    SPELLINGS_BY_NUMBER.set(value, [...(SPELLINGS_BY_NUMBER.get(value) ?? []), word]);
  });
}

/** Returns the digits of every number that consecutive `words` of `text` can stand for, overlapping ones included. */
export function findNumbers(text: string, words: readonly NameWord[], context: ParseContext): Span<string>[] {
  const tokens = words.map((word): Token => ({ ...word, kind: isNumeric(word.text) ? 'number' : 'word' }));
  const spans: Span<string>[] = [];
  tokens.forEach((token, startIndex) => {
    if (token.kind === 'number') {
      spans.push(createSpan(text.slice(token.startOffset, token.endOffset), startIndex, startIndex + 1));
    } else if (token.text === 'oh') {
      spans.push(createSpan('0', startIndex, startIndex + 1));
    } else if (!INDEFINITE_ARTICLES.has(token.text)) {
      let integer = parseInteger(tokens.slice(0, startIndex + MAX_NUMBER_WORD_COUNT), startIndex, context);
      while (integer) {
        spans.push(createSpan(String(integer.value), startIndex, integer.endIndex));
        integer = parseInteger(tokens.slice(0, integer.endIndex - 1), startIndex, context);
      }
    }
    const ordinal = parseOrdinal(tokens, startIndex, context);
    if (ordinal) spans.push(createSpan(String(ordinal.value), startIndex, ordinal.endIndex));
  });

  // Years and codes are spoken in groups: "twenty twenty six", "ten ninety nine", "zero zero four two".
  const groups = [...spans];
  for (const head of spans) {
    for (const tail of groups) {
      if (tail.startIndex === head.endIndex && head.value.length + tail.value.length <= MAX_DIGIT_COUNT) {
        spans.push(createSpan(head.value + tail.value, head.startIndex, tail.endIndex));
      }
    }
  }
  return spans;
}

/** Returns the ways in which a name can write `value` other than in its own digits. */
export function listNumberSpellings(value: number): string[] {
  const spellings = SPELLINGS_BY_NUMBER.get(value) ?? [];
  if (value >= MIN_SHORT_YEAR && value <= MAX_SHORT_YEAR) return [...spellings, String(2000 + value)];
  return value >= 2000 + MIN_SHORT_YEAR && value <= 2000 + MAX_SHORT_YEAR ? [String(value - 2000)] : spellings;
}
