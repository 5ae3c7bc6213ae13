import { expect, test } from './fixtures';

test('a discount card shows its parts, copies its result and accepts a follow-up', async ({ driver, page }) => {
  await driver.startApp();
  await driver.submitText('What’s 30% off 1,849.99?');
  const card = page.getByTestId('card-answer').filter({ hasText: '1,849.99 − 30%' });
  await expect(card.getByTestId('calculation-result')).toHaveText('1,294.99');
  await expect(card).toContainText('You save 555.00');
  await card.getByRole('button', { name: 'Copy' }).click();
  expect(await driver.listCalls('system.copyText')).toEqual(['1294.99']);

  await driver.submitText('split that 3 ways');
  await expect(page.getByText('431.66 each')).toBeVisible();
  await driver.submitText('divide it by zero');
  await expect(page.getByTestId('card-error')).toContainText('You can’t divide by zero.');
});

test('a spoken Spanish calculation and a conversion work offline', async ({ driver, page }) => {
  await driver.startApp({ language: 'es' });
  await page.evaluate(() => window.phone.network.isOnline.set(false));
  await driver.speakPhrase('mil doscientos cincuenta más el 21 por ciento de IVA');
  await expect(page.getByTestId('calculation-result')).toHaveText('1.512,50');
  await driver.submitText('10 millas en kilómetros');
  await expect(page.getByText('16,093 km').last()).toBeVisible();
});

test('dice add up to their total, and a coin can be flipped again', async ({ driver, page }) => {
  await driver.startApp();
  await driver.submitText('roll three dice');
  await expect(page.getByTestId('die')).toHaveCount(3);
  const total = await page
    .getByTestId('die')
    .evaluateAll(dice => dice.reduce((sum, die) => sum + Number(die.ariaLabel), 0));
  await expect(page.getByTestId('dice-total')).toHaveText(String(total));

  await driver.submitText('toss a coin');
  await driver.pressButton('Flip again');
  await expect(page.getByTestId(/^coin-/)).toHaveCount(2);
});
