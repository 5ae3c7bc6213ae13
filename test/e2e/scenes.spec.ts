import { SCENE_IDS } from '../../src/store/background/sceneIds';
import { settingsChanged } from '../../src/store/settings/slice';
import { expect, test } from './fixtures';

/** Starts the app with motion, and records in `window.drawnLayers` every layer that draws to a canvas. */
async function startAnimatedApp(driver) {
  await driver.page.emulateMedia({ reducedMotion: 'no-preference' });
  await driver.page.addInitScript(() => {
    window.drawnLayers = new Set();
    for (const [{ prototype }, sceneLayer] of [
      [CanvasRenderingContext2D, 'lottie'],
      [WebGL2RenderingContext, 'shader'],
    ]) {
      for (const name of Object.keys(prototype).filter(key =>
        /^(putImageData|draw(Arrays|Elements|RangeElements))/.test(key),
      )) {
        const originalMethod = prototype[name];
        prototype[name] = function (...methodArguments) {
          window.drawnLayers.add(this.canvas.closest?.('[data-testid="live-scene"]') ? sceneLayer : 'orb');
          return originalMethod.apply(this, methodArguments);
        };
      }
    }
  });
  await driver.startApp();
}

/** Waits for a period of 700 ms in which exactly `expectedLayers` draw. */
async function expectDrawnLayers(page, expectedLayers) {
  const listDrawnLayers = () =>
    page.evaluate(async () => {
      window.drawnLayers.clear();
      await new Promise(resolve => setTimeout(resolve, 700));
      for (let index = 0; index < 5; index++) await new Promise(requestAnimationFrame);
      return [...window.drawnLayers].sort();
    });
  await expect.poll(listDrawnLayers, { intervals: [0] }).toEqual(expectedLayers);
}

async function dragMouse(page, [startX, startY], [endX, endY]) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 8 });
  await page.mouse.up();
}

test('neither scene nor orb draws in battery saver or while Home is hidden @personalization', async ({
  driver,
  page,
}) => {
  const setBatterySaver = batterySaver => driver.dispatchAction(settingsChanged({ batterySaver }));
  const pressHome = () => driver.pressHome();
  await startAnimatedApp(driver);
  await expectDrawnLayers(page, ['lottie', 'orb', 'shader']);

  for (const [name, pauseAnimation, resumeAnimation] of [
    ['battery saver', () => setBatterySaver(true), () => setBatterySaver(false)],
    ['another app', () => page.evaluate(() => window.phone.windows.openExternalScreen({ title: 'Maps' })), pressHome],
    ['another screen', () => driver.openRoute({ name: 'Backgrounds' }), pressHome],
    ['the drawer', () => dragMouse(page, [60, 600], [60, 100]), pressHome],
    ['the Tools page', () => dragMouse(page, [370, 200], [20, 200]), pressHome],
  ]) {
    await test.step(name, async () => {
      await pauseAnimation();
      await expectDrawnLayers(page, []);
      await resumeAnimation();
      await expectDrawnLayers(page, ['lottie', 'orb', 'shader']);
    });
  }
});

test('the preview plays every scene, one at a time @personalization', async ({ driver, page }) => {
  test.slow();
  await page.setViewportSize({ width: 240, height: 480 });
  await startAnimatedApp(driver);
  await driver.openRoute({ name: 'ScenePreview', params: { sceneId: SCENE_IDS[0] } });
  const preview = page.getByTestId('background-preview');
  for (const sceneId of SCENE_IDS) {
    const liveScene = preview.getByTestId(`scene-${sceneId}`).getByTestId('live-scene');
    // An empty canvas and two different frames.
    await liveScene
      .locator('canvas')
      .last()
      .evaluate(async canvas => {
        const frames = new Set();
        while (frames.add(canvas.toDataURL()).size < 3) await new Promise(requestAnimationFrame);
      });
    await expect(preview.getByTestId('live-scene')).toHaveCount(1);
    await preview.getByRole('button', { name: 'Next scene' }).dispatchEvent('click');
  }
  await expect(preview.getByRole('heading')).toHaveText('Aurora');
});

test('a scene is previewed, applied, set on the lock screen and kept @personalization', async ({ driver, page }) => {
  const getLockScreen = () => page.evaluate(() => window.phone.wallpaper.lockScreen.get());
  await driver.startApp({ language: 'es' });
  await driver.openRoute({ name: 'Backgrounds' });
  await page.getByRole('switch').click();
  expect(await getLockScreen()).toBeNull();
  await driver.pressButton('Cambiar');
  await expect.poll(getLockScreen).toEqual({ sceneId: 'aurora' });

  await driver.pressButton('Nebulosa');
  await expect(page.getByTestId('scene-nebula')).toBeVisible();
  await driver.pressBack();
  await expect(page.getByRole('button', { name: 'Aurora, en uso' })).toBeVisible();

  await driver.pressButton('Globos');
  await expect(page.getByTestId('scene-balloons')).toBeVisible();
  await dragMouse(page, [320, 400], [60, 400]);
  await driver.pressButton('Usar como fondo');
  await expect(page.getByRole('button', { name: 'Faro, en uso' })).toBeVisible();
  await expect.poll(getLockScreen).toEqual({ sceneId: 'lighthouse' });

  const requestedFiles = new Set();
  page.on('request', request => requestedFiles.add(new URL(request.url()).pathname));
  await driver.restartApp();
  await expect(page.getByTestId('scene-lighthouse').locator('img')).toHaveJSProperty('naturalWidth', 900);
  expect([...requestedFiles].filter(path => /scenes|lottie/.test(path))).toEqual(['/scenes/lighthouse.webp']);
});

test('a photo is positioned, dimmed, kept and removed @personalization', async ({ driver, page }) => {
  const listStoredIds = () => page.evaluate(() => window.phone.photoPicker.storedIds.get());
  await driver.startApp();
  await driver.openRoute({ name: 'Backgrounds' });
  await page.getByText('Choose a photo').click();
  await expect(page.getByText('Drag to position')).toBeVisible();
  await driver.pressBack();
  await expect.poll(listStoredIds).toEqual([]);

  await page.getByText('Choose a photo').click();
  const slider = page.getByRole('slider', { name: 'Dimming' });
  const { x, y } = await slider.boundingBox();
  await dragMouse(page, [x + 100, y + 24], [389, y + 24]);
  await expect(slider).toHaveAttribute('aria-valuetext', '80%');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '72%');
  await dragMouse(page, [10, 350], [380, 350]);
  await dragMouse(page, [10, 350], [380, 350]);
  await driver.pressButton('Set as background');
  await expect(page.getByRole('button', { name: 'Adjust photo, in use' })).toBeVisible();

  await driver.restartApp();
  const photo = page.getByTestId('home-screen').getByTestId('background-photo');
  expect(await photo.locator('img').boundingBox()).toMatchObject({ x: 0, y: 0, height: 844 });
  await expect(photo.locator('> div').last()).toHaveCSS('opacity', '0.72');

  await driver.openRoute({ name: 'Backgrounds' });
  await page.evaluate(() => window.phone.photoPicker.selection.set('corrupt'));
  await page.getByText('Choose another photo').click();
  await expect(page.getByText('That photo couldn’t be opened')).toBeVisible();
  expect(await listStoredIds()).toHaveLength(1);

  await driver.pressButton('Adjust photo, in use');
  await driver.pressButton('Remove photo');
  await driver.pressButton('Remove');
  await expect(page.getByRole('button', { name: 'Aurora, in use' })).toBeVisible();
  await expect.poll(listStoredIds).toEqual([]);
});
