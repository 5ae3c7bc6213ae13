import { openArchive, type Archive } from '../formats/archive';
import { createCellFormatter, getBuiltInFormatCode } from './cellFormat';
import { parseCellReference } from './cellReference';
import type { TableReader } from './types';
import { createAttributeReader, XmlScanner, type XmlHandlers } from './xmlScanner';

const MAX_ROW_NUMBER = 1_048_576;
const MS_PER_DAY = 86_400_000;
/** The serial numbers of 1 January 1970 in the two date systems. */
const UNIX_EPOCH_SERIALS = { 1900: 25_569, 1904: 24_107 };

/** The 1900 system counts a 29 February 1900, so the serial numbers before this one are shifted by a day. */
const MARCH_1900_SERIAL = 61;

const readReference = createAttributeReader('r');
const readStyleIndex = createAttributeReader('s');
const readCellType = createAttributeReader('t');

interface Relationship {
  id: string;
  type: string;
  path: string;
}

interface SheetEntry {
  name: string;
  relationshipId: string;
  isHidden: boolean;
}

type PartScanner = (path: string, handlers: XmlHandlers) => Promise<void>;

function readAttribute(attributes: string, name: string): string {
  return createAttributeReader(name)(attributes) ?? '';
}

/** `_x000D_` stands for a character that XML cannot hold. */
function decodeCellText(text: string): string {
  return text
    .replace(/_x([\da-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('\r\n', '\n');
}

/** Part names are case-insensitive. */
function findPart(archive: Archive, partName: string): string | undefined {
  return archive.entries.find(({ path }) => path.toLowerCase() === partName.toLowerCase())?.path;
}

/** Returns the serial number of an ISO 8601 date, or `NaN` if it has none. */
function parseIsoDate(text: string, date1904: boolean): number {
  const time = Date.parse(text.replace(/T[\d:.]+$/, '$&Z'));
  const serial = time / MS_PER_DAY + UNIX_EPOCH_SERIALS[date1904 ? 1904 : 1900];
  if (serial < 0) return NaN;
  return !date1904 && serial >= 1 && serial < MARCH_1900_SERIAL ? serial - 1 : serial;
}

function createPartScanner(archive: Archive, reportProgress: (progress: number) => void): PartScanner {
  const totalByteCount = archive.entries.reduce(
    (total, { path, size }) => total + (path.endsWith('.xml') ? size : 0),
    0,
  );
  let byteCount = 0;
  return async (path, handlers) => {
    const [scanner, decoder] = [new XmlScanner(handlers), new TextDecoder()];
    await archive.streamBytes(findPart(archive, path) ?? path, chunk => {
      scanner.writeChunk(decoder.decode(chunk, { stream: true }));
      reportProgress((byteCount += chunk.length) / totalByteCount);
    });
    scanner.finishDocument();
  };
}

async function readRelationships(scanPart: PartScanner): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await scanPart('xl/_rels/workbook.xml.rels', {
    onStart(name, attributes) {
      if (name !== 'Relationship') return;
      const path = decodeURIComponent(new URL(readAttribute(attributes, 'Target'), 'file:///xl/').pathname.slice(1));
      relationships.push({ id: readAttribute(attributes, 'Id'), type: readAttribute(attributes, 'Type'), path });
    },
  });
  return relationships;
}

async function readSheetEntries(scanPart: PartScanner): Promise<{ sheets: SheetEntry[]; date1904: boolean }> {
  const sheets: SheetEntry[] = [];
  let date1904 = false;
  await scanPart('xl/workbook.xml', {
    onStart(name, attributes) {
      if (name === 'workbookPr') date1904 ||= ['1', 'true'].includes(readAttribute(attributes, 'date1904'));
      if (name !== 'sheet') return;
      sheets.push({
        name: decodeCellText(readAttribute(attributes, 'name')),
        relationshipId: readAttribute(attributes, 'id'),
        isHidden: /hidden/i.test(readAttribute(attributes, 'state')),
      });
    },
  });
  return { sheets, date1904 };
}

/** Returns the number format code of each cell style. */
async function readFormatCodes(scanPart: PartScanner, path: string): Promise<string[]> {
  const customCodes = new Map<string, string>();
  const formatCodes: string[] = [];
  let listName = '';
  await scanPart(path, {
    onStart(name, attributes) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) listName = name;
      const formatId = readAttribute(attributes, 'numFmtId');
      if (listName === 'numFmts' && name === 'numFmt')
        customCodes.set(formatId, readAttribute(attributes, 'formatCode'));
      if (listName === 'cellXfs' && name === 'xf')
        formatCodes.push(customCodes.get(formatId) || getBuiltInFormatCode(formatId));
    },
  });
  return formatCodes;
}

/** Joins the runs of a shared or inline string, without its phonetic guide. */
class RichTextCollector {
  private text = '';
  private lastRunOffset = 0;

  handleEnd(name: string, text: string): void {
    if (name === 'rPh') this.text = this.text.slice(0, this.lastRunOffset);
    if (name !== 't') return;
    this.lastRunOffset = this.text.length;
    this.text += text;
  }

  takeText(): string {
    const { text } = this;
    this.text = '';
    return text;
  }
}

async function readSharedStrings(scanPart: PartScanner, path: string): Promise<string[]> {
  const strings: string[] = [];
  const collector = new RichTextCollector();
  await scanPart(path, {
    onEnd: (name, text) => (name === 'si' ? strings.push(collector.takeText()) : collector.handleEnd(name, text)),
  });
  return strings;
}

/** A row or a cell without a reference follows the previous one. Consecutive rows with one number are merged. */
function createRowHandlers(
  formatCell: (attributes: string, content: string) => string,
  addRow: (row: string[]) => void,
): XmlHandlers {
  const inlineText = new RichTextCollector();
  let [cellAttributes, value] = ['', ''];
  let [rowCount, column] = [0, -1];
  let row: string[] = [];
  let isInSheetData = false;
  return {
    onStart(name, attributes) {
      if (name === 'c') {
        cellAttributes = attributes;
        value = '';
        column = parseCellReference(readReference(attributes) ?? '')?.column ?? column + 1;
      } else if (name === 'row' && isInSheetData) {
        const rowNumber = Number(readReference(attributes) ?? rowCount + 1);
        if (rowNumber > MAX_ROW_NUMBER) throw new Error(`row number ${rowNumber} exceeds ${MAX_ROW_NUMBER}`);
        column = -1;
        if (rowNumber === rowCount && rowCount > 0) return;
        if (rowCount > 0) addRow(row);
        while (++rowCount < rowNumber) addRow([]);
        row = [];
      } else if (name === 'sheetData') isInSheetData = true;
    },
    onEnd(name, text) {
      if (!isInSheetData) return;
      if (name === 'v') value = text;
      else if (name === 'c') {
        const content = inlineText.takeText() || value;
        if (content === '') return;
        while (row.length < column) row.push('');
        row[column] = formatCell(cellAttributes, content);
      } else if (name === 'sheetData') {
        isInSheetData = false;
        if (rowCount > 0) addRow(row);
      } else inlineText.handleEnd(name, text);
    },
  };
}

/**
 * Reads the formatted values of an XLSX file while it is inflated, so that no worksheet is ever whole in memory.
 * Hidden sheets come last.
 */
export const readXlsxValues: TableReader = async (bytes, locale, output) => {
  const archive = await openArchive(bytes);
  const scanPart = createPartScanner(archive, output.reportProgress);
  const relationships = await readRelationships(scanPart);
  const { sheets, date1904 } = await readSheetEntries(scanPart);
  const [stylesPath, stringsPath] = ['styles', 'sharedStrings'].map(name =>
    findPart(archive, relationships.find(({ type }) => type.endsWith(`/${name}`))?.path ?? `xl/${name}.xml`),
  );
  const formatCodes = stylesPath ? await readFormatCodes(scanPart, stylesPath) : [];
  const sharedStrings = stringsPath ? await readSharedStrings(scanPart, stringsPath) : [];
  const formatValue = createCellFormatter(locale, date1904);

  function getSharedString(index: number): string {
    const text = sharedStrings[index];
    if (text === undefined) throw new Error(`shared string ${index} is not in the table of ${sharedStrings.length}`);
    return decodeCellText(text);
  }

  function formatCell(attributes: string, content: string): string {
    const type = readCellType(attributes) ?? 'n';
    const formatCode = formatCodes[Number(readStyleIndex(attributes) ?? 0)] ?? 'General';
    if (type === 'str' || type === 'inlineStr') return formatValue(decodeCellText(content), formatCode);
    const value = content.trim();
    if (value === '') return '';
    if (type === 'b') return ['1', 'true'].includes(value) ? 'TRUE' : 'FALSE';
    if (type === 's') return formatValue(getSharedString(Number(value)), formatCode);
    const number = type === 'd' ? parseIsoDate(value, date1904) : Number(value);
    return Number.isFinite(number) ? formatValue(number, formatCode) : value;
  }

  for (const { name, relationshipId } of sheets.sort((first, second) => +first.isHidden - +second.isHidden)) {
    const path = relationships.find(({ id }) => id === relationshipId)?.path;
    const addRow = output.addSheet(name);
    if (path) await scanPart(path, createRowHandlers(formatCell, addRow));
  }
};
