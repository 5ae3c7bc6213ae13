import type { Language } from '../../contracts/language';

export interface Token {
  kind: 'word' | 'number' | 'symbol';
  /** Lowercase text without diacritics or apostrophes. */
  text: string;
  /** Offsets in the source text, so that a free-text slot keeps the user's spelling. */
  startOffset: number;
  endOffset: number;
  /** Whether the token is one capital letter, which distinguishes "5M" (million) from "5m" (meters). */
  isCapitalLetter?: boolean;
}

export interface ParseContext {
  language: Language;
  /** ISO 3166-1 alpha-2 code of the phone's region. It selects number separators and date order. */
  region: string;
  /** Epoch milliseconds. */
  now: number;
}

export interface MatchContext extends ParseContext {
  /** Intent of the previous turn in the conversation. */
  previousIntent: string | null;
  /** Decimal string of the last calculated value in the conversation, for follow-ups such as "plus 8". */
  previousValue: string | null;
  appLabels: readonly string[];
}

export interface SlotMatch<Value> {
  value: Value;
  /** Index of the first token after the match. */
  endIndex: number;
}

/** Returns the longest match that starts at `tokens[startIndex]`, or `null`. */
export type SlotParser<Value> = (
  tokens: readonly Token[],
  startIndex: number,
  context: ParseContext,
) => SlotMatch<Value> | null;
