import { settingsChanged } from '../../src/store/settings/slice';
import { TOAST_DURATION_MS } from '../../src/store/toasts/slice';
import type { PhoneDriver } from '../web/phoneDriver';
import {
  enterCode,
  openSignIn,
  requestCode,
  signIn,
  buySubscription,
  switchPhone,
  waitForBackup,
} from '../web/premiumDriver';
import type { Scenario } from './scenario';

const MISSING_PACKAGE_NAMES = ['bank', 'cafe', 'chess', 'music', 'transit'].map(name => `org.example.${name}`);

let accountCount = 0;

/** Scenarios share one server, so each needs its own account. */
function generateEmail(): string {
  return `ana.ruiz${++accountCount}@example.com`;
}

async function createPremiumAccount(driver: PhoneDriver, email = generateEmail()): Promise<void> {
  await signIn(driver, email);
  await buySubscription(driver);
  await waitForBackup(driver);
  await driver.page.evaluate(durationMs => window.phone.clock.advanceBy(durationMs), TOAST_DURATION_MS);
}

async function signInOnNewPhone(driver: PhoneDriver): Promise<void> {
  const email = generateEmail();
  await createPremiumAccount(driver, email);
  await switchPhone(driver, email, MISSING_PACKAGE_NAMES);
}

async function restoreOnNewPhone(driver: PhoneDriver): Promise<void> {
  const t = driver.getTranslator('backup');
  await signInOnNewPhone(driver);
  await driver.pressButton(t('restore'));
  await driver.page.getByText(t('restored')).waitFor();
}

export const premiumScenarios: Scenario[] = [
  {
    name: 'premium-plans',
    async prepareScreen(driver) {
      await driver.openRoute({ name: 'Premium' });
      await driver.page.getByRole('radiogroup').waitFor();
    },
  },
  {
    name: 'premium-plans-offline',
    async prepareScreen(driver) {
      await driver.page.evaluate(() => window.phone.network.isOnline.set(false));
      await driver.openRoute({ name: 'Premium' });
      await driver.page.getByText(driver.getTranslator('plans')('loadFailedTitle')).waitFor();
    },
  },
  {
    name: 'premium-without-billing',
    async prepareScreen(driver) {
      await driver.page.evaluate(() => (window.runtime.services.purchases = null));
      await driver.openRoute({ name: 'Premium' });
      await driver.page.getByText(driver.getTranslator('plans')('unavailableTitle')).waitFor();
    },
  },
  { name: 'premium-sign-in', prepareScreen: openSignIn },
  {
    name: 'premium-wrong-code',
    async prepareScreen(driver) {
      await openSignIn(driver);
      const code = await requestCode(driver, generateEmail());
      await enterCode(driver, code === '204816' ? '204817' : '204816');
      await driver.page.getByText(driver.getTranslator('account')('errors.invalid_code')).waitFor();
    },
  },
  { name: 'premium-account', prepareScreen: createPremiumAccount },
  {
    name: 'premium-lapsed',
    async prepareScreen(driver) {
      await createPremiumAccount(driver);
      await driver.page.evaluate(() => window.phone.purchases.updateLatestPurchase({ state: 'expired' }));
      await driver.page.getByRole('radiogroup').waitFor();
    },
  },
  { name: 'premium-new-phone', prepareScreen: signInOnNewPhone },
  {
    name: 'premium-restore-choice',
    async prepareScreen(driver) {
      const t = driver.getTranslator('backup');
      await driver.dispatchAction(settingsChanged({ readAloud: false }));
      await signInOnNewPhone(driver);
      await driver.dispatchAction(settingsChanged({ readAloud: true }));
      await driver.pressButton(t('restore'));
      await driver.page.getByText(t('setupChoice.message')).waitFor();
    },
  },
  {
    name: 'premium-missing-apps',
    async prepareScreen(driver) {
      const t = driver.getTranslator('backup');
      await restoreOnNewPhone(driver);
      await driver.page.getByRole('button', { name: t('missingApps.title') }).click();
      await driver.page.getByText(t('missingApps.preinstalled')).waitFor();
    },
  },
  {
    name: 'premium-restored-home',
    async prepareScreen(driver) {
      await restoreOnNewPhone(driver);
      await driver.pressHome();
      await driver.page
        .getByRole('button', { name: driver.getTranslator('home')('missingApp', { name: '' }) })
        .first()
        .waitFor();
    },
  },
  {
    name: 'premium-report-answer',
    async prepareScreen(driver) {
      const t = driver.getTranslator('report');
      await driver.submitText(driver.selectText('Why is the sky blue?', '¿Por qué el cielo es azul?'));
      await driver.pressButton(t('title'));
      await driver.page.getByRole('radio', { name: t('reasons.inaccurate') }).click();
    },
  },
];
