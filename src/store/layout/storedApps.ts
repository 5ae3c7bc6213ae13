import { createAction, createSelector } from '@reduxjs/toolkit';
import { createAppResolver, type RemovedPackage } from '../../domain/layout/appIds';
import { selectApps } from '../apps/slice';

export const selectAppResolver = createSelector([selectApps], createAppResolver);

/** Every slice that stores app ids drops those of the payload. */
export const packagePurged = createAction<RemovedPackage>('layout/packagePurged');
