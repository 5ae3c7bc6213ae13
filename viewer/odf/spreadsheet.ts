import { DocumentError } from '../errors';
import type { CellAddress, MergedRange } from '../tables/types';
import { replaceSymbols } from '../text/symbols';
import { listTableParts, readCount } from './xml';

const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const MAX_CELL_COUNT = 20_000_000;
/** A longer run of empty cells or rows at the end only pads the sheet to its full size. */
const MAX_TRAILING_RUN_LENGTH = 32;

/** A `table:table` with its repetitions expanded. Repeated rows and cells share their objects. */
export interface OdfTable {
  name: string;
  element: Element;
  rows: { element: Element; cells: Element[] }[];
  mergedRanges: MergedRange[];
  /** The cells in which shapes are anchored. */
  anchorCells: CellAddress[];
}

export function expandRepetitions<Item>(
  elements: Element[],
  part: 'rows' | 'columns',
  createItem: (element: Element, index: number) => Item,
): Item[] {
  const lastContentIndex = elements.findLastIndex(element => element.querySelector('p, frame, custom-shape'));
  const items: Item[] = [];
  for (const [index, element] of elements.entries()) {
    const count = readCount(element, `table:number-${part}-repeated`);
    if (index > lastContentIndex && count > MAX_TRAILING_RUN_LENGTH) break;
    const start = items.length;
    items.length = Math.min(start + count, part === 'rows' ? MAX_ROW_COUNT : MAX_COLUMN_COUNT);
    items.fill(createItem(element, start), start);
  }
  return items;
}

export function readTable(table: Element): OdfTable {
  const mergedRanges: MergedRange[] = [];
  const anchorCells: CellAddress[] = [];
  let cellCount = 0;
  const rows = expandRepetitions(listTableParts(table, 'row'), 'rows', (element, row) => {
    const cells = expandRepetitions([...element.children], 'columns', (cell, column) => {
      const [rowSpan, columnSpan] = [
        readCount(cell, 'table:number-rows-spanned'),
        readCount(cell, 'table:number-columns-spanned'),
      ];
      if (rowSpan * columnSpan > 1) mergedRanges.push({ row, column, rowSpan, columnSpan });
      if ([cell.firstElementChild?.prefix, cell.lastElementChild?.prefix].includes('draw'))
        anchorCells.push({ row, column });
      return cell;
    });
    cellCount += cells.length;
    if (cellCount > MAX_CELL_COUNT) throw new DocumentError('expandsTooLarge', `sheet exceeds ${MAX_CELL_COUNT} cells`);
    return { element, cells };
  });
  return { name: table.getAttribute('table:name') ?? '', element: table, rows, mergedRanges, anchorCells };
}

function getInlineText(node: Node): string {
  if (!(node instanceof Element)) return replaceSymbols(node.textContent ?? '');
  if (node.tagName === 'text:line-break') return '\n';
  return /^text:(?:s|tab)$/.test(node.tagName) ? ' ' : Array.from(node.childNodes, getInlineText).join('');
}

/** Returns the value as the authoring application formatted it. */
export function getCellText(cell?: Element): string {
  const paragraphs = [...(cell?.children ?? [])].filter(child => child.prefix === 'text');
  if (paragraphs.length > 0) return paragraphs.map(getInlineText).join('\n');
  return (
    cell?.getAttribute('office:value') ??
    cell?.getAttribute('office:date-value') ??
    cell?.getAttribute('office:string-value') ??
    ''
  );
}
