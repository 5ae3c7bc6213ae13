import { listArchiveDirectory } from './archiveListing';

const ENTRIES = ['b10.txt', 'b2.txt', 'Á.txt', 'z/one', 'z/deep/two'].map(path => ({ path, size: 5 }));

test('lists directories first, with totals, and orders numbers by value', () => {
  const items = listArchiveDirectory(ENTRIES, '');
  expect(items.map(({ name }) => name)).toEqual(['z/', 'Á.txt', 'b2.txt', 'b10.txt']);
  expect(items[0]).toEqual({ name: 'z/', size: 10, fileCount: 2 });
  expect(listArchiveDirectory(ENTRIES, 'z/').map(({ name }) => name)).toEqual(['deep/', 'one']);
});
