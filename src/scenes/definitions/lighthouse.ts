import {
  createPolygon,
  createRectangle,
  mirrorPoints,
  ORIGIN,
  parsePoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import {
  createLinearGradient,
  createRadialGradient,
  createVerticalGradient,
  drawFill,
  drawStroke,
  groupShapes,
  type Paint,
  type Shape,
} from '../lottie/shapes';
import { drawFlock } from '../parts/particles';
import { STRATUS_SKSL, WATER_SKSL } from '../parts/shaderSnippets';
import { drawGlow, drawOvalGlow, drawStars } from '../parts/sky';
import { createRockFacets, roughenPoints } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries } from '../stage';
import { type SceneDefinition } from '../types';

/** The shader repeats this position, divided by the stage height. */
const LAMP_POSITION: Point = [117, 468];

function drawLighthouse(): Shape {
  const createSection = (top: number, bottom: number): Geometry =>
    createPolygon(mirrorPoints([top, bottom].map(y => [10 + y * 0.065, y])));
  const drawOutline = (outline: string, paint: Paint): Shape => drawFill(createPolygon(parsePoints(outline)), paint);
  const railing = createSeries(6, (_, index) => createRectangle(-16 + index * 5.33, 5, 5.33, 7));
  return groupShapes(
    [
      drawOutline('10,150 10,122 58,122 58,150', '#485878'),
      drawOutline('8,123 14,109 44,109 44,103 49,103 49,109 54,109 62,123', '#281C34'),
      drawFill(createSection(12, 150), '#C8D0E0'),
      drawFill([createSection(38, 62), createSection(88, 112)], '#B03840'),
      drawFill(createSection(12, 150), createLinearGradient([-16, 0], [18, 0], '#08143020 #08143000@.2 #081430D0')),
      drawFill(createRectangle(-8, -9, 16, 20), createRadialGradient(ORIGIN, 13, '#FFFFFF@.3 #FFC860')),
      drawStroke([...railing, createRectangle(-8, -9, 16, 20), createRectangle(-3, -9, 6, 20)], '#141830', 0.8),
      drawFill(
        [
          createPolygon(mirrorPoints(parsePoints('0,-29 1.4,-21 7,-16 11,-9'))),
          createPolygon(mirrorPoints(parsePoints('17,11 17,14 11,19'))),
        ],
        '#181830',
      ),
      drawFill(
        parsePoints('-3,46 -3,96 28,129 44,129').map(([x, y]) => createRectangle(x, y, 4.5, 7, 1)),
        '#FFD488',
      ),
      drawGlow(ORIGIN, 46, '#FFE8B0', 70),
    ],
    { position: LAMP_POSITION, scale: 78 },
  );
}

export const lighthouse: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `${WATER_SKSL}${STRATUS_SKSL}
float3 getColor(float2 p) {
  float depth = p.y - .66;
  p = reflectPoint(p, .66, 1.2);
  float cloud = getStratus(p + float2(.15, 0), .74);
  float3 color = mix(${sampleGradient('p.y', '#040E20 #0A2444@.3 #184868@.54 #4C7C88@.66')}, #38587C, cloud * p.y * 1.3);
  float2 q = p - float2(.13, .52), turn = getOrbit(3.);
  float reach = abs(q.x) / (abs(turn.y) + .02);
  float beam = getBell(q.y, .006 + reach * .13) * exp(-reach * 2.8) * (q.x * turn.y < 0. ? 1. : .6);
  color += #FFC878 * (beam * (.52 + cloud * .25) + getGlow(q, .06) * (.25 + pow(abs(turn.x), 12.) * .5));
  return depth > 0. ? color * (float3(.6, .72, .78) - depth * 1.1) : color;
}`,
  },
  drawShapes(stage) {
    const drawCliff = (outline: string, edgeY: number, bottom: number, stops: string): Shape[] => {
      const corners = parsePoints(outline);
      const coast = roughenPoints(
        stage,
        [
          ...corners,
          [stage.right + 60, edgeY],
          [stage.right + 60, bottom + 30],
          [140, bottom + 12],
          ...corners.slice(0, 1),
        ],
        3,
        0.17,
      );
      const facets = createRockFacets(stage, coast.slice(4, corners.length * 8), bottom);
      return [
        drawFill(createPolygon(coast), createLinearGradient([60, edgeY - 20], [130, bottom], stops)),
        drawFill(facets, createVerticalGradient(edgeY, bottom, '#78A8C830 #78A8C808')),
      ];
    };
    const drawSurf = (position: Point): Shape =>
      drawOvalGlow(position, 75, 9, '#B8E0F0', oscillateValue(15, 60, stage.pickTiming(8, 10)));
    return [
      drawStars(stage, 160, 460),
      drawFlock(stage, [-110, 545], 3, '#A8C0D0'),
      drawLighthouse(),
      parsePoints('-5,702 50,712').map(drawSurf),
      drawCliff('-5,700 28,672 44,628 66,612 78,578 130,576 184,574', 590, 701, '#1C304C #081224'),
      drawCliff('50,722 84,690 104,640 140,618', 612, 723, '#182840 #060C1C'),
      parsePoints('60,728 -10,868').map(drawSurf),
      drawCliff('-70,900 -10,852 60,836 110,770 170,716', 690, 901, '#0C1628 #02060E'),
    ];
  },
};
