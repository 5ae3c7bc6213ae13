import {
  createEllipse,
  createPolygon,
  createSpline,
  movePoint,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import {
  createRadialGradient,
  createVerticalGradient,
  drawFill,
  drawStroke,
  groupShapes,
  type Paint,
  type Shape,
} from '../lottie/shapes';
import { drawMotes, driftShape } from '../parts/particles';
import { scatterAround } from '../parts/plants';
import { CAUSTICS_SKSL } from '../parts/shaderSnippets';
import { drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const FISH_OUTLINE = parsePoints('7,0 3,-2.2 -1,-2 -5,-.4 -8,-2.4 -7,0 -8,2.4 -5,.4 -1,1.9 3,2');

function drawWhale(): Shape {
  const drawPart = (outline: string, paint: Paint): Shape => drawFill(createSpline(parsePoints(outline)), paint);
  const grooves = createSeries(4, (_, index) =>
    createSpline(
      [
        [-112 + index * 5, 3 + index * 3],
        [-75, 11 + index * 4.5],
        [-30, 17 + index * 4],
      ],
      false,
    ),
  );
  const whale = groupShapes(
    [
      drawPart('-52,18 -44,42 -26,60 -30,40 -34,18', '#06284A'),
      groupShapes(
        drawPart('-10,-4 6,-6 18,-18 38,-23 38,-23 29,-10 22,0 22,0 28,8 33,19 33,19 15,13 4,4 -10,5', '#083256'),
        { position: [108, 0], rotation: oscillateValue(-16, 12, [7, 0.2]) },
      ),
      drawPart(
        '-122,-4 -104,-17 -60,-27 -10,-27 34,-20 48,-25 53,-24 55,-15 84,-9 111,-4 110,4 78,10 34,24 -20,33 -70,29 -106,14',
        createVerticalGradient(-30, 34, '#2C82A8 #0A3A60@.22 #062648'),
      ),
      drawStroke(
        [...grooves, createSpline(parsePoints('-120,-3 -92,-3 -70,3 -63,1'), false), createEllipse([-62, -4], 1)],
        '#4C9CC055',
        0.8,
      ),
      groupShapes(
        drawPart('-9,-3 0,22 22,46 46,58 36,44 20,22 11,-2', createVerticalGradient(0, 60, '#082E52 #1C6088')),
        { position: [-38, 16], rotation: oscillateValue(-10, 6, [7, 0.5]) },
      ),
    ],
    { rotation: oscillateValue(7, 12, [3, 0.2]) },
  );
  return groupShapes(whale, { position: oscillateValue<Point>([-25, 478], [45, 502], [1, 0.25]) });
}

function drawKelp(stage: Stage, x: number, height: number, stops: string): Shape {
  const stem = createSeries(Math.round(height / 17), (fraction): Point => [
    Math.sin(fraction * 6 + x) * 11,
    -fraction * height,
  ]);
  const blade = parsePoints('0,0 0,0 10,-5 24,-3 40,-6 40,-6 26,4 11,3');
  const blades = stem.map((point, index) =>
    createSpline(
      transformPoints(
        blade,
        point,
        stage.pickNumber(0.7, 1.15),
        (index % 2 ? -0.85 : -2.1) + stage.pickNumber(-0.2, 0.2),
      ),
    ),
  );
  const paint = createVerticalGradient(-height, 0, stops);
  return groupShapes([drawStroke(createSpline(stem, false), paint, 2), drawFill(blades, paint)], {
    position: [x, STAGE_HEIGHT],
    rotation: oscillateValue(-3, 4, stage.pickTiming(5, 7)),
  });
}

export const underwater: SceneDefinition = {
  shader: {
    resolution: 0.55,
    source: `${CAUSTICS_SKSL}
float3 getColor(float2 p) {
  float angle = (p.x + .16) / (p.y + .3);
  float rays = getNoise(float2(angle * 11., 3) + getOrbit(3.)) * (.6 + .4 * getNoise(float2(angle * 37., 8) - getOrbit(4.)));
  float3 color = ${sampleGradient('p.y', '#064870 #074C7A@.3 #073C6C@.6 #031634')} + #58D0E0 * rays * rays * getBell(angle - .1, .55) * getFade(0., .95, p.y) * .36;
  if (p.y < .24) color += #80E8F0 * getCaustics(float2(p.x * 3.6, 2.2) / (.36 - p.y)) * getFade(-.05, .24, p.y) * .26;
  return color * (1. - min(p.x * p.x * 3., .25));
}`,
  },
  drawShapes(stage) {
    const drawSchool = (center: Point, scale: number, color: string): Shape => {
      const fish = scatterAround(stage, [center, movePoint(center, -0.4, 60)], 17, 62 * scale + 12).map(point =>
        createPolygon(
          transformPoints(FISH_OUTLINE, point, scale * stage.pickNumber(0.7, 1.1), stage.pickNumber(-0.35, -0.1)),
        ),
      );
      return driftShape(stage, drawFill(fish, color), [stage.left - 260, 70], [stage.right + 260, -70], [1, 0.5], 8);
    };
    const drawKelpBed = (density: number, stops: string): Shape[] =>
      stage
        .scatterPoints(density, 0.75, 1)
        .map(([x, scale]) => drawKelp(stage, x, scale * Math.min(370, 70 + (x * x) / 110), stops));
    return [
      drawSchool([70, 330], 0.6, '#0A3C64AA'),
      drawRidge(stage, 715, 70, STAGE_HEIGHT, '#06305A #041C40'),
      drawWhale(),
      drawSchool([-140, 640], 0.9, '#58B4D099'),
      drawKelpBed(7, '#0A5078 #042444'),
      drawMotes(stage, 70, 100, 850, '#B0ECF8'),
      stage
        .scatterPoints(12, 1.5, 4.5)
        .map(([x, radius]) =>
          driftShape(
            stage,
            drawFill(
              createEllipse(ORIGIN, radius),
              createRadialGradient([0.5, 0.8], radius * 1.2, '#C0F4FF00@.4 #C0F4FFBB'),
            ),
            [x, 920],
            [x, -20],
            stage.pickTiming(2, 3),
            9,
          ),
        ),
      drawKelpBed(6, '#021C34 #010A18'),
      drawRidge(stage, 845, 40, STAGE_HEIGHT, '#021228 #010A18'),
    ];
  },
};
