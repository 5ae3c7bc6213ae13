import { createEllipse, movePoint, ORIGIN, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createRadialGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawMotes } from '../parts/particles';
import { STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const WARM_COLORS = ['#FFB050', '#FF8848', '#FFD088', '#F86078'];
const COOL_COLORS = ['#38B8C8', '#5880E8', '#B060C8'];

/** An out-of-focus light: a disc with a slightly brighter rim. */
function drawDisc(stage: Stage, center: Point, radius: number, color: string, opacity: number): Shape {
  const paint = createRadialGradient(ORIGIN, radius, `${color}A8 ${color}C0@.78 ${color}@.92 ${color}00`);
  return groupShapes(
    drawFill(createEllipse(ORIGIN, radius), paint, oscillateValue(opacity * 0.45, opacity, stage.pickTiming(3, 6))),
    {
      position: oscillateValue(
        center,
        movePoint(center, stage.pickNumber(-1.4, 0.2), 14 + radius),
        stage.pickTiming(1, 2),
      ),
    },
  );
}

export const bokeh: SceneDefinition = {
  shader: {
    resolution: 0.3,
    source: `
float3 getColor(float2 p) {
  float offset = p.y - .6 + .17 * sin(p.x * 4.5);
  return #040814 + #082C40 * getBell(length(p - float2(-.2, .22) - getOrbit(1.) * .04), .3) + #280A28 * getBell(offset - .08, .24)
    + #903808 * getBell(offset, .11) * (.35 + .5 * getNoise(p * 6. + getOrbit(2.) * .5));
}`,
  },
  drawShapes(stage) {
    const drawStream = (density: number, spread: number, radius: number, opacity: number): Shape[] =>
      stage
        .scatterPoints(density, -spread, spread)
        .map(([x, offset]) =>
          drawDisc(
            stage,
            [x - 15, 550 - 153 * Math.sin(x / 200) + offset],
            radius * stage.pickNumber(0.6, 1.2),
            stage.pickItem(WARM_COLORS),
            opacity,
          ),
        );
    return [
      stage
        .scatterPoints(14, 40, STAGE_HEIGHT)
        .map(center => drawDisc(stage, center, stage.pickNumber(28, 70), stage.pickItem(COOL_COLORS), 17)),
      drawStream(12, 190, 52, 24),
      drawStream(20, 130, 27, 62),
      drawStream(26, 130, 10, 100),
      drawMotes(stage, 60, 300, 820, '#FFD8A0'),
    ];
  },
};
