import { createElement, setBox } from '../dom';
import { postToHost } from '../host';
import { formatCellReference } from '../tables/cellReference';
import { ROWS_PER_BLOCK, type CellAddress, type Sheet, type SheetSurface } from '../tables/types';
import { countNonWhitespace } from '../text/documentText';
import type { DocumentModel, DocumentView, HighlightKind, TextRange } from '../types';
import { memoizeByKey } from '../utilities';
import { HIGHLIGHT_COLORS } from './highlightStyles';
import { addPinchGesture } from './pinchGesture';

export const MIN_SHEET_ZOOM = 0.4;
export const MAX_SHEET_ZOOM = 3;
/** The initial zoom of a sheet that was designed on a computer. */
export const STYLED_SHEET_ZOOM = 0.85;
/** A cell that is nearer than this to an edge may be under a heading or the position indicator. */
const REVEAL_MARGIN = 56;

type SurfaceFactory = (container: HTMLElement, onMove: () => void) => SheetSurface;

/** `ROWS_PER_BLOCK` rows of one sheet. */
interface RowSection {
  sheetIndex: number;
  firstRow: number;
}

function listRows(sheets: Sheet[], { sheetIndex, firstRow }: RowSection): string[][] {
  const { rowCount, getRow } = sheets[sheetIndex]!;
  return Array.from({ length: Math.min(ROWS_PER_BLOCK, rowCount - firstRow) }, (_, index) => getRow(firstRow + index));
}

function createSheetView(
  sheets: Sheet[],
  sections: RowSection[],
  createSurface: SurfaceFactory,
  container: HTMLElement,
  onMove: () => void,
): DocumentView {
  const highlights = new Map<HighlightKind, TextRange[]>();
  const highlightLayer = createElement('div', 'layer cell-highlights');
  let currentSheetIndex = -1;
  let selectedCell: CellAddress | null = null;
  const surface = createSurface(container, () => {
    paintHighlights();
    onMove();
  });

  const listCells = memoizeByKey((sectionIndex: number) => {
    const section = sections[sectionIndex]!;
    let end = 0;
    return listRows(sheets, section).flatMap((values, index) =>
      values.map((value, column) => ({
        row: section.firstRow + index,
        column,
        start: end,
        end: (end += countNonWhitespace(value)),
      })),
    );
  }, 4);

  function findCells({ sectionIndex, start, end }: TextRange): CellAddress[] {
    return listCells(sectionIndex).filter(cell => cell.end > start && cell.start < end);
  }

  function getTopSectionIndex(): number {
    const topRow = surface.getTopRow();
    return Math.max(
      0,
      sections.findLastIndex(({ sheetIndex, firstRow }) => sheetIndex === currentSheetIndex && firstRow <= topRow),
    );
  }

  function paintHighlights(): void {
    const marks: HTMLElement[] = [];
    const addMark = (cell: CellAddress, style: Partial<CSSStyleDeclaration>): void => {
      const box = surface.getCellBox(cell);
      if (!box || box.y < 0 || box.y > innerHeight) return;
      marks.push(setBox(createElement('div'), box));
      Object.assign(marks.at(-1)!.style, style);
    };
    for (const [kind, ranges] of highlights) {
      const topSectionIndex = getTopSectionIndex();
      const isNearby = ({ sectionIndex }: TextRange): boolean =>
        sections[sectionIndex]?.sheetIndex === currentSheetIndex && [0, 1].includes(sectionIndex - topSectionIndex);
      for (const cell of new Set(ranges.filter(isNearby).flatMap(findCells)))
        addMark(cell, { background: HIGHLIGHT_COLORS[kind] });
    }
    if (selectedCell) addMark(selectedCell, { boxShadow: 'inset 0 0 0 2px #0A68F0' });
    highlightLayer.replaceChildren(...marks);
  }

  function selectCell(cell: CellAddress | null): void {
    selectedCell = cell;
    const text = (cell && sheets[currentSheetIndex]?.getRow(cell.row)[cell.column]) ?? '';
    postToHost({ type: 'cellSelected', reference: cell ? formatCellReference(cell) : '', text });
    paintHighlights();
  }

  async function showSheet(sheetIndex: number): Promise<void> {
    if (sheetIndex === currentSheetIndex) return;
    if (selectedCell) selectCell(null);
    currentSheetIndex = sheetIndex;
    await surface.showSheet(sheetIndex);
  }

  container.append(highlightLayer);
  container.addEventListener('click', ({ clientX, clientY }) => selectCell(surface.findCell(clientX, clientY)));
  addPinchGesture(container, { onChange: surface.zoomBy });

  return {
    destroy: surface.destroy,
    getPosition() {
      const sectionIndex = getTopSectionIndex();
      return { sectionIndex, fraction: (surface.getTopRow() - sections[sectionIndex]!.firstRow) / ROWS_PER_BLOCK };
    },
    async setPosition({ sectionIndex, fraction }) {
      const { sheetIndex, firstRow } = sections[sectionIndex]!;
      await showSheet(sheetIndex);
      await surface.scrollToCell({ row: firstRow + Math.round(fraction * ROWS_PER_BLOCK), column: 0 }, 'start');
    },
    navigation: {
      getIndicator() {
        const sheetIndex = Math.max(0, currentSheetIndex);
        const count = sheets[sheetIndex]!.rowCount;
        return { unit: 'row', number: Math.min(surface.getTopRow() + 1, count), count, sheetIndex };
      },
      goToNumber: async number => surface.scrollToCell({ row: number - 1, column: 0 }, 'start'),
      getFirstVisiblePoint() {
        const [sectionIndex, topRow] = [getTopSectionIndex(), surface.getTopRow()];
        return { sectionIndex, start: listCells(sectionIndex).find(({ row }) => row >= topRow)?.start ?? 0 };
      },
      setHighlights(kind, ranges) {
        highlights.set(kind, ranges);
        paintHighlights();
      },
      async revealRange(range) {
        await showSheet(sections[range.sectionIndex]!.sheetIndex);
        const cell = findCells(range)[0]!;
        const box = surface.getCellBox(cell);
        const isVisible =
          box &&
          Math.min(box.x, box.y, innerHeight - box.y - box.height) >= REVEAL_MARGIN &&
          box.x + box.width <= innerWidth;
        if (!isVisible) await surface.scrollToCell(cell, 'center');
        paintHighlights();
      },
    },
  };
}

export function createSheetModel(sheets: Sheet[], createSurface: SurfaceFactory): DocumentModel {
  if (sheets.length === 0) throw new Error('workbook has no sheets');
  const sections = sheets.flatMap(({ rowCount }, sheetIndex) =>
    Array.from({ length: Math.ceil(rowCount / ROWS_PER_BLOCK) || 1 }, (_, index) => ({
      sheetIndex,
      firstRow: index * ROWS_PER_BLOCK,
    })),
  );
  return {
    layout: 'sheets',
    sectionCount: sections.length,
    getParagraphs: sectionIndex =>
      listRows(sheets, sections[sectionIndex]!)
        .map(values => ({ text: values.join('\t').trimEnd() }))
        .filter(({ text }) => text !== ''),
    getOutline: () =>
      sections.flatMap(({ sheetIndex, firstRow }, sectionIndex) =>
        firstRow === 0 ? { title: sheets[sheetIndex]!.name, level: 0, position: { sectionIndex, fraction: 0 } } : [],
      ),
    createView: (container, onMove) => createSheetView(sheets, sections, createSurface, container, onMove),
  };
}
