import type { Step } from './compiledGrammar';
import { MAX_TOKEN_REWARD, type GapCosts } from './gapCosts';
import type { TrieNode } from './phraseTrie';
import type { Alignment, Gap, Span } from './types';

/** An alignment that falls to this score is abandoned. */
const MIN_PARTIAL_SCORE = -5;
const DEFAULT_GAP: Gap = { type: 'gap', kind: 'default' };

/** A partial alignment that covers the tokens before `endIndex`. */
interface Hypothesis extends Span {
  /** The gap that begins at `endIndex`. */
  gap: Gap;
  /** Whether the span also belongs to a free-text slot: the next one if that is another slot, else the previous. */
  isIncluded: boolean;
  previous: Hypothesis | null;
}

type Part = Extract<Step, { type: 'part' }>;

const EMPTY_HYPOTHESIS: Hypothesis = {
  startIndex: 0,
  endIndex: 0,
  score: 0,
  captures: [],
  gap: DEFAULT_GAP,
  isIncluded: false,
  previous: null,
};

function copyHypothesis({ startIndex, endIndex, score, captures, gap, isIncluded, previous }: Hypothesis): Hypothesis {
  return { startIndex, endIndex, score, captures, gap, isIncluded, previous };
}

/** Returns the score of `hypothesis` after its gap up to `nextIndex`. A result below `minScore` is inexact. */
function getScoreAt(costs: GapCosts, hypothesis: Hypothesis, nextIndex: number, minScore: number): number {
  const { endIndex, score } = hypothesis;
  if (endIndex >= nextIndex) return endIndex === nextIndex ? score : -Infinity;
  return score - costs.getCost(hypothesis.gap.kind, endIndex, nextIndex, score - minScore);
}

/** Parses the typed slot at the start of `root` only where one of `hypotheses` can continue. */
function findReachableSpans(costs: GapCosts, hypotheses: readonly Hypothesis[], root: TrieNode): Span[] {
  const { chart } = costs;
  const spans: Span[] = [];
  const startIndexes = chart.listStartIndexes(root);
  for (let position = 0; position < startIndexes.length; position++) {
    const startIndex = startIndexes[position]!;
    if (startIndex >= chart.headEndIndex && startIndex < chart.tailStartIndex) continue;
    let isReachable = false;
    let isPending = false;
    for (let index = 0; index < hypotheses.length && !isReachable; index++) {
      const hypothesis = hypotheses[index]!;
      if (hypothesis.endIndex >= startIndex) isPending = true;
      if (hypothesis.endIndex <= startIndex)
        isReachable = getScoreAt(costs, hypothesis, startIndex, MIN_PARTIAL_SCORE) > MIN_PARTIAL_SCORE;
    }
    if (isReachable) chart.collectSpans(root, startIndex, spans);
    else if (!isPending) break;
  }
  return spans;
}

function advancePart(costs: GapCosts, hypotheses: readonly Hypothesis[], { root, isIncluded }: Part): Hypothesis[] {
  const { chart } = costs;
  const { slots } = root.transitions ?? root.getTransitions();
  const spans = slots.length === 0 ? chart.getSpans(root) : findReachableSpans(costs, hypotheses, root);
  const advanced: Hypothesis[] = [];
  for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
    const { startIndex, endIndex, score, captures } = spans[spanIndex]!;
    let previous: Hypothesis | null = null;
    let bestScore = MIN_PARTIAL_SCORE;
    for (let index = 0; index < hypotheses.length; index++) {
      const startScore = getScoreAt(costs, hypotheses[index]!, startIndex, MIN_PARTIAL_SCORE);
      if (startScore <= bestScore) continue;
      previous = hypotheses[index]!;
      bestScore = startScore;
    }
    if (!previous || (!previous.previous && chart.isNegated(startIndex))) continue;
    const gap = isIncluded ? previous.gap : DEFAULT_GAP;
    advanced.push({ startIndex, endIndex, score: bestScore + score, captures, gap, isIncluded, previous });
  }
  return advanced;
}

function advanceBranch(costs: GapCosts, hypotheses: Hypothesis[], alternatives: readonly Step[][]): Hypothesis[] {
  const advanced: Hypothesis[] = [];
  for (let index = 0; index < alternatives.length; index++) {
    const steps = alternatives[index]!;
    // Only a part leaves its input unchanged for the other alternatives.
    advanced.push(
      ...advanceSteps(costs, steps[0]?.type === 'part' ? hypotheses : hypotheses.map(copyHypothesis), steps),
    );
  }
  return advanced;
}

/** The steps that cover no token modify their hypotheses in place. */
function advanceSteps(costs: GapCosts, initial: Hypothesis[], steps: readonly Step[]): Hypothesis[] {
  let hypotheses = initial;
  for (let stepIndex = 0; stepIndex < steps.length && hypotheses.length > 0; stepIndex++) {
    const step = steps[stepIndex]!;
    const { type } = step;
    if (type === 'part') hypotheses = advancePart(costs, hypotheses, step);
    else if (type === 'branch') hypotheses = advanceBranch(costs, hypotheses, step.alternatives);
    else {
      for (let index = 0; index < hypotheses.length; index++) {
        const hypothesis = hypotheses[index]!;
        if (type === 'weight') hypothesis.score += step.score;
        else if (type === 'constant') hypothesis.captures = [...hypothesis.captures, step];
        else if (hypothesis.gap === DEFAULT_GAP || hypothesis.isIncluded || step.kind !== 'strict' || step.slotName)
          hypothesis.gap = step;
      }
    }
  }
  return hypotheses;
}

function createAlignment(last: Hypothesis, score: number, tokenCount: number): Alignment {
  const alignment: Alignment = { score, captures: [], gapRanges: [] };
  let endIndex = tokenCount;
  for (let part: Hypothesis | null = last; part; part = part.previous) {
    const { captures, gap, isIncluded } = part;
    if (captures.length > 0) alignment.captures.unshift(...captures);
    if (isIncluded && (!gap.slotName || gap.slotName === part.previous?.gap.slotName)) continue;
    const startIndex = isIncluded ? part.startIndex : part.endIndex;
    if (startIndex < endIndex) alignment.gapRanges.push({ gap, startIndex, endIndex });
    endIndex = part.startIndex;
  }
  alignment.gapRanges.reverse();
  return alignment;
}

/** Returns the best alignment of `steps` with all tokens of `costs.chart`, or `null` if it scores below `minScore`. */
export function alignPattern(costs: GapCosts, steps: readonly Step[], minScore: number): Alignment | null {
  const hypotheses = advanceSteps(costs, [copyHypothesis(EMPTY_HYPOTHESIS)], steps);
  const tokenCount = costs.chart.tokens.length;
  let best: Hypothesis | null = null;
  let score = minScore;
  for (let index = 0; index < hypotheses.length; index++) {
    const hypothesis = hypotheses[index]!;
    const recoverableScore = score - MAX_TOKEN_REWARD * (tokenCount - hypothesis.endIndex);
    const finalScore = getScoreAt(costs, hypothesis, tokenCount, Math.max(recoverableScore, MIN_PARTIAL_SCORE));
    if (finalScore <= score) continue;
    best = hypothesis;
    score = finalScore;
  }
  return best && createAlignment(best, score, tokenCount);
}
