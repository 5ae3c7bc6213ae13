import { dragBottomEdge, openItemMenu, startEditMode } from '../../dev/web/homeGestures';
import { createWidgetItem, listLayoutFaults, showWidgets } from '../../dev/web/widgetsDriver';
import { DEFAULT_LAYOUT } from '../../src/domain/layout/schemas';
import { WIDGET_CATALOG, WIDGET_TYPES } from '../../src/domain/widgets/catalog';
import { layoutRestored } from '../../src/store/layout/slice';
import { expect, test } from './fixtures';

const MINUTE_MS = 60_000;
const NOW = '2027-09-22T10:47:00';

const getWidget = (page, ref) => page.getByTestId(`widget-${ref}`);
const pressInWidget = (page, ref, name) => getWidget(page, ref).getByRole('button', { name, exact: true }).click();
const advanceClock = (page, durationMs) =>
  page.evaluate(offsetMs => window.phone.clock.advanceBy(offsetMs), durationMs);
const listWidgetIds = page => page.evaluate(() => window.phone.widgetHost.listWidgetIds());

const SIZE_CASES = [
  {
    name: 'smallest',
    viewport: { width: 360, height: 640 },
    gridSize: { columnCount: 6, rowCount: 7 },
    getSize: ({ minW, minH }) => ({ w: minW, h: minH }),
  },
  {
    name: 'largest',
    viewport: { width: 412, height: 915 },
    gridSize: { columnCount: 4, rowCount: 5 },
    getSize: ({ maxW, maxH }) => ({ w: maxW, h: maxH }),
  },
];

test.describe('widgets', { tag: '@personalization' }, () => {
  for (const { name, viewport, gridSize, getSize } of SIZE_CASES) {
    for (const language of ['en', 'es']) {
      test(`all fit their ${name} size in ${language}, with data and without permissions`, async ({ driver, page }) => {
        await page.setViewportSize(viewport);
        await driver.startApp({ setup: 'sample', language, now: NOW });
        await showWidgets(
          driver,
          WIDGET_TYPES.map(type => createWidgetItem(type, getSize(WIDGET_CATALOG[type]))),
          gridSize,
        );
        await expect(page.getByTestId(/^widget-/)).toHaveCount(34);
        await expect(page.getByText(driver.getTranslator('widgets')('state.failed'))).toHaveCount(0);
        expect(await listLayoutFaults(driver)).toEqual([]);

        await page.evaluate(() => {
          for (const permission of ['activityRecognition', 'calendar', 'contacts', 'files', 'notificationAccess'])
            window.phone.permissions.setStatus(permission, 'denied');
        });
        await expect(page.getByTestId(/^widget-/).getByText(driver.getTranslator('permissions')('allow'))).toHaveCount(
          6,
        );
        expect(await listLayoutFaults(driver)).toEqual([]);
      });
    }
  }

  test('a widget is found in the picker, added, configured and kept across a restart', async ({ driver, page }) => {
    await driver.startApp({ now: NOW });
    await startEditMode(page);
    await driver.pressButton('Widgets');
    await page.getByRole('checkbox', { name: 'Planning' }).click();
    await expect(page.getByTestId('preview-agenda')).toContainText(/Team meeting.*Example/);
    await page.getByRole('textbox', { name: 'Search widgets' }).fill('CITIES');
    await expect(page.getByTestId(/^preview-/)).toHaveCount(1);
    await driver.pressButton('Add World clock');
    await expect(getWidget(page, 'worldClock')).toContainText(/Tokyo5:4\d\sPM/);

    await openItemMenu(page, getWidget(page, 'worldClock'));
    await driver.pressButton('Customize');
    await driver.pressButton('Remove London');
    await driver.pressButton('Add a city');
    await page.getByRole('dialog').getByRole('textbox').fill('mumbai');
    await page.getByRole('radio', { name: 'Mumbai' }).click();
    await driver.pressButton('Done');
    await driver.restartApp();
    await expect(getWidget(page, 'worldClock')).toContainText(/Mumbai2:1\d\sPMToday, \+3\.5 h/);
    await expect(getWidget(page, 'worldClock')).not.toContainText('London');
  });

  test('tool widgets compute and change the app’s data', async ({ driver, page }) => {
    await driver.startApp({ setup: 'sample', now: NOW });
    const smallItems = ['unitConverter', 'photoFrame'].map(type => createWidgetItem(type, { h: 1 }));
    await showWidgets(driver, ['calculator', 'checklist', 'stopwatch', ...smallItems]);

    for (const key of ['8', '0', 'Plus', '1', '5', 'Percent', 'Equals']) await pressInWidget(page, 'calculator', key);
    await expect(page.getByTestId('calculator-widget-display')).toHaveText('92');
    await openItemMenu(page, getWidget(page, 'calculator').getByRole('button', { name: '7' }));
    await driver.pressBack();
    await expect(page.getByTestId('calculator-widget-display')).toHaveText('92');

    await pressInWidget(page, 'unitConverter', 'Swap');
    await pressInWidget(page, 'unitConverter', /^1\skm/);
    await page.getByRole('textbox', { name: 'Amount' }).fill('42.195');
    await driver.pressButton('Save');
    await expect(getWidget(page, 'unitConverter')).toContainText(/26\.219\smi/);

    await pressInWidget(page, 'stopwatch', 'Start');
    await advanceClock(page, 2 * MINUTE_MS);
    await pressInWidget(page, 'stopwatch', 'Stop');
    await expect(getWidget(page, 'stopwatch')).toContainText(/^2:\d\d\.\d/);

    await pressInWidget(page, 'photoFrame', /Add a photo/);
    await expect(getWidget(page, 'photoFrame').locator('img')).toHaveCount(1);

    await getWidget(page, 'checklist').getByRole('checkbox', { name: 'Tomatoes' }).click();
    await pressInWidget(page, 'checklist', /Shopping/);
    await expect(page.getByRole('heading', { name: 'Shopping' })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Tomatoes' })).toBeChecked();
  });

  test('settings keep two units distinct, require an event’s date and confirm a photo’s removal', async ({
    driver,
    page,
  }) => {
    await driver.startApp({ now: NOW });
    await showWidgets(driver, ['unitConverter', 'countdown', 'photoFrame']);
    const openSettings = itemId => driver.openRoute({ name: 'WidgetSettings', params: { itemId } });

    await openSettings('unitConverter');
    await page.getByRole('button', { name: /Kilometers$/ }).click();
    await page.getByRole('radio', { name: /^Miles/ }).click();
    await expect(page.getByTestId('preview-unitConverter')).toContainText(/^1\skm.*0\.62\d*\smi/);
    await driver.pressButton('Done');

    await openSettings('countdown');
    await page.getByRole('textbox', { name: 'Event name' }).fill('Trip');
    await expect(page.getByTestId('preview-countdown')).toHaveText('TripChoose a date');
    await driver.pressButton('Done');

    await openSettings('photoFrame');
    await driver.pressButton('Add a photo');
    await driver.pressButton('Remove Photo 1');
    await driver.pressButton('Cancel');
    await driver.pressButton('Remove Photo 1');
    await driver.pressButton('Remove');
    await expect(page.getByText('Photo 1')).toBeHidden();
  });

  test('shortcut widgets reach the phone, the drawer and the assistant', async ({ driver, page }) => {
    await driver.startApp({ setup: 'sample', now: NOW });
    const types = ['mediaControls', 'quickToggles', 'searchBar', 'favoriteContacts', 'unreadMessages', 'agenda'];
    await showWidgets(
      driver,
      types.map(type => createWidgetItem(type, { h: 1 })),
    );

    await pressInWidget(page, 'mediaControls', 'Next track');
    await expect(getWidget(page, 'mediaControls')).toContainText('Asturias');
    await page.getByRole('checkbox', { name: 'Flashlight' }).click();
    await expect(page.getByRole('checkbox', { name: 'Flashlight' })).toBeChecked();

    await pressInWidget(page, 'searchBar', 'Search your phone');
    await expect(page.getByTestId('drawer').getByRole('textbox')).toBeFocused();
    await driver.pressBack();

    await pressInWidget(page, 'favoriteContacts', 'Call Laura Vidal');
    await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeVisible();
    await driver.pressBack();
    await pressInWidget(page, 'unreadMessages', /Laura Vidal/);
    await expect(page.getByText('Got us a table for eight o’clock!')).toBeVisible();
    await driver.pressBack();

    await pressInWidget(page, 'agenda', /Design review/);
    await expect.poll(() => driver.listCalls('calendar.openEvent')).toHaveLength(1);
  });

  test('battery saver limits data refreshes while clocks and timers stay right', async ({ driver, page }) => {
    await driver.startApp({ setup: 'sample', now: NOW });
    await page.evaluate(() => {
      let readCount = 0;
      window.phone.deviceInfo.getMemoryUsage = async () => ({
        totalBytes: 8e9,
        availableBytes: 8e9 - ++readCount * 1e9,
      });
    });
    await showWidgets(driver, ['memory', 'timer', 'digitalClock', 'battery']);
    await expect(getWidget(page, 'memory')).toContainText('1 GB');
    await advanceClock(page, MINUTE_MS);
    await expect(getWidget(page, 'memory')).toContainText('2 GB');

    await pressInWidget(page, 'battery', /Saver off/);
    await pressInWidget(page, 'timer', 'Start a timer for 25 minutes');
    await expect(getWidget(page, 'timer')).toContainText(/2[45]:\d\d/);
    await advanceClock(page, 20 * MINUTE_MS);
    await expect(getWidget(page, 'digitalClock')).toContainText(/11:0[89]/);
    await expect(getWidget(page, 'timer')).toContainText(/^4:\d\d/);
    await expect(getWidget(page, 'memory')).toContainText('2 GB');

    await pressInWidget(page, 'timer', 'Pause');
    await expect(getWidget(page, 'timer')).toContainText('Paused');
    await advanceClock(page, 10 * MINUTE_MS);
    await expect(getWidget(page, 'memory')).toContainText('3 GB');
  });

  test('the second hand is not drawn in battery saver or while Home is hidden', async ({ driver, page }) => {
    await driver.startApp({ now: NOW });
    await showWidgets(driver, [createWidgetItem('analogClock', { config: { showsSeconds: true } }), 'quickToggles']);
    const countMutations = () =>
      getWidget(page, 'analogClock').evaluate(async element => {
        const waitForRender = async () => {
          for (let index = 0; index < 5; index++) await new Promise(requestAnimationFrame);
        };
        const { clock } = window.phone;
        clock.advanceBy(60_000 - (clock.getNow() % 60_000));
        await waitForRender();
        let mutationCount = 0;
        new MutationObserver(() => mutationCount++).observe(element, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        clock.advanceBy(2000);
        await waitForRender();
        return mutationCount;
      });
    await expect.poll(countMutations).toBeGreaterThan(0);

    await page.evaluate(() => window.phone.windows.openExternalScreen({ title: 'Maps' }));
    await expect.poll(countMutations).toBe(0);
    await driver.pressBack();
    await page.getByRole('checkbox', { name: 'Battery saver' }).click();
    await expect.poll(countMutations).toBe(0);
  });

  test('another app’s widget is cancelled, added, configured, resized, removed and bound after a restore', async ({
    driver,
    page,
  }) => {
    await driver.startApp();
    await driver.openRoute({ name: 'WidgetPicker', params: { pageIndex: 0 } });
    await page.getByRole('checkbox', { name: 'Other apps' }).click();
    await page.evaluate(() => window.phone.widgetHost.configureOutcome.set('cancelled'));
    await driver.pressButton('Add Departures');
    await expect.poll(() => driver.listCalls('widgetHost.deleteWidgetId')).toEqual([1]);
    await expect(getWidget(page, 'hosted')).toHaveCount(0);

    await page.evaluate(() => window.phone.widgetHost.configureOutcome.set('accepted'));
    await driver.pressButton('Add Departures');
    const hostedView = page.getByRole('img', { name: 'Departures' });
    await expect(hostedView).toBeVisible();
    await openItemMenu(page, hostedView);
    await driver.pressButton('Customize');
    await expect.poll(() => driver.listCalls('widgetHost.configureWidget')).toEqual([1, 2, 2]);
    const { items } = await page.evaluate(() => window.runtime.store.getState().layout);

    await expect(hostedView).toBeVisible();
    const { width, height } = await hostedView.boundingBox();
    await dragBottomEdge(page, hostedView, height);
    await expect.poll(async () => (await hostedView.boundingBox()).height).toBeGreaterThan(2 * height);
    await page.getByRole('slider', { name: 'Right edge' }).press('ArrowLeft');
    await expect.poll(async () => (await hostedView.boundingBox()).width).toBeLessThan(0.75 * width);
    await driver.pressBack();

    await openItemMenu(page, hostedView);
    await driver.pressButton('Remove');
    await expect(getWidget(page, 'hosted')).toHaveCount(0);
    await expect.poll(() => advanceClock(page, MINUTE_MS).then(() => listWidgetIds(page))).toEqual([]);

    await driver.dispatchAction(layoutRestored({ ...DEFAULT_LAYOUT, items, updatedAt: 1 }));
    await pressInWidget(page, 'hosted', /Set up/);
    await expect(hostedView).toBeVisible();
    expect(await listWidgetIds(page)).toEqual([3]);

    await page.evaluate(() => window.phone.apps.uninstallPackage('org.example.transit'));
    await expect(getWidget(page, 'hosted')).toContainText('Install the app');
  });
});
