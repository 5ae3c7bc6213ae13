import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';

const initialState: { reviewableByteCount: number | null } = { reviewableByteCount: null };

export const cleanerSlice = createSlice({
  name: 'cleaner',
  initialState,
  reducers: {
    reviewableBytesCounted: (_state, { payload }: PayloadAction<number | null>) => ({ reviewableByteCount: payload }),
  },
  selectors: {
    /** The size of what the last scan found and the cleaner has not deleted, or `null` before the first scan. */
    selectReviewableByteCount: state => state.reviewableByteCount,
  },
});

export const { reviewableBytesCounted } = cleanerSlice.actions;
export const { selectReviewableByteCount } = cleanerSlice.selectors;

export const cleanerBinding = persistValue({
  name: 'cleaner',
  schema: z.number().nonnegative().nullable(),
  select: selectReviewableByteCount,
  restore: reviewableBytesCounted,
});
