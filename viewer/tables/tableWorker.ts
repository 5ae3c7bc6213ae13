import type { DocumentFailure } from '../../contracts/viewer';
import { DocumentError } from '../errors';
import { decodeText } from '../text/decodeText';
import { parseCsv } from './csv';
import { SheetPacker, type PackedSheet } from './packedSheet';

export interface TableRequest {
  format: 'csv' | 'workbook';
  bytes: Uint8Array<ArrayBuffer>;
}

export type TableEvent =
  | { type: 'progress'; progress: number }
  | { type: 'preview' | 'result'; sheets: PackedSheet[] }
  | { type: 'failure'; failure: DocumentFailure; message: string };

function postEvent(event: TableEvent): void {
  postMessage(event);
}

function readCsv(bytes: Uint8Array): PackedSheet[] {
  const packer = new SheetPacker();
  let chunkCount = 0;
  parseCsv(decodeText(bytes), (rows, progress) => {
    for (const row of rows) packer.addRow(row);
    if (chunkCount++ === 0 && progress < 0.5) postEvent({ type: 'preview', sheets: [packer.getSheet('')] });
    postEvent({ type: 'progress', progress });
  });
  return [packer.getSheet('')];
}

async function readWorkbook(bytes: Uint8Array): Promise<PackedSheet[]> {
  const { read, utils } = await import('@e965/xlsx');
  const workbook = read(bytes, { dense: true, cellFormula: false, cellHTML: false });
  return workbook.SheetNames.map(name => {
    const packer = new SheetPacker();
    for (const cells of workbook.Sheets[name]?.['!data'] ?? []) {
      packer.addRow(Array.from(cells ?? [], cell => (cell ? utils.format_cell(cell) : '')));
    }
    return packer.getSheet(name);
  });
}

onmessage = async ({ data: { format, bytes } }: MessageEvent<TableRequest>) => {
  try {
    postEvent({ type: 'result', sheets: format === 'csv' ? readCsv(bytes) : await readWorkbook(bytes) });
  } catch (error) {
    const message = String(error);
    const libraryFailure = /password|encrypt/i.test(message) ? 'encrypted' : 'unsupported';
    postEvent({ type: 'failure', failure: error instanceof DocumentError ? error.failure : libraryFailure, message });
  }
};
