import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountSchema, type Account } from '../../../contracts/account';
import { persistValue } from '../persistence/bindings';

const initialState: { account: Account | null } = { account: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** The server returned the account. */
    accountReceived: (_state, { payload }: PayloadAction<Account>) => ({ account: payload }),
    lastBackupTimeChanged({ account }, { payload }: PayloadAction<number | null>) {
      if (account) account.lastBackupAt = payload;
    },
    accountRestored: (_state, { payload }: PayloadAction<Account | null>) => ({ account: payload }),
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsSignedIn: ({ account }) => account !== null && account.email !== null,
    selectIsPremium: ({ account }, now: number) =>
      account !== null && account.plan !== 'free' && (account.planExpiresAt ?? Infinity) > now,
  },
});

export const { accountReceived, lastBackupTimeChanged, accountRestored } = accountSlice.actions;
export const { selectAccount, selectIsSignedIn, selectIsPremium } = accountSlice.selectors;

/** The stored account has a different `userId` than before. */
export const sessionChanged = createAction('account/sessionChanged');

export const accountBinding = persistValue({
  name: 'account',
  schema: accountSchema.nullable(),
  select: selectAccount,
  restore: accountRestored,
});
