import { parsePoints } from '../lottie/geometry';
import { drawFill, type Shape } from '../lottie/shapes';
import { createPine, createTreeline } from '../parts/plants';
import { drawBand, drawBrightStar, drawMist, drawStars } from '../parts/sky';
import { createLand, drawHill, drawPeak } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { type SceneDefinition } from '../types';

export const aurora: SceneDefinition = {
  shader: {
    resolution: 0.6,
    source: `
float3 getCurtain(float2 p, float base, float slope, float seed, float3 low, float3 high) {
  float t = progress * TAU;
  float x = p.x / (.62 + p.y * .7);
  float fold = x + .022 * sin(x * 17. + p.y * 9. + seed + t * 2.);
  float height = base + slope * sin(x * 3.) + .042 * sin(fold * 11. + seed - t) + .014 * sin(fold * 29. + seed * 2. + t * 3.) - p.y;
  float rays = .62 * getNoise(float2(fold * 26., seed) + getOrbit(2.) * 1.3) + .38 * getNoise(float2(fold * 95., seed) - getOrbit(3.) * 1.6);
  float above = max(height, 0.);
  float light = smoothstep(-.014, .02, height) * exp(-above / (.035 + .15 * rays)) * (.35 + rays);
  light *= .7 + .3 * sin(x * 8. + seed * 3. + t * 2.);
  return mix(low, high, smoothstep(.01, .2, above)) * light * (1. + above * 3.) + low * .1 * exp(-abs(height) * 12.);
}
float3 getColor(float2 p) {
  float depth = max(p.y - .74, 0.);
  if (depth > 0.) p = float2(p.x + (getNoise(float2(p.x * 14., p.y * 240.) + getOrbit(4.) * 2.) - .5) * depth * .3, .7 - depth * 1.5);
  float3 light = getCurtain(p, .52, -.1, 1.2, #2CFFB0, #2A62FF) * .95
    + getCurtain(p, .36, .15, 4.4, #22B8F0, #A030F0) * .6
    + getCurtain(p, .64, .03, 8.3, #8A5CFF, #E038B8) * .5;
  float3 sky = ${sampleGradient('p.y', '#050822 #0A1238@.4 #16275A@.74')};
  return (sky + (1. - exp(-light)) * (1. - sky)) * (depth > 0. ? .62 - depth * 1.5 : 1.);
}`,
  },
  drawShapes(stage) {
    const shoreY = 667;
    const getBankY = (x: number): number => 905 - Math.min(95, (x * x) / 520);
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
      createPine(stage, [x, getBankY(x)], height),
    );
    return [
      drawStars(stage, 170, 600),
      drawBrightStar(stage, [150, 95], 11, '#9CC8FF'),
      drawRange(4, 120, '#16264F #101C42', '#5C93B4 #2B4C7C@.5 #16285A'),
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
      drawHill(stage, getBankY, 910, '#030716 #02040E', pines),
    ];
  },
};
