import { all, call, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { appResumed } from '../device/slice';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import type { StoreModule } from '../types';
import { getPersister } from './sagas';
import { persistenceSlice, saveFailed, selectHasLoadFailure } from './slice';

function* showFailureToast(key: 'loadFailed' | 'saveFailed'): SagaGenerator<void> {
  const t = yield* getTranslator('common');
  yield* put(toastShown({ text: t(key) }));
}

export function* loadStartupBindings(): SagaGenerator<void> {
  const { bindings, loadBindings } = yield* getPersister();
  yield* call(() => loadBindings(bindings.filter(binding => binding.loadsAtStartup)).catch(() => null));
  if (yield* select(selectHasLoadFailure)) yield* showFailureToast('loadFailed');
}

export const persistenceModule: StoreModule = {
  slice: persistenceSlice,
  *saga() {
    yield* all([
      takeEvery(saveFailed, () => showFailureToast('saveFailed')),
      takeEvery(appResumed, loadStartupBindings),
    ]);
  },
};
