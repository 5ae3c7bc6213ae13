import { randomUUID } from 'node:crypto';
import {
  enterCode,
  openSignIn,
  requestCode,
  signIn,
  buySubscription,
  switchPhone,
  waitForBackup,
} from '../../dev/web/premiumDriver';
import { expect, test } from './fixtures';

const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

test('restores conversations and lists missing apps on a new phone @acceptance-11 @premium', async ({
  driver,
  page,
}) => {
  const email = generateEmail();
  await driver.startApp({ setup: 'sample' });
  await driver.submitText('What is 15% of 80');
  await signIn(driver, email);
  await page.getByRole('button', { name: 'Subscribe for' }).evaluate(button => {
    button.click();
    button.click();
  });
  await expect(page.getByText('Premium · Yearly')).toBeVisible();
  await waitForBackup(driver);
  expect(await driver.listCalls('purchases.buyProduct')).toHaveLength(1);

  await switchPhone(driver, email, ['org.example.chess', 'org.example.maps']);
  await driver.pressButton('Restore');
  await expect(page.getByText('Restore complete')).toBeVisible();
  await page.getByRole('button', { name: 'Missing apps' }).click();
  await expect(page.getByRole('button', { name: /Get$/ })).toHaveText([/Chess/, /Maps/]);
  await page.getByRole('button', { name: /^Chess/ }).click();
  expect(await driver.listCalls('system.openUrl')).toEqual(['market://details?id=org.example.chess']);

  await driver.restartApp();
  await page.getByRole('button', { name: 'Maps, not installed' }).click();
  await expect.poll(() => driver.listCalls('system.openUrl')).toEqual(['market://details?id=org.example.maps']);
  await driver.pressHome();
  await driver.openRoute({ name: 'Conversations' });
  await page.getByText('What is 15% of 80').click();
  await expect(page.getByText('12', { exact: true })).toBeVisible();
});

test('explains sign-in errors in Spanish and resumes after a visit to the mail app @premium', async ({
  driver,
  page,
}) => {
  const email = generateEmail();
  await driver.startApp({ language: 'es' });
  await openSignIn(driver);
  await page.getByRole('textbox', { name: 'Correo electrónico' }).fill('ana@');
  await driver.pressButton('Enviar código');
  await expect(page.getByText('Escribe un correo como')).toBeVisible();
  const code = await requestCode(driver, ` ${email.toUpperCase()} `);
  await enterCode(driver, code === '000000' ? '000001' : '000000');
  await expect(page.getByText('Ese código no es correcto')).toBeVisible();

  await driver.pressHome();
  await openSignIn(driver);
  await enterCode(driver, `${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', { name: email }).click();
  await expect(page.getByText('Plan gratuito')).toBeVisible();
  await driver.pressButton('Cerrar sesión');
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(page.getByRole('button', { name: 'Inicia sesión para continuar' })).toBeVisible();
});

test('handles a pending payment, a plan change, a failed backup and deletion @premium', async ({
  driver,
  page,
  setBackendFault,
}) => {
  await driver.startApp();
  await signIn(driver, generateEmail());
  await page.evaluate(() => window.phone.purchases.paymentResult.set('pending'));
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await buySubscription(driver);
  await expect(page.getByText('Premium starts as soon as')).toBeVisible();
  await page.evaluate(() => window.phone.purchases.updateLatestPurchase({ state: 'active' }));
  await waitForBackup(driver);

  await page.evaluate(() => window.phone.purchases.paymentResult.set('approved'));
  await driver.pressButton('Change plan');
  await buySubscription(driver);
  await expect(page.getByText('Premium · Yearly')).toBeVisible();

  await setBackendFault('refuse');
  await driver.pressButton('Back up now');
  await expect(page.getByText('The latest backup didn’t finish')).toBeVisible();
  await setBackendFault('none');
  await page.evaluate(() => window.phone.clock.advanceBy(20_000));
  await expect(page.getByText('The latest backup didn’t finish')).toBeHidden();

  await driver.pressButton('Delete cloud data');
  await driver.pressButton('Delete');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Automatic backup' })).not.toBeChecked();
  await driver.pressButton('Delete account');
  await driver.pressButton('Delete');
  await expect(page.getByRole('button', { name: 'Sign in to continue' })).toBeVisible();
});

test('reports an AI answer, without its question @premium', async ({ driver, page, setBackendFault }) => {
  await driver.startApp();
  await driver.submitText('Why is the sky blue?');
  await driver.pressButton('Report this answer');
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await setBackendFault('refuse');
  await driver.pressButton('Send report');
  await expect(page.getByText('Couldn’t reach Nimbo’s server')).toBeVisible();
  await setBackendFault('none');
  await driver.pressButton('Send report');
  await expect(page.getByText('Your report was sent')).toBeVisible();
  const { url, body } = (await driver.listCalls('network.fetch')).at(-1);
  expect(url).toMatch(/\/ai\/report$/);
  expect(JSON.parse(body)).toEqual({
    answer: expect.stringContaining('sample answer'),
    reason: 'inaccurate',
    language: 'en',
  });
});
