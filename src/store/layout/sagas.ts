import { put, select, spawn, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { getPackageName, getPersonalSerialNumber } from '../../domain/layout/appIds';
import { listPageItems } from '../../domain/layout/grid';
import { createAppItem, findItem } from '../../domain/layout/operations';
import { MAIN_PAGE, type HomeItem } from '../../domain/layout/schemas';
import type { InstalledApp } from '../../services/apps/apps';
import { getInstalledApps } from '../apps/sagas';
import { appLaunchRequested, packageUninstalled, selectAreAppsLoaded } from '../apps/slice';
import { getTranslator } from '../settings/localization';
import { toastShown, type Toast } from '../toasts/slice';
import type { StoreModule } from '../types';
import { openStorePage } from './deviceAction';
import { releaseShortcuts } from './shortcutRelease';
import {
  itemAppended,
  itemRemoved,
  itemsAdded,
  layoutBinding,
  layoutSlice,
  pageDeleted,
  pageInserted,
  selectHomeItems,
  selectHomeLayout,
} from './slice';
import { packagePurged, selectAppResolver } from './storedApps';

export function* showUndoToast(text: string, action: NonNullable<Toast['button']>['action']): SagaGenerator<void> {
  const t = yield* getTranslator('common');
  yield* put(toastShown({ text, button: { label: t('undo'), action } }));
}

/** Starts the app of a stored `appId`, or opens its store page when it is not installed. */
export function* openStoredApp(appId: string): SagaGenerator<void> {
  const app = (yield* select(selectAppResolver))(appId);
  if (app || !(yield* select(selectAreAppsLoaded))) {
    yield* put(appLaunchRequested(app?.id ?? appId));
    return;
  }
  yield* openStorePage(getPackageName(appId));
}

/** Adds `item` and reports the page that it is on. */
export function* addItemToHome(item: HomeItem, name: string): SagaGenerator<void> {
  const t = yield* getTranslator('home');
  yield* put(itemAppended(item));
  const page = findItem(yield* select(selectHomeLayout), item.id)?.page ?? MAIN_PAGE;
  const text = page > MAIN_PAGE ? t('addedToPage', { name, number: page + 1 }) : t('added', { name });
  yield* showUndoToast(text, itemRemoved(item.id));
}

export function* addAppToHome({ id: appId, label }: InstalledApp, page: number): SagaGenerator<void> {
  yield* addItemToHome(createAppItem(createId(), { appId, label }, { page, x: 0, y: 0 }), label);
}

export function* removeHomeItem(item: HomeItem): SagaGenerator<void> {
  const t = yield* getTranslator('home');
  yield* put(itemRemoved(item.id));
  yield* showUndoToast(t('removed'), itemsAdded([item]));
  yield* spawn(releaseShortcuts, [item]);
}

export function* deleteHomePage(page: number): SagaGenerator<void> {
  const t = yield* getTranslator('home');
  const items = listPageItems(yield* select(selectHomeItems), page);
  yield* put(pageDeleted(page));
  yield* showUndoToast(t('edit.pageDeleted'), pageInserted({ page, items }));
  yield* spawn(releaseShortcuts, items);
}

export const layoutModule: StoreModule = {
  slice: layoutSlice,
  persistence: [layoutBinding],
  *saga() {
    yield* takeEvery(packageUninstalled, function* ({ payload }) {
      const personalSerialNumber = getPersonalSerialNumber(yield* getInstalledApps());
      yield* put(packagePurged({ ...payload, personalSerialNumber }));
    });
  },
};
