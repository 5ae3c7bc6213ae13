import type { WidgetType } from '../../src/domain/widgets/catalog';
import { widgetAdded } from '../../src/store/layout/slice';
import { itemCreationRequested } from '../../src/store/schedule/slice';
import type { PhoneDriver } from '../web/phoneDriver';
import { createWidgetItem, showWidgets, waitForWidgets } from '../web/widgetsDriver';
import type { Scenario } from './scenario';

/** Each list fills one page. */
const PAGES: Record<string, WidgetType[]> = {
  clocks: ['analogClock', 'wordClock', 'digitalClock', 'nextAlarm', 'worldClock', 'date'],
  dials: ['timer', 'stopwatch', 'moonPhase', 'yearProgress', 'memory', 'stepsToday'],
  planning: ['agenda', 'reminders', 'countdown', 'monthCalendar', 'searchBar'],
  phone: ['quickToggles', 'battery', 'storage', 'mediaControls', 'recentFiles', 'favoriteContacts'],
  tools: ['note', 'checklist', 'unitConverter', 'exchangeRate', 'stepsWeek'],
  calculator: ['calculator', 'recentApps', 'photoFrame'],
  assistant: ['quickCommands', 'conversation', 'unreadMessages'],
};

/** Together, their settings use every kind of control. */
const SETTINGS_TYPES: WidgetType[] = [
  'analogClock',
  'countdown',
  'monthCalendar',
  'photoFrame',
  'unitConverter',
  'worldClock',
];

function createPickerScenario(name: string, prepareState?: (driver: PhoneDriver) => Promise<void>): Scenario {
  return {
    name,
    setup: 'empty',
    async prepareScreen(driver) {
      await driver.openRoute({ name: 'WidgetPicker', params: { pageIndex: 0 } });
      await driver.page.getByTestId('preview-analogClock').waitFor();
      await prepareState?.(driver);
      await waitForWidgets(driver);
    },
  };
}

function searchWidgets(driver: PhoneDriver, query: string): Promise<void> {
  return driver.page.getByRole('textbox', { name: driver.getTranslator('widgets')('picker.search') }).fill(query);
}

export const widgetsScenarios: Scenario[] = [
  ...Object.entries(PAGES).map(([name, types]): Scenario => ({
    name: `widgets-${name}`,
    async prepareScreen(driver) {
      if (types.includes('conversation')) {
        await driver.submitText(driver.selectText('What’s 20% off 59.99?', '¿Cuánto es el 20 % de 60?'));
        await driver.submitText(driver.selectText('5 miles in km', '5 millas en km'));
        await driver.pressHome();
      }
      await showWidgets(driver, types);
    },
  })),
  {
    name: 'widgets-active',
    async prepareScreen(driver) {
      const t = driver.getTranslator('widgets');
      await driver.dispatchAction(itemCreationRequested({ kind: 'timer', durationSeconds: 600 }));
      await showWidgets(driver, [
        createWidgetItem('digitalClock', { w: 4, config: { hasCard: false } }),
        'timer',
        'stopwatch',
        'photoFrame',
        createWidgetItem('analogClock', { config: { isLight: true, showsSeconds: true } }),
        'mediaControls',
      ]);
      await driver.pressButton(t('stopwatch.start'));
      await driver.page.evaluate(() => window.phone.clock.advanceBy(222_000));
      await driver.pressButton(t('stopwatch.lap'));
      await driver.pressButton(t('mediaControls.play'));
      await driver.page.getByTestId('widget-photoFrame').click();
    },
  },
  {
    name: 'widgets-empty',
    setup: 'empty',
    async prepareScreen(driver) {
      await showWidgets(driver, ['agenda', 'reminders', 'nextAlarm', 'note', 'stepsToday', 'favoriteContacts']);
    },
  },
  createPickerScenario('widget-picker'),
  createPickerScenario('widget-picker-examples', async driver => {
    await driver.page.getByRole('checkbox', { name: driver.getTranslator('widgets')('category.planning') }).click();
    await driver.page.getByTestId('preview-agenda').waitFor();
  }),
  createPickerScenario('widget-picker-apps', async driver => {
    await driver.page.getByRole('checkbox', { name: driver.getTranslator('widgets')('category.apps') }).click();
    await driver.page.getByText('4 × 1').waitFor();
  }),
  createPickerScenario('widget-picker-no-matches', driver => searchWidgets(driver, 'zzz')),
  ...SETTINGS_TYPES.map((type): Scenario => ({
    name: `widget-settings-${type}`,
    async prepareScreen(driver) {
      const { id, ref, w, h, config } = createWidgetItem(type);
      await driver.dispatchAction(widgetAdded({ id, ref, w, h, config, pageIndex: 0 }));
      await driver.openRoute({ name: 'WidgetSettings', params: { itemId: id } });
      await driver.page.getByTestId(`preview-${type}`).waitFor();
    },
  })),
];
