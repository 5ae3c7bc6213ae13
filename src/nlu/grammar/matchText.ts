import type { Command } from '../../domain/assistantResult';
import type { MatchContext } from '../types';
import { analyzeTokens } from './analyzeTokens';
import type { Chart } from './chart';
import type { CompiledGrammar } from './compiledGrammar';
import { findBestMatch } from './findBestMatch';
import { findSelfCorrection } from './selfCorrection';
import { findClassSpans } from './spans';
import type { GapKind, Match } from './types';
import type { WordToken } from './vocabulary';

const MAX_CONJUNCTION_COUNT = 3;
const MIN_JOINED_SCORE = 1.5;
/** "Remind me to buy milk and call Ana" is one reminder: only an unmistakable command ends a free-text phrase. */
const MIN_SCORE_AFTER_PHRASE = 5;

function matchTokens({ grammar, source, context }: Chart, tokens: readonly WordToken[]): Match | null {
  return findBestMatch(analyzeTokens(grammar, source, tokens, context));
}

/** Returns the kind of gap in which `match` leaves the token at `index`, or `null` if a part of its pattern covers it. */
function getGapKind(match: Match | null, index: number): GapKind | null {
  if (!match) return 'default';
  return match.alignment.gapRanges.find(range => range.startIndex <= index && index < range.endIndex)?.gap.kind ?? null;
}

function matchCorrected(chart: Chart, literalMatch: Match | null): Match | null {
  const correction = findSelfCorrection(chart);
  if (!correction) return null;
  const gapKind = getGapKind(literalMatch, correction.markerIndex);
  if (gapKind === 'text' || gapKind === null) return null;
  for (const tokens of correction.readings) {
    const match = matchTokens(chart, tokens);
    if (match) return match;
  }
  return null;
}

/** "Set an alarm and wake me at six" is one request. */
function isRestatement(first: Command, second: Command): boolean {
  return (
    first.intent === second.intent &&
    Object.entries(first.slots).every(([name, value]) => JSON.stringify(value) === JSON.stringify(second.slots[name]))
  );
}

function matchJoined(chart: Chart, singleMatch: Match | null): Command[] | null {
  const conjunctions = findClassSpans(chart, 'conjunction');
  for (let index = 0; index < conjunctions.length && index < MAX_CONJUNCTION_COUNT; index++) {
    const { startIndex, endIndex } = conjunctions[index]!;
    const gapKind = getGapKind(singleMatch, startIndex);
    if (gapKind === 'text' || gapKind === null || chart.roles[endIndex - 1] === 'frame') continue;
    const isInPhrase = gapKind === 'phrase' && !singleMatch?.rule.endsAtConjunction;
    const second = matchTokens(chart, chart.tokens.slice(endIndex));
    if (!second || second.alignment.score < (isInPhrase ? MIN_SCORE_AFTER_PHRASE : MIN_JOINED_SCORE)) continue;
    const first = matchTokens(chart, chart.tokens.slice(0, startIndex));
    if (!first || first.alignment.score < MIN_JOINED_SCORE) continue;
    if (first.alignment.score + second.alignment.score <= (singleMatch?.alignment.score ?? 0)) continue;
    return isRestatement(first.command, second.command) ? [second.command] : [first.command, second.command];
  }
  return null;
}

/** Returns the commands that `text` requests: none, one, or two that a conjunction joins. */
export function matchText(grammar: CompiledGrammar, text: string, context: MatchContext): Command[] {
  const chart = analyzeTokens(grammar, text, grammar.vocabulary.readTokens(text), context);
  const literalMatch = findBestMatch(chart);
  const literalCommands = literalMatch ? [literalMatch.command] : [];
  if (chart.engineClassNames.length === 0) return literalCommands;
  const correctedMatch = matchCorrected(chart, literalMatch);
  return correctedMatch ? [correctedMatch.command] : (matchJoined(chart, literalMatch) ?? literalCommands);
}
