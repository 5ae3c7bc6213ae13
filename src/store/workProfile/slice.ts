import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { call, put, takeLatest } from 'typed-redux-saga';
import { appsListed } from '../apps/slice';
import { getServices } from '../effects';
import type { StoreModule } from '../types';

const workProfileSlice = createSlice({
  name: 'workProfile',
  initialState: { isPaused: false },
  reducers: {
    pausedStateChecked(state, { payload }: PayloadAction<boolean>) {
      state.isPaused = payload;
    },
  },
  selectors: { selectIsWorkProfilePaused: state => state.isPaused },
});

export const { selectIsWorkProfilePaused } = workProfileSlice.selectors;

export const workProfileModule: StoreModule = {
  slice: workProfileSlice,
  *saga() {
    const { workProfile } = yield* getServices();
    yield* takeLatest(appsListed, function* ({ payload: apps }) {
      const isPaused = apps.some(app => app.profile === 'work') && (yield* call(workProfile.checkPaused));
      yield* put(workProfileSlice.actions.pausedStateChecked(isPaused));
    });
  },
};
