import type { Locator } from '@playwright/test';
import type { PhoneDriver } from './phoneDriver';

export function getEntry({ page }: PhoneDriver, name: string): Locator {
  return page.getByTestId('file-entry').filter({ has: page.getByText(name, { exact: true }) });
}

export async function chooseEntryAction(driver: PhoneDriver, name: string, actionLabel: string): Promise<void> {
  await driver.pressButton(driver.getTranslator('files')('optionsFor', { name }));
  await driver.pressButton(actionLabel);
}

/** Photographs a page in document mode and accepts the detected corners. */
export async function scanPage(driver: PhoneDriver): Promise<void> {
  const t = driver.getTranslator('camera');
  await driver.pressButton(t('shutter.document'));
  await driver.pressButton(t('applyCorners'));
  await driver.page.getByTestId('page-preview').waitFor();
}
