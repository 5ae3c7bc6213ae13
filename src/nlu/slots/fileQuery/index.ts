import { combineWordMasks, type FileQuery } from '../../../domain/files/fileQuery';
import { countBits, createWordMask, splitName } from '../../../domain/names/nameWords';
import type { ParseContext } from '../../types';
import { findDates } from './dates';
import {
  ARTICLES,
  CLAUSE_WORDS,
  DIRECTORY_NOUNS,
  DIRECTORY_TYPE_WORDS,
  INDEFINITE_ARTICLES,
  LABEL_WORDS,
  LOCATIVE_WORDS,
  NUMBER_NOUNS,
  OPTIONAL_WORDS,
  ORDER_PHRASES,
  TYPE_PHRASES,
} from './lexicon';
import { findNumbers } from './numbers';
import { createPhraseTable, createSpan, findPhrases, type Span } from './phrases';
import { listVariants } from './variants';

const DIGITS_BY_HOMOPHONE = createPhraseTable([
  ['won', '1'],
  ['to, too', '2'],
  ['for, fore', '4'],
  ['ate', '8'],
]);

function selectWords(words: readonly string[], isSelected: (word: string, index: number) => boolean): number {
  return words.reduce((mask, word, index) => (isSelected(word, index) ? mask | (1 << index) : mask), 0);
}

/** Selects the word that "in", "from" or "folder" marks as a directory. */
function selectDirectoryWords(words: readonly string[]): number {
  return selectWords(words, (word, index) => {
    if (OPTIONAL_WORDS.has(word) || (TYPE_PHRASES.has(word) && !DIRECTORY_TYPE_WORDS.has(word))) return false;
    const previousWord = words.slice(0, index).findLast(candidate => !ARTICLES.has(candidate)) ?? '';
    const endsSpanishPhrase = DIRECTORY_TYPE_WORDS.has(word) && words[index - 1] === 'de' && index === words.length - 1;
    return LOCATIVE_WORDS.has(previousWord) || DIRECTORY_NOUNS.has(words[index + 1] ?? '') || endsSpanishPhrase;
  });
}

/** Selects a relative clause that follows the name: "the lease that Ana sent". */
function selectClauseWords(words: readonly string[], optionalMask: number): number {
  const startIndex = words.findIndex(
    (word, index) => CLAUSE_WORDS.has(word) && (createWordMask(0, index) & ~optionalMask) !== 0,
  );
  return startIndex < 0 ? 0 : createWordMask(startIndex, words.length);
}

/** Returns `words` with each one-word number in digits, so that "mp three" spells an extension. */
function replaceNumberWords(words: readonly string[], numbers: readonly Span<string>[]): string[] {
  return words.map((word, index) => numbers.find(number => number.wordMask === 1 << index)?.value ?? word);
}

/** Parses the object of a request such as "open the latest invoice PDF in downloads". */
export function parseFileQuery(text: string, context: ParseContext): FileQuery {
  const nameWords = splitName(text);
  const words = nameWords.map(word => word.text);
  const numbers = findNumbers(text, nameWords, context);
  const dates = findDates(words, numbers, context.now);
  const dateMask = combineWordMasks(dates);
  const directoryMask = selectDirectoryWords(words) & ~dateMask;
  const types = findPhrases(replaceNumberWords(words, numbers), TYPE_PHRASES).filter(
    ({ wordMask }) => (wordMask & ~directoryMask) !== 0,
  );
  const typeMask = combineWordMasks(types);
  // "A new document" is not the newest one.
  const [order] = INDEFINITE_ARTICLES.has(words[0] ?? '') ? [] : findPhrases(words, ORDER_PHRASES, dateMask);
  const attributeMask = dateMask | typeMask | (order?.wordMask ?? 0);

  // The last word of a name is not a function word: "plan a", "chapter to" for "chapter 2".
  const finalIndex = words.findLastIndex(
    (word, index) => (typeMask & (1 << index)) === 0 && word !== 'dot' && word !== 'file',
  );
  const finalWord = finalIndex > 0 && !OPTIONAL_WORDS.has(words[finalIndex - 1]!) ? words[finalIndex]! : '';
  const homophoneDigit = DIGITS_BY_HOMOPHONE.get(finalWord);
  if (homophoneDigit) numbers.push(createSpan(homophoneDigit, finalIndex, finalIndex + 1));
  const labelMask = homophoneDigit || LABEL_WORDS.has(finalWord) ? 1 << finalIndex : 0;

  const numberMask = combineWordMasks(numbers);
  const compoundNumberMask = combineWordMasks(numbers.filter(number => countBits(number.wordMask) > 1));
  const isOptional = (word: string, index: number): boolean => {
    // "One" is a pronoun in "the one from March" and "the latest one".
    if (word === 'one') return words[index - 1] === 'the' || order?.endIndex === index;
    return NUMBER_NOUNS.has(word) ? (numberMask & (2 << index)) !== 0 : OPTIONAL_WORDS.has(word);
  };
  const optionalMask = selectWords(words, isOptional) & ~(labelMask | compoundNumberMask);

  return {
    words,
    variants: listVariants(words, numbers, dates),
    exactMask: optionalMask | attributeMask | numberMask,
    optionalMask,
    hintMask: selectClauseWords(words, optionalMask) & ~(optionalMask | attributeMask | directoryMask | numberMask),
    directoryMask,
    types: types.map(({ value, wordMask }) => ({ ...value, wordMask })),
    dates,
    order: order ? { wordMask: order.wordMask, direction: order.value } : null,
  };
}
