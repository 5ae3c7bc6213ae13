import fc from 'fast-check';
import Papa from 'papaparse';
import { BlockEncoder } from './blockEncoder';
import { formatCellReference, parseCellReference } from './cellReference';
import { readCsv } from './csv';
import { SheetPacker, unpackSheet } from './packedSheet';

function readSheet(text, chunkByteCount) {
  const bytes = new TextEncoder().encode(`\ufeff${text}`);
  const encoder = new BlockEncoder(bytes);
  const packer = new SheetPacker('', encoder);
  const output = {
    addSheet: () => row => packer.addRow(row),
    releaseBytes: byteCount => (encoder.releasedByteCount = byteCount),
    reportProgress: () => {},
  };
  readCsv(bytes, output, chunkByteCount);
  return unpackSheet(packer.getSheet());
}

function readRows(text, chunkByteCount) {
  const { rowCount, getRow } = readSheet(text, chunkByteCount);
  return Array.from({ length: rowCount }, (_, index) => getRow(index));
}

test.each([
  ['decimal commas', 'Pan;1,20;3,5\nSal;0,80;1,5\n', 'Pan¦1,20¦3,5 / Sal¦0,80¦1,5'],
  ['tabs', 'a\tb, c\n1\t2, 3', 'a¦b, c / 1¦2, 3'],
  ['title rows', 'Sales, north, 2027\n\nItem;Qty\nNails;4\n', 'Sales, north, 2027 /  / Item¦Qty / Nails¦4'],
  ['ragged rows', 'a,b,c\n1\n1,2,3,4\n\n,,\n', 'a¦b¦c / 1 / 1¦2¦3¦4'],
  [
    'values as typed',
    'id,date,sum\n007,01/02/2024,=1+1\n1E5, x ,1.50',
    'id¦date¦sum / 007¦01/02/2024¦=1+1 / 1E5¦ x ¦1.50',
  ],
  ['semicolons in a field', 'name,tags\nAna,a;b\nLuis,c;d\n', 'name¦tags / Ana¦a;b / Luis¦c;d'],
  ['a delimiter hint', 'sep=:\na:b,c\n', 'a¦b,c'],
  ['one column', 'Name\n"Rivera, Alex"\n', 'Name / Rivera, Alex'],
  ['inch marks', 'item,size\npipe,5"\nbolt,2"\n', 'item¦size / pipe¦5" / bolt¦2"'],
])('reads %s', (_description, text, expected) => {
  expect(
    readRows(text)
      .map(row => row.join('¦'))
      .join(' / '),
  ).toBe(expected);
});

test('fixes the header row below title rows', () => {
  expect(readSheet('Report,,\n,,\nItem,Qty,Price\nNails,4,2\n').headerRows).toEqual([2]);
});

test('reads any table that a spreadsheet exports, wherever its chunks end', () => {
  const value = fc.string({ unit: fc.constantFrom(...'ab1 ,;"\nñ'), minLength: 1 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(value, value, value), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n'),
      fc.integer({ min: 10, max: 60 }),
      (body, delimiter, newline, chunkByteCount) => {
        const rows = [['Name', 'Note', 'Amount'], ...body];
        const text = Papa.unparse(rows, { delimiter, newline });
        expect(readRows(text)).toEqual(rows);
        expect(readRows(`sep=${delimiter}${newline}${text}`, chunkByteCount)).toEqual(rows);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

test('writes rows over the released part of the file only', () => {
  const bytes = new TextEncoder().encode('0123456789abcdef');
  const encoder = Object.assign(new BlockEncoder(bytes), { releasedByteCount: 10 });
  const blocks = [encoder.encodeRows([['ñ']]), encoder.encodeRows([['b']])];
  expect(blocks.map(block => new TextDecoder().decode(block))).toEqual(['[["ñ"]]', '[["b"]]']);
  expect(blocks.map(block => block.buffer === bytes.buffer)).toEqual([true, false]);
  expect(new TextDecoder().decode(bytes.subarray(10))).toBe('abcdef');
});

test('keeps quoted line breaks across chunks', () => {
  const rows = readRows(Array.from({ length: 60_000 }, (_, index) => `${index},"first\nsecond"`).join('\n'));
  expect(rows).toHaveLength(60_000);
  expect(rows.filter((row, index) => row.join() !== `${index},first\nsecond`)).toEqual([]);
});

test.each([
  ['A1', 0, 0],
  ['Z2', 1, 25],
  ['AA10', 9, 26],
  ['XFD3', 2, 16_383],
])('converts the reference %s', (reference, row, column) => {
  expect(formatCellReference({ row, column })).toBe(reference);
  expect(parseCellReference(`Sheet1.$${reference}`)).toEqual({ row, column });
});
