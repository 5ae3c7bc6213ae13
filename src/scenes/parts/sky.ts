import {
  createEllipse,
  createRectangle,
  createSpline,
  movePoint,
  ORIGIN,
  parsePoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue, type Animatable } from '../lottie/motion';
import { createRadialGradient, createVerticalGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { createSeries, type Stage } from '../stage';

/** A full-width vertical gradient: a sky, haze or shadow. */
export function drawBand({ left, width }: Stage, top: number, bottom: number, stops: string): Shape {
  return drawFill(createRectangle(left, top, width, bottom - top), createVerticalGradient(top, bottom, stops));
}

export function drawGlow(center: Point, radius: number, color: string, opacity?: Animatable<number>): Shape {
  const stops = `${color} ${color}8C@.18 ${color}38@.42 ${color}0F@.7 ${color}00`;
  return drawFill(createEllipse(center, radius), createRadialGradient(center, radius, stops), opacity);
}

/** A glow stretched to `radiusX` and `radiusY`. */
export function drawOvalGlow(
  position: Point,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity?: Animatable<number>,
): Shape {
  return groupShapes(drawGlow(ORIGIN, 100, color, opacity), { position, scale: [radiusX, radiusY] });
}

/** Six groups of stars, from many faint ones to a few bright ones. Each group twinkles as one. */
export function drawStars(stage: Stage, density: number, bottom: number): Shape[] {
  return createSeries(6, (magnitude, index) =>
    drawFill(
      stage
        .scatterPoints(density * (0.3 - magnitude * 0.26), 0, 1)
        .map(([x, depth]) => createEllipse([x, depth * bottom], (0.5 + magnitude * 0.65) * (1 - depth ** 4 * 0.5))),
      ['#FFFFFF', '#BFD8FF', '#FFE8CC'][index % 3] ?? '',
      oscillateValue(30 + magnitude * 20, 70 + magnitude * 30, stage.pickTiming(7, 13)),
    ),
  );
}

/** A star with a halo and diffraction spikes. */
export function drawBrightStar(stage: Stage, position: Point, radius: number, color: string): Shape {
  const spikes = [createEllipse(ORIGIN, radius, 0.45), createEllipse(ORIGIN, 0.45, radius)];
  return groupShapes(
    [
      drawGlow(ORIGIN, radius, color, 75),
      drawFill(spikes, createRadialGradient(ORIGIN, radius, `#FFFFFF ${color}55@.35 ${color}00`)),
      drawFill(createEllipse(ORIGIN, 0.6 + radius / 20), '#FFFFFF'),
    ],
    { position, scale: oscillateValue<Point>([78, 78], [110, 110], stage.pickTiming(6, 11)) },
  );
}

export function drawCrescent(position: Point, radius: number, color: string): Shape {
  const outline = parsePoints(
    '0,-10 0,-10 5,-8.7 8.7,-5 10,0 8.7,5 5,8.7 0,10 0,10 3.5,7.8 5.8,4.2 6.5,0 5.8,-4.2 3.5,-7.8',
  );
  return groupShapes(
    [
      drawGlow([4, 0], 50, color, 24),
      drawFill(createEllipse(ORIGIN, 10), color, 7),
      drawFill(createSpline(outline), color),
    ],
    { position, scale: radius * 10, rotation: 40 },
  );
}

/** Banks of fog that drift around the height `y`. */
export function drawMist(stage: Stage, y: number, color: string, opacity: number): Shape[] {
  const paint = createRadialGradient(ORIGIN, 100, `${color}B0 ${color}94 ${color}50 ${color}18 ${color}00`);
  return stage.scatterPoints(2, y - 12, y + 12).map(center =>
    groupShapes(drawFill(createEllipse(ORIGIN, 100), paint, opacity), {
      scale: [stage.pickNumber(170, 240), stage.pickNumber(24, 38)],
      position: oscillateValue(movePoint(center, 0, -60), movePoint(center, 0, 60), stage.pickTiming(1, 2)),
    }),
  );
}
