import { createDocx } from '../../dev/samples/documents/ooxml';
import { createSampleBytes } from '../../dev/samples/documents';
import { AGREEMENT_PATH, getDocumentFrame, openSampleFile, shareFile } from '../../dev/screenshots/viewer';
import { expect, test } from './fixtures';

function readHighlight(driver, kind) {
  return getDocumentFrame(driver)
    .locator('body')
    .evaluate((_, name) => [...CSS.highlights.get(name)].join('|'), kind);
}

test('a shared DOCX opens in its own window and is summarized @acceptance-10', async ({
  driver,
  page,
  setBackendFault,
}) => {
  const requests = [];
  page.on('request', request => request.url().endsWith('/ai/summarize') && requests.push(request.postData()));
  await driver.startApp();
  await shareFile(driver, 'attachment-7', await createSampleBytes('KickoffMinutes.docx', 0));
  await expect(getDocumentFrame(driver).locator('.page')).toContainText('Kickoff meeting minutes');

  await driver.pressButton('Summarize');
  const summary = page.getByTestId('summary');
  await expect(summary).toContainText('The text will leave your phone');
  expect(requests).toEqual([]);
  await driver.pressButton('Send and summarize');
  await expect(summary).toContainText(/sample summary.*Kickoff meeting minutes.*may be inaccurate/);
  await expect(page.getByText('19 AI answers left today')).toBeVisible();
  expect(requests).toEqual([expect.not.stringContaining('attachment-7')]);
  await driver.pressBack();
  await expect(summary).toBeHidden();
  await driver.pressBack();
  await expect(page.getByTestId('document-shown')).toBeHidden();

  await setBackendFault('refuse');
  await shareFile(driver, 'long.txt', 'word '.repeat(5000));
  await driver.pressButton('Summarize');
  await expect(summary).toContainText('The AI is unavailable');
  await setBackendFault('none');
  await driver.pressButton('Try again');
  await expect(summary).toContainText('sample summary');
  await expect(page.getByText('covers only its first 2,400 words')).toBeVisible();
  await driver.pressHome();

  await shareFile(driver, 'blank.docx', await createDocx({ title: '', subtitle: '', blocks: [] }));
  await driver.pressButton('Summarize');
  await expect(summary).toContainText('This file has no text');
  expect(requests).toHaveLength(3);
});

test('reads aloud by voice but not by typing, with highlight, pause, skip and speed @viewer', async ({
  driver,
  page,
}) => {
  const getSpokenText = () => page.evaluate(() => window.phone.speechSynthesizer.spokenText.get());
  const sentences = ['First', 'Second'].map(word => `${word}${' sentence'.repeat(40)}.`);
  await driver.startApp({ setup: 'sample' });
  await page.evaluate(
    content => window.phone.fileSystem.addFiles([{ path: 'Documents/Warranty.txt', content }]),
    sentences.join(' '),
  );
  await driver.speakPhrase('read the warranty aloud');
  await expect.poll(getSpokenText).toBe(sentences[0]);
  await driver.pressButton('Next sentence');
  await expect.poll(getSpokenText).toBe(sentences[1]);
  await driver.pressButton('Pause');
  expect([await getSpokenText(), await readHighlight(driver, 'sentence')]).toEqual([null, sentences[1]]);

  await driver.pressButton('Speed: 1×');
  await driver.pressButton('Play');
  await expect
    .poll(async () => (await driver.listCalls('speechSynthesizer.speakText')).at(-1))
    .toMatchObject({ text: sentences[1], rate: 1.25 });
  await driver.pressHome();
  await expect.poll(getSpokenText).toBeNull();

  await driver.submitText('read the warranty aloud');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  expect(await getSpokenText()).toBeNull();
  await driver.pressButton('Play');
  await expect.poll(getSpokenText).toBe(sentences[0]);
});

test('finds, jumps, reflows and remembers the position in a PDF @viewer', async ({ driver, page }) => {
  const indicator = page.getByTestId('position-indicator');
  await driver.startApp({ setup: 'sample' });
  await openSampleFile(driver, AGREEMENT_PATH);
  await driver.pressButton('Find in document');
  await page.keyboard.insertText('LANDLORD');
  await driver.pressButton('Previous match');
  await expect(page.getByTestId('find-status')).toHaveText('4 of 4');
  await expect(indicator).toHaveText('Page 2 of 2');
  expect(await readHighlight(driver, 'activeMatch')).toBe('landlord');
  await driver.pressBack();

  await driver.pressButton('Reading view');
  await driver.pressButton('Contents');
  await page.getByRole('button', { name: /Term/ }).click();
  await expect(indicator).toHaveText('Page 1 of 2');
  await driver.pressButton('Text size');
  await driver.pressButton('Larger text');
  await indicator.click();
  await page.getByLabel('From 1 to 2').fill('3');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 2.');
  await page.getByLabel('From 1 to 2').fill('2');
  await driver.pressButton('Go');
  await expect(indicator).toHaveText('Page 2 of 2');
  await driver.pressHome();
  await expect(indicator).toBeHidden();

  await driver.restartApp();
  await openSampleFile(driver, AGREEMENT_PATH);
  await expect(indicator).toHaveText('Page 2 of 2');
  await expect(getDocumentFrame(driver).getByText('One cat or one small dog')).toHaveCSS('font-size', '18.7px');
});

test('asks for a password until it is right, and opens a ZIP entry on a tap @viewer', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await openSampleFile(driver, 'Download/wedding-album.zip');
  await expect(page.locator('iframe')).toHaveCount(0);
  await page.getByRole('button', { name: /Photos.*2 files/ }).click();
  await page.getByRole('button', { name: /Sunset/ }).click();
  await expect(getDocumentFrame(driver).getByRole('img')).toHaveJSProperty('naturalWidth', 1600);

  await driver.pressButton('More options');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), driver.pressButton('Open another file')]);
  await fileChooser.setFiles({
    name: 'Payslip.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await createSampleBytes('Payslip 1234.pdf', 0)),
  });
  await page.getByLabel('Password').fill('wrong');
  await driver.pressButton('Open');
  await expect(page.getByRole('alert')).toHaveText('That password isn’t right. Try again.');
  await page.getByLabel('Password').fill('1234');
  await driver.pressButton('Open');
  await expect(getDocumentFrame(driver).locator('.page')).toContainText('Gross pay');
});

test('explains bad files with Share, and survives a renderer crash @viewer', async ({ driver, page }) => {
  await driver.startApp();
  for (const [file, message] of [
    [{ name: 'cut.pdf', content: '%PDF-1.7\n1 0 obj' }, 'damaged or incomplete'],
    [{ name: 'nothing.docx', content: '' }, 'The file is empty'],
    [{ name: 'data.bin', size: 64 }, 'doesn’t support this format'],
    [{ name: 'film.mp4', size: 200_000_000 }, 'larger than 100 MB'],
  ]) {
    await page.evaluate(attachment => window.phone.documents.shareFile(attachment), file);
    await expect(page.getByRole('heading', { name: 'Can’t open this file' })).toBeVisible();
    await expect(page.getByText(message)).toBeVisible();
    if (file.name === 'data.bin') await driver.pressButton('Open with another app');
    else await driver.pressButton('Share');
    await driver.pressHome();
  }
  await page.evaluate(() => window.phone.documents.shareFile({ name: 'film.mp4', size: 200_000_000 }));
  await driver.pressButton('Open with another app');
  await driver.pressHome();
  expect(await driver.listCalls('documents.shareDocument')).toEqual(['content://com.example.mail/attachments/3']);
  expect(await driver.listCalls('documents.openDocumentInOtherApp')).toEqual([
    'content://com.example.mail/attachments/4',
  ]);
  expect(await driver.listCalls('mediaLibrary.openInOtherApp')).toEqual([expect.stringContaining('data.bin')]);
  expect(await driver.listCalls('system.shareFiles')).toEqual(
    ['cut.pdf', 'nothing.docx'].map(name => [expect.stringContaining(name)]),
  );

  await shareFile(driver, 'note.txt', 'Still here');
  await page.getByTestId('document-shown').waitFor();
  await page.evaluate(() => window.phone.documents.rendererCrashes.emit());
  await driver.pressButton('Try again');
  await expect(getDocumentFrame(driver).getByText('Still here')).toBeVisible();
});

test('says that it installs no apps, and offers only Share for an installer @viewer', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  await page.evaluate(() => window.phone.fileSystem.addFiles([{ path: 'Download/Solitaire.apk', size: 200_000_000 }]));
  await driver.speakPhrase('open the solitaire installer');
  await expect(page.getByText('Nimbo doesn’t install apps')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open with another app' })).toHaveCount(0);
  await driver.pressButton('Share');
  expect(await driver.listCalls('system.shareFiles')).toEqual([[expect.stringContaining('Solitaire.apk')]]);
});
