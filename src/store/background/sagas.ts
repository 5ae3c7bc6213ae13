import { isAnyOf } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, call, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../effects';
import { persistValue } from '../persistence/bindings';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import type { StoreModule } from '../types';
import type { SceneId } from './sceneIds';
import {
  backgroundRestored,
  backgroundSchema,
  backgroundSlice,
  lockScreenToggled,
  lockScreenUpdateFailed,
  photoRemoved,
  photoSelected,
  restoredPhotoRejected,
  sceneSelected,
  selectBackground,
  selectLockScreenImage,
  selectSavedPhoto,
  type BackgroundPhoto,
} from './slice';

/** A backup holds the photo's URI but not its file. */
function* rejectMissingPhoto(previousPhoto: BackgroundPhoto | null): SagaGenerator<void> {
  const { photoPicker } = yield* getServices();
  const photo = yield* select(selectSavedPhoto);
  if (!photo || photo.uri === previousPhoto?.uri) return;
  if (!(yield* call(photoPicker.hasPhoto, photo.uri))) yield* put(restoredPhotoRejected(previousPhoto));
}

/** Resolves to whether the lock screen now shows `image`. */
function* updateLockScreen(image: SceneId | BackgroundPhoto | null): SagaGenerator<boolean> {
  const { wallpaper, logger } = yield* getServices();
  try {
    if (image === null) yield* call(wallpaper.clearLockScreen);
    else if (typeof image === 'string') yield* call(wallpaper.setLockScreenScene, image);
    else yield* call(wallpaper.setLockScreenPhoto, image.uri, image.framing);
    return true;
  } catch (error) {
    logger.logError('updateLockScreen', error);
    const t = yield* getTranslator('backgrounds');
    yield* put(lockScreenUpdateFailed());
    yield* put(toastShown({ text: t('lockScreen.failure') }));
    return false;
  }
}

/** Keeps the stored photo and the lock screen in step with the state. Changes during an update are coalesced. */
function* watchBackground(): SagaGenerator<void> {
  const { photoPicker } = yield* getServices();
  const isChange = isAnyOf(sceneSelected, photoSelected, photoRemoved, lockScreenToggled, backgroundRestored);
  const changes = yield* actionChannel(isChange, buffers.sliding(1));
  let previousPhoto = yield* select(selectSavedPhoto);
  let previousImage = yield* select(selectLockScreenImage);
  while (true) {
    yield* take(changes);
    yield* rejectMissingPhoto(previousPhoto);
    const photo = yield* select(selectSavedPhoto);
    const image = yield* select(selectLockScreenImage);
    if (image !== previousImage) previousImage = (yield* updateLockScreen(image)) ? image : null;
    if (previousPhoto && previousPhoto.uri !== photo?.uri) yield* call(photoPicker.deletePhoto, previousPhoto.uri);
    previousPhoto = photo;
  }
}

export const backgroundModule: StoreModule = {
  slice: backgroundSlice,
  persistence: [
    persistValue({
      name: 'background',
      schema: backgroundSchema,
      select: selectBackground,
      restore: backgroundRestored,
      loadsAtStartup: true,
      isBackedUp: true,
    }),
  ],
  saga: watchBackground,
};
