import { computeArea, isValidQuad, type Point, type Quad, type Size } from './geometry';

const MIN_PAGE_AREA = 0.08;
/** The largest relative difference between the area of a page's pixels and that of its quad. */
const MAX_AREA_ERROR = 0.3;
const CORNER_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Otsu's method: returns the level with the greatest variance between the darker and the lighter pixels. */
function findThreshold(levels: Uint8Array): number {
  const histogram = new Array<number>(256).fill(0);
  levels.forEach(level => histogram[level]!++);
  const totalSum = histogram.reduce((sum, count, level) => sum + count * level, 0);
  let best = { threshold: 255, variance: 0 };
  let darkCount = 0;
  let darkSum = 0;
  histogram.forEach((count, level) => {
    darkCount += count;
    darkSum += count * level;
    const lightCount = levels.length - darkCount;
    const variance = darkCount * lightCount * (darkSum / darkCount - (totalSum - darkSum) / lightCount) ** 2;
    if (variance > best.variance) best = { threshold: level, variance };
  });
  return best.threshold;
}

/** Returns the pixel indexes of the largest 4-connected light region. */
function findLargestRegion(levels: Uint8Array, width: number): number[] {
  const threshold = findThreshold(levels);
  const unvisitedMask = levels.map(level => Number(level > threshold));
  let largestRegion: number[] = [];
  let region: number[] = [];

  function visitPixel(index: number): void {
    if (unvisitedMask[index] !== 1) return;
    unvisitedMask[index] = 0;
    region.push(index);
  }

  for (let seedIndex = unvisitedMask.indexOf(1); seedIndex >= 0; seedIndex = unvisitedMask.indexOf(1, seedIndex)) {
    region = [];
    visitPixel(seedIndex);
    for (const index of region) {
      if (index % width > 0) visitPixel(index - 1);
      if (index % width < width - 1) visitPixel(index + 1);
      visitPixel(index - width);
      visitPixel(index + width);
    }
    if (region.length > largestRegion.length) largestRegion = region;
  }
  return largestRegion;
}

/** Finds a light page on a darker background in a small grayscale image. Returns `null` if there is none. */
export function detectPage(levels: Uint8Array, { width, height }: Size): Quad | null {
  const pixels = findLargestRegion(levels, width).map((index): Point => ({
    x: index % width,
    y: Math.floor(index / width),
  }));
  const area = pixels.length / levels.length;
  if (area < MIN_PAGE_AREA) return null;
  const quad = CORNER_DIRECTIONS.map(([signX, signY]) => {
    const { x, y } = pixels.reduce((best, pixel) =>
      signX * (pixel.x - best.x) + signY * (pixel.y - best.y) > 0 ? pixel : best,
    );
    // The inner corner of the pixel keeps the background out of the page's edges.
    return { x: (x + 0.5 - signX / 2) / width, y: (y + 0.5 - signY / 2) / height };
  }) as Quad;
  return isValidQuad(quad) && Math.abs(area / computeArea(quad) - 1) <= MAX_AREA_ERROR ? quad : null;
}
