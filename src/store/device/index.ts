import { call, fork, put, type SagaGenerator } from 'typed-redux-saga';
import { getServices, watchEvents } from '../effects';
import type { StoreModule } from '../types';
import {
  activeWindowChanged,
  appResumed,
  clockChanged,
  connectivityChanged,
  deviceSlice,
  homePressed,
  localeRead,
} from './slice';

function* readLocale(): SagaGenerator<void> {
  const { clock, system } = yield* getServices();
  yield* put(localeRead({ locale: system.getLocale(), timeZone: clock.getTimeZone() }));
}

function* handleActiveWindowChange(windowId: string | null): SagaGenerator<void> {
  yield* put(activeWindowChanged(windowId));
  if (windowId === null) return;
  yield* readLocale();
  yield* put(appResumed());
}

function* handleClockChange(): SagaGenerator<void> {
  yield* readLocale();
  yield* put(clockChanged());
}

/** Converts platform events into actions. */
export const deviceModule: StoreModule = {
  slice: deviceSlice,
  *saga() {
    const { clock, network, windows } = yield* getServices();
    yield* readLocale();
    yield* put(activeWindowChanged(windows.getActiveWindowId()));
    yield* fork(() => watchEvents(windows.onActiveWindowChange, handleActiveWindowChange));
    yield* fork(() => watchEvents(windows.onHomePress, () => put(homePressed())));
    yield* fork(() => watchEvents(clock.onChange, handleClockChange));
    yield* fork(() => watchEvents(network.onOnlineChange, isOnline => put(connectivityChanged(isOnline))));
    yield* put(connectivityChanged(yield* call(network.checkOnline)));
  },
};
