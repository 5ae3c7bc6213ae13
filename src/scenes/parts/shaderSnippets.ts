/** `reflectPoint` maps a point below `horizon` to the point of the sky that rippled water shows there. */
export const WATER_SKSL = `
float2 reflectPoint(float2 p, float horizon, float roughness) {
  float depth = p.y - horizon;
  if (depth <= 0.) return p;
  float2 q = float2(p.x * 3.2, 6.) / (depth + .07);
  float swell = getNoise(q * .9 + getOrbit(4.) * 1.6) - .5, ripple = getNoise(q * 2.3 - getOrbit(5.).yx * 2.4) - .5;
  return float2(p.x + (swell - ripple) * roughness * (.015 + depth * .22),
    horizon - abs(depth * (1. - roughness * .35) + (swell + ripple * .7) * roughness * (.09 + depth * .6)));
}`;

/** `getStratus` is the density of thin clouds that drift and converge toward `horizon`. */
export const STRATUS_SKSL = `
float getStratus(float2 p, float horizon) {
  return smoothstep(.46, .8, getSoftNoise(float2(p.x * 3.4 - progress * 2., log(max(horizon - p.y, 0.) + .12 + p.x * .04) * 8.), 2.));
}`;

/** `getCaustics` is the net of light that a rippled surface focuses. */
export const CAUSTICS_SKSL = `
float getCaustics(float2 p) {
  p += .28 * sin(p.yx * 1.9 + progress * TAU * 5.);
  float first = 9., second = 9.;
  for (int y = -1; y < 2; y++) for (int x = -1; x < 2; x++) {
    float2 cell = floor(p) + float2(x, y);
    float d = length(cell + .5 + .38 * sin(getHash(cell) * float2(41, 67) + progress * TAU * 6.) - p);
    second = min(second, max(first, d));
    first = min(first, d);
  }
  return exp((first - second) * 7.) * (.2 + first);
}`;
