import { ALL_FEATURES } from '../slots/wordFeatures';
import { isIgnorable } from './analyzeTokens';
import { passesFilter, type Chart } from './chart';
import type { Pattern } from './compiledGrammar';
import { estimateMaxScore } from './scoreBounds';

interface Candidate {
  pattern: Pattern;
  maxScore: number;
}

export function passesFilters(chart: Chart, { filters }: Pattern): boolean {
  for (let index = 0; index < filters.length; index++) if (!passesFilter(chart, filters[index]!)) return false;
  return true;
}

/** Returns the requirements that the tokens at one end satisfy, up to the first that is not ignorable. */
function getBoundaryRequirements(chart: Chart, direction: 1 | -1): bigint {
  const { tokens, roles, readings } = chart;
  let requirements = 0n;
  let startFeatures = direction > 0 ? 0 : ALL_FEATURES;
  for (let index = direction > 0 ? 0 : tokens.length - 1; index >= 0 && index < tokens.length; index += direction) {
    requirements |= readings[index]!.satisfiedRequirements;
    startFeatures |= tokens[index]!.word.features;
    if (!isIgnorable(roles[index])) break;
  }
  return requirements | chart.grammar.getSlotRequirements(chart.features, startFeatures);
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

/** Returns the anchored patterns that may score above `minScore`, most promising first. */
export function listCandidates(chart: Chart, minScore: number): Candidate[] {
  const { grammar, patterns } = chart;
  const candidates: Candidate[] = [];
  let startRequirements: bigint | undefined;
  let endRequirements: bigint | undefined;
  for (let index = patterns.length; index-- > 0;) {
    const { id, start, end } = patterns[index]!;
    if (start !== null && !(start & (startRequirements ??= getBoundaryRequirements(chart, 1)))) continue;
    if (end !== null && !(end & (endRequirements ??= getBoundaryRequirements(chart, -1)))) continue;
    const pattern = grammar.getPattern(id);
    if (!passesFilters(chart, pattern)) continue;
    const maxScore = estimateMaxScore(chart, pattern.program ?? grammar.getProgram(pattern));
    if (maxScore > minScore) insertCandidate(candidates, pattern, maxScore);
  }
  return candidates;
}
