import fc from 'fast-check';
import { SORT_ORDERS, sortEntries } from './sorting';

const createEntry = (name, size = 0) => ({
  name: name.replace('/', ''),
  isDirectory: name.endsWith('/'),
  path: `/${name}`,
  size,
  modifiedAt: -size,
});

it('sorts names as people read them', () => {
  const names = ['Zoo/', '2.txt', '010.txt', 'a.txt', 'a (1).txt', 'Árbol.txt', 'b.txt', 'IMG_9.jpg', 'img_10.jpg'];
  const entries = names.map(name => createEntry(name));
  expect(sortEntries(entries.toReversed(), 'nameAscending', Infinity)).toEqual(entries);
});

it.each([
  ['nameDescending', 'd c.jpg b.zip a.pdf'],
  ['largest', 'd b.zip a.pdf c.jpg'],
  ['smallest', 'd c.jpg a.pdf b.zip'],
  ['newest', 'd c.jpg a.pdf b.zip'],
  ['oldest', 'd b.zip a.pdf c.jpg'],
  ['type', 'd c.jpg a.pdf b.zip'],
])('sorts by %s with directories first', (order, expectedNames) => {
  const entries = [createEntry('a.pdf', 2), createEntry('b.zip', 3), createEntry('c.jpg', 1), createEntry('d/')];
  expect(sortEntries(entries, order, Infinity).map(entry => entry.name)).toEqual(expectedNames.split(' '));
});

const entriesArbitrary = fc
  .uniqueArray(fc.string({ unit: fc.constantFrom(...'0019aAáb') }), { maxLength: 80, size: 'max' })
  .map(names => names.map((name, index) => createEntry(index % 7 === 6 ? `${name}/` : name, index % 3)));

it('orders letters and numbers as a numeric collator does', () => {
  const { compare } = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  fc.assert(
    fc.property(entriesArbitrary, entries => {
      const files = sortEntries(entries, 'nameAscending', Infinity).filter(entry => !entry.isDirectory);
      const names = files.map(file => file.name);
      expect(names).toEqual(names.toSorted(compare));
    }),
    { seed: 1 },
  );
});

it('returns a prefix of the full order for any limit and listing order', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      fc.constantFrom(...SORT_ORDERS),
      fc.integer({ min: 1, max: 30 }),
      (entries, order, limit) => {
        expect(sortEntries(entries.toReversed(), order, limit)).toEqual(
          sortEntries(entries, order, Infinity).slice(0, limit),
        );
      },
    ),
    { seed: 1 },
  );
});

it('orders a final sigma like any other sigma', () => {
  const entries = ['ΟΔΟΣ 1', 'οδος 2', 'ΟΔΟΣ 3'].map(name => createEntry(name));
  expect(sortEntries(entries.toReversed(), 'nameAscending', Infinity)).toEqual(entries);
});
