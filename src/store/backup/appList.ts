import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { put, select, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import { getInstalledApps } from '../apps/sagas';
import { selectApps } from '../apps/slice';
import { getServices } from '../effects';
import { persistCollection, syncFields } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import { installedPackagesRecorded, selectBackupSettings } from './slice';

const listedAppSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  isSystemApp: z.boolean(),
  ...syncFields,
});
export type ListedApp = z.infer<typeof listedAppSchema>;

const initialState: Record<string, ListedApp> = {};

/** The personal apps of all the account's phones, by package name. */
export const appListSlice = createSlice({
  name: 'appList',
  initialState,
  reducers: {
    listedAppsStored(state, { payload }: PayloadAction<ListedApp[]>) {
      for (const app of payload) state[app.packageName] = app;
    },
    appListingChanged(state, action: PayloadAction<{ packageName: string; isListed: boolean }>) {
      const app = state[action.payload.packageName];
      const updatedAt = getActionTimestamp(action);
      if (app) Object.assign(app, { updatedAt, deletedAt: action.payload.isListed ? undefined : updatedAt });
    },
  },
  selectors: { selectAppList: state => state },
});

export const { appListingChanged } = appListSlice.actions;
const { listedAppsStored } = appListSlice.actions;
const { selectAppList } = appListSlice.selectors;

/** Listed apps that are not on this phone, other than those that were just uninstalled from it. */
export const selectMissingApps = createSelector(
  [selectAppList, selectApps, selectBackupSettings],
  (appList, installedApps, { installedPackageNames }) => {
    const knownNames = new Set([...installedPackageNames, ...installedApps.map(app => app.packageName)]);
    return Object.values(appList)
      .filter(app => app.deletedAt === undefined && !knownNames.has(app.packageName))
      .sort((first, second) => first.label.localeCompare(second.label));
  },
);

export const appListBinding = persistCollection({
  name: 'appList',
  schema: listedAppSchema,
  select: selectAppList,
  restore: listedAppsStored,
  isBackedUp: true,
});

/** Adds this phone's apps, and removes only those that it had before: a new phone never shortens the list. */
export function* updateAppList(): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const installedApps = (yield* getInstalledApps()).filter(app => app.profile === 'personal');
  const appList = yield* select(selectAppList);
  const { installedPackageNames: previousNames } = yield* select(selectBackupSettings);
  const installedNames = new Set(installedApps.map(app => app.packageName));

  const addedApps = installedApps
    .filter(({ packageName }) => !appList[packageName] || appList[packageName].deletedAt !== undefined)
    .map(({ packageName, label, isSystemApp }) => ({ packageName, label, isSystemApp, updatedAt: clock.getNow() }));
  yield* put(listedAppsStored(addedApps));
  for (const packageName of previousNames) {
    if (!installedNames.has(packageName)) yield* put(appListingChanged({ packageName, isListed: false }));
  }
  yield* put(installedPackagesRecorded([...installedNames]));
}
