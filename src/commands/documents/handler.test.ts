import { takeEvery } from 'typed-redux-saga';
import { startTestApp } from '../../../test/support/testApp';
import { documentClosed, documentOpened } from '../../store/documents/slice';
import { navigationRequested } from '../../store/navigation/routes';

async function startApp(language = 'en') {
  const app = await startTestApp({ language, preparePhone: phone => phone.permissions.grantPermissions(['files']) });
  const openedParams = [];
  app.runtime.runSaga(function* () {
    yield* takeEvery(navigationRequested, ({ payload }) => openedParams.push(payload.params));
  });
  return { ...app, openedParams };
}

test.each([
  ['en', 'summarize the rental agreement', 'Rental agreement - Maple Street.pdf', 'summarize'],
  ['en', 'read my resume aloud', 'Resume_AlexRivera_v3.docx', 'readAloud'],
  ['es', 'lee en voz alta la carta de presentación', 'Carta de presentación.odt', 'readAloud'],
  ['es', 'resume la póliza del coche', 'Póliza del coche.pdf', 'summarize'],
])('%s: "%s" opens %s', async (language, text, name, action) => {
  const app = await startApp(language);
  expect(await app.submitText(text)).toMatchObject({ kind: 'done', text: expect.stringContaining(name) });
  expect(app.openedParams).toEqual([{ path: `/storage/emulated/0/Documents/${name}`, action }]);
});

test('a typed request to read says that the player waits', async () => {
  const app = await startApp();
  expect((await app.submitText('read my resume aloud')).text).toContain('Tap Play to listen.');
});

test('keeps the action through a choice between files', async () => {
  const app = await startApp();
  expect((await app.submitText('summarize my budget')).kind).toBe('choice');
  await app.submitText('the second one');
  expect(app.openedParams).toEqual([{ path: expect.stringContaining('Budget_2026'), action: 'summarize' }]);
});

test('"this document" is the last one for ten minutes, and is then asked for', async () => {
  const app = await startApp();
  const locator = { path: '/data/user/0/app.nimbo/cache/incoming/1/Offer.pdf' };
  await app.dispatch(documentOpened(locator));
  await app.dispatch(documentClosed(locator));
  await app.submitText('summarize this document');
  app.phone.clock.advanceBy(11 * 60_000);
  expect(await app.submitText('summarize this document')).toMatchObject({ kind: 'question', text: 'Which document?' });
  expect((await app.submitText('driver license')).text).toBe('Driver license.jpg has no text to read or summarize.');
  expect(app.openedParams).toEqual([{ ...locator, action: 'summarize' }]);
});
