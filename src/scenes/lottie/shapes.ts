import { encodeProperty, ORIGIN, type Geometry, type Point } from './geometry';
import type { Animatable } from './motion';

/** A painted Lottie group. */
export interface Shape {
  ty: 'gr';
  it: object[];
}

interface Gradient {
  t: 1 | 2;
  s: object;
  e: object;
  g: object;
}

/** `#RRGGBB`, `#RRGGBBAA` or a gradient. */
export type Paint = string | Gradient;

/** Rotation is in degrees; scale and opacity are percentages. */
interface Transform {
  position?: Animatable<Point>;
  rotation?: Animatable<number>;
  scale?: number | Animatable<Point>;
  opacity?: Animatable<number>;
}

/** Returns channels from 0 to 1. */
export function parseColor(color: string): { rgb: number[]; alpha: number } {
  const parseChannel = (index: number): number =>
    Math.round(parseInt(color.slice(index, index + 2) || 'FF', 16) / 0.255) / 1000;
  return { rgb: [1, 3, 5].map(parseChannel), alpha: parseChannel(7) };
}

/** Reads space-separated colors, each with an optional `@offset`. Offsets default to an even distribution. */
export function parseStops(stops: string): { offset: number; color: string }[] {
  return stops.split(' ').map((stop, index, { length }) => {
    const [color = '', offset = (index / (length - 1)).toFixed(3)] = stop.split('@');
    return { offset: Number(offset), color };
  });
}

function encodeGradient(type: Gradient['t'], start: Point, end: Point, stops: string): Gradient {
  const entries = parseStops(stops).map(({ offset, color }) => ({ offset, ...parseColor(color) }));
  const values = [
    ...entries.flatMap(({ offset, rgb }) => [offset, ...rgb]),
    ...entries.flatMap(({ offset, alpha }) => [offset, alpha]),
  ];
  return {
    t: type,
    s: encodeProperty(start),
    e: encodeProperty(end),
    g: { p: entries.length, k: { a: 0, k: values } },
  };
}

export function createLinearGradient(start: Point, end: Point, stops: string): Gradient {
  return encodeGradient(1, start, end, stops);
}

export function createVerticalGradient(top: number, bottom: number, stops: string): Gradient {
  return encodeGradient(1, [0, top], [0, bottom], stops);
}

export function createRadialGradient(center: Point, radius: number, stops: string): Gradient {
  return encodeGradient(2, center, [center[0] + radius, center[1]], stops);
}

function encodeGroup(
  items: object[],
  { position = ORIGIN, rotation = 0, scale = 100, opacity = 100 }: Transform,
): Shape {
  const transform = {
    ty: 'tr',
    a: encodeProperty(ORIGIN),
    p: encodeProperty(position),
    s: encodeProperty(typeof scale === 'number' ? [scale, scale] : scale),
    r: encodeProperty(rotation),
    o: encodeProperty(opacity),
  };
  return { ty: 'gr', it: [...items, transform] };
}

function encodePaint(paint: Paint, opacity?: Animatable<number>): object {
  if (typeof paint !== 'string') return { ...paint, o: encodeProperty(opacity ?? 100) };
  const { rgb, alpha } = parseColor(paint);
  return { c: { a: 0, k: [...rgb, 1] }, o: encodeProperty(opacity ?? alpha * 100) };
}

/** `opacity` replaces the alpha of a solid color. Overlapping outlines must have the same winding direction. */
export function drawFill(geometry: Geometry | Geometry[], paint: Paint, opacity?: Animatable<number>): Shape {
  const fill = { ty: typeof paint === 'string' ? 'fl' : 'gf', ...encodePaint(paint, opacity), r: 1 };
  return encodeGroup([geometry, fill].flat(), {});
}

export function drawStroke(
  geometry: Geometry | Geometry[],
  paint: Paint,
  width: number,
  opacity?: Animatable<number>,
): Shape {
  const type = typeof paint === 'string' ? 'st' : 'gs';
  const stroke = { ty: type, ...encodePaint(paint, opacity), w: encodeProperty(width), lc: 2, lj: 2 };
  return encodeGroup([geometry, stroke].flat(), {});
}

/** `shapes` are ordered back to front. */
export function groupShapes(shapes: Shape | Shape[], transform: Transform = {}): Shape {
  return encodeGroup([shapes].flat().reverse(), transform);
}
