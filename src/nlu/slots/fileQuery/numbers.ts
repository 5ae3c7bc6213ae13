import type { QueryVariant } from '../../../domain/names/nameQuery';
import { countBits, isNumeric, stripLeadingZeros, type NameWord } from '../../../domain/names/nameWords';
import type { ParseContext, Token } from '../../types';
import { parseInteger, parseOrdinal } from '../number';
import { createSpan, type Span } from './phrases';

/** How file names spell the numbers from 1, other than in digits. */
const NUMBER_SPELLINGS = [
  'i one first uno primero primer primera',
  'ii two second dos segundo segunda',
  'iii three third tres tercero tercer tercera',
  'iv four fourth cuatro cuarto cuarta',
  'v five fifth cinco quinto quinta',
  'vi six seis',
  'vii seven siete',
  'viii eight ocho',
  'ix nine nueve',
  'x ten diez',
  'xi eleven once',
  'xii twelve doce',
  ...'xiii xiv xv xvi xvii xviii xix xx xxi'.split(' '),
];
const INDEFINITE_ARTICLES = ['un', 'una'];
const MAX_NUMBER_WORD_COUNT = 8;
const MAX_DIGIT_COUNT = 12;

/** Returns the digits of every number that consecutive `words` of `text` can stand for, overlapping ones included. */
export function findNumbers(text: string, words: readonly NameWord[], context: ParseContext): Span<string>[] {
  const tokens = words.map((word): Token => ({ ...word, kind: isNumeric(word.text) ? 'number' : 'word' }));
  const spans: Span<string>[] = [];
  tokens.forEach((token, startIndex) => {
    if (token.kind === 'number') {
      spans.push(createSpan(text.slice(token.startOffset, token.endOffset), startIndex, startIndex + 1));
    } else if (token.text === 'oh') {
      spans.push(createSpan('0', startIndex, startIndex + 1));
    } else if (!INDEFINITE_ARTICLES.includes(token.text)) {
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

export function listNumberVariants({ value, wordMask }: Span<string>): QueryVariant[] {
  const spellings = NUMBER_SPELLINGS[Number(value) - 1]?.split(' ') ?? [];
  return [
    { text: stripLeadingZeros(value), wordMask, similarity: 1 },
    ...spellings.map(text => ({ text, wordMask, similarity: 1 - 0.09 / countBits(wordMask) })),
  ];
}
