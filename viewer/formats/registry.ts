import type { Renderer } from '../types';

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

/** Each renderer and its libraries are a separate chunk of the bundle. */
export const RENDERER_LOADERS: Record<RenderedFormat, () => Promise<Renderer>> = {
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
  pdf: async () => (await import('../renderers/pdf')).renderPdf,
  pptx: async () => (await import('../renderers/pptx')).renderPptx,
  text: async () => (await import('../renderers/text')).renderText,
  workbook: async () => (await import('../renderers/table')).renderWorkbook,
  xlsx: async () => (await import('../renderers/xlsx')).renderXlsx,
};
