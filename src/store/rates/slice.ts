import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { ratesSchema, type Rates } from '../../../contracts/rates';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

/** `receivedAt` is when the phone obtained the rates, whereas `fetchedAt` is when the server did. */
const rateCacheSchema = ratesSchema.extend({ receivedAt: z.number() }).nullable();
type RateCache = z.infer<typeof rateCacheSchema>;

const initialState: { cache: RateCache; hasRefreshFailed: boolean } = { cache: null, hasRefreshFailed: false };

export const ratesSlice = createSlice({
  name: 'rates',
  initialState,
  reducers: {
    ratesRequested(state) {
      state.hasRefreshFailed = false;
    },
    ratesReceived: (_state, action: PayloadAction<Rates>) => ({
      cache: { ...action.payload, receivedAt: getActionTimestamp(action) },
      hasRefreshFailed: false,
    }),
    ratesRefreshFailed(state) {
      state.hasRefreshFailed = true;
    },
    ratesRestored(state, { payload }: PayloadAction<RateCache>) {
      state.cache = payload;
    },
  },
  selectors: {
    /** `null` until the first successful request. */
    selectRates: state => state.cache,
    selectHasRatesRefreshFailed: state => state.hasRefreshFailed,
  },
});

export const { ratesRequested, ratesReceived, ratesRefreshFailed } = ratesSlice.actions;
export const { selectRates, selectHasRatesRefreshFailed } = ratesSlice.selectors;

export const ratesBinding = persistValue({
  name: 'rates',
  schema: rateCacheSchema,
  select: selectRates,
  restore: ratesSlice.actions.ratesRestored,
});
