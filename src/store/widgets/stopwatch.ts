import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

const stopwatchSchema = z.object({
  /** `null` while stopped. */
  resumedAt: z.number().nullable(),
  /** The time that elapsed before `resumedAt`. */
  accumulatedMs: z.number(),
  /** `endMs` is the elapsed time at the end of the lap. */
  lastLap: z.object({ number: z.int(), durationMs: z.number(), endMs: z.number() }).nullable(),
});
export type Stopwatch = z.infer<typeof stopwatchSchema>;

const initialState: Stopwatch = { resumedAt: null, accumulatedMs: 0, lastLap: null };

export function getElapsedMs({ resumedAt, accumulatedMs }: Stopwatch, now: number): number {
  return accumulatedMs + Math.max(0, now - (resumedAt ?? now));
}

export const stopwatchSlice = createSlice({
  name: 'stopwatch',
  initialState,
  reducers: {
    stopwatchToggled(state, action: PayloadAction) {
      const now = getActionTimestamp(action);
      state.accumulatedMs = getElapsedMs(state, now);
      state.resumedAt = state.resumedAt === null ? now : null;
    },
    lapRecorded(state, action: PayloadAction) {
      const endMs = getElapsedMs(state, getActionTimestamp(action));
      const { number = 0, endMs: startMs = 0 } = state.lastLap ?? {};
      state.lastLap = { number: number + 1, durationMs: Math.max(0, endMs - startMs), endMs };
    },
    stopwatchReset: () => initialState,
    stopwatchRestored: (_state, { payload }: PayloadAction<Stopwatch>) => payload,
  },
  selectors: { selectStopwatch: state => state },
});

export const { stopwatchToggled, lapRecorded, stopwatchReset } = stopwatchSlice.actions;
export const { selectStopwatch } = stopwatchSlice.selectors;

export const stopwatchBinding = persistValue({
  name: 'stopwatch',
  schema: stopwatchSchema,
  select: selectStopwatch,
  restore: stopwatchSlice.actions.stopwatchRestored,
});
