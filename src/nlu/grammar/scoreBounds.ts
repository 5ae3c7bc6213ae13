import type { Chart } from './chart';
import { MAX_TOKEN_REWARD } from './gapCosts';
import type { Program, Step } from './program';
import { getSpans, getStartFeatures } from './spans';
import type { Rule, Span } from './types';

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
    const spans = getSpans(chart, requiredParts[index]!);
    if (spans.length === 0) return -Infinity;
    score += getMaxGain(spans, MAX_SCORE_PER_OTHER_TOKEN);
  }
  return score;
}

function sumMaxGain(chart: Chart, steps: readonly Step[], tokenReward: number): number {
  let sum = 0;
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
    const step = steps[stepIndex]!;
    const { part, alternatives } = step;
    if (part !== null) {
      const trie = (step.trie ??= chart.grammar.getTrie(part));
      // Parsing the slot at every token would cost more than the alignment.
      if (!trie.startsWithWord && getStartFeatures(chart, trie) !== 0) return Infinity;
      const spans = getSpans(chart, trie);
      if (spans.length === 0) return -Infinity;
      sum += getMaxGain(spans, tokenReward);
    } else if (alternatives !== null) {
      let maxGain = -Infinity;
      for (let index = 0; index < alternatives.length; index++)
        maxGain = Math.max(maxGain, sumMaxGain(chart, alternatives[index]!, tokenReward));
      if (!Number.isFinite(maxGain)) return maxGain;
      sum += maxGain;
    }
    sum += step.weight;
  }
  return sum;
}

/** Returns a score that no alignment of a pattern of `rule` with these `steps` exceeds. */
export function computeScoreBound(chart: Chart, rule: Rule, steps: readonly Step[]): number {
  const tokenReward = rule.modifiers ? MAX_TOKEN_REWARD : 0;
  return sumMaxGain(chart, steps, tokenReward) + tokenReward * chart.tokens.length;
}
