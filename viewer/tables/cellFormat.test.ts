import Decimal from 'decimal.js';
import fc from 'fast-check';
import { createCellFormatter, getBuiltInFormatCode } from './cellFormat';

test.each([
  ['dd.mm.yyyy hh.mm', 46_450.5, 'en-US', '04.03.2027 12.00'],
  ['dd\\.mm"."yy', 46_450, 'en-US', '04.03.27'],
  ['yyyy-mm-ddThh:mm:ss.00', 46_450.5, 'en-US', '2027-03-04T12:00:00.00'],
  ['yyyy年m月d日', 46_450, 'en-US', '2027年3月4日'],
  ['[$-C0A]d\\ "de"\\ mmmm;@', 46_450, 'en-US', '4 de marzo'],
  ['[$-409]mmmm d', 46_450, 'es-ES', 'March 4'],
  ['dddd d mmm', 46_450, 'es-ES', 'jueves 4 mar'],
  [getBuiltInFormatCode('47'), 90.5 / 86_400, 'en-US', '01:30.5'],
  ['[h]:mm', -1.25, 'en-US', '-30:00'],
  ['h:mm;@', -0.25, 'en-US', '-6:00'],
  ['[h]:mm;[Red]-[h]:mm', -0.25, 'en-US', '-6:00'],
  ['yyyy-mm-dd', 20_270_304, 'en-US', '20270304'],
  ['yyyy-mm-dd;;', 0, 'en-US', ''],
  ['£#,##0.00', 1_250.5, 'en-US', '£1,250.50'],
  ['General" kg"', 1.5, 'es-ES', '1,5 kg'],
  ['0%', 0.145, 'en-US', '15%'],
  ['[<=0.5]"low";"high"', 0.5, 'en-US', 'low'],
])('formats with %s the value %d in %s', (formatCode, value, locale, expected) => {
  expect(createCellFormatter(locale)(value, formatCode)).toBe(expected);
});

test.each(['0.00', '#,##0.00'])('%s rounds decimal ties away from zero', formatCode => {
  const formatCell = createCellFormatter('en-US');
  fc.assert(
    fc.property(fc.integer(), centCount => {
      const value = new Decimal(centCount).plus(0.5).dividedBy(100);
      expect(formatCell(value.toNumber(), formatCode).replaceAll(',', '')).toBe(
        value.toFixed(2, Decimal.ROUND_HALF_UP),
      );
    }),
    { seed: 11, numRuns: 500, examples: [[99], [-100], [99_999]] },
  );
});
