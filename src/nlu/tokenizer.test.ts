import fc from 'fast-check';
import { tokenizeText } from './tokenizer';

test.each([
  ['¿Cuánto es 1.250,5×2?', ['¿', 'cuanto', 'es', '1.250,5', '×', '2', '?']],
  ['What’s 4, 8.', ['whats', '4', ',', '8', '.']],
  ['\u200e7\u00a0ma\u0301s\u200b 2', ['7', 'mas', '2']],
])('tokenizes "%s"', (text, expected) => {
  expect(tokenizeText(text).map(token => token.text)).toEqual(expected);
});

test('token ranges are non-empty, ordered and disjoint', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text =>
      tokenizeText(text).every(
        (token, index, tokens) =>
          token.startOffset < token.endOffset && token.startOffset >= (tokens[index - 1]?.endOffset ?? 0),
      ),
    ),
    { seed: 1 },
  );
});

test('splits text alike with and without a character that requires the Unicode pattern', () => {
  for (let code = 0x20; code < 0x2110; code++) {
    const text = `A${String.fromCharCode(code)}b 1${String.fromCharCode(code)} c`;
    expect(JSON.stringify(tokenizeText(text))).toBe(JSON.stringify(tokenizeText(`${text}\u200b`)));
  }
});
