import fc from 'fast-check';
import { convertEnhancedPath } from './enhancedPath';
import { evaluateFormula } from './formula';
import { formatListNumber } from './numbering';
import { findPageStarts } from './pagination';

test.each([
  ['1+2*3', 7],
  ['(width-$0 )/-2', -3],
  ['10-4-3', 3],
  ['if(?f1 -9,1,max(2,sqrt(16)))', 4],
  ['1/0', 0],
])('evaluates %s', (formula, expected) => {
  expect(evaluateFormula(formula, name => ({ width: 10, $0: 4, '?f1': 9 })[name])).toBe(expected);
});

test('converts any formula and path to finite numbers', () => {
  const texts = fc
    .array(fc.constantFrom(...'MLCZNUTABWVXYGQ()*/-,', '0', '7', '?f0', 'sin'), { maxLength: 40, size: 'max' })
    .map(tokens => tokens.join(' '));
  fc.assert(
    fc.property(texts, text => {
      expect(Number.isFinite(evaluateFormula(text, () => 1))).toBe(true);
      expect(JSON.stringify(convertEnhancedPath(text, token => evaluateFormula(token, () => 1)))).not.toMatch(
        /NaN|Infinity/,
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('converts subpaths with repeated operands and fill flags', () => {
  expect(convertEnhancedPath('M 0 0 L 9 0 9 9 Z N M 0 5 Y 5 0 F N', Number)).toEqual([
    { data: 'M0 0L9 0L9 9Z', isFilled: true, isStroked: true },
    { data: 'M0 5A5 5 0 0 1 5 0', isFilled: false, isStroked: true },
  ]);
});

test('formats list numbers', () => {
  expect(['1', 'a', 'I', ''].map(format => formatListNumber(29, format))).toEqual(['29', 'cc', 'XXIX', '']);
});

test.each([
  ['at overflow', [{}, {}, {}, {}], [0, 3]],
  ['at a page break', [{ startsPage: true }, { startsPage: true }], [0, 1]],
  ['before a heading that would be last', [{}, {}, { keepsWithNext: true }, {}], [0, 2]],
  ['within a chain of headings that fills the page', Array(4).fill({ keepsWithNext: true }), [0, 3]],
  ['early for a footnote', [{ noteHeight: 30 }, {}, {}], [0, 2]],
])('starts a page %s', (_description, overrides, expected) => {
  const blocks = overrides.map((fields, index) => ({
    top: 30 * index,
    bottom: 30 * index + 30,
    noteHeight: 0,
    ...fields,
  }));
  expect(findPageStarts(blocks, 100)).toEqual(expected);
});
