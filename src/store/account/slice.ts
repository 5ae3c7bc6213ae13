import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountSchema, type Account } from '../../../contracts/account';
import { persistValue } from '../persistence/bindings';

const initialState: { account: Account | null } = { account: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** The server returned the account. */
    accountReceived: (_state, { payload }: PayloadAction<Account>) => ({ account: payload }),
    accountRestored: (_state, { payload }: PayloadAction<Account | null>) => ({ account: payload }),
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsPremium: ({ account }, now: number) =>
      account !== null && account.plan !== 'free' && (account.planExpiresAt ?? Infinity) > now,
  },
});

export const { accountReceived, accountRestored } = accountSlice.actions;
export const { selectAccount, selectIsPremium } = accountSlice.selectors;

export const accountBinding = persistValue({
  name: 'account',
  schema: accountSchema.nullable(),
  select: selectAccount,
  restore: accountRestored,
});
