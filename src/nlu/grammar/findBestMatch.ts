import { Aligner } from './alignPattern';
import type { Chart } from './chart';
import { collectCaptures } from './collectCaptures';
import type { Pattern } from './compiledGrammar';
import type { TrieNode } from './phraseTrie';
import { NO_INTENT, type Alignment, type Match } from './types';

const MIN_SCORE = 0.55;
/** A match with this score is not compared with the patterns that require no word, whose slots are costly to parse. */
const CONCLUSIVE_SCORE = 4.6;

interface Candidate {
  pattern: Pattern;
  alignment: Alignment;
  aligner: Aligner;
}

function findAnchoredPatterns({ grammar, symbols, startIndexes }: Chart): Set<Pattern> {
  const patterns = new Set<Pattern>();
  for (const index of startIndexes) {
    for (const symbol of symbols[index]!)
      grammar.index.entriesBySymbol.get(symbol)?.forEach(pattern => patterns.add(pattern));
  }
  return patterns;
}

function listCandidates(chart: Chart): Candidate[] {
  const aligners = new Map<TrieNode | null, Aligner>();
  const candidates: Candidate[] = [];
  const isAbsent = (root: TrieNode): boolean => chart.getSpans(root).length === 0;
  const addCandidate = (pattern: Pattern): void => {
    const { steps, requiredParts, modifiers } = chart.grammar.getProgram(pattern);
    if (requiredParts.some(isAbsent)) return;
    let aligner = aligners.get(modifiers);
    if (!aligner) aligners.set(modifiers, (aligner = new Aligner(chart, modifiers)));
    const alignment = aligner.alignPattern(steps, MIN_SCORE);
    if (alignment) candidates.push({ pattern, alignment, aligner });
  };
  findAnchoredPatterns(chart).forEach(addCandidate);
  if (candidates.every(({ alignment }) => alignment.score < CONCLUSIVE_SCORE)) {
    chart.grammar.index.unanchoredEntries.forEach(addCandidate);
  }
  return candidates.sort(
    (left, right) => right.alignment.score - left.alignment.score || left.pattern.id - right.pattern.id,
  );
}

/** Returns the highest-scoring match that its rule accepts. Of equal scores, the earlier pattern wins. */
export function findBestMatch(chart: Chart): Match | null {
  for (const { pattern, alignment, aligner } of listCandidates(chart)) {
    const { rule } = pattern;
    if (rule.intent === NO_INTENT) return null;
    const captures = collectCaptures(chart, alignment, aligner.gapCosts.listModifierSpans());
    const slots = rule.buildSlots ? rule.buildSlots(captures as never, chart.context) : captures;
    if (!slots) continue;
    const definedEntries = Object.entries(slots).filter(([, value]) => value !== undefined);
    return { rule, command: { intent: rule.intent, slots: Object.fromEntries(definedEntries) }, alignment };
  }
  return null;
}
