import type { Language } from '../../../contracts/language';
import type { SystemSettingsPage } from '../../services/core/system';

/** Slots of `settings.open`. With neither `systemPage` nor `route`, Nimbo's Settings screen is meant. */
export interface SettingsOpenSlots {
  systemPage?: SystemSettingsPage;
  route?: 'Backgrounds' | 'Premium';
  /** Set for "turn on Wi-Fi". Android lets only the user switch it, on `systemPage`. */
  isOn?: boolean;
}

/** Slots of `settings.set`. Exactly one of `setting`, `language`, `theme` and `homeMode` is set. */
export interface SettingsSetSlots {
  setting?: 'batterySaver' | 'readAloud' | 'announceMessages';
  /** The new value of `setting`. */
  isOn?: boolean;
  language?: Language;
  theme?: 'system' | 'light' | 'dark';
  homeMode?: 'orb' | 'orbit' | 'conversation' | 'wave' | 'minimal';
}
