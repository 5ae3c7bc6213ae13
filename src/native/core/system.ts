import { Linking } from 'react-native';
import type { SystemService, SystemSettingsPage } from '../../services/core/system';
import { NativeSystem } from '../specs/NativeSystem';
import { toDeviceLocale } from './deviceLocale';

const SETTINGS_ACTIONS: Record<SystemSettingsPage, string> = {
  airplaneMode: 'android.settings.AIRPLANE_MODE_SETTINGS',
  battery: 'android.intent.action.POWER_USAGE_SUMMARY',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  display: 'android.settings.DISPLAY_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  main: 'android.settings.SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
  speechInput: 'android.settings.VOICE_INPUT_SETTINGS',
  speechOutput: 'com.android.settings.TTS_SETTINGS',
  storage: 'android.settings.INTERNAL_STORAGE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

export function createSystemService(appVersion: string, loadSharing: () => typeof import('./sharing')): SystemService {
  return {
    appVersion,
    getLocale: () => toDeviceLocale(NativeSystem.getLocale()),
    copyText: text => loadSharing().copyText(text),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    // Manufacturers may omit any settings page except the main one.
    openSettingsPage: page =>
      Linking.sendIntent(SETTINGS_ACTIONS[page]).catch(() => Linking.sendIntent(SETTINGS_ACTIONS.main)),
    shareText: text => loadSharing().shareText(text),
    shareFiles: paths => loadSharing().shareFiles(paths),
    playHaptic: effect => NativeSystem.playHaptic(effect),
  };
}
