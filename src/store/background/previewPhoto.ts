import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { call, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import type { StoredPhoto } from '../../services/scenes/photoPicker';
import { getServices } from '../effects';
import { persistValue } from '../persistence/bindings';
import { loadPersisted } from '../persistence/sagas';
import { preloadRequested } from '../speech/slice';
import type { StoreModule } from '../types';
import { selectSavedPhoto } from './slice';

/** Deletes the copy at the payload's URI, unless it has become the saved photo. */
export const photoPreviewClosed = createAction<string | null>('previewPhoto/photoPreviewClosed');

const previewPhotoSlice = createSlice({
  name: 'previewPhoto',
  initialState: { uri: null as string | null },
  reducers: { photoImported: (_state, { payload: uri }: PayloadAction<string>) => ({ uri }) },
  selectors: { selectImportedUri: state => state.uri },
});

/** The latest imported copy. Loading it deletes the copy of a preview during which the process ended. */
const importedPhotoBinding = persistValue({
  name: 'importedPhotoUri',
  schema: z.string().nullable(),
  select: previewPhotoSlice.selectors.selectImportedUri,
  restore: photoPreviewClosed,
});

/** Returns `null` when the user cancels the system's picker. */
export function* importPreviewPhoto(): SagaGenerator<StoredPhoto | null> {
  const { photoPicker } = yield* getServices();
  yield* loadPersisted(importedPhotoBinding);
  const photo = yield* call(photoPicker.pickPhoto);
  if (photo) yield* put(previewPhotoSlice.actions.photoImported(photo.uri));
  return photo;
}

function* deleteUnsavedPhoto({ payload: uri }: ReturnType<typeof photoPreviewClosed>): SagaGenerator<void> {
  const { photoPicker } = yield* getServices();
  if (uri !== null && (yield* select(selectSavedPhoto))?.uri !== uri) yield* call(photoPicker.deletePhoto, uri);
}

export const previewPhotoModule: StoreModule = {
  slice: previewPhotoSlice,
  persistence: [importedPhotoBinding],
  *saga() {
    yield* takeEvery(photoPreviewClosed.match, deleteUnsavedPhoto);
    yield* takeEvery(preloadRequested, () => loadPersisted(importedPhotoBinding));
  },
};
