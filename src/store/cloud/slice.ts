import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';
import * as z from 'zod';
import { FREE_DAILY_TURN_LIMIT } from '../../../contracts/limits';
import { accountReceived, selectIsPremium } from '../account/slice';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

const quotaSchema = z.object({ date: z.string(), aiTurnsUsed: z.int() });
type Quota = z.infer<typeof quotaSchema>;

const initialState: Quota = { date: '', aiTurnsUsed: 0 };

function formatLocalDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}

function reduceQuotaReport(_state: Quota, action: PayloadAction<{ remainingTurnCount: number | null }>): Quota {
  const { remainingTurnCount } = action.payload;
  return {
    date: formatLocalDate(getActionTimestamp(action)),
    aiTurnsUsed: remainingTurnCount === null ? 0 : FREE_DAILY_TURN_LIMIT - remainingTurnCount,
  };
}

/** The server counts turns. This copy lets the phone show the count and skip a request that would be refused. */
const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    quotaReported: reduceQuotaReport,
    quotaRestored: (_state, { payload }: PayloadAction<Quota>) => payload,
  },
  extraReducers: builder => builder.addCase(accountReceived, reduceQuotaReport),
});

export const { quotaReported } = quotaSlice.actions;

/** Returns `null` for a premium account. */
export function selectRemainingTurnCount(
  state: { quota: Quota } & Parameters<typeof selectIsPremium>[0],
  now: number,
): number | null {
  if (selectIsPremium(state, now)) return null;
  return FREE_DAILY_TURN_LIMIT - (state.quota.date === formatLocalDate(now) ? state.quota.aiTurnsUsed : 0);
}

export const quotaBinding = persistValue({
  name: 'quota',
  schema: quotaSchema,
  select: (state: { quota: Quota }) => state.quota,
  restore: quotaSlice.actions.quotaRestored,
});

export const quotaModule: StoreModule = { slice: quotaSlice, persistence: [quotaBinding] };
