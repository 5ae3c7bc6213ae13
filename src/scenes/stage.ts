import type { Point } from './lottie/geometry';
import type { Timing } from './lottie/motion';

export const STAGE_HEIGHT = 900;
export const PORTRAIT_STAGE_WIDTH = 450;
const MAX_STAGE_WIDTH = 1500;
const MAX_PORTRAIT_ASPECT_RATIO = 0.6;

/** A scene's coordinate space and seeded random source. x is 0 at the center; y is 0 at the top. */
export interface Stage {
  width: number;
  left: number;
  right: number;
  pickNumber: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickTiming: (minCycleCount: number, maxCycleCount?: number) => Timing;
  /** Returns random points between `top` and `bottom`, left to right: `density` of them per portrait width. */
  scatterPoints: (density: number, top: number, bottom: number) => Point[];
}

/** Phones share one width, which is cropped slightly. A wider window gets a wider stage. */
export function getStageWidth(aspectRatio: number): number {
  if (aspectRatio <= MAX_PORTRAIT_ASPECT_RATIO) return PORTRAIT_STAGE_WIDTH;
  return Math.min(MAX_STAGE_WIDTH, Math.ceil((aspectRatio * STAGE_HEIGHT) / 150) * 150);
}

/** Calls `createItem` `count` times, with `fraction` ascending from 0 to 1. */
export function createSeries<Item>(count: number, createItem: (fraction: number, index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index / Math.max(1, count - 1), index));
}

export function createStage(width: number): Stage {
  let seed = 20_240_310;
  // The Park-Miller generator.
  const pickNumber = (min: number, max: number): number => {
    seed = (seed * 48_271) % 2_147_483_647;
    return min + ((max - min) * seed) / 2_147_483_647;
  };
  return {
    width,
    left: -width / 2,
    right: width / 2,
    pickNumber,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(pickNumber(0, items.length))] as Item,
    pickTiming: (min, max = min) => [Math.floor(pickNumber(min, max + 1)), pickNumber(0, 1)],
    scatterPoints(density, top, bottom) {
      const count = Math.round((density * width) / PORTRAIT_STAGE_WIDTH);
      return createSeries(count, (_, index) => [
        ((index + pickNumber(0, 1)) / count - 0.5) * width,
        pickNumber(top, bottom),
      ]);
    },
  };
}
