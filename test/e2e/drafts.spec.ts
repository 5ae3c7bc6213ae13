import { expect, test } from './fixtures';

const EDITORS = [
  { name: 'reminder editor', route: 'Schedule', buttons: ['Add'], field: 'Remind me about' },
  { name: 'fact editor', route: 'Memory', buttons: ['Add a fact'], field: 'What to remember' },
  { name: 'text dialog', route: 'Home', buttons: ['All apps', 'New group'], field: 'Group name' },
];

for (const { name, route, buttons, field } of EDITORS) {
  test(`the ${name} discards typed text only on request`, async ({ driver, page }) => {
    const input = page.getByRole('textbox', { name: field });
    async function openEditor() {
      await driver.pressHome();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.getByTestId('home-screen')).toBeVisible();
      await driver.openRoute({ name: route });
      for (const button of buttons) await driver.pressButton(button);
    }
    await driver.startApp();
    await openEditor();
    await input.fill('Renew passport');

    await driver.pressBack();
    await driver.pressButton('Keep editing');
    await page.getByTestId('overlay-backdrop').click({ position: { x: 5, y: 40 } });
    await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();

    await openEditor();
    await expect(input).toHaveValue('Renew passport');
    await expect(page.getByText('You left this unsaved earlier.')).toBeVisible();
    await driver.pressBack();
    await driver.pressButton('Discard');

    await openEditor();
    await expect(input).toHaveValue('');
    await input.fill('Buy stamps');
    await driver.pressButton('Save');
    await expect(input).toBeHidden();
    await openEditor();
    await expect(input).toHaveValue('');
  });
}

test('a navigation request keeps the draft of the record that was being edited', async ({ driver, page }) => {
  const input = page.getByRole('textbox', { name: 'What to remember' });
  await driver.startApp({ setup: 'sample' });
  await driver.openRoute({ name: 'Memory' });
  await page.getByText('2580').click();
  await input.fill('1379');
  await driver.openRoute({ name: 'Home' });

  await driver.openRoute({ name: 'Memory' });
  await driver.pressButton('Add a fact');
  await expect(input).toHaveValue('');
  await driver.pressBack();
  await page.getByText('2580').click();
  await expect(input).toHaveValue('1379');
});
