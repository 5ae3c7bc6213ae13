import { tiff } from '@silurus/ooxml/tiff';
import { createElement } from '../dom';
import { DocumentError } from '../errors';
import { listTiffPages, selectTiffPage } from '../formats/tiffPages';
import type { DocumentModel, DocumentSource } from '../types';
import { createPagedModel } from '../views/pagedView';

/** None, CCITT Group 4, LZW and PackBits. */
const SUPPORTED_COMPRESSIONS = [1, 4, 5, 32_773];
const PROBE_WIDTH = 16;

/** Decodes each page when it nears the viewport, at no more than the width at which it is shown. */
export async function renderTiff({ bytes, fileName }: DocumentSource): Promise<DocumentModel> {
  const pages = listTiffPages(bytes);
  if (pages.length === 0) throw new DocumentError('unsupported', 'TIFF has no full-size image');
  const unsupportedPage = pages.find(({ compression }) => !SUPPORTED_COMPRESSIONS.includes(compression));
  if (unsupportedPage) throw new DocumentError('unsupported', `TIFF compression ${unsupportedPage.compression}`);

  // All pages share the header in `bytes`, so they are decoded one at a time.
  let previousDecoding: Promise<ImageBitmap | null> | undefined;
  function decodePage(pageIndex: number, targetWidthPx: number): Promise<ImageBitmap | null> {
    return (previousDecoding = Promise.allSettled([previousDecoding]).then(() => {
      selectTiffPage(bytes, pages[pageIndex]!);
      return tiff.render(bytes, { targetWidthPx });
    }));
  }

  // A page that fails later stays blank, so the first page of each encoding is decoded here.
  for (const [pageIndex] of Map.groupBy(pages.keys(), index => pages[index]!.encodingKey).values()) {
    await decodePage(pageIndex!, PROBE_WIDTH).catch(({ message }: Error) => {
      throw new DocumentError(message.startsWith('Unsupported') ? 'unsupported' : 'corrupt', message);
    });
  }
  const model = createPagedModel({
    unit: pages.length > 1 ? 'page' : null,
    sectionCount: pages.length,
    getPageSize: pageIndex => pages[pageIndex]!,
    getParagraphs: () => [],
    createLayer: () => Object.assign(createElement('div', 'layer'), { role: 'img', ariaLabel: fileName }),
    async paintCanvas(canvas, pageIndex, pixelWidth) {
      canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(await decodePage(pageIndex, pixelWidth));
    },
  });
  return { ...model, layout: 'image' };
}
