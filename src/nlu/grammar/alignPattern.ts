import { isNegated } from './chart';
import { getGapCost, MAX_TOKEN_REWARD, type GapCosts } from './gapCosts';
import type { Trie } from './phraseTrie';
import { DEFAULT_GAP, selectGap, type Program, type Step } from './program';
import { canStartAt, collectSpans, getSpans, getStartFeatures } from './spans';
import { NO_CAPTURES, type Alignment, type Gap, type Span } from './types';

/** An alignment that falls to this score is abandoned. */
const MIN_PARTIAL_SCORE = -5;
const ONE_EMPTY_ALTERNATIVE: readonly Step[][] = [[]];

/** A partial alignment that covers the tokens before `endIndex`. */
interface Hypothesis extends Span {
  /** The gap that begins at `endIndex`. */
  gap: Gap;
  /** Whether the span also belongs to a free-text slot: the next one if that is another slot, else the previous. */
  isIncluded: boolean;
  previous: Hypothesis | null;
}

/** Returns the score of `hypothesis` after its gap up to `nextIndex`. A result below `minScore` is inexact. */
function getScoreAt(costs: GapCosts, hypothesis: Hypothesis, nextIndex: number, minScore: number): number {
  const { endIndex, score } = hypothesis;
  if (endIndex >= nextIndex) return endIndex === nextIndex ? score : -Infinity;
  return score - getGapCost(costs, hypothesis.gap.kind, endIndex, nextIndex, score - minScore);
}

/** Parses the typed slot at the start of `trie` only where one of `hypotheses` can continue. */
function findReachableSpans(
  costs: GapCosts,
  hypotheses: readonly Hypothesis[],
  trie: Trie,
  startFeatures: number,
): Span[] {
  const { chart } = costs;
  const spans: Span[] = [];
  let startIndex = hypotheses[0]!.endIndex;
  for (let index = 1; index < hypotheses.length; index++)
    startIndex = Math.min(startIndex, hypotheses[index]!.endIndex);
  for (const tokenCount = chart.tokens.length; startIndex < tokenCount; startIndex++) {
    if (!canStartAt(chart, trie, startFeatures, startIndex)) continue;
    let isReachable = false;
    let isPending = false;
    for (let index = 0; !isReachable && index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index]!;
      const { endIndex } = hypothesis;
      if (endIndex >= startIndex) isPending = true;
      if (endIndex <= startIndex)
        isReachable = getScoreAt(costs, hypothesis, startIndex, MIN_PARTIAL_SCORE) > MIN_PARTIAL_SCORE;
    }
    if (isReachable) collectSpans(chart, trie, startIndex, spans);
    else if (!isPending) break;
  }
  return spans;
}

/** Applies to a new `hypothesis` what follows the part or branch of a step. */
function completeStep(hypothesis: Hypothesis, { gap, weight, constant }: Step): Hypothesis {
  if (weight !== 0) hypothesis.score += weight;
  if (constant !== null) hypothesis.captures = [...hypothesis.captures, constant];
  if (gap !== null) hypothesis.gap = selectGap(hypothesis.gap, gap, hypothesis.isIncluded);
  return hypothesis;
}

function advancePart(costs: GapCosts, hypotheses: readonly Hypothesis[], step: Step): Hypothesis[] {
  const { chart } = costs;
  const trie = (step.trie ??= chart.grammar.getTrie(step.part!));
  const startFeatures = trie.startsWithWord || trie.chartId === chart.id ? 0 : getStartFeatures(chart, trie);
  const spans =
    startFeatures === 0 ? getSpans(chart, trie) : findReachableSpans(costs, hypotheses, trie, startFeatures);
  const advanced: Hypothesis[] = [];
  for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
    const span = spans[spanIndex]!;
    const { startIndex } = span;
    let previous: Hypothesis | null = null;
    let bestScore = MIN_PARTIAL_SCORE;
    for (let index = 0; index < hypotheses.length; index++) {
      const hypothesis = hypotheses[index]!;
      const startScore = getScoreAt(costs, hypothesis, startIndex, MIN_PARTIAL_SCORE);
      if (startScore <= bestScore) continue;
      previous = hypothesis;
      bestScore = startScore;
    }
    if (previous === null || (chart.hasNegation && !previous.previous && isNegated(chart, startIndex))) continue;
    const { endIndex, score, captures } = span;
    const { isIncluded } = step;
    const gap = isIncluded ? previous.gap : DEFAULT_GAP;
    advanced.push(
      completeStep({ startIndex, endIndex, score: bestScore + score, captures, gap, isIncluded, previous }, step),
    );
  }
  return advanced;
}

function advanceBranch(costs: GapCosts, hypotheses: readonly Hypothesis[], step: Step): Hypothesis[] {
  const alternatives = step.alternatives ?? ONE_EMPTY_ALTERNATIVE;
  const isComplete = step.gap === null && step.weight === 0 && step.constant === null;
  const advanced: Hypothesis[] = [];
  for (let alternativeIndex = 0; alternativeIndex < alternatives.length; alternativeIndex++) {
    const results = advanceSteps(costs, hypotheses, alternatives[alternativeIndex]!);
    for (let index = 0; index < results.length; index++)
      advanced.push(isComplete ? results[index]! : completeStep(copyHypothesis(results[index]!), step));
  }
  return advanced;
}

function copyHypothesis({ startIndex, endIndex, score, captures, gap, isIncluded, previous }: Hypothesis): Hypothesis {
  return { startIndex, endIndex, score, captures, gap, isIncluded, previous };
}

function advanceSteps(costs: GapCosts, initial: readonly Hypothesis[], steps: readonly Step[]): readonly Hypothesis[] {
  let hypotheses = initial;
  for (let index = 0; index < steps.length && hypotheses.length > 0; index++) {
    const step = steps[index]!;
    hypotheses = step.part === null ? advanceBranch(costs, hypotheses, step) : advancePart(costs, hypotheses, step);
  }
  return hypotheses;
}

/** Appends the captures and gaps of `hypothesis`, whose last gap ends at `endIndex`, to `alignment`. */
function traceHypothesis(hypothesis: Hypothesis, endIndex: number, alignment: Alignment): void {
  const { captures, gap, isIncluded, previous } = hypothesis;
  const extendsPreviousGap = isIncluded && (!gap.slotName || gap.slotName === previous?.gap.slotName);
  if (previous !== null) traceHypothesis(previous, extendsPreviousGap ? endIndex : hypothesis.startIndex, alignment);
  if (captures.length > 0) alignment.captures.push(...captures);
  const startIndex = isIncluded ? hypothesis.startIndex : hypothesis.endIndex;
  if (startIndex < endIndex && !extendsPreviousGap) alignment.gapRanges.push({ gap, startIndex, endIndex });
}

/** Returns the best alignment of `program` with all tokens of `costs.chart`, or `null` if it scores below `minScore`. */
export function alignPattern(costs: GapCosts, { leadingGap: gap, steps }: Program, minScore: number): Alignment | null {
  const initial = {
    startIndex: 0,
    endIndex: 0,
    score: 0,
    captures: NO_CAPTURES,
    gap,
    isIncluded: false,
    previous: null,
  };
  const hypotheses = advanceSteps(costs, [initial], steps);
  const tokenCount = costs.roles.length;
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
  if (best === null) return null;
  const alignment = { score, captures: [], gapRanges: [] };
  traceHypothesis(best, tokenCount, alignment);
  return alignment;
}
