import {
  createEllipse,
  createPolygon,
  createRectangle,
  mirrorPoints,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createVerticalGradient, drawFill, groupShapes, type Paint, type Shape } from '../lottie/shapes';
import { drawFlock } from '../parts/particles';
import { createForest, createPine } from '../parts/plants';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawBand, drawGlow, drawMist } from '../parts/sky';
import { createHillProfile, createRockFacets, drawHill, roughenPoints } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

/** A limestone peak with a lower shoulder, lit rock faces and pines along its crown. */
function drawCrag(stage: Stage, summit: Point, height: number, paint: Paint): Shape[] {
  const corners = parsePoints('-66,100 -40,66 -30,30 -19,27 -12,4 -5,0 6,0 14,12 19,44 30,50 40,78 66,100').map(
    ([x, y]): Point => [x * stage.pickNumber(0.85, 1.1), y < 100 ? y * stage.pickNumber(0.8, 1.2) : y],
  );
  const outline = roughenPoints(stage, transformPoints(corners, summit, height / 100), 3, 0.17);
  if (height < 200) return [drawFill(createPolygon(outline), paint)];
  const pines = outline
    .slice(14, 76)
    .filter(([x]) => Math.abs(x - summit[0]) > 18 && stage.pickNumber(0, 1) < 0.3)
    .map(([x, y]) => createPine(stage, [x, y + 5], height * stage.pickNumber(0.05, 0.085)));
  const facetPaint = createVerticalGradient(summit[1], summit[1] + height * 0.6, '#90C8B824 #90C8B800');
  return [
    drawFill([createPolygon(outline), ...pines], paint),
    drawFill(createRockFacets(stage, outline.slice(16, 42), summit[1] + height * 0.7), facetPaint),
  ];
}

function drawPagoda(position: Point, color: string): Shape {
  const roof = mirrorPoints(parsePoints('0,-9 6,-6 12,-2 19,-3 14,1 8,2 8,14'));
  const storeys = createSeries(3, (fraction, index) =>
    createPolygon(transformPoints(roof, [0, -10 - index * 13], 1 - fraction * 0.3)),
  );
  const windows = createSeries(3, (_, index) => createRectangle(-2, -7.5 - index * 13.4, 4, 4));
  return groupShapes(
    [
      drawFill([...storeys, createRectangle(-0.6, -53, 1.2, 14)], color),
      drawGlow([0, -16], 38, '#FFC070', oscillateValue(28, 42, [9, 0])),
      drawFill(windows, '#FFD890'),
    ],
    { position },
  );
}

export const mistyMountains: SceneDefinition = {
  shader: {
    resolution: 0.4,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float glow = getGlow(p - float2(.078, .51), .11);
  float3 sky = ${sampleGradient('p.y', '#0A2430 #184450@.22 #3C6C70@.45 #58847C@.6')} + #F8C888 * glow * .28;
  return mix(sky, #6C9490 + glow * .2, getStratus(p + float2(.4, 0), .62) * p.y * 1.3);
}`,
  },
  drawShapes(stage) {
    const drawRange = (summits: Point[], height: number, color: string, mistColor: string): Shape[] => {
      const top = Math.min(...summits.map(([, y]) => y));
      const bottom = top + height;
      return [
        ...summits.flatMap(summit =>
          drawCrag(stage, summit, height, createVerticalGradient(top, bottom, `${color}@.12 ${mistColor}`)),
        ),
        drawBand(stage, bottom - 70, bottom + 140, `${mistColor}00 ${mistColor}@.33 ${mistColor}`),
        ...drawMist(stage, bottom - height * 0.35, '#A8CCC0', 34),
      ];
    };
    const getGroundY = createHillProfile(stage, 872, 14);
    const distantSummits = stage.scatterPoints(2, 450, 560).filter(([x]) => Math.abs(x) > 300);
    return [
      drawFill(createEllipse([70, 462], 30), createVerticalGradient(432, 492, '#FFF0D0 #F8D8A844')),
      drawRange(stage.scatterPoints(7, 455, 505), 130, '#406E70', '#648C84'),
      drawRange(stage.scatterPoints(5, 485, 540), 170, '#28585E', '#54807C'),
      drawFlock(stage, [0, 450], 5, '#143840'),
      drawRange([...parsePoints('200,460 45,560'), ...distantSummits], 270, '#143E48', '#447074'),
      drawPagoda([-140, 473], '#08242E'),
      drawRange(parsePoints('-140,470 215,640'), 380, '#08242E', '#285058'),
      drawHill(stage, getGroundY, STAGE_HEIGHT, '#061E26 #04141A', createForest(stage, getGroundY, 22, 80)),
    ];
  },
};
