import { getFileCategory } from './categories';
import { getExtension, getFileStem, getRelativePath } from './paths';

it.each([
  ['/a/Report.Final.PDF', 'Report.Final', 'pdf', 'pdf'],
  ['/a.b/README', 'README', '', 'other'],
  ['/a/.nomedia', '.nomedia', '', 'other'],
  ['Notes 1.2', 'Notes 1.2', '', 'other'],
  ['Dr. Who', 'Dr. Who', '', 'other'],
  ['backup.7z', 'backup', '7z', 'archive'],
])('splits %s', (path, stem, extension, category) => {
  expect([getFileStem(path), getExtension(path), getFileCategory(path)]).toEqual([stem, extension, category]);
});

it.each([
  ['/storage/emulated/0/Download/a.pdf', 'Download/a.pdf'],
  ['/storage/emulated/10', ''],
  ['/storage/1A2B-3C4D/DCIM', 'DCIM'],
  ['/data/user/0/a.pdf', '/data/user/0/a.pdf'],
])('makes %s relative to its volume', (path, expected) => {
  expect(getRelativePath(path)).toBe(expected);
});
