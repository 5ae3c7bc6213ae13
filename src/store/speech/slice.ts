import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SpeechState {
  /** Phrases that bias the recognizer. They are never stored. */
  contactNames: string[];
  /** Whether the current request came from the microphone. A typed request never starts speech. */
  isRequestSpoken: boolean;
}

const initialState: SpeechState = { contactNames: [], isRequestSpoken: false };

export const speechSlice = createSlice({
  name: 'speech',
  initialState,
  reducers: {
    contactNamesListed(state, { payload }: PayloadAction<string[]>) {
      state.contactNames = payload;
    },
    requestReceived(state, { payload }: PayloadAction<{ isSpoken: boolean }>) {
      state.isRequestSpoken = payload.isSpoken;
    },
  },
  selectors: { selectContactNames: state => state.contactNames, selectIsRequestSpoken: state => state.isRequestSpoken },
});

export const { contactNamesListed, requestReceived } = speechSlice.actions;
export const { selectContactNames, selectIsRequestSpoken } = speechSlice.selectors;

/** Dispatched once, shortly after start-up, so that what the first request needs is loaded before it is made. */
export const preloadRequested = createAction('speech/preloadRequested');
