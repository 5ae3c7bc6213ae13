import fc from 'fast-check';
import { selectTop } from './fileRanking';

it('selects the same items as a full sort', () => {
  const compareNumbers = (first, second) => first - second;
  fc.assert(
    fc.property(fc.array(fc.integer(), { size: 'medium' }), fc.integer({ min: 0, max: 8 }), (items, limit) => {
      expect(selectTop(items, limit, compareNumbers)).toEqual(items.toSorted(compareNumbers).slice(0, limit));
    }),
    { seed: 3 },
  );
});
