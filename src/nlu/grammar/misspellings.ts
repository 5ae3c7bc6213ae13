import { distance } from 'fastest-levenshtein';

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

/** Returns the first of `keywords` that `word` may be a misspelling of. */
export function findSimilarKeyword(word: string, keywords: readonly string[]): string | undefined {
  if (keywords.includes(word)) return undefined;
  return keywords.find(keyword => keyword[0] === word[0] && isMisspelling(word, keyword));
}
