import type { NameQuery } from '../names/nameQuery';
import type { DateKey } from './dateKeys';

export interface TypeFilter {
  wordMask: number;
  extensions: readonly string[];
  /** Extensions that fit less well, such as pdf for "book". */
  secondaryExtensions: readonly string[];
}

export interface DateFilter {
  wordMask: number;
  /** Inclusive bounds. A year of 0 stands for any year. */
  minDate: DateKey;
  maxDate: DateKey;
  /** "Yesterday" also describes the modification time of a named file, whereas "March" describes only its name. */
  isRelative: boolean;
}

/** A spoken file description. Each mask selects `words`; a word in any of them may still be part of the name. */
export interface FileQuery extends NameQuery {
  /** Words that need not match: "the", "file", "called". */
  optionalMask: number;
  /** Words that need not match but rank the files that do: "that Ana sent". */
  hintMask: number;
  /** Words that were introduced as a directory: "in downloads". */
  directoryMask: number;
  types: readonly TypeFilter[];
  dates: readonly DateFilter[];
  order: { wordMask: number; direction: 'newest' | 'oldest' } | null;
}

export function combineWordMasks(spans: readonly { wordMask: number }[]): number {
  return spans.reduce((mask, span) => mask | span.wordMask, 0);
}
