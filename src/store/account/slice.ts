import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountSchema, type Account } from '../../../contracts/account';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../contracts/limits';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

interface AccountState {
  account: Account | null;
  /** The latest sign-in code that this session requested. */
  sentCode: { email: string; expiresAt: number } | null;
}

const initialState: AccountState = { account: null, sentCode: null };

/** The stored account has a different `userId` than before. */
export const sessionChanged = createAction('account/sessionChanged');

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** The server returned the account. */
    accountReceived: (state, { payload }: PayloadAction<Account>) => ({ ...state, account: payload }),
    codeSent(state, action: PayloadAction<string>) {
      const expiresAt = getActionTimestamp(action) + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
      state.sentCode = { email: action.payload, expiresAt };
    },
    lastBackupTimeChanged({ account }, { payload }: PayloadAction<number | null>) {
      if (account) account.lastBackupAt = payload;
    },
    accountRestored: (state, { payload }: PayloadAction<Account | null>) => ({ ...state, account: payload }),
  },
  extraReducers: builder => builder.addCase(sessionChanged, state => ({ ...state, sentCode: null })),
  selectors: {
    selectCodeRecipient: ({ sentCode }, now: number) => (sentCode && sentCode.expiresAt > now ? sentCode.email : null),
    /** The plan that the server last reported, whatever the phone's clock says about its expiry. */
    selectPlan: state => state.account?.plan ?? 'free',
    selectAccount: state => state.account,
    selectIsSignedIn: ({ account }) => account !== null && account.email !== null,
    selectIsPremium: ({ account }, now: number) =>
      account !== null && account.plan !== 'free' && (account.planExpiresAt ?? Infinity) > now,
  },
});

export const { accountReceived, codeSent, lastBackupTimeChanged } = accountSlice.actions;
export const { selectCodeRecipient, selectPlan, selectAccount, selectIsSignedIn, selectIsPremium } =
  accountSlice.selectors;

export const accountBinding = persistValue({
  name: 'account',
  schema: accountSchema.nullable(),
  select: selectAccount,
  restore: accountSlice.actions.accountRestored,
});
