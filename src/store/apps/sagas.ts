import { call, fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import type { AppsChange, InstalledApp } from '../../services/apps/apps';
import { getServices, watchEvents } from '../effects';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import type { StoreModule } from '../types';
import {
  appCacheBinding,
  appLaunched,
  appLaunchRequested,
  appsListed,
  appsSlice,
  packageUninstalled,
  selectApps,
  selectAreAppsLoaded,
} from './slice';

function* refreshApps(): SagaGenerator<void> {
  const { apps } = yield* getServices();
  yield* put(appsListed(yield* call(apps.listApps)));
}

export function* getInstalledApps(): SagaGenerator<InstalledApp[]> {
  if (!(yield* select(selectAreAppsLoaded))) yield* refreshApps();
  return yield* select(selectApps);
}

/** Returns whether the app started. */
export function* launchApp(appId: string): SagaGenerator<boolean> {
  const { apps, logger } = yield* getServices();
  try {
    yield* call(apps.launchApp, appId);
  } catch (error) {
    logger.logError('launch an app', error);
    return false;
  }
  yield* put(appLaunched(appId));
  return true;
}

function* handleLaunchRequest({ payload: appId }: ReturnType<typeof appLaunchRequested>): SagaGenerator<void> {
  if (yield* launchApp(appId)) return;
  const t = yield* getTranslator('common');
  yield* put(toastShown({ text: t('appUnavailable') }));
}

function* handleAppsChange({ removedPackage }: AppsChange): SagaGenerator<void> {
  if (removedPackage) yield* put(packageUninstalled(removedPackage));
  yield* refreshApps();
}

export const appsModule: StoreModule = {
  slice: appsSlice,
  persistence: [appCacheBinding],
  *saga() {
    const { apps } = yield* getServices();
    yield* takeEvery(appLaunchRequested, handleLaunchRequest);
    yield* fork(() => watchEvents(apps.onAppsChange, handleAppsChange));
    yield* refreshApps();
  },
};
