import fc from 'fast-check';
import { LEXICONS } from '../lexicon';
import { AnchorIndex } from './anchorIndex';
import { decodeIds, encodeIds } from './anchorTable';
import { buildGrammarIndex } from './grammarIndex';
import { ENGINE_CLASS_NAMES } from './types';

const PATTERNS = ['water [the] (ferns|roses)', '(prune roses|~mow lawn)', '{number} [ferns]'];
const { anchors } = buildGrammarIndex(LEXICONS.en, [{ rules: [{ intent: 'test', patterns: PATTERNS }] }]);
const index = new AnchorIndex(JSON.parse(JSON.stringify(anchors)));

function listPatterns(ids) {
  return ids.flatMap(id => PATTERNS[id - ENGINE_CLASS_NAMES.length] ?? []);
}

test.each([
  ['water ferns roses ferns', [PATTERNS[0]]],
  ['lawn ~mow', [PATTERNS[1]]],
  ['water the lawn', []],
  ['wat fern | " __proto__ constructor', []],
])('finds the patterns whose required words are among "%s"', (symbols, expectedPatterns) => {
  expect(listPatterns(index.findPatternIds(symbols.split(' ')))).toEqual(expectedPatterns);
});

test('a pattern that requires no word is unanchored', () => {
  expect(listPatterns(index.unanchoredIds)).toEqual([PATTERNS[2]]);
});

test('decodeIds inverts encodeIds, which rejects an ID of three digits', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3248)), ids => {
      expect(decodeIds(encodeIds(ids))).toEqual(ids);
    }),
    { seed: 1 },
  );
  expect(() => encodeIds([3249])).toThrow(RangeError);
});
