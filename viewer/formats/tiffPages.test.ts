import fc from 'fast-check';
import { createTiff } from '../../test/support/createTiff';
import { listTiffPages, selectTiffPage } from './tiffPages';

test('lists and selects the pages of any file in either byte order', () => {
  const length = fc.integer({ min: 1, max: 20 });
  const sizeLists = fc.array(fc.record({ width: length, height: length }), { minLength: 1 });
  fc.assert(
    fc.property(sizeLists, fc.boolean(), (sizes, isLittleEndian) => {
      const bytes = createTiff(sizes, isLittleEndian);
      const pages = listTiffPages(bytes);
      expect(pages).toMatchObject(sizes);
      selectTiffPage(bytes, pages.at(-1));
      expect(listTiffPages(bytes)).toEqual(pages.slice(-1));
    }),
    { seed: 3 },
  );
});

test('skips thumbnails, and stretches the pixels of a fax', () => {
  const bytes = createTiff([{ fields: { 254: 1 } }, { height: 5, fields: { 254: 2, 282: 200, 283: 100 } }]);
  expect(listTiffPages(bytes)).toMatchObject([{ width: 8, height: 10 }]);
});

test('finds no pages in a DNG photo', () => {
  expect(listTiffPages(createTiff([{ fields: { 50706: 1 } }]))).toEqual([]);
});

test('refuses a truncated file and a cycle of directories', () => {
  const bytes = createTiff([{}, {}]);
  expect(() => listTiffPages(bytes.subarray(0, -20))).toThrow('outside the bounds');
  bytes.copyWithin(-4, 4, 8);
  expect(() => listTiffPages(bytes)).toThrow('cycle');
});
