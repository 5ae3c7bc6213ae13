import { HOME_MODES } from '../../src/domain/layout/schemas';
import { hiddenAppsChanged } from '../../src/store/drawer/slice';
import { appearanceChanged } from '../../src/store/layout/slice';
import { getSampleAppId } from '../samples/apps';
import {
  getCenter,
  getScreenPoint,
  holdPointer,
  movePointer,
  openItemMenu,
  startEditMode,
  swipeScreen,
} from '../web/homeGestures';
import type { PhoneDriver } from '../web/phoneDriver';
import { waitForWidgets } from '../web/widgetsDriver';
import type { Scenario } from './scenario';

type Step = (driver: PhoneDriver) => Promise<unknown>;

function createScenario(name: string, steps: Step[], setup?: Scenario['setup']): Scenario {
  return {
    name,
    setup,
    async prepareScreen(driver) {
      for (const runStep of steps) await runStep(driver);
      await waitForWidgets(driver);
    },
  };
}

const continueOnboarding: Step = driver => driver.pressButton(driver.getTranslator('onboarding')('continue'));
const openDrawer: Step = driver => driver.pressButton(driver.getTranslator('home')('allApps'));
const openSettings: Step = driver => driver.openRoute({ name: 'Settings' });
const openSecondPage: Step = ({ page }) => swipeScreen(page, 'right');
const openWorkTab: Step = ({ page }) => page.getByRole('tab').nth(1).click();
const openWidgetMenu: Step = ({ page }) => openItemMenu(page, page.getByTestId('home-item-widget').first());

function searchDrawer(englishQuery: string, spanishQuery = englishQuery): Step {
  return driver =>
    driver.page.getByTestId('drawer').getByRole('textbox').fill(driver.selectText(englishQuery, spanishQuery));
}

export const launcherScenarios: Scenario[] = [
  createScenario('onboarding-language', [], 'new'),
  createScenario('onboarding-home-role', [continueOnboarding], 'new'),
  createScenario(
    'onboarding-permissions',
    [
      continueOnboarding,
      driver => driver.pressButton(driver.getTranslator('onboarding')('skip')),
      driver => driver.page.getByText(driver.getTranslator('permissions')('allow'), { exact: true }).first().click(),
    ],
    'new',
  ),
  createScenario('home-empty', [], 'empty'),
  ...HOME_MODES.map(mode =>
    createScenario(`home-mode-${mode}`, [driver => driver.dispatchAction(appearanceChanged({ mode }))]),
  ),
  createScenario('home-dense', [driver => driver.dispatchAction(appearanceChanged({ columnCount: 6, rowCount: 7 }))]),
  createScenario('home-conversation-answer', [
    driver => driver.dispatchAction(appearanceChanged({ mode: 'conversation' })),
    driver => driver.pressButton(driver.getTranslator('assistant')('suggestions.percentage')),
    ({ page }) => page.getByTestId('card-answer').waitFor(),
  ]),
  createScenario('home-second-page', [openSecondPage]),
  createScenario('home-folder', [openSecondPage, ({ page }) => page.getByTestId('home-item-folder').click()]),
  createScenario('home-edit', [({ page }) => startEditMode(page)]),
  createScenario('home-app-menu', [({ page }) => openItemMenu(page, page.getByTestId('home-item-app').first())]),
  createScenario('home-widget-resize', [
    openWidgetMenu,
    driver => driver.pressButton(driver.getTranslator('home')('menu.resize')),
  ]),
  createScenario('home-drag', [
    async ({ page }) => holdPointer(page, await getCenter(page.getByTestId('home-item-app').nth(1))),
    async ({ page }) => movePointer(page, await getScreenPoint(page, 0.65, 0.56)),
  ]),
  createScenario('drawer-apps', [openDrawer]),
  createScenario('drawer-search', [openDrawer, searchDrawer('re')]),
  createScenario('drawer-calculation', [openDrawer, searchDrawer('15% of 80', '15% de 80')]),
  createScenario('drawer-app-menu', [
    openDrawer,
    ({ page }) => openItemMenu(page, page.getByTestId('recent-apps').getByRole('button').last()),
  ]),
  createScenario('drawer-work', [openDrawer, openWorkTab]),
  createScenario('drawer-work-paused', [
    openDrawer,
    openWorkTab,
    driver => driver.pressButton(driver.getTranslator('drawer')('work.pause')),
  ]),
  createScenario('drawer-group-apps', [
    openDrawer,
    ({ page }) => page.getByRole('tab').last().click(),
    driver => driver.pressButton(driver.getTranslator('drawer')('group.edit')),
    driver => driver.pressButton(driver.getTranslator('drawer')('group.chooseApps')),
  ]),
  createScenario('settings-main', [openSettings]),
  createScenario('settings-without-home-role', [openSettings], 'empty'),
  ...(['voice', 'homeMode', 'grid', 'iconPack', 'theme'] as const).map(name =>
    createScenario(`settings-${name.replace(/[A-Z]/, '-$&').toLowerCase()}`, [
      openSettings,
      driver =>
        driver.page
          .getByText(driver.getTranslator('settings')(`${name}.title`), { exact: true })
          .first()
          .click(),
    ]),
  ),
  ...(['Gestures', 'Privacy', 'Licenses'] as const).map(name =>
    createScenario(`settings-${name.toLowerCase()}`, [driver => driver.openRoute({ name })]),
  ),
  createScenario('settings-hidden-apps', [
    driver =>
      driver.dispatchAction(
        hiddenAppsChanged(['org.example.chess', 'org.example.bank'].map(name => getSampleAppId(name))),
      ),
    driver => driver.openRoute({ name: 'HiddenApps' }),
  ]),
];
