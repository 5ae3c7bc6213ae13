import fc from 'fast-check';
import { formatNumber } from './numberFormat';
import { parseTypedNumber } from './separators';

test.each([
  ['1.500', 'US', '1.5'],
  ['1.500', 'ES', '1500'],
  ['1,5', 'US', '1.5'],
  [' -1 234,5 ', 'US', '-1234.5'],
  ['.500', 'ES', '0.5'],
  ['12,', 'ES', '12'],
  ['-0', 'US', '0'],
  ['1,23,4', 'US', null],
  ['1 2', 'US', null],
  ['5 km', 'US', null],
  ['-', 'US', null],
  ['', 'US', null],
])('%j typed in %s is %s', (text, region, expected) => {
  expect(parseTypedNumber(text, region)).toBe(expected);
});

test('a displayed number can be typed back', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('US', 'ES'), (thousandths, region) => {
      const value = String(thousandths / 1000);
      expect(parseTypedNumber(formatNumber(value, { language: 'en', region }), region)).toBe(value);
    }),
    { seed: 7 },
  );
});

test('any keypad text gives a decimal string or null', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123.,- ') }), text => {
      expect(parseTypedNumber(text, 'ES') ?? '0').toMatch(/^-?\d+(\.\d+)?$/);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
