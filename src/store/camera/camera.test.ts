import { KNOWN_DIRECTORIES } from '../../../dev/fakes/files/fileSystem';
import { startStorageApp } from '../../../test/support/storageApp';
import { flushPromises } from '../../../test/support/testApp';
import { publishPendingCaptures, recordVideo, saveCapture } from './sagas';
import { selectCaptures, selectUnsavedCaptureCount } from './slice';

const { appCache, appFiles } = KNOWN_DIRECTORIES;

function savePhoto(app, content) {
  app.fileSystem.addFiles([{ path: `${appCache}/capture.jpg`, content }]);
  return app.runSaga(saveCapture, `${appCache}/capture.jpg`);
}

const EXPECTED_TREE = {
  'DCIM/Camera/IMG_20270310_142000.jpg': 'first',
  'DCIM/Camera/IMG_20270310_142000 (1).jpg': 'second',
};

it('saves two photos of the same second without the files permission', async () => {
  const app = await startStorageApp();
  app.phone.permissions.setStatus('files', 'denied');
  await savePhoto(app, 'first');
  await savePhoto(app, 'second');
  expect(app.select(selectCaptures)).toHaveLength(2);
  app.phone.permissions.grantPermissions(['files']);
  expect(await app.readTree()).toEqual(EXPECTED_TREE);
});

it('keeps photos on a full disk and publishes each once when there is room', async () => {
  const app = await startStorageApp();
  app.fileSystem.isDiskFull.set(true);
  await savePhoto(app, 'first');
  await savePhoto(app, 'second');
  expect(app.getToastText()).toBe('There isn’t enough space. Nimbo keeps your capture until it can be saved.');
  expect(app.select(selectUnsavedCaptureCount)).toBe(2);
  app.fileSystem.isDiskFull.set(false);
  await Promise.all([app.runSaga(publishPendingCaptures), app.runSaga(publishPendingCaptures)]);
  expect(await app.readTree()).toEqual(EXPECTED_TREE);
  expect(await app.readTree(appFiles)).toEqual({});
  expect(app.select(selectUnsavedCaptureCount)).toBe(0);
});

it('publishes a recording that an earlier process left, but not one in progress', async () => {
  const app = await startStorageApp({
    [`${appFiles}/recordings/interrupted.mp4`]: 'frames',
    [`${appFiles}/recordings/empty.mp4`]: '',
  });
  const camera = {
    recordVideo({ pathWithoutExtension }) {
      app.fileSystem.addFiles([{ path: `${pathWithoutExtension}.mp4`, content: 'first frame' }]);
      return new Promise(() => undefined);
    },
  };
  await app.runSaga(publishPendingCaptures);
  app.runtime.runSaga(recordVideo, camera, new AbortController().signal);
  await flushPromises();
  await app.runSaga(publishPendingCaptures);
  expect(await app.readTree()).toEqual({ 'DCIM/Camera/VID_20270310_142000.mp4': 'frames' });
  expect(Object.entries(await app.readTree(appFiles))).toEqual([
    [expect.stringMatching(/^recordings\/[^/]+\.mp4$/), 'first frame'],
  ]);
});

it('does not start a recording on a full disk', async () => {
  const app = await startStorageApp();
  const camera = { recordVideo: jest.fn() };
  app.fileSystem.isDiskFull.set(true);
  await app.runSaga(recordVideo, camera, new AbortController().signal);
  expect(camera.recordVideo).not.toHaveBeenCalled();
  expect(app.getToastText()).toBe('There isn’t enough space.');
});
