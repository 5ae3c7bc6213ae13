import fc from 'fast-check';
import { decodeIds, encodeIds } from './anchorTable';

test('decodeIds inverts encodeIds, which rejects an ID of three digits', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3248)), ids => {
      expect(decodeIds(encodeIds(ids))).toEqual(ids);
    }),
    { seed: 1 },
  );
  expect(() => encodeIds([3249])).toThrow(RangeError);
});
