import {
  createEllipse,
  createPolygon,
  mirrorPoints,
  movePoint,
  ORIGIN,
  parsePoints,
  type Point,
} from '../lottie/geometry';
import { getSpreadPhase, oscillateValue, pulseOpacity, rampValue, type Timing } from '../lottie/motion';
import { drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';

/** Carries `shape` from `start` to `end` with a sideways `sway`. Both ends must be out of sight. */
export function driftShape(
  stage: Stage,
  shape: Shape | Shape[],
  start: Point,
  end: Point,
  timing: Timing,
  sway: number,
): Shape {
  const position = oscillateValue<Point>([-sway, 0], [sway, 0], stage.pickTiming(4, 8));
  return groupShapes(groupShapes(shape, { position }), { position: rampValue(start, end, timing) });
}

/** Leaves or petals that tumble down across the stage. `drawItem` receives a depth from 0 (far) to 1 (near). */
export function drawFallingItems(
  stage: Stage,
  density: number,
  wind: number,
  drawItem: (depth: number) => Shape,
): Shape[] {
  return stage.scatterPoints(density, 0, 1).map(([x, depth], index) => {
    const flippingItem = groupShapes(drawItem(depth), {
      scale: oscillateValue<Point>([100, 100], [45, 95], stage.pickTiming(8, 15)),
    });
    const item = groupShapes(flippingItem, {
      rotation: rampValue(0, stage.pickItem([-360, 360]), stage.pickTiming(2, 5)),
    });
    return driftShape(
      stage,
      item,
      [x - wind, -40],
      [x + wind, STAGE_HEIGHT + 40],
      [2 + Math.round(depth), getSpreadPhase(index)],
      12 + depth * 22,
    );
  });
}

/** A sheet of rain or snow: one tile of particles, stacked, that scrolls by `tileHeight` in each cycle. */
export function drawParticleSheet(
  stage: Stage,
  density: number,
  tileHeight: number,
  cycleCount: number,
  drawParticles: (points: Point[]) => Shape,
): Shape {
  const tile = stage.scatterPoints(density, 0, tileHeight);
  const points = createSeries(Math.ceil(STAGE_HEIGHT / tileHeight) + 2, (_, index) =>
    tile.map(([x, y]): Point => [x * 1.25, y + (index - 1.5) * tileHeight]),
  );
  return groupShapes(drawParticles(points.flat()), {
    position: rampValue<Point>(ORIGIN, [0, tileHeight], [cycleCount, 0]),
  });
}

/** `slant` is in degrees. */
export function drawRain(stage: Stage, color: string, slant: number): Shape {
  const sheets = createSeries(3, depth =>
    drawParticleSheet(stage, 78 - depth * 62, 450, 30 + depth * 30, points =>
      drawFill(
        points.map(point => createEllipse(point, 0.4 + depth * 0.35, 9 + depth * 17)),
        color,
        20 + depth * 14,
      ),
    ),
  );
  return groupShapes(sheets, { rotation: slant, position: [slant * 8, 0] });
}

/** Two rings that spread and fade. `flatness` is their height as a fraction of their width. */
export function drawRipple(position: Point, radius: number, flatness: number, color: string, timing: Timing): Shape {
  const rings = [1, 0.62].map(scale => createEllipse(ORIGIN, radius * scale, radius * scale * flatness));
  return groupShapes(drawStroke(rings, color, 1, pulseOpacity(45, timing)), {
    position,
    scale: rampValue<Point>([10, 10], [100, 100], timing),
  });
}

/** Birds in a loose V that glide around `position`. */
export function drawFlock(stage: Stage, [x, y]: Point, count: number, color: string): Shape {
  const wings = drawFill(
    createPolygon(mirrorPoints(parsePoints('0,-.6 2,-2.6 4.5,-3.8 10,-3 4.8,-2.1 2.4,-.4 .6,1.5'))),
    color,
  );
  const birds = createSeries(count, (fraction, index) =>
    groupShapes(groupShapes(wings, { scale: oscillateValue<Point>([95, 120], [105, 35], stage.pickTiming(24, 32)) }), {
      position: [index * 14 + stage.pickNumber(-5, 5), index * (index % 2 ? 5 : -7) + stage.pickNumber(-5, 5)],
      scale: 90 - fraction * 45,
      rotation: stage.pickNumber(-18, 8),
    }),
  );
  return groupShapes(birds, { position: oscillateValue<Point>([x - 50, y - 10], [x + 50, y + 10], [1, 0.25]) });
}

/** Specks of dust that wander and shimmer between `top` and `bottom`. */
export function drawMotes(stage: Stage, density: number, top: number, bottom: number, color: string): Shape[] {
  return createSeries(4, depth => {
    const motes = stage
      .scatterPoints(density * (0.4 - depth * 0.3), top, bottom)
      .map(point => createEllipse(point, 0.6 + depth * 0.8));
    return groupShapes(drawFill(motes, color, oscillateValue(20, 70, stage.pickTiming(5, 9))), {
      position: oscillateValue(
        ORIGIN,
        movePoint(ORIGIN, stage.pickNumber(0, 7), 20 + depth * 30),
        stage.pickTiming(2, 3),
      ),
    });
  });
}
