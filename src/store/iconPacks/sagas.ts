import { isSameDay } from 'date-fns/isSameDay';
import { buffers } from 'redux-saga';
import { actionChannel, call, flush, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import { appsListed } from '../apps/slice';
import { appResumed } from '../device/slice';
import { getServices } from '../effects';
import { appearanceChanged, layoutRestored, selectIconPack } from '../layout/slice';
import type { StoreModule } from '../types';
import { packIconsBinding, packIconsLoaded, packIconsSlice, selectPackIcons } from './slice';

function* refreshPackIcons(hasAppListChanged: boolean): SagaGenerator<void> {
  const { clock, iconPacks } = yield* getServices();
  const packageName = yield* select(selectIconPack);
  const loaded = yield* select(selectPackIcons);
  const now = clock.getNow();
  // Calendar icons show the day of the month.
  const isStale = packageName !== null && (hasAppListChanged || !isSameDay(loaded.loadedAt, now));
  if (packageName === loaded.packageName && !isStale) return;
  const icons = packageName === null ? [] : yield* call(iconPacks.loadPackIcons, packageName);
  yield* put(packIconsLoaded({ packageName, icons, loadedAt: now }));
}

export const iconPacksModule: StoreModule = {
  slice: packIconsSlice,
  persistence: [packIconsBinding],
  *saga() {
    // A load deletes the files of the previous one, so loads are sequential and none is cancelled.
    const channel = yield* actionChannel(
      [appsListed, appResumed, appearanceChanged, layoutRestored],
      buffers.expanding(),
    );
    while (true) {
      const actions = [yield* take(channel), ...(yield* flush(channel))];
      yield* refreshPackIcons(actions.some(appsListed.match));
    }
  },
};
