import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { selectIsOnline } from '../device/slice';
import { getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { ratesBinding, ratesReceived, ratesRefreshFailed, ratesRequested, selectRates } from './slice';

const REFRESH_INTERVAL_MS = 3_600_000;

/** Loads the cached rates, and requests new ones unless they were received within the last hour. It never throws. */
export function* refreshRates(): SagaGenerator<void> {
  const services = yield* getServices();
  try {
    yield* loadPersisted(ratesBinding);
    const cache = yield* select(selectRates);
    if (cache && Math.abs(services.clock.getNow() - cache.receivedAt) < REFRESH_INTERVAL_MS) return;
    if (yield* select(selectIsOnline)) {
      yield* put(ratesRequested());
      const { fetchRates } = yield* call(() => import('../../api/rates'));
      yield* put(ratesReceived(yield* call(fetchRates, services)));
      return;
    }
  } catch (error) {
    services.logger.logError('refresh the currency rates', error);
  }
  yield* put(ratesRefreshFailed());
}
