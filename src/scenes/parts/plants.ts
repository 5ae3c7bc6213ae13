import { createPolygon, movePoint, type Geometry, type Point } from '../lottie/geometry';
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
    [x + direction * height * 0.03, y + 3],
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

export interface Branch {
  start: Point;
  /** Radians, clockwise from the positive x axis. */
  angle: number;
  length: number;
  radius: number;
}

/** Forks `branch` `depth` times. `joints` are the ends of the two outermost generations, where foliage grows. */
export function createBranches(
  stage: Stage,
  { start, angle, length, radius }: Branch,
  depth: number,
): { limbs: Geometry[]; joints: Point[] } {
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
  return {
    limbs: [createPolygon([...createEdge(-1), ...createEdge(1).reverse()]), ...children.flatMap(child => child.limbs)],
    joints: [...(depth < 2 ? [end] : []), ...children.flatMap(child => child.joints)],
  };
}
