import { createPolygon, createSpline, ORIGIN, parsePoints, transformPoints, type Point } from '../lottie/geometry';
import { pulseOpacity, rampValue } from '../lottie/motion';
import {
  createLinearGradient,
  createVerticalGradient,
  drawFill,
  drawStroke,
  groupShapes,
  type Shape,
} from '../lottie/shapes';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawBrightStar, drawCrescent, drawOvalGlow, drawStars } from '../parts/sky';
import { sampleGradient } from '../shader';
import { createSeries, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const CAMEL_OUTLINE = parsePoints(
  '-15,-19 -12,-21 -9,-20 -8,-15 -5,-16 -2,-21 1,-23 4,-21 8,-16 9,-11 10,0 8.8,0 7,-9 4.5,0 3.3,0 4.5,-10 -2,-10 -1,0 -2.2,0 -4,-8 -6,0 -7.2,0 -5.5,-11 -10,-12.5 -11.5,-18 -15,-17.5',
);

/** A dune whose crest winds down from `summit`, between a lit face on the left and a shaded one on the right. */
function drawDune(
  { left, right }: Stage,
  summit: Point,
  size: number,
  lightStops: string,
  shadeStops: string,
): Shape[] {
  const placePoints = (text: string): Point[] => transformPoints(parsePoints(text), summit, size / 100);
  const [x, y] = summit;
  const bottom = y + size * 1.9;
  const getCorners = (edgeX: number): Point[] => [
    [edgeX, bottom],
    [edgeX, bottom],
    [edgeX, y + size * 0.45],
    [edgeX, y + size * 0.45],
  ];
  const leftSide = [...getCorners(Math.min(left, x - size * 3.2)), ...placePoints('-210,58 -120,40 -45,9 0,0 0,0')];
  const rightSide = [...placePoints('45,13 120,44 210,58'), ...getCorners(Math.max(right, x + size * 3.2)).reverse()];
  const crest = placePoints('-13,15 6,34 30,56 6,84 -70,120 -150,190 -150,190');
  const ripples = createSeries(size > 120 ? 13 : 0, fraction =>
    createSpline(
      transformPoints(
        createSeries(7, (along): Point => [
          -30 - fraction * 125 + along * (34 - fraction * 40) + Math.sin(along * 9 + fraction * 5) * 3,
          14 + fraction * 42 + along * 58,
        ]),
        summit,
        size / 100,
      ),
      false,
    ),
  );
  return [
    drawFill(createSpline([...leftSide, ...rightSide]), createVerticalGradient(y, y + size, shadeStops)),
    drawFill(
      createSpline([...leftSide, ...crest]),
      createLinearGradient(summit, [x - size * 0.7, y + size * 1.1], lightStops),
    ),
    ...(ripples.length > 0 ? [drawStroke(ripples, '#40183018', 1.4)] : []),
  ];
}

export const dunes: SceneDefinition = {
  shader: {
    resolution: 0.5,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float3 sky = ${sampleGradient('(p.y - p.x * .12)', '#061830 #0C3858@.24 #385478@.41 #98606C@.52 #E07848@.59')};
  return mix(sky, #D87868, getStratus(p, .6) * smoothstep(.3, .55, p.y) * .5);
}`,
  },
  drawShapes(stage) {
    const camels = parsePoints('-138,535 -166,545 -193,556').map(point =>
      createPolygon(
        transformPoints(
          CAMEL_OUTLINE.map(([x, y]) => [-x, y]),
          point,
          0.9,
          -0.3,
        ),
      ),
    );
    const sandPlumes = createSeries(3, (_, index) =>
      groupShapes(drawOvalGlow(ORIGIN, 80, 11, '#F8A870', pulseOpacity(40, [6, index / 3])), {
        position: rampValue<Point>([95, 578], [220, 584], [6, index / 3]),
      }),
    );
    return [
      drawStars(stage, 150, 380),
      drawCrescent([158, 150], 18, '#FFF0D0'),
      drawBrightStar(stage, [128, 92], 10, '#FFF0D0'),
      drawDune(stage, [10, 500], 62, '#D0785C #98586C', '#74506C #8C5868'),
      drawDune(stage, [150, 512], 72, '#DC7C4C #984C58', '#603C64 #7C4864'),
      drawFill(camels, '#40203C'),
      drawDune(stage, [-105, 528], 100, '#E07C3C #904044', '#50305C #744060'),
      drawDune(stage, [105, 580], 150, '#DC7034 #7C3440', '#38204C #54294C'),
      sandPlumes,
      drawDune(stage, [-120, 700], 190, '#B85834 #4C1E38', '#24163C #180E2C'),
    ];
  },
};
