import { expect, test } from './fixtures';

test('offers close matches, reports a deleted one and opens the other @files', async ({ driver, page }) => {
  await driver.startApp({ now: '2027-03-10T09:41:00' });
  await driver.submitText('Open the budget');
  const options = page.getByTestId('card-choice').getByRole('button');
  await expect(options).toHaveText([/Budget_2027.xlsxDocuments · Yesterday · 48 KB/, /Budget_2026.xlsx/]);

  await page.evaluate(() => window.phone.fileSystem.removePath('/storage/emulated/0/Documents/Budget_2026.xlsx'));
  await options.last().click();
  await expect(page.getByTestId('card-error')).toContainText('Budget_2026.xlsx is no longer there');

  await options.first().click();
  await expect(page.getByTestId('document-shown')).toHaveText('Budget_2027.xlsx');
});

test('resumes a Spanish request after the permission is granted, then opens an app @files', async ({
  driver,
  page,
}) => {
  await driver.startApp({ language: 'es' });
  await page.evaluate(() => window.phone.permissions.setStatus('files', 'denied'));
  await driver.submitText('Abre el presupuesto');
  await driver.pressButton(driver.getTranslator('permissions')('openSettings'));
  await expect.poll(() => driver.listCalls('permissions.openPermissionSettings')).toEqual(['files']);

  await page.getByRole('checkbox', { name: 'Allow files' }).check();
  await driver.pressBack();
  await expect(page.getByTestId('card-choice')).toContainText('He encontrado dos');
  await driver.submitText('Abre la cámara');
  await expect.poll(() => driver.listCalls('apps.launchApp')).toEqual([expect.stringContaining('org.example.camera')]);
});
