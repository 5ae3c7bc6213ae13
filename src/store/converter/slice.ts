import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';

const unitPairSchema = z.object({ from: z.string(), to: z.string() });
/** Unit ids or ISO 4217 codes. */
export type UnitPair = z.infer<typeof unitPairSchema>;

const converterSchema = z.object({
  /** The id of a unit category, or `currency`. */
  categoryId: z.string(),
  pairsByCategory: z.record(z.string(), unitPairSchema),
});
type ConverterState = z.infer<typeof converterSchema>;

const initialState: ConverterState = { categoryId: 'length', pairsByCategory: {} };

export const converterSlice = createSlice({
  name: 'converter',
  initialState,
  reducers: {
    converterCategorySelected(state, { payload }: PayloadAction<string>) {
      state.categoryId = payload;
    },
    converterPairSelected(state, { payload }: PayloadAction<UnitPair>) {
      state.pairsByCategory[state.categoryId] = payload;
    },
    converterRestored: (_state, { payload }: PayloadAction<ConverterState>) => payload,
  },
  selectors: {
    selectConverter: state => state,
    selectConverterCategoryId: state => state.categoryId,
    /** `undefined` until the user changes the category's default pair. */
    selectConverterPair: (state): UnitPair | undefined => state.pairsByCategory[state.categoryId],
  },
});

export const { converterCategorySelected, converterPairSelected } = converterSlice.actions;
export const { selectConverterCategoryId, selectConverterPair } = converterSlice.selectors;

export const converterBinding = persistValue({
  name: 'converter',
  schema: converterSchema,
  select: converterSlice.selectors.selectConverter,
  restore: converterSlice.actions.converterRestored,
});
