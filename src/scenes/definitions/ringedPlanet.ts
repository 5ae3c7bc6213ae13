import { createEllipse, movePoint, parsePoints, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createRadialGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawBand, drawBrightStar, drawStars } from '../parts/sky';
import { drawPeak, drawRidge } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

function drawMoon(position: Point, radius: number, stops: string): Shape {
  return groupShapes(
    drawFill(
      createEllipse(position, radius),
      createRadialGradient(movePoint(position, -2.5, radius * 0.75), radius * 1.5, stops),
    ),
    {
      position: oscillateValue<Point>([-radius * 2, radius], [radius * 2, -radius], [1, 0.25]),
    },
  );
}

export const ringedPlanet: SceneDefinition = {
  shader: {
    resolution: 1,
    source: `
const float3 LIGHT = float3(-.56, -.68, .47), AXIS = float3(0, -.954, .3);
float getRingDensity(float radius) {
  return smoothstep(1.25, 1.5, radius) * getFade(2.2, 2.23, radius) * smoothstep(.015, .045, abs(radius - 1.88))
    * (.45 + .35 * getNoise(float2(radius * 11., 2)) + .1 * sin(radius * 70.));
}
float3 getColor(float2 p) {
  float2 q = rotatePoint(p - float2(.055, .585), .42 + .015 * getOrbit(1.).x) / .13;
  float radius = length(q);
  float3 color = #050618 + #2A1C64 * getGlow(p - float2(-.3, .2), .3) + #0C3C58 * getGlow(p - float2(.3, .85), .25);
  color += #E89870 * exp(-abs(radius - 1.) * 14.) * .3 * saturate(dot(q, LIGHT.xy) + .2);
  if (radius < 1.) {
    float3 normal = float3(q, sqrt(1. - radius * radius));
    float latitude = dot(normal, AXIS);
    float storm = getNoise(float2(q.x * 4. - progress * 6., latitude * 16.), 6.);
    float belt = .65 * getNoise(float2(latitude * 8. + storm * .35, 5)) + .35 * getNoise(float2(latitude * 30. + storm, 9));
    float reach = -latitude / dot(LIGHT, AXIS);
    float light = smoothstep(-.15, 1., dot(normal, LIGHT)) * (1. - step(0., reach) * getRingDensity(length(normal + LIGHT * reach)));
    float3 surface = ${sampleGradient('belt', '#8C4650@.2 #C87C5C@.5 #E8BC90@.8')} * light * .92 + #141638 * (1. - light) + #5868C8 * pow(1. - normal.z, 3.) * .35;
    color = mix(color, surface, getFade(.988, 1., radius));
  }
  float3 ring = float3(q, q.y * 3.18);
  float along = dot(ring, LIGHT);
  float shadow = along < 0. ? smoothstep(.94, 1.04, length(ring - LIGHT * along)) : 1.;
  return mix(color, mix(#E0AC88, #8C84C0, smoothstep(1.4, 2.2, length(ring))) * (.14 + .86 * shadow),
    getRingDensity(length(ring)) * (q.y > 0. ? 1. : smoothstep(.988, 1., radius)));
}`,
  },
  drawShapes: stage => [
    drawStars(stage, 230, 400),
    groupShapes(drawStars(stage, 50, 130), { position: [0, 790], scale: [100, -100] }),
    parsePoints('-170,150 160,70 -150,690 175,660').map(point =>
      drawBrightStar(stage, point, stage.pickNumber(9, 18), '#A8C0FF'),
    ),
    drawMoon([-140, 335], 12, '#D8E0F4 #6870A8@.55 #10122C'),
    drawMoon([160, 262], 5, '#F4D0B0 #A06860@.55 #10122C'),
    stage
      .scatterPoints(4, 735, 785)
      .flatMap(summit => drawPeak(stage, summit, 860, '#12142E #0A0C22', '#6A5478 #1A1838')),
    drawBand(stage, 770, 860, '#2A2A5C00 #2A2A5CAA'),
    drawRidge(stage, 815, 36, STAGE_HEIGHT, '#0A0A1E #04040E'),
  ],
};
