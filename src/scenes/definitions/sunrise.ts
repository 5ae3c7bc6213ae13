import {
  createEllipse,
  createPolygon,
  createSpline,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { drawFlock } from '../parts/particles';
import { createGrass, scatterAround } from '../parts/plants';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawMist } from '../parts/sky';
import { createHillProfile, drawHill, drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const GIRAFFE_OUTLINE = parsePoints(
  '-22,-57 -21,-60 -15,-64 -15,-68 -13,-64 -10,-65 -11,-61 -5,-47 2,-38 9,-34 16,-31 18,-26 20,-16 17,-24 16,-17 18,-11 17,0 15.5,0 15.5,-11 13,-17 12,-10 10,0 8.5,0 10,-11 9,-21 2,-21 2,-10 4,0 2.5,0 0,-10 -1,-18 -3,-10 -4,0 -5.5,0 -5,-11 -4,-23 -6,-31 -9,-44 -14,-57 -17,-57',
);

function drawAcacia(stage: Stage, position: Point, scale: number, color: string): Shape {
  const limbs = [
    '0,4 2,-24 -8,-48 -34,-72 -66,-86',
    '2,-24 14,-52 36,-74 68,-90',
    '-8,-48 -10,-76 -24,-102',
    '14,-52 12,-80 20,-106',
    '36,-74 40,-88 48,-100',
    '-34,-72 -40,-86 -48,-96',
  ];
  const foliage = parsePoints('-70,-88 -48,-98 -24,-105 0,-110 22,-109 48,-102 70,-92 30,-96 -14,-97').flatMap(
    ([x, y]) =>
      scatterAround(stage, [ORIGIN], 30, 24).map(offset =>
        createEllipse([x + offset[0], y + offset[1] * 0.5], stage.pickNumber(2, 7), stage.pickNumber(1, 2.4)),
      ),
  );
  const strokes = limbs.map((limb, index) =>
    drawStroke(createSpline(parsePoints(limb), false), color, 3.6 - index * 0.45),
  );
  return groupShapes(
    [...strokes, drawFill([createPolygon(parsePoints('-6,6 -1,-14 -2,-30 6,-30 4,-14 6,6')), ...foliage], color)],
    { position, scale },
  );
}

export const sunrise: SceneDefinition = {
  shader: {
    resolution: 0.6,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float2 q = p - float2(-.09, .618 + .006 * getOrbit(1.).x);
  float rays = getNoise(float2(atan(q.x, -q.y) * 6. + 40., 3) + getOrbit(1.) * .8);
  float3 color = ${sampleGradient('p.y', '#141C4C #302C68@.22 #70346C@.42 #B43C48@.56 #D85828@.65')}
    + #FF8028 * getGlow(q, .1) * (.42 + rays * .28) + #FFE090 * (getFade(.041, .045, length(q)) * .42 + getGlow(q, .03) * .3);
  return mix(color, ${sampleGradient('p.y', '#382C70 #A84078@.3 #F06858@.48 #A03048@.58')}, getStratus(p * float2(1, 1.6) + float2(.2, -.3), .74) * smoothstep(0., .4, p.y) * .8);
}`,
  },
  drawShapes(stage) {
    const getPlainY = createHillProfile(stage, 660, 4);
    const getGroundY = createHillProfile(stage, 712, 7);
    const giraffes = parsePoints('-112,1.1 -158,.7').map(([x, scale]) =>
      createPolygon(transformPoints(GIRAFFE_OUTLINE, [x, getPlainY(x) + 1], scale)),
    );
    return [
      drawFlock(stage, [0, 440], 6, '#3C1C3C'),
      drawRidge(stage, 562, 30, 680, '#A83844 #D85C38'),
      drawHill(stage, createHillProfile(stage, 618, 9, 420), 700, '#842C40 #B84838'),
      drawMist(stage, 640, '#FF8848', 26),
      drawHill(stage, getPlainY, 750, '#58203C #7C3040', [...giraffes, ...createGrass(stage, getPlainY, 60, 8)]),
      drawAcacia(stage, [135, getGroundY(135)], 185, '#24102A'),
      drawHill(stage, getGroundY, STAGE_HEIGHT, '#24102A #38162E@.6 #200C20', createGrass(stage, getGroundY, 110, 22)),
      groupShapes(
        drawFill(
          createGrass(stage, () => STAGE_HEIGHT, 80, 130),
          '#0E0614',
        ),
        { position: oscillateValue<Point>([-3, 0], [3, 0], [7, 0]) },
      ),
    ];
  },
};
