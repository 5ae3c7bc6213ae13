import type { PhoneDriver } from './phoneDriver';

/** `keys` are separated by spaces. */
export async function pressCalculatorKeys({ page }: PhoneDriver, keys: string): Promise<void> {
  for (const key of keys.split(' ')) await page.getByTestId(`key-${key}`).click();
}

/** Presses a screen's own microphone button, speaks `phrase` and waits until the microphone is closed. */
export async function dictatePhrase(driver: PhoneDriver, buttonName: string, phrase: string): Promise<void> {
  const stopButton = driver.page.getByRole('button', { name: driver.getTranslator('dictation')('stop') });
  await driver.pressButton(buttonName);
  await stopButton.waitFor();
  await driver.page.evaluate(text => window.phone.speechRecognizer.speakPhrase(text), phrase);
  await stopButton.waitFor({ state: 'hidden' });
}
