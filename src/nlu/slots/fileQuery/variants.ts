import type { QueryVariant } from '../../../domain/names/nameQuery';
import { countBits, stripLeadingZeros } from '../../../domain/names/nameWords';
import type { DateReference } from './dates';
import { ALIAS_GROUPS, SYNONYM_GROUPS } from './lexicon';
import { listNumberSpellings } from './numbers';
import { createPhraseTable, createSpan, findPhrases, type Span } from './phrases';

const ALIAS_COST = 0.04;
const NUMBER_SPELLING_COST = 0.09;
const SYNONYM_COST = 0.18;
const ALIAS_PHRASES = createPhraseTable(ALIAS_GROUPS.map(group => [group, group.split(', ')]));
const SYNONYM_PHRASES = createPhraseTable(SYNONYM_GROUPS.map(group => [group, group.split(', ')]));
/** Spanish recognizers write spelled letters as words: "de ene i" for DNI. */
const LETTERS_BY_NAME = createPhraseTable(
  'a be ce de e efe ge hache i jota ka ele eme ene o pe cu erre ese te u uve,ve w equis ye zeta'
    .split(' ')
    .map((names, index) => [names, String.fromCharCode(97 + index)]),
);

function findAcronyms(words: readonly string[]): Span<string>[] {
  const acronyms: Span<string>[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    let letters = '';
    for (let index = startIndex; LETTERS_BY_NAME.has(words[index] ?? ''); index++) {
      letters += LETTERS_BY_NAME.get(words[index]!);
      if (letters.length > 1) acronyms.push(createSpan(letters, startIndex, index + 1));
    }
  }
  return acronyms;
}

function createVariants(spellings: readonly string[], wordMask: number, cost: number): QueryVariant[] {
  return spellings.map(text => ({ text, wordMask, similarity: 1 - cost / countBits(wordMask) }));
}

/** Returns the other ways in which a file name can write parts of `words`. */
export function listVariants(
  words: readonly string[],
  numbers: readonly Span<string>[],
  dates: readonly DateReference[],
): QueryVariant[] {
  return [
    ...numbers.flatMap(({ value, wordMask }) => [
      ...createVariants([stripLeadingZeros(value)], wordMask, 0),
      ...createVariants(listNumberSpellings(Number(value)), wordMask, NUMBER_SPELLING_COST),
    ]),
    ...dates.flatMap(date => createVariants(date.spellings, date.wordMask, ALIAS_COST)),
    ...findAcronyms(words).flatMap(span => createVariants([span.value], span.wordMask, ALIAS_COST)),
    ...findPhrases(words, ALIAS_PHRASES).flatMap(span => createVariants(span.value, span.wordMask, ALIAS_COST)),
    ...findPhrases(words, SYNONYM_PHRASES).flatMap(span => createVariants(span.value, span.wordMask, SYNONYM_COST)),
  ];
}
