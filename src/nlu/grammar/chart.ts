import { ALL_FEATURES, getUtteranceFeatures } from '../slots/wordFeatures';
import type { MatchContext, SlotMatch } from '../types';
import type { IndexedPattern } from './anchorIndex';
import type { CompiledGrammar } from './compiledGrammar';
import type { EngineClassName, SlotFilter, SlotType, WordRole } from './types';
import type { GrammarSymbol, Reading, WordToken } from './vocabulary';

// A part of a pattern begins within these many tokens of either end, which bounds the work for long dictated text.
export const HEAD_TOKEN_COUNT = 36;
const TAIL_TOKEN_COUNT = 14;

const NEGATION_SCOPE = 4;

/** A list of the symbols at which a part can begin, in token order. */
interface Occurrence {
  symbol: GrammarSymbol;
  tokenIndex: number;
  next: Occurrence | null;
}

/** One token sequence, prepared for matching. */
export interface Chart {
  readonly id: number;
  readonly grammar: CompiledGrammar;
  readonly source: string;
  readonly tokens: readonly WordToken[];
  readonly context: MatchContext;
  readonly roles: WordRole[];
  readonly readings: Reading[];
  readonly occurrences: Occurrence | null;
  /** The result of `getUtteranceFeatures`. */
  readonly features: number;
  /** The anchored patterns and engine classes whose required words occur. */
  readonly patterns: IndexedPattern[];
  readonly engineClassNames: EngineClassName[];
  readonly tailStartIndex: number;
  readonly hasNegation: boolean;
  readonly hasHyphen: boolean;
}

let chartCount = 0;

export function createChart(
  grammar: CompiledGrammar,
  source: string,
  tokens: readonly WordToken[],
  context: MatchContext,
): Chart {
  const tokenCount = tokens.length;
  const roles = new Array<WordRole>(tokenCount);
  const readings = new Array<Reading>(tokenCount);
  const tailStartIndex = tokenCount - TAIL_TOKEN_COUNT;
  let occurrences: Occurrence | null = null;
  let wordFeatures = 0;
  let requirements = 0n;
  for (let tokenIndex = tokenCount; tokenIndex-- > 0;) {
    const { word } = tokens[tokenIndex]!;
    const reading = word.lemmas === null ? word.reading : grammar.vocabulary.getReading(tokens, tokenIndex);
    roles[tokenIndex] = word.role;
    readings[tokenIndex] = reading;
    wordFeatures |= word.features;
    requirements |= reading.satisfiedRequirements;
    if (tokenIndex >= HEAD_TOKEN_COUNT && tokenIndex < tailStartIndex) continue;
    const { symbols } = reading;
    for (let index = symbols.length; index-- > 0;)
      occurrences = { symbol: symbols[index]!, tokenIndex, next: occurrences };
  }
  const features = getUtteranceFeatures(tokens, context, wordFeatures);
  requirements |= grammar.getSlotRequirements(features, ALL_FEATURES);
  const { patterns, engineClassNames } = grammar.index.findPatterns(readings, requirements);
  return {
    id: ++chartCount,
    grammar,
    source,
    tokens,
    context,
    roles,
    readings,
    occurrences,
    features,
    patterns,
    engineClassNames,
    tailStartIndex,
    hasNegation: roles.includes('negation'),
    hasHyphen: source.includes('-'),
  };
}

export function getSourceText({ source, tokens }: Chart, startIndex: number, endIndex: number): string {
  return source.slice(tokens[startIndex]!.startOffset, tokens[endIndex - 1]!.endOffset);
}

/** Returns whether a negation governs the token at `index`, as in "I don't want to delete". */
export function isNegated({ tokens, roles }: Chart, index: number): boolean {
  for (let previous = index - 1; previous >= Math.max(index - NEGATION_SCOPE, 0); previous--) {
    const { kind, word } = tokens[previous]!;
    if (roles[previous] === 'filler' || roles[previous] === 'frame' || kind === 'symbol') break;
    if (word.listedRole === 'negation') return true;
  }
  return false;
}

export function passesFilter(chart: Chart, filter: SlotFilter): boolean {
  return (filter.features & chart.features) !== 0 && (filter.precondition?.(chart.tokens, chart.context) ?? true);
}

export function parseSlot(
  chart: Chart,
  { filter, parse }: Pick<SlotType, 'filter' | 'parse'>,
  index: number,
): SlotMatch<unknown> | null {
  const { tokens } = chart;
  const canStart = index < tokens.length && tokens[index]!.word.features & filter.startFeatures;
  return canStart && passesFilter(chart, filter) ? parse(tokens, index, chart.context) : null;
}
