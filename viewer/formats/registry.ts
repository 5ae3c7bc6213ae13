import type { Renderer } from '../types';
import { getAssetUrl, memoizeByKey } from '../utilities';

export type RenderedFormat =
  | 'csv'
  | 'docx'
  | 'epub'
  | 'html'
  | 'image'
  | 'markdown'
  | 'media'
  | 'odp'
  | 'ods'
  | 'odt'
  | 'pdf'
  | 'pptx'
  | 'text'
  | 'workbook'
  | 'xlsx';

/** Starts the worker first, so that its script loads at the same time as the renderer's. */
async function loadPdfRenderer(): Promise<Renderer> {
  const worker = new Worker(getAssetUrl('pdf.worker.min.mjs'), { type: 'module' });
  const { renderPdf } = await import('../renderers/pdf');
  return source => renderPdf(source, worker);
}

/** Each renderer and its libraries are a separate bundle. */
const RENDERER_LOADERS: Record<RenderedFormat, () => Promise<Renderer>> = {
  csv: async () => (await import('../renderers/table')).renderCsv,
  docx: async () => (await import('../renderers/docx')).renderDocx,
  epub: async () => (await import('../renderers/epub')).renderEpub,
  html: async () => (await import('../renderers/markup')).renderHtml,
  image: async () => (await import('../renderers/image')).renderImage,
  markdown: async () => (await import('../renderers/markup')).renderMarkdown,
  media: async () => (await import('../renderers/media')).renderMedia,
  odp: async () => (await import('../renderers/odp')).renderOdp,
  ods: async () => (await import('../renderers/ods')).renderOds,
  odt: async () => (await import('../renderers/odt')).renderOdt,
  pdf: loadPdfRenderer,
  pptx: async () => (await import('../renderers/pptx')).renderPptx,
  text: async () => (await import('../renderers/text')).renderText,
  workbook: async () => (await import('../renderers/table')).renderWorkbook,
  xlsx: async () => (await import('../renderers/xlsx')).renderXlsx,
};

export const loadRenderer = memoizeByKey((format: RenderedFormat) => RENDERER_LOADERS[format]());
