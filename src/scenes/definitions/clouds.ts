import { createPolygon, mirrorPoints, ORIGIN, parsePoints, transformPoints, type Point } from '../lottie/geometry';
import { rampValue } from '../lottie/motion';
import { createVerticalGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawCrescent, drawStars } from '../parts/sky';
import { sampleGradient } from '../shader';
import { type Stage } from '../stage';
import { type SceneDefinition } from '../types';

function drawAirplane(stage: Stage): Shape {
  const outline = mirrorPoints(parsePoints('0,-10 1.2,-7 1.2,-3 11,3 11,4.4 1.2,1.5 .8,7 4,9.4 4,10.4 0,9.5'));
  const trails = [-2, 2].map(x =>
    createPolygon([
      [x, 8],
      [x + 3, 300],
      [x - 3, 300],
    ]),
  );
  return groupShapes(
    [
      drawFill(trails, createVerticalGradient(8, 300, '#FFD8D0CC #FFB0B000')),
      drawFill(createPolygon(transformPoints(outline, ORIGIN, 0.55)), '#FFE8E0'),
    ],
    {
      rotation: 76,
      position: rampValue<Point>(
        [stage.left - 30, 455 + stage.width / 8],
        [stage.right + 310, 370 - stage.width / 8],
        [1, 0.42],
      ),
    },
  );
}

export const clouds: SceneDefinition = {
  shader: {
    resolution: 0.5,
    source: `
float2 getPuffs(float2 p, float period) {
  float2 sum = float2(0);
  float weight = .62;
  for (int octave = 0; octave < 3; octave++) {
    float3 blend = float3(0);
    for (int y = 0; y < 2; y++) for (int x = 0; x < 2; x++) {
      float row = floor(p.y) + float(y), shift = fract(row * .618);
      float column = floor(p.x - shift) + float(x);
      float random = getHash(float2(floor(mod(column + .5, period)), row));
      float2 offset = p - float2(column + shift, row), window = 1. - offset * offset;
      float height = .55 + random * .6 - dot(offset, offset) * 1.3;
      blend += float3(height, dot(offset, float2(.6, -.8)), 1) * exp(height * 9.) * window.x * window.y;
    }
    sum += blend.xy / blend.z * float2(weight, sqrt(weight));
    p = p * 2.5 + 3.7; period *= 2.5; weight *= .4;
  }
  return sum;
}
float3 getColor(float2 p) {
  float glow = getGlow(p - float2(.14, .55), .14);
  float3 color = float3(0);
  float clearance = 1.;
  for (int index = 0; index < 5; index++) {
    float depth = 1. - float(index) / 4., relief = .04 + depth * .1;
    float inset = p.y - .585 - depth * (.2 + depth * .16) + (.012 + depth * .05) * sin(p.x * 9. + depth * 15. - 1.);
    if (inset < -relief * 1.1 || clearance < .01) continue;
    float2 puffs = getPuffs(p * float2(1, 1.25) * (19. - depth * 12.) + float2(progress * 4., depth * 31.), 4.);
    inset += puffs.x * relief;
    float light = exp(-max(inset, 0.) / (.045 + depth * .05)) * (.72 - depth * .22) * (1. + puffs.y * .6) + puffs.y * .045 + glow * .3;
    float cover = smoothstep(0., .006 + depth * .01, inset);
    color += mix(${sampleGradient('light', '#242C74 #584CA0@.28 #B870A8@.62 #FFB8A0')}, #9868B0, (1. - depth) * .25) * cover * clearance;
    clearance *= 1. - cover;
  }
  return color + clearance * (${sampleGradient('p.y', '#0E2464 #24449C@.26 #5854B0@.42 #A860A0@.52 #E07888@.58')} + #FFA030 * glow * glow * .7);
}`,
  },
  drawShapes: stage => [drawStars(stage, 50, 240), drawCrescent([-155, 150], 13, '#FFF0E8'), drawAirplane(stage)],
};
