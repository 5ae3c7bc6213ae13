import { expect, test } from '@playwright/test';
import { measureDifference, measureLabelContrast } from '../../dev/scenes/frameMetrics';
import { runSceneRenderer } from '../../dev/scenes/sceneRenderer';
import { FRAME_COUNT } from '../../src/scenes/lottie/motion';
import { getStageWidth } from '../../src/scenes/stage';
import { SCENE_IDS } from '../../src/store/background/sceneIds';

const SCALE = 0.2;
const countUncoveredPixels = ({ data }) => data.filter((value, index) => index % 4 === 3 && value < 180).length;

test('every scene fills the stage, moves, loops, keeps text readable and differs @personalization', async ({
  page,
}) => {
  test.slow();
  const firstFrames = new Map();
  await runSceneRenderer(page, async renderer => {
    for (const sceneId of SCENE_IDS) {
      await renderer.loadScene(sceneId, { scale: SCALE * 2, shaderScale: SCALE * 2 });
      const firstFrame = await renderer.readFrame(0, SCALE);
      const laterFrame = await renderer.readFrame(0.13, SCALE);
      const measureChange = async progress => measureDifference(firstFrame, await renderer.readFrame(progress, SCALE));
      expect.soft(measureDifference(firstFrame, laterFrame), `${sceneId} motion`).toBeGreaterThan(0.3);
      expect
        .soft(await measureChange(1), `${sceneId} loop seam`)
        .toBeLessThan(2 * (await measureChange(1 / FRAME_COUNT)) + 0.05);

      for (const frame of [firstFrame, laterFrame]) {
        const { clockContrast, readableFraction } = measureLabelContrast(frame);
        expect.soft(clockContrast, `${sceneId} clock contrast`).toBeGreaterThanOrEqual(4.5);
        expect.soft(readableFraction, `${sceneId} label contrast`).toBeGreaterThanOrEqual(0.8);
        expect.soft(countUncoveredPixels(frame), `${sceneId} portrait coverage`).toBe(0);
      }
      for (const [otherId, otherFrame] of firstFrames) {
        expect.soft(measureDifference(firstFrame, otherFrame), `${sceneId} and ${otherId}`).toBeGreaterThan(8);
      }
      firstFrames.set(sceneId, firstFrame);

      await renderer.loadStill(sceneId);
      expect.soft(await measureChange(0), `${sceneId} still; run generate:scene-stills`).toBeLessThan(2.5);

      await renderer.loadScene(sceneId, { scale: 0.1, shaderScale: 0.1, stageWidth: getStageWidth(16 / 9) });
      expect.soft(countUncoveredPixels(await renderer.readFrame(0.5, 0.1)), `${sceneId} landscape coverage`).toBe(0);
    }
  });
  expect(firstFrames.size).toBe(28);
});
