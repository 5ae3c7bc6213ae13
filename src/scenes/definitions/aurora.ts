import { parsePoints } from '../lottie/geometry';
import { drawFill, type Shape } from '../lottie/shapes';
import { createPine, createTreeline } from '../parts/plants';
import { WATER_SKSL } from '../parts/shaderSnippets';
import { drawBand, drawBrightStar, drawMist, drawStars } from '../parts/sky';
import { createLand, drawHill, drawPeak } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { type SceneDefinition } from '../types';

export const aurora: SceneDefinition = {
  shader: {
    resolution: 0.55,
    source: `${WATER_SKSL}
float3 getCurtain(float2 p, float base, float slope, float seed, float3 low, float3 high) {
  float t = progress * TAU;
  float x = p.x / (.62 + p.y * .7);
  float fold = x + .014 * sin(x * 17. + p.y * 9. + seed + t * 2.);
  float rays = .6 * getNoise(float2(fold * 30., seed) + getOrbit(2.) * 1.3) + .4 * getNoise(float2(fold * 110., seed) - getOrbit(3.) * 1.6);
  float height = base + slope * sin(x * 3.) + .04 * sin(fold * 10. + seed - t) + .009 * sin(fold * 27. + seed * 2. + t * 3.) + rays * .018 - p.y;
  float above = max(height, 0.);
  float light = smoothstep(-.02, .026, height) * (exp(-above / (.02 + .15 * rays)) * (.1 + rays * 1.3) + exp(-above * 30.) * 1.1);
  light *= .68 + .32 * sin(x * 8. + seed * 3. + t * 2.);
  return mix(low, high, smoothstep(.02, .2, above)) * light * (1. + above * 2.) + low * .09 * exp(-abs(height) * 13.);
}
float3 getColor(float2 p) {
  float depth = p.y - .74;
  p = reflectPoint(p, .74, .22);
  if (depth > 0.) p.y -= .07 + depth * .8;
  float3 light = getCurtain(p, .548, -.085, 1.2, #18FFA0, #1858FF) * 1.05
    + getCurtain(p, .3, .13, 4.4, #1890FF, #A020F0) * .5
    + getCurtain(p, .655, .03, 8.3, #7838FF, #C020B8) * .42;
  float3 sky = ${sampleGradient('p.y', '#04061E #070D30@.4 #0E1C4C@.74')};
  return (sky + (1. - exp(-light)) * (1. - sky)) * (depth > 0. ? .7 - depth * 1.5 : 1.);
}`,
  },
  drawShapes(stage) {
    const shoreY = 667;
    const getBankY = (x: number): number => 915 - Math.min(95, (x * x) / 520);
    const drawRange = (density: number, height: number, shadeStops: string, lightStops: string): Shape[] =>
      stage
        .scatterPoints(density, 0.7, 1)
        .flatMap(([x, scale]) =>
          drawPeak(
            stage,
            [x, shoreY - height * scale * Math.min(1, 0.5 + Math.abs(x) / 300)],
            shoreY,
            shadeStops,
            lightStops,
          ),
        );
    const pines = parsePoints('-212,215 -178,160 -148,105 160,95 186,150 216,195').map(([x, height]) =>
      createPine(stage, [x, getBankY(x) + 12], height),
    );
    return [
      drawStars(stage, 170, 600),
      drawBrightStar(stage, [150, 95], 11, '#9CC8FF'),
      drawRange(4, 135, '#16264F #101C42', '#5C93B4 #2B4C7C@.5 #16285A'),
      drawBand(stage, 610, shoreY, '#2A5A8A00 #2A5A8A88'),
      drawFill(
        createLand(
          createTreeline(stage, () => shoreY - 2, 15),
          shoreY + 1,
        ),
        '#08122C',
      ),
      drawBand(stage, shoreY, 735, '#08122C #0A1634CC@.25 #0A163400'),
      drawMist(stage, shoreY + 4, '#4FB8C8', 16),
      drawHill(stage, getBankY, 920, '#030716 #02040E', pines),
    ];
  },
};
