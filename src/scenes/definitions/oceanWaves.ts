import { drawFlock } from '../parts/particles';
import { STRATUS_SKSL } from '../parts/shaderSnippets';
import { drawMist, drawStars } from '../parts/sky';
import { sampleGradient } from '../shader';
import { type SceneDefinition } from '../types';

export const oceanWaves: SceneDefinition = {
  shader: {
    resolution: 0.8,
    source: `${STRATUS_SKSL}
float3 getColor(float2 p) {
  float3 sky = ${sampleGradient('p.y', '#081C3C #16406C@.25 #4C548C@.41 #B0687C@.5')} + #FF8C38 * getGlow((p - float2(-.1, .5)) * float2(.6, 1.6), .05) * .6;
  if (p.y < .5) return mix(sky, ${sampleGradient('p.y', '#1C3860 #645C90@.3 #D07880@.48')}, getStratus(p + .02, .55) * .75);
  float scale = .03, inset = 1., crest = 0., x = p.x * 12.;
  float firstRow = floor(log((p.y - .485) / .0147) / log(1.36));
  for (int index = 0; index < 2; index++) {
    float row = firstRow + float(index), rowScale = .035 * pow(1.36, row);
    float rowX = p.x / (.08 + rowScale * .62) - progress * 4. + row * row * .37;
    float angle = rowX * TAU + sin(rowX * TAU / 2. + row) * .6;
    float height = exp(sin(angle - .55 * sin(angle)) * 1.3 - 1.2) * (.8 + .25 * sin(angle / 2. + row * 2. + progress * TAU * 7.));
    float rowInset = p.y - .485 - rowScale * (.42 - height * .08 - .008 * getNoise(float2(rowX * 14., row) + getOrbit(6.), 56.));
    if (rowInset >= 0.) { scale = rowScale; inset = rowInset; crest = height; x = rowX; }
  }
  float face = inset / scale, depth = (p.y - .485) * 2.6;
  float texture = getFractalNoise(float2(x * 9. + face * 14., face * 60. - crest * 2.5 + scale * 300.), 36.);
  crest *= smoothstep(0., .0025, inset);
  float3 color = mix(#031838, #0A3860, texture) + #10B8A8 * crest * exp(-face * 20.) * (.3 + texture * .5);
  color += #FF9060 * smoothstep(.46, .75, texture) * getBell(p.x + .1, .05 + depth * .12) * (1. - crest * .6) * .85 * exp(-depth * 1.8);
  float foam = getBell(texture - .5, .03) * exp(-face * 26.) * .6 + smoothstep(0., .14, texture * crest - .22 - face * 15.);
  color = mix(color, #D8E8EC, saturate(foam * crest) * (.95 - depth * .6));
  return mix(color, sky * float3(.72, .8, .95), exp(-depth * 9.) * .85);
}`,
  },
  drawShapes: stage => [
    drawStars(stage, 40, 200),
    drawFlock(stage, [90, 385], 4, '#16264A'),
    drawMist(stage, 452, '#D88888', 20),
  ],
};
