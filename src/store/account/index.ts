import { call, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import { waitForTimeout } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import type { StoreModule } from '../types';
import { accountBinding, accountReceived, accountSlice, selectIsSignedIn, sessionChanged } from './slice';

/** Keeps the account's storage read and requests out of Home's start-up. */
export const ACCOUNT_STARTUP_DELAY_MS = 3_000;

function* runSession(hasSessionChanged: boolean): SagaGenerator<void> {
  if (yield* select(selectIsSignedIn)) {
    const { synchronizeAccount } = yield* call(() => import('./synchronization'));
    yield* synchronizeAccount();
  } else if (hasSessionChanged) {
    // Leaves none of the previous account's backup in the staging area.
    const { resumeRestore } = yield* call(() => import('../backup/sagas'));
    yield* resumeRestore();
  }
  yield* take(sessionChanged);
}

/** A phone that is not signed in runs no background request. */
export const accountModule: StoreModule = {
  slice: accountSlice,
  persistence: [accountBinding],
  *saga() {
    yield* race([call(waitForTimeout, ACCOUNT_STARTUP_DELAY_MS), take(accountReceived)]);
    yield* loadPersisted(accountBinding);
    for (let sessionIndex = 0; ; sessionIndex++)
      yield* race([take(sessionChanged), call(runSession, sessionIndex > 0)]);
  },
};
