import type { Chart } from './chart';
import type { TrieNode } from './phraseTrie';
import type { GapKind, Span, WordRole } from './types';

const NEVER = 100;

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

/** The costs of gaps under one `modifiers` pattern, which is matched from the left only as far as needed. */
export class GapCosts {
  private readonly roles: WordRole[] = [];
  private readonly modifierSpans: Span[] = [];

  constructor(
    private readonly chart: Chart,
    private readonly modifiers: TrieNode | null,
  ) {}

  /** Returns the cost of the tokens from `startIndex` to `endIndex`. It stops adding once `maxCost` is exceeded. */
  getCost(kind: GapKind, startIndex: number, endIndex: number, maxCost: number): number {
    if (kind === 'text') return 0;
    const costs = TOKEN_COSTS[kind];
    const { headEndIndex, tailStartIndex } = this.chart;
    let cost = 0;
    for (let index = startIndex; index < endIndex && cost <= maxCost; index++) {
      // The middle of a long dictated phrase is free.
      if (kind === 'phrase' && index >= headEndIndex && index < tailStartIndex) index = tailStartIndex - 1;
      else cost += costs[this.roles[index] ?? this.assignRoles(index)];
    }
    return cost;
  }

  listModifierSpans(): readonly Span[] {
    this.assignRoles(this.chart.tokens.length - 1);
    return this.modifierSpans;
  }

  /** Assigns the roles up to `lastIndex`, and returns the role there. */
  private assignRoles(lastIndex: number): WordRole {
    const { chart, modifiers, roles } = this;
    while (roles.length <= lastIndex) {
      let span = modifiers && chart.findLongestSpan(modifiers, roles.length);
      // The "now" of "cancel the alarm now" is a courtesy, not a time.
      if (span && chart.roles.slice(span.startIndex, span.endIndex).every(role => role === 'filler')) span = null;
      if (span) this.modifierSpans.push(span);
      else roles.push(chart.roles[roles.length]!);
      while (span && roles.length < span.endIndex) roles.push('modifier');
    }
    return roles[lastIndex]!;
  }
}
