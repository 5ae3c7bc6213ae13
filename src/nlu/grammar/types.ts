import type { Language } from '../../../contracts/language';
import type { Command } from '../../domain/assistantResult';
import type { MatchContext, SlotMatch, Token } from '../types';

/** Intent of the rules that describe open questions. When such a rule scores highest, nothing matches. */
export const NO_INTENT = 'none';

/** In a pattern, matches any token of a courtesy, request frame or aside. */
export const IGNORABLE_SYMBOL = '@ignorable';

/** Patterns by class name. A pattern refers to a class as `<name>`. */
export type WordClasses = Readonly<Record<string, string>>;

export interface Rule {
  intent: string;
  /** Complete requests, listed on the help screen. */
  examples?: readonly string[];
  /** The syntax is described in docs/grammar.md. */
  patterns: readonly string[];
  /** A pattern that may match any number of times, anywhere outside the other parts and verbatim text. */
  modifiers?: string;
  /** Whether a conjunction followed by any command ends a `phrase` slot. */
  endsAtConjunction?: boolean;
  /** If it fails, the rule's patterns are skipped. */
  precondition?: Precondition;
  /** Converts the captured values to the intent's slots. `null` rejects the match. */
  buildSlots?: (captures: never, context: MatchContext) => object | null;
}

export interface Grammar {
  classes?: WordClasses;
  rules: readonly Rule[];
}

/** Selects what a token costs when no part of a pattern matches it. */
export type WordRole =
  'filler' | 'frame' | 'function' | 'clause' | 'question' | 'negation' | 'aside' | 'topic' | 'modifier' | 'content';

/** Word lists are separated by white space. */
export interface Lexicon {
  language: Language;
  /** Sounds that are removed before matching. */
  hesitations: string;
  /** Determiners, prepositions and conjunctions. */
  functionWords: string;
  /** Pronouns and auxiliaries. They indicate a clause, so they are unlikely inside a name. */
  clauseWords: string;
  questionWords: string;
  /** Words that indicate a question only at the start of an utterance. */
  questionOpeners: string;
  negations: string;
  /** Nouns that name a domain. A match that leaves one unexplained has probably misread the request. */
  topicWords: string;
  /** Words that are also recognized when misspelled. */
  keywords: string;
  /** Words that resemble a keyword and are not a misspelling of it. */
  distinctWords: string;
  /** Must define the classes in `ENGINE_CLASS_NAMES`. */
  classes: WordClasses;
  /** Returns a function that maps a token to those of `lemmas` that it is a form of. Patterns write them `~lemma`. */
  createLemmatizer: (lemmas: ReadonlySet<string>) => Lemmatizer;
}

export const ENGINE_CLASS_NAMES = [
  'courtesy',
  'requestFrame',
  'requestRestart',
  'asideStart',
  'correction',
  'weakCorrection',
  'conjunction',
] as const;

export type EngineClassName = (typeof ENGINE_CLASS_NAMES)[number];

/** Returns the same array for a word whenever its neighbors add no lemma. They add none to a word that has none. */
export type Lemmatizer = (tokens: readonly Token[], index: number) => readonly string[];

/** A quick check, which may return `false` only if no match is possible. */
export type Precondition = (tokens: readonly Token[], context: MatchContext) => boolean;

/** Conditions that hold wherever a parser can match. The bits are those of `FEATURES`. */
export interface SlotFilter {
  /** The utterance has one of these. */
  features: number;
  /** The first word of the match has one of these. */
  startFeatures: number;
  precondition: Precondition | null;
}

export interface SlotType {
  parse: (tokens: readonly Token[], startIndex: number, context: MatchContext) => SlotMatch<unknown> | null;
  /** If it fails, `parse` is not called and patterns that require the slot are skipped. */
  filter: SlotFilter;
  /** Whether the slot's value is the text in the user's spelling instead of the parsed value. */
  capturesText?: boolean;
  /** Whether a modifier with such a value is removed from inside a `phrase` slot. */
  isExtracted?: boolean;
  /** Whether parsing is a table lookup, and so cheap enough to rule a pattern out before it is aligned. */
  isLookup?: boolean;
  /** Combines two values of one slot. `null` means that they conflict. */
  merge?: (first: never, second: never) => unknown;
}

export type SlotTypes = Readonly<Record<string, SlotType>>;

/** Selects the costs of the tokens between two parts of a pattern. */
export type GapKind = 'default' | 'strict' | 'loose' | 'any' | 'name' | 'phrase' | 'text';

export interface Gap {
  type: 'gap';
  kind: GapKind;
  slotName?: string;
}

export type PatternNode =
  | Gap
  | { type: 'word'; symbol: string }
  | { type: 'class'; name: string }
  | { type: 'sequence' | 'choice'; children: PatternNode[] }
  | { type: 'group' | 'optional' | 'exclusion' | 'inclusion'; child: PatternNode }
  | { type: 'slot'; slotName: string; typeName: string }
  | { type: 'constant'; slotName: string; value: string | number | boolean }
  | { type: 'weight'; score: number };

export interface Capture {
  slotName: string;
  value: unknown;
  /** Absent for a constant. */
  slotType?: SlotType;
}

export const NO_CAPTURES: readonly Capture[] = [];

/** A range of tokens that one part of a pattern covers. */
export interface Span {
  startIndex: number;
  endIndex: number;
  score: number;
  captures: readonly Capture[];
}

export interface GapRange {
  gap: Gap;
  startIndex: number;
  endIndex: number;
}

/** An assignment of every token to a part of a pattern or to a gap. */
export interface Alignment {
  score: number;
  captures: Capture[];
  gapRanges: GapRange[];
}

export interface Match {
  rule: Rule;
  command: Command;
  alignment: Alignment;
}
