import { createSelector } from '@reduxjs/toolkit';
import { createAppSearch, sortApps } from '../../domain/layout/appList';
import { selectLanguage } from '../settings/slice';
import { selectVisibleApps } from './slice';

export const selectSortedApps = createSelector([selectVisibleApps, selectLanguage], sortApps);
export const selectAppSearch = createSelector([selectSortedApps], createAppSearch);
