import { createElement, setBox } from '../dom';
import { createOdfContext, loadDeferredContent, type OdfContext } from '../odf/context';
import { FLEX_ALIGNMENTS, getBoxCss, getTextCss, type Css } from '../odf/css';
import { readOdfPackage, readSettings } from '../odf/package';
import { createAnchoredShape, createShapes } from '../odf/shapes';
import { getCellText, readTable, type OdfTable } from '../odf/spreadsheet';
import type { Style } from '../odf/styles';
import { findChild, listTableParts, parseLength, readCount } from '../odf/xml';
import type { GridSheet } from '../tables/types';
import type { Renderer } from '../types';
import { accumulateSizes, memoizeByKey } from '../utilities';
import { createGridModel } from '../views/gridSurface';
import { renderWorkbook } from './table';

/** A larger content.xml would block the page while it is parsed, so a worker reads only its values. */
const MAX_STYLED_CONTENT_BYTES = 12_000_000;
const DEFAULT_SIZES = { row: 17, column: 85 };
/** Empty cells fill the screen around a small sheet. */
const MIN_ROW_COUNT = 60;
const MIN_COLUMN_COUNT = 12;
/** More frozen rows would leave no room to scroll on a phone. */
const MAX_FROZEN_ROW_COUNT = 6;
const FROZEN_SPLIT_MODE = '2';

const getStyleCss = memoizeByKey((style: Style): Css => {
  const cell = style['table-cell'];
  const visibleBoxCss = Object.entries(getBoxCss(cell)).filter(
    ([, value]) => value !== 'none' && value !== 'transparent',
  );
  return {
    ...getTextCss(style.text),
    ...(cell['background-color']?.startsWith('#') && { 'border-color': cell['background-color'] }),
    ...Object.fromEntries(visibleBoxCss),
    ...(style.paragraph['text-align'] && { 'text-align': style.paragraph['text-align'] }),
    'align-items': `safe ${FLEX_ALIGNMENTS.get(cell['vertical-align']) ?? 'flex-end'}`,
    'white-space': cell['wrap-option'] === 'wrap' ? 'pre-wrap' : 'pre',
  };
});

function getSize(element: Element | undefined, part: 'row' | 'column', { styles }: OdfContext): number {
  if (/collapse|filter/.test(element?.getAttribute('table:visibility') ?? '')) return 0;
  const properties = styles.getStyle(`table-${part}`, element?.getAttribute('table:style-name'))[`table-${part}`];
  return Math.ceil(parseLength(properties['row-height'] ?? properties['column-width']) ?? DEFAULT_SIZES[part]);
}

function createSheet(table: OdfTable, frozenRowCount: number, context: OdfContext): GridSheet {
  const { name, element, rows, mergedRanges, anchorCells } = table;
  const columnCount = rows.reduce((maximum, { cells }) => Math.max(maximum, cells.length), MIN_COLUMN_COUNT);
  const columns = listTableParts(element, 'column').flatMap(column =>
    Array<Element>(Math.min(readCount(column, 'table:number-columns-repeated'), columnCount)).fill(column),
  );
  const columnWidths = Array.from({ length: columnCount }, (_, index) => getSize(columns[index], 'column', context));
  const rowHeights = Array.from({ length: Math.max(rows.length, MIN_ROW_COUNT) }, (_, index) =>
    getSize(rows[index]?.element, 'row', context),
  );
  return {
    name,
    columnWidths,
    rowCount: rows.findLastIndex(({ cells }) => cells.some(getCellText)) + 1,
    headerRows: Array.from(
      { length: frozenRowCount <= MAX_FROZEN_ROW_COUNT ? frozenRowCount : 0 },
      (_, index) => index,
    ),
    getRow: memoizeByKey((rowIndex: number) => rows[rowIndex]?.cells.map(getCellText) ?? [], 1000),
    formatting: {
      rowHeights,
      mergedRanges,
      getCellStyle({ row, column }) {
        const cell = rows[row]?.cells[column];
        const styleName =
          cell?.getAttribute('table:style-name') ??
          rows[row]?.element.getAttribute('table:default-cell-style-name') ??
          (cell && columns[column]?.getAttribute('table:default-cell-style-name'));
        const isText = (cell?.getAttribute('office:value-type') ?? 'string') === 'string';
        return {
          'text-align': isText ? 'left' : 'right',
          ...getStyleCss(context.styles.getStyle('table-cell', styleName)),
        };
      },
      createDrawings() {
        const [columnOffsets, rowOffsets] = [accumulateSizes(columnWidths), accumulateSizes(rowHeights)];
        const cellDrawings = anchorCells.map(({ row, column }) =>
          setBox(createElement('div', 'odf-shape', ...createShapes(rows[row]?.cells[column], context)), {
            x: columnOffsets[column]!,
            y: rowOffsets[row]!,
            width: 0,
            height: 0,
          }),
        );
        return loadDeferredContent(
          createElement('div', 'odf', ...createShapes(findChild(element, 'table:shapes'), context), ...cellDrawings),
        );
      },
    },
  };
}

export const renderOds: Renderer = async (source, showPreview) => {
  const archive = await source.getArchive();
  if (archive.getSize('content.xml') > MAX_STYLED_CONTENT_BYTES) return renderWorkbook(source, showPreview);
  const { body, contentStyles } = await readOdfPackage(archive);
  const getSetting = await readSettings(archive);
  const getFrozenRowCount = ({ name }: OdfTable): number =>
    getSetting('VerticalSplitMode', name) === FROZEN_SPLIT_MODE ? Number(getSetting('VerticalSplitPosition', name)) : 0;
  const tables = [...body.children].filter(child => child.tagName === 'table:table').map(readTable);
  const context = { ...createOdfContext(archive, contentStyles, createAnchoredShape), tables };
  return createGridModel(tables.map(table => createSheet(table, getFrozenRowCount(table), context)));
};
