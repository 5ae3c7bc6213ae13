import type { Chart } from './chart';
import type { TrieNode } from './phraseTrie';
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
export class GapCosts {
  private roles: WordRole[];
  private readonly modifierSpans: Span[] = [];
  private readonly startIndexes: readonly number[];
  /** The position in `startIndexes` of `nextStartIndex`. */
  private position = 0;
  /** `roles` is final before this index. */
  private nextStartIndex: number;

  constructor(
    readonly chart: Chart,
    private readonly modifiers: TrieNode | null,
  ) {
    this.roles = chart.roles;
    this.startIndexes = modifiers ? chart.listStartIndexes(modifiers) : [];
    this.nextStartIndex = this.startIndexes[0] ?? chart.tokens.length;
  }

  /** Returns the cost of the tokens from `startIndex` to `endIndex`. It stops adding once `maxCost` is exceeded. */
  getCost(kind: GapKind, startIndex: number, endIndex: number, maxCost: number): number {
    if (kind === 'text') return 0;
    const costs = TOKEN_COSTS[kind];
    const { chart } = this;
    let cost = 0;
    for (let index = startIndex; index < endIndex && cost <= maxCost; index++) {
      // The middle of a long dictated phrase is free.
      if (kind === 'phrase' && index >= chart.headEndIndex && index < chart.tailStartIndex) {
        index = chart.tailStartIndex - 1;
        continue;
      }
      if (index >= this.nextStartIndex) this.markModifiers(index + 1);
      cost += costs[this.roles[index]!];
    }
    return cost;
  }

  /** Returns the modifiers, at least those that begin before `endIndex`. */
  listModifierSpans(endIndex: number): readonly Span[] {
    this.markModifiers(endIndex);
    return this.modifierSpans;
  }

  private markModifiers(endIndex: number): void {
    const { chart } = this;
    while (this.nextStartIndex < endIndex) {
      if (this.roles[this.nextStartIndex] !== 'modifier') {
        const spans: Span[] = [];
        chart.collectSpans(this.modifiers!, this.nextStartIndex, spans);
        if (spans.length > 0) this.markModifier(spans.reduce(selectLongerSpan));
      }
      this.nextStartIndex = this.startIndexes[++this.position] ?? chart.tokens.length;
    }
  }

  private markModifier(span: Span): void {
    let index = span.startIndex;
    while (index < span.endIndex && this.roles[index] === 'filler') index++;
    // The "now" of "cancel the alarm now" is a courtesy, not a time.
    if (index === span.endIndex) return;
    if (this.roles === this.chart.roles) this.roles = this.roles.slice();
    this.roles.fill('modifier', span.startIndex, span.endIndex);
    this.modifierSpans.push(span);
  }
}
