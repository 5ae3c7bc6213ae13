import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { z } from 'zod';
import { runMain } from '../dev/cli/runMain';
import { runSceneRenderer } from '../dev/scenes/sceneRenderer';
import { getChromiumLaunchOptions } from '../dev/web/chromium';
import { SCENE_IDS } from '../src/store/background/sceneIds';

const OUTPUT_DIRECTORY = 'android/app/src/main/assets/scenes';
const STILL_SCALE = 2;
const THUMBNAIL_SCALE = 0.6;

runMain(async () => {
  const requestedIds = z.array(z.enum(SCENE_IDS)).parse(process.argv.slice(2));
  mkdirSync(`${OUTPUT_DIRECTORY}/thumbnails`, { recursive: true });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await runSceneRenderer(await browser.newPage(), async renderer => {
      for (const sceneId of requestedIds.length > 0 ? requestedIds : SCENE_IDS) {
        await renderer.loadScene(sceneId, { scale: STILL_SCALE, shaderScale: STILL_SCALE });
        const still = await renderer.encodeFrame(0, STILL_SCALE, 'image/webp', 0.9);
        const thumbnail = await renderer.encodeFrame(0, THUMBNAIL_SCALE, 'image/webp', 0.85);
        writeFileSync(`${OUTPUT_DIRECTORY}/${sceneId}.webp`, still);
        writeFileSync(`${OUTPUT_DIRECTORY}/thumbnails/${sceneId}.webp`, thumbnail);
        console.log(`${sceneId}: ${Math.round((still.length + thumbnail.length) / 1000)} kB`);
      }
    });
  } finally {
    await browser.close();
  }
});
