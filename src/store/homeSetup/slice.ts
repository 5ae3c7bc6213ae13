import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistValue } from '../persistence/bindings';
import type { StoreModule } from '../types';

interface HomeSetupState {
  /** `null` until the first check. */
  isHomeRoleHeld: boolean | null;
  /** Not part of the layout, whose `updatedAt` decides between this phone and a backup. */
  isDockSuggestionDismissed: boolean;
}

const initialState: HomeSetupState = { isHomeRoleHeld: null, isDockSuggestionDismissed: false };

const homeSetupSlice = createSlice({
  name: 'homeSetup',
  initialState,
  reducers: {
    homeRoleChecked(state, { payload }: PayloadAction<boolean>) {
      state.isHomeRoleHeld = payload;
    },
    dockSuggestionDismissed(state, { payload }: PayloadAction<boolean>) {
      state.isDockSuggestionDismissed = payload;
    },
  },
  selectors: {
    selectIsHomeRoleHeld: state => state.isHomeRoleHeld,
    selectIsDockSuggestionDismissed: state => state.isDockSuggestionDismissed,
  },
});

export const { homeRoleChecked, dockSuggestionDismissed } = homeSetupSlice.actions;
export const { selectIsHomeRoleHeld, selectIsDockSuggestionDismissed } = homeSetupSlice.selectors;

export const homeSetupModule: StoreModule = {
  slice: homeSetupSlice,
  persistence: [
    persistValue({
      name: 'isDockSuggestionDismissed',
      schema: z.boolean(),
      select: selectIsDockSuggestionDismissed,
      restore: dockSuggestionDismissed,
      loadsAtStartup: true,
    }),
  ],
};
