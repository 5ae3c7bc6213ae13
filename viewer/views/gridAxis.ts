import { accumulateSizes, findFirstIndex } from '../utilities';

/** The rows or the columns of a grid. */
export interface GridAxis {
  length: number;
  getOffset: (index: number) => number;
  getSize: (index: number, span?: number) => number;
  findIndex: (offset: number) => number;
  /** Returns the indexes between two offsets, without hidden ones. */
  listIndexes: (startOffset: number, endOffset: number) => number[];
}

/** `sizes` is the size of every item, or of each. */
export function createGridAxis(count: number, sizes: number | number[]): GridAxis {
  const offsets = typeof sizes === 'number' ? [] : accumulateSizes(sizes);
  const getOffset = (index: number): number =>
    typeof sizes === 'number' ? index * sizes : offsets[Math.min(index, sizes.length)]!;
  const getSize = (index: number, span = 1): number => getOffset(index + span) - getOffset(index);
  const findIndex = (offset: number): number => findFirstIndex(count, index => getOffset(index + 1) > offset);
  return {
    length: getOffset(count),
    getOffset,
    getSize,
    findIndex,
    listIndexes(startOffset, endOffset) {
      const firstIndex = findIndex(startOffset);
      const indexes = Array.from({ length: findIndex(endOffset) - firstIndex + 1 }, (_, index) => firstIndex + index);
      return indexes.filter(index => getSize(index) > 0);
    },
  };
}
