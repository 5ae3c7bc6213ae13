import { DEFAULT_SCENE_ID } from '../../src/store/background/sceneIds';
import type { PhoneDriver } from '../web/phoneDriver';
import type { Scenario } from './scenario';

async function waitForImages({ page }: PhoneDriver, selector: string): Promise<void> {
  await page.locator(selector).first().waitFor({ state: 'attached' });
  await page.waitForFunction(() => Array.from(document.images).every(image => image.complete));
}

async function openGallery(driver: PhoneDriver): Promise<void> {
  await driver.openRoute({ name: 'Backgrounds' });
  await waitForImages(driver, `img[src$="thumbnails/${DEFAULT_SCENE_ID}.webp"]`);
}

async function openPhotoPreview(driver: PhoneDriver): Promise<void> {
  await openGallery(driver);
  await driver.page.getByText(driver.getTranslator('backgrounds')('photo.choose')).click();
  await waitForImages(driver, '[data-testid="background-photo"] img');
}

export const scenesScenarios: Scenario[] = [
  { name: 'backgrounds-gallery', prepareScreen: openGallery },
  {
    name: 'backgrounds-scene-preview',
    async prepareScreen(driver) {
      await driver.openRoute({ name: 'ScenePreview', params: { sceneId: 'lighthouse' } });
      await waitForImages(driver, 'img[src$="lighthouse.webp"]');
    },
  },
  { name: 'backgrounds-photo-preview', prepareScreen: openPhotoPreview },
  {
    name: 'backgrounds-lock-screen',
    async prepareScreen(driver) {
      await openPhotoPreview(driver);
      await driver.pressButton(driver.getTranslator('backgrounds')('apply'));
      await driver.page.getByRole('switch').click();
      await driver.page.getByText(driver.getTranslator('backgrounds')('lockScreen.confirmTitle')).waitFor();
    },
  },
];
