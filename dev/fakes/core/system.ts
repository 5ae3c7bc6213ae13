import { version } from '../../../package.json';
import type { DeviceLocale, LoggerService, SystemService } from '../../../src/services/core/system';
import { convertToAsync, createState, type FakeDevice, type FakeState } from '../device';
import type { FakeWindows } from './windows';

export const SAMPLE_LOCALES = {
  en: { languageCode: 'en', region: 'US', uses24HourClock: false },
  es: { languageCode: 'es', region: 'ES', uses24HourClock: true },
} satisfies Record<string, DeviceLocale>;

export interface FakeSystem extends SystemService {
  locale: FakeState<DeviceLocale>;
}

export interface FakeLogger extends LoggerService {
  entries: FakeState<{ operation: string; error: unknown }[]>;
}

export function createFakeSystem(device: FakeDevice, windows: FakeWindows, initialLocale: DeviceLocale): FakeSystem {
  const locale = device.createDurableState('locale', initialLocale);

  function openOtherApp(callName: string, title: string, detail: string | string[]): void {
    device.logCall(callName, detail);
    windows.openExternalScreen({ title, text: [detail].flat().join('\n') });
  }

  return {
    locale,
    appVersion: version,
    getLocale: locale.get,
    copyText: text => device.logCall('system.copyText', text),
    openUrl: convertToAsync(url => openOtherApp('system.openUrl', 'Link', url)),
    openSettingsPage: convertToAsync(page => openOtherApp('system.openSettingsPage', 'Settings', page)),
    shareText: convertToAsync(text => openOtherApp('system.shareText', 'Share', text)),
    shareFiles: convertToAsync(paths => openOtherApp('system.shareFiles', 'Share', paths)),
    playHaptic: effect => device.logCall('system.playHaptic', effect),
  };
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = createState<{ operation: string; error: unknown }[]>([]);
  return { entries, logError: (operation, error) => entries.set([...entries.get(), { operation, error }]) };
}
