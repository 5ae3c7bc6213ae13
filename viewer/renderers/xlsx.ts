import JSZip from 'jszip';
import type { Archive } from '../formats/archive';
import { postToHost } from '../host';
import type { DocumentModel, DocumentSource, Renderer } from '../types';
import { renderStyledXlsx } from './styledXlsx';
import { parseTable } from './table';

const WORKSHEET_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** About 200,000 cells, above which the styled renderer is too slow for a phone. */
const MAX_STYLED_WORKSHEET_BYTES = 8_000_000;
const PREVIEW_WORKSHEET_BYTES = 100_000;
/** SheetJS reports no progress, so it is estimated from this rate. */
const PARSED_BYTES_PER_MS = 8_000;
const PROGRESS_INTERVAL_MS = 200;

async function truncateWorksheet(archive: Archive, path: string): Promise<string> {
  const xml = await archive.readText(path, PREVIEW_WORKSHEET_BYTES);
  if (archive.getSize(path) <= PREVIEW_WORKSHEET_BYTES) return xml;
  return `${xml.slice(0, xml.lastIndexOf('</row>'))}</row></sheetData></worksheet>`;
}

/** Returns a workbook with only the first rows of each sheet. */
async function createPreviewWorkbook(archive: Archive): Promise<Uint8Array<ArrayBuffer>> {
  const zip = new JSZip();
  for (const { path } of archive.entries) {
    if (WORKSHEET_PATTERN.test(path)) zip.file(path, await truncateWorksheet(archive, path));
    else if (/\.rels$|^(?:\[Content_Types]|xl\/(?:workbook|styles|sharedStrings))\.xml$/.test(path))
      zip.file(path, await archive.readBytes(path));
  }
  return new Uint8Array(await zip.generateAsync({ type: 'arraybuffer' }));
}

async function renderLargeWorkbook(
  source: DocumentSource,
  showPreview: Parameters<Renderer>[1],
  worksheetBytes: number,
): Promise<DocumentModel> {
  const startedAt = performance.now();
  const intervalId = setInterval(() => {
    const expectedFraction = ((performance.now() - startedAt) * PARSED_BYTES_PER_MS) / worksheetBytes;
    postToHost({ type: 'progressChanged', progress: 1 - Math.exp(-expectedFraction) });
  }, PROGRESS_INTERVAL_MS);
  try {
    const bytes = await createPreviewWorkbook(await source.getArchive());
    await parseTable({ format: 'workbook', bytes, locale: source.locale }).then(showPreview, console.warn);
    return await parseTable({ format: 'workbook', bytes: source.bytes, locale: source.locale });
  } finally {
    clearInterval(intervalId);
  }
}

export const renderXlsx: Renderer = async (source, showPreview) => {
  // An encrypted workbook is not a ZIP file.
  const entries = await source.getArchive().then(
    archive => archive.entries,
    () => [],
  );
  const worksheetBytes = entries.reduce(
    (total, { path, size }) => total + (WORKSHEET_PATTERN.test(path) ? size : 0),
    0,
  );
  const styledModel = worksheetBytes <= MAX_STYLED_WORKSHEET_BYTES && (await renderStyledXlsx(source));
  return styledModel || renderLargeWorkbook(source, showPreview, worksheetBytes);
};
