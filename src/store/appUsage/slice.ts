import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { isAppOfPackage, resolveApps, type AppResolver } from '../../domain/layout/appIds';
import type { InstalledApp } from '../../services/apps/apps';
import { appLaunched } from '../apps/slice';
import { selectHiddenApps } from '../drawer/slice';
import { packagePurged, selectAppResolver } from '../layout/storedApps';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

const HALF_LIFE_MS = 14 * 86_400_000;
const MAX_RECORD_COUNT = 100;

/** `score` is the launch count with exponential decay, as of `lastLaunchedAt`. */
const usageSchema = z.object({ appId: z.string(), score: z.number(), lastLaunchedAt: z.number() });
type AppUsage = z.infer<typeof usageSchema>;

function getScoreAt({ score, lastLaunchedAt }: AppUsage, timestamp: number): number {
  return score * 0.5 ** (Math.max(timestamp - lastLaunchedAt, 0) / HALF_LIFE_MS);
}

/** `records` are ordered by last launch, latest first. */
const initialState: { records: AppUsage[] } = { records: [] };

const appUsageSlice = createSlice({
  name: 'appUsage',
  initialState,
  reducers: { usageRestored: (_state, { payload }: PayloadAction<AppUsage[]>) => ({ records: payload }) },
  extraReducers: builder =>
    builder
      .addCase(appLaunched, (state, action) => {
        const now = getActionTimestamp(action);
        const previous = state.records.find(({ appId }) => appId === action.payload);
        state.records = [
          { appId: action.payload, score: 1 + (previous ? getScoreAt(previous, now) : 0), lastLaunchedAt: now },
          ...state.records.filter(record => record !== previous),
        ].slice(0, MAX_RECORD_COUNT);
      })
      .addCase(packagePurged, (state, { payload }) => {
        state.records = state.records.filter(({ appId }) => !isAppOfPackage(appId, payload));
      }),
  selectors: { selectUsageRecords: state => state.records },
});

const { selectUsageRecords } = appUsageSlice.selectors;

const selectRecordsByScore = createSelector([selectUsageRecords], records => {
  const latestLaunchAt = records[0]?.lastLaunchedAt ?? 0;
  return [...records].sort((first, second) => getScoreAt(second, latestLaunchAt) - getScoreAt(first, latestLaunchAt));
});

function listVisibleApps(records: AppUsage[], resolveApp: AppResolver, hiddenApps: InstalledApp[]): InstalledApp[] {
  const appIds = records.map(record => record.appId);
  return resolveApps(appIds, resolveApp).filter(app => !hiddenApps.includes(app));
}

/** Both selectors return the launched apps that are installed and not hidden. */
export const selectRecentApps = createSelector(
  [selectUsageRecords, selectAppResolver, selectHiddenApps],
  listVisibleApps,
);
export const selectMostUsedApps = createSelector(
  [selectRecordsByScore, selectAppResolver, selectHiddenApps],
  listVisibleApps,
);

export const appUsageModule: StoreModule = {
  slice: appUsageSlice,
  persistence: [
    persistValue({
      name: 'appUsage',
      schema: z.array(usageSchema),
      select: selectUsageRecords,
      restore: appUsageSlice.actions.usageRestored,
      loadsAtStartup: true,
    }),
  ],
};
