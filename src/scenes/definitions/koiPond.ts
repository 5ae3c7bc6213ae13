import {
  createEllipse,
  createPolygon,
  createSpline,
  mirrorPoints,
  movePoint,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { oscillateValue, rampValue, type Motion } from '../lottie/motion';
import { createRadialGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { drawRipple } from '../parts/particles';
import { CAUSTICS_SKSL } from '../parts/shaderSnippets';
import { drawGlow, drawOvalGlow } from '../parts/sky';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const SHADOW_COLOR = '#01141855';
const createSymmetricOutline = (half: string): Geometry => createSpline(mirrorPoints(parsePoints(half)));

/** A koi that faces up, with joints at the waist and the tail. */
function drawKoi(stage: Stage, bodyColor: string, patchColor: string): Shape[] {
  const [cycleCount, phase] = stage.pickTiming(17, 22);
  const swingJoint = (angle: number, lag: number): Motion<number> =>
    oscillateValue(-angle - 7, angle - 7, [cycleCount, (phase + 1 - lag) % 1]);
  const finPaint = createRadialGradient(ORIGIN, 34, `${bodyColor}DD ${bodyColor}33`);
  const drawPatches = (...outlines: string[]): Shape =>
    drawFill(
      outlines.map(outline => createSpline(parsePoints(outline))),
      patchColor,
    );
  const tail = groupShapes(drawFill(createSymmetricOutline('2,-3 6,9 13,22 12,30 5,25 0,18'), finPaint), {
    position: [0, 35],
    rotation: swingJoint(18, 0.2),
  });
  const fin = drawFill(createSpline(parsePoints('8,-23 20,-21 29,-10 23,-5 14,-10')), finPaint);
  return [
    drawOvalGlow([10, 12], 30, 75, '#000C10', 70),
    fin,
    groupShapes(fin, { scale: [-100, 100] }),
    groupShapes(
      [
        tail,
        drawFill(createSymmetricOutline('5,-9 10.5,0 8,16 4,30 1.6,38'), bodyColor),
        drawPatches('-6,11 2,9 7,14 4,23 0,28 -4,22'),
      ],
      { rotation: swingJoint(9, 0) },
    ),
    drawFill(createSymmetricOutline('3,-42 8,-35 11.4,-22 11.8,-10 10.3,2 5,8'), bodyColor),
    drawPatches('-4,-37 3,-38 6,-31 1,-26 -6,-29', '-11,-20 -3,-22 4,-19 11,-19 11,-8 5,-5 1,2 -7,0 -8,-9'),
    drawFill([createEllipse([-6.8, -34], 1, 1.6), createEllipse([6.8, -34], 1, 1.6)], '#14181C'),
    drawOvalGlow([-1, -14], 6, 30, '#FFFFFF', 40),
  ];
}

function drawLilyPad(stage: Stage, position: Point, radius: number): Shape {
  const rim = createSeries(15, fraction =>
    movePoint(ORIGIN, 0.14 + fraction * 6, radius * stage.pickNumber(0.97, 1.02)),
  );
  const outline = createSpline([ORIGIN, ORIGIN, ...rim.slice(0, 1), ...rim, ...rim.slice(-1)]);
  const angle = stage.pickNumber(0, 360);
  const pad = groupShapes(
    [
      drawFill(
        outline,
        createRadialGradient(
          [-radius / 3, 0],
          radius * 1.3,
          stage.pickItem(['#3C7C48 #14503A', '#2C6C4C #0C4036', '#487C40 #1C4C34']),
        ),
      ),
      drawStroke(outline, '#8CC47066', 1),
      drawStroke(
        createPolygon(
          rim.flatMap(([x, y]): Point[] => [ORIGIN, [x * 0.88, y * 0.88]]),
          false,
        ),
        '#B0E09016',
        0.8,
      ),
    ],
    { rotation: oscillateValue(angle - 7, angle + 7, stage.pickTiming(2, 4)) },
  );
  return groupShapes(
    [
      drawFill(
        createEllipse([5, 8], radius * 1.15),
        createRadialGradient([5, 8], radius * 1.15, `${SHADOW_COLOR}@.75 #01141800`),
      ),
      pad,
    ],
    { position },
  );
}

function drawLotus(position: Point, scale: number): Shape {
  const petal = parsePoints('0,0 12,-7 23,-5 30,0 30,0 23,5 12,7');
  const whorls = [1, 0.76, 0.5].flatMap((size, whorlIndex) => {
    const petals = createSeries(9, (_, index) =>
      createSpline(transformPoints(petal, ORIGIN, size, (index + whorlIndex / 2) * 0.698)),
    );
    return drawFill(petals, createRadialGradient(ORIGIN, 30 * size, '#B83870@.3 #F088B0@.7 #FFDCE8'));
  });
  return groupShapes(
    [
      drawGlow([3, 5], 52, '#001010'),
      ...whorls,
      drawFill(createEllipse(ORIGIN, 5), createRadialGradient(ORIGIN, 5, '#FFE890 #F0A030')),
    ],
    { position, scale },
  );
}

export const koiPond: SceneDefinition = {
  shader: {
    resolution: 0.55,
    source: `${CAUSTICS_SKSL}
float3 getColor(float2 p) {
  float light = getBell(length((p - float2(.04, .55)) * float2(1.3, .8)), .34);
  float bed = getNoise(p * 7. + getOrbit(1.) * .4);
  return mix(#03161E, #0A4C54, light * (.6 + bed * .6)) + #58D8C0 * getCaustics(p * 13. + bed) * (.03 + light * bed * .26);
}`,
  },
  drawShapes(stage) {
    const drawSwimmingKoi = (
      center: Point,
      phase: number,
      scale: Point,
      bodyColor: string,
      patchColor: string,
    ): Shape => {
      const koi = groupShapes(drawKoi(stage, bodyColor, patchColor), { position: [-115, 0], scale: 125 });
      return groupShapes(groupShapes(koi, { rotation: rampValue(0, 360, [2, phase]) }), { position: center, scale });
    };
    const padPositions = [
      ...parsePoints('-190,90 -135,30 -205,175 200,300 165,225 -195,560 -205,705 185,720 130,810 205,850 -120,880'),
      ...stage.scatterPoints(9, 0, STAGE_HEIGHT).filter(([x]) => Math.abs(x) > 270),
    ];
    return [
      drawSwimmingKoi([20, 250], 0.1, [70, 70], '#2C6868', '#7C5838'),
      drawSwimmingKoi([-20, 730], 0.85, [-75, 75], '#38746E', '#1A3C44'),
      drawSwimmingKoi([10, 400], 0.16, [-90, 90], '#E8A030', '#F8D070'),
      drawSwimmingKoi([15, 560], 0.11, [112, 112], '#F0E8DC', '#E8482A'),
      drawSwimmingKoi([15, 520], 0.54, [100, 100], '#F06C2C', '#F8E8D8'),
      stage.scatterPoints(5, 150, 800).map(point => drawRipple(point, 75, 1, '#A0E8DC', stage.pickTiming(6, 9))),
      padPositions.map(position => drawLilyPad(stage, position, stage.pickNumber(28, 52))),
      drawLotus([-176, 545], 105),
      drawLotus([180, 745], 75),
    ];
  },
};
