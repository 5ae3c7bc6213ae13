import { createWordMask } from '../../../domain/names/nameWords';

/** A value that the query words in [startIndex, endIndex) stand for. */
export interface Span<Value> {
  value: Value;
  startIndex: number;
  endIndex: number;
  wordMask: number;
}

/** Values by phrase. Keys have no spaces, so "power point" and "p d f" need no entries of their own. */
export type PhraseTable<Value> = ReadonlyMap<string, Value>;

const MAX_PHRASE_WORD_COUNT = 4;

export function createSpan<Value>(value: Value, startIndex: number, endIndex: number): Span<Value> {
  return { value, startIndex, endIndex, wordMask: createWordMask(startIndex, endIndex) };
}

/** Builds a table from rows of comma-separated phrases and their value. */
export function createPhraseTable<Value>(rows: readonly (readonly [string, Value])[]): PhraseTable<Value> {
  return new Map(
    rows.flatMap(([phrases, value]) => phrases.split(',').map(phrase => [phrase.replaceAll(' ', ''), value] as const)),
  );
}

/** Returns the longest non-overlapping phrases of `table` in `words`, without those that touch `excludedMask`. */
export function findPhrases<Value>(
  words: readonly string[],
  table: PhraseTable<Value>,
  excludedMask = 0,
): Span<Value>[] {
  const spans: Span<Value>[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    for (let endIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT); endIndex > startIndex; endIndex--) {
      const value = table.get(words.slice(startIndex, endIndex).join(''));
      if (value === undefined || (createWordMask(startIndex, endIndex) & excludedMask) !== 0) continue;
      spans.push(createSpan(value, startIndex, endIndex));
      startIndex = endIndex - 1;
      break;
    }
  }
  return spans;
}
