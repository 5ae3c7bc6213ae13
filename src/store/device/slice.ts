import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from '../../services/core/system';

export const HOME_WINDOW_ID = 'home';

interface DeviceState {
  isOnline: boolean;
  activeWindowId: string | null;
  /** The active window, or the one that was active last. */
  foregroundWindowId: string;
  locale: DeviceLocale;
  timeZone: string;
}

const initialState: DeviceState = {
  isOnline: true,
  activeWindowId: null,
  foregroundWindowId: HOME_WINDOW_ID,
  locale: { languageCode: 'en', region: 'US', uses24HourClock: false },
  timeZone: 'UTC',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    activeWindowChanged(state, { payload }: PayloadAction<string | null>) {
      state.activeWindowId = payload;
      state.foregroundWindowId = payload ?? state.foregroundWindowId;
    },
    localeRead(state, { payload }: PayloadAction<{ locale: DeviceLocale; timeZone: string }>) {
      Object.assign(state.locale, payload.locale);
      state.timeZone = payload.timeZone;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectActiveWindowId: state => state.activeWindowId,
    selectForegroundWindowId: state => state.foregroundWindowId,
    selectDeviceLocale: state => state.locale,
    selectTimeZone: state => state.timeZone,
  },
});

export const { connectivityChanged, activeWindowChanged, localeRead } = deviceSlice.actions;
export const { selectIsOnline, selectActiveWindowId, selectForegroundWindowId, selectDeviceLocale, selectTimeZone } =
  deviceSlice.selectors;

/** A window came to the foreground. Timeouts do not fire in the background, so deadlines are checked on this action. */
export const appResumed = createAction('device/appResumed');
/** The system time or time zone was changed. */
export const clockChanged = createAction('device/clockChanged');
export const homePressed = createAction('device/homePressed');
