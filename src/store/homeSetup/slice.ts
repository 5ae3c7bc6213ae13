import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';
import type { StoreModule } from '../types';

export const ONBOARDING_STEPS = ['language', 'homeRole', 'permissions'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface HomeSetupState {
  /** Persisted because Android can end the process when the home role or a permission changes. */
  onboardingStep: OnboardingStep;
  /** `null` until the first check. */
  isHomeRoleHeld: boolean | null;
  /** Not part of the layout, whose `updatedAt` decides between this phone and a backup. */
  isDockSuggestionDismissed: boolean;
}

const initialState: HomeSetupState = {
  onboardingStep: 'language',
  isHomeRoleHeld: null,
  isDockSuggestionDismissed: false,
};

const homeSetupSlice = createSlice({
  name: 'homeSetup',
  initialState,
  reducers: {
    homeRoleChecked(state, { payload }: PayloadAction<boolean>) {
      const isGranted = payload && state.isHomeRoleHeld === false;
      if (isGranted && state.onboardingStep === 'homeRole') state.onboardingStep = 'permissions';
      state.isHomeRoleHeld = payload;
    },
    onboardingStepOpened(state, { payload }: PayloadAction<OnboardingStep>) {
      state.onboardingStep = payload;
    },
    dockSuggestionDismissed(state, { payload }: PayloadAction<boolean>) {
      state.isDockSuggestionDismissed = payload;
    },
  },
  selectors: {
    selectOnboardingStep: state => state.onboardingStep,
    selectIsHomeRoleHeld: state => state.isHomeRoleHeld,
    selectIsDockSuggestionDismissed: state => state.isDockSuggestionDismissed,
  },
});

export const { homeRoleChecked, onboardingStepOpened, dockSuggestionDismissed } = homeSetupSlice.actions;
export const { selectOnboardingStep, selectIsHomeRoleHeld, selectIsDockSuggestionDismissed } = homeSetupSlice.selectors;

export const homeSetupModule: StoreModule = {
  slice: homeSetupSlice,
  persistence: [
    persistValue({
      name: 'onboardingStep',
      schema: z.enum(ONBOARDING_STEPS),
      select: selectOnboardingStep,
      restore: onboardingStepOpened,
      loadsAtStartup: true,
    }),
    persistValue({
      name: 'isDockSuggestionDismissed',
      schema: z.boolean(),
      select: selectIsDockSuggestionDismissed,
      restore: dockSuggestionDismissed,
      loadsAtStartup: true,
    }),
  ],
};
