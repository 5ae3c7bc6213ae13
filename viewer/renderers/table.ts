import { DocumentError } from '../errors';
import { postToHost } from '../host';
import { unpackSheet } from '../tables/packedSheet';
import type { TableEvent, TableRequest } from '../tables/tableWorker';
import type { DocumentModel, Renderer } from '../types';
import { getAssetUrl } from '../utilities';
import { createGridModel } from '../views/gridSurface';

/** Parses in a worker, which takes ownership of `request.bytes`. */
export async function parseTable(request: TableRequest, showPreview?: Parameters<Renderer>[1]): Promise<DocumentModel> {
  const worker = new Worker(getAssetUrl('tableWorker.js'), { type: 'module' });
  const { promise, resolve, reject } = Promise.withResolvers<DocumentModel>();
  const receivedBlocks: string[] = [];
  let preview = Promise.resolve();
  worker.onerror = ({ message }) => reject(new Error(message));
  worker.onmessage = ({ data: event }: MessageEvent<TableEvent>) => {
    if (event.type === 'progress') {
      receivedBlocks.push(...event.blocks);
      return postToHost({ type: 'progressChanged', progress: event.progress });
    }
    if (event.type === 'failure') return reject(new DocumentError(event.failure, event.message));
    const sheets = event.sheets.map(sheet => ({ ...sheet, blocks: receivedBlocks.concat(sheet.blocks) }));
    const model = preview.then(() => createGridModel(sheets.map(unpackSheet)));
    if (event.type === 'result') resolve(model);
    else preview = model.then(previewModel => showPreview?.(previewModel));
  };
  worker.postMessage(request, [request.bytes.buffer]);
  return promise.finally(() => worker.terminate());
}

export const renderCsv: Renderer = ({ bytes, locale }, showPreview) =>
  parseTable({ format: 'csv', bytes, locale }, showPreview);

/** Shows the formatted values of any workbook that SheetJS reads, without styles or charts. */
export const renderWorkbook: Renderer = ({ bytes, locale }) => parseTable({ format: 'workbook', bytes, locale });
