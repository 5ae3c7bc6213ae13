import { XlsxSheetViewer, XlsxWorkbook } from '@silurus/ooxml/xlsx';
import { createElement, followLink } from '../dom';
import { formatCellReference } from '../tables/cellReference';
import type { Sheet, SheetSurface } from '../tables/types';
import type { DocumentModel, DocumentSource } from '../types';
import { clampNumber, findFirstIndex } from '../utilities';
import { createSheetModel, MAX_SHEET_ZOOM, MIN_SHEET_ZOOM, STYLED_SHEET_ZOOM } from '../views/sheetView';
import { getOoxmlErrorCode, loadOoxml } from './ooxml';

interface StyledSheet extends Sheet {
  workbookIndex: number;
  frozenRowCount: number;
}

async function readSheet(workbook: XlsxWorkbook, workbookIndex: number): Promise<StyledSheet> {
  const worksheet = await workbook.getWorksheet(workbookIndex);
  const cellsByRow = new Map(worksheet.rows.map(({ index, cells }) => [index - 1, cells]));
  return {
    workbookIndex,
    name: worksheet.name,
    frozenRowCount: worksheet.freezeRows,
    rowCount: worksheet.rows.findLast(({ cells }) => cells.some(({ value }) => value.type !== 'empty'))?.index ?? 0,
    getRow(rowIndex) {
      const values: string[] = [];
      for (const cell of cellsByRow.get(rowIndex) ?? []) values[cell.col - 1] = workbook.cellText(worksheet, cell);
      return values;
    },
  };
}

function createSurface(
  workbook: XlsxWorkbook,
  sheets: StyledSheet[],
  container: HTMLElement,
  onMove: () => void,
): SheetSurface {
  const canvas = container.appendChild(createElement('canvas'));
  canvas.style.cssText = 'display: block; width: 100vw; height: 100vh';
  container.style.colorScheme = 'light';
  const viewer = XlsxSheetViewer.fromWorkbook(canvas, workbook, {
    cellScale: STYLED_SHEET_ZOOM,
    resizable: false,
    selectionColor: '#0A68F0',
    onViewportChange: onMove,
    onError: console.warn,
    onHyperlinkClick: target => target.kind === 'external' && followLink(target.url),
  });
  let sheet = sheets[0]!;
  // The viewer rounds its scale, which would swallow the small steps of a slow pinch.
  let zoom = STYLED_SHEET_ZOOM;

  const getCellBox: SheetSurface['getCellBox'] = cell => viewer.getCellViewportRect(formatCellReference(cell));

  function getRowBottom(row: number): number {
    const box = getCellBox({ row, column: 0 });
    return box ? box.y + box.height : 0;
  }

  return {
    getCellBox,
    showSheet: sheetIndex => viewer.goToSheet((sheet = sheets[sheetIndex]!).workbookIndex),
    getTopRow() {
      const { y: scrollY } = viewer.getViewportOffset();
      if (scrollY === 0) return 0;
      const { frozenRowCount, rowCount } = sheet;
      const paneTop =
        frozenRowCount > 0 ? getRowBottom(frozenRowCount - 1) : scrollY + (getCellBox({ row: 0, column: 0 })?.y ?? 0);
      return findFirstIndex(rowCount, row => row >= frozenRowCount && getRowBottom(row) > paneTop + 2);
    },
    scrollToCell: (cell, align) =>
      cell.row + cell.column === 0
        ? viewer.setViewportOffset({ x: 0, y: 0 })
        : viewer.scrollToCell(formatCellReference(cell), { align }),
    findCell(x, y) {
      const cell = viewer.getCellAt(x, y);
      return cell && { row: cell.row - 1, column: cell.col - 1 };
    },
    zoomBy(factor, focalX, focalY) {
      const [previousScale, { x, y }] = [viewer.getScale(), viewer.getViewportOffset()];
      viewer.setScale((zoom = clampNumber(zoom * factor, MIN_SHEET_ZOOM, MAX_SHEET_ZOOM)));
      const ratio = viewer.getScale() / previousScale;
      void viewer.setViewportOffset({ x: (x + focalX) * ratio - focalX, y: (y + focalY) * ratio - focalY });
    },
    destroy: () => viewer.destroy(),
  };
}

/** Resolves to `null` for a workbook that exceeds the library's limits. Hidden sheets come last. */
export async function renderStyledXlsx(source: DocumentSource): Promise<DocumentModel | null> {
  try {
    const workbook = await loadOoxml(source, 'xlsx', (buffer, options) => XlsxWorkbook.load(buffer, options));
    const sheets: StyledSheet[] = [];
    for (const index of workbook.sheetNames.keys()) sheets.push(await readSheet(workbook, index));
    const getRank = ({ workbookIndex }: StyledSheet): number => Number(workbook.isHidden(workbookIndex));
    sheets.sort((first, second) => getRank(first) - getRank(second));
    return createSheetModel(sheets, (container, onMove) => createSurface(workbook, sheets, container, onMove));
  } catch (error) {
    if (getOoxmlErrorCode(error) === 'ooxml-resource-limit') return null;
    throw error;
  }
}
