import { configureStore, Tuple, weakMapMemoize } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { all, call, spawn, type SagaGenerator } from 'typed-redux-saga';
import type { Services } from '../services';
import { getServices, waitForTimeout } from '../store/effects';
import { loadStartupBindings } from '../store/persistence';
import { createPersister } from '../store/persistence/persister';
import type { Runtime, SagaRunner } from '../store/runtime';
import { systemLanguageDetected } from '../store/settings/slice';
import { createTimestampMiddleware } from '../store/timestamps';
import { FEATURES } from './features';

const RESTART_DELAY_STEP_MS = 500;
const MAX_RESTART_DELAY_MS = 10_000;

/** Restarts `saga` after an uncaught error, so that one module's failure affects no other and does not last. */
function* superviseSaga(saga: () => SagaGenerator<void>): SagaGenerator<void> {
  const { clock, logger } = yield* getServices();
  let restartDelayMs = 0;
  while (true) {
    const startedAt = clock.getNow();
    try {
      return yield* call(saga);
    } catch (error) {
      logger.logError('run a store module', error);
    }
    if (clock.getNow() - startedAt > MAX_RESTART_DELAY_MS) restartDelayMs = 0;
    if (restartDelayMs > 0) yield* waitForTimeout(restartDelayMs);
    restartDelayMs = Math.min(restartDelayMs + RESTART_DELAY_STEP_MS, MAX_RESTART_DELAY_MS);
  }
}

export function createRuntime(services: Services): Runtime {
  const storeModules = FEATURES.flatMap(feature => feature.storeModules ?? []);
  const sagaMiddleware = createSagaMiddleware<object>({
    onError: error => services.logger.logError('run a saga', error),
  });
  const store = configureStore({
    reducer: Object.fromEntries(
      storeModules.flatMap(({ slice }) => (slice ? [[slice.reducerPath, slice.reducer]] : [])),
    ),
    middleware: () => new Tuple(createTimestampMiddleware(services.clock), sagaMiddleware),
    devTools: false,
  });
  store.dispatch(systemLanguageDetected(services.system.getLocale().languageCode));
  const bindings = storeModules.flatMap(storeModule => storeModule.persistence ?? []);
  sagaMiddleware.setContext({ services, persister: createPersister(services, store, bindings) });

  const runSaga: SagaRunner = (saga, ...sagaArguments) => sagaMiddleware.run(() => saga(...sagaArguments));
  const modulesTask = runSaga(function* () {
    yield* loadStartupBindings();
    return yield* spawn(() => all(storeModules.flatMap(({ saga }) => (saga ? [call(superviseSaga, saga)] : []))));
  }).toPromise();

  return {
    services,
    store,
    runSaga,
    startup: modulesTask.then(() => undefined),
    stopSagas: () => void modulesTask.then(task => task.cancel()),
  };
}

/** Returns the one runtime that all windows and background tasks of the process share. */
export const getRuntime: (services: Services) => Runtime = weakMapMemoize(createRuntime);
