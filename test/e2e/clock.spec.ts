import { expect, test } from './fixtures';

const NOW = '2027-06-08T18:00:00';

test('answers time and date questions with cards', async ({ driver, page }) => {
  await driver.startApp({ now: NOW });
  const card = page.getByTestId('card-answer');

  await driver.submitText('What time is it in Australia?');
  await expect(card.filter({ hasText: 'Sydney' })).toContainText(/2:0\d\sAM.*Wednesday, June 9.*8 hours ahead/);
  await expect(card.getByRole('listitem').filter({ hasText: 'Adelaide' })).toContainText(/1:3\d\sAM/);

  await driver.submitText('What day is it in 45 days?');
  await expect(card.filter({ hasText: 'July 23' })).toContainText('Friday');

  await driver.submitText('What time is it in Narnia?');
  await expect(page.getByTestId('card-error')).toContainText('I don’t know the time zone of “Narnia”');
});

test('counts the days to a holiday by voice, in Spanish', async ({ driver, page }) => {
  await driver.startApp({ language: 'es', now: NOW });
  await driver.speakPhrase('cuántos días faltan para navidad');
  await expect(page.getByTestId('card-answer')).toContainText(/200 días.*25 de diciembre de 2027/);
});
