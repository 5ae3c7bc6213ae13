import { parseColor, parseStops } from './lottie/shapes';
import type { SceneShader } from './types';

/**
 * `p` is the stage position divided by the stage height. `progress` runs from 0 to 1 once per loop.
 *
 * Noise repeats along x every `period` cells, so adding `progress * period` to x scrolls it seamlessly.
 * `getOrbit` circles `cycleCount` times per loop, for motion without a direction.
 */
const PRELUDE = `
uniform float2 size;
uniform float progress;
const float TAU = 6.2831853;
float getHash(float2 p) {
  float3 q = fract(p.xyx * .1031);
  q += dot(q, q.yzx + 33.33);
  return fract((q.x + q.y) * q.z);
}
float getNoise(float2 p, float period) {
  float2 cell = floor(p), f = fract(p);
  float2 x = floor(mod(cell.x + float2(.5, 1.5), period));
  f = f * f * (3. - 2. * f);
  return mix(mix(getHash(float2(x.x, cell.y)), getHash(float2(x.y, cell.y)), f.x),
    mix(getHash(float2(x.x, cell.y + 1.)), getHash(float2(x.y, cell.y + 1.)), f.x), f.y);
}
float getNoise(float2 p) { return getNoise(p, 512.); }
float getSoftNoise(float2 p, float period) {
  return .55 * getNoise(p, period) + .29 * getNoise(p * 2. + 7.31, period * 2.) + .16 * getNoise(p * 4. + 21.93, period * 4.);
}
float getFractalNoise(float2 p, float period) {
  return .91 * getSoftNoise(p, period) + .09 * getNoise(p * 9. + 51.17, period * 9.);
}
float getFractalNoise(float2 p) { return getFractalNoise(p, 64.); }
float2 getOrbit(float cycleCount) { return sin(progress * TAU * cycleCount + float2(0, TAU / 4.)); }
float getBell(float x, float width) { return exp(-x * x / (width * width)); }
float getGlow(float2 offset, float radius) { return exp(-length(offset) / radius); }
float getFade(float start, float end, float x) { return 1. - smoothstep(start, end, x); }
float2 rotatePoint(float2 p, float angle) { return cos(angle) * p + sin(angle) * float2(-p.y, p.x); }
`;

/** Dithers, since dark gradients show bands at 8 bits per channel. */
const MAIN = `
half4 main(float2 pixel) {
  float3 color = getColor(float2(pixel.x - size.x / 2., pixel.y) / size.y);
  return half4(saturate(color + (getHash(pixel) - .5) / 255.), 1);
}`;

/** Returns an SkSL expression for the color of the gradient `stops` at the expression `position`. */
export function sampleGradient(position: string, stops: string): string {
  return parseStops(stops).reduce((expression, { offset, color }, index, entries) => {
    const start = entries[index - 1]?.offset;
    if (start === undefined) return color;
    return `mix(${expression}, ${color}, saturate((${position} - ${start.toFixed(3)}) / ${(offset - start).toFixed(3)}))`;
  }, '');
}

/** Returns the complete SkSL program, with each `#RRGGBB` replaced by a `float3`. */
export function buildShaderSource({ source }: SceneShader): string {
  return PRELUDE + source.replace(/#[0-9A-F]{6}/g, color => `float3(${parseColor(color).rgb.join()})`) + MAIN;
}
