import fc from 'fast-check';
import { convertUnit, resolveUnitPair, UNIT_CATEGORIES } from '.';

test.each([
  ['1', 'mile', 'foot', '5280'],
  ['1', 'stone', 'pound', '14'],
  ['32', 'fahrenheit', 'celsius', '0'],
  ['-40', 'celsius', 'fahrenheit', '-40'],
  ['0', 'kelvin', 'fahrenheit', '-459.67'],
  ['1', 'cup', 'teaspoon', '48'],
  ['1', 'gallon', 'cubicInch', '231'],
  ['1', 'imperialPint', 'imperialFluidOunce', '20'],
  ['1', 'squareMile', 'acre', '640'],
  ['36', 'kilometerPerHour', 'meterPerSecond', '10'],
  ['1', 'year', 'month', '12'],
  ['1', 'gibibyte', 'mebibyte', '1024'],
  ['5', 'literPer100Kilometers', 'kilometerPerLiter', '20'],
  ['1', 'hertz', 'revolutionPerMinute', '60'],
  ['1', 'cup', 'gram', null],
  ['0', 'milePerGallon', 'literPer100Kilometers', null],
])('%s %s in %s is %s', (amount, from, to, expected) => {
  expect(convertUnit(amount, from, to)).toBe(expected);
});

test.each(UNIT_CATEGORIES)('conversions of $id are reversible', ({ unitIds }) => {
  const unit = fc.constantFrom(...unitIds);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e6 }), unit, unit, (amount, from, to) => {
      expect(Number(convertUnit(convertUnit(String(amount), from, to), to, from))).toBe(amount);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['cup', 'ounce', 'cup', 'fluidOunce'],
  ['pound', 'ounce', 'pound', 'ounce'],
  ['degree', 'celsius', 'fahrenheit', 'celsius'],
  ['kelvin', 'mile', 'kilometer', 'mile'],
  ['kilometerPerHour', 'mile', 'kilometerPerHour', 'milePerHour'],
])('%s to %s resolves to %s and %s', (spokenFrom, spokenTo, from, to) => {
  expect(resolveUnitPair(spokenFrom, spokenTo)).toEqual({ from, to });
});
