import {
  createEllipse,
  createPolygon,
  createRectangle,
  createSpline,
  ORIGIN,
  parsePoints,
  type Point,
} from '../lottie/geometry';
import { getSpreadPhase, pulseOpacity, rampValue, type Timing } from '../lottie/motion';
import {
  createLinearGradient,
  createRadialGradient,
  createVerticalGradient,
  drawFill,
  groupShapes,
  type Shape,
} from '../lottie/shapes';
import { createForest } from '../parts/plants';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawGlow, drawMist, drawOvalGlow, drawStars } from '../parts/sky';
import { createHillProfile, createLand, drawHill, drawRidge, roughenPoints, sampleProfile } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

const RADIANT: Point = [420, -260];
const METEOR_OUTLINE = parsePoints('2,0 -3,1.5 -190,0 -3,-1.5');

/** The meteor is visible for the first quarter of each cycle. */
function drawMeteor(position: Point, scale: number, color: string, timing: Timing): Shape {
  const opacity = pulseOpacity(100, timing, 0.25, 0.5);
  const meteor = groupShapes(
    [
      drawOvalGlow([-40, 0], 85, 9, color, pulseOpacity(45, timing, 0.25, 0.5)),
      drawGlow(ORIGIN, 15, color, opacity),
      drawFill(
        createPolygon(METEOR_OUTLINE),
        createLinearGradient(ORIGIN, [-190, 0], `#FFFFFF ${color}CC@.25 #B070FF00`),
        opacity,
      ),
    ],
    { position: rampValue<Point>([-150, 0], [1050, 0], timing) },
  );
  const rotation = (Math.atan2(position[1] - RADIANT[1], position[0] - RADIANT[0]) * 180) / Math.PI;
  return groupShapes(meteor, { position, scale, rotation });
}

function drawObservatory(position: Point, scale: number): Shape {
  return groupShapes(
    [
      drawFill(createEllipse([0, -26], 25), createRadialGradient([-20, -38], 48, '#9AA0D0 #3C3C74@.5 #1A1C42')),
      drawFill(
        createSpline(parsePoints('1,-51 1,-51 8,-49.5 8,-49.5 15,-40 17,-26 17,-26 9,-26 9,-26 7,-41')),
        createVerticalGradient(-52, -26, '#301C38 #FF9C58'),
      ),
      drawFill(
        [createRectangle(-24, -26, 48, 40), createRectangle(-28, -27, 56, 3), createRectangle(20, -12, 28, 26)],
        createLinearGradient([-28, 0], [20, 0], '#3A3A70 #10122E'),
      ),
      drawGlow([-6, -6], 22, '#FF9C58', 45),
      drawFill(
        [createRectangle(-9, -11, 5, 10), createRectangle(29, -7, 4, 3), createRectangle(37, -7, 4, 3)],
        '#FFC880',
      ),
    ],
    { position, scale },
  );
}

export const meteorShower: SceneDefinition = {
  shader: {
    resolution: 0.5,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float3 sky = ${sampleGradient('(p.y - p.x * .1)', '#030A20 #082448@.3 #17467A@.52 #5A5494@.64 #C8708A@.72 #F8A878@.78')};
  return mix(sky, #3A3470, getStratus(p, .76) * smoothstep(.5, .7, p.y) * .7);
}`,
  },
  drawShapes(stage) {
    const getGroundY = (x: number): number => 770 - 176 * Math.exp(-(((x - 150) / 170) ** 2));
    const getForestY = createHillProfile(stage, 850, 16);
    return [
      drawStars(stage, 260, 600),
      drawMeteor([-95, 490], 135, '#70F0E0', [5, 0.125]),
      stage
        .scatterPoints(15, 60, 520)
        .map((point, index) =>
          drawMeteor(point, stage.pickNumber(35, 85), stage.pickItem(['#80C8FF', '#70F0E0', '#FFC8A0']), [
            5 + (index % 4),
            index % 2 ? getSpreadPhase(index) : stage.pickNumber(0.07, 0.17),
          ]),
        ),
      drawRidge(stage, 660, 36, 800, '#6A4A84 #8A5A8C'),
      drawRidge(stage, 685, 40, 800, '#352E64 #54407A'),
      drawMist(stage, 735, '#9A70A8', 30),
      drawRidge(stage, 722, 30, 800, '#1A1A44 #282454'),
      drawObservatory([138, 594], 115),
      drawFill(
        createLand(roughenPoints(stage, sampleProfile(stage, getGroundY, 40), 3, 0.2)),
        createVerticalGradient(600, 860, '#101230 #1C1C48'),
      ),
      drawHill(stage, getForestY, STAGE_HEIGHT, '#070818 #040512', createForest(stage, getForestY, 20, 95)),
    ];
  },
};
