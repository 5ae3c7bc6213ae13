import {
  createEllipse,
  createRectangle,
  createSpline,
  mirrorPoints,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { getSpreadPhase, oscillateValue, pulseOpacity, rampValue, type Timing } from '../lottie/motion';
import { createRadialGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { driftShape } from '../parts/particles';
import { WATER_SKSL } from '../parts/shaderSnippets';
import { drawBand, drawGlow, drawOvalGlow } from '../parts/sky';
import { drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const LANTERN_OUTLINE = mirrorPoints(parsePoints('6,-26 17,-20 19,-6 12,22 12,22'));

function drawLantern(stage: Stage, scale: number): Shape {
  return groupShapes(
    [
      drawGlow([0, 6], 72, '#FF7828', 62),
      drawFill(
        createSpline(LANTERN_OUTLINE),
        createRadialGradient([0, 17], 46, '#FFF0B0 #FFB040@.35 #E86020@.72 #A03020'),
      ),
      drawStroke(createSpline(LANTERN_OUTLINE.map(([x, y]) => [x * 0.45, y])), '#A0381830', 0.8),
      drawFill(createEllipse([0, 22], 12, 3.4), createRadialGradient([0, 22], 12, '#FFFFFF@.15 #FFD870@.5 #E88030')),
    ],
    { scale, rotation: oscillateValue(-6, 6, stage.pickTiming(4, 7)) },
  );
}

function drawRowboat(): Shape {
  const hull = createSpline(parsePoints('-46,-12 -46,-12 -24,-5 24,-5 46,-14 46,-14 28,3 -28,3'));
  const passengers = [-9, 6].map(x =>
    createSpline(transformPoints(mirrorPoints(parsePoints('2,-28 3.4,-24 2,-20 6,-16 7,-2')), [x, x / 8])),
  );
  const boat = [
    drawOvalGlow([0, 6], 70, 14, '#04040E'),
    drawGlow([34, -22], 48, '#FF9838', 70),
    drawOvalGlow([34, 24], 12, 34, '#FF9838', 50),
    drawFill([hull, ...passengers, createRectangle(33.5, -20, 1, 14)], '#0A0614'),
    drawFill(createEllipse([34, -22], 3.4, 4.4), '#FFE0A0'),
  ];
  return groupShapes(boat, { position: [-135, 712], rotation: oscillateValue(-1.5, 1.5, [10, 0]) });
}

export const lanterns: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `${WATER_SKSL}
float3 getColor(float2 p) {
  float depth = p.y - .73;
  p = reflectPoint(p, .73, .6);
  float3 color = ${sampleGradient('p.y', '#080A24 #1A1440@.35 #48204C@.6 #8C3C40@.73')} + #FF8030 * getGlow(p - float2(.05, .72), .13) * .4;
  if (depth <= 0.) return color;
  return (color * .7 + #FF9838 * pow(getNoise(p * float2(48, 9) + 70.), 6.) * .75) * (1. - depth * 2.4);
}`,
  },
  drawShapes(stage) {
    const distantLanterns = createSeries(4, (_, index) => {
      const timing: Timing = [1, (index + 0.5) / 4];
      const lights = stage
        .scatterPoints(44, 0, 1)
        .map(([x, height]) =>
          createRectangle(
            x * (0.6 + height * 0.5) + 30,
            690 - height * 380,
            1.6 + height * 2.6,
            2.2 + height * 3.6,
            1.2,
          ),
        );
      return groupShapes(drawFill(lights, '#FFB050', pulseOpacity(100, timing)), {
        position: rampValue<Point>(ORIGIN, [-30, -190], timing),
      });
    });
    const drawRisingLanterns = (density: number, minScale: number, maxScale: number, startY: number): Shape[] =>
      stage.scatterPoints(density, minScale, maxScale).map(([x, scale], index) => {
        const timing: Timing = [1, getSpreadPhase(index + 3)];
        const recedingLantern = groupShapes(drawLantern(stage, scale), {
          scale: rampValue<Point>([150, 150], [25, 25], timing),
        });
        return driftShape(stage, recedingLantern, [x + 25, startY], [x - 25, -30], timing, scale / 9);
      });
    return [
      distantLanterns,
      drawRisingLanterns(22, 16, 36, 642),
      drawRidge(stage, 590, 34, 658, '#3C1C40 #642C40'),
      drawRidge(stage, 626, 22, 659, '#1A0E28 #28122C'),
      drawBand(stage, 658, 695, '#1A0E28 #1A0E2800'),
      drawBand(stage, 0, 300, '#080A24B0 #10103080@.6 #18123C00'),
      drawRowboat(),
      drawRisingLanterns(6, 60, 115, 1020),
    ];
  },
};
