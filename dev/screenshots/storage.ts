import type { Permission } from '../../src/services/core/permissions';
import type { Route } from '../../src/store/navigation/routes';
import { STORAGE_ROOT } from '../fakes/files/fileTree';
import type { PhoneDriver } from '../web/phoneDriver';
import { chooseEntryAction, getEntry, scanPage } from '../web/storageDriver';
import type { Scenario } from './scenario';

type Step = (driver: PhoneDriver) => Promise<unknown>;

const FILES: Route = { name: 'Files' };
const DOCUMENTS: Route = { name: 'Files', params: { directoryPath: `${STORAGE_ROOT}/Documents` } };
const CLEANER: Route = { name: 'Cleaner' };
const CAMERA: Route = { name: 'Camera' };
const SCANNER: Route = { name: 'Camera', params: { mode: 'document' } };
const FILE_NAME = 'Budget_2027.xlsx';

function defineScenario(name: string, route: Route, ...steps: Step[]): Scenario {
  return {
    name,
    async prepareScreen(driver) {
      await driver.openRoute(route);
      for (const runStep of steps) await runStep(driver);
    },
  };
}

function pressRow({ page }: PhoneDriver, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function denyPermission(permission: Permission): Step {
  return ({ page }) => page.evaluate(name => window.phone.permissions.setStatus(name, 'denied'), permission);
}

function waitForImages(imageCount: number): Step {
  return ({ page }) =>
    page
      .locator('img[src^="blob:"]')
      .nth(imageCount - 1)
      .waitFor({ state: 'attached' });
}

const slowStorage: Step = ({ page }) => page.evaluate(() => window.phone.fileSystem.latencyMs.set(900));
const startCopy: Step = driver => chooseEntryAction(driver, FILE_NAME, driver.getTranslator('common')('copy'));
const confirmCopy: Step = driver => driver.pressButton(driver.getTranslator('files')('confirmDestination.copy'));
const startScan: Step = driver => driver.pressButton(driver.getTranslator('cleaner')('scan'));
const startCleanup: Step = driver => pressRow(driver, driver.getTranslator('common')('delete'));
const takePhoto: Step = driver => driver.pressButton(driver.getTranslator('camera')('shutter.photo'));
const waitForProgress: Step = ({ page }) =>
  page.locator('[role=progressbar]:not([aria-valuenow="0"]):visible').waitFor();

export const storageScenarios: Scenario[] = [
  defineScenario('files', FILES, waitForImages(1)),
  defineScenario('files-permission', FILES, denyPermission('files')),
  defineScenario('files-directory', DOCUMENTS, driver => getEntry(driver, FILE_NAME).waitFor()),
  defineScenario('files-empty', { name: 'Files', params: { directoryPath: `${STORAGE_ROOT}/Download/Nearby` } }),
  defineScenario('files-error', { name: 'Files', params: { directoryPath: `${STORAGE_ROOT}/Android/data` } }),
  defineScenario(
    'files-images',
    FILES,
    driver => pressRow(driver, driver.getTranslator('files')('collection.images')),
    waitForImages(9),
  ),
  defineScenario('files-search', FILES, async driver => {
    await driver.pressButton(driver.getTranslator('files')('searchFiles'));
    await driver.page.getByRole('textbox').fill('bud');
    await getEntry(driver, FILE_NAME).waitFor();
  }),
  defineScenario('files-sort', DOCUMENTS, driver => driver.pressButton(driver.getTranslator('files')('sortTitle'))),
  defineScenario('files-actions', DOCUMENTS, driver =>
    driver.pressButton(driver.getTranslator('files')('optionsFor', { name: FILE_NAME })),
  ),
  defineScenario('files-details', DOCUMENTS, driver =>
    chooseEntryAction(driver, 'Work', driver.getTranslator('files')('details')),
  ),
  defineScenario('files-rename', DOCUMENTS, async driver => {
    await chooseEntryAction(driver, FILE_NAME, driver.getTranslator('common')('rename'));
    await driver.page.getByRole('textbox').fill('budget_2026');
  }),
  defineScenario('files-selection', DOCUMENTS, async driver => {
    await chooseEntryAction(driver, FILE_NAME, driver.getTranslator('files')('select'));
    await getEntry(driver, 'Budget_2026.xlsx').click();
  }),
  defineScenario('files-destination', DOCUMENTS, startCopy, driver => getEntry(driver, 'Work').click()),
  defineScenario('files-progress', DOCUMENTS, startCopy, slowStorage, confirmCopy, waitForProgress),
  defineScenario(
    'files-conflict',
    DOCUMENTS,
    ({ page }) =>
      page.evaluate(path => window.phone.fileSystem.addFiles([{ path, size: 39_000 }]), `Documents/Work/${FILE_NAME}`),
    startCopy,
    driver => getEntry(driver, 'Work').click(),
    confirmCopy,
  ),
  defineScenario('cleaner', CLEANER),
  defineScenario('cleaner-scanning', CLEANER, slowStorage, startScan, waitForProgress),
  defineScenario('cleaner-results', CLEANER, startScan, ({ page }) => page.getByRole('checkbox').first().waitFor()),
  defineScenario(
    'cleaner-duplicates',
    CLEANER,
    startScan,
    driver => pressRow(driver, driver.getTranslator('cleaner')('group.duplicates')),
    ({ page }) => page.getByRole('checkbox').first().click(),
    waitForImages(1),
  ),
  defineScenario('cleaner-confirmation', CLEANER, startScan, startCleanup),
  defineScenario('cleaner-finished', CLEANER, startScan, startCleanup, driver =>
    driver.pressButton(driver.getTranslator('common')('delete')),
  ),
  defineScenario('camera', CAMERA, takePhoto, waitForImages(1)),
  defineScenario('camera-permission', CAMERA, denyPermission('camera')),
  defineScenario('camera-unavailable', CAMERA, ({ page }) =>
    page.evaluate(() => window.phone.cameraFault.set('unavailable')),
  ),
  defineScenario('camera-recording', { name: 'Camera', params: { mode: 'video' } }, driver =>
    driver.pressButton(driver.getTranslator('camera')('shutter.video')),
  ),
  defineScenario(
    'camera-review',
    CAMERA,
    takePhoto,
    driver => driver.pressButton(driver.getTranslator('camera')('flip')),
    takePhoto,
    driver => driver.pressButton(driver.getTranslator('camera')('review')),
    waitForImages(3),
  ),
  defineScenario('camera-document', SCANNER),
  defineScenario('camera-corners', SCANNER, async driver => {
    await driver.pressButton(driver.getTranslator('camera')('shutter.document'));
    await driver.page.locator('img[src^="data:image/jpeg"]').waitFor({ state: 'attached' });
  }),
  defineScenario(
    'camera-pages',
    SCANNER,
    scanPage,
    driver => driver.pressButton(driver.getTranslator('camera')('addPage')),
    scanPage,
  ),
];
