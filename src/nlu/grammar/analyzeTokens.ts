import { tokenizeText } from '../tokenizer';
import type { MatchContext, Token } from '../types';
import { Chart } from './chart';
import type { CompiledGrammar } from './compiledGrammar';
import { IGNORABLE_SYMBOL, type EngineClassName, type WordRole } from './types';

const MIN_MISSPELLED_LENGTH = 5;
const MAX_REPETITION_LENGTH = 3;
const MIN_CLAUSE_LENGTH = 2;

function isKnownWord(grammar: CompiledGrammar, tokens: readonly Token[], index: number): boolean {
  return grammar.findLemmas(tokens, index).length > 0 || grammar.hasWord(tokens[index]!.text);
}

/** Tokenizes `text`, drops hesitations and corrects misspelled keywords. */
export function readTokens(grammar: CompiledGrammar, text: string): Token[] {
  const tokens = tokenizeText(text).filter(token => !grammar.hesitations.has(token.text));
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const keyword = token.text.length >= MIN_MISSPELLED_LENGTH && grammar.findSimilarKeyword(token.text);
    if (keyword && !isKnownWord(grammar, tokens, index)) token.text = keyword;
  }
  return tokens;
}

function isIgnorable(role: WordRole | undefined): boolean {
  return role === 'filler' || role === 'frame';
}

function markClass(chart: Chart, name: EngineClassName, role: WordRole): void {
  chart.findClassSpans(name).forEach(span => chart.roles.fill(role, span.startIndex, span.endIndex));
}

/** Marks the first copy of a stutter, such as "open my open my notes". */
function markRepetitions({ grammar, tokens, roles }: Chart): void {
  for (let index = 0; index < tokens.length; index++) {
    const { text } = tokens[index]!;
    for (let length = 1; length <= MAX_REPETITION_LENGTH && index + 2 * length <= tokens.length; length++) {
      if (tokens[index + length]!.text !== text) continue;
      let count = 1;
      while (count < length && tokens[index + count]!.text === tokens[index + length + count]!.text) count++;
      if (count === length && roles[index] !== 'negation' && isKnownWord(grammar, tokens, index)) {
        roles.fill('filler', index, index + length);
      }
    }
  }
}

function countContentWords(roles: readonly WordRole[], startIndex: number, endIndex: number): number {
  return roles.slice(startIndex, endIndex).filter(role => role === 'content' || role === 'topic').length;
}

/** Marks an explanation before the request ("the meeting is off, so…") or after it ("…because I am done"). */
function markAsides(chart: Chart): void {
  const { roles } = chart;
  const restart = chart
    .findClassSpans('requestRestart')
    .find(
      ({ startIndex, endIndex }) =>
        startIndex > MIN_CLAUSE_LENGTH &&
        countContentWords(roles, 0, startIndex) > 0 &&
        countContentWords(roles, endIndex, roles.length) >= MIN_CLAUSE_LENGTH,
    );
  if (restart && !roles.slice(0, restart.startIndex).includes('question')) {
    roles.fill('aside', 0, restart.startIndex).fill('filler', restart.startIndex, restart.endIndex);
  }
  const aside = chart.findClassSpans('asideStart').find(span => countContentWords(roles, 0, span.startIndex) > 0);
  if (aside) roles.fill('aside', aside.startIndex);
}

/** Builds the chart of `tokens` and assigns each token its role in the utterance. */
export function analyzeTokens(
  grammar: CompiledGrammar,
  source: string,
  tokens: readonly Token[],
  context: MatchContext,
): Chart {
  const chart = new Chart(grammar, source, tokens, context);
  const { roles } = chart;
  markClass(chart, 'requestFrame', 'frame');
  markClass(chart, 'courtesy', 'filler');
  markRepetitions(chart);
  const firstIndex = roles.findIndex(role => !isIgnorable(role) && role !== 'function');
  if (grammar.questionOpeners.has(tokens[firstIndex]?.text ?? '')) roles[firstIndex] = 'question';
  markAsides(chart);
  for (let index = 0; index < roles.length; index++) {
    if (roles[index] === 'aside' || isIgnorable(roles[index])) chart.addSymbol(index, IGNORABLE_SYMBOL);
  }
  return chart;
}
