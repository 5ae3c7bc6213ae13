import { MAX_EXPANDED_BYTES } from '../../contracts/viewerLimits';
import { createSampleBytes } from '../../dev/samples/documents';
import { createZip } from '../../dev/samples/documents/zip';
import { openArchive } from './archive';
import { detectFormat } from './detectFormat';
import { createSource } from './source';

const CENTRAL_SIZE_OFFSET = 24;

function detectFileFormat(content, fileName, mimeType) {
  return detectFormat(createSource({ bytes: Buffer.from(content, 'latin1'), fileName, mimeType, locale: 'en' }));
}

async function createZipWithDeclaredSize(size) {
  const bytes = Buffer.from(await createZip({ 'a.txt': 'a'.repeat(100_000) }));
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + CENTRAL_SIZE_OFFSET);
  return bytes;
}

test.each([
  'Rental.pdf',
  'Resume.docx',
  'Budget_2027.xlsx',
  'Product.pptx',
  'Carta.odt',
  'Horario.ods',
  'Taller.odp',
  'Lazarillo.epub',
])('detects %s by its content', async name => {
  const bytes = await createSampleBytes(name, 0);
  expect(await detectFileFormat(bytes, 'attachment', 'application/octet-stream')).toBe(name.split('.')[1]);
  expect(await detectFileFormat(bytes, 'wrong.txt', 'image/png')).toBe(name.split('.')[1]);
});

test.each([
  ['a,b', 'EXPORT.CSV', 'application/vnd.ms-excel', 'csv'],
  ['a,b', 'export', 'text/csv; charset=utf-8', 'csv'],
  ['\xff\xfea\0', 'unicode.txt', '', 'text'],
  ['BMW service notes', 'notes', '', 'text'],
  ['ID3,name', 'ids.csv', '', 'csv'],
  ['\x89PNG\r\n', 'scan', '', 'image'],
  ['\0\0\0\x18ftypheic', 'photo', '', 'image'],
  ['\0\0\0\x18ftypisom', 'clip', '', 'media'],
])('detects %j named %s', async (content, fileName, mimeType, expected) => {
  expect(await detectFileFormat(content, fileName, mimeType)).toBe(expected);
});

test.each([MAX_EXPANDED_BYTES + 1, 0xf0000000])('refuses an archive that declares %d bytes', async size => {
  await expect(openArchive(await createZipWithDeclaredSize(size))).rejects.toMatchObject({
    failure: 'expandsTooLarge',
  });
});

test('stops inflating an entry at its declared size', async () => {
  const archive = await openArchive(await createZipWithDeclaredSize(10));
  await expect(archive.readBytes('a.txt')).rejects.toThrow('exceeds its declared size of 10 bytes');
});

test('lists entries and reads empty ones and prefixes', async () => {
  const archive = await openArchive(await createZip({ 'año/a.txt': 'abcdef', empty: '', '__MACOSX/._a': 'x' }));
  expect(archive.entries).toEqual([
    { path: 'año/a.txt', size: 6 },
    { path: 'empty', size: 0 },
  ]);
  expect([await archive.readText('año/a.txt', 3), await archive.readText('empty')]).toEqual(['abc', '']);
});
