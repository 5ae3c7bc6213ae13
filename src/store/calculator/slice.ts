import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

const MAX_HISTORY_LENGTH = 200;

const historyEntrySchema = z.object({
  /** `expression` and `result` are as they were displayed, and `value` is a decimal string. */
  expression: z.string(),
  result: z.string(),
  value: z.string(),
  createdAt: z.number(),
});
export type CalculatorHistoryEntry = z.infer<typeof historyEntrySchema>;

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: [] as CalculatorHistoryEntry[],
  reducers: {
    calculationRecorded(state, action: PayloadAction<Omit<CalculatorHistoryEntry, 'createdAt'>>) {
      state.unshift({ ...action.payload, createdAt: getActionTimestamp(action) });
      state.splice(MAX_HISTORY_LENGTH);
    },
    calculatorHistoryCleared: () => [],
    /** Appends older entries. */
    calculatorHistoryRestored: (state, { payload }: PayloadAction<CalculatorHistoryEntry[]>) =>
      state.length === 0 ? payload : [...state, ...payload].slice(0, MAX_HISTORY_LENGTH),
  },
  selectors: {
    /** Newest first. */
    selectCalculatorHistory: state => state,
  },
});

export const { calculationRecorded, calculatorHistoryCleared, calculatorHistoryRestored } = calculatorSlice.actions;
export const { selectCalculatorHistory } = calculatorSlice.selectors;

export const calculatorHistoryBinding = persistValue({
  name: 'calculatorHistory',
  schema: z.array(historyEntrySchema),
  select: selectCalculatorHistory,
  restore: calculatorHistoryRestored,
});
