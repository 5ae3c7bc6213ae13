import { parseSlotText } from '../../../../test/nlu/parseSlotText';
import { CURRENCIES } from '../../../domain/currencies';
import { getUnitName, UNIT_IDS } from '../../../domain/units';
import { parseCurrency, parseMoney, parseQuantity, parseUnit } from '.';

describe.each(['en', 'es'])('displayed names in %s', language => {
  test('parse back to their unit', () => {
    for (const unitId of UNIT_IDS) {
      expect(parseSlotText(parseUnit, `${language}-US`, getUnitName(unitId, language))).toEqual({
        value: unitId,
        rest: '',
      });
    }
  });

  test('parse back to their currency', () => {
    for (const { code, names } of CURRENCIES) {
      for (const name of names[language]) {
        expect(parseSlotText(parseCurrency, `${language}-CL`, name)).toEqual({ value: code, rest: '' });
      }
    }
  });
});

test.each([
  ['es-ES', 'pesos', 'MXN'],
  ['es-AR', 'pesos', 'ARS'],
  ['es-CO', '$', 'COP'],
  ['es-CO', 'dólares', 'USD'],
  ['en-CA', 'bucks', 'CAD'],
  ['en-US', 'quid', 'GBP'],
  ['en-US', 'm. x. n.', 'MXN'],
  ['es-PE', 'soles', 'PEN'],
  ['en-US', 'try again', undefined],
  ['en-US', 'cup', undefined],
])('parseCurrency in %s reads "%s" as %s', (locale, text, code) => {
  expect(parseSlotText(parseCurrency, locale, text)?.value).toBe(code);
});

test.each([
  ['en-US', '$1.5m', '1500000', 'USD'],
  ['en-US', '$20 CAD', '20', 'CAD'],
  ['en-GB', 'twelve pounds fifty', '12.5', 'GBP'],
  ['en-US', '3 dollars and 5 cents', '3.05', 'USD'],
  ['es-ES', 'doce euros con veinte', '12.2', 'EUR'],
  ['es-CL', 'dos millones de pesos', '2000000', 'CLP'],
])('parseMoney in %s reads "%s"', (locale, text, amount, currency) => {
  expect(parseSlotText(parseMoney, locale, text)).toEqual({ value: { amount, currency }, rest: '' });
});

test.each([
  ['en-US', '5 feet 11', '71', 'inch', ''],
  ['en-US', '5 ft 11 in cm', '71', 'inch', 'in cm'],
  ['en-US', `6'2" in cm`, '74', 'inch', 'in cm'],
  ['en-US', '5 in in cm', '5', 'inch', 'in cm'],
  ['en-US', 'a cup and a half', '1.5', 'cup', ''],
  ['en-US', 'half a mile', '0.5', 'mile', ''],
  ['en-US', '3/4 of a cup', '0.75', 'cup', ''],
  ['en-US', '7 lb 8 oz', '120', 'ounce', ''],
  ['en-US', '-40°F', '-40', 'fahrenheit', ''],
  ['en-US', '300 K to C', '300', 'kelvin', 'to C'],
  ['en-US', '10k feet', '10000', 'foot', ''],
  ['en-US', '12 m2', '12', 'squareMeter', ''],
  ['en-GB', '2 pints', '2', 'imperialPint', ''],
  ['en-GB', '2 US pints', '2', 'pint', ''],
  ['en-GB', '3 litres', '3', 'liter', ''],
  ['es-ES', 'un metro ochenta', '180', 'centimeter', ''],
  ['es-ES', 'kilo y medio', '1.5', 'kilogram', ''],
  ['es-ES', 'un cuarto de litro', '0.25', 'liter', ''],
  ['es-ES', '20 grados centígrados', '20', 'celsius', ''],
  ['es-ES', '5 grados bajo cero', '-5', 'degree', ''],
])('parseQuantity in %s reads "%s"', (locale, text, amount, unit, rest) => {
  expect(parseSlotText(parseQuantity, locale, text)).toMatchObject({ value: { amount, unit }, rest });
});

test.each([
  ['5 miles times 2 in km', parseQuantity],
  ['1 hour 90 minutes in seconds', parseQuantity],
  ['miles to km, 7', parseUnit],
  ['$20 plus 5 in euros', parseMoney],
])('"%s" has a second number, so it is no conversion', (text, parser) => {
  expect(parseSlotText(parser, 'en-US', text)).toBeNull();
});
