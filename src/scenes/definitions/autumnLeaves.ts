import { createEllipse, createPolygon, createSpline, mirrorPoints, parsePoints, type Point } from '../lottie/geometry';
import { oscillateValue } from '../lottie/motion';
import { createVerticalGradient, drawFill, groupShapes, type Shape } from '../lottie/shapes';
import { drawFallingItems } from '../parts/particles';
import { createLeaves, createTrunk, mergeTrees, scatterAround } from '../parts/plants';
import { drawBand } from '../parts/sky';
import { createHillProfile, drawHill } from '../parts/terrain';
import { sampleGradient } from '../shader';
import { STAGE_HEIGHT } from '../stage';
import { type SceneDefinition } from '../types';

const MAPLE_LEAF = mirrorPoints(
  parsePoints('0,-15 2.4,-9.5 4.6,-10.5 3.4,-3 8,-7.5 8.6,-5 13.5,-6 11.4,-1 13,.6 6.4,4.6 7.6,7.6 .5,6.4 .4,14'),
);
const LEAF_STOPS = ['#FFC040 #E06818', '#F88428 #B82C18', '#E84828 #881820'];

export const autumnLeaves: SceneDefinition = {
  shader: {
    resolution: 0.4,
    source: `
float3 getColor(float2 p) {
  float2 q = p - float2(.04, .56);
  float rays = getNoise(normalize(q + .0001) * 5. + 20. + getOrbit(2.) * .4);
  float foliage = smoothstep(.3, .6, getFractalNoise(p * 17. + 30.) + length(q) * 1.5 - .42) * getFade(.4, .6, p.y);
  float3 color = ${sampleGradient('length(q * float2(1.2, .85))', '#F8B860 #C86C28@.08 #943C1C@.2 #40161A@.45')} + #FFB050 * rays * rays * getGlow(q, .22) * smoothstep(0., .12, length(q)) * .3;
  return mix(color, color * float3(.85, .55, .5), foliage);
}`,
  },
  drawShapes(stage) {
    const drawTrees = (bases: Point[], radius: number, color: string, leafStops?: string): Shape[] => {
      const { limbs, joints } = mergeTrees(bases.map(base => createTrunk(stage, base, radius, leafStops ? 3 : 0)));
      const groundY = Math.min(...bases.map(([, y]) => y));
      const wood = drawFill(
        limbs,
        createVerticalGradient(groundY - 8, groundY + 12, `${color} ${color.slice(0, 7)}00`),
      );
      if (!leafStops) return [wood];
      const leaves = createLeaves(stage, scatterAround(stage, joints, 7, 22 + radius), 4.5 + radius / 2.5);
      const position = oscillateValue<Point>([-2, 0], [2, 1], stage.pickTiming(6, 9));
      return [wood, groupShapes(drawFill(leaves, createVerticalGradient(0, 400, leafStops)), { position })];
    };
    const outerBases = stage.scatterPoints(3, 655, 665).filter(([x]) => Math.abs(x) > 260);
    const path = createSpline(
      parsePoints(
        '30,606 30,606 44,606 44,606 66,640 50,700 110,800 170,900 170,900 -150,900 -150,900 -80,780 -30,690 30,638',
      ),
    );
    return [
      drawTrees(stage.scatterPoints(14, 612, 616), 2.6, '#58201455'),
      drawHill(stage, createHillProfile(stage, 604, 3), STAGE_HEIGHT, '#A85028 #5C2018@.3 #200A0E'),
      drawFill(path, createVerticalGradient(606, STAGE_HEIGHT, '#E8984800 #D0803C@.06 #7C381C@.4 #38141400')),
      drawBand(stage, 560, 650, '#C0602800 #C0602890 #C0602800'),
      drawTrees([...parsePoints('-118,660 -56,655 128,658'), ...outerBases], 6, '#541E16', '#A83818 #F8A028'),
      drawTrees(parsePoints('-182,750 190,745'), 14, '#240C10', '#781418 #E8541C'),
      drawBand(stage, 0, 300, '#240A10A8 #240A1090@.6 #240A1000'),
      ['#B8481CAA', '#78241899'].map(color =>
        drawFill(
          stage
            .scatterPoints(50, 0, 1)
            .map(([x, depth]) => createEllipse([x, 640 + depth * 260], 2 + depth * 6, 0.8 + depth * 2)),
          color,
        ),
      ),
      drawFallingItems(stage, 15, 60, depth =>
        groupShapes(drawFill(createPolygon(MAPLE_LEAF), createVerticalGradient(-14, 12, stage.pickItem(LEAF_STOPS))), {
          scale: 55 + depth * 90,
        }),
      ),
    ];
  },
};
