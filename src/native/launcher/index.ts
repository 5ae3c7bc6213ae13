import type { LauncherServices } from '../../services/launcher';
import { deferService } from '../deferService';
import { NativeAppManager } from '../specs/NativeAppManager';
import { NativeHomeRole } from '../specs/NativeHomeRole';
import { NativeIconPacks } from '../specs/NativeIconPacks';
import { NativeShortcuts } from '../specs/NativeShortcuts';
import { NativeWorkProfile } from '../specs/NativeWorkProfile';

export function createLauncherServices(): LauncherServices {
  return {
    licenses: deferService<LauncherServices['licenses']>(() => require('./licenses').licenses),
    homeRole: {
      checkHomeRole: () => NativeHomeRole.checkHomeRole(),
      requestHomeRole: () => NativeHomeRole.requestHomeRole(),
      openHomeSettings: () => NativeHomeRole.openHomeSettings(),
    },
    appManager: {
      openAppInfo: appId => NativeAppManager.openAppInfo(appId),
      requestUninstall: appId => NativeAppManager.requestUninstall(appId),
      listDefaultPackages: () => NativeAppManager.listDefaultPackages(),
    },
    shortcuts: {
      listShortcuts: appId => NativeShortcuts.listShortcuts(appId),
      launchShortcut: (appId, shortcutId) => NativeShortcuts.launchShortcut(appId, shortcutId),
      setShortcutPinned: (appId, shortcutId, isPinned) =>
        NativeShortcuts.setShortcutPinned(appId, shortcutId, isPinned),
      listPendingShortcuts: () => NativeShortcuts.listPendingShortcuts(),
      removePendingShortcut: (appId, shortcutId) => NativeShortcuts.removePendingShortcut(appId, shortcutId),
    },
    workProfile: {
      checkPaused: () => NativeWorkProfile.checkPaused(),
      setPaused: isPaused => NativeWorkProfile.setPaused(isPaused),
    },
    iconPacks: {
      listIconPacks: () => NativeIconPacks.listIconPacks(),
      loadPackIcons: packageName => NativeIconPacks.loadPackIcons(packageName),
    },
  };
}
