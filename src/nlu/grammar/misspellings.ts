import { distance } from 'fastest-levenshtein';
import { memoizeByWord } from '../memoizeByWord';

const MIN_LENGTH_FOR_TWO_EDITS = 10;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function isMisspelling(word: string, keyword: string): boolean {
  if (Math.abs(word.length - keyword.length) > 1) return false;
  const isLong = keyword.length >= MIN_LENGTH_FOR_TWO_EDITS;
  if (!isLong && word[1] !== keyword[1] && word.at(-1) !== keyword.at(-1)) return false;
  const editCount = distance(word, keyword);
  if (editCount !== 2) return editCount < 2;
  return isLong || sortLetters(word) === sortLetters(keyword);
}

/** Returns a function that finds the first of `keywords` that a word may be a misspelling of. */
export function createKeywordFinder(keywords: readonly string[]): (word: string) => string | null {
  return memoizeByWord(word =>
    keywords.includes(word)
      ? null
      : (keywords.find(keyword => keyword[0] === word[0] && isMisspelling(word, keyword)) ?? null),
  );
}
