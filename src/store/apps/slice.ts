import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { AppsChange, InstalledApp } from '../../services/apps/apps';
import { persistValue } from '../persistence/bindings';

const installedAppSchema = z.object({
  id: z.string(),
  packageName: z.string(),
  label: z.string(),
  profile: z.enum(['personal', 'work']),
  iconUri: z.string(),
  isSystemApp: z.boolean(),
});

const initialState: { apps: InstalledApp[]; isLoaded: boolean } = { apps: [], isLoaded: false };

export const appsSlice = createSlice({
  name: 'apps',
  initialState,
  reducers: {
    appsListed: (_state, { payload }: PayloadAction<InstalledApp[]>) => ({ apps: payload, isLoaded: true }),
    /** Lets Home draw its icons before Android has listed the apps. */
    cachedAppsRestored: (state, { payload }: PayloadAction<InstalledApp[]>) =>
      state.isLoaded ? state : { apps: payload, isLoaded: false },
  },
  selectors: { selectApps: state => state.apps, selectAreAppsLoaded: state => state.isLoaded },
});

export const { appsListed } = appsSlice.actions;
export const { selectApps, selectAreAppsLoaded } = appsSlice.selectors;

export const selectAppLabels = createSelector([selectApps], apps => apps.map(app => app.label));

/** The payload of both actions is the app id. */
export const appLaunchRequested = createAction<string>('apps/appLaunchRequested');
export const appLaunched = createAction<string>('apps/appLaunched');
export const packageUninstalled = createAction<NonNullable<AppsChange['removedPackage']>>('apps/packageUninstalled');

export const appCacheBinding = persistValue({
  name: 'appCache',
  schema: z.array(installedAppSchema),
  select: selectApps,
  restore: appsSlice.actions.cachedAppsRestored,
  loadsAtStartup: true,
});
