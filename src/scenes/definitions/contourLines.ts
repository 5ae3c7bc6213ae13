import { createEllipse, createSpline, movePoint, ORIGIN, type Geometry, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { drawFill, drawStroke, groupShapes } from '../lottie/shapes';
import { drawRipple } from '../parts/particles';
import { drawBand, drawGlow } from '../parts/sky';
import { createSeries, STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

const LEVEL_COUNT = 22;

/** A closed curve around the origin, with spurs and valleys that turn slowly as `radius` grows. */
function createContour(radius: number): Geometry {
  const pointCount = 24 + Math.round(radius / 14);
  const points = createSeries(pointCount, (_, index): Point => {
    const angle = (index / pointCount) * Math.PI * 2;
    const twist = Math.log(1 + radius / 110) * 0.8;
    const relief =
      0.17 * Math.sin(angle * 2 + 1 + twist) +
      0.12 * Math.sin(angle * 3 - 2 - twist * 1.4) +
      Math.min(0.075, radius / 2200) * Math.sin(angle * 6 + twist * 2.6) +
      Math.min(0.03, radius / 9000) * Math.sin(angle * 11 - twist * 3);
    const [x, y] = movePoint(ORIGIN, angle, radius * (1 + relief));
    return [x + 22 * Math.sin(y / 70), y + 16 * Math.sin(x / 55)];
  });
  return createSpline(points);
}

export const contourLines: SceneDefinition = {
  drawShapes(stage) {
    const summit: Point = [70, 500];
    const terraces = createSeries(LEVEL_COUNT, (elevation, level) => {
      const getRadius = (offset: number): number =>
        10 + (LEVEL_COUNT - level - offset) ** 1.32 * (9.5 + stage.width / 300);
      const outline = createContour(getRadius(0.6));
      const channels = [
        12 + elevation * 22 + elevation ** 5 * 110,
        16 + elevation * 42 + elevation ** 5 * 34,
        30 + elevation * 72 - elevation ** 5 * 24,
      ];
      const color = `#${channels.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
      const isIndexContour = level % 4 === 1;
      return groupShapes(
        [
          groupShapes(drawStroke(outline, '#00080C38', 7), { position: [1.5, 3] }),
          drawFill(outline, color),
          drawStroke(outline, isIndexContour ? '#F8B070' : '#88B0E8', isIndexContour ? 1.3 : 0.8, 30 + level * 2.4),
          drawStroke(createContour(getRadius(1.1)), '#88B0E81C', 0.6),
        ],
        {
          position: summit,
          rotation: oscillateValue(-2.5, 2.5, [2, level / 30]),
          scale: oscillateValue<Point>([97, 97], [103, 103], [4, level / LEVEL_COUNT]),
        },
      );
    });
    return [
      drawBand(stage, 0, STAGE_HEIGHT, '#0A0E1A #0A0E1A'),
      terraces,
      drawGlow(summit, 150, '#FFC070', 22),
      drawRipple(summit, 46, 1, '#FFE8B8', [10, 0.4]),
      drawFill(createEllipse(summit, 2.6), '#FFF0D0'),
    ];
  },
};
