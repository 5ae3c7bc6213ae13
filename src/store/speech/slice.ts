import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { contactNames: string[] } = { contactNames: [] };

/** Phrases that bias the recognizer. They are never stored. */
export const speechSlice = createSlice({
  name: 'speech',
  initialState,
  reducers: {
    contactNamesListed: (_state, { payload }: PayloadAction<string[]>) => ({ contactNames: payload }),
  },
  selectors: { selectContactNames: state => state.contactNames },
});

export const { contactNamesListed } = speechSlice.actions;
export const { selectContactNames } = speechSlice.selectors;

/** Dispatched once, shortly after start-up, so that what the first request needs is loaded before it is made. */
export const preloadRequested = createAction('speech/preloadRequested');
