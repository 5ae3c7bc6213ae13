import type { MatchContext } from '../types';
import { createChart, type Chart } from './chart';
import type { CompiledGrammar } from './compiledGrammar';
import { findClassSpans } from './spans';
import { IGNORABLE_SYMBOL, type EngineClassName, type WordRole } from './types';
import type { WordToken } from './vocabulary';

const MAX_REPETITION_LENGTH = 3;
const MIN_CLAUSE_LENGTH = 2;

export function isIgnorable(role: WordRole | undefined): boolean {
  return role === 'filler' || role === 'frame' || role === 'aside';
}

function markClass(chart: Chart, name: EngineClassName, role: WordRole): void {
  findClassSpans(chart, name).forEach(span => chart.roles.fill(role, span.startIndex, span.endIndex));
}

/** Marks the first copy of a stutter, such as "open my open my notes". */
function markRepetitions({ tokens, roles }: Chart): void {
  const tokenCount = tokens.length;
  for (let index = 0; index < tokenCount - 1; index++) {
    const { text, word } = tokens[index]!;
    if (!word.isKnown) continue;
    for (let length = 1; length <= MAX_REPETITION_LENGTH && index + 2 * length <= tokenCount; length++) {
      if (tokens[index + length]!.text !== text) continue;
      let count = 1;
      while (count < length && tokens[index + count]!.text === tokens[index + length + count]!.text) count++;
      if (count === length && roles[index] !== 'negation') roles.fill('filler', index, index + length);
    }
  }
}

function countContentWords(roles: readonly WordRole[], startIndex: number, endIndex: number): number {
  return roles.slice(startIndex, endIndex).filter(role => role === 'content' || role === 'topic').length;
}

/** Marks an explanation before the request ("the meeting is off, so…") or after it ("…because I am done"). */
function markAsides(chart: Chart): void {
  const { roles } = chart;
  const restart = findClassSpans(chart, 'requestRestart').find(
    ({ startIndex, endIndex }) =>
      startIndex > MIN_CLAUSE_LENGTH &&
      countContentWords(roles, 0, startIndex) > 0 &&
      countContentWords(roles, endIndex, roles.length) >= MIN_CLAUSE_LENGTH,
  );
  if (restart && !roles.slice(0, restart.startIndex).includes('question')) {
    roles.fill('aside', 0, restart.startIndex).fill('filler', restart.startIndex, restart.endIndex);
  }
  const aside = findClassSpans(chart, 'asideStart').find(span => countContentWords(roles, 0, span.startIndex) > 0);
  if (aside) roles.fill('aside', aside.startIndex);
}

/** Builds the chart of `tokens` and assigns each token its role in the utterance. */
export function analyzeTokens(
  grammar: CompiledGrammar,
  source: string,
  tokens: readonly WordToken[],
  context: MatchContext,
): Chart {
  const chart = createChart(grammar, source, tokens, context);
  const { roles, readings } = chart;
  const hasEngineClass = chart.engineClassNames.length > 0;
  if (hasEngineClass) {
    markClass(chart, 'requestFrame', 'frame');
    markClass(chart, 'courtesy', 'filler');
  }
  markRepetitions(chart);
  let firstIndex = 0;
  while (roles[firstIndex] === 'function' || isIgnorable(roles[firstIndex])) firstIndex++;
  if (tokens[firstIndex]?.word.isQuestionOpener) roles[firstIndex] = 'question';
  if (hasEngineClass) markAsides(chart);
  else if (!roles.includes('filler')) return chart;
  for (let index = roles.length; index-- > 0;) {
    if (!isIgnorable(roles[index])) continue;
    const { symbols, patterns, satisfiedRequirements } = readings[index]!;
    readings[index] = {
      symbols: [...symbols, grammar.vocabulary.getSymbol(IGNORABLE_SYMBOL)],
      patterns,
      satisfiedRequirements,
    };
  }
  return chart;
}
