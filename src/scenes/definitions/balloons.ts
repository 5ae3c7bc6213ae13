import {
  createPolygon,
  createRectangle,
  createSpline,
  mirrorPoints,
  parsePoints,
  transformPoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createRadialGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawGlow, drawMist } from '../parts/sky';
import { createHillProfile, drawHill, drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const ENVELOPE_PROFILE = parsePoints('0,-56 0,-56 27,-49 46,-29 50,-4 39,24 21,46 10,60 10,60');

function drawBalloon(stage: Stage, [x, y]: Point, scale: number, colors: readonly [string, string]): Shape {
  const createGore = (width: number): Geometry =>
    createSpline(mirrorPoints(ENVELOPE_PROFILE.map(point => [point[0] * width, point[1]])));
  const balloon = groupShapes(
    [
      ...[1, 0.92, 0.74, 0.48, 0.17].map((width, index) =>
        drawFill(createGore(width), index % 2 ? colors[1] : colors[0]),
      ),
      drawFill(createGore(1), createRadialGradient([26, -20], 88, '#FFF0D055 #80406010@.35 #181848C0')),
      drawFill(
        createGore(1),
        createRadialGradient([0, 56], 62, '#FFE890 #FF903055@.5 #FF903000'),
        oscillateValue(25, 90, stage.pickTiming(7, 11)),
      ),
      drawStroke(createPolygon(parsePoints('-10,60 -5,73 -3,60 3,60 5,73 10,60'), false), '#30203C', 0.7),
      drawFill(createRectangle(-6, 72, 12, 9, 2), '#40243A'),
      drawGlow([0, 63], 9, '#FFE090'),
    ],
    { scale, position: oscillateValue<Point>([0, -scale / 9], [0, scale / 9], stage.pickTiming(2, 3)) },
  );
  return groupShapes(balloon, {
    position: oscillateValue<Point>([x - 8 - scale / 5, y], [x + 8 + scale / 5, y], [1, stage.pickItem([0.25, 0.75])]),
  });
}

/** A rolling field with a row of cypresses. */
function drawField(stage: Stage, y: number, treeHeight: number, rowX: number, stops: string): Shape[] {
  const getY = createHillProfile(stage, y, 10 + Math.min(12, treeHeight * 0.3), 560);
  const outline = mirrorPoints(parsePoints('.02,-1 .08,-.7 .12,-.3 .07,.05'));
  const cypresses = createSeries(6, (_, index) => {
    const x = rowX + (index + stage.pickNumber(-0.3, 0.3)) * treeHeight * 0.42;
    return createSpline(transformPoints(outline, [x, getY(x)], treeHeight * stage.pickNumber(0.6, 1)));
  });
  return [...drawMist(stage, y - 8, '#E89088', 22), drawHill(stage, getY, y + 150, stops, cypresses)];
}

export const balloons: SceneDefinition = {
  shader: {
    resolution: 0.5,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float3 sky = ${sampleGradient('p.y', '#10285C #204C90@.25 #48549C@.44 #985888@.57 #DC6C58@.68')} + #FFA040 * getGlow(p - float2(.2, .66), .06) * .6;
  return mix(sky, #D86C84, getStratus(p - float2(.3, 0), .8) * p.y * p.y * 1.5);
}`,
  },
  drawShapes: stage => [
    drawRidge(stage, 580, 34, 720, '#8C5480 #C07078@.5'),
    stage
      .scatterPoints(6, 470, 590)
      .map(point => drawBalloon(stage, point, stage.pickNumber(9, 19), ['#904C80', '#D88888'])),
    drawField(stage, 640, 13, 130, '#64487C #A06478@.5'),
    drawField(stage, 685, 26, -185, '#3C3C6C #745478@.65'),
    drawField(stage, 752, 52, 100, '#202C54 #443C64@.8'),
    drawField(stage, 835, 100, -290, '#101834 #080C20'),
    drawBalloon(stage, [-158, 160], 30, ['#E8A030', '#C84838']),
    drawBalloon(stage, [-130, 480], 58, ['#188C98', '#F0E0C0']),
    drawBalloon(stage, [108, 502], 108, ['#D83848', '#F8C078']),
  ],
};
