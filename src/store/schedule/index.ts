import { call, fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { ScheduleError } from '../../domain/schedule/item';
import { getServices, watchEvents } from '../effects';
import { PermissionDeniedError } from '../permissions/sagas';
import { getTranslator } from '../settings/localization';
import { toastShown, type Toast } from '../toasts/slice';
import type { StoreModule } from '../types';
import { keepAlertsSynchronized } from './alertSync';
import { createItem, handleAlertEvent, restoreItems, runItemAction, stopRinging } from './sagas';
import {
  itemActionRequested,
  itemCreationRequested,
  itemRestoreRequested,
  permissionSettingsRequested,
  ringingStopRequested,
  scheduleBinding,
  scheduleSlice,
  selectItemsById,
} from './slice';
import { getScheduleWording } from './wording';

/** Returns the message, and the button if there is one, for a change that has failed with `error`. */
export function* describeFailure(error: unknown): SagaGenerator<Toast> {
  const { logger } = yield* getServices();
  const { t, describeError } = yield* getScheduleWording();
  if (error instanceof ScheduleError) return { text: describeError(error) };
  if (error instanceof PermissionDeniedError) {
    const tPermissions = yield* getTranslator('permissions');
    return {
      text: tPermissions(`reason.${error.permission}`),
      button: { label: tPermissions('openSettings'), action: permissionSettingsRequested(error.permission) },
    };
  }
  logger.logError('change a scheduled item', error);
  return { text: t('error.unexpected') };
}

function* reportFailure(request: SagaGenerator<unknown>): SagaGenerator<void> {
  try {
    yield* request;
  } catch (error) {
    yield* put(toastShown(yield* describeFailure(error)));
  }
}

function* handleItemAction({ id, action }: ReturnType<typeof itemActionRequested>['payload']): SagaGenerator<void> {
  const item = (yield* select(selectItemsById))[id];
  yield* runItemAction(id, action);
  if (action !== 'cancel' || !item) return;
  const t = yield* getTranslator('schedule');
  const tCommon = yield* getTranslator('common');
  const button = { label: tCommon('undo'), action: itemRestoreRequested([item]) };
  yield* put(toastShown({ text: t(`${item.kind}.cancelled`), button }));
}

export const scheduleModule: StoreModule = {
  slice: scheduleSlice,
  persistence: [scheduleBinding],
  *saga() {
    const { alerts, permissions } = yield* getServices();
    yield* fork(keepAlertsSynchronized);
    yield* fork(() => watchEvents(alerts.onEvent, handleAlertEvent));
    yield* takeEvery(itemCreationRequested, ({ payload }) => reportFailure(createItem(payload)));
    yield* takeEvery(itemActionRequested, ({ payload }) => reportFailure(handleItemAction(payload)));
    yield* takeEvery(itemRestoreRequested, ({ payload }) => reportFailure(restoreItems(payload)));
    yield* takeEvery(ringingStopRequested, () => reportFailure(stopRinging()));
    yield* takeEvery(permissionSettingsRequested, ({ payload }) =>
      reportFailure(call(permissions.openPermissionSettings, payload)),
    );
  },
};
