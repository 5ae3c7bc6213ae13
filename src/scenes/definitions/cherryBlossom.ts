import {
  createEllipse,
  createPolygon,
  createSpline,
  movePoint,
  ORIGIN,
  parsePoints,
  transformPoints,
  type Point,
} from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createLinearGradient, createVerticalGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawFallingItems } from '../parts/particles';
import { createBranches, createTreeline, scatterAround } from '../parts/plants';
import { WATER_SKSL } from '../parts/shaderSnippets';
import { drawBand, drawMist, drawStars } from '../parts/sky';
import { createHillProfile, createLand, roughenPoints } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { createSeries, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

const PETAL_OUTLINE = parsePoints('0,7 0,7 -4.5,0 -3,-6 0,-4.5 0,-4.5 3,-6 4.5,0');
const BLOSSOM_OUTLINE = createSeries(15, (_, index) =>
  movePoint(ORIGIN, (Math.floor(index / 3) + ([0, 0.26, 0.74][index % 3] ?? 0)) * 1.257, index % 3 ? 1 : 0.62),
);
const SHORE_Y = 648;

/** Blossoms grow along `limb`, a curve from the origin, and along the twigs that alternate on it. */
function drawBough(stage: Stage, position: Point, limb: Point[]): Shape {
  const direction = position[0] > 0 ? 2.75 : -0.3;
  const twigs = limb
    .slice(1)
    .map((start, index) =>
      createBranches(
        stage,
        { start, angle: direction + (index % 2 ? 0.8 : -0.8), length: 38 - index * 4, radius: 2 },
        1,
      ),
    );
  const joints = [...limb.slice(1), ...twigs.flatMap(twig => twig.joints)];
  const createEdge = (side: number): Point[] => limb.map(([x, y], index) => [x, y + side * (limb.length - index)]);
  const layers = ['#A04C88', '#E080B0', '#FFC4DC'].flatMap((color, layerIndex) => {
    const centers = scatterAround(stage, joints, layerIndex > 0 ? 1 : 2, 25 - layerIndex * 6);
    const blossoms = centers.map(center =>
      createSpline(transformPoints(BLOSSOM_OUTLINE, center, stage.pickNumber(4.5, 8.5), stage.pickNumber(0, 2))),
    );
    return [
      drawFill(blossoms, color),
      ...(layerIndex > 0
        ? [
            drawFill(
              centers.map(center => createEllipse(center, 1.4)),
              '#C83C74',
            ),
          ]
        : []),
    ];
  });
  const wood = [
    drawFill(createSpline([...createEdge(-1), ...createEdge(1).reverse()]), '#22122A'),
    drawFill(
      twigs.flatMap(twig => twig.limbs),
      '#22122A',
    ),
  ];
  return groupShapes([...wood, ...layers], { position, rotation: oscillateValue(-1.4, 1.4, stage.pickTiming(6, 8)) });
}

function drawVolcano(stage: Stage): Shape[] {
  const summit = roughenPoints(
    stage,
    parsePoints('-82,-120 -48,-150 -20,-180 -8,-177 4,-181 17,-178 46,-148 82,-118'),
    2,
    0.08,
  );
  const gullies = createSeries(19, (fraction, index): Point => {
    const reach = index % 2 ? stage.pickNumber(0.6, 0.9) : stage.pickNumber(1, 1.45);
    return [(74 - fraction * 148) * reach, -195 + 75 * reach];
  });
  return [
    drawFill(
      createSpline([
        ...parsePoints('-340,0 -340,0 -190,-48 -105,-103'),
        ...summit,
        ...parsePoints('105,-102 190,-48 340,0 340,0'),
      ]),
      createVerticalGradient(-150, 0, '#3C3478 #84508C'),
    ),
    drawFill(
      createPolygon([...summit, ...roughenPoints(stage, gullies, 2, 0.16)]),
      createLinearGradient([-30, -175], [25, -90], '#FFD4E0 #C8A0D0@.45 #7868AC'),
    ),
  ];
}

export const cherryBlossom: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `${WATER_SKSL}
float3 getColor(float2 p) {
  float depth = p.y - .72;
  p = reflectPoint(p, .72, .3);
  float3 color = ${sampleGradient('p.y', '#1C1848 #40307C@.26 #844890@.48 #C86494@.63 #E88890@.72')};
  if (depth <= 0.) return color;
  float summitY = .72 - min(.2, .24 * exp(-abs(p.x - .044) * 7.));
  return mix(color, mix(#D0A8D0, #54448C, smoothstep(.57, .6, p.y)), smoothstep(0., .01, p.y - summitY)) * (float3(.66, .62, .74) - depth * 1.2);
}`,
  },
  drawShapes: stage => [
    drawStars(stage, 40, 260),
    groupShapes(drawVolcano(stage), { position: [40, SHORE_Y] }),
    drawMist(stage, 600, '#F8B8C8', 40),
    drawFill(createLand(createTreeline(stage, createHillProfile(stage, SHORE_Y - 12, 7), 9), SHORE_Y + 1), '#382860'),
    drawBand(stage, SHORE_Y, SHORE_Y + 30, '#382860 #38286000'),
    drawBough(stage, [stage.right + 10, 190], parsePoints('0,0 -42,26 -88,30 -128,62 -176,70 -214,98')),
    drawBough(stage, [stage.left - 10, 555], parsePoints('0,0 34,-22 72,-24 104,-50')),
    drawFallingItems(stage, 18, -110, depth =>
      drawFill(
        createSpline(transformPoints(PETAL_OUTLINE, ORIGIN, 0.5 + depth * 0.7)),
        stage.pickItem(['#FFD0E0', '#F4A0C0']),
      ),
    ),
  ],
};
