import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { languageSchema } from '../../../contracts/language';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

const settingsSchema = z.object({
  language: languageSchema,
  theme: z.enum(['system', 'light', 'dark']),
  readAloud: z.boolean(),
  readScreen: z.boolean(),
  announceMessages: z.boolean(),
  batterySaver: z.boolean(),
  /** `null` selects the best installed voice of the language. */
  voiceId: z.string().nullable(),
  updatedAt: z.number(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  language: 'en',
  theme: 'system',
  readAloud: true,
  readScreen: false,
  announceMessages: false,
  batterySaver: false,
  voiceId: null,
  updatedAt: 0,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    systemLanguageDetected(state, { payload: languageCode }: PayloadAction<string>) {
      state.language = languageCode === 'es' ? 'es' : 'en';
    },
    settingsChanged(state, action: PayloadAction<Partial<Omit<Settings, 'updatedAt'>>>) {
      // A voice speaks one language.
      if ((action.payload.language ?? state.language) !== state.language) state.voiceId = null;
      Object.assign(state, action.payload, { updatedAt: getActionTimestamp(action) });
    },
    settingsRestored: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  selectors: {
    selectSettings: state => state,
    selectLanguage: state => state.language,
    selectThemePreference: state => state.theme,
    selectIsBatterySaverOn: state => state.batterySaver,
  },
});

export const { systemLanguageDetected, settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage, selectThemePreference, selectIsBatterySaverOn } =
  settingsSlice.selectors;

export const settingsModule: StoreModule = {
  slice: settingsSlice,
  persistence: [
    persistValue({
      name: 'settings',
      schema: settingsSchema,
      select: selectSettings,
      restore: settingsSlice.actions.settingsRestored,
      loadsAtStartup: true,
      isBackedUp: true,
    }),
  ],
};
