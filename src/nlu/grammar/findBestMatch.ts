import { Aligner } from './alignPattern';
import type { Chart } from './chart';
import { collectCaptures } from './collectCaptures';
import type { Pattern } from './compiledGrammar';
import type { TrieNode } from './phraseTrie';
import { NO_INTENT, type Alignment, type Match, type Rule } from './types';

const MIN_SCORE = 0.55;
const SCORE_TOLERANCE = 1e-6;
/** A match with this score is not compared with the patterns that require no word, whose slots are costly to parse. */
const CONCLUSIVE_SCORE = 4.6;
/** What the other parts and the modifiers of a pattern are assumed to add at most to its required parts. */
const MAX_SCORE_PER_OTHER_TOKEN = 0.6;
const ESTIMATE_MARGIN = 1.5;

interface Candidate {
  pattern: Pattern;
  maxScore: number;
}

/** Returns an optimistic score of `pattern`, or `-Infinity` if a required part is absent. */
function estimateMaxScore(chart: Chart, pattern: Pattern): number {
  const { requiredParts, maxWeight } = chart.grammar.getProgram(pattern);
  let score = maxWeight + ESTIMATE_MARGIN + MAX_SCORE_PER_OTHER_TOKEN * chart.tokens.length;
  for (let partIndex = 0; partIndex < requiredParts.length && score > -Infinity; partIndex++) {
    const spans = chart.getSpans(requiredParts[partIndex]!);
    let maxGain = -Infinity;
    for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
      const span = spans[spanIndex]!;
      maxGain = Math.max(maxGain, span.score - MAX_SCORE_PER_OTHER_TOKEN * (span.endIndex - span.startIndex));
    }
    score += maxGain;
  }
  return score;
}

/** Returns the patterns whose anchor and required parts occur in the chart, most promising first. */
function listCandidates(chart: Chart): Candidate[] {
  const candidates: Candidate[] = [];
  const visitedPatterns = new Set<Pattern>();
  const visitPattern = (pattern: Pattern): void => {
    if (visitedPatterns.has(pattern)) return;
    visitedPatterns.add(pattern);
    const maxScore = estimateMaxScore(chart, pattern);
    if (maxScore > MIN_SCORE) candidates.push({ pattern, maxScore });
  };
  for (const index of chart.startIndexes) {
    for (const symbol of chart.symbols[index]!) chart.grammar.index.entriesBySymbol.get(symbol)?.forEach(visitPattern);
  }
  return candidates.sort((left, right) => right.maxScore - left.maxScore || left.pattern.id - right.pattern.id);
}

function createMatch(chart: Chart, rule: Rule, alignment: Alignment, { gapCosts }: Aligner): Match | null {
  const captures = collectCaptures(chart, alignment, gapCosts.listModifierSpans());
  const slots = rule.buildSlots ? rule.buildSlots(captures as never, chart.context) : captures;
  if (!slots) return null;
  const definedEntries = Object.entries(slots).filter(([, value]) => value !== undefined);
  return { rule, command: { intent: rule.intent, slots: Object.fromEntries(definedEntries) }, alignment };
}

/** Returns the highest-scoring match that its rule accepts. Of equal scores, the earlier pattern wins. */
export function findBestMatch(chart: Chart): Match | null {
  const aligners = new Map<TrieNode | null, Aligner>();
  let best: { match: Match | null; score: number; patternId: number } = {
    match: null,
    score: MIN_SCORE,
    patternId: -1,
  };
  const tryPattern = (pattern: Pattern): void => {
    const { steps, modifiers } = chart.grammar.getProgram(pattern);
    let aligner = aligners.get(modifiers);
    if (!aligner) aligners.set(modifiers, (aligner = new Aligner(chart, modifiers)));
    const alignment = aligner.alignPattern(
      steps,
      best.score + (pattern.id < best.patternId ? -SCORE_TOLERANCE : SCORE_TOLERANCE),
    );
    const match = alignment && createMatch(chart, pattern.rule, alignment, aligner);
    if (match) best = { match, score: match.alignment.score, patternId: pattern.id };
  };
  for (const { pattern, maxScore } of listCandidates(chart)) {
    if (maxScore >= best.score) tryPattern(pattern);
  }
  if (best.score < CONCLUSIVE_SCORE) chart.grammar.index.unanchoredEntries.forEach(tryPattern);
  return best.match?.rule.intent === NO_INTENT ? null : best.match;
}
