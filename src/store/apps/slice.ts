import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppsChange, InstalledApp } from '../../services/apps/apps';

const initialState: { apps: InstalledApp[]; isLoaded: boolean } = { apps: [], isLoaded: false };

export const appsSlice = createSlice({
  name: 'apps',
  initialState,
  reducers: {
    appsListed: (_state, { payload }: PayloadAction<InstalledApp[]>) => ({ apps: payload, isLoaded: true }),
  },
  selectors: { selectApps: state => state.apps, selectAreAppsLoaded: state => state.isLoaded },
});

export const { appsListed } = appsSlice.actions;
export const { selectApps, selectAreAppsLoaded } = appsSlice.selectors;

export const selectAppsById = createSelector([selectApps], apps => new Map(apps.map(app => [app.id, app])));
export const selectAppLabels = createSelector([selectApps], apps => apps.map(app => app.label));

/** The payload of both actions is the app id. */
export const appLaunchRequested = createAction<string>('apps/appLaunchRequested');
export const appLaunched = createAction<string>('apps/appLaunched');
export const packageUninstalled = createAction<NonNullable<AppsChange['removedPackage']>>('apps/packageUninstalled');
