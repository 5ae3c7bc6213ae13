import {
  createPolygon,
  movePoint,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { createSeries, type Stage } from '../stage';
import { type Profile } from './terrain';

/** A clockwise conifer outline. Taller trees get more tiers. */
export function createPine(stage: Stage, [x, y]: Point, height: number): Geometry {
  const tierCount = Math.min(20, Math.floor(height / 6));
  const createSide = (direction: number): Point[] => [
    ...createSeries(tierCount, (_, index): Point[] => {
      const depth = ((index + stage.pickNumber(0.8, 1.3)) / tierCount) * 0.88;
      const reach = direction * height * (0.012 + depth * 0.2) * stage.pickNumber(0.7, 1.15);
      const tipY = y - height * (1 - depth);
      return [
        [x + reach, tipY + Math.abs(reach) * 0.2],
        [x + reach * 0.36, tipY],
      ];
    }).flat(),
    [x + direction * height * 0.018, y - height * 0.1],
    [x + direction * height * 0.022, y + 3],
  ];
  return createPolygon([[x, y - height], ...createSide(1), ...createSide(-1).reverse()]);
}

export function createForest(stage: Stage, getY: Profile, density: number, height: number): Geometry[] {
  return stage
    .scatterPoints(density, 0.55, 1)
    .map(([x, scale]) => createPine(stage, [x, getY(x) + height * 0.12], height * scale));
}

/** A distant forest as one saw-toothed skyline. */
export function createTreeline(stage: Stage, getY: Profile, height: number): Point[] {
  const crowns = stage.scatterPoints(1100 / height, 0.45, 1).flatMap(([x, scale]): Point[] => [
    [x - height * 0.2, getY(x) - height * 0.15],
    [x, getY(x) - height * scale],
    [x + height * 0.2, getY(x) - height * 0.1],
  ]);
  return [[stage.left, getY(stage.left)], ...crowns, [stage.right, getY(stage.right)]];
}

export function createGrass(stage: Stage, getY: Profile, density: number, height: number): Geometry[] {
  return stage.scatterPoints(density, height * 0.35, height).map(([x, length]) => {
    const y = getY(x) + 3;
    const lean = length * stage.pickNumber(-0.3, 0.45);
    const width = 0.6 + length / 50;
    return createPolygon([
      [x - width, y],
      [x + lean * 0.3 - width * 0.7, y - length * 0.58],
      [x + lean, y - length],
      [x + lean * 0.3 + width * 0.7, y - length * 0.55],
      [x + width, y],
    ]);
  });
}

interface Branch {
  start: Point;
  /** Radians, clockwise from the positive x axis. */
  angle: number;
  length: number;
  radius: number;
}

interface Tree {
  limbs: Geometry[];
  /** The ends of the outermost limbs, where foliage grows. */
  joints: Point[];
}

export function mergeTrees(trees: Tree[]): Tree {
  return { limbs: trees.flatMap(tree => tree.limbs), joints: trees.flatMap(tree => tree.joints) };
}

/** Forks `branch` `depth` times. */
export function createBranches(stage: Stage, { start, angle, length, radius }: Branch, depth: number): Tree {
  const middle = movePoint(start, angle + stage.pickNumber(-0.2, 0.2), length / 2);
  const end = movePoint(start, angle, length);
  const createEdge = (side: number): Point[] =>
    [movePoint(start, angle, -radius), middle, end].map((point, index) =>
      movePoint(point, angle + (side * Math.PI) / 2, radius * (1 - index * 0.16)),
    );
  const children = (depth > 0 ? [-1, 1] : []).map(side =>
    createBranches(
      stage,
      {
        start: end,
        angle: angle + side * stage.pickNumber(0.15, 0.65),
        length: length * stage.pickNumber(0.58, 0.88),
        radius: radius * 0.62,
      },
      depth - 1,
    ),
  );
  const limb = createPolygon([...createEdge(-1), ...createEdge(1).reverse()]);
  return mergeTrees([{ limbs: [limb], joints: depth < 2 ? [end] : [] }, ...children]);
}

/** A tree that leaves the top of the stage, with a flared base and a few rising branches. */
export function createTrunk(stage: Stage, [x, y]: Point, radius: number, branchCount: number): Tree {
  const lean = stage.pickNumber(-0.05, 0.05);
  const getX = (height: number): number => x + height * lean + Math.sin(height / 130 + x) * radius * 0.5;
  const createSide = (direction: number): Point[] =>
    [-12, 2, 18, 50, 130, 220, 310, 400, 490, 580, y + 20].map(height => [
      getX(height) + direction * radius * (1 - height / 1700 + 0.8 * Math.exp(-height / 18)),
      y - height,
    ]);
  const branches = createSeries(branchCount, (_, index) => {
    const height = y * stage.pickNumber(0.45, 0.9);
    const angle = -Math.PI / 2 + (index % 2 ? 0.8 : -0.8);
    return createBranches(
      stage,
      { start: [getX(height), y - height], angle, length: 40 + radius * 3, radius: radius * 0.3 },
      2,
    );
  });
  return mergeTrees([
    { limbs: [createPolygon([...createSide(-1), ...createSide(1).reverse()])], joints: [] },
    ...branches,
  ]);
}

/** Returns `count` points around each of `centers`, in a flattened disc of `radius`. */
export function scatterAround(stage: Stage, centers: Point[], count: number, radius: number): Point[] {
  return centers.flatMap(([x, y]) =>
    createSeries(count, (): Point => {
      const offset = movePoint(ORIGIN, stage.pickNumber(0, 6.28), radius * Math.sqrt(stage.pickNumber(0, 1)));
      return [x + offset[0], y + offset[1] * 0.65];
    }),
  );
}

const LEAF_OUTLINE = parsePoints('-1,0 -.4,-.45 .3,-.42 1.1,0 .3,.42 -.4,.45');

export function createLeaves(stage: Stage, points: Point[], size: number): Geometry[] {
  return points
    .filter(([x, y]) => Math.abs(x) < stage.right + size && y > -size)
    .map(point =>
      createPolygon(transformPoints(LEAF_OUTLINE, point, size * stage.pickNumber(0.7, 1.2), stage.pickNumber(0, 3))),
    );
}
