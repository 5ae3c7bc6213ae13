import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

const initialState: Record<string, LoadStatus> = {};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadStatusChanged(state, { payload }: PayloadAction<{ bindingName: string; status: LoadStatus }>) {
      state[payload.bindingName] = payload.status;
    },
  },
  selectors: {
    selectLoadStatus: (state, bindingName: string): LoadStatus => state[bindingName] ?? 'loading',
    selectHasLoadFailure: state => Object.values(state).includes('failed'),
  },
});

export const { loadStatusChanged } = persistenceSlice.actions;
export const { selectLoadStatus, selectHasLoadFailure } = persistenceSlice.selectors;

export const saveFailed = createAction('persistence/saveFailed');
