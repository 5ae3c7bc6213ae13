export interface DeviceLocale {
  /** ISO 639-1 code of the system language. */
  languageCode: string;
  /** ISO 3166-1 alpha-2 code. */
  region: string;
  uses24HourClock: boolean;
}

export type SystemSettingsPage =
  | 'airplaneMode'
  | 'battery'
  | 'bluetooth'
  | 'display'
  | 'location'
  | 'main'
  | 'sound'
  | 'speechInput'
  | 'speechOutput'
  | 'storage'
  | 'wifi';

export interface SystemService {
  appVersion: string;
  getLocale: () => DeviceLocale;
  copyText: (text: string) => void;
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettingsPage: (page: SystemSettingsPage) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** `paths` are absolute. */
  shareFiles: (paths: string[]) => Promise<void>;
  playHaptic: (effect: 'tick' | 'press') => void;
}

export interface LoggerService {
  /** Logs `operation` with the name and stack frames of `error`. The message is omitted: it can hold user text. */
  logError: (operation: string, error: unknown) => void;
}
