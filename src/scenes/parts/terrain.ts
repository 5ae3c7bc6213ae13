import { createPolygon, createSpline, type Geometry, type Point } from '../lottie/geometry';
import { createVerticalGradient, drawFill, type Shape } from '../lottie/shapes';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';

/** The y of a skyline at `x`. */
export type Profile = (x: number) => number;

/** Rolling ground around the height `y`. */
export function createHillProfile(stage: Stage, y: number, amplitude: number, wavelength = 500): Profile {
  const phases = createSeries(3, () => stage.pickNumber(0, 7));
  return x =>
    phases.reduce(
      (sum, phase, octave) =>
        sum + (Math.sin((x / wavelength) * 6.28 * 1.9 ** octave + phase) * amplitude) / 2.6 ** octave,
      y,
    );
}

export function sampleProfile({ left, width }: Stage, getY: Profile, step = 30): Point[] {
  return createSeries(Math.ceil(width / step) + 2, fraction => {
    const x = left - 20 + fraction * (width + 40);
    return [x, getY(x)];
  });
}

/** Midpoint displacement: each of `depth` passes splits every edge and offsets it by up to `roughness` of its length. */
export function roughenPoints(stage: Stage, points: Point[], depth: number, roughness = 0.14): Point[] {
  if (depth === 0) return points;
  const splitPoints = points.flatMap((point, index): Point[] => {
    const next = points[index + 1];
    if (!next) return [point];
    const offset = stage.pickNumber(-roughness, roughness);
    const deltaX = next[0] - point[0];
    const deltaY = next[1] - point[1];
    return [point, [point[0] + deltaX / 2 - deltaY * offset, point[1] + deltaY / 2 + deltaX * offset]];
  });
  return roughenPoints(stage, splitPoints, depth - 1, roughness);
}

/** Closes a left-to-right `skyline` at `bottom`. The outline is clockwise. */
export function createLand(skyline: Point[], bottom = STAGE_HEIGHT, isSmooth = false): Geometry {
  const [start, end] = [skyline[0], skyline.at(-1)] as [Point, Point];
  const base: Point[] = [
    [end[0], bottom],
    [start[0], bottom],
  ];
  if (!isSmooth) return createPolygon([...skyline, ...base]);
  return createSpline([start, ...skyline, end, ...base.flatMap(corner => [corner, corner])]);
}

/** Fills the ground below `getY`, together with `features` such as trees, with a gradient that ends at `bottom`. */
export function drawHill(stage: Stage, getY: Profile, bottom: number, stops: string, features: Geometry[] = []): Shape {
  const skyline = sampleProfile(stage, getY);
  const top = Math.min(...skyline.map(([, y]) => y));
  return drawFill([createLand(skyline, bottom, true), ...features], createVerticalGradient(top, bottom, stops));
}

/** A rocky range whose summits reach `top` and whose passes lie `relief` lower. */
export function drawRidge(stage: Stage, top: number, relief: number, bottom: number, stops: string): Shape {
  let isSummit = stage.pickNumber(0, 1) < 0.5;
  const getY = (): number => {
    isSummit = !isSummit;
    return top + relief * (stage.pickNumber(0, 0.6) + (isSummit ? 0 : 0.4));
  };
  const corners = sampleProfile(stage, getY, 45 + relief).map(([x, y]): Point => [x + stage.pickNumber(-18, 18), y]);
  return drawFill(createLand(roughenPoints(stage, corners, 4), bottom), createVerticalGradient(top, bottom, stops));
}

/** A mountain lit from the left. */
export function drawPeak(stage: Stage, summit: Point, bottom: number, shadeStops: string, lightStops: string): Shape[] {
  const [x, y] = summit;
  const height = bottom - y;
  const createSlope = (start: Point, endX: number, roughness: number, depth = 5): Point[] =>
    roughenPoints(stage, [start, [endX, bottom]], depth, roughness);
  const leftSlope = createSlope(summit, x - height * 1.45, 0.11);
  const rightSlope = createSlope(summit, x + height * 1.45, 0.11);
  const spine = createSlope(summit, x - height * 0.15, 0.3, 4);
  const createSpurs = (slope: Point[], direction: number): Geometry[] =>
    slope
      .filter((_, index) => index % 6 === 4)
      .map(start => {
        const reach = (bottom - start[1]) * direction;
        return createPolygon([
          ...createSlope(start, start[0] + reach * 0.25, 0.22, 3),
          ...createSlope(start, start[0] + reach * 0.55, 0.16, 3).reverse(),
        ]);
      });
  const shade = createVerticalGradient(y, bottom, shadeStops);
  const light = createVerticalGradient(y, bottom, lightStops);
  return [
    drawFill(createPolygon([...leftSlope.toReversed(), ...rightSlope]), shade),
    drawFill(createPolygon([...leftSlope.toReversed(), ...spine]), light),
    drawFill(createSpurs(leftSlope, -1), shade, 55),
    drawFill(createSpurs(rightSlope, 1), light, 25),
  ];
}

/** Slabs of rock that hang from every fourth point of `skyline` toward `bottom`. */
export function createRockFacets(stage: Stage, skyline: Point[], bottom: number): Geometry[] {
  return skyline
    .filter((_, index) => index % 4 === 0)
    .map(([x, y]) => {
      const height = (bottom - y) * stage.pickNumber(0.5, 0.95);
      const top: Point = [x + 3, y + 4];
      return createPolygon(
        roughenPoints(
          stage,
          [top, [x + 6 + height * 0.09, y + height * 0.3], [x - height * 0.06, y + height], top],
          3,
          0.1,
        ),
      );
    });
}
