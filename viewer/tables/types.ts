import type { Box } from '../dom';

export const ROWS_PER_BLOCK = 200;

/** Indexes start at 0. */
export interface CellAddress {
  row: number;
  column: number;
}

export interface Sheet {
  name: string;
  rowCount: number;
  /** The formatted values of a row. The array may be short or sparse. */
  getRow: (rowIndex: number) => string[];
}

export interface TableOutput {
  /** Returns the function that appends a row to the new sheet. */
  addSheet: (name: string) => (row: string[]) => void;
  /** `progress` runs from 0 to about 1. */
  reportProgress: (progress: number) => void;
  /** Allows the first `byteCount` bytes of the file to be overwritten. */
  releaseBytes: (byteCount: number) => void;
}

/** Parses a file, and writes its formatted values to `output`. */
export type TableReader = (bytes: Uint8Array, locale: string, output: TableOutput) => Promise<void> | void;

export interface MergedRange extends CellAddress {
  rowSpan: number;
  columnSpan: number;
}

export interface GridSheet extends Sheet {
  columnWidths: number[];
  /** Rows that stay at the top once they have been scrolled past. */
  headerRows: number[];
  /** The author's formatting. Without it the sheet is drawn in the app's theme. */
  formatting?: {
    rowHeights: number[];
    mergedRanges: MergedRange[];
    /** Returns CSS values by property name. */
    getCellStyle: (cell: CellAddress) => Partial<Record<string, string>>;
    /** Pictures and charts, positioned from the corner of the first cell. */
    createDrawings: () => Promise<HTMLElement>;
  };
}

/** Draws one sheet at a time. Coordinates are those of the viewport. */
export interface SheetSurface {
  showSheet: (sheetIndex: number) => Promise<void>;
  getTopRow: () => number;
  scrollToCell: (cell: CellAddress, alignment: 'start' | 'center') => Promise<void> | void;
  getCellBox: (cell: CellAddress) => Box | null;
  findCell: (x: number, y: number) => CellAddress | null;
  zoomBy: (factor: number, focalX: number, focalY: number) => void;
  destroy: () => void;
}
