import fc from 'fast-check';
import { selectTop, selectTopFiles } from './fileRanking';

it('selects the same items as a full sort', () => {
  const compareNumbers = (first, second) => first - second;
  fc.assert(
    fc.property(fc.array(fc.integer(), { size: 'medium' }), fc.integer({ min: 0, max: 8 }), (items, limit) => {
      expect(selectTop(items, limit, compareNumbers)).toEqual(items.toSorted(compareNumbers).slice(0, limit));
    }),
    { seed: 3 },
  );
});

test('selectTopFiles equals sorting the files of all candidates by cost and recency', () => {
  const fit = fc.record({ cost: fc.nat(1), times: fc.array(fc.nat(9), { minLength: 1 }) });
  fc.assert(
    fc.property(fc.array(fit), fc.integer({ min: 1, max: 6 }), (fits, limit) => {
      let id = 0;
      const candidates = fits.map(({ cost, times }) => ({
        cost,
        isWholeName: false,
        files: times.map(modifiedAt => ({ id: ++id, modifiedAt, cost })),
      }));
      const expectedFiles = candidates
        .flatMap(({ files }) => files)
        .sort(
          (first, second) => first.cost - second.cost || second.modifiedAt - first.modifiedAt || second.id - first.id,
        );
      expect(selectTopFiles(candidates, limit).map(({ file }) => file)).toEqual(expectedFiles.slice(0, limit));
    }),
    { seed: 1 },
  );
});
