import { createPolygon, movePoint, type Point } from '../lottie/geometry';
import { oscillateValue, pulseOpacity, type Motion } from '../lottie/motion';
import { createVerticalGradient, drawFill, drawStroke, groupShapes, type Paint, type Shape } from '../lottie/shapes';
import { drawRain } from '../parts/particles';
import { createBranches, createGrass, createLeaves, scatterAround } from '../parts/plants';
import { drawOvalGlow } from '../parts/sky';
import { createHillProfile, drawHill, roughenPoints } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

/** Each bolt strikes this often per loop and fades slowly, far below the flash rate that can cause seizures. */
const STRIKE_COUNT = 4;

function drawBolt(stage: Stage, start: Point, end: Point, phase: number): Shape[] {
  const channel = roughenPoints(stage, [start, end], 6, 0.24);
  const forks = channel
    .filter((_, index) => index % 9 === 6 && index < 50)
    .map((point, index) =>
      createPolygon(
        roughenPoints(stage, [point, movePoint(point, index % 2 ? 0.9 : 2.3, 105 - index * 14)], 4, 0.26),
        false,
      ),
    );
  const bolt = createPolygon(channel, false);
  const createFlashOpacity = (peak: number): Motion<number> => pulseOpacity(peak, [STRIKE_COUNT, phase], 0.2, 0.08);
  const createPaint = (color: string): Paint => createVerticalGradient(start[1], start[1] + 45, `${color}00 ${color}`);
  return [
    drawOvalGlow([(start[0] + end[0]) / 2, 540], 80, 210, '#9C8CFF', createFlashOpacity(40)),
    drawOvalGlow(end, 90, 26, '#C8BCFF', createFlashOpacity(80)),
    drawStroke(bolt, createPaint('#B0A0FF'), 5.5, createFlashOpacity(26)),
    drawStroke(forks, createPaint('#D8D0FF'), 0.7, createFlashOpacity(75)),
    drawStroke(bolt, createPaint('#FFFFFF'), 1.8, createFlashOpacity(100)),
  ];
}

export const thunderstorm: SceneDefinition = {
  shader: {
    resolution: 0.5,
    source: `
float getBillows(float2 p, float period) {
  float sum = 0., weight = .6;
  for (int octave = 0; octave < 4; octave++) {
    sum += weight * sqrt(abs(getNoise(p, period) * 2. - 1.) + .04);
    p = p * 2. + float2(p.y * .7, 3.7); period *= 2.; weight *= .44;
  }
  return sum;
}
float getFlash(float phase) {
  float time = fract(progress * ${STRIKE_COUNT}. + phase);
  return .22 + smoothstep(0., .016, time) * getFade(.016, .24, time);
}
float3 getColor(float2 p) {
  float light = getFlash(.03) * getGlow(p - float2(.11, .47), .13) + getFlash(.53) * getGlow(p - float2(-.13, .47), .13);
  float3 color = ${sampleGradient('p.y', '#12162E@.45 #2A3050@.66 #5C5468@.76')} * (.8 + .3 * getNoise(float2((p.x + p.y * .2) * 16., 1) + getOrbit(1.))) + #8478E0 * light * .5;
  for (int index = 0; index < 4; index++) {
    float layer = float(index);
    if (p.y > .57 - layer * .09) break;
    float billows = getBillows(float2(p.x, p.y * 1.5) * (10. - layer * 1.5) + float2(progress * 4., layer * 9.), 4.);
    float inset = .47 - layer * .115 + billows * (.1 + layer * .02) - p.y - .03;
    float3 cloud = mix(#1C2040, #0A0C20, layer / 3.) * (.7 + billows * .7) + (#A498F8 * light + #181C34) * exp(-max(inset, 0.) * 17.) * (1.25 - billows);
    color = mix(color, cloud, smoothstep(-.004, .012, inset));
  }
  return color;
}`,
  },
  drawShapes(stage) {
    const getGroundY = (x: number): number => 728 - 34 * Math.exp(-(((x + 140) / 170) ** 2));
    const { limbs, joints } = createBranches(stage, { start: [-138, 698], angle: -1.6, length: 32, radius: 5 }, 4);
    const crown = drawFill(createLeaves(stage, scatterAround(stage, joints, 13, 20), 4.5), '#060812');
    return [
      drawBolt(stage, [95, 420], [135, 682], 0.03),
      drawBolt(stage, [-115, 420], [-60, 682], 0.53),
      drawHill(stage, createHillProfile(stage, 680, 5, 380), 760, '#22243E #10142A'),
      drawFill(limbs, '#060812'),
      groupShapes(crown, { position: oscillateValue<Point>([-2.5, 0], [1, 0], [13, 0]) }),
      drawHill(stage, getGroundY, STAGE_HEIGHT, '#080C18 #10142A@.6 #080A18', createGrass(stage, getGroundY, 70, 12)),
      groupShapes(
        drawFill(
          createGrass(stage, () => STAGE_HEIGHT, 70, 95),
          '#03040A',
        ),
        { position: oscillateValue<Point>([-4, 0], [3, 0], [13, 0.1]) },
      ),
      drawRain(stage, '#8890C0', 11),
    ];
  },
};
