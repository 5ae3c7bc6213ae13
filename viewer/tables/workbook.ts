import { read, utils, type CellObject, type WorkBook } from '@e965/xlsx';
import { DocumentError } from '../errors';
import { createCellFormatter } from './cellFormat';
import type { TableReader } from './types';

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    // `raw` keeps values as typed in the HTML and text files that many exports name ".xls".
    return read(bytes, { dense: true, cellFormula: false, cellHTML: false, cellNF: true, raw: true });
  } catch (error) {
    const message = String(error);
    throw new DocumentError(/password|encrypt/i.test(message) ? 'encrypted' : 'unsupported', message);
  }
}

/** Reads the formatted values of any workbook that SheetJS parses. The whole workbook is in memory meanwhile. */
export const readWorkbook: TableReader = (bytes, locale, output) => {
  const workbook = parseWorkbook(bytes);
  const formatValue = createCellFormatter(locale, workbook.Workbook?.WBProps?.date1904);
  // An OpenDocument file stores the text of each cell as its author saw it.
  const formatCell = (cell: CellObject): string =>
    cell.t === 'n' && typeof cell.v === 'number' && workbook.bookType !== 'ods'
      ? formatValue(cell.v, String(cell.z ?? 'General'))
      : utils.format_cell(cell);
  for (const name of workbook.SheetNames) {
    const addRow = output.addSheet(name);
    for (const cells of workbook.Sheets[name]?.['!data'] ?? [])
      addRow(Array.from(cells ?? [], cell => (cell ? formatCell(cell) : '')));
  }
};
