import type { PhoneDriver, StartOptions } from '../web/phoneDriver';

/** One state of one screen. Each scenario is captured as a screenshot and scanned for accessibility. */
export interface Scenario {
  name: string;
  /** Defaults to `sample`. */
  setup?: StartOptions['setup'];
  /** Starts on Home, in either language, and resolves when the screen is ready. */
  prepareScreen: (driver: PhoneDriver) => Promise<void>;
}

export async function showScenario(driver: PhoneDriver, { setup = 'sample', prepareScreen }: Scenario): Promise<void> {
  await driver.startApp({ setup, now: `${new Date().toISOString().slice(0, 10)}T09:41:00` });
  await prepareScreen(driver);
  await driver.page.evaluate(() => document.fonts.ready);
}
