import { read, SSF, utils, type CellObject, type WorkBook } from '@e965/xlsx';
import { SheetPacker, type PackedSheet } from './packedSheet';

type CellFormatter = (cell: CellObject) => string;

const numberFormats = SSF as {
  format: (formatCode: string, value: unknown, options: { date1904?: boolean }) => string;
  is_date: (formatCode: string) => boolean;
};

/** The two built-in formats that Excel shows in the reader's date order. */
const REGIONAL_DATE_PATTERN = /^m\/d\/yy(?= h:mm$|$)/;
const DATE_PART_CODES: Partial<Record<Intl.DateTimeFormatPartTypes, string>> = { day: 'd', month: 'm', year: 'yyyy' };

/** SheetJS formats for the United States, whose "3/4/27" and "1,250" are other values in Spain. */
function createRegionalFormatter(workbook: WorkBook, locale: string): CellFormatter {
  const dateCode = new Intl.DateTimeFormat(locale)
    .formatToParts()
    .flatMap(({ type }) => DATE_PART_CODES[type] ?? [])
    .join('/');
  const [groupSeparator = ',', decimalSeparator = '.'] =
    new Intl.NumberFormat(locale).format(12_345.6).match(/\D/g) ?? [];
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return cell => {
    const formatCode = String(cell.z ?? '');
    const text = utils.format_cell(cell);
    if (cell.t !== 'n') return text;
    if (REGIONAL_DATE_PATTERN.test(formatCode))
      return numberFormats.format(formatCode.replace(REGIONAL_DATE_PATTERN, dateCode), cell.v, { date1904 });
    if (decimalSeparator === '.' || numberFormats.is_date(formatCode)) return text;
    return text.replace(/(?<=\d)[.,](?=\d)/g, separator => (separator === '.' ? decimalSeparator : groupSeparator));
  };
}

/** Returns the formatted values of each sheet. */
export function readWorkbook(bytes: Uint8Array, locale: string): PackedSheet[] {
  // `raw` keeps values as typed in the HTML and text files that many exports name ".xls".
  const workbook = read(bytes, { dense: true, cellFormula: false, cellHTML: false, cellNF: true, raw: true });
  // An OpenDocument file stores the text of each cell as its author saw it.
  const formatCell: CellFormatter =
    workbook.bookType === 'ods' ? cell => utils.format_cell(cell) : createRegionalFormatter(workbook, locale);
  return workbook.SheetNames.map(name => {
    const packer = new SheetPacker();
    for (const cells of workbook.Sheets[name]?.['!data'] ?? []) {
      packer.addRow(Array.from(cells ?? [], cell => (cell ? formatCell(cell) : '')));
    }
    return packer.getSheet(name);
  });
}
