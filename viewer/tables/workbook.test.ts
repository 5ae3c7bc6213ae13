import { utils, write } from '@e965/xlsx';
import { readTable } from '../../test/support/readTable';
import { readWorkbook } from './workbook';
import { readXlsxValues } from './xlsxValues';

const MARCH_4_2027 = 46_450;

async function readFirstRow(bytes, locale, reader = readWorkbook) {
  return (await readTable(reader, bytes, locale))[0].rows[0];
}

describe.each([
  ['xls', readWorkbook],
  ['xlsb', readWorkbook],
  ['xlsx', readXlsxValues],
])('%s', (bookType, reader) => {
  test.each([
    ['en-US', ['3/4/2027', '3/4/2027 12:00', '1,250.50', '1.25', 'v1.2']],
    ['es-MX', ['4/3/2027', '4/3/2027 12:00', '1,250.50', '1.25', 'v1.2']],
    ['es-ES', ['4/3/2027', '4/3/2027 12:00', '1.250,50', '1,25', 'v1.2']],
  ])('formats dates and numbers for %s', async (locale, expected) => {
    const cells = [
      { t: 'n', v: MARCH_4_2027, z: 'm/d/yy' },
      { t: 'n', v: MARCH_4_2027 + 0.5, z: 'm/d/yy h:mm' },
      { t: 'n', v: 1250.5, z: '#,##0.00' },
      1.25,
      'v1.2',
    ];
    const bytes = write(utils.book_new(utils.aoa_to_sheet([cells])), { bookType, type: 'buffer' });
    expect(await readFirstRow(bytes, locale, reader)).toEqual(expected);
  });
});

test.each([
  ['HTML', '<html><table><tr><td>04/03/2027</td><td>1.250,50</td><td>007</td></tr></table></html>'],
  ['text', '04/03/2027\t1.250,50\t007\n'],
])('keeps the values of %s that is named as a workbook', async (_description, text) => {
  expect(await readFirstRow(Buffer.from(text), 'es-ES')).toEqual(['04/03/2027', '1.250,50', '007']);
});

test('keeps the stored text of an OpenDocument cell', async () => {
  const sheet = utils.aoa_to_sheet([[{ t: 'n', v: 1250.5, w: '1.250,50' }]]);
  expect(await readFirstRow(write(utils.book_new(sheet), { bookType: 'ods', type: 'buffer' }), 'es-ES')).toEqual([
    '1.250,50',
  ]);
});
