import { Aligner } from './alignPattern';
import type { Chart } from './chart';
import { collectCaptures } from './collectCaptures';
import type { CompiledPattern, Element } from './compileGrammar';
import { NO_INTENT, type Alignment, type Match } from './types';

const MIN_SCORE = 0.55;

/** Returns the patterns for which the first word of every required element occurs in the chart. */
function findCandidatePatterns({ grammar, startIndexesByElement }: Chart): CompiledPattern[] {
  const candidates = grammar.unindexedPatterns.slice();
  const elementCounts = new Uint8Array(grammar.patterns.length);
  for (const element of startIndexesByElement.keys()) {
    for (const pattern of element.dependentPatterns) {
      if (++elementCounts[pattern.id]! === pattern.requiredElementCount) candidates.push(pattern);
    }
  }
  return candidates;
}

/** Returns the highest-scoring match that its rule accepts. Of equal scores, the earlier pattern wins. */
export function findBestMatch(chart: Chart): Match | null {
  const aligners = new Map<Element | null, Aligner>();
  const results: { pattern: CompiledPattern; alignment: Alignment; aligner: Aligner }[] = [];
  for (const pattern of findCandidatePatterns(chart)) {
    let aligner = aligners.get(pattern.modifiers);
    if (!aligner) aligners.set(pattern.modifiers, (aligner = new Aligner(chart, pattern.modifiers)));
    const alignment = aligner.alignPattern(pattern.steps, MIN_SCORE);
    if (alignment) results.push({ pattern, alignment, aligner });
  }
  results.sort((left, right) => right.alignment.score - left.alignment.score || left.pattern.id - right.pattern.id);

  for (const { pattern, alignment, aligner } of results) {
    const { intent, buildSlots } = pattern.rule;
    if (intent === NO_INTENT) return null;
    const captures = collectCaptures(chart, alignment, aligner.modifierSpans);
    const slots = buildSlots ? buildSlots(captures as never, chart.context) : captures;
    if (!slots) continue;
    const definedEntries = Object.entries(slots).filter(([, value]) => value !== undefined);
    return { rule: pattern.rule, command: { intent, slots: Object.fromEntries(definedEntries) }, alignment };
  }
  return null;
}
