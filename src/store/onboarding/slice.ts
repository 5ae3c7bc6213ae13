import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';
import type { StoreModule } from '../types';

const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isComplete: false },
  reducers: {
    onboardingCompleted: () => ({ isComplete: true }),
    onboardingRestored: (_state, { payload }: PayloadAction<boolean>) => ({ isComplete: payload }),
  },
  selectors: { selectIsOnboardingComplete: state => state.isComplete },
});

export const { onboardingCompleted } = onboardingSlice.actions;
export const { selectIsOnboardingComplete } = onboardingSlice.selectors;

export const onboardingModule: StoreModule = {
  slice: onboardingSlice,
  persistence: [
    persistValue({
      name: 'isOnboardingComplete',
      schema: z.boolean(),
      select: selectIsOnboardingComplete,
      restore: onboardingSlice.actions.onboardingRestored,
      loadsAtStartup: true,
    }),
  ],
};
