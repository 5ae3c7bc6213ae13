import type { Slots } from '../../domain/assistantResult';
import { alignPattern } from './alignPattern';
import type { Chart } from './chart';
import { collectCaptures } from './collectCaptures';
import type { Pattern } from './compiledGrammar';
import { GapCosts } from './gapCosts';
import type { TrieNode } from './phraseTrie';
import { computeScoreBound, estimateMaxScore } from './scoreBounds';
import { NO_INTENT, type Alignment, type Match, type Rule } from './types';

const MIN_SCORE = 0.55;
const SCORE_TOLERANCE = 1e-6;
/** A match with this score is not compared with the patterns that require no word, whose slots are costly to parse. */
const CONCLUSIVE_SCORE = 4.6;

interface Candidate {
  pattern: Pattern;
  maxScore: number;
}

function meetsPreconditions(chart: Chart, { preconditions }: Pattern): boolean {
  for (let index = 0; index < preconditions.length; index++) {
    if (!chart.checkPrecondition(preconditions[index]!)) return false;
  }
  return true;
}

/** Keeps `candidates` in descending order of `maxScore`, and then in the order of their patterns. */
function insertCandidate(candidates: Candidate[], pattern: Pattern, maxScore: number): void {
  let index = candidates.length;
  for (; index > 0; index--) {
    const previous = candidates[index - 1]!;
    if ((previous.maxScore - maxScore || pattern.id - previous.pattern.id) > 0) break;
    candidates[index] = previous;
  }
  candidates[index] = { pattern, maxScore };
}

/** Returns the patterns whose required words and parts occur in the chart, most promising first. */
function listCandidates(chart: Chart): Candidate[] {
  const { patternIds } = chart;
  const candidates: Candidate[] = [];
  for (let index = 0; index < patternIds.length; index++) {
    const pattern = chart.grammar.getPattern(patternIds[index]!);
    if (!pattern || !meetsPreconditions(chart, pattern)) continue;
    const maxScore = estimateMaxScore(chart, pattern.program ?? chart.grammar.getProgram(pattern));
    if (maxScore > MIN_SCORE) insertCandidate(candidates, pattern, maxScore);
  }
  return candidates;
}

function createMatch(costs: GapCosts, rule: Rule, alignment: Alignment): Match | null {
  if (rule.intent === NO_INTENT && !rule.buildSlots)
    return { rule, command: { intent: NO_INTENT, slots: {} }, alignment };
  const captures = collectCaptures(costs, alignment);
  const values = (rule.buildSlots ? rule.buildSlots(captures as never, costs.chart.context) : captures) as Slots | null;
  if (!values) return null;
  const slots: Slots = {};
  for (const name in values) if (values[name] !== undefined) slots[name] = values[name];
  return { rule, command: { intent: rule.intent, slots }, alignment };
}

/** Returns the highest-scoring match that its rule accepts. Of equal scores, the earlier pattern wins. */
export function findBestMatch(chart: Chart): Match | null {
  const costsByModifiers = new Map<TrieNode | null, GapCosts>();
  let best: { match: Match | null; score: number; patternId: number } = {
    match: null,
    score: MIN_SCORE,
    patternId: -1,
  };
  const tryPattern = (pattern: Pattern): void => {
    const program = chart.grammar.getProgram(pattern);
    if (best.match && computeScoreBound(chart, program) < best.score - 2 * SCORE_TOLERANCE) return;
    const { steps, modifiers } = program;
    let costs = costsByModifiers.get(modifiers);
    if (!costs) costsByModifiers.set(modifiers, (costs = new GapCosts(chart, modifiers)));
    const minScore = best.score + (pattern.id < best.patternId ? -SCORE_TOLERANCE : SCORE_TOLERANCE);
    const alignment = alignPattern(costs, steps, minScore);
    const match = alignment && createMatch(costs, pattern.rule, alignment);
    if (match) best = { match, score: match.alignment.score, patternId: pattern.id };
  };
  const candidates = listCandidates(chart);
  for (let index = 0; index < candidates.length && candidates[index]!.maxScore >= best.score; index++)
    tryPattern(candidates[index]!.pattern);
  if (best.score < CONCLUSIVE_SCORE) {
    chart.grammar.index.unanchoredIds.forEach(id => {
      const pattern = chart.grammar.getPattern(id);
      if (pattern && meetsPreconditions(chart, pattern)) tryPattern(pattern);
    });
  }
  return best.match?.rule.intent === NO_INTENT ? null : best.match;
}
