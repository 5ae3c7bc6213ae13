import { call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { getServices, waitForTimeout } from '../effects';
import { itemRemoved, layoutBinding, layoutRestored, pageDeleted, selectHomeLayout } from '../layout/slice';
import { flushPersisted, loadPersisted } from '../persistence/sagas';
import { preloadRequested } from '../speech/slice';
import { TOAST_DURATION_MS } from '../toasts/slice';
import type { StoreModule } from '../types';
import {
  selectIsBindingPending,
  selectWidgetRecords,
  widgetRecordDeleted,
  widgetRecordsBinding,
  widgetsSlice,
} from './slice';

/** Longer than Undo is offered. */
export const RELEASE_DELAY_MS = 2 * TOAST_DURATION_MS;

/** Deletes the records, photos and widget ids that no home item uses, including those left by an earlier process. */
function* releaseUnusedResources(): SagaGenerator<void> {
  const { photoPicker, widgetHost } = yield* getServices();
  yield* loadPersisted(layoutBinding, widgetRecordsBinding);
  // An unsaved removal would be reverted by the next start.
  yield* flushPersisted();
  const { items, updatedAt } = yield* select(selectHomeLayout);

  // The default layout also stands in for a quarantined one, whose records are kept.
  for (const { itemId, photoUris = [] } of updatedAt === 0 ? [] : yield* select(selectWidgetRecords)) {
    if (items.some(({ id }) => id === itemId)) continue;
    for (const uri of photoUris) yield* call(photoPicker.deletePhoto, uri);
    yield* put(widgetRecordDeleted(itemId));
  }

  const widgetIds = yield* call(widgetHost.listWidgetIds);
  if (yield* select(selectIsBindingPending)) return;
  const usedIds = (yield* select(selectWidgetRecords)).map(record => record.widgetId);
  for (const widgetId of widgetIds) if (!usedIds.includes(widgetId)) yield* call(widgetHost.deleteWidgetId, widgetId);
}

export const widgetsModule: StoreModule = {
  slice: widgetsSlice,
  persistence: [widgetRecordsBinding],
  *saga() {
    const { logger } = yield* getServices();
    yield* takeLatest([preloadRequested, itemRemoved, pageDeleted, layoutRestored], function* () {
      yield* waitForTimeout(RELEASE_DELAY_MS);
      try {
        yield* releaseUnusedResources();
      } catch (error) {
        logger.logError('release widget resources', error);
      }
    });
  },
};
