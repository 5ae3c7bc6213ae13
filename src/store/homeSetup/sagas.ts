import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { createAppItem } from '../../domain/layout/operations';
import { DOCK_PAGE } from '../../domain/layout/schemas';
import { getInstalledApps } from '../apps/sagas';
import { selectVisibleApps } from '../drawer/slice';
import { getServices } from '../effects';
import { runDeviceAction } from '../layout/deviceAction';
import { itemsAdded } from '../layout/slice';
import { dockSuggestionDismissed, homeRoleChecked } from './slice';

/** After "Don't ask again", Android refuses without showing the chooser. A faster refusal was not the user's. */
const MIN_CHOOSER_DURATION_MS = 400;
const SUGGESTED_APP_COUNT = 4;

export function* checkHomeRole(): SagaGenerator<void> {
  const { homeRole } = yield* getServices();
  yield* put(homeRoleChecked(yield* call(homeRole.checkHomeRole)));
}

/** Shows the system's chooser, or its settings page when Android shows no chooser. */
export function* requestHomeRole(): SagaGenerator<void> {
  yield* runDeviceAction('request the home role', async ({ clock, homeRole }) => {
    const requestedAt = clock.getNow();
    const isHeld = await homeRole.requestHomeRole();
    if (!isHeld && clock.getNow() - requestedAt < MIN_CHOOSER_DURATION_MS) await homeRole.openHomeSettings();
  });
  yield* checkHomeRole();
}

/** Puts the default phone, messaging, browser and camera apps in the dock. Other apps replace missing defaults. */
function* fillDock(): SagaGenerator<void> {
  const { appManager } = yield* getServices();
  yield* getInstalledApps();
  const apps = (yield* select(selectVisibleApps)).filter(app => app.profile === 'personal');
  const defaultApps = (yield* call(appManager.listDefaultPackages)).flatMap(
    packageName => apps.find(app => app.packageName === packageName) ?? [],
  );
  const items = [...new Set([...defaultApps, ...apps])]
    .slice(0, SUGGESTED_APP_COUNT)
    .map(({ id: appId, label }, x) => createAppItem(createId(), { appId, label }, { page: DOCK_PAGE, x, y: 0 }));
  yield* put(itemsAdded(items));
}

export function* acceptDockSuggestion(): SagaGenerator<void> {
  yield* put(dockSuggestionDismissed(true));
  yield* fillDock();
}
