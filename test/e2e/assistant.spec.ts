import { appearanceChanged } from '../../src/store/layout/slice';
import { expect, test } from './fixtures';

const QUESTION = 'Why is the sky blue?';

test('answers by voice offline, then an open question through the server', async ({ driver, page }) => {
  await driver.startApp();
  await page.evaluate(() => window.phone.network.isOnline.set(false));
  await driver.pressButton('Talk to Nimbo');
  await expect(page.getByText('Listening on this phone')).toBeVisible();
  await page.evaluate(() => window.phone.speechRecognizer.emitPartialTranscript('what is 15% of 80'));
  await expect(page.getByTestId('live-transcript')).toHaveText('What is 15% of 80');
  await driver.pressButton('Finish speaking');
  await expect(page.getByTestId('card-answer').getByText('12', { exact: true })).toBeVisible();

  await driver.speakPhrase(QUESTION);
  await expect(page.getByText('I need internet for that.')).toBeVisible();
  expect(await driver.listCalls('network.fetch')).toEqual([]);

  await page.evaluate(() => window.phone.network.isOnline.set(true));
  await driver.pressButton('Try again');
  await expect(page.getByTestId('card-answer')).toContainText('sample answer');
  await expect(page.getByText('AI answers may be inaccurate.')).toBeVisible();
  await expect(page.getByText('19 AI answers left today')).toBeVisible();
  await driver.pressButton('Copy');
  expect(await driver.listCalls('system.copyText')).toEqual([expect.stringContaining('sample answer')]);
});

test('a tall answer opens at its first line, in the chat and on Home', async ({ driver, page }) => {
  await page.route('**/ai/turn', async route => {
    const response = await route.fetch();
    const text = Array.from({ length: 40 }, (_, index) => `Paragraph ${index + 1}.`).join('\n\n');
    await route.fulfill({ response, json: { ...(await response.json()), text } });
  });
  const chat = page.getByRole('log');
  await driver.startApp();
  await driver.submitText(QUESTION);
  await expect(chat.getByText('Paragraph 40.')).not.toBeInViewport();
  await expect(chat.getByText('Paragraph 1.')).toBeInViewport();
  await driver.submitText('6 times 7');
  await expect(chat.getByText('42', { exact: true })).toBeInViewport();

  await driver.submitText(QUESTION);
  await driver.dispatchAction(appearanceChanged({ mode: 'conversation' }));
  await driver.pressHome();
  await expect(page.getByTestId('home-conversation').getByText('Paragraph 1.')).toBeInViewport();
});

test('shows the upgrade card without a cloud call after 20 turns @acceptance-05', async ({ driver, page }) => {
  await driver.startApp();
  for (let turnIndex = 0; turnIndex < 20; turnIndex++) await driver.submitText(QUESTION);
  await expect(page.getByText('0 AI answers left today', { exact: true })).toBeVisible();
  const requestCount = (await driver.listCalls('network.fetch')).length;

  await driver.submitText('Who painted Las Meninas?');
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeInViewport();
  expect(await driver.listCalls('network.fetch')).toHaveLength(requestCount);
});

test('keeps the text when the AI is unavailable, and stops a slow request', async ({
  driver,
  page,
  setBackendFault,
}) => {
  await driver.startApp();
  await setBackendFault('refuse');
  await driver.submitText(QUESTION);
  await expect(page.getByTestId('card-error')).toContainText('The AI is unavailable');
  await expect(page.getByRole('textbox')).toHaveValue(QUESTION);

  await setBackendFault('delay');
  await driver.pressButton('Send');
  await driver.pressButton('Stop');
  await expect(page.getByText('Stopped.')).toBeVisible();
  await expect(page.getByText('20 AI answers left today')).toBeVisible();
});

test('renders an AI answer without loading images or opening other schemes', async ({ driver, page }) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  const text =
    '![a chart](/tracker.png) ![](/tracker.svg) [call](tel:123) [source](https://example.org) <img src="/tracker.gif">\n\n|a|b|\n|-|-|\n|1|2|';
  await page.route('**/api/ai/turn', route => route.fulfill({ json: { text, remainingTurnCount: 1 } }));
  await driver.startApp();
  await driver.submitText(QUESTION);
  await expect(page.getByText('a chart')).toBeVisible();
  await page.getByRole('link').click();
  expect(await driver.listCalls('system.openUrl')).toEqual(['https://example.org']);
  expect(requestedUrls.filter(url => url.includes('tracker'))).toEqual([]);
});

test('renames, pins, searches, deletes and continues conversations after a restart', async ({ driver, page }) => {
  const rows = page.getByTestId('conversation-row');
  await driver.startApp();
  await driver.submitText('6 times 7');
  await driver.pressButton('New conversation');
  await driver.submitText('1 plus 1');
  await driver.pressButton('Conversations');
  await driver.pressButton('Options for 6 times 7');
  await driver.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cuentas del café');
  await driver.pressButton('Save');
  await driver.pressButton('Options for Cuentas del café');
  await driver.pressButton('Pin');

  await driver.restartApp();
  await driver.openRoute({ name: 'Conversations' });
  await expect(page.getByText('Pinned')).toBeVisible();
  await driver.pressButton('Options for Cuentas del café');
  await driver.pressButton('Delete');
  await expect(rows).toHaveCount(1);
  await driver.pressButton('Undo');
  await page.getByRole('textbox', { name: 'Search conversations' }).fill('CAFE');
  await expect(rows).toHaveCount(1);
  await rows.getByText('Cuentas del café').click();
  await driver.submitText('plus 8');
  await expect(page.getByText('50', { exact: true })).toBeVisible();
});

test('the control panel plays the phone in a desktop window', async ({ driver, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await driver.startApp();
  await page.getByLabel('Airplane mode').check();
  await driver.pressButton('Talk to Nimbo');
  await page.getByPlaceholder('Phrase to speak').fill('what is 15% of 80');
  await driver.pressButton('Speak');
  await expect(page.getByTestId('card-answer').getByText('12', { exact: true })).toBeVisible();
  await driver.pressButton('Home button');
  await expect(page.getByTestId('voice-screen')).toBeHidden();
});
