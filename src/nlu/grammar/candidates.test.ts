import fc from 'fast-check';
import { LEXICONS } from '../lexicon';
import { SLOT_TYPES } from '../slots/registry';
import { alignPattern } from './alignPattern';
import { analyzeTokens } from './analyzeTokens';
import { listCandidates } from './candidates';
import { CompiledGrammar } from './compiledGrammar';
import { createGapCosts } from './gapCosts';
import { ENGINE_CLASS_NAMES } from './types';

const PATTERNS = [
  'water [the] (ferns|roses)',
  '(prune roses|~mow lawn)',
  '^ [please] [all|{integer}] roses [now|(in {duration})] $',
  '^ (prune|@ignorable water) {plant:name} [?lawn] $',
  '(^ mow|... ferns) _ [the] (!roses {word}|lawn [2]) $',
  '{number} [ferns]',
];
const RULE = { intent: 'test', patterns: PATTERNS, modifiers: '[very] gently|for {duration}' };
const CONTEXT = { language: 'en', region: 'US', now: 0, appLabels: [] };
const grammar = new CompiledGrammar(LEXICONS.en, [{ rules: [RULE] }], SLOT_TYPES);
const patterns = PATTERNS.map((_, index) => grammar.getPattern(ENGINE_CLASS_NAMES.length + index));

function analyzeText(text) {
  return analyzeTokens(grammar, text, grammar.vocabulary.readTokens(text), CONTEXT);
}

function listCandidateIndexes(chart) {
  return listCandidates(chart, -100)
    .map(({ pattern }) => patterns.indexOf(pattern))
    .sort();
}

test.each([
  ['water ferns roses ferns', [0, 4]],
  ['mowing lawn', [1]],
  ['water the lawn', []],
  ['very gently 3 roses for 2 minutes, thanks', [2]],
  ['red roses', []],
  ['roses bloom', []],
  ['wat fern | " __proto__ constructor', []],
])('lists the candidates for "%s"', (text, expectedIndexes) => {
  expect(listCandidateIndexes(analyzeText(text))).toEqual(expectedIndexes);
});

test('a pattern that requires no word is unanchored', () => {
  expect(grammar.unanchoredPatterns).toEqual([patterns.at(-1)]);
});

test('every anchored pattern that can be aligned is a candidate', () => {
  const word = fc.constantFrom(
    ...'water the ferns roses roses prune mow lawn please all now in for 2 minutes very gently because - ,'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), words => {
      const chart = analyzeText(words.join(' '));
      const candidateIndexes = listCandidateIndexes(chart);
      const missedPatterns = PATTERNS.slice(0, -1).filter(
        (_, index) =>
          !candidateIndexes.includes(index) &&
          alignPattern(createGapCosts(chart, RULE.modifiers), grammar.getProgram(patterns[index]), -4),
      );
      expect(missedPatterns).toEqual([]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
