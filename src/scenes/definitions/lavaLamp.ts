import { createEllipse, ORIGIN } from '../lottie/geometry';
import { getSpreadPhase } from '../lottie/motion';
import { createRadialGradient, drawFill } from '../lottie/shapes';
import { drawMotes, driftShape } from '../parts/particles';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

export const lavaLamp: SceneDefinition = {
  shader: {
    resolution: 0.9,
    source: `
float3 getColor(float2 p) {
  float field = exp((p.y - .95) * 22.);
  float2 slope = float2(0, field * 22.);
  for (int index = 0; index < 9; index++) {
    float seed = float(index), radius = .034 + .05 * fract(seed * .37 + .9);
    float2 center = float2(size.x / size.y * .33 * sin(seed * 2.4 + 1.) + .025 * sin(progress * TAU * 2. + seed), .6 + .38 * sin(progress * TAU * (1. + step(6., seed)) + seed * 1.63));
    float2 q = (p - center) * float2(1, .84) / radius;
    float weight = exp(1.2 - 1.2 * dot(q, q));
    field += weight;
    slope -= 2.4 * weight * q / radius;
  }
  float3 wax = ${sampleGradient('p.y', '#B01890@.15 #E02860@.5 #F05820@.9')};
  float3 liquid = ${sampleGradient('p.y', '#14062E #300A50@.5 #681050')} * (.6 + .4 * getBell(p.x, .3)) + wax * pow(min(field, 1.), .4) * .24;
  float3 normal = normalize(float3(-slope / (field + .001) * .022, sqrt(max(log(field + .001), .001))));
  float3 color = wax * (.62 + .3 * normal.z + .2 * normal.y) + #FFA040 * pow(saturate(dot(normal, float3(.25, .9, .3))), 3.) * .55
    + #FF80C0 * pow(1. - normal.z, 2.) * .3 + #FFD0E0 * pow(saturate(dot(normal, float3(-.42, -.56, .71))), 22.) * .2;
  return mix(liquid, color, smoothstep(-.0012, .0012, (field - 1.) / (length(slope) + 1.)));
}`,
  },
  drawShapes: stage => [
    drawMotes(stage, 50, 0, STAGE_HEIGHT, '#FF90B0'),
    stage
      .scatterPoints(10, 2, 7)
      .map(([x, radius], index) =>
        driftShape(
          stage,
          drawFill(
            createEllipse(ORIGIN, radius),
            createRadialGradient([0, -radius / 3], radius * 1.3, '#E0286044@.3 #FF9868'),
          ),
          [x, 920],
          [x, -20],
          [1 + (index % 2), getSpreadPhase(index)],
          8,
        ),
      ),
  ],
};
