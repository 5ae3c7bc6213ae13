import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

const initialState: Record<string, LoadStatus> = {};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    /** The payload holds statuses by binding name. */
    loadStatusesChanged: (state, { payload }: PayloadAction<typeof initialState>) => ({ ...state, ...payload }),
  },
  selectors: {
    selectLoadStatus: (state, bindingName: string): LoadStatus => state[bindingName] ?? 'loading',
    selectHasLoadFailure: state => Object.values(state).includes('failed'),
  },
});

export const { loadStatusesChanged } = persistenceSlice.actions;
export const { selectLoadStatus, selectHasLoadFailure } = persistenceSlice.selectors;

export const saveFailed = createAction('persistence/saveFailed');
