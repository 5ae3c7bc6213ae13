import { DocumentError } from '../errors';
import { postToHost } from '../host';
import { unpackSheet } from '../tables/packedSheet';
import type { TableEvent, TableRequest } from '../tables/tableWorker';
import type { DocumentModel, Renderer } from '../types';
import { getAssetUrl } from '../utilities';
import { createGridModel } from '../views/gridSurface';

/** The renderer shows formatted values without styles or charts. Its worker takes ownership of the source's bytes. */
function createTableRenderer(format: TableRequest['format']): Renderer {
  return ({ bytes, locale }, showPreview) => {
    const worker = new Worker(getAssetUrl('tableWorker.js'), { type: 'module' });
    const { promise, resolve, reject } = Promise.withResolvers<DocumentModel>();
    let preview = Promise.resolve();
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.onmessage = ({ data: event }: MessageEvent<TableEvent>) => {
      if (event.type === 'progress') return postToHost({ type: 'progressChanged', progress: event.progress });
      if (event.type === 'failure') return reject(new DocumentError(event.failure, event.message));
      const model = preview.then(() => createGridModel(event.sheets.map(unpackSheet)));
      if (event.type === 'result') resolve(model);
      else preview = model.then(showPreview);
    };
    worker.postMessage({ format, bytes, locale } satisfies TableRequest, [bytes.buffer]);
    return promise.finally(() => worker.terminate());
  };
}

export const renderCsv = createTableRenderer('csv');
export const renderWorkbook = createTableRenderer('workbook');
export const renderXlsxValues = createTableRenderer('xlsx');
