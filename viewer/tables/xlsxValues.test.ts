import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { createZip, escapeXml } from '../../dev/samples/documents/zip';
import { readTable } from '../../test/support/readTable';
import { readXlsxValues } from './xlsxValues';
import { createAttributeReader, XmlScanner } from './xmlScanner';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 60 };
const STYLES = `<styleSheet><numFmts><numFmt formatCode='[>9]0" kg";0.0' numFmtId="164"/></numFmts>
  <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
  <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"><alignment/></xf><xf numFmtId="44"/></cellXfs></styleSheet>`;
const SHARED_STRINGS = `<sst><si><t/></si>
  <si><r><rPr><b/></rPr><t>東</t></r> <r><t xml:space="preserve"> 京</t></r><rPh><t>トウ</t></rPh></si></sst>`;

function readSheets(sheetData, workbookProperties = '') {
  const bytes = createZip({
    'xl/workbook.xml': `\ufeff<?xml version="1.0"?>\r\n<workbook><workbookPr ${workbookProperties}/><sheets>
      <sheet name="Notes" state="veryHidden" sheetId="1" r:id="b"/><sheet sheetId="2" name="P&amp;L" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Target="worksheets/a.xml"/>
      <Relationship Id="b" Target="/xl/worksheets/b.xml"/><Relationship Id="c" Type="x/styles" Target="styles.xml"/>
      <Relationship Id="d" Type="x/sharedStrings" Target="strings.xml"/></Relationships>`,
    'xl/styles.xml': STYLES,
    'xl/strings.xml': SHARED_STRINGS,
    'xl/worksheets/a.xml': `<worksheet><sheetData>${sheetData}</sheetData><from><xdr:row>3</xdr:row></from></worksheet>`,
    'xl/worksheets/b.xml': '<worksheet><sheetData/></worksheet>',
  });
  return readTable(readXlsxValues, bytes);
}

test.each([
  ['<c t="s"><v>1</v></c>', '東 京'],
  ['<c t="inlineStr"><is><t><![CDATA[a<b &amp;]]> &#233;&#x41;</t></is></c>', 'a<b &amp; éA'],
  ['<c t="str"><f>A2&amp;B2</f><v>007_x000A__x005F_x0041_</v></c>', '007\n_x0041_'],
  ['<x:c t="b"><x:v>1</x:v></x:c>', 'TRUE'],
  ['<c t="e"><v>#DIV/0!</v></c>', '#DIV/0!'],
  ['<c s="1"><v>46450</v></c>', '3/4/2027'],
  ['<c s="1" t="d"><v>2027-03-04T00:00:00</v></c>', '3/4/2027'],
  ['<c s="2"><!-- <v>1</v> --><v>1.2E1</v></c>', '12 kg'],
  ['<c s="3"><v>1250.5</v></c>', '1,250.50'],
  ['<c t="str"><v>a_x000D_\nb\r\nc</v></c>', 'a\nb\nc'],
  ['<c><f>A2</f><v>\n  </v></c>', ''],
  ['<c s="1" t="d"><v>1900-01-15</v></c>', '1/15/1900'],
  ['<c s="1" t="d"><v>1850-01-02</v></c>', '1850-01-02'],
  ['<c><v>0.30000000000000004</v></c>', '0.3'],
])('reads %s', async (cell, expected) => {
  expect((await readSheets(`<row>${cell}</row>`))[0].rows).toEqual([[expected]]);
});

test('reads dates of the 1904 system', async () => {
  const [{ rows }] = await readSheets('<row><c s="1"><v>44988</v></c></row>', 'date1904="1"');
  expect(rows).toEqual([['3/4/2027']]);
});

test.each([
  ['in another letter case', '<Relationship Id="b" Type="x/sharedStrings" Target="sharedStrings.xml"/>'],
  ['without a relationship', ''],
])('finds the shared strings %s', async (_description, relationship) => {
  const bytes = createZip({
    'xl/workbook.xml': '<workbook><sheet name="A" r:id="a"/></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Target="a.xml"/>${relationship}</Relationships>`,
    'xl/SharedStrings.xml': SHARED_STRINGS,
    'xl/A.xml': '<worksheet><sheetData><row><c t="s"><v>1</v></c></row></sheetData></worksheet>',
  });
  expect((await readTable(readXlsxValues, bytes))[0].rows).toEqual([['東 京']]);
});

test('merges a repeated row without shifting later rows', async () => {
  const [{ rows }] = await readSheets(
    '<row r="1"><c><v>1</v></c></row><row r="1"><c r="B1"><v>2</v></c></row><row r="2"><c><v>3</v></c></row>',
  );
  expect(rows).toEqual([['1', '2'], ['3']]);
});

test('keeps the addresses of sparse cells, and lists hidden sheets last', async () => {
  const sheetData = '<row r="2"><c r="B2"><v>1</v></c><c s="1"/><c><v>2</v></c></row><row/><row><c><v>3</v></c></row>';
  expect(await readSheets(sheetData)).toEqual([
    { name: 'P&L', rows: [[], ['', '1', '', '2'], [], ['3']] },
    { name: 'Notes', rows: [] },
  ]);
});

test.each([
  ['<row><c><v>1</v></row>', 'not well-formed'],
  ['<row><c r="A1><v>1</v></c></row>', 'not well-formed'],
  ['<row><c t="s"><v>2</v></c></row>', 'shared string 2 is not in the table'],
  ['<row r="99999999999"/>', 'row number 99999999999 exceeds'],
])('refuses %s', async (sheetData, message) => {
  await expect(readSheets(sheetData)).rejects.toThrow(message);
});

test('reads any table that SheetJS writes', async () => {
  const value = fc.oneof(fc.integer(), fc.string({ unit: fc.constantFrom(...'a1 <>&"\'\nñ😀'), minLength: 1 }));
  const tables = fc.array(fc.array(value, { minLength: 1 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(tables, fc.boolean(), async (rows, bookSST) => {
      const bytes = write(utils.book_new(utils.aoa_to_sheet(rows)), { bookSST, type: 'buffer' });
      expect((await readTable(readXlsxValues, bytes))[0].rows).toEqual(rows.map(row => row.map(String)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('scans the same elements wherever the chunks end', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a <>&"\'/=', ' key=') });
  const readKey = createAttributeReader('key');
  fc.assert(
    fc.property(fc.array(text), fc.integer({ min: 1, max: 20 }), (values, chunkLength) => {
      const createItem = value =>
        `<n:i other="${escapeXml(value)}" key="${escapeXml(value)}">${escapeXml(value)}<![CDATA[${value}]]></n:i>`;
      const xml = `<list>${values.map(createItem).join('\n')}</list>\n`;
      const events = [];
      const scanner = new XmlScanner({
        onStart: (name, attributes) => name === 'i' && events.push(readKey(attributes)),
        onEnd: (name, content) => name === 'i' && events.push(content),
      });
      for (let start = 0; start < xml.length; start += chunkLength)
        scanner.writeChunk(xml.slice(start, start + chunkLength));
      scanner.finishDocument();
      expect(events).toEqual(values.flatMap(value => [value, value + value]));
    }),
    PROPERTY_OPTIONS,
  );
});
