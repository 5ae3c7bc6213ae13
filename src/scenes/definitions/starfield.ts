import { createEllipse, createPolygon, parsePoints, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createRadialGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { createGrass, createPine } from '../parts/plants';
import { drawBrightStar, drawOvalGlow, drawStars } from '../parts/sky';
import { drawHill, drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

const TENT_POSITION: Point = [128, 704];

function drawTent(): Shape {
  const drawPanel = (outline: string, stops: string): Shape =>
    drawFill(createPolygon(parsePoints(outline)), createRadialGradient([-8, 0], 44, stops));
  return groupShapes(
    [
      drawOvalGlow([-6, -2], 120, 55, '#FF8A3C', oscillateValue(36, 50, [17, 0])),
      drawPanel('-12,-30 4,-27 20,-27 28,-12 38,-1 8,2', '#F59438 #8E3420'),
      drawPanel('-32,0 -20,-15 -12,-30 -4,-14 8,2', '#FFD488 #EE7A2C'),
      drawPanel('-19,1 -14,-10 -12,-23 -10,-10 -5,1', '#FFF8DC #FFD070'),
      drawStroke(
        [createPolygon(parsePoints('-12,-30 -48,3'), false), createPolygon(parsePoints('20,-27 52,0'), false)],
        '#E8955066',
        0.5,
      ),
    ],
    { position: TENT_POSITION },
  );
}

export const starfield: SceneDefinition = {
  shader: {
    resolution: 0.55,
    source: `
float3 getColor(float2 p) {
  float2 q = rotatePoint(p - float2(-.07, .56), -.48 + .025 * getOrbit(1.).x);
  float cloud = getFractalNoise(q * float2(15, 10) + 9.);
  float dust = getFractalNoise(q * float2(30, 17) + cloud * 2.);
  float band = getBell(q.x + (cloud - .5) * .09, .105 + q.y * .06);
  float core = getGlow(q * float2(2.4, 1), .2);
  float lane = getBell(q.x + (cloud - .5) * .12, .036) * smoothstep(.25, .62, dust);
  float3 light = band * (.25 + cloud) * mix(#3448A8, #D078B0, min(core * 2., 1.)) * .62 + #FFC890 * core * band * cloud * 1.3;
  return ${sampleGradient('p.y', '#04061A #0A1030@.45 #172C4C@.66 #3A5A64@.76')} + (1. - exp(-light * (1. - lane * .92) * (1.25 - dust * .5)));
}`,
  },
  drawShapes(stage) {
    const getGroundY = (x: number): number => 750 - 50 * Math.exp(-(((x - 140) / 190) ** 2));
    const pines = parsePoints('-205,170 -170,120 -140,70 196,110 222,150').map(([x, height]) =>
      createPine(stage, [x, getGroundY(x) + 6], height),
    );
    const bandStars = createSeries(520, fraction =>
      createEllipse(
        [stage.pickNumber(-70, 70) + stage.pickNumber(-70, 70), 190 - fraction * 800],
        stage.pickNumber(0.35, 0.85),
      ),
    );
    return [
      groupShapes(drawFill(bandStars, '#F0E8FFC0'), {
        position: [-63, 504],
        rotation: oscillateValue(29, 26, [1, 0.25]),
      }),
      drawStars(stage, 240, 640),
      stage
        .scatterPoints(7, 30, 540)
        .map(point => drawBrightStar(stage, point, stage.pickNumber(7, 15), stage.pickItem(['#9CC0FF', '#FFD8B0']))),
      drawRidge(stage, 625, 60, 780, '#1A2646 #24385A'),
      drawRidge(stage, 675, 40, 780, '#0D1530 #16233F'),
      drawHill(stage, getGroundY, STAGE_HEIGHT, '#080C20 #0A1028@.5 #040614', [
        ...pines,
        ...createGrass(stage, getGroundY, 80, 10),
      ]),
      drawTent(),
      drawFill(
        createGrass(stage, () => STAGE_HEIGHT, 70, 80),
        '#02030A',
      ),
    ];
  },
};
