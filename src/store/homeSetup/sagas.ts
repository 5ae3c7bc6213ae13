import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { createAppItem } from '../../domain/layout/operations';
import { DOCK_PAGE } from '../../domain/layout/schemas';
import type { InstalledApp } from '../../services/apps/apps';
import { getServices } from '../effects';
import { runDeviceAction } from '../layout/deviceAction';
import { itemsAdded } from '../layout/slice';
import { dockSuggestionDismissed, homeRoleChecked } from './slice';

/** After "Don't ask again", Android refuses without showing the chooser. A faster refusal was not the user's. */
const MIN_CHOOSER_DURATION_MS = 400;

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

export function* acceptDockSuggestion(apps: InstalledApp[]): SagaGenerator<void> {
  const items = apps.map(({ id: appId, label }, x) =>
    createAppItem(createId(), { appId, label }, { page: DOCK_PAGE, x, y: 0 }),
  );
  yield* put(dockSuggestionDismissed(true));
  yield* put(itemsAdded(items));
}
