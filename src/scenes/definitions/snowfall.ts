import {
  createEllipse,
  createPolygon,
  createRectangle,
  createSpline,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue, pulseOpacity, rampValue } from '../lottie/motion';
import {
  createLinearGradient,
  createVerticalGradient,
  drawFill,
  drawStroke,
  groupShapes,
  type Paint,
  type Shape,
} from '../lottie/shapes';
import { drawParticleSheet } from '../parts/particles';
import { createForest, createPine, createTreeline } from '../parts/plants';
import { drawBand, drawGlow, drawOvalGlow } from '../parts/sky';
import { createHillProfile, createLand, drawHill, drawPeak } from '../parts/terrain';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

function drawSnowyPine(stage: Stage, [x, y]: Point, height: number): Shape[] {
  const bough = parsePoints('0,-3 5,-1 11,5 11,5 6,4 3,2 0,3 -3,2 -6,4 -11,5 -11,5 -5,-1');
  const boughs = createSeries(Math.round(height / 7), (fraction, index) => {
    const depth = 0.08 + fraction ** 0.7 * 0.76;
    const offset = ((index % 3) - 1) * stage.pickNumber(0.7, 1.1);
    return createSpline(
      transformPoints(
        bough,
        [x + offset * depth * height * 0.12, y - height * (1 - depth)],
        (height / 200) * (0.35 + depth * 1.2),
        offset * 0.4,
      ),
    );
  });
  return [
    drawOvalGlow([x + 8, y], height * 0.45, height * 0.07, '#0E1C3C'),
    drawFill(createPine(stage, [x, y], height), '#0E1C3C'),
    drawFill(boughs, createLinearGradient([x - 40, 0], [x + 40, 0], '#A4BCE4 #506CA4')),
  ];
}

function drawCabin(position: Point): Shape {
  const drawPart = (outline: string, paint: Paint): Shape => drawFill(createPolygon(parsePoints(outline)), paint);
  const panes = [-25, -18.5, 14, 20.5].flatMap(x => [-21, -14].map(y => createRectangle(x, y, 5.5, 6)));
  const smoke = createSeries(5, (_, index) =>
    groupShapes(drawGlow(ORIGIN, 24, '#B8C8E8', pulseOpacity(45, [5, index / 5])), {
      position: rampValue<Point>([20, -62], [2, -135], [5, index / 5]),
      scale: rampValue<Point>([20, 35], [130, 130], [5, index / 5]),
    }),
  );
  return groupShapes(
    [
      ...smoke,
      drawPart('-42,2 -42,-28 -19,-52 4,-28 4,3', '#40282E'),
      drawPart('4,3 4,-30 42,-28 42,0', '#281C2A'),
      drawFill(
        createSeries(5, fraction => createRectangle(-42, -26 + fraction * 24, 84, 0.8)),
        '#140E1C88',
      ),
      drawFill(
        createSpline(parsePoints('-20,-56 -20,-56 4,-56 27,-54 38,-41 49,-26 28,-24 5,-24 -6,-38')),
        createVerticalGradient(-56, -24, '#C4D4F4 #8CA4D4'),
      ),
      drawStroke(createPolygon(parsePoints('-47,-25 -19,-54'), false), '#C4D4F4', 5),
      drawPart('16,-48 16,-63 24,-63 24,-46', '#30283C'),
      drawFill(createRectangle(14.5, -66, 11, 4, 2), '#C4D4F4'),
      drawOvalGlow([-4, 12], 90, 22, '#FFB060', 60),
      ...[-19, 20].map(x => drawGlow([x, -14], 36, '#FF9C40', oscillateValue(55, 75, [19, 0]))),
      drawFill([...panes, createEllipse([-19, -36], 2.5)], '#FFDC90'),
    ],
    { position },
  );
}

function drawSnow(stage: Stage, depth: number): Shape {
  const sheet = drawParticleSheet(stage, 80 - depth * 74, 450, 2 + Math.round(depth * 3), points =>
    depth < 1
      ? drawFill(
          points.map(point => createEllipse(point, 0.8 + depth * 1.8)),
          '#FFFFFF',
          45 + depth * 45,
        )
      : groupShapes(points.map(point => drawGlow(point, 11, '#FFFFFF', 80))),
  );
  return groupShapes(sheet, {
    position: oscillateValue<Point>([-8 - depth * 20, 0], [8 + depth * 20, 0], stage.pickTiming(4, 6)),
  });
}

export const snowfall: SceneDefinition = {
  drawShapes(stage) {
    const getFarY = createHillProfile(stage, 560, 12);
    const getMiddleY = createHillProfile(stage, 592, 8);
    return [
      drawBand(stage, 0, 600, '#0A1230 #1A2C5C@.45 #44548C@.8 #7C70A0'),
      drawGlow([-190, 400], 260, '#8CA4E8', 30),
      drawPeak(stage, [-40, 385], 580, '#1C2A5C #34447C', '#A8B8E4 #606CA4'),
      stage
        .scatterPoints(3, 445, 490)
        .flatMap(summit => drawPeak(stage, summit, 580, '#223264 #3C4A82', '#8C9CD0 #58649C')),
      drawBand(stage, 470, 590, '#6470A800 #6470A8'),
      drawFill(
        createLand(createTreeline(stage, getFarY, 26), 620),
        createVerticalGradient(530, 610, '#2C3E74 #50629C'),
      ),
      drawFill(createForest(stage, getMiddleY, 20, 62), '#1C2E5C'),
      drawHill(stage, getMiddleY, 740, '#6078B0 #283C74@.8'),
      drawCabin([112, 606]),
      drawFill(
        createSpline(parsePoints('50,614 72,603 100,607 130,605 156,601 180,612 116,622')),
        createVerticalGradient(601, 620, '#8490C0 #B89890AA@.4 #B8989000'),
      ),
      drawHill(stage, createHillProfile(stage, 690, 20, 620), 850, '#5870AC #1C2C64@.75'),
      parsePoints('-140,150 -200,270 222,190').flatMap(([x, height]) =>
        drawSnowyPine(stage, [x, 655 + height * 0.48], height),
      ),
      drawHill(stage, createHillProfile(stage, 775, 22, 700), STAGE_HEIGHT, '#48609C #16224E'),
      createSeries(4, depth => drawSnow(stage, depth)),
    ];
  },
};
