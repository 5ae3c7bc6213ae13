import { converterCategorySelected } from '../../src/store/converter/slice';
import type { Route } from '../../src/store/navigation/routes';
import type { PhoneDriver } from '../web/phoneDriver';
import { dictatePhrase, pressCalculatorKeys } from '../web/toolsDriver';
import type { Scenario } from './scenario';

function createScenario(
  name: string,
  route: Route,
  prepareState?: (driver: PhoneDriver) => Promise<unknown>,
  setup?: Scenario['setup'],
): Scenario {
  return {
    name,
    setup,
    async prepareScreen(driver) {
      await driver.openRoute(route);
      await prepareState?.(driver);
    },
  };
}

function createChatScenario(name: string, requests: [englishText: string, spanishText: string][]): Scenario {
  return createScenario(name, { name: 'Chat' }, async driver => {
    for (const request of requests) await driver.submitText(driver.selectText(...request));
  });
}

async function showCurrencies(driver: PhoneDriver): Promise<void> {
  await driver.page.getByRole('textbox').last().fill('250');
  await driver.dispatchAction(converterCategorySelected('currency'));
}

async function startBenchmark(driver: PhoneDriver, durationFactor: number): Promise<void> {
  await driver.page.evaluate(factor => window.phone.benchmark.durationFactor.set(factor), durationFactor);
  await driver.pressButton(driver.getTranslator('benchmark')('start'));
}

export const toolsScenarios: Scenario[] = [
  createScenario('tools', { name: 'Tools' }),
  createScenario('tools-new-phone', { name: 'Tools' }, undefined, 'empty'),
  createScenario('steps', { name: 'Steps' }),
  createScenario('steps-no-sensor', { name: 'Steps' }, ({ page }) =>
    page.evaluate(() => {
      window.phone.stepCounter.sensorState.set('missing');
      window.phone.permissions.setStatus('activityRecognition', 'denied');
    }),
  ),
  createScenario('calculator', { name: 'Calculator' }, driver => pressCalculatorKeys(driver, '1 2 4 9 . 5 × 1 2')),
  createScenario('calculator-spoken', { name: 'Calculator' }, async driver => {
    const t = driver.getTranslator('calculator');
    await driver.pressButton(t('functions'));
    await dictatePhrase(driver, t('speak'), driver.selectText('20% off 59.99', '59,99 con un 20 % de descuento'));
  }),
  createScenario('calculator-history', { name: 'Calculator' }, async driver => {
    await pressCalculatorKeys(driver, '8 4 × 1 2 = ÷ 7 =');
    await driver.pressButton(driver.getTranslator('calculator')('history'));
  }),
  createScenario('notes', { name: 'Notes' }),
  createScenario('notes-empty', { name: 'Notes' }, undefined, 'empty'),
  createScenario('notes-editor', { name: 'Notes' }, ({ page }) => page.getByTestId('note-card').nth(2).click()),
  createScenario('lists', { name: 'Lists' }),
  createScenario('lists-items', { name: 'Lists' }, ({ page }) =>
    page.getByTestId('list-card').getByRole('button').first().click(),
  ),
  createScenario('converter-units', { name: 'Converter' }, driver =>
    driver.page.getByRole('textbox').last().fill(driver.selectText('1.75', '1,75')),
  ),
  createScenario('converter-currency', { name: 'Converter' }, async driver => {
    await showCurrencies(driver);
    await driver.page.getByText('1 USD =').waitFor();
  }),
  createScenario('converter-currency-sheet', { name: 'Converter' }, async driver => {
    await showCurrencies(driver);
    await driver.page.getByRole('button', { name: `${driver.getTranslator('converter')('from')}: ` }).click();
  }),
  createScenario(
    'converter-no-rates',
    { name: 'Converter' },
    async driver => {
      await driver.page.evaluate(() => window.phone.network.isOnline.set(false));
      await showCurrencies(driver);
    },
    'empty',
  ),
  createScenario('benchmark', { name: 'Benchmark' }),
  createScenario('benchmark-running', { name: 'Benchmark' }, async driver => {
    await startBenchmark(driver, 1);
    await driver.page.getByText('M/s').waitFor();
  }),
  createScenario('benchmark-result', { name: 'Benchmark' }, async driver => {
    await startBenchmark(driver, 0);
    await driver.page.getByTestId('benchmark-score').waitFor();
  }),
  createChatScenario('tools-cards-list-and-note', [
    ['Add milk, eggs and bread to my shopping list', 'Añade leche, huevos y pan a la lista de la compra'],
    ['Take a note: the gate code is 4417', 'Anota que el código del portal es 4417'],
  ]),
  createChatScenario('tools-cards-steps-and-currency', [
    ['How many steps did I take last week?', '¿Cuántos pasos di la semana pasada?'],
    ['50 dollars in euros', '50 dólares en euros'],
  ]),
];
