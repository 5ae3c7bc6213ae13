import type { DocumentFailure } from '../../contracts/viewer';
import { getFailure } from '../errors';
import { CHUNK_BYTES, decodeTextChunks } from '../text/decodeText';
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

function readCsv(bytes: Uint8Array): PackedSheet[] {
  const packer = new SheetPacker();
  let batchCount = 0;
  for (const rows of parseCsv(decodeTextChunks(bytes))) {
    for (const row of rows) packer.addRow(row);
    const progress = Math.min(1, (++batchCount * CHUNK_BYTES) / bytes.length);
    if (batchCount === 1 && progress < 0.5) postEvent({ type: 'preview', sheets: [packer.getSheet('')] });
    postEvent({ type: 'progress', progress, blocks: packer.takeBlocks() });
  }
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
