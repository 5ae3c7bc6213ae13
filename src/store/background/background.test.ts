import { startTestApp } from '../../../test/support/testApp';
import { preloadRequested } from '../speech/slice';
import { selectToast } from '../toasts/slice';
import { importPreviewPhoto, photoPreviewClosed } from './previewPhoto';
import {
  backgroundRestored,
  backgroundSchema,
  DEFAULT_FRAMING,
  lockScreenToggled,
  photoRemoved,
  photoSelected,
  sceneSelected,
  selectBackground,
} from './slice';

async function applyPhoto(app) {
  const photo = { ...(await app.runSaga(importPreviewPhoto)), framing: DEFAULT_FRAMING };
  await app.dispatch(photoSelected(photo));
  await app.dispatch(photoPreviewClosed(photo.uri));
  return photo;
}

test('the lock screen follows the background only while the setting is on', async () => {
  const app = await startTestApp();
  await app.dispatch(sceneSelected('rain'));
  await app.dispatch(lockScreenToggled(true));
  const photo = await applyPhoto(app);
  const framing = { ...DEFAULT_FRAMING, zoom: 2 };
  await app.dispatch(photoSelected({ ...photo, framing }));
  await app.dispatch(photoRemoved());
  await app.dispatch(lockScreenToggled(false));
  await app.dispatch(sceneSelected('dunes'));
  expect(app.listCalls('wallpaper.setLockScreen')).toEqual([
    { sceneId: 'rain' },
    DEFAULT_FRAMING,
    framing,
    { sceneId: 'rain' },
    null,
  ]);
});

test('a restart deletes the copy of an interrupted preview and keeps the saved photo', async () => {
  let app = await startTestApp();
  for (const importPhoto of [applyPhoto, () => app.runSaga(importPreviewPhoto)]) {
    await importPhoto(app);
    app = await app.restartApp();
    await app.dispatch(preloadRequested());
    expect(app.phone.photoPicker.storedIds.get()).toEqual([1]);
  }
});

test('a restart keeps the background and does not set the lock screen again', async () => {
  const app = await startTestApp();
  await app.dispatch(sceneSelected('koiPond'));
  await app.dispatch(lockScreenToggled(true));
  const restartedApp = await app.restartApp();
  expect(restartedApp.select(selectBackground)).toMatchObject({ sceneId: 'koiPond', isOnLockScreen: true });
  expect(restartedApp.listCalls('wallpaper.setLockScreen')).toEqual([]);
});

test('the last of several quick changes reaches the lock screen', async () => {
  const app = await startTestApp();
  app.runtime.store.dispatch(lockScreenToggled(true));
  app.runtime.store.dispatch(sceneSelected('rain'));
  await app.dispatch(sceneSelected('bokeh'));
  expect(app.listCalls('wallpaper.setLockScreen')).toEqual([{ sceneId: 'aurora' }, { sceneId: 'bokeh' }]);
});

test('a refused wallpaper turns the setting off, shows a message and can be retried', async () => {
  const app = await startTestApp();
  app.phone.wallpaper.isRestricted.set(true);
  await app.dispatch(lockScreenToggled(true));
  expect(app.select(selectBackground).isOnLockScreen).toBe(false);
  expect(app.select(selectToast).text).toMatch(/lock screen/);
  app.phone.wallpaper.isRestricted.set(false);
  await app.dispatch(lockScreenToggled(true));
  expect(app.phone.wallpaper.lockScreen.get()).toEqual({ sceneId: 'aurora' });
});

test('a replaced photo is deleted, and selecting a scene keeps the saved one', async () => {
  const app = await startTestApp();
  await applyPhoto(app);
  const photo = await applyPhoto(app);
  await app.dispatch(sceneSelected('dunes'));
  expect(app.phone.photoPicker.storedIds.get()).toEqual([2]);
  expect(app.select(selectBackground)).toMatchObject({ photo, showsPhoto: false });
});

test('a restored photo without a file falls back to its scene and keeps the local photo', async () => {
  const app = await startTestApp();
  const localPhoto = await applyPhoto(app);
  const photo = { ...localPhoto, uri: 'file:///other-phone/photo.jpg' };
  await app.dispatch(
    backgroundRestored({ sceneId: 'rain', photo, showsPhoto: true, isOnLockScreen: true, updatedAt: 5 }),
  );
  expect(app.select(selectBackground)).toMatchObject({ photo: localPhoto, showsPhoto: false, updatedAt: 5 });
  expect(app.phone.wallpaper.lockScreen.get()).toEqual({ sceneId: 'rain' });
  expect(await app.phone.photoPicker.hasPhoto(localPhoto.uri)).toBe(true);
});

test('an unknown scene id is read as the default scene', () => {
  const record = { sceneId: 'constructor', photo: null, showsPhoto: false, isOnLockScreen: true, updatedAt: 5 };
  expect(backgroundSchema.parse(record)).toEqual({ ...record, sceneId: 'aurora' });
});
