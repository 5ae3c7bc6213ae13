import fc from 'fast-check';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from './speechChunks';

test('splits at sentence boundaries, not at decimal points', () => {
  const chunks = splitIntoChunks('The total is 3.5 euros. '.repeat(200));
  expect(chunks.length).toBeGreaterThan(1);
  for (const chunk of chunks) expect(chunk).toMatch(/^The .* euros\.$/);
});

test('preserves any text in non-empty, well-formed chunks within the length limit', () => {
  const run = fc.tuple(fc.constantFrom('a', '😀', ' ', '\n', 'Sí. ', 'word '), fc.nat(900));
  fc.assert(
    fc.property(fc.array(run), runs => {
      const text = runs.map(([unit, count]) => unit.repeat(count)).join('');
      const chunks = splitIntoChunks(text);
      expect(chunks.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(chunks.filter(chunk => chunk === '' || chunk.length > MAX_CHUNK_LENGTH || !chunk.isWellFormed())).toEqual(
        [],
      );
    }),
    { seed: 7 },
  );
});
