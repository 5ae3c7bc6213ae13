import {
  createEllipse,
  createPolygon,
  createRectangle,
  mirrorPoints,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Geometry,
  type Point,
} from '../lottie/geometry';
import { oscillateValue, rampValue } from '../lottie/motion';
import { createVerticalGradient, drawFill, drawStroke, groupShapes, type Shape } from '../lottie/shapes';
import { STRATUS_SKSL, WATER_SKSL } from '../parts/shaderSnippets';
import { drawBand, drawGlow, drawStars } from '../parts/sky';
import { sampleGradient } from '../shader';
import { createSeries, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const QUAY_Y = 630;

/** One row of towers, tallest near the center, with three groups of lit windows. */
function drawSkyline(stage: Stage, density: number, maxHeight: number, stops: string, litFraction: number): Shape[] {
  const towers = [createRectangle(stage.left, QUAY_Y - maxHeight * 0.2, stage.width, maxHeight * 0.2 + 2)];
  const windowGroups = ['#FFD088', '#FFB060', '#98D8FF'].map(color => ({ color, windows: [] as Geometry[] }));
  for (const [x, scale] of stage.scatterPoints(density, 0.4, 1)) {
    const height = maxHeight * scale * (0.75 + 0.25 * Math.cos(x / 90));
    const halfWidth = stage.pickNumber(11, 19);
    const top = QUAY_Y - height;
    const roof = stage.pickItem([
      '-1,0 1,-.8 1,0',
      '-.7,0 -.7,-.5 .7,-.5 .7,0',
      '-.7,0 -.7,-.7 -.35,-.7 -.06,-1.4 0,-2.8 .06,-1.4 .35,-.7 .7,-.7 .7,0',
      '0,0 0,-.3 .6,-.3 .6,0',
    ]);
    towers.push(
      createRectangle(x - halfWidth, top, halfWidth * 2, height),
      createPolygon(transformPoints(parsePoints(roof), [x, top + 0.5], halfWidth)),
    );
    for (let y = top + 6; y < QUAY_Y - 8; y += 6) {
      for (let left = x - halfWidth + 3; left < x + halfWidth - 5; left += 5.5) {
        if (stage.pickNumber(0, 1) < litFraction)
          stage.pickItem(windowGroups).windows.push(createRectangle(left, y, 3.4, 2));
      }
    }
  }
  return [
    drawFill(towers, createVerticalGradient(QUAY_Y - maxHeight, QUAY_Y, stops)),
    ...windowGroups
      .filter(({ windows }) => windows.length > 0)
      .map(({ color, windows }) => drawFill(windows, color, oscillateValue(45, 95, stage.pickTiming(2, 5)))),
  ];
}

function drawBridge(stage: Stage): Shape[] {
  const deckY = QUAY_Y + 8;
  const cables = createSeries(14, fraction =>
    createPolygon(
      [
        [-135, deckY - 70 - Math.abs(fraction - 0.5) * 90],
        [-265 + fraction * 260, deckY],
      ],
      false,
    ),
  );
  const drawTraffic = (color: string, distance: number, y: number): Shape => {
    const cars = createSeries(Math.ceil(stage.width / 90) + 3, (_, index) =>
      [0, 14, 47].map(x => createEllipse([stage.left + (index - 1) * 90 + x, y], 3, 0.9)),
    );
    return groupShapes(drawFill(cars.flat(), color), { position: rampValue<Point>(ORIGIN, [distance, 0], [9, 0]) });
  };
  return [
    drawStroke(cables, createVerticalGradient(deckY - 115, deckY, '#C8F0FFCC #58B8FF44'), 0.7),
    drawFill(
      createPolygon(transformPoints(mirrorPoints(parsePoints('1.5,-125 4.5,24')), [-135, deckY])),
      createVerticalGradient(deckY - 125, deckY + 10, '#D8F0FF #4878C0@.7 #080A20'),
    ),
    drawFill(createRectangle(stage.left, deckY, stage.width, 6), '#080A20'),
    drawTraffic('#FFF0C8', 90, deckY - 1),
    drawTraffic('#FF5850', -90, deckY + 1.5),
    drawGlow([-135, deckY - 127], 10, '#FF4040', oscillateValue(100, 15, [20, 0])),
  ];
}

export const cityAtNight: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `${WATER_SKSL}${STRATUS_SKSL}
float3 getColor(float2 p) {
  float depth = p.y - .7;
  if (depth > 0.) {
    p = reflectPoint(p, .7, .55);
    float lights = pow(getNoise(float2(p.x * 42. + 90., 1)), 2.) * smoothstep(.44, .7, p.y);
    return mix(#1C1848, #050616, depth * 3.3) + ${sampleGradient('getNoise(float2(p.x * 19. + 50., 6))', '#38A0FF@.2 #E858A8@.45 #FFB060@.65')} * lights * .7;
  }
  float3 sky = ${sampleGradient('p.y', '#060A24 #141C50@.28 #40307C@.48 #A84C88@.64 #E87878@.7')};
  float beam = getBell(atan(p.x - .1, .7 - p.y) - .3 * getOrbit(2.).y + .1, .035) + getBell(atan(p.x + .02, .7 - p.y) + .25 * getOrbit(3.).y, .03);
  return mix(sky, #6C4488, getStratus(p, .72) * p.y) + #88A8FF * beam * p.y * p.y * .7;
}`,
  },
  drawShapes: stage => [
    drawStars(stage, 50, 320),
    drawSkyline(stage, 24, 210, '#3C3078 #84448C', 0),
    drawSkyline(stage, 10, 265, '#161C50 #44286C', 0.24),
    drawBand(stage, 540, QUAY_Y, '#E8608800 #E8608855'),
    drawSkyline(stage, 13, 110, '#0A0E2C #14123A', 0.3),
    drawBridge(stage),
  ],
};
