import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { InstalledApp } from '../../services/apps/apps';
import { showUndoToast } from '../layout/sagas';
import { selectAppResolver } from '../layout/storedApps';
import { getTranslator } from '../settings/localization';
import {
  groupDeleted,
  groupSaved,
  hiddenAppsChanged,
  selectAppGroups,
  selectHiddenAppIds,
  type AppGroup,
} from './slice';

/** A stored id differs from `app.id` after the app has switched its activity. */
function* excludeApp(appIds: string[], app: InstalledApp): SagaGenerator<string[]> {
  const resolveApp = yield* select(selectAppResolver);
  return appIds.filter(appId => resolveApp(appId)?.id !== app.id);
}

export function* hideApp(app: InstalledApp): SagaGenerator<void> {
  const t = yield* getTranslator('drawer');
  const hiddenAppIds = yield* select(selectHiddenAppIds);
  yield* put(hiddenAppsChanged([...hiddenAppIds, app.id]));
  yield* showUndoToast(t('hidden', { name: app.label }), hiddenAppsChanged(hiddenAppIds));
}

export function* unhideApp(app: InstalledApp): SagaGenerator<void> {
  yield* put(hiddenAppsChanged(yield* excludeApp(yield* select(selectHiddenAppIds), app)));
}

export function* setGroupMembership(group: AppGroup, app: InstalledApp, isMember: boolean): SagaGenerator<void> {
  const otherAppIds = yield* excludeApp(group.appIds, app);
  yield* put(groupSaved({ group: { ...group, appIds: isMember ? [...otherAppIds, app.id] : otherAppIds } }));
}

export function* deleteGroup(group: AppGroup): SagaGenerator<void> {
  const t = yield* getTranslator('drawer');
  const index = (yield* select(selectAppGroups)).findIndex(({ id }) => id === group.id);
  yield* put(groupDeleted(group.id));
  yield* showUndoToast(t('group.deleted'), groupSaved({ group, index }));
}
