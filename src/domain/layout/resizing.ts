import { clampNumber } from '../numbers';
import { getPageRowCount, type GridShape } from './grid';
import type { GridArea } from './schemas';

export type Edge = 'left' | 'right' | 'top' | 'bottom';

interface SizeLimits {
  minW: number;
  minH: number;
  maxW: number;
  maxH: number;
}

/** Moves `edge` of `area` by `cellOffset`, which is positive to the right and downward, within `limits` and the page. */
export function moveEdge(
  shape: GridShape,
  area: GridArea,
  limits: SizeLimits,
  edge: Edge,
  cellOffset: number,
): GridArea {
  const { page, x, y, w, h } = area;
  const clampWidth = (width: number, availableCount: number): number =>
    clampNumber(width, limits.minW, Math.min(limits.maxW, availableCount));
  const clampHeight = (height: number, availableCount: number): number =>
    clampNumber(height, limits.minH, Math.min(limits.maxH, availableCount));
  switch (edge) {
    case 'right':
      return { page, x, y, w: clampWidth(w + cellOffset, shape.columnCount - x), h };
    case 'bottom':
      return { page, x, y, w, h: clampHeight(h + cellOffset, getPageRowCount(shape, page) - y) };
    case 'left': {
      const width = clampWidth(w - cellOffset, x + w);
      return { page, x: x + w - width, y, w: width, h };
    }
    case 'top': {
      const height = clampHeight(h - cellOffset, y + h);
      return { page, x, y: y + h - height, w, h: height };
    }
  }
}
