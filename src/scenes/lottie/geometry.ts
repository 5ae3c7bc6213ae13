import { roundValue, type Animatable } from './motion';

export type Point = readonly [x: number, y: number];

/** An outline without paint. lottie-android skips the keys that precede `ty`, so it comes first in every shape. */
export interface Geometry {
  ty: 'sh' | 'el' | 'rc';
  [property: string]: unknown;
}

export const ORIGIN: Point = [0, 0];

export function encodeProperty(value: Animatable<number> | Animatable<readonly number[]>): object {
  if (typeof value === 'number') return { a: 0, k: roundValue(value) };
  return 'k' in value ? value : { a: 0, k: value.map(roundValue) };
}

export function createEllipse(center: Point, radiusX: number, radiusY = radiusX): Geometry {
  return { ty: 'el', p: encodeProperty(center), s: encodeProperty([radiusX * 2, radiusY * 2]) };
}

export function createRectangle(left: number, top: number, width: number, height: number, radius = 0): Geometry {
  const center = [left + width / 2, top + height / 2];
  return { ty: 'rc', p: encodeProperty(center), s: encodeProperty([width, height]), r: encodeProperty(radius) };
}

function encodePath(points: Point[], tangents: Point[], isClosed: boolean): Geometry {
  const encodePoints = (list: Point[], factor = 10): Point[] =>
    list.map(point => [Math.round(point[0] * factor) / 10, Math.round(point[1] * factor) / 10]);
  const path = { c: isClosed, v: encodePoints(points), i: encodePoints(tangents, -10), o: encodePoints(tangents) };
  return { ty: 'sh', ks: { a: 0, k: path } };
}

export function createPolygon(points: Point[], isClosed = true): Geometry {
  return encodePath(
    points,
    points.map(() => ORIGIN),
    isClosed,
  );
}

/** A Catmull-Rom spline through `points`. A point that is repeated becomes a corner. */
export function createSpline(points: Point[], isClosed = true): Geometry {
  const tangents = points.map((point, index): Point => {
    const previous = points[isClosed ? (index || points.length) - 1 : index - 1] ?? point;
    const next = points[isClosed ? (index + 1) % points.length : index + 1] ?? point;
    const isCorner = [previous, next].some(neighbor => neighbor[0] === point[0] && neighbor[1] === point[1]);
    return isCorner ? ORIGIN : [(next[0] - previous[0]) / 6, (next[1] - previous[1]) / 6];
  });
  return encodePath(points, tangents, isClosed);
}

/** Reads the syntax of SVG's `points` attribute: `x,y x,y`. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => pair.split(',').map(Number) as [number, number]);
}

/** Completes the right half of an outline with its reflection in the y axis. */
export function mirrorPoints(points: Point[]): Point[] {
  return [...points, ...points.map(([x, y]): Point => [-x, y]).reverse()];
}

/** Scales `points`, rotates them by `angle` radians, then translates them by `offset`. */
export function transformPoints(points: Point[], offset: Point, scale = 1, angle = 0): Point[] {
  const cosine = Math.cos(angle) * scale;
  const sine = Math.sin(angle) * scale;
  return points.map(point => [
    offset[0] + point[0] * cosine - point[1] * sine,
    offset[1] + point[0] * sine + point[1] * cosine,
  ]);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}
