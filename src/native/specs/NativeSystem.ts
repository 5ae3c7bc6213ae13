import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface BuildSettings {
  appVersion: string;
  backendUrl: string;
}

export interface SystemLocale {
  languageCode: string;
  /** Regions of the locale and the SIM card. Each may be empty or a numeric code such as `419`. */
  regionCandidates: string[];
  uses24HourClock: boolean;
}

export interface Spec extends TurboModule {
  getBuildSettings: () => BuildSettings;
  getLocale: () => SystemLocale;
  getTimeZone: () => string;
  /**
   * Makes `Date` use the current time zone. Returns `false` unless the engine is Hermes. It must run on the JavaScript
   * thread, which a `void` method does not.
   */
  resetTimeZoneCache: () => boolean;
  playHaptic: (effect: string) => void;
  readonly onClockChange: CodegenTypes.EventEmitter<void>;
}

export const NativeSystem = TurboModuleRegistry.getEnforcing<Spec>('NimboSystem');
