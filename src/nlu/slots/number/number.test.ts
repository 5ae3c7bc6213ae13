import fc from 'fast-check';
import { parseSlotText } from '../../../../test/nlu/parseSlotText';
import { parseInteger, parseNumber, parseOrdinal } from '.';

const NUMBERS = {
  'en-US': {
    'eighty-four': '84',
    'a hundred and nine': '109',
    'nineteen hundred and five': '1905',
    'four hundred and six thousand and twelve': '406012',
    '2 million fifteen hundred': '2001500',
    'one million two hundred and five thousand three hundred': '1205300',
    '7,250': '7250',
    '7.250': '7.25',
    '7,25': '7.25',
    '12,34,567': '1234567',
    '.5': '0.5',
    '-3.20': '-3.2',
    '2.5e3': '2500',
    'six point oh two': '6.02',
    'one point seventy-five billion': '1750000000',
    '4.5k': '4500',
    '3M': '3000000',
    'five grand': '5000',
    'half a dozen': '6',
    'two dozen': '24',
    'three quarters of a million': '750000',
    'two and a half thousand': '2500',
    'a billion and a half': '1500000000',
    '4 3/8': '4.375',
    '1½': '1.5',
    'seven-eighths': '0.875',
    'three twenty-fifths': '0.12',
    'thirty for': '34',
    'to hundred and for': '204',
    'negative point five': '-0.5',
  },
  'es-ES': {
    'novecientas cuarenta y una': '941',
    'veintiún mil': '21000',
    'tres mil quinientos millones': '3500000000',
    'un millón mil': '1001000',
    'dos billones': '2000000000000',
    'millón y medio': '1500000',
    'docena y media': '18',
    'un cuarto de millón': '250000',
    '1.500': '1500',
    '1,500': '1.5',
    '0.125': '0.125',
    '1.5': '1.5',
    "2'75": '2.75',
    '9,876.5': '9876.5',
    '25 000,5': '25000.5',
    'ocho con noventa y cinco': '8.95',
    'tres coma cero siete': '3.07',
    'treinta y un cuarto': '30.25',
    'tres doceavos': '0.25',
    'dos quintas partes': '0.4',
    'seis y medio': '6.5',
  },
  'es-MX': { '1,500': '1500', '1.500': '1.5', "1'250,000": '1250000', 'dos punto cinco': '2.5' },
};

describe.each(Object.entries(NUMBERS))('parseNumber in %s', (locale, numbers) => {
  test.each(Object.entries(numbers))('reads "%s" as %s', (text, value) => {
    expect(parseSlotText(parseNumber, locale, text)).toEqual({ value, rest: '' });
  });

  test('reads every number that Intl formats', () => {
    const format = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e13 }), thousandths => {
        expect(Number(parseSlotText(parseNumber, locale, format.format(thousandths / 1000)).value)).toBe(
          thousandths / 1000,
        );
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['en-US', 'two hundred and three hundred', '200', 'and three hundred'],
  ['en-US', 'two thousand and three hundred thousand', '2000', 'and three hundred thousand'],
  ['en-US', 'twenty to thirty', '20', 'to thirty'],
  ['en-US', '5m', '5', 'm'],
  ['es-ES', '50 con 20% de descuento', '50', 'con 20% de descuento'],
  ['es-ES', 'cuarenta y once', '40', 'y once'],
])('parseNumber in %s stops inside "%s"', (locale, text, value, rest) => {
  expect(parseSlotText(parseNumber, locale, text)).toEqual({ value, rest });
});

test.each(['a', 'for', 'to the shop', 'fifth', 'grand', '4,8,15', 'constructor', '- x'])(
  'parseNumber rejects "%s"',
  text => {
    expect(parseSlotText(parseNumber, 'en-US', text)).toBeNull();
  },
);

test('parseInteger reads no fraction', () => {
  expect(parseSlotText(parseInteger, 'es-ES', 'diez y media')).toEqual({ value: 10, rest: 'y media' });
  expect(parseSlotText(parseInteger, 'en-US', 'seven forty five')).toEqual({ value: 7, rest: 'forty five' });
  expect(parseSlotText(parseInteger, 'en-US', '2.5')).toBeNull();
});

test.each([
  ['en-US', 'second', 2],
  ['en-US', 'thirty-first', 31],
  ['en-US', '22nd', 22],
  ['es-ES', 'tercer', 3],
  ['es-ES', 'vigésima segunda', 22],
  ['es-ES', '1.º', 1],
  ['es-MX', '2da', 2],
])('parseOrdinal in %s reads "%s"', (locale, text, value) => {
  expect(parseSlotText(parseOrdinal, locale, text)).toEqual({ value, rest: '' });
});
