import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { resolveApps } from '../../domain/layout/appIds';
import { selectApps } from '../apps/slice';
import { selectAppResolver } from '../layout/storedApps';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

const appGroupSchema = z.object({ id: z.string(), name: z.string(), appIds: z.array(z.string()) });
const drawerSchema = z.object({
  groups: z.array(appGroupSchema),
  hiddenAppIds: z.array(z.string()),
  updatedAt: z.number(),
});
export type AppGroup = z.infer<typeof appGroupSchema>;
type DrawerState = z.infer<typeof drawerSchema>;

const initialState: DrawerState = { groups: [], hiddenAppIds: [], updatedAt: 0 };

/** The ids of uninstalled apps are kept, so that a reinstalled app is hidden or grouped as before. */
const drawerSlice = createSlice({
  name: 'drawer',
  initialState,
  reducers: {
    /** Inserts or replaces `group`. Without `index`, it keeps its index, and a new one is appended. */
    groupSaved(state, action: PayloadAction<{ group: AppGroup; index?: number }>) {
      const { group, index } = action.payload;
      const oldIndex = state.groups.findIndex(({ id }) => id === group.id);
      if (oldIndex >= 0) state.groups.splice(oldIndex, 1);
      state.groups.splice(index ?? (oldIndex >= 0 ? oldIndex : state.groups.length), 0, group);
      state.updatedAt = getActionTimestamp(action);
    },
    groupDeleted(state, action: PayloadAction<string>) {
      state.groups = state.groups.filter(({ id }) => id !== action.payload);
      state.updatedAt = getActionTimestamp(action);
    },
    hiddenAppsChanged(state, action: PayloadAction<string[]>) {
      state.hiddenAppIds = action.payload;
      state.updatedAt = getActionTimestamp(action);
    },
    drawerRestored: (_state, { payload }: PayloadAction<DrawerState>) => payload,
  },
  selectors: {
    selectDrawer: state => state,
    selectAppGroups: state => state.groups,
    selectHiddenAppIds: state => state.hiddenAppIds,
  },
});

export const { groupSaved, groupDeleted, hiddenAppsChanged } = drawerSlice.actions;
export const { selectAppGroups, selectHiddenAppIds } = drawerSlice.selectors;

export const selectHiddenApps = createSelector([selectHiddenAppIds, selectAppResolver], resolveApps);
export const selectVisibleApps = createSelector([selectApps, selectHiddenApps], (apps, hiddenApps) =>
  apps.filter(app => !hiddenApps.includes(app)),
);

export const drawerModule: StoreModule = {
  slice: drawerSlice,
  persistence: [
    persistValue({
      name: 'drawer',
      schema: drawerSchema,
      select: drawerSlice.selectors.selectDrawer,
      restore: drawerSlice.actions.drawerRestored,
      // The orbit and the app widgets must not show a hidden app.
      loadsAtStartup: true,
      isBackedUp: true,
    }),
  ],
};
