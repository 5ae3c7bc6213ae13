import { mkdirSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { runMain } from '../dev/cli/runMain';
import { measureScrimPercentages } from '../dev/scenes/frameMetrics';
import { launchSceneRenderer, STILLS_DIRECTORY } from '../dev/scenes/sceneRenderer';
import scrimPercentages from '../src/scenes/scrimPercentages.json';
import { SCENE_IDS } from '../src/store/background/sceneIds';

const SCRIM_PATH = 'src/scenes/scrimPercentages.json';
const STILL_SCALE = 2;
const THUMBNAIL_SCALE = 0.6;
const WEBP_QUALITY = 0.85;

runMain(async () => {
  const requestedIds = z.array(z.enum(SCENE_IDS)).parse(process.argv.slice(2));
  mkdirSync(`${STILLS_DIRECTORY}/thumbnails`, { recursive: true });
  await launchSceneRenderer(async renderer => {
    for (const sceneId of requestedIds.length > 0 ? requestedIds : SCENE_IDS) {
      await renderer.loadScene(sceneId, { scale: STILL_SCALE, shaderScale: STILL_SCALE });
      const still = await renderer.encodeFrame(0, STILL_SCALE, 'image/webp', WEBP_QUALITY);
      const thumbnail = await renderer.encodeFrame(0, THUMBNAIL_SCALE, 'image/webp', WEBP_QUALITY);
      writeFileSync(`${STILLS_DIRECTORY}/${sceneId}.webp`, still);
      writeFileSync(`${STILLS_DIRECTORY}/thumbnails/${sceneId}.webp`, thumbnail);
      scrimPercentages[sceneId] = measureScrimPercentages(await renderer.readFrame(0, 1));
      console.log(`${sceneId}: ${Math.round((still.length + thumbnail.length) / 1000)} kB`);
    }
  });
  const formatOptions = { ...(await resolveConfig(SCRIM_PATH)), filepath: SCRIM_PATH };
  writeFileSync(SCRIM_PATH, await format(JSON.stringify(scrimPercentages), formatOptions));
});
