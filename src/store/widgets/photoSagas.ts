import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../effects';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import { selectWidgetRecord, widgetRecordChanged } from './slice';

/** `widgetRecordsBinding` must be loaded. */
function* updatePhotoUris(itemId: string, update: (uris: string[]) => string[]): SagaGenerator<void> {
  const record = yield* select(selectWidgetRecord, itemId);
  yield* put(widgetRecordChanged({ itemId, photoUris: update(record?.photoUris ?? []) }));
}

export function* addFramePhoto(itemId: string): SagaGenerator<void> {
  const { photoPicker, logger } = yield* getServices();
  try {
    const photo = yield* call(photoPicker.pickPhoto);
    if (photo) yield* updatePhotoUris(itemId, uris => [...uris, photo.uri]);
  } catch (error) {
    logger.logError('add a photo to a frame', error);
    const t = yield* getTranslator('backgrounds');
    yield* put(toastShown({ text: t('photo.importFailure') }));
  }
}

export function* removeFramePhoto(itemId: string, removedUri: string): SagaGenerator<void> {
  const { photoPicker } = yield* getServices();
  yield* updatePhotoUris(itemId, uris => uris.filter(uri => uri !== removedUri));
  yield* call(photoPicker.deletePhoto, removedUri);
}
