import {
  createEllipse,
  createPolygon,
  createRectangle,
  createSpline,
  ORIGIN,
  parsePoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createLinearGradient, createRadialGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { scatterAround } from '../parts/plants';
import { STRATUS_SKSL, WATER_SKSL } from '../parts/shaderSnippets';
import { drawBrightStar, drawGlow, drawMist, drawOvalGlow, drawStars } from '../parts/sky';
import { createLand, roughenPoints } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { type Stage } from '../stage';
import { type SceneDefinition } from '../types';

function drawSailboat(): Shape {
  const sails = ['1,-62 1,-62 16,-34 24,-8 24,-8 1,-7 1,-7', '-2,-55 -2,-55 -3,-7 -3,-7 -22,-6 -22,-6 -15,-30'];
  const boat = groupShapes(
    [
      drawFill(
        sails.map(outline => createSpline(parsePoints(outline))),
        createLinearGradient([-24, 0], [24, 0], '#1A1E44 #565080'),
      ),
      drawFill([createPolygon(parsePoints('-27,-5 27,-4 22,3 -18,3')), createRectangle(-1, -65, 1.3, 62)], '#080C22'),
      drawGlow([24, -7], 8, '#FFC070'),
    ],
    { rotation: oscillateValue(-2.5, 2.5, [9, 0.2]) },
  );
  return groupShapes([drawOvalGlow([0, 7], 46, 12, '#040818'), boat], {
    position: oscillateValue<Point>([-135, 598], [-105, 598], [1, 0.2]),
  });
}

function drawFullMoon(stage: Stage): Shape {
  const drawPatch = (center: Point, radius: number, color: string, opacity: number): Shape =>
    drawFill(createEllipse(center, radius), createRadialGradient(center, radius, `${color}@.35 ${color}00`), opacity);
  const maria = scatterAround(
    stage,
    parsePoints('-16,-36 -30,-26 -40,-10 -40,6 -24,4 -14,20 -30,24 10,-32 20,-14 28,-4 38,8 42,-20 -4,-16'),
    3,
    6,
  );
  return groupShapes(
    [
      drawFill(createEllipse(ORIGIN, 63), createRadialGradient([0, -25], 92, '#FCE4BC@.3 #F4B880')),
      ...maria.map(center => drawPatch(center, stage.pickNumber(11, 18), '#A07068', 15)),
      drawFill(
        scatterAround(stage, [[4, 20]], 22, 46).map(center => createEllipse(center, stage.pickNumber(0.8, 3))),
        '#A8888024',
      ),
      ...parsePoints('-6,42 -22,-8').map(center => drawPatch(center, 5, '#FFF8E8', 55)),
    ],
    { position: [76, 500], scale: 88 },
  );
}

export const moonrise: SceneDefinition = {
  shader: {
    resolution: 0.75,
    source: `${WATER_SKSL}${STRATUS_SKSL}
float3 getColor(float2 p) {
  float depth = p.y - .63;
  p = reflectPoint(p, .63, 1.);
  float2 q = (p - float2(.085, .555)) / .062;
  float radius = length(q);
  float3 color = ${sampleGradient('p.y', '#060A22 #101C48@.3 #283468@.5 #584878@.63')} + #FFB478 * exp(-radius * .8) * .55 + #6078C0 * exp(-radius * .3) * .14;
  if (depth > 0.) return mix(color, #FFD8A8, getFade(.4, 1.3, radius)) * float3(.9, .86, .88) * (1. - depth * 1.7);
  return mix(color, mix(#263060, #D09C8C, exp(-radius * .45)), getStratus(p, .66) * smoothstep(.15, .5, p.y) * .85);
}`,
  },
  drawShapes(stage) {
    const drawHeadland = (endX: number, height: number, color: string): Shape =>
      drawFill(
        createLand(
          roughenPoints(
            stage,
            [
              [stage.left - 20, 568 - height],
              [endX - 70, 568 - height * 0.6],
              [endX, 568],
            ],
            4,
          ),
          569,
        ),
        color,
      );
    return [
      drawStars(stage, 200, 440),
      drawBrightStar(stage, [-140, 230], 12, '#B8CCFF'),
      drawFullMoon(stage),
      drawMist(stage, 545, '#B8848C', 40),
      drawHeadland(-40, 36, '#2C2E5C'),
      drawHeadland(-125, 62, '#171B42'),
      drawMist(stage, 566, '#9A84B0', 16),
      drawSailboat(),
    ];
  },
};
