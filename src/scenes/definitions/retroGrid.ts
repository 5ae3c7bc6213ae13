import {
  createPolygon,
  mirrorPoints,
  parsePoints,
  transformPoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { oscillateValue, repeatSteps } from '../lottie/motion';
import { createVerticalGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { drawBand, drawGlow, drawOvalGlow, drawStars } from '../parts/sky';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const HORIZON_Y = 604;

function drawGrid({ left, right, width }: Stage): Shape[] {
  const paint = createVerticalGradient(HORIZON_Y, STAGE_HEIGHT, '#FF58D044 #FF48C8@.3 #8848FF');
  const columnCount = Math.ceil(width / 32);
  const columns = createSeries(columnCount * 2 + 1, (_, index) =>
    createPolygon(
      [
        [(index - columnCount) * 16, HORIZON_Y],
        [(index - columnCount) * 120, STAGE_HEIGHT],
      ],
      false,
    ),
  );
  const rowCount = 12;
  const rowPath = createSeries(13, (fraction): [number, Point] => [
    fraction,
    [0, HORIZON_Y - 52 + 52 / (1 - fraction * 0.865)],
  ]);
  const row = createPolygon(
    [
      [left, 0],
      [right, 0],
    ],
    false,
  );
  return [
    drawStroke(columns, paint, 5, 14),
    drawStroke(columns, paint, 1.1, 85),
    ...createSeries(rowCount, (_, index) =>
      groupShapes([drawStroke(row, '#F048D020', 5), drawStroke(row, '#F058D8B0', 1)], {
        position: repeatSteps(rowPath, [2, index / rowCount]),
      }),
    ),
  ];
}

function drawWireframeRange(stage: Stage, side: number): Shape[] {
  const facets = createSeries(Math.ceil(stage.right / 60), (_, index) => {
    const x = side * (stage.right - index * 42 * (stage.right > 300 ? 1.25 : 1));
    const height = Math.min(125, Math.abs(x) * 0.55 - 20) * stage.pickNumber(0.8, 1.1);
    const placePoints = (text: string): Geometry =>
      createPolygon(
        transformPoints(
          parsePoints(text).map(point => [point[0] * side, point[1]]),
          [x, HORIZON_Y],
          height / 10,
        ),
      );
    return [
      drawFill(
        placePoints('-10,0 -5,-4.5 0,-10 4,-6 10,0'),
        createVerticalGradient(HORIZON_Y - height, HORIZON_Y, '#281468 #12062E'),
      ),
      drawStroke(
        [
          placePoints('-10,0 -5,-4.5 0,-10 4,-6 10,0 3,0 4,-6 -1,-4 -5,-4.5 -4,0'),
          placePoints('0,-10 -1,-4 -4,0 3,0 -1,-4'),
        ],
        createVerticalGradient(HORIZON_Y - height, HORIZON_Y, '#58E8FF #6848F055'),
        0.9,
      ),
    ];
  });
  return facets.flat();
}

/** A disc cut into slices whose gaps widen toward the horizon. */
function drawSun(): Shape {
  const radius = 105;
  const slices = parsePoints('-105,-34 -32,-18 -15,-2 2,14 19,30 36,45 52,60').map(([top, bottom]) =>
    createPolygon(
      mirrorPoints(
        createSeries(top < -100 ? 24 : 3, fraction => {
          const y = top + (bottom - top) * fraction ** 2;
          return [Math.sqrt(radius ** 2 - y ** 2), y];
        }),
      ),
    ),
  );
  return groupShapes(drawFill(slices, createVerticalGradient(-radius, 60, '#FFD060 #FF7060@.45 #F020A0')), {
    position: [0, HORIZON_Y - 64],
  });
}

export const retroGrid: SceneDefinition = {
  drawShapes: stage => [
    drawBand(stage, 0, HORIZON_Y, '#08041E #1C0A48@.5 #501470@.82 #A02080'),
    drawStars(stage, 130, 440),
    drawGlow([0, 538], 270, '#FF3898', oscillateValue(55, 75, [6, 0])),
    drawSun(),
    drawWireframeRange(stage, -1),
    drawWireframeRange(stage, 1),
    drawBand(stage, HORIZON_Y, STAGE_HEIGHT, '#38105C #12062E@.35 #060218'),
    drawOvalGlow([0, HORIZON_Y + 40], 150, 130, '#FF3898', 35),
    drawGrid(stage),
    drawBand(stage, HORIZON_Y - 26, HORIZON_Y + 26, '#FF58D000 #FF58D055@.45 #FFC8F0DD@.5 #FF58D055@.55 #FF58D000'),
  ],
};
