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
  { apps, device, system, windows }: BaseFakes,
  isHomeRoleHeld: FakeState<boolean>,
): FakeShortcuts {
  const pendingShortcuts = device.createDurableState<AppShortcut[]>('pendingShortcuts', []);
  const listOtherPendingShortcuts = (appId: string, shortcutId: string): AppShortcut[] =>
    pendingShortcuts.get().filter(shortcut => shortcut.appId !== appId || shortcut.shortcutId !== shortcutId);
  const hasAccess = (appId: string): boolean =>
    isHomeRoleHeld.get() && !(apps.resolveApp(appId).profile === 'work' && apps.isWorkProfilePaused.get());

  function assertAccess(appId: string): void {
    if (!hasAccess(appId)) throw new Error(`the shortcuts of ${appId} require the home role and a running profile`);
  }

  return {
    acceptPinRequest(shortcut) {
      // Only the default home app receives pin requests.
      isHomeRoleHeld.set(true);
      windows.openExternalScreen({ title: shortcut.label });
      pendingShortcuts.set([...listOtherPendingShortcuts(shortcut.appId, shortcut.shortcutId), shortcut]);
      windows.pressBack();
    },
    listShortcuts: convertToAsync(appId =>
      SAMPLE_SHORTCUTS.filter(([packageName]) => hasAccess(appId) && packageName === getPackageName(appId)).map(
        ([, iconName, englishLabel, spanishLabel]) => ({
          appId,
          shortcutId: iconName,
          label: system.getLocale().languageCode === 'es' ? spanishLabel : englishLabel,
          iconUri: `/shortcut-icons/${iconName}.svg`,
        }),
      ),
    ),
    launchShortcut: convertToAsync((appId, shortcutId) => {
      assertAccess(appId);
      device.logCall('shortcuts.launchShortcut', { appId, shortcutId });
      windows.openExternalScreen({ title: 'App shortcut', iconUri: `/app-icons/${getPackageName(appId)}.svg` });
    }),
    setShortcutPinned: convertToAsync((appId, shortcutId, isPinned) => {
      if (!isPinned && !isHomeRoleHeld.get()) return;
      assertAccess(appId);
      device.logCall('shortcuts.setShortcutPinned', { appId, shortcutId, isPinned });
    }),
    listPendingShortcuts: convertToAsync(pendingShortcuts.get),
    removePendingShortcut: convertToAsync((appId, shortcutId) =>
      pendingShortcuts.set(listOtherPendingShortcuts(appId, shortcutId)),
    ),
  };
}
