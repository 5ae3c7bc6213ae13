import { createAction, type Action } from '@reduxjs/toolkit';
import { call, fork, put, select, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import { privateResultsExpired } from '../conversations/sessionSlice';
import { getServices, watchEvents } from '../effects';
import { navigationRequested } from '../navigation/routes';
import { checkPermission } from '../permissions/sagas';
import { getTranslator } from '../settings/localization';
import { selectSettings } from '../settings/slice';
import { toastShown } from '../toasts/slice';
import type { StoreModule } from '../types';

/** Locks the screen, or explains how to turn on the accessibility service. */
export const screenLockRequested = createAction('screenAccess/screenLockRequested');

function* lockScreen(): SagaGenerator<void> {
  const { screenAccess } = yield* getServices();
  const isEnabled = yield* checkPermission('accessibility');
  if (isEnabled && (yield* call(() => screenAccess.performGlobalAction('lock')))) return;
  const t = yield* getTranslator('screen');
  const tPermissions = yield* getTranslator('permissions');
  const button = { label: tPermissions('showHow'), action: navigationRequested({ name: 'AccessibilityDisclosure' }) };
  yield* put(toastShown({ text: t(isEnabled ? 'actionFailed' : 'lockHint'), button }));
}

function* synchronizeCaptureSetting(): SagaGenerator<void> {
  const { screenAccess } = yield* getServices();
  let wasEnabled: boolean | undefined;
  while (true) {
    const { readScreen } = yield* select(selectSettings);
    if (readScreen !== wasEnabled) screenAccess.setCaptureEnabled(readScreen);
    if (wasEnabled && !readScreen) yield* put(privateResultsExpired(Infinity));
    wasEnabled = readScreen;
    yield* take(({ type }: Action) => type.startsWith('settings/'));
  }
}

/** Only the service holds the snapshot. The store has its text in private results, which are dropped with it. */
export const screenAccessModule: StoreModule = {
  *saga() {
    const { screenAccess } = yield* getServices();
    yield* takeLeading(screenLockRequested, lockScreen);
    yield* fork(synchronizeCaptureSetting);
    yield* watchEvents(screenAccess.onServiceStop, () => put(privateResultsExpired(Infinity)));
  },
};
