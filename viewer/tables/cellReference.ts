import type { CellAddress } from './types';

export function formatColumnName(column: number): string {
  return (column >= 26 ? formatColumnName(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));
}

export function formatCellReference({ row, column }: CellAddress): string {
  return formatColumnName(column) + (row + 1);
}

/** Reads the reference at the end of `text`, such as `$B$4` in `Sheet1.$B$4`. */
export function parseCellReference(text: string): CellAddress | null {
  const [, letters, digits] = /([A-Z]{1,3})\$?(\d+)$/.exec(text) ?? [];
  if (!letters) return null;
  return {
    row: Number(digits) - 1,
    column: [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0) - 1,
  };
}
