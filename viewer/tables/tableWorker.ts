import type { DocumentFailure } from '../../contracts/viewer';
import { getFailure } from '../errors';
import { BlockEncoder } from './blockEncoder';
import { readCsv } from './csv';
import { SheetPacker, type PackedSheet } from './packedSheet';
import { ROWS_PER_BLOCK, type TableReader } from './types';

export interface TableRequest {
  format: 'csv' | 'workbook' | 'xlsx';
  bytes: Uint8Array<ArrayBuffer>;
  locale: string;
}

export type TableEvent =
  | { type: 'progress'; progress: number }
  | { type: 'preview' | 'result'; sheets: PackedSheet[] }
  | { type: 'failure'; failure: DocumentFailure; message: string };

const PREVIEW_ROW_COUNT = 5 * ROWS_PER_BLOCK;
/** Past this progress, the result follows too soon for a preview to help. */
const MAX_PREVIEW_PROGRESS = 0.5;
const PROGRESS_STEP = 0.01;

const READER_LOADERS: Record<TableRequest['format'], () => Promise<TableReader> | TableReader> = {
  csv: () => (bytes, _locale, output) => readCsv(bytes, output),
  workbook: async () => (await import('./workbook')).readWorkbook,
  xlsx: async () => (await import('./xlsxValues')).readXlsxValues,
};

function postEvent(event: TableEvent, transfer: Transferable[] = []): void {
  postMessage(event, { transfer });
}

/** Copies the blocks, because posting a view would copy its whole buffer. */
function postPreview(sheets: PackedSheet[]): void {
  postEvent({
    type: 'preview',
    sheets: sheets.map(sheet => ({ ...sheet, blocks: sheet.blocks.map(block => block.slice()) })),
  });
}

async function readSheets({ format, bytes, locale }: TableRequest): Promise<PackedSheet[]> {
  const encoder = new BlockEncoder(bytes);
  const packers: SheetPacker[] = [];
  const getSheets = (): PackedSheet[] => packers.map(packer => packer.getSheet());
  let reportedProgress = 0;
  let rowCount = 0;
  const readTable = await READER_LOADERS[format]();
  await readTable(bytes, locale, {
    addSheet(name) {
      const packer = new SheetPacker(name, encoder);
      packers.push(packer);
      return row => {
        packer.addRow(row);
        if (++rowCount === PREVIEW_ROW_COUNT && reportedProgress < MAX_PREVIEW_PROGRESS) postPreview(getSheets());
      };
    },
    releaseBytes: byteCount => (encoder.releasedByteCount = byteCount),
    reportProgress(progress) {
      if (progress < reportedProgress + PROGRESS_STEP) return;
      reportedProgress = Math.min(progress, 1);
      postEvent({ type: 'progress', progress: reportedProgress });
    },
  });
  return getSheets();
}

onmessage = async ({ data: request }: MessageEvent<TableRequest>) => {
  try {
    const sheets = await readSheets(request);
    const buffers = sheets.flatMap(({ blocks }) => blocks.map(block => block.buffer));
    postEvent({ type: 'result', sheets }, [...new Set(buffers)]);
  } catch (error) {
    postEvent({ type: 'failure', failure: getFailure(error) ?? 'corrupt', message: String(error) });
  }
};
