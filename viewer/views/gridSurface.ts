import { createElement, setBox, type Box } from '../dom';
import { formatColumnName } from '../tables/cellReference';
import type { CellAddress, GridSheet, MergedRange, SheetSurface } from '../tables/types';
import type { DocumentModel } from '../types';
import { clampNumber } from '../utilities';
import { createGridAxis } from './gridAxis';
import { createSheetModel, MAX_SHEET_ZOOM, MIN_SHEET_ZOOM, STYLED_SHEET_ZOOM } from './sheetView';

const ROW_HEIGHT = 32;
const HEADING_HEIGHT = 24;
/** Chromium cannot lay out much taller elements on a dense screen, so a longer sheet scrolls proportionally faster. */
const MAX_SCROLL_HEIGHT = 8_000_000;
const MAX_CELL_TEXT_LENGTH = 2_000;
const NUMBER_PATTERN = /^[-+(]?[$€£]?\s?\d[\d.,\s]*[%€)]?$/;

/** A grid that has elements only for the cells in view, under fixed row and column headings. */
function createGridSurface(sheets: GridSheet[], container: HTMLElement, onMove: () => void): SheetSurface {
  const cellLayer = createElement('div');
  const drawingLayer = createElement('div');
  const headingLayer = createElement('div');
  const content = createElement('div', 'grid-cells', cellLayer, drawingLayer, headingLayer);
  const viewport = createElement('div', 'grid-viewport', content);
  const spacer = createElement('div', '', viewport);
  const scroller = container.appendChild(createElement('div', 'scroller grid', spacer));
  let sheet = sheets[0]!;
  let rows = createGridAxis(0, 0);
  let columns = rows;
  let headingWidth = 0;
  let zoom = sheet.formatting ? STYLED_SHEET_ZOOM : 1;
  let extent = { width: 0, height: 0 };
  /** Sheet pixels per scrolled pixel. */
  let verticalRatio = 1;

  const getScrollX = (): number => scroller.scrollLeft / zoom;
  const getScrollY = (): number => scroller.scrollTop * verticalRatio;
  const getHeaderHeight = (): number => rows.getSize(sheet.headerRows[0] ?? 0, sheet.headerRows.length);

  function getRowTop(row: number): number {
    const scrolledOffset = sheet.headerRows.includes(row)
      ? Math.min(getScrollY(), rows.getOffset(sheet.headerRows[0]!))
      : getScrollY();
    return HEADING_HEIGHT + rows.getOffset(row) - scrolledOffset;
  }

  function findRange({ row, column }: CellAddress, mergedRanges = sheet.formatting?.mergedRanges): MergedRange {
    const containsCell = (range: MergedRange): boolean =>
      row >= range.row &&
      row < range.row + range.rowSpan &&
      column >= range.column &&
      column < range.column + range.columnSpan;
    return mergedRanges?.find(containsCell) ?? { row, column, rowSpan: 1, columnSpan: 1 };
  }

  function getBox({ row, column, rowSpan, columnSpan }: MergedRange): Box {
    const x = headingWidth + columns.getOffset(column) - getScrollX();
    return { x, y: getRowTop(row), width: columns.getSize(column, columnSpan), height: rows.getSize(row, rowSpan) };
  }

  function createCell(range: MergedRange): HTMLElement {
    const values = sheet.getRow(range.row);
    const text = values[range.column]?.slice(0, MAX_CELL_TEXT_LENGTH) ?? '';
    const label = createElement('span', '', sheet.formatting ? text : text.replaceAll('\n', ' '));
    const cell = setBox(createElement('div', 'cell', label), getBox(range));
    if (!sheet.formatting) {
      cell.style.textAlign = NUMBER_PATTERN.test(text) ? 'right' : '';
      cell.style.fontWeight = sheet.headerRows.includes(range.row) ? '600' : '';
      return cell;
    }
    Object.assign(cell.style, sheet.formatting.getCellStyle(range));
    if (
      text &&
      range.columnSpan === 1 &&
      cell.style.whiteSpace === 'pre' &&
      /^(?:left|start)$/.test(cell.style.textAlign)
    ) {
      // Text continues over the empty cells that follow it.
      const nextColumn = values.findIndex((value, column) => column > range.column && value);
      const maxWidth = nextColumn < 0 ? 'none' : `${columns.getSize(range.column, nextColumn - range.column) - 3}px`;
      Object.assign(label.style, { flex: 'none', maxWidth });
      cell.style.overflow = 'visible';
    }
    return cell;
  }

  function drawCells(): void {
    const visibleRows = rows.listIndexes(getScrollY(), getScrollY() + scroller.clientHeight / zoom);
    const visibleColumns = columns.listIndexes(getScrollX(), getScrollX() + scroller.clientWidth / zoom);
    const createHeading = (text: string, box: Box): HTMLElement =>
      setBox(createElement('div', 'cell heading', createElement('span', '', text)), box);

    function createRows(rowIndexes: number[]): HTMLElement[] {
      const mergedRanges = sheet.formatting?.mergedRanges.filter(
        ({ row, rowSpan }) => row <= rowIndexes.at(-1)! && row + rowSpan > rowIndexes[0]!,
      );
      const ranges = rowIndexes.flatMap(row => {
        const overflowingColumn = sheet
          .getRow(row)
          .findLastIndex((value, column) => column < visibleColumns[0]! && value);
        // From right to left, so that overflowing text is drawn over its neighbors.
        return [overflowingColumn, ...visibleColumns]
          .reverse()
          .flatMap(column => (column < 0 ? [] : findRange({ row, column }, mergedRanges)));
      });
      const headings = rowIndexes.map(row =>
        createHeading(String(row + 1), { x: 0, y: getRowTop(row), width: headingWidth, height: rows.getSize(row) }),
      );
      return [...Array.from(new Set(ranges), createCell), ...headings];
    }

    const cells = createRows(visibleRows.filter(row => !sheet.headerRows.includes(row)));
    headingLayer.replaceChildren(
      ...createRows(sheet.headerRows),
      ...visibleColumns.map(column =>
        createHeading(formatColumnName(column), {
          ...getBox(findRange({ row: 0, column }, [])),
          y: 0,
          height: HEADING_HEIGHT,
        }),
      ),
      createHeading('', { x: 0, y: 0, width: headingWidth, height: HEADING_HEIGHT }),
    );
    cellLayer.replaceChildren(...cells);
    drawingLayer.style.translate = `${headingWidth - getScrollX()}px ${HEADING_HEIGHT - getScrollY()}px`;
    onMove();
  }

  function layOutGrid(scrollX = getScrollX(), scrollY = getScrollY()): void {
    const { clientWidth: width, clientHeight: height } = scroller;
    if (height === 0) return;
    const sheetHeight = Math.max((HEADING_HEIGHT + extent.height) * zoom + 2 * ROW_HEIGHT, height);
    const scrollHeight = Math.min(sheetHeight, MAX_SCROLL_HEIGHT);
    verticalRatio = ((sheetHeight - height) / (scrollHeight - height) || 1) / zoom;
    setBox(spacer, { x: 0, y: 0, width: Math.max((headingWidth + extent.width) * zoom, width), height: scrollHeight });
    setBox(viewport, { x: 0, y: 0, width, height });
    content.style.scale = String(zoom);
    scroller.scrollTo(scrollX * zoom, scrollY / verticalRatio);
    drawCells();
  }

  scroller.tabIndex = 0;
  scroller.addEventListener('scroll', drawCells);
  const resizeObserver = new ResizeObserver(() => layOutGrid());
  resizeObserver.observe(scroller);

  return {
    async showSheet(sheetIndex) {
      const drawings = await sheets[sheetIndex]!.formatting?.createDrawings();
      sheet = sheets[sheetIndex]!;
      const { rowCount, columnWidths, formatting } = sheet;
      headingWidth = 18 + 7 * Math.max(2, String(rowCount).length);
      const naturalWidth = columnWidths.reduce((total, width) => total + width, 0);
      const stretch = formatting ? 1 : Math.max(1, (scroller.clientWidth - headingWidth) / naturalWidth);
      rows = createGridAxis(formatting?.rowHeights.length ?? rowCount, formatting?.rowHeights ?? ROW_HEIGHT);
      columns = createGridAxis(
        columnWidths.length,
        columnWidths.map(width => Math.floor(width * stretch)),
      );
      scroller.classList.toggle('paper', formatting !== undefined);
      drawingLayer.replaceChildren(drawings ?? '');
      extent = {
        width: Math.max(columns.length, drawings?.scrollWidth ?? 0),
        height: Math.max(rows.length, drawings?.scrollHeight ?? 0),
      };
      layOutGrid(0, 0);
    },
    getTopRow: () =>
      scroller.scrollTop === 0 ? 0 : rows.findIndex(getScrollY() + getHeaderHeight() + 2 * verticalRatio),
    scrollToCell({ row, column }, alignment) {
      const marginX =
        alignment === 'start'
          ? 0
          : Math.max(0, scroller.clientWidth / zoom - headingWidth - columns.getSize(column)) / 2;
      const marginY = alignment === 'start' ? 0 : scroller.clientHeight / zoom / 3;
      layOutGrid(columns.getOffset(column) - marginX, rows.getOffset(row) - getHeaderHeight() - marginY);
    },
    getCellBox(cell) {
      const { x, y, width, height } = getBox(findRange(cell));
      return { x: x * zoom, y: y * zoom, width: width * zoom, height: height * zoom };
    },
    findCell(viewportX, viewportY) {
      const [x, y] = [viewportX / zoom, viewportY / zoom];
      const [sheetX, sheetY] = [x - headingWidth + getScrollX(), y - HEADING_HEIGHT + getScrollY()];
      if (x < headingWidth || y < HEADING_HEIGHT || sheetX > columns.length || sheetY > rows.length) return null;
      const headerRow = sheet.headerRows.find(row => y >= getRowTop(row) && y < getRowTop(row) + rows.getSize(row));
      return findRange({ row: headerRow ?? rows.findIndex(sheetY), column: columns.findIndex(sheetX) });
    },
    zoomBy(factor, focalX, focalY) {
      const [sheetX, sheetY] = [getScrollX() + focalX / zoom, getScrollY() + focalY / zoom];
      zoom = clampNumber(zoom * factor, MIN_SHEET_ZOOM, MAX_SHEET_ZOOM);
      layOutGrid(sheetX - focalX / zoom, sheetY - focalY / zoom);
    },
    destroy: () => resizeObserver.disconnect(),
  };
}

export function createGridModel(sheets: GridSheet[]): DocumentModel {
  return createSheetModel(sheets, (container, onMove) => createGridSurface(sheets, container, onMove));
}
