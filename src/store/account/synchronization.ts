import { all, call, select, take, type SagaGenerator } from 'typed-redux-saga';
import { runAutomaticBackups } from '../backup/automaticBackup';
import { quotaReported } from '../cloud/slice';
import { appResumed, connectivityChanged } from '../device/slice';
import { getServices } from '../effects';
import { watchPurchases } from '../purchases/sagas';
import { waitUntilOnline } from './requests';
import { refreshAccount } from './sagas';
import { selectAccount, selectIsPremium } from './slice';

const MAX_ACCOUNT_AGE_MS = 60 * 60_000;

function* waitUntilAccountIsStale(refreshedAt: number): SagaGenerator<void> {
  const { clock } = yield* getServices();
  while (true) {
    const action = yield* take([appResumed.type, connectivityChanged.type, quotaReported.type]);
    const now = clock.getNow();
    // Differs from the local view when the plan was changed elsewhere, or has expired and may have been renewed.
    const isPremiumOnServer = quotaReported.match(action)
      ? action.payload.remainingTurnCount === null
      : (yield* select(selectAccount))?.plan !== 'free';
    if (isPremiumOnServer !== (yield* select(selectIsPremium, now))) return;
    if (Math.abs(now - refreshedAt) > MAX_ACCOUNT_AGE_MS) return;
  }
}

function* refreshStaleAccount(): SagaGenerator<void> {
  const { clock, logger } = yield* getServices();
  let refreshedAt = 0;
  while (true) {
    yield* waitUntilOnline();
    try {
      yield* refreshAccount();
      refreshedAt = clock.getNow();
    } catch (error) {
      logger.logError('refresh the account', error);
    }
    yield* waitUntilAccountIsStale(refreshedAt);
  }
}

/** Keeps the plan, purchases and backup of the signed-in account up to date until it is cancelled. */
export function* synchronizeAccount(): SagaGenerator<void> {
  yield* all([call(refreshStaleAccount), call(watchPurchases), call(runAutomaticBackups)]);
}
