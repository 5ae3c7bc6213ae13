import { enableAccessibilityService, openAssistantOverArticle } from '../../dev/screenshots/communication';
import { settingsChanged } from '../../src/store/settings/slice';
import { expect, test } from './fixtures';

test('preselects the remembered sister in the contact picker @acceptance-06', async ({ driver, page }) => {
  await driver.startApp();
  await driver.speakPhrase('my sister is Laura');
  await expect(page.getByText('I’ll remember that.')).toBeVisible();
  await driver.speakPhrase('call my sister');
  await expect(page.getByRole('radio', { name: /Laura Vidal/ })).toBeChecked();
  expect(await driver.listCalls('telephony.placeCall')).toEqual([]);

  await page.getByRole('radio', { name: /Laura Chen/ }).click();
  await driver.pressButton('Call');
  await expect(page.getByTestId('external-screen')).toContainText('+1 202-555-0130');
  expect(await driver.listCalls('network.fetch')).toEqual([]);
});

test('discloses the service, then refuses to read while the setting is off @acceptance-07', async ({
  driver,
  page,
}) => {
  await driver.startApp();
  await driver.submitText('read the screen');
  await driver.pressButton('Show me how');
  await expect(page.getByText('Never password fields.')).toBeVisible();
  await driver.pressButton('Agree');
  await page.getByTestId('external-screen').getByRole('checkbox').check();
  await driver.pressBack();
  await expect(page.getByRole('heading', { name: 'The service is on' })).toBeVisible();
  await driver.pressHome();

  await openAssistantOverArticle(driver);
  await driver.speakPhrase('read the screen');
  await expect(page.getByTestId('card-error')).toContainText('only read the screen when “Read the screen” is on');
  expect(await driver.listCalls('screenAccess.captureScreen')).toEqual([]);
  await driver.pressButton('Show the setting');
  await expect(page.getByRole('switch', { name: /Read the screen/ })).not.toBeChecked();
});

test('reads and summarizes another app, and finds no snapshot after 11 minutes @acceptance-08', async ({
  driver,
  page,
}) => {
  const listSummaryRequests = async () =>
    (await driver.listCalls('network.fetch')).filter(({ url }) => url.endsWith('/ai/summarize'));
  await driver.startApp();
  await enableAccessibilityService(driver);
  await driver.dispatchAction(settingsChanged({ readScreen: true }));
  await openAssistantOverArticle(driver);
  await driver.speakPhrase('read the screen');
  await expect(page.getByTestId('card-answer')).toContainText('bicycles travel free');
  expect((await driver.listCalls('speechSynthesizer.speakText')).at(-1).text).toContain('bicycles travel free');
  expect(await listSummaryRequests()).toEqual([]);
  await driver.pressButton('Summarize with AI');
  await expect(page.getByText('AI answers may be inaccurate.')).toBeVisible();

  await page.evaluate(() => window.phone.clock.advanceBy(11 * 60_000));
  await expect(page.getByText('I summarized the screen. The summary isn’t kept.')).toBeVisible();
  await expect(page.getByTestId('voice-screen')).not.toContainText('night train');
  await driver.speakPhrase('summarize the screen');
  await expect(page.getByTestId('card-error')).toContainText('No screen captured');
  expect(await listSummaryRequests()).toHaveLength(1);

  await driver.speakPhrase('go back');
  await expect(page.getByTestId('voice-screen')).toBeHidden();
  await expect(page.getByTestId('external-screen')).toBeHidden();
});

test('a listening view in a background window does not cut off a reply', async ({ driver, page }) => {
  await driver.startApp();
  await driver.pressButton('Talk to Nimbo');
  await expect(page.getByTestId('live-transcript')).toBeVisible();
  await openAssistantOverArticle(driver);
  await expect(page.getByTestId('voice-screen')).toHaveCount(2);
  await page.evaluate(() => {
    window.phone.speechSynthesizer.speakText = () => new Promise(() => {});
  });
  await driver.speakPhrase('set a timer for 5 minutes');
  await expect(page.getByTestId('voice-screen')).toHaveCount(1);
  await expect(page.getByText('Tap the orb to stop')).toBeVisible();
});

test('replies to a message and edits a new one, in Spanish', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample', language: 'es' });
  await driver.submitText('¿Tengo mensajes de mi hermana?');
  await expect(page.getByTestId('card-answer')).toContainText('¿Puedes traer la tarta?');
  await driver.pressButton('Responder');
  await expect(page.getByText('¿Qué quieres decirle a Laura Vidal?')).toBeVisible();
  await driver.submitText('yo la llevo');
  await page.getByTestId('card-confirmation').getByRole('button', { name: 'Enviar' }).click();
  await expect(page.getByText('He enviado tu respuesta a Laura Vidal por WhatsApp.')).toBeVisible();

  await driver.submitText('dile a mamá que llego tarde');
  await page.getByRole('textbox', { name: 'Texto del mensaje' }).fill('Llego a las diez');
  await page.getByTestId('card-confirmation').getByRole('button', { name: 'Enviar' }).click();
  await expect(page.getByTestId('external-screen')).toContainText('Llego a las diez');
  await driver.pressBack();
  await expect(page.getByText('He abierto el borrador')).toBeVisible();
});

test('adds, edits, deletes and clears facts on the Memory screen', async ({ driver, page }) => {
  const rows = page.getByTestId('fact-row');
  const valueField = page.getByRole('textbox', { name: 'What to remember' });
  await driver.startApp();
  await driver.openRoute({ name: 'Memory' });
  await driver.pressButton('Add a fact');
  await page.getByRole('textbox', { name: 'Topic (optional)' }).fill('My locker code');
  await driver.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter what Nimbo should remember.');
  await valueField.fill('2580');
  await driver.pressBack();
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  await driver.pressButton('Keep editing');
  await driver.pressButton('Save');

  await rows.getByText('2580').click();
  await valueField.fill('1379');
  await driver.pressButton('Save');
  await driver.pressButton('Delete locker code');
  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
  await driver.pressButton('Undo');
  await driver.submitText('what is my locker code');
  await expect(page.getByTestId('card-answer')).toContainText('1379');

  await driver.restartApp();
  await driver.openRoute({ name: 'Memory' });
  await expect(rows).toHaveText(['Locker code1379']);
  await driver.pressButton('Clear all');
  await driver.pressButton('Forget');
  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
});
