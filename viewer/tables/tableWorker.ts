import type { DocumentFailure } from '../../contracts/viewer';
import { getFailure } from '../errors';
import { decodeText } from '../text/decodeText';
import { parseCsv } from './csv';
import { SheetPacker, type PackedSheet } from './packedSheet';

export interface TableRequest {
  format: 'csv' | 'workbook';
  bytes: Uint8Array<ArrayBuffer>;
  locale: string;
}

export type TableEvent =
  /** `blocks` precede those of the result's only sheet. Sending them early keeps one copy of the rows in memory. */
  | { type: 'progress'; progress: number; blocks: string[] }
  | { type: 'preview' | 'result'; sheets: PackedSheet[] }
  | { type: 'failure'; failure: DocumentFailure; message: string };

function postEvent(event: TableEvent): void {
  postMessage(event);
}

function readCsv(bytes: Uint8Array<ArrayBuffer>): PackedSheet[] {
  const packer = new SheetPacker();
  const text = decodeText(bytes);
  // Frees the bytes without waiting for garbage collection.
  bytes.buffer.transfer(0);
  let chunkCount = 0;
  parseCsv(text, (rows, progress) => {
    for (const row of rows) packer.addRow(row);
    if (chunkCount++ === 0 && progress < 0.5) postEvent({ type: 'preview', sheets: [packer.getSheet('')] });
    postEvent({ type: 'progress', progress, blocks: packer.takeBlocks() });
  });
  return [packer.getSheet('')];
}

onmessage = async ({ data: { format, bytes, locale } }: MessageEvent<TableRequest>) => {
  try {
    const sheets = format === 'csv' ? readCsv(bytes) : (await import('./workbook')).readWorkbook(bytes, locale);
    postEvent({ type: 'result', sheets });
  } catch (error) {
    const message = String(error);
    const libraryFailure = /password|encrypt/i.test(message) ? 'encrypted' : 'unsupported';
    postEvent({ type: 'failure', failure: getFailure(error) ?? libraryFailure, message });
  }
};
