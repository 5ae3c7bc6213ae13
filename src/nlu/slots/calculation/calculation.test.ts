import fc from 'fast-check';
import { ENGLISH_CALCULATIONS } from '../../../../test/nlu/calculations.en';
import { SPANISH_CALCULATIONS } from '../../../../test/nlu/calculations.es';
import { createParseContext } from '../../../../test/nlu/parseSlotText';
import { evaluateCalculation, formatCalculation } from '../../../domain/arithmetic';
import { createNumber, createOperation } from '../../../domain/arithmetic/calculation';
import { tokenizeText } from '../../tokenizer';
import { parseCalculation, parseCalculationText } from '.';

function evaluateText(text, locale = 'en-US', previousValue = null) {
  const calculation = parseCalculationText(text, { ...createParseContext(locale), previousValue });
  return calculation && evaluateCalculation(JSON.parse(JSON.stringify(calculation)));
}

function listMatches(text, locale) {
  const tokens = tokenizeText(text);
  return tokens.map((_, index) => parseCalculation(tokens, index, createParseContext(locale))).filter(Boolean);
}

describe.each([ENGLISH_CALCULATIONS, SPANISH_CALCULATIONS])(
  'in $locale',
  ({ locale, values, followUps, rejections }) => {
    test.each(Object.entries(values))('"%s" is %d', (text, expected) => {
      expect(Number(evaluateText(text, locale).value)).toBe(expected);
    });

    test.each(Object.entries(followUps))('"%s" after 42 is %d', (text, expected) => {
      expect(Number(evaluateText(text, locale, '42').value)).toBe(expected);
    });

    test.each(rejections)('"%s" is no calculation', text => {
      expect(evaluateText(text, locale)).toBeNull();
    });

    test('any sequence of its words is rejected or evaluates without throwing', () => {
      const words = Object.keys({ ...values, ...followUps }).flatMap(text => text.split(' '));
      const context = { ...createParseContext(locale), previousValue: '42' };
      fc.assert(
        fc.property(fc.array(fc.constantFrom(...words), { minLength: 2, maxLength: 6 }), sequence => {
          const calculation = parseCalculationText(sequence.join(' '), context);
          if (!calculation) return;
          const outcome = evaluateCalculation(calculation);
          expect(outcome.errorCode ?? outcome.value).toMatch(/^(?:[a-z]\w+|-?\d+(?:\.\d+)?)$/);
          expect(formatCalculation(calculation, context)).not.toMatch(/undefined|NaN|[{}]/);
        }),
        { seed: 1, numRuns: 3000 },
      );
    });

    test('a displayed expression parses back to the same value', () => {
      const { expression } = fc.letrec(tie => ({
        expression: fc.oneof(
          { maxDepth: 4 },
          fc.integer({ min: 0, max: 500_000 }).map(hundredths => createNumber(hundredths / 100)),
          fc
            .tuple(fc.constantFrom('add', 'subtract', 'multiply', 'divide'), tie('expression'), tie('expression'))
            .map(parts => createOperation(...parts)),
          tie('expression').map(operand => createOperation('negate', operand)),
          tie('expression').map(operand => createOperation('power', operand, createNumber(2))),
        ),
      }));
      fc.assert(
        fc.property(expression, operand => {
          const sum = createOperation('add', createNumber(1), operand);
          expect(evaluateText(formatCalculation(sum, createParseContext(locale)), locale)).toEqual(
            evaluateCalculation(sum),
          );
        }),
        { seed: 1, numRuns: 300 },
      );
    });
  },
);

test.each([
  ['en-US', 'twelve fifty times 3'],
  ['en-US', '4 plus 5 times'],
  ['en-US', '7 blorp 4 plus 5'],
  ['en-US', '4 + 5) * 2'],
  ['en-US', 'divide that by 3'],
  ['en-US', '3:30 plus 2'],
  ['en-US', '5 plus 3 hours'],
  ['es-ES', 'raíz de algo más 4 por 5'],
  ['es-ES', '4 más 5 por'],
])('in %s no part of "%s" is a calculation', (locale, text) => {
  expect(listMatches(text, locale)).toEqual([]);
});

test.each([
  ['1/3 * 3', '1'],
  ['1/3 * 3 - 1', '0'],
  ['sqrt(2)^2 - 2', '0'],
  ['0.7 + 0.1', '0.8'],
  ['2^64', '18446744073709551616'],
  ['10^30 + 1 - 10^30', '1'],
  ['sin(pi)', '0'],
  ['cos 90', '0'],
  ['tan 45', '1'],
  ['(-8)^(1/3)', '-2'],
  ['10% of 10.05', '1.01'],
  ['-7 mod 3', '2'],
  ['0!', '1'],
  ['0 * -1', '0'],
])('"%s" is exactly %s', (text, expected) => {
  expect(evaluateText(text).value).toBe(expected);
});

test.each([
  ['divisionByZero', '7/0'],
  ['divisionByZero', '0^-1'],
  ['divisionByZero', 'percent change from 0 to 5'],
  ['divisionByZero', '1/(1/3*3-1)'],
  ['negativeRoot', 'sqrt(-9)'],
  ['negativeRoot', '(-4)^0.5'],
  ['overflow', '8^8^8'],
  ['overflow', '1000000!'],
  ['overflow', '1e300 * 1e300'],
  ['underflow', '2^-9999'],
  ['undefinedResult', 'tan 90'],
  ['undefinedResult', 'log 0'],
  ['undefinedResult', 'log base 1 of 5'],
  ['integerRequired', '2.5!'],
  ['malformedNumber', '1,23,4 + 1'],
  ['missingRate', '50 plus tax'],
  ['mixedCurrencies', '$5 + €5'],
  ['tooLong', `1${'+1'.repeat(1999)}`],
  ['tooLong', `${'(1+'.repeat(1000)}1`],
  ['tooLong', `${'9'.repeat(500)} + 1`],
  ['tooLong', `2${' then that times that'.repeat(100)}`],
])('reports %s (case %#)', (errorCode, text) => {
  expect(evaluateText(text)).toEqual({ errorCode });
});

test('a follow-up continues from the exact value of a repeating decimal', () => {
  expect(evaluateText('times 3 minus 10', 'en-US', evaluateText('10/3').value).value).toBe('0');
});

test('VAT has no default rate', () => {
  expect(evaluateText('100 más IVA', 'es-ES').errorCode).toBe('missingRate');
});
