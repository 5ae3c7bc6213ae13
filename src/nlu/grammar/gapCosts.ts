import { HEAD_TOKEN_COUNT, type Chart } from './chart';
import type { Trie } from './phraseTrie';
import { canStartAt, collectSpans, getStartFeatures } from './spans';
import type { GapKind, Span, WordRole } from './types';

const NEVER = 100;
/** The reward for a token of a modifier. No other cost in `TOKEN_COSTS` may be negative. */
export const MAX_TOKEN_REWARD = 0.3;

/** Cost of one token in a gap. A negative cost is a reward. */
// prettier-ignore
const TOKEN_COSTS: Record<Exclude<GapKind, 'text'>, Record<WordRole, number>> = {
  strict:  { filler: 0, frame: 0,   modifier: -0.3, aside: 0.1,  function: NEVER, clause: NEVER, content: NEVER, topic: NEVER, question: NEVER, negation: NEVER },
  default: { filler: 0, frame: 0,   modifier: -0.3, aside: 0.1,  function: 0.1,   clause: 0.25,  content: 1,     topic: 3,     question: 2.5,   negation: NEVER },
  name:    { filler: 0, frame: 0.3, modifier: -0.3, aside: 0.1,  function: 0.1,   clause: 0.6,   content: 0.2,   topic: 2,     question: 2,     negation: NEVER },
  loose:   { filler: 0, frame: 0,   modifier: -0.3, aside: 0.05, function: 0.05,  clause: 0.1,   content: 0.25,  topic: 1.5,   question: 1.5,   negation: NEVER },
  any:     { filler: 0, frame: 0,   modifier: 0,    aside: 0,    function: 0,     clause: 0,     content: 0,     topic: 2.5,   question: 0,     negation: 0 },
  phrase:  { filler: 0, frame: 0,   modifier: -0.3, aside: 0.05, function: 0.05,  clause: 0.05,  content: 0.05,  topic: 0.05,  question: 0.05,  negation: 0.05 },
};

function selectLongerSpan(first: Span, second: Span): Span {
  return second.endIndex > first.endIndex ? second : first;
}

/** The costs of gaps under one `modifiers` pattern, which is matched from the left only as far as needed. */
export interface GapCosts {
  readonly chart: Chart;
  readonly modifiers: string | undefined;
  readonly modifierSpans: Span[];
  /** That of `modifiers` and its `getStartFeatures`, once a gap has needed them. */
  trie: Trie | null;
  startFeatures: number;
  roles: WordRole[];
  /** `roles` is final before this index. */
  unmarkedIndex: number;
}

export function createGapCosts(chart: Chart, modifiers: string | undefined): GapCosts {
  const { roles } = chart;
  return {
    chart,
    modifiers,
    modifierSpans: [],
    trie: null,
    startFeatures: 0,
    roles,
    unmarkedIndex: modifiers ? 0 : roles.length,
  };
}

function markModifier(costs: GapCosts, span: Span): void {
  const { startIndex, endIndex } = span;
  let index = startIndex;
  while (index < endIndex && costs.roles[index] === 'filler') index++;
  // The "now" of "cancel the alarm now" is a courtesy, not a time.
  if (index === endIndex) return;
  costs.roles = costs.roles.slice().fill('modifier', startIndex, endIndex);
  costs.modifierSpans.push(span);
}

/** Adds to `costs` the modifiers that begin before `endIndex`. */
export function markModifiers(costs: GapCosts, endIndex: number): void {
  let index = costs.unmarkedIndex;
  if (index >= endIndex) return;
  const { chart } = costs;
  if (costs.trie === null) {
    costs.trie = chart.grammar.getTrie(costs.modifiers!);
    costs.startFeatures = getStartFeatures(chart, costs.trie);
  }
  const { trie, startFeatures } = costs;
  for (; index < endIndex; index++) {
    if (!canStartAt(chart, trie, startFeatures, index) || costs.roles[index] === 'modifier') continue;
    const spans: Span[] = [];
    collectSpans(chart, trie, index, spans);
    if (spans.length > 0) markModifier(costs, spans.reduce(selectLongerSpan));
  }
  costs.unmarkedIndex = index;
}

/** Returns the cost of the tokens from `startIndex` to `endIndex`. It stops adding once `maxCost` is exceeded. */
export function getGapCost(
  costs: GapCosts,
  kind: GapKind,
  startIndex: number,
  endIndex: number,
  maxCost: number,
): number {
  if (kind === 'text') return 0;
  const tokenCosts = TOKEN_COSTS[kind];
  let cost = 0;
  for (let index = startIndex; index < endIndex && cost <= maxCost; index++) {
    // The middle of a long dictated phrase is free.
    if (index >= HEAD_TOKEN_COUNT && kind === 'phrase' && index < costs.chart.tailStartIndex) {
      index = costs.chart.tailStartIndex - 1;
      continue;
    }
    if (index >= costs.unmarkedIndex) markModifiers(costs, index + 1);
    cost += tokenCosts[costs.roles[index]!];
  }
  return cost;
}
