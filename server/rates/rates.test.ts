import fc from 'fast-check';
import { formatEcbFeed } from '../../dev/backend/sampleRates';
import { mergeRates } from './mergeRates';
import { parseRates } from './parseRates';

const formatJson = (rates, base = 'EUR') =>
  JSON.stringify({ base, date: '2030-03-08', source: 'Sample Bank', rates }, null, 2);
const buildSnapshot = (base, rates, sourceName = null) => ({
  base,
  rates: { [base]: 1, ...rates },
  fetchedAt: 5,
  sourceNames: [sourceName],
  publicationDate: '2030-03-08',
});

test('both formats round-trip, with a byte order mark and CRLF, and no prefix of either is accepted', () => {
  const ratesArbitrary = fc.dictionary(
    fc.stringMatching(/^[A-D][A-Z]{2}$/),
    fc.double({ min: 1e-6, max: 1e9, noNaN: true }),
    { minKeys: 1 },
  );
  fc.assert(
    fc.property(ratesArbitrary, fc.nat(), (rates, cutIndex) => {
      for (const text of [formatEcbFeed('2030-03-08', rates), formatJson(rates)]) {
        expect(parseRates(`\ufeff${text.replaceAll('\n', '\r\n')}\r\n`)).toEqual({
          base: 'EUR',
          publicationDate: '2030-03-08',
          sourceNames: ['Sample Bank'],
          rates: { EUR: 1, ...rates },
        });
        expect(() => parseRates(text.slice(0, cutIndex % text.length))).toThrow();
      }
    }),
    { seed: 7 },
  );
});

test('accepts lower-case codes and quoted numbers', () => {
  expect(parseRates(formatJson({ cop: '4000.5' }, 'usd')).rates).toEqual({ USD: 1, COP: 4000.5 });
});

test.each([0, -1, '', '1,5', 'N/A', null, true])('rejects the rate %j and names its currency', rate => {
  expect(() => parseRates(formatJson({ USD: 1.1, COP: rate }))).toThrow('rates.COP');
});

test('rejects a base currency whose own rate is not 1', () => {
  expect(() => parseRates(formatJson({ EUR: 0.9, COP: 4_000 }))).toThrow('EUR has rate 0.9');
});

test('derives cross rates through any source, and omits a source without a shared currency', () => {
  const snapshots = [
    buildSnapshot('EUR', { USD: 2 }),
    buildSnapshot('PEN', { BOB: 2 }),
    buildSnapshot('XAU', { XAG: 80 }),
    buildSnapshot('COP', { USD: 0.25, PEN: 4 }),
  ];
  expect(mergeRates(snapshots).rates).toEqual({ EUR: 1, USD: 2, COP: 8, PEN: 32, BOB: 64 });
});

test('attributes a document only to the publisher that it names', () => {
  const feed = formatEcbFeed('2030-03-08', { USD: 2 }).replace(/<gesmes:Sender>.*/, '');
  const json = JSON.stringify({ base: 'EUR', date: '2030-03-08', rates: { USD: 2 } });
  expect([feed, json].map(text => parseRates(text).sourceNames)).toEqual([[null], [null]]);
});

test('lists each source that contributes a currency once', () => {
  const snapshots = [
    buildSnapshot('EUR', { USD: 2 }, 'First Bank'),
    buildSnapshot('USD', { EUR: 0.4 }, 'Redundant Bank'),
    buildSnapshot('USD', { COP: 4 }),
    buildSnapshot('USD', { PEN: 3 }, 'First Bank'),
  ];
  expect(mergeRates(snapshots).sourceNames).toEqual(['First Bank', null]);
});
