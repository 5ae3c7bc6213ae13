import fc from 'fast-check';
import { serializeInput } from '../../domain/arithmetic/keypadInput';
import { applyTranscript, EMPTY_KEYPAD, formatKeypad, insertValue, pressKey } from './keypad';

const US = { language: 'en', region: 'US', now: 0 };
const SPAIN = { language: 'es', region: 'ES', now: 0 };
const KEYS = '0 1 2 7 . + − × ÷ ^ % ! ( ) () √ sin cos tan ln log π e backspace ='.split(' ');

function pressKeys(keys, state = EMPTY_KEYPAD) {
  return keys
    .split(' ')
    .flatMap(key => (/^[\d.]+$/.test(key) ? [...key] : key))
    .reduce(pressKey, state);
}

test.each([
  ['0.1 + 0.2', '0.3'],
  ['2 + 3 × 4', '14'],
  ['() 2 + 3 () × 4', '20'],
  ['2 () 3 + 4', '14'],
  ['80 + 25 %', '100'],
  ['80 − 15 %', '68'],
  ['15 % × 80', '12'],
  ['50 % 3', '1.5'],
  ['50 %', '0.5'],
  ['0.5 %', '0.005'],
  ['10 ÷ 50 %', '20'],
  ['1.500 × 2', '3'],
  ['12 − 10 − 2020', '−2,018'],
  ['1 ÷ 2 ÷ 2020', '0.0002475247525'],
  ['5 × − 3', '−15'],
  ['5 × − + 3', '8'],
  ['5 + − 3', '2'],
  ['− 2 ^ 2', '−4'],
  ['2 ^ − 2', '0.25'],
  ['3 − 8 = ^ 2', '25'],
  ['1 ÷ 3 = × 3', '1'],
  ['2 + 2 = 7 + 1', '8'],
  ['2 + 2 = =', '4'],
  ['2 ^ 3 ÷ 4', '2'],
  ['8 ÷ 1 ÷ 2', '4'],
  ['5 !', '120'],
  ['2 × 3 !', '12'],
  ['100 ! = ÷ 99 !', '100'],
  ['10 ^ − 90 = × 10 ^ 90', '1'],
  ['√ 16 ) + 9', '13'],
  ['√ 16 + 9', '5'],
  ['sin 30 ) × 2', '1'],
  ['sin 30 ) ^ 2', '0.25'],
  ['log 1000 ) ^ 2', '9'],
  ['√ 9 ) !', '6'],
  ['cos π', '−1'],
  ['ln e', '1'],
  ['2 π', '6.283185307'],
  ['2 e 3', '16.30969097'],
  ['007 + . 5 . 5 +', '7.55'],
  ['123 backspace + 4 backspace backspace 5', '125'],
])('%s = %s', (keys, expected) => {
  const state = pressKeys(`${keys} =`);
  expect(state.answer).toBeDefined();
  expect(formatKeypad(state, US).primaryText).toBe(expected);
});

test('shows the typed digits and the live result with the separators of the region', () => {
  expect(formatKeypad(pressKeys('1234.50 × 2 +'), SPAIN)).toEqual({
    primaryText: '1.234,50 × 2 +',
    secondaryText: '2.469',
  });
});

test('an error appears only on =, and keeps the expression', () => {
  expect(pressKeys('8 ÷ 0').errorCode).toBeUndefined();
  const state = pressKeys('8 ÷ 0 =');
  expect(state.errorCode).toBe('divisionByZero');
  expect(pressKeys('.5 =', state).answer.outcome.value).toBe('16');
});

test('speech continues from the display, enters a number, or is refused', () => {
  expect(applyTranscript(pressKeys('6 × 7'), 'más ocho', SPAIN).answer.outcome.value).toBe('50');
  expect(formatKeypad(applyTranscript(pressKeys('6 ×'), 'Twelve.', US), US).secondaryText).toBe('72');
  expect(applyTranscript(EMPTY_KEYPAD, 'twelve monkeys', US)).toBeNull();
});

test('an inserted value replaces the number that is being typed', () => {
  expect(formatKeypad(insertValue(pressKeys('2 + 9'), '-5'), US).primaryText).toBe('2 + (−5)');
});

test('every key sequence has an answer or a mathematical error', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...KEYS), { maxLength: 14, size: 'max' }), keys => {
      const { tokens, answer, errorCode } = [...keys, '='].reduce(pressKey, EMPTY_KEYPAD);
      fc.pre(serializeInput(tokens) !== '');
      expect(answer ?? errorCode).toBeDefined();
      expect(['malformedNumber', 'missingRate', 'tooLong']).not.toContain(errorCode);
    }),
    { seed: 7, numRuns: 1500 },
  );
});

test('the four operations agree with floating-point arithmetic', () => {
  const operand = fc.integer({ min: 1, max: 99_999 }).map(value => value / 1000);
  const terms = fc.array(fc.tuple(fc.constantFrom('+', '−', '×', '÷'), operand), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(operand, terms, (first, rest) => {
      const summands = [first];
      for (const [operator, value] of rest) {
        if (operator === '×') summands.push(summands.pop() * value);
        else if (operator === '÷') summands.push(summands.pop() / value);
        else summands.push(operator === '+' ? value : -value);
      }
      const expected = summands.reduce((sum, value) => sum + value);
      const actual = Number(pressKeys(`${first} ${rest.flat().join(' ')} =`).answer.outcome.value);
      expect(Math.abs(actual - expected)).toBeLessThan(1e-9 * Math.max(1, Math.abs(expected)));
    }),
    { seed: 7, numRuns: 300 },
  );
});
