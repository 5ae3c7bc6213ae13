import { clampNumber, memoizeByKey } from '../utilities';
import type { BlockEncoder } from './blockEncoder';
import { findCommonLength } from './csv';
import { ROWS_PER_BLOCK, type GridSheet } from './types';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 20;
const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 260;
const MAX_TITLE_ROW_COUNT = 20;

/** Rows as UTF-8 JSON in blocks of `ROWS_PER_BLOCK`: a fraction of the memory of arrays, and transferable. */
export interface PackedSheet {
  name: string;
  rowCount: number;
  columnLengths: number[];
  blocks: Uint8Array<ArrayBuffer>[];
}

export class SheetPacker {
  private readonly name: string;
  private readonly encoder: BlockEncoder;
  private readonly blocks: PackedSheet['blocks'] = [];
  private readonly columnLengths: number[] = [];
  private pendingRows: string[][] = [];
  private addedRowCount = 0;
  private rowCount = 0;

  constructor(name: string, encoder: BlockEncoder) {
    this.name = name;
    this.encoder = encoder;
  }

  addRow(row: string[]): void {
    this.pendingRows.push(row);
    this.addedRowCount++;
    for (let column = 0; column < row.length; column++) {
      const { length } = row[column]!;
      if (length > 0) this.rowCount = this.addedRowCount;
      if (length > (this.columnLengths[column] ?? 0)) this.columnLengths[column] = length;
    }
    if (this.pendingRows.length < ROWS_PER_BLOCK) return;
    this.blocks.push(this.encoder.encodeRows(this.pendingRows));
    this.pendingRows = [];
  }

  /** Omits the empty rows and columns at the end. */
  getSheet(): PackedSheet {
    const { name, rowCount, columnLengths } = this;
    return { name, rowCount, columnLengths, blocks: [...this.blocks, this.encoder.encodeRows(this.pendingRows)] };
  }
}

/** The header is the first row that is about as full as a typical one. Rows above it are titles. */
function findHeaderRow(rows: string[][]): number {
  const valueCounts = rows.map(row => row.filter(value => value !== '').length);
  const { length } = findCommonLength(valueCounts);
  return Math.max(
    0,
    valueCounts.slice(0, MAX_TITLE_ROW_COUNT).findIndex(count => count >= length * 0.7),
  );
}

export function unpackSheet({ name, rowCount, columnLengths, blocks }: PackedSheet): GridSheet {
  const getBlock = memoizeByKey(
    (blockIndex: number) => JSON.parse(new TextDecoder().decode(blocks[blockIndex]) || '[]') as string[][],
    8,
  );
  return {
    name,
    rowCount,
    getRow: rowIndex => getBlock(Math.floor(rowIndex / ROWS_PER_BLOCK))[rowIndex % ROWS_PER_BLOCK] ?? [],
    headerRows: [findHeaderRow(getBlock(0))],
    columnWidths: Array.from(columnLengths, (length = 0) =>
      clampNumber(length * CHARACTER_WIDTH + CELL_PADDING, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
    ),
  };
}
