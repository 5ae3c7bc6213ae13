import { getSampleAppId } from '../../dev/samples/apps';
import { getCenter, getScreenPoint, openItemMenu, swipeScreen } from '../../dev/web/homeGestures';
import { expect, test } from './fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

async function saveName(driver, name) {
  await driver.page.getByRole('dialog').getByRole('textbox').fill(name);
  await driver.pressButton('Save');
}

test('a fresh install ends on an empty single page', { tag: '@acceptance-01' }, async ({ driver, page }) => {
  await driver.startApp({ setup: 'new', language: 'es' });
  await expect(page.getByRole('radio', { name: 'Español' })).toBeChecked();
  await page.getByRole('radio', { name: 'English' }).click();
  await driver.pressButton('Continue');
  await driver.pressButton('Set as home app');
  await page.getByRole('button', { name: /^Microphone/ }).click();
  await expect(page.getByRole('img', { name: 'Allowed' })).toHaveCount(1);
  await driver.pressButton('Go to my home screen');
  expect(await driver.listCalls('homeRole.requestHomeRole')).toEqual(['accept']);
  expect(await driver.listCalls('permissions.requestPermission')).toEqual(['microphone']);

  await expect(page.getByTestId('home-screen')).toBeVisible();
  await expect(page.getByTestId(/^(drawer|tools-page)$/)).toHaveCount(0);
  await driver.pressButton('All apps');
  await driver.pressButton('Banco');
  await driver.pressHome();
  await driver.pressBack();
  await expect(page.getByRole('img', { name: 'Home screen, page 1 of 1' })).toBeVisible();
  await expect(page.getByTestId(/^home-item-/)).toHaveCount(0);

  await driver.pressButton('Fill dock');
  await expect(page.getByTestId('home-item-app')).toHaveCount(4);
  await driver.restartApp();
  await expect(page.getByTestId('home-item-app')).toHaveCount(4);
  await expect(getButton(page, 'All apps')).toBeVisible();
});

test('onboarding resumes at the same step and language after process death', async ({ driver, page }) => {
  await driver.startApp({ setup: 'new' });
  await page.getByRole('radio', { name: 'Español' }).click();
  for (const [button, progress] of [
    ['Continuar', 'Paso 2 de 3'],
    ['Ahora no', 'Paso 3 de 3'],
  ]) {
    await driver.pressButton(button);
    await driver.restartApp();
    await expect(page.getByRole('img', { name: progress })).toBeVisible();
  }
});

test('a declined home role can be set later', async ({ driver, page }) => {
  await driver.startApp({ setup: 'new' });
  for (const name of ['Continue', 'Not now', 'Go to my home screen']) await driver.pressButton(name);
  await driver.pressButton('Make it yours Touch and hold');
  await driver.pressButton('Settings');
  await driver.pressButton('Set as home app');
  await expect(page.getByRole('button', { name: 'Default home app Nimbo' })).toBeVisible();
  await expect(getButton(page, 'Set as home app')).toBeHidden();
});

test('the drawer finds apps, calculations and files', { tag: '@acceptance-02' }, async ({ driver, page }) => {
  await driver.startApp();
  await swipeScreen(page, 'up');
  const field = page.getByRole('textbox', { name: 'Search or ask' });
  const matchingApps = page.getByTestId('matching-apps').getByRole('button');
  await field.pressSequentially('calc');
  // Read without waiting: the results are rendered by the keystroke itself.
  expect(await matchingApps.allTextContents()).toEqual(['Calculator', 'Cálculo Fácil']);

  await field.fill('ct');
  await field.press('Enter');
  expect(await driver.listCalls('apps.launchApp')).toEqual([getSampleAppId('org.example.transit')]);
  await driver.pressBack();
  await field.fill('15% of 80');
  await expect(page.getByTestId('drawer-calculation')).toContainText('12');
  await field.fill('budget');
  await expect(page.getByRole('button', { name: /^Budget/ }).first()).toBeVisible();
  await field.fill('flip a coin');
  await page.getByRole('button', { name: /^Ask Nimbo/ }).click();
  await expect(page.getByTestId('card-answer')).toBeVisible();
});

test('a double-tap locks only with the accessibility service', { tag: '@acceptance-09' }, async ({ driver, page }) => {
  await driver.startApp();
  await getButton(page, 'All apps').waitFor();
  const { x, y } = await getScreenPoint(page, 0.1, 0.55);
  await page.mouse.dblclick(x, y);
  await expect(page.getByTestId('toast')).toContainText(driver.getTranslator('screen')('lockHint'));
  expect(await driver.listCalls('screenAccess.performGlobalAction')).toEqual([]);

  await page.evaluate(() => window.phone.permissions.setStatus('accessibility', 'granted'));
  await page.mouse.dblclick(x, y);
  await expect.poll(() => driver.listCalls('screenAccess.performGlobalAction')).toHaveLength(1);
});

test('Spanish applies at once to screens and replies', { tag: '@acceptance-12' }, async ({ driver, page }) => {
  await driver.startApp();
  await driver.pressButton('All apps');
  await driver.pressButton('Nimbo settings');
  await driver.pressButton('Language English');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await driver.pressButton('Voz Automática');
  await page.getByRole('radio', { name: /^Voz 1/ }).click();
  await expect.poll(() => driver.listCalls('speechSynthesizer.speakText')).toMatchObject([{ language: 'es' }]);
  await driver.pressBack();

  await driver.pressButton('Modo de inicio Orbe');
  await page.getByRole('radio', { name: 'Conversación' }).click();
  await driver.pressHome();
  const conversation = page.getByTestId('home-conversation');
  await conversation.getByRole('textbox').fill('gracias');
  await driver.pressButton('Enviar');
  await expect(conversation).toContainText('De nada');
});

test('the drawer organizes, hides and pauses apps', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await driver.pressButton('All apps');
  const grid = page.getByTestId('app-grid');

  await openItemMenu(page, getButton(grid, 'Books'));
  await driver.pressButton('Add to group');
  await driver.pressButton('New group');
  await expect(page.getByRole('textbox', { name: 'Group name' })).toBeFocused();
  await saveName(driver, 'Read');
  await page.getByRole('tab', { name: 'Read' }).click();
  await expect(grid.getByRole('button')).toHaveText(['Books', 'Edit group']);
  await openItemMenu(page, getButton(grid, 'Books'));
  await driver.pressButton('Hide');
  await expect(page.getByText('This group is empty')).toBeVisible();
  await driver.openRoute({ name: 'HiddenApps' });
  await driver.pressButton('Books Show');
  await driver.pressBack();
  await openItemMenu(page, getButton(grid, 'Books'));
  await driver.pressButton('Add to Home');

  await page.getByRole('tab', { name: 'Work' }).click();
  await expect(grid.getByTestId('work-badge')).toHaveCount(5);
  await driver.pressButton('Pause work apps');
  await expect(page.getByText('Work apps are paused')).toBeVisible();

  await page.getByRole('tab', { name: 'Personal' }).click();
  await openItemMenu(page, getButton(grid, 'Camera'));
  await driver.pressButton('Add Take a selfie to Home');
  await page.getByRole('slider').getByText('W').click();
  await expect(getButton(grid, 'Wallet')).toBeInViewport();
  await swipeScreen(page, 'down', await getCenter(getButton(page, 'Close the app list')));

  await expect(getButton(page.getByTestId('home-page-0'), 'Books')).toBeVisible();
  await driver.pressButton('Take a selfie');
  expect(await driver.listCalls('shortcuts.launchShortcut')).toHaveLength(1);
  expect(await driver.listCalls('apps.launchApp')).toEqual([]);
});
