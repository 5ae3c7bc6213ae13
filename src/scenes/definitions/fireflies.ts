import { createEllipse, createPolygon, ORIGIN, parsePoints, transformPoints, type Point } from '../lottie/geometry';
import { oscillateValue, rampValue } from '../lottie/motion';
import { createRadialGradient, createVerticalGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawMotes } from '../parts/particles';
import { createGrass, createLeaves, createTrunk, mergeTrees, scatterAround } from '../parts/plants';
import { drawMist } from '../parts/sky';
import { createHillProfile, drawHill } from '../parts/terrain';
import { createSeries, STAGE_HEIGHT, type Stage } from '../stage';
import { type SceneDefinition } from '../types';

function drawFirefly(stage: Stage, [x, y]: Point): Shape {
  const radius = 10 + stage.pickNumber(0, 1) ** 3 * 24;
  const paint = createRadialGradient(ORIGIN, radius, '#FFFFD8@.07 #E8FF70C0@.15 #B8E84030@.42 #B8E84000');
  const light = drawFill(createEllipse(ORIGIN, radius), paint, oscillateValue(25, 100, stage.pickTiming(6, 10)));
  return groupShapes(groupShapes(light, { position: [stage.pickNumber(14, 46), 0] }), {
    position: [x, y],
    rotation: rampValue(0, stage.pickItem([-360, 360]), stage.pickTiming(1, 3)),
  });
}

function drawFern(stage: Stage, position: Point, scale: Point, rotation: number): Shape {
  const leaflet = parsePoints('0,-4 12,-5 30,0 12,4 0,4');
  const leaflets = createSeries(17, fraction => {
    const angle = fraction * 1.25;
    return [-1.2, 1.2].map(side =>
      createPolygon(
        transformPoints(
          leaflet,
          [130 - Math.cos(angle) * 130, -Math.sin(angle) * 130],
          1.15 - fraction * 0.95,
          angle - 1.57 + side,
        ),
      ),
    );
  });
  return groupShapes(drawFill(leaflets.flat(), createVerticalGradient(-130, 0, '#0C3428 #04181A')), {
    position,
    scale,
    rotation: oscillateValue(rotation - 2, rotation + 2, stage.pickTiming(5, 8)),
  });
}

export const fireflies: SceneDefinition = {
  shader: {
    resolution: 0.4,
    source: `
float3 getColor(float2 p) {
  float rays = getNoise(float2((p.x - .3) / (p.y + .3) * 15. + 60., 2) + getOrbit(2.) * .6);
  float clearing = getBell(length((p - float2(.02, .56)) * float2(1.2, .9)), .3);
  return mix(#03141C, #1C6C64, clearing * (.8 + .3 * getNoise(p * 5. + getOrbit(1.)))) + #58B0A8 * rays * rays * getBell(p.y - .35, .3) * .17;
}`,
  },
  drawShapes(stage) {
    const drawGrove = (density: number, y: number, radius: number, stops: string): Shape => {
      const getY = createHillProfile(stage, y, 9);
      const { limbs, joints } = mergeTrees(
        stage
          .scatterPoints(density, 0.7, 1.2)
          .filter(([x]) => Math.abs(x) > radius * 7)
          .map(([x, scale]) => createTrunk(stage, [x, getY(x)], radius * scale, radius > 6 ? 2 : 0)),
      );
      const leaves = createLeaves(stage, scatterAround(stage, joints, 5, 20 + radius), 4 + radius / 2.5);
      return drawHill(stage, getY, STAGE_HEIGHT, stops, [
        ...limbs,
        ...leaves,
        ...createGrass(stage, getY, 50, 8 + radius * 2),
      ]);
    };
    const drawSwarm = (top: number, bottom: number): Shape[] =>
      stage.scatterPoints(20, top, bottom).map(point => drawFirefly(stage, point));
    return [
      drawGrove(13, 620, 3.5, '#08343C77 #0A3438'),
      drawMist(stage, 635, '#48A090', 26),
      drawGrove(7, 680, 8, '#082E34 #051E24'),
      drawMotes(stage, 70, 400, 740, '#E0FF80'),
      drawSwarm(360, 720),
      drawMist(stage, 735, '#2C8070', 24),
      drawGrove(5, 785, 19, '#031418 #010808'),
      drawFill(createLeaves(stage, scatterAround(stage, stage.scatterPoints(8, 0, 50), 14, 52), 13), '#020E12'),
      [-1, 1].flatMap(side =>
        [-24, 14].map(angle => drawFern(stage, [side * 195, 890], [side * -135, 135], -side * angle)),
      ),
      drawSwarm(480, 850),
    ];
  },
};
