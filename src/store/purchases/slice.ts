import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionChanged } from '../account/slice';

/** `pending`: the store awaits the payment. `unverified`: the server has not confirmed the purchase yet. */
type UnfinishedStatus = 'pending' | 'unverified';

const initialState: { unfinishedStatus: UnfinishedStatus | null } = { unfinishedStatus: null };

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    unfinishedStatusChanged: (_state, { payload }: PayloadAction<UnfinishedStatus | null>) => ({
      unfinishedStatus: payload,
    }),
  },
  extraReducers: builder => builder.addCase(sessionChanged, () => initialState),
  selectors: { selectUnfinishedStatus: state => state.unfinishedStatus },
});

export const { unfinishedStatusChanged } = purchasesSlice.actions;
export const { selectUnfinishedStatus } = purchasesSlice.selectors;
