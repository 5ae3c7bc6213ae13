import { PDFDocument } from 'pdf-lib';
import { MEMORY_CARD_ROOT, STORAGE_ROOT } from '../../dev/fakes/files/fileTree';
import { chooseEntryAction, getEntry, scanPage } from '../../dev/web/storageDriver';
import { expect, test } from './fixtures';

const checkExists = (page, path, rootPath = STORAGE_ROOT) =>
  page.evaluate(fullPath => window.phone.fileSystem.exists(fullPath), `${rootPath}/${path}`);
const setDiskFull = (page, isFull) => page.evaluate(value => window.phone.fileSystem.isDiskFull.set(value), isFull);
const pressRow = (page, name) => page.getByRole('button', { name }).first().click();

test('the file manager browses, organizes, finds, shares and deletes files @tools', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await driver.submitText('open the file manager');
  await pressRow(page, /^Internal storage/);
  await getEntry(driver, 'Documents').click();
  await driver.pressButton('Sort and show');
  await page.getByRole('radio', { name: 'Largest first' }).click();
  // The list recycles its rows, so their order in the DOM is arbitrary.
  const getRowTop = async name => (await getEntry(driver, name).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop('Póliza del coche.pdf')) < (await getRowTop('Budget_2026.xlsx')))
    .toBe(true);

  await driver.pressButton('New folder');
  await page.getByRole('textbox').fill('work');
  await expect(page.getByRole('alert')).toHaveText('That name is already used here.');
  await page.getByRole('textbox').fill('Money');
  await driver.pressButton('Save');
  await getEntry(driver, 'Budget_2027.xlsx').click({ delay: 700 });
  await getEntry(driver, 'Budget_2026.xlsx').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await driver.pressButton('Copy');
  await getEntry(driver, 'Money').click();
  await driver.pressButton('Copy here');
  await expect(page.getByTestId('file-entry')).toHaveCount(2);

  await chooseEntryAction(driver, 'Budget_2026.xlsx', 'Rename');
  await page.getByRole('textbox').fill('Presupuesto único');
  await driver.pressButton('Save');
  await chooseEntryAction(driver, 'Budget_2027.xlsx', 'Move');
  await page.getByTestId('breadcrumbs').getByText('Documents').click();
  await driver.pressButton('Move here');
  await driver.pressButton('Keep both');
  await chooseEntryAction(driver, 'Budget_2027 (1).xlsx', 'Delete');
  await driver.pressButton('Delete');
  await expect(getEntry(driver, 'Budget_2027 (1).xlsx')).toBeHidden();
  expect(await checkExists(page, 'Documents/Money/Budget_2027.xlsx')).toBe(false);
  expect(await checkExists(page, 'Documents/Budget_2027.xlsx')).toBe(true);

  await driver.pressButton('Search files');
  await page.getByRole('textbox').pressSequentially('unico');
  await chooseEntryAction(driver, 'Presupuesto único.xlsx', 'Share');
  expect(await driver.listCalls('system.shareFiles')).toEqual([
    [`${STORAGE_ROOT}/Documents/Money/Presupuesto único.xlsx`],
  ]);
});

test('a move that fails or is cancelled keeps its source, and files need the permission @tools', async ({
  driver,
  page,
}) => {
  await driver.startApp({ setup: 'sample', language: 'es' });
  await page.evaluate(() => window.phone.fileSystem.insertMemoryCard());
  await driver.submitText('abre el gestor de archivos');

  async function moveBooksToCard() {
    await pressRow(page, /^Memoria interna/);
    await chooseEntryAction(driver, 'Books', 'Mover');
    await driver.pressButton('Archivos');
    await pressRow(page, /^SD card/);
    await driver.pressButton('Mover aquí');
  }

  await setDiskFull(page, true);
  await moveBooksToCard();
  await expect(page.getByTestId('toast')).toHaveText('No se movió «Books». No hay espacio suficiente.');
  await setDiskFull(page, false);
  await page.evaluate(() => window.phone.fileSystem.latencyMs.set(400));
  await driver.pressBack();
  await moveBooksToCard();
  await expect(page.getByText('Moviendo Books')).toBeVisible();
  await driver.pressButton('Cancelar');
  await expect(page.getByTestId('toast')).toHaveText('Cancelado.');
  expect(await checkExists(page, 'Books/The Secret Garden.epub')).toBe(true);
  expect(await checkExists(page, 'Books', MEMORY_CARD_ROOT)).toBe(false);

  await driver.pressHome();
  await page.evaluate(() => window.phone.permissions.setStatus('files', 'denied'));
  await driver.openRoute({ name: 'Files' });
  await expect(page.getByRole('button', { name: 'Permitir' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Abrir un documento' })).toBeVisible();
});

test('the cleaner scans, keeps one copy, confirms and reports what it freed @tools', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await driver.openRoute({ name: 'Tools' });
  await page.getByTestId('tool-cleaner').last().click();
  await page.evaluate(() => window.phone.fileSystem.latencyMs.set(400));
  await driver.pressButton('Scan storage');
  await expect(page.getByRole('progressbar', { name: 'Scanning' })).toBeVisible();
  await driver.pressButton('Cancel');
  await page.evaluate(() => window.phone.fileSystem.latencyMs.set(0));
  await driver.pressButton('Scan storage');
  await expect(page.getByRole('checkbox', { name: 'Select: Large files' })).not.toBeChecked();

  await pressRow(page, /^Duplicates/);
  await getEntry(driver, 'Dishwasher manual (1).pdf').click();
  await getEntry(driver, 'Dishwasher manual.pdf').click();
  await expect(page.getByTestId('toast')).toContainText('One copy always stays');
  await driver.pressButton('Delete 110 MB');
  await page.evaluate(path => window.phone.fileSystem.removePath(path), `${STORAGE_ROOT}/DCIM/.thumbnails`);
  await driver.pressButton('Delete');
  await expect(page.getByRole('heading', { name: '55 MB freed' })).toBeVisible();
  expect(await checkExists(page, 'Download/Dishwasher manual.pdf')).toBe(true);
  expect(await checkExists(page, 'Download/Dishwasher manual (1).pdf')).toBe(false);
  await driver.pressButton('Done');
  await expect(page.getByTestId('tool-cleaner').last()).toContainText('2.2 GB to review');
});

test('the camera takes photos and videos that open in the viewer @tools', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await page.evaluate(() => window.phone.cameraFault.set('unavailable'));
  await driver.submitText('open the Nimbo camera');
  await expect(page.getByText('The camera isn’t available.')).toBeVisible();
  await page.evaluate(() => window.phone.cameraFault.set('captureFails'));
  await driver.pressButton('Try again');
  await driver.pressButton('Take photo');
  await expect(page.getByTestId('toast')).toContainText('couldn’t capture');
  await page.evaluate(() => window.phone.cameraFault.set('none'));

  await driver.pressButton('Flash off');
  await page.getByRole('checkbox', { name: '2×' }).click();
  await page.getByTestId('camera-preview').click({ position: { x: 100, y: 150 } });
  await expect.poll(() => driver.listCalls('camera.focusAt')).toEqual([{ x: 100, y: 150 }]);
  await driver.pressButton('Take photo');
  await driver.pressButton('Switch camera');
  await driver.pressButton('Timer off');
  await driver.pressButton('Take photo');
  await driver.pressButton('Cancel timer');
  await driver.pressButton('Take photo');
  await driver.pressButton('Review');
  expect((await driver.listCalls('camera.takePhoto')).slice(1)).toMatchObject([
    { position: 'back', flashMode: 'auto', zoom: 2 },
    { position: 'front', zoom: 1 },
  ]);
  await driver.pressButton('Delete');
  await driver.pressButton('Delete');
  const [, deletedPath] = await driver.listCalls('mediaLibrary.publishFile');
  expect(await page.evaluate(path => window.phone.fileSystem.exists(path), deletedPath)).toBe(false);
  await driver.pressButton('Open');
  await expect(page.frameLocator('iframe').locator('img')).toHaveJSProperty('naturalWidth', 1200);

  await driver.pressHome();
  await driver.openRoute({ name: 'Camera' });
  await page.getByRole('radio', { name: 'Video' }).click();
  await driver.pressButton('Start recording');
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await driver.pressHome();
  await expect.poll(() => driver.listCalls('mediaLibrary.publishFile')).toHaveLength(3);
  await driver.openRoute({ name: 'Files' });
  await page.getByTestId('file-entry').filter({ hasText: '.webm' }).click();
  await expect(page.frameLocator('iframe').locator('video')).toHaveJSProperty('videoHeight', 800);
});

test('a scan of two pages survives Home and a full disk, and opens as a PDF @tools', async ({ driver, page }) => {
  await driver.startApp();
  await page.evaluate(() => window.phone.permissions.setStatus('files', 'denied'));
  await driver.openRoute({ name: 'Camera', params: { mode: 'document' } });
  await driver.pressButton('Allow');
  await scanPage(driver);
  await driver.pressHome();
  await driver.submitText('open the scanner');
  await driver.pressButton('Scan page');
  const corner = page.getByRole('button', { name: 'Top left corner' });
  const { x, y } = await corner.boundingBox();
  await corner.hover();
  await page.mouse.down();
  await page.mouse.move(x + 44, y + 34, { steps: 3 });
  await page.mouse.up();
  expect((await corner.boundingBox()).x).toBeCloseTo(x + 20, -0.5);
  await driver.pressButton('Straighten');
  await page.getByRole('radio', { name: 'Black & white' }).click();
  await driver.pressButton('Rotate');
  await driver.pressButton('Move left');

  await setDiskFull(page, true);
  await driver.pressButton('Save PDF');
  await driver.pressButton('Save');
  await expect(page.getByTestId('toast')).toHaveText('There isn’t enough space. Your pages are still here.');
  await setDiskFull(page, false);
  await driver.pressButton('Save PDF');
  await page.getByRole('textbox').fill('Bike repair');
  await driver.pressButton('Save');
  await expect(page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
  const pdf = await PDFDocument.load(
    await page.evaluate(
      path => window.phone.fileSystem.readFile(path, 'base64'),
      `${STORAGE_ROOT}/Documents/Scans/Bike repair.pdf`,
    ),
  );
  const aspectRatios = pdf.getPages().map(pdfPage => pdfPage.getWidth() / pdfPage.getHeight());
  expect(aspectRatios).toEqual([expect.closeTo(297 / 210, 0), expect.closeTo(210 / 297, 1.5)]);
});

test('a large directory is sorted to its end, and Back returns to the opened entry @tools', async ({
  driver,
  page,
}) => {
  await driver.startApp();
  await page.evaluate(() =>
    window.phone.fileSystem.addFiles(
      Array.from({ length: 300 }, (_, index) => ({ path: `Albums/${300 - index}/a.txt` })),
    ),
  );
  await driver.openRoute({ name: 'Files', params: { directoryPath: `${STORAGE_ROOT}/Albums` } });
  await getEntry(driver, '2').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getEntry(driver, '300')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await getEntry(driver, '298').click();
  await expect(getEntry(driver, 'a.txt')).toBeVisible();
  await driver.pressBack();
  await expect(getEntry(driver, '298')).toBeInViewport();
});
