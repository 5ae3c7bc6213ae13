import type { Mail } from '../backend/devContracts';
import type { PhoneDriver } from './phoneDriver';

// Steps of the Premium screens that the screenshots and the end-to-end tests share.

export async function openSignIn(driver: PhoneDriver): Promise<void> {
  await driver.openRoute({ name: 'Premium' });
  await driver.pressButton(driver.getTranslator('plans')('signInFirst'));
}

/** Submits `email` on the sign-in screen and returns the code from the development inbox. */
export async function requestCode(driver: PhoneDriver, email: string): Promise<string> {
  const t = driver.getTranslator('account');
  await driver.page.getByRole('textbox', { name: t('email.label') }).fill(email);
  await driver.pressButton(t('email.submit'));
  await driver.page.getByText(t('code.heading')).waitFor();
  const inbox = (await (await driver.page.request.get('/api/dev/mail')).json()) as Mail[];
  const mail = inbox.find(({ to }) => to === email.trim().toLowerCase());
  return /\d+/.exec(mail!.subject)![0];
}

export async function enterCode(driver: PhoneDriver, code: string): Promise<void> {
  await driver.page.getByRole('textbox', { name: driver.getTranslator('account')('code.label') }).fill(code);
}

export async function signIn(driver: PhoneDriver, email: string): Promise<void> {
  await openSignIn(driver);
  await enterCode(driver, await requestCode(driver, email));
  await driver.page.getByText(email, { exact: true }).waitFor();
}

/** Buys the plan that is selected by default. */
export async function buySubscription(driver: PhoneDriver): Promise<void> {
  await driver.page.getByRole('button', { name: driver.selectText('Subscribe for', 'Suscribirme por') }).click();
}

export async function waitForBackup(driver: PhoneDriver): Promise<void> {
  await driver.page.getByText(driver.getTranslator('backup')('states.saved')).waitFor();
}

/** Replaces the phone with a new one that lacks `missingPackageNames`, and signs in on it. */
export async function switchPhone(driver: PhoneDriver, email: string, missingPackageNames: string[]): Promise<void> {
  await driver.startApp({ setup: 'empty' });
  await driver.page.evaluate(
    names => names.forEach(name => window.phone.apps.uninstallPackage(name)),
    missingPackageNames,
  );
  await signIn(driver, email);
  await driver.page.getByText(driver.getTranslator('backup')('states.existingBackup')).waitFor();
}
