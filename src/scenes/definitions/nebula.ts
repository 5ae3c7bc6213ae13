import { type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { groupShapes, type Shape } from '../lottie/shapes';
import { scatterAround } from '../parts/plants';
import { drawBrightStar, drawStars } from '../parts/sky';
import { STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

export const nebula: SceneDefinition = {
  shader: {
    resolution: 0.55,
    source: `
float3 getColor(float2 p) {
  float2 q = rotatePoint(p - float2(.01, .52), -.5);
  float warp = getFractalNoise(q * 6. + 20. + getOrbit(1.) * .22);
  float gas = getFractalNoise(q * 11. + warp * 2.2 + 3. - getOrbit(1.).yx * .3);
  float detail = getFractalNoise(q * 26. + gas * 2.5 + 11.);
  float radius = length(q * float2(1.35, .8)) + (warp - .5) * .26 + (gas - .5) * .14;
  float3 light = #18B4E8 * getBell(radius, .15) * (.12 + gas * detail * 2.6)
    + #FF7A50 * getBell(radius - .15, .06) * pow(detail, 3.) * 3.4
    + #E02C8C * getBell(radius - .2, .075) * gas * (.35 + detail)
    + #4824C8 * getBell(radius - .27, .17) * gas * .75;
  light *= 1. - .85 * smoothstep(.42, .74, gas * .5 + detail * .5) * smoothstep(.02, .2, radius);
  light += #FFB0D8 * getBell(gas * .7 + detail * .3 - .46, .03) * getBell(radius - .13, .11) * .16;
  light += #C8F0FF * getGlow(q, .035) * .9;
  return #050418 + 1. - exp(-light * 1.15);
}`,
  },
  drawShapes(stage) {
    const addParallax = (shapes: Shape[], distance: number): Shape =>
      groupShapes(shapes, {
        position: oscillateValue<Point>([-distance, distance / 2], [distance, -distance / 2], [1, 0.25]),
      });
    const brightStars = stage
      .scatterPoints(9, 40, 860)
      .map(point =>
        drawBrightStar(stage, point, stage.pickNumber(8, 24), stage.pickItem(['#8CD0FF', '#FFB8D8', '#FFD8A8'])),
      );
    return [
      addParallax(drawStars(stage, 300, STAGE_HEIGHT), 8),
      drawBrightStar(stage, [9, 468], 44, '#A8E4FF'),
      scatterAround(stage, [[9, 468]], 5, 60).map(point => drawBrightStar(stage, point, 9, '#A8E4FF')),
      addParallax(brightStars, 22),
    ];
  },
};
