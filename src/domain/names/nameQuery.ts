import { countBits, createWordMask, isNumeric } from './nameWords';
import type { Term, Vocabulary } from './vocabulary';

/** Another spelling of the query words in `wordMask`, such as "43" for "forty three". It must match exactly. */
export interface QueryVariant {
  /** Folded words, separated by spaces. */
  text: string;
  wordMask: number;
  similarity: number;
}

export interface NameQuery {
  /** Folded words, as `splitName` returns them. */
  words: readonly string[];
  variants?: readonly QueryVariant[];
  /** Words that must not match approximately. */
  exactMask?: number;
  isPrefixSearch?: boolean;
}

/** A match between the query words in `queryMask` and consecutive `terms` of a name. */
export interface TermMatch {
  terms: readonly Term[];
  queryMask: number;
  /** The similarity multiplied by the number of query words. */
  weight: number;
}

const RESPACED_SIMILARITY = 0.99;
const MAX_JOINED_WORD_COUNT = 5;
const MIN_JOINED_SIMILARITY = 0.81;

/** Returns every way in which words of `query` match terms of `vocabulary`, in descending order of weight. */
export function findTermMatches(vocabulary: Vocabulary, query: NameQuery): TermMatch[] {
  const { words, variants = [], exactMask = 0, isPrefixSearch = false } = query;
  const matches: TermMatch[] = [];
  const addMatch = (terms: readonly (Term | undefined)[], queryMask: number, similarity: number): void => {
    if (terms.every(term => term !== undefined)) {
      matches.push({ terms, queryMask, weight: similarity * countBits(queryMask) });
    }
  };

  words.forEach((word, startIndex) => {
    const wordMask = 1 << startIndex;
    addMatch([vocabulary.getTerm(word)], wordMask, 1);
    if ((wordMask & exactMask) === 0) {
      vocabulary
        .findSimilarTerms(word, isPrefixSearch)
        .forEach((weight, term) => matches.push({ terms: [term], queryMask: wordMask, weight }));
      for (const terms of vocabulary.findSegmentations(word)) addMatch(terms, wordMask, RESPACED_SIMILARITY);
    }

    const maxEndIndex = Math.min(words.length, startIndex + MAX_JOINED_WORD_COUNT);
    for (let endIndex = startIndex + 2; endIndex <= maxEndIndex; endIndex++) {
      const parts = words.slice(startIndex, endIndex);
      if (parts.some(isNumeric)) break;
      const joinedText = parts.join('');
      const joinedMask = createWordMask(startIndex, endIndex);
      addMatch([vocabulary.getTerm(joinedText)], joinedMask, RESPACED_SIMILARITY);
      // An edit could delete a part of one or two letters, which would then count as matched.
      if (parts.length > 2 || (joinedMask & exactMask) !== 0 || parts.some(part => part.length <= 2)) continue;
      vocabulary.findSimilarTerms(joinedText, isPrefixSearch).forEach((similarity, term) => {
        if (similarity >= MIN_JOINED_SIMILARITY) addMatch([term], joinedMask, similarity * RESPACED_SIMILARITY);
      });
    }
  });
  for (const { text, wordMask, similarity } of variants) {
    const terms = text.split(' ').map(word => vocabulary.getTerm(word));
    addMatch(terms, wordMask, similarity);
  }
  return matches.sort((first, second) => second.weight - first.weight);
}
