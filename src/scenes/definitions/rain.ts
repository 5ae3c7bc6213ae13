import { createPolygon, createSpline, mirrorPoints, parsePoints } from '../lottie/geometry';
import {
  createLinearGradient,
  createRadialGradient,
  createVerticalGradient,
  drawFill,
  drawStroke,
  groupShapes,
  type Shape,
} from '../lottie/shapes';
import { drawRain, drawRipple } from '../parts/particles';
import { createBranches } from '../parts/plants';
import { drawMist, drawOvalGlow } from '../parts/sky';
import { sampleGradient } from '../shader';
import { type SceneDefinition } from '../types';

const HORIZON_Y = 612;

/** `scale` is also the lamp's perspective factor, which the shader repeats for its halo. */
function drawStreetLamp(side: number, scale: number, color: string): Shape {
  const post = mirrorPoints(parsePoints('7,-226 3,-220 2,-212 4.5,-209 2,-205 2.8,-62 5,-58 4,-52 5.5,-14 9,-8 10,0'));
  const cap = mirrorPoints(parsePoints('0,-274 2,-266 6,-263 15,-254'));
  const glass = createPolygon(mirrorPoints(parsePoints('12,-254 7,-226')));
  return groupShapes(
    [
      drawFill(glass, createRadialGradient([0, -240], 18, '#FFFCE8@.2 #FFB858')),
      drawStroke([glass, createPolygon(mirrorPoints(parsePoints('5,-254 3,-226')))], color, 1),
      drawFill([createPolygon(post), createPolygon(cap)], color),
    ],
    { position: [side * 150 * scale, HORIZON_Y + 100 * scale], scale: scale * 100 },
  );
}

function drawPedestrian(): Shape {
  const canopy = createSpline(
    parsePoints('-25,0 -25,0 -17,-11 0,-16 17,-11 25,0 25,0 17,-2 9,1 9,1 0,-1 -9,1 -9,1 -17,-2'),
  );
  const body = createPolygon(
    parsePoints(
      '-3,-62 3,-62 3,-54 8,-51 10,-36 8,-33 10,-20 5,-19 4,0 1,0 0,-19 -2,-4 -5,-3 -5,-19 -10,-20 -8,-36 -8,-51 -3,-54',
    ),
  );
  return groupShapes(
    [
      drawOvalGlow([0, 22], 12, 44, '#040A14'),
      drawOvalGlow([0, 66], 26, 22, '#E03840', 35),
      drawFill(body, '#08101C'),
      groupShapes(drawFill(canopy, createLinearGradient([-20, -16], [20, 4], '#FF6A54 #A01830')), {
        position: [0, -60],
        rotation: 8,
      }),
    ],
    { position: [-106, 690] },
  );
}

export const rain: SceneDefinition = {
  shader: {
    resolution: 0.7,
    source: `
float3 getColor(float2 p) {
  float depth = p.y - .68, ground = smoothstep(0., .012, depth);
  float ripple = getNoise(float2(p.x * 7., 11) / (abs(depth) + .12) + getOrbit(9.) * 1.5);
  float3 color = ${sampleGradient('p.y', '#07121E #10283A@.35 #2A5062@.66 #142C3C@.72 #050C16')} * (.85 + .3 * getNoise(p * 5. + getOrbit(1.)));
  for (int index = 0; index < 5; index++) {
    float scale = pow(.6, float(index));
    float2 q = float2(abs(p.x), depth) / scale - float2(.1667, -.1556);
    color += #FFA04C * (getGlow(q, .03) * .7 + getGlow(q, .1) * .16) * (.5 + scale * .5);
    color += #FFA858 * ground * getBell(q.x + (ripple - .5) * .04, .024) * getBell(q.y - .4, .17) * (.15 + ripple * .5);
  }
  return color;
}`,
  },
  drawShapes(stage) {
    const drawTrees = (offsetX: number, length: number, color: string): Shape =>
      drawFill(
        [-1, 1].flatMap(
          side =>
            createBranches(
              stage,
              {
                start: [side * offsetX, HORIZON_Y + length * 0.25],
                angle: -1.57 - side * 0.06,
                length,
                radius: length / 19,
              },
              5,
            ).limbs,
        ),
        createVerticalGradient(HORIZON_Y - 60, HORIZON_Y + length * 0.22, `${color} ${color.slice(0, 7)}00`),
      );
    return [
      drawTrees(125, 78, '#10283866'),
      drawTrees(212, 165, '#081622CC'),
      ['#22404F', '#1C3644', '#142836', '#0C1A26', '#050C14'].flatMap((color, index) =>
        [-1, 1].map(side => drawStreetLamp(side, 0.6 ** (4 - index), color)),
      ),
      drawMist(stage, HORIZON_Y, '#5C8494', 26),
      drawPedestrian(),
      stage
        .scatterPoints(9, 690, 890)
        .map(point => drawRipple(point, (point[1] - 600) / 8, 0.24, '#C8DCE8', stage.pickTiming(18, 26))),
      drawRain(stage, '#C8E0F0', 6),
    ];
  },
};
