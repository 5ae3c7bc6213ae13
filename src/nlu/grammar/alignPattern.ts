import type { Chart } from './chart';
import type { Step } from './compiledGrammar';
import { GapCosts } from './gapCosts';
import type { TrieNode } from './phraseTrie';
import type { Alignment, Capture, Gap, Span } from './types';

/** An alignment that falls to this score is abandoned. */
const MIN_PARTIAL_SCORE = -5;
const DEFAULT_GAP: Gap = { type: 'gap', kind: 'default' };
const NO_CAPTURES: readonly Capture[] = [];

/** A partial alignment that covers the tokens before `endIndex`. */
interface Hypothesis extends Span {
  /** The gap that begins at `endIndex`. */
  gap: Gap;
  /** Whether the span also belongs to a free-text slot: the next one if that is another slot, else the previous. */
  isIncluded: boolean;
  previous: Hypothesis | null;
}

/** Finds the best alignment of the patterns that share one `modifiers` pattern. */
export class Aligner {
  readonly gapCosts: GapCosts;

  constructor(
    private readonly chart: Chart,
    modifiers: TrieNode | null,
  ) {
    this.gapCosts = new GapCosts(chart, modifiers);
  }

  /** Returns the best alignment of `steps` with all tokens, or `null` if it scores below `minScore`. */
  alignPattern(steps: readonly Step[], minScore: number): Alignment | null {
    const tokenCount = this.chart.tokens.length;
    const start = {
      startIndex: 0,
      endIndex: 0,
      score: 0,
      captures: NO_CAPTURES,
      gap: DEFAULT_GAP,
      isIncluded: false,
      previous: null,
    };
    let best: Hypothesis | null = null;
    let score = minScore;
    for (const hypothesis of this.advanceSteps([start], steps)) {
      const finalScore = hypothesis.score - this.getGapCost(hypothesis, tokenCount);
      if (finalScore <= score) continue;
      best = hypothesis;
      score = finalScore;
    }
    if (!best) return null;

    const alignment: Alignment = { score, captures: [], gapRanges: [] };
    let endIndex = tokenCount;
    for (let part: Hypothesis | null = best; part; part = part.previous) {
      alignment.captures.unshift(...part.captures);
      const { gap, isIncluded } = part;
      if (isIncluded && (!gap.slotName || gap.slotName === part.previous?.gap.slotName)) continue;
      const startIndex = isIncluded ? part.startIndex : part.endIndex;
      if (startIndex < endIndex) alignment.gapRanges.unshift({ gap, startIndex, endIndex });
      endIndex = part.startIndex;
    }
    return alignment;
  }

  private getGapCost({ gap, endIndex, score }: Hypothesis, nextIndex: number): number {
    return nextIndex === endIndex ? 0 : this.gapCosts.getCost(gap.kind, endIndex, nextIndex, score - MIN_PARTIAL_SCORE);
  }

  private advanceSteps(initial: Hypothesis[], steps: readonly Step[]): Hypothesis[] {
    let hypotheses = initial;
    for (const step of steps) {
      if (hypotheses.length === 0) break;
      hypotheses = this.advanceStep(hypotheses, step);
    }
    return hypotheses;
  }

  private advanceStep(hypotheses: Hypothesis[], step: Step): Hypothesis[] {
    if (step.type === 'part') return this.advancePart(hypotheses, step.root, step.isIncluded);
    if (step.type === 'branch') {
      const advanced: Hypothesis[] = [];
      for (const steps of step.alternatives) advanced.push(...this.advanceSteps(hypotheses, steps));
      return advanced;
    }
    return hypotheses.map(({ startIndex, endIndex, score, captures, gap, isIncluded, previous }) => ({
      startIndex,
      endIndex,
      score: step.type === 'weight' ? score + step.score : score,
      captures: step.type === 'constant' ? [...captures, step] : captures,
      gap:
        step.type === 'gap' && (isIncluded || step.kind !== 'strict' || step.slotName || gap === DEFAULT_GAP)
          ? step
          : gap,
      isIncluded,
      previous,
    }));
  }

  /** Parses the typed slot at the start of `root` only where one of `hypotheses` can continue. */
  private findSpans(hypotheses: readonly Hypothesis[], root: TrieNode): readonly Span[] {
    if (root.getTransitions().slots.length === 0) return this.chart.getSpans(root);
    const spans: Span[] = [];
    const lastEndIndex = Math.max(...hypotheses.map(hypothesis => hypothesis.endIndex));
    for (const startIndex of this.chart.startIndexes) {
      if (this.findPredecessor(hypotheses, startIndex)) this.chart.collectSpans(root, startIndex, spans);
      else if (startIndex > lastEndIndex) break;
    }
    return spans;
  }

  private findPredecessor(hypotheses: readonly Hypothesis[], startIndex: number): Hypothesis | null {
    let predecessor: Hypothesis | null = null;
    let bestScore = MIN_PARTIAL_SCORE;
    for (const hypothesis of hypotheses) {
      if (hypothesis.endIndex > startIndex) continue;
      const score = hypothesis.score - this.getGapCost(hypothesis, startIndex);
      if (score <= bestScore) continue;
      predecessor = hypothesis;
      bestScore = score;
    }
    return predecessor;
  }

  private advancePart(hypotheses: readonly Hypothesis[], root: TrieNode, isIncluded: boolean): Hypothesis[] {
    const advanced: Hypothesis[] = [];
    for (const span of this.findSpans(hypotheses, root)) {
      const { startIndex, endIndex, captures } = span;
      const previous = this.findPredecessor(hypotheses, startIndex);
      if (!previous || (!previous.previous && this.chart.isNegated(startIndex))) continue;
      const score = previous.score - this.getGapCost(previous, startIndex) + span.score;
      const gap = isIncluded ? previous.gap : DEFAULT_GAP;
      advanced.push({ startIndex, endIndex, score, captures, gap, isIncluded, previous });
    }
    return advanced;
  }
}
