import type { Slots } from '../../domain/assistantResult';
import { alignPattern } from './alignPattern';
import { listCandidates, passesFilters } from './candidates';
import type { Chart } from './chart';
import { collectCaptures } from './collectCaptures';
import type { Pattern } from './compiledGrammar';
import { createGapCosts, type GapCosts } from './gapCosts';
import { computeScoreBound } from './scoreBounds';
import { NO_INTENT, type Alignment, type Match, type Rule } from './types';

const MIN_SCORE = 0.55;
const SCORE_TOLERANCE = 1e-6;
/** A match with this score is not compared with the patterns that require no word, whose slots are costly to parse. */
const CONCLUSIVE_SCORE = 4.6;

interface Search {
  chart: Chart;
  /** One for each distinct `modifiers` pattern. */
  gapCosts: GapCosts[];
  /** The best so far. */
  match: Match | null;
  score: number;
  patternId: number;
}

function buildSlots(costs: GapCosts, rule: Rule, alignment: Alignment): Slots | null {
  if (!rule.buildSlots) return rule.intent === NO_INTENT ? {} : collectCaptures(costs, alignment);
  const values = rule.buildSlots(collectCaptures(costs, alignment) as never, costs.chart.context) as Slots | null;
  if (!values) return null;
  const slots: Slots = {};
  for (const name in values) if (values[name] !== undefined) slots[name] = values[name];
  return slots;
}

function getGapCosts({ chart, gapCosts }: Search, { modifiers }: Rule): GapCosts {
  for (let index = 0; index < gapCosts.length; index++) {
    if (gapCosts[index]!.modifiers === modifiers) return gapCosts[index]!;
  }
  const costs = createGapCosts(chart, modifiers);
  gapCosts.push(costs);
  return costs;
}

function tryPattern(search: Search, pattern: Pattern): void {
  const { chart, score } = search;
  const { id, rule } = pattern;
  const program = pattern.program ?? chart.grammar.getProgram(pattern);
  if (search.match && computeScoreBound(chart, rule, program.steps) < score - 2 * SCORE_TOLERANCE) return;
  const costs = getGapCosts(search, rule);
  const alignment = alignPattern(
    costs,
    program,
    id < search.patternId ? score - SCORE_TOLERANCE : score + SCORE_TOLERANCE,
  );
  const slots = alignment && buildSlots(costs, rule, alignment);
  if (!slots) return;
  search.match = { rule, command: { intent: rule.intent, slots }, alignment };
  search.score = alignment.score;
  search.patternId = id;
}

/** Returns the highest-scoring match that its rule accepts. Of equal scores, the earlier pattern wins. */
export function findBestMatch(chart: Chart): Match | null {
  const search: Search = { chart, gapCosts: [], match: null, score: MIN_SCORE, patternId: -1 };
  const candidates = listCandidates(chart, MIN_SCORE);
  for (let index = 0; index < candidates.length && candidates[index]!.maxScore >= search.score; index++)
    tryPattern(search, candidates[index]!.pattern);
  if (search.score < CONCLUSIVE_SCORE) {
    const patterns = chart.grammar.unanchoredPatterns;
    for (let index = 0; index < patterns.length; index++) {
      if (passesFilters(chart, patterns[index]!)) tryPattern(search, patterns[index]!);
    }
  }
  const { match } = search;
  return match?.rule.intent === NO_INTENT ? null : match;
}
