import { getPackageName } from '../../../src/domain/layout/appIds';
import type { AppShortcut, ShortcutService } from '../../../src/services/launcher';
import { SAMPLE_SHORTCUTS } from '../../samples/launcher';
import type { BaseFakes } from '../base';
import { convertToAsync, type FakeState } from '../device';

export interface FakeShortcuts extends ShortcutService {
  /** Acts as another app whose pin request the user accepts before returning to Nimbo. */
  acceptPinRequest: (shortcut: AppShortcut) => void;
}

export function createFakeShortcuts(
  { device, system, windows }: BaseFakes,
  isHomeRoleHeld: FakeState<boolean>,
): FakeShortcuts {
  const pendingShortcuts = device.createDurableState<AppShortcut[]>('pendingShortcuts', []);
  return {
    acceptPinRequest(shortcut) {
      windows.openExternalScreen({ title: shortcut.label });
      pendingShortcuts.set([...pendingShortcuts.get(), shortcut]);
      windows.pressBack();
    },
    listShortcuts: convertToAsync(appId =>
      SAMPLE_SHORTCUTS.filter(([packageName]) => isHomeRoleHeld.get() && packageName === getPackageName(appId)).map(
        ([, iconName, englishLabel, spanishLabel]) => ({
          appId,
          shortcutId: iconName,
          label: system.getLocale().languageCode === 'es' ? spanishLabel : englishLabel,
          iconUri: `/shortcut-icons/${iconName}.svg`,
        }),
      ),
    ),
    launchShortcut: convertToAsync((appId, shortcutId) => {
      if (!isHomeRoleHeld.get()) throw new Error('launchShortcut requires the home role');
      device.logCall('shortcuts.launchShortcut', { appId, shortcutId });
      windows.openExternalScreen({ title: 'App shortcut', iconUri: `/app-icons/${getPackageName(appId)}.svg` });
    }),
    setShortcutPinned: convertToAsync((appId, shortcutId, isPinned) =>
      device.logCall('shortcuts.setShortcutPinned', { appId, shortcutId, isPinned }),
    ),
    listPendingShortcuts: convertToAsync(pendingShortcuts.get),
    removePendingShortcut: convertToAsync((appId, shortcutId) =>
      pendingShortcuts.set(
        pendingShortcuts.get().filter(shortcut => shortcut.appId !== appId || shortcut.shortcutId !== shortcutId),
      ),
    ),
  };
}
