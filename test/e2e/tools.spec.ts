import { dictatePhrase, pressCalculatorKeys } from '../../dev/web/toolsDriver';
import { reviewableBytesCounted } from '../../src/store/cleaner/slice';
import { listsRestored } from '../../src/store/lists/slice';
import { expect, test } from './fixtures';

test('the Tools page shows live figures, opens each tool and toggles battery saver @tools', async ({
  driver,
  page,
}) => {
  await driver.startApp({ setup: 'sample' });
  await driver.submitText('add milk, eggs and bread to my shopping list');
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await driver.submitText('open tools');
  const getTile = id => page.getByTestId(`tool-${id}`).last();
  await expect(getTile('lists')).toContainText('8 to do');
  await expect(getTile('notes')).toContainText('6 notes');
  await expect(getTile('files')).toContainText(/\d+ GB free/);
  await driver.dispatchAction(reviewableBytesCounted(1.2e9));
  await expect(getTile('cleaner')).toContainText('1.2 GB to review');
  await page.evaluate(() => window.phone.stepCounter.addSteps(100));
  await expect(getTile('steps')).toContainText('6,314');
  const batterySaver = page.getByRole('checkbox', { name: 'Battery saver' });
  await batterySaver.click();
  await expect(batterySaver).toBeChecked();
  for (const name of ['Steps', 'Calculator', 'Notes', 'Lists', 'Converter', 'Benchmark']) {
    await getTile(name.toLowerCase()).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await driver.pressBack();
  }
});

test('steps need the permission and a sensor, and are right across a reboot and midnight @tools', async ({
  driver,
  page,
}) => {
  await driver.startApp({ now: '2027-03-10T22:00:00' });
  await driver.openRoute({ name: 'Steps' });
  await driver.pressButton('Allow');
  const total = page.getByTestId('steps-today');
  await expect(total).toHaveText('0');
  await page.evaluate(() => window.phone.stepCounter.addSteps(4000));
  await expect(total).toHaveText('4,000');
  await page.evaluate(() => window.phone.stepCounter.rebootSensor());
  await driver.restartApp();
  await driver.openRoute({ name: 'Steps' });
  await page.evaluate(() => window.phone.stepCounter.addSteps(1500));
  await expect(total).toHaveText('5,500');

  await page.getByRole('button', { name: 'Daily goal' }).click();
  await page.getByLabel('Steps a day').fill('5.5');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await page.getByLabel('Steps a day').fill('5,000');
  await driver.pressButton('Save');
  await expect(page.getByText('Goal reached')).toBeVisible();

  await page.evaluate(() => window.phone.clock.advanceBy(3 * 3_600_000));
  await expect(total).toHaveText('0');
  await expect(page.getByRole('img', { name: 'Wednesday: 5,500; Thursday: 0' })).toBeVisible();
  await page.evaluate(() => window.phone.stepCounter.sensorState.set('missing'));
  await driver.pressBack();
  await driver.openRoute({ name: 'Steps' });
  await expect(page.getByRole('heading', { name: 'No step sensor' })).toBeVisible();
});

test('the calculator takes keys and speech, reports errors and keeps a history @tools', async ({ driver, page }) => {
  await driver.startApp({ language: 'es' });
  await driver.openRoute({ name: 'Calculator' });
  const [primary, secondary] = ['primary', 'secondary'].map(name => page.getByTestId(`calculator-${name}`));
  await pressCalculatorKeys(driver, '1 2 5 0 . 5 × 2');
  await expect(primary).toHaveText('1.250,5 × 2');
  await expect(secondary).toHaveText('2.501');
  await pressCalculatorKeys(driver, '=');
  await dictatePhrase(driver, 'Decir una operación', 'menos quinientos uno');
  await expect(primary).toHaveText('2.000');
  await dictatePhrase(driver, 'Decir una operación', 'buenos días');
  await expect(secondary).toHaveText(driver.getTranslator('math')('notUnderstood'));
  await pressCalculatorKeys(driver, '÷ 0 =');
  await expect(primary).toHaveText('2.000 ÷ 0');
  await expect(secondary).toContainText('cero');

  await driver.restartApp();
  await driver.openRoute({ name: 'Calculator' });
  await driver.pressButton('Historial');
  const entries = page.getByTestId('calculator-history-entry');
  await expect(entries).toHaveText([/2\.000$/, /2\.501$/]);
  await driver.pressButton('Borrar historial');
  await driver.pressButton('Deshacer');
  await driver.pressButton('Historial');
  await entries.filter({ hasText: '1.250,5' }).click();
  await expect(primary).toHaveText('2.501');
  await page.evaluate(() => window.phone.permissions.setStatus('microphone', 'denied'));
  await driver.pressButton('Decir una operación');
  await expect(page.getByTestId('toast')).toContainText('micrófono');
});

test('a note is saved as it is typed or dictated, and can be found, shared and restored @tools', async ({
  driver,
  page,
}) => {
  await driver.startApp();
  await driver.openRoute({ name: 'Notes' });
  await driver.pressButton('New note');
  const [title, body] = ['Title', 'Note'].map(name => page.getByRole('textbox', { name, exact: true }));
  await title.fill('Café');
  await body.pressSequentially('Opens at nine.');
  await dictatePhrase(driver, 'Dictate', 'closed on Mondays');
  await expect(body).toHaveValue('Opens at nine. Closed on Mondays');

  await driver.restartApp();
  await driver.openRoute({ name: 'Notes' });
  const card = page.getByTestId('note-card');
  await page.getByLabel('Search notes').fill('tuesdays');
  await expect(page.getByText('No matching notes')).toBeVisible();
  await page.getByLabel('Search notes').fill('cafe monday');
  await card.click();
  await driver.pressButton('More options');
  await driver.pressButton('Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await driver.pressButton('Undo');

  await card.click();
  await title.clear();
  await body.clear();
  await driver.pressBack();
  await driver.pressButton('Undo');
  await card.click();
  await driver.pressButton('Share');
  expect(await driver.listCalls('system.shareText')).toEqual(['Café\n\nOpens at nine. Closed on Mondays']);

  await driver.pressHome();
  await driver.openRoute({ name: 'Notes' });
  await driver.pressButton('New note');
  await driver.pressButton(driver.getTranslator('notes')('dictate'));
  await page.waitForFunction(() => window.phone.speechRecognizer.isListening.get());
  await page.evaluate(() => window.phone.speechRecognizer.emitPartialTranscript('call the plumber'));
  await expect(page.getByTestId('note-status')).toHaveText('call the plumber');
  await driver.pressBack();
  await expect(card.filter({ hasText: 'Call the plumber' })).toBeVisible();
});

test('a note survives text past its limit and a failed write @tools', async ({ driver, page }) => {
  await driver.startApp();
  await driver.openRoute({ name: 'Note' });
  const body = page.getByRole('textbox', { name: 'Note', exact: true });
  await body.waitFor();
  await page.evaluate(() => window.phone.storage.failure.set('write'));
  await body.fill('Keep this');
  await expect(page.getByTestId('toast')).toContainText('aren’t saved yet');
  await body.fill('x '.repeat(50_001));
  await expect(page.getByTestId('note-status')).toContainText('up to 100,000 characters');
  await expect(body).toHaveValue('Keep this');
  await page.evaluate(() => {
    window.phone.storage.failure.set('none');
    window.phone.clock.advanceBy(5000);
  });
  await driver.restartApp();
  await driver.openRoute({ name: 'Notes' });
  await expect(page.getByTestId('note-card')).toContainText('Keep this');
});

test('dragging an item to the edge scrolls the list @tools', async ({ driver, page }) => {
  const items = Array.from({ length: 60 }, (_, index) => ({ id: `${index}`, text: `Item ${index}`, done: false }));
  await driver.startApp();
  await driver.openRoute({ name: 'Lists' });
  await page.getByText('No lists yet').waitFor();
  await driver.dispatchAction(listsRestored([{ id: 'long', name: 'Long', items, createdAt: 0 }]));
  await driver.openRoute({ name: 'List', params: { listId: 'long' } });
  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.mouse.move(300, page.viewportSize().height - 70, { steps: 8 });
  await expect(page.getByText('Item 59')).toBeInViewport({ ratio: 1, timeout: 30_000 });
  // The last row becomes visible before the dragged row passes it.
  const getRowTop = async name => (await page.getByRole('checkbox', { name }).boundingBox()).y;
  await expect.poll(async () => (await getRowTop('Item 59')) - (await getRowTop('Item 0'))).toBeLessThan(0);
  await page.mouse.up();
  await expect(page.getByTestId('list-item').last()).toHaveText('Item 0');
});

test('list items are added, reordered, checked, cleared and restored @tools', async ({ driver, page }) => {
  await driver.startApp();
  await driver.openRoute({ name: 'Lists' });
  await driver.pressButton('New list');
  await page.getByRole('textbox', { name: 'Name' }).fill('Camping');
  await driver.pressButton('Save');
  const input = page.getByLabel('Add an item');
  const items = page.getByTestId('list-item');
  await input.fill('x'.repeat(301));
  await input.press('Enter');
  await expect(page.getByRole('alert')).toContainText('up to 300 characters');
  await input.fill('Tent');
  await input.press('Enter');
  await dictatePhrase(driver, 'Dictate items', 'rope, matches and a stove');
  await expect(items).toHaveText(['Tent', 'Rope', 'Matches', 'Stove']);

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  const target = await page.getByTestId('drag-handle').nth(2).boundingBox();
  await page.mouse.move(target.x + 24, target.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(items).toHaveText(['Rope', 'Matches', 'Tent', 'Stove']);
  await driver.pressButton('Options for Stove');
  await driver.pressButton('Move to top');
  await page.getByRole('checkbox', { name: 'Rope' }).click();
  await driver.pressButton('Clear completed');
  await expect(items).toHaveText(['Stove', 'Matches', 'Tent']);
  await driver.pressButton('Undo');
  await page.getByRole('checkbox', { name: 'Rope', checked: true }).click();
  await driver.pressButton('More options');
  await driver.pressButton('Delete list');
  await expect(page.getByText('No lists yet')).toBeVisible();
  await driver.pressButton('Undo');
  await page.getByRole('button', { name: 'Camping' }).click();
  await input.fill('Map');
  await driver.pressBack();
  await expect(page.getByTestId('list-card')).toContainText('5 to do');

  await driver.restartApp();
  await driver.openRoute({ name: 'Lists' });
  await page.getByRole('button', { name: 'Camping' }).click();
  await expect(items).toHaveText(['Stove', 'Rope', 'Matches', 'Tent', 'Map']);
});

test('the converter converts units, and currencies once it has rates @tools', async ({ driver, page }) => {
  await driver.startApp();
  await page.evaluate(() => window.phone.network.isOnline.set(false));
  await driver.openRoute({ name: 'Converter' });
  const amount = page.getByLabel('Amount');
  const result = page.getByTestId('converter-result');
  await page.getByRole('combobox', { name: 'From' }).selectOption('mile');
  await page.getByRole('combobox', { name: 'To' }).selectOption('kilometer');
  await amount.fill('26,2');
  await expect(result).toHaveText('42.164813 km');
  await amount.fill('1.2.3');
  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await page.getByRole('checkbox', { name: 'Temperature' }).click();
  await amount.fill('-400');
  await expect(page.getByRole('alert')).toContainText('absolute zero');
  await driver.pressButton('Swap');
  await expect(result).toHaveText('−240 °C');

  await amount.fill('100');
  await page.getByRole('checkbox', { name: 'Currency' }).click();
  await expect(page.getByText('No exchange rates yet')).toBeVisible();
  await page.evaluate(() => window.phone.network.isOnline.set(true));
  await expect(result).toHaveText('110 USD');
  await driver.pressButton('To: US dollar');
  await page.getByRole('textbox', { name: 'Search' }).fill('colom');
  await page.getByRole('radio', { name: 'Colombian peso' }).click();
  await expect(result).toHaveText('440,000 COP');
  await expect(page.getByText('Source: Sample Bank.')).toBeVisible();

  await page.evaluate(() => {
    window.phone.network.isOnline.set(false);
    window.phone.clock.advanceBy(25 * 3_600_000);
  });
  await driver.restartApp();
  await driver.openRoute({ name: 'Converter' });
  await expect(result).toHaveText('4,400 COP');
  await expect(page.getByText(/^Rates from /)).toBeVisible();
});

test('the benchmark records only a completed test @tools', async ({ driver, page }) => {
  await driver.startApp();
  await driver.openRoute({ name: 'Benchmark' });
  await expect(page.getByText('Sample Phone 8')).toBeVisible();
  await driver.pressButton('Start test');
  await expect(page.getByRole('progressbar', { name: 'Test progress' })).not.toHaveAttribute('aria-valuenow', '0');
  await driver.pressButton('Cancel');
  await driver.pressButton('Start test');
  await page.evaluate(() => window.phone.windows.openExternalScreen({ title: 'Another app' }));
  await expect(page.getByText('because you left this screen')).toBeAttached();
  await driver.pressBack();

  await page.evaluate(() => {
    window.phone.benchmark.durationFactor.set(0);
    window.phone.fileSystem.isDiskFull.set(true);
  });
  await driver.pressButton('Start test');
  await expect(page.getByRole('alert')).toContainText('enough free space');
  await page.evaluate(() => window.phone.fileSystem.isDiskFull.set(false));
  await driver.pressButton('Start test');
  for (const suffix of ['', '-cpu', '-memory', '-storage']) {
    await expect(page.getByTestId(`benchmark-score${suffix}`)).toHaveText(/^[1-9][\d,]*$/);
  }
  const score = await page.getByTestId('benchmark-score').textContent();
  await driver.restartApp();
  await driver.openRoute({ name: 'Benchmark' });
  await expect(page.getByTestId('benchmark-history-score')).toHaveText([score]);
});

test('unfinished input is kept when Home closes a tool @tools', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  const reopenRoute = async name => {
    await driver.pressHome();
    await expect(page.getByRole('button', { name: 'Back' })).toHaveCount(0);
    await driver.openRoute({ name });
    if (name === 'Lists') await page.getByRole('button', { name: /^Shopping/ }).click();
  };
  for (const [routeName, label, text] of [
    ['Lists', 'Add an item', 'x'.repeat(301)],
    ['Converter', 'Amount', '42.5'],
    ['SignIn', 'Email', 'ana.ruiz@'],
  ]) {
    await reopenRoute(routeName);
    await page.getByRole('textbox', { name: label }).fill(text);
    await reopenRoute(routeName);
    await expect(page.getByRole('textbox', { name: label })).toHaveValue(text);
  }

  await reopenRoute('Calculator');
  await pressCalculatorKeys(driver, '1 2 +');
  await reopenRoute('Calculator');
  await pressCalculatorKeys(driver, '7 =');
  await reopenRoute('Calculator');
  await expect(page.getByTestId('calculator-primary')).toHaveText('19');
  await driver.pressButton('History');
  await expect(page.getByTestId('calculator-history-entry').filter({ hasText: '12 + 7' })).toHaveCount(1);
});
