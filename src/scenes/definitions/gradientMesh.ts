import { createSpline, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createLinearGradient, drawStroke, groupShapes } from '../lottie/shapes';
import { sampleProfile } from '../parts/terrain';
import { createSeries } from '../stage';
import { type SceneDefinition } from '../types';

export const gradientMesh: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `
float4 weighColor(float2 offset, float3 color) { return float4(color * color, 1) / pow(dot(offset, offset) + .014, 2.4); }
float3 getColor(float2 p) {
  float t = progress * TAU, shade = 1.;
  p.x *= .5 * size.y / size.x;
  float2 q = p + .06 * sin(p.yx * float2(7, 9) + float2(t, -t * 2.));
  for (int index = 0; index < 3; index++) {
    float fold = float(index);
    float offset = p.y - .36 - fold * .2 + p.x * (.75 - fold * .2) + .06 * sin(p.x * 9. + fold * 2.2 + t * 2.);
    float side = smoothstep(-.0015, .0015, offset), strength = .6 + .4 * sin(p.x * 7. + fold * 2. - t);
    q += side * exp(-abs(offset) * 5.) * float2(.16 * cos(fold * 3.), .07) * strength;
    shade *= 1. + strength * mix(-.34 * exp(-abs(offset) * 16.), .24 * exp(-abs(offset) * 26.), side);
  }
  float4 sum = weighColor(q - float2(-.15, .04), #101058) + weighColor(q - float2(.24, .2) - getOrbit(1.) * .05, #5420C0)
    + weighColor(q - float2(-.24, .42) + getOrbit(2.) * .05, #0860D8) + weighColor(q - float2(.2, .52) - getOrbit(2.).yx * .06, #D02880)
    + weighColor(q - float2(.2, .82) + getOrbit(1.) * .05, #E05838) + weighColor(q - float2(-.2, .76), #6020B0) + weighColor(q - float2(-.05, 1.08), #200C58);
  return sqrt(sum.rgb / sum.a) * shade;
}`,
  },
  drawShapes(stage) {
    const threads = createSeries(12, fraction =>
      createSpline(
        sampleProfile(
          stage,
          x => Math.sin(x / 130 + fraction * 1.5) * (50 + fraction * 40) - (x * 220) / stage.width + fraction * 50,
          50,
        ),
        false,
      ),
    );
    const paint = createLinearGradient([stage.left, 0], [stage.right, 0], '#A0D8FF08 #FFFFFF38 #FFC0D808');
    return [
      groupShapes(drawStroke(threads, paint, 0.7), {
        position: oscillateValue<Point>([0, 480], [0, 530], [1, 0.25]),
        scale: oscillateValue<Point>([100, 70], [115, 120], [2, 0.25]),
      }),
    ];
  },
};
