import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface ShortcutDescription {
  appId: string;
  shortcutId: string;
  label: string;
  iconUri: string;
}

export interface Spec extends TurboModule {
  listShortcuts: (appId: string) => Promise<ShortcutDescription[]>;
  launchShortcut: (appId: string, shortcutId: string) => Promise<void>;
  setShortcutPinned: (appId: string, shortcutId: string, isPinned: boolean) => Promise<void>;
  listPendingShortcuts: () => Promise<ShortcutDescription[]>;
  removePendingShortcut: (appId: string, shortcutId: string) => Promise<void>;
}

export const NativeShortcuts = TurboModuleRegistry.getEnforcing<Spec>('NimboShortcuts');
