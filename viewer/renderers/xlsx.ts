import type { Renderer } from '../types';
import { renderStyledXlsx } from './styledXlsx';
import { renderXlsxValues } from './table';

const WORKSHEET_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** About 200,000 cells, above which the styled renderer is too slow for a phone. */
const MAX_STYLED_WORKSHEET_BYTES = 8_000_000;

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
  return styledModel || renderXlsxValues(source, showPreview);
};
