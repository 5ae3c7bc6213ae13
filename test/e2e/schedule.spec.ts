import { expect, test } from './fixtures';

const NOW = '2027-06-08T18:00:00';

function listItems(page) {
  return page.evaluate(() => Object.values(window.runtime.store.getState().schedule));
}

function setClock(page, localTime) {
  return page.evaluate(time => window.phone.clock.setNow(Date.parse(time)), localTime);
}

test('sets a timer in airplane mode without a network call', { tag: '@acceptance-03' }, async ({ driver, page }) => {
  await driver.startApp({ now: NOW });
  await page.evaluate(() => window.phone.network.isOnline.set(false));
  const previousCalls = await driver.listCalls('network.fetch');
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  await driver.speakPhrase('set a 10 minute timer');
  await expect(page.getByRole('timer')).toHaveText(/^9:5\d$/);
  expect(await listItems(page)).toMatchObject([{ kind: 'timer', state: 'scheduled', durationSeconds: 600 }]);
  expect(await driver.listCalls('network.fetch')).toEqual(previousCalls);
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);

  await driver.pressButton('Pause');
  await driver.pressButton('+1 min');
  await setClock(page, '2027-06-08T19:00:00');
  await expect(page.getByTestId('item-timer')).toContainText(/Paused10:\d\d/);
  await driver.pressButton('Resume');
  await expect(page.getByTestId('item-timer')).toContainText('Ends at 7:1');

  await setClock(page, '2027-06-08T19:12:00');
  await page.getByTestId('alert-banner').getByText('Time’s up').click();
  await page.getByTestId('ringing-screen').getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByTestId('ringing-screen')).toBeHidden();
  await expect(page.getByTestId('alert-banner')).toBeHidden();
  expect(await listItems(page)).toMatchObject([{ state: 'dismissed' }]);
});

test('a reminder for tomorrow at 9 notifies at 09:00', { tag: '@acceptance-04' }, async ({ driver, page }) => {
  await driver.startApp({ now: NOW });
  await driver.speakPhrase('remind me tomorrow at 9 about the dentist');
  await expect(page.getByTestId('card-done')).toContainText(/The dentistTomorrow · 9:00\sAM/);
  const dueAt = Date.parse('2027-06-09T09:00:00+02:00');
  expect(await listItems(page)).toMatchObject([{ kind: 'reminder', state: 'scheduled', dueAt }]);

  await driver.restartApp();
  const banner = page.getByTestId('alert-banner');
  await setClock(page, '2027-06-09T08:59:00');
  await expect(banner).toBeHidden();
  await setClock(page, '2027-06-09T08:59:59');
  await expect(banner).toContainText('The dentist');
  expect(await listItems(page)).toMatchObject([{ state: 'fired' }]);

  await banner.getByText('The dentist').click();
  await expect(page.getByTestId('item-reminder')).toContainText('Done');
  expect(await listItems(page)).toMatchObject([{ state: 'dismissed' }]);
});

test('changes an alarm on its card and snoozes it on the lock screen, in Spanish', async ({ driver, page }) => {
  await driver.startApp({ language: 'es', now: NOW });
  await driver.submitText('Despiértame a las 7');
  await page.getByTestId('item-alarm').getByText('07:00').click();
  await page.getByRole('button', { name: 'Hora' }).click();
  await page.getByRole('textbox', { name: 'Hora' }).fill('06:40');
  await driver.pressButton('OK');
  await page.getByRole('checkbox', { name: 'miércoles' }).click();
  await driver.pressButton('Guardar');
  await expect(page.getByTestId('item-alarm')).toHaveText('06:40Mié');

  await page.evaluate(() => window.phone.alerts.opensFullScreen.set(true));
  await setClock(page, '2027-06-09T06:40:00');
  await page.getByTestId('ringing-screen').getByRole('button', { name: 'Posponer' }).click();
  await expect(page.getByTestId('ringing-screen')).toBeHidden();
  await expect(page.getByTestId('item-alarm')).toContainText('hoy, 06:50');
  await setClock(page, '2027-06-09T06:51:00');
  await expect(page.getByTestId('ringing-screen')).toBeVisible();
  await setClock(page, '2027-06-09T07:01:00');
  await expect(page.getByTestId('ringing-screen')).toBeHidden();
  await expect(page.getByTestId('alert-banner')).toContainText('Alarma perdida');
});

test('adds, cancels and restores a reminder on the schedule screen', async ({ driver, page }) => {
  await driver.startApp({ now: NOW });
  await page.evaluate(() => window.phone.permissions.setStatus('exactAlarms', 'denied'));
  await driver.openRoute({ name: 'Schedule' });
  await driver.pressButton('Add');
  await driver.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Write what to remind you about.');

  await page.getByRole('textbox', { name: 'Remind me about' }).fill('Renew <b>passport</b>');
  await page.getByRole('button', { name: 'Date' }).click();
  await page.getByRole('radio', { name: 'June 21, 2027' }).click();
  await driver.pressButton('OK');
  await driver.pressButton('Close');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await driver.pressButton('Keep editing');
  await driver.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('needs permission to set alarms');
  await page.evaluate(() => window.phone.permissions.setStatus('exactAlarms', 'granted'));
  await driver.pressButton('Save');
  await expect(page.getByTestId('item-reminder')).toHaveText(/^Renew <b>passport<\/b>Mon, Jun 21 · 7:00\sPM$/);

  await driver.pressButton('Cancel: Renew <b>passport</b>');
  await expect(page.getByTestId('item-reminder')).toContainText('Reminder cancelled');
  await driver.pressButton('Undo');
  await expect.poll(() => listItems(page)).toMatchObject([{ state: 'scheduled' }]);
});
