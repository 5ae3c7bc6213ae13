import type { Chart } from './chart';
import type { Program, Step } from './compiledGrammar';
import { MAX_TOKEN_REWARD } from './gapCosts';
import type { Span } from './types';

/** What the other parts and the modifiers of a pattern are assumed to add at most to its required parts. */
const MAX_SCORE_PER_OTHER_TOKEN = 0.6;
const ESTIMATE_MARGIN = 1.5;

/** Returns the most by which one of `spans` outscores `tokenScore` for each of its tokens, or `-Infinity`. */
function getMaxGain(spans: readonly Span[], tokenScore: number): number {
  let maxGain = -Infinity;
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index]!;
    const gain = span.score - tokenScore * (span.endIndex - span.startIndex);
    if (gain > maxGain) maxGain = gain;
  }
  return maxGain;
}

/** Returns an optimistic score from the required parts alone, or `-Infinity` if one is absent. */
export function estimateMaxScore(chart: Chart, { requiredParts, maxWeight }: Program): number {
  let score = maxWeight + ESTIMATE_MARGIN + MAX_SCORE_PER_OTHER_TOKEN * chart.tokens.length;
  for (let index = 0; index < requiredParts.length; index++) {
    const spans = chart.getSpans(requiredParts[index]!);
    if (spans.length === 0) return -Infinity;
    score += getMaxGain(spans, MAX_SCORE_PER_OTHER_TOKEN);
  }
  return score;
}

function sumMaxGain(chart: Chart, steps: readonly Step[], tokenReward: number): number {
  let sum = 0;
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index]!;
    const { type } = step;
    if (type === 'part') {
      // Parsing the slot at every token would cost more than the alignment.
      if (chart.canStartAnywhere(step.root)) return Infinity;
      sum += getMaxGain(chart.getSpans(step.root), tokenReward);
    } else if (type === 'weight') sum += step.score;
    else if (type === 'branch')
      sum += Math.max(...step.alternatives.map(alternative => sumMaxGain(chart, alternative, tokenReward)));
    else continue;
    if (!Number.isFinite(sum)) break;
  }
  return sum;
}

/** Returns a score that no alignment of `program` exceeds. */
export function computeScoreBound(chart: Chart, { steps, modifiers }: Program): number {
  const tokenReward = modifiers ? MAX_TOKEN_REWARD : 0;
  return sumMaxGain(chart, steps, tokenReward) + tokenReward * chart.tokens.length;
}
