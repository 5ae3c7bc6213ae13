import { expect, test } from './fixtures';

test('help is searchable, and an example runs on tap', async ({ driver, page }) => {
  await driver.startApp();
  await driver.openRoute({ name: 'Help' });
  await expect(page.getByRole('heading', { name: 'Apps and files' })).toBeVisible();

  const searchField = page.getByLabel('Search commands');
  await searchField.fill('xylophone');
  await expect(page.getByText('No examples found')).toBeVisible();
  await searchField.fill('SQUARE root');
  await expect(page.getByRole('heading', { name: 'Apps and files' })).toBeHidden();

  await driver.pressButton('Square root of 729');
  await expect(page.getByTestId('card-answer')).toContainText('27');
});

test('help is in Spanish, and its search ignores accents', async ({ driver, page }) => {
  await driver.startApp({ language: 'es' });
  await driver.openRoute({ name: 'Help' });
  await page.getByLabel('Buscar comandos').fill('cancion');
  await expect(page.getByRole('button', { name: 'Siguiente canción' })).toBeVisible();
});
