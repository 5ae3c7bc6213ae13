import { MAX_DOCUMENT_BYTES } from '../../../contracts/viewerLimits';
import { startTestApp } from '../../../test/support/testApp';
import { loadPersisted } from '../persistence/sagas';
import { importSharedContent, inspectDocument } from './sagas';
import { bookmarkSaved, MAX_BOOKMARK_COUNT, readerBinding, selectBookmark } from './slice';

test('refuses a file before the page loads it', async () => {
  const { phone, runSaga } = await startTestApp();
  const inspectFile = size => {
    const path = `${phone.fileSystem.getDirectories().appCache}/${size}.pdf`;
    if (size !== null) phone.fileSystem.addFiles([{ path, size }]);
    return runSaga(inspectDocument, path);
  };
  expect(await inspectFile(MAX_DOCUMENT_BYTES)).toEqual({ size: MAX_DOCUMENT_BYTES });
  expect(await inspectFile(MAX_DOCUMENT_BYTES + 1)).toEqual({ failure: 'tooLarge' });
  expect(await inspectFile(0)).toEqual({ failure: 'empty' });
  expect(await inspectFile(null)).toEqual({ failure: 'notFound' });
  phone.permissions.setStatus('files', 'denied');
  expect(await runSaga(inspectDocument, '/storage/emulated/0/a.pdf')).toEqual({ failure: 'permissionDenied' });
  phone.documents.webViewVersion.set(110);
  expect(await inspectFile(1)).toEqual({ failure: 'outdatedWebView' });
});

test('recognizes an installer of any size by its extension or its MIME type', async () => {
  const { phone, runSaga } = await startTestApp();
  const path = `${phone.fileSystem.getDirectories().appCache}/game.XAPK`;
  phone.fileSystem.addFiles([{ path, size: 2 * MAX_DOCUMENT_BYTES }]);
  expect(await runSaga(inspectDocument, path)).toEqual({ failure: 'installer' });
  const mimeType = 'application/vnd.android.package-archive';
  expect(await runSaga(importSharedContent, { uri: 'content://mail/1', mimeType })).toEqual({ failure: 'installer' });
});

test('saves shared text as a file and reports a revoked URI', async () => {
  const { phone, runSaga } = await startTestApp();
  const { path } = await runSaga(importSharedContent, { text: 'Llego a las 9' });
  expect(await phone.fileSystem.readFile(path, 'utf8')).toBe('Llego a las 9');
  expect(await runSaga(importSharedContent, { uri: 'content://revoked/1' })).toEqual({ failure: 'unreadable' });
});

test('keeps the most recently read bookmarks across a restart', async () => {
  const app = await startTestApp();
  await app.runSaga(loadPersisted, readerBinding);
  for (const index of [...Array(MAX_BOOKMARK_COUNT).keys(), 0, MAX_BOOKMARK_COUNT]) {
    app.runtime.store.dispatch(
      bookmarkSaved({ documentKey: String(index), position: { sectionIndex: 7, fraction: 0.5 }, isReadingView: true }),
    );
  }
  const restartedApp = await app.restartApp();
  await restartedApp.runSaga(loadPersisted, readerBinding);
  expect(restartedApp.select(selectBookmark, '0').position).toEqual({ sectionIndex: 7, fraction: 0.5 });
  expect(restartedApp.select(selectBookmark, '1')).toBeUndefined();
});
