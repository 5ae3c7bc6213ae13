import { createParseContext } from '../../../test/nlu/parseSlotText';
import { formatAmount, formatNumber, formatPlainNumber } from '.';

test.each([
  ['en-US', '1234567.5', '1,234,567.5', '1234567.5'],
  ['es-ES', '-1234.5', '−1.234,5', '-1234,5'],
  ['es-MX', '1234.5', '1,234.5', '1234.5'],
  ['en-US', '0.66666666666666', '0.6666666667', '0.6666666667'],
  ['en-US', '123456789012345.678', '123,456,789,012,345.68', '123456789012345.68'],
  ['es-ES', '1.5e25', '1,5 × 10²⁵', '1,5e25'],
  ['en-US', '2e-12', '2 × 10⁻¹²', '2e-12'],
])('in %s, %s is displayed as %s and copied as %s', (locale, value, displayed, copied) => {
  expect(formatNumber(value, createParseContext(locale))).toBe(displayed);
  expect(formatPlainNumber(value, createParseContext(locale))).toBe(copied);
});

test.each([
  ['en-US', '-3.5', 'USD', '−$3.50'],
  ['es-ES', '12', 'EUR', '12\u00a0€'],
  ['es-PE', '7.5', 'PEN', 'S/\u00a07.50'],
])('in %s, %s %s is %s', (locale, value, currency, expected) => {
  expect(formatAmount(value, createParseContext(locale), currency)).toBe(expected);
});
