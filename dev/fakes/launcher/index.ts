import type {
  AppManagerService,
  IconPackService,
  LauncherServices,
  LicenseNotices,
  WorkProfileService,
} from '../../../src/services/launcher';
import { SAMPLE_APPS } from '../../samples/apps';
import { SAMPLE_DEFAULT_PACKAGES, SAMPLE_ICON_PACKS } from '../../samples/launcher';
import { requestActivityResult } from '../activities';
import type { BaseFakes } from '../base';
import { convertToAsync, type FakeState } from '../device';
import { createFakeHomeRole, type FakeHomeRole } from './homeRole';
import { createFakeShortcuts, type FakeShortcuts } from './shortcuts';

export interface LauncherFakes extends LauncherServices {
  homeRole: FakeHomeRole;
  shortcuts: FakeShortcuts;
}

function createFakeAppManager({ apps, device, windows }: BaseFakes): AppManagerService {
  return {
    openAppInfo: convertToAsync(appId => {
      const { label, iconUri } = apps.resolveApp(appId);
      device.logCall('appManager.openAppInfo', appId);
      windows.openExternalScreen({ title: 'App info', text: label, iconUri });
    }),
    requestUninstall: convertToAsync(appId => {
      const { packageName, profile } = apps.resolveApp(appId);
      device.logCall('appManager.requestUninstall', appId);
      void requestActivityResult(windows, 'Uninstall', () => apps.uninstallPackage(packageName, profile));
    }),
    listDefaultPackages: convertToAsync(() => SAMPLE_DEFAULT_PACKAGES),
  };
}

function createFakeWorkProfile({ apps, device }: BaseFakes, isHomeRoleHeld: FakeState<boolean>): WorkProfileService {
  return {
    checkPaused: convertToAsync(apps.isWorkProfilePaused.get),
    setPaused: convertToAsync(isPaused => {
      if (!isHomeRoleHeld.get()) throw new Error('setPaused requires the home role');
      device.logCall('workProfile.setPaused', isPaused);
      apps.isWorkProfilePaused.set(isPaused);
    }),
  };
}

function createFakeIconPacks({ apps }: BaseFakes): IconPackService {
  const getIconUri = (packName: string, packageName: string): string => `/icon-packs/${packName}/${packageName}.svg`;
  return {
    listIconPacks: convertToAsync(() =>
      SAMPLE_ICON_PACKS.map(pack => ({ ...pack, iconUri: getIconUri(pack.packageName, 'org.example.music') })),
    ),
    loadPackIcons: convertToAsync(packName =>
      (SAMPLE_ICON_PACKS.some(pack => pack.packageName === packName) ? apps.installedApps.get() : [])
        .filter(app => SAMPLE_APPS.some(({ packageName }) => packageName === app.packageName))
        .map(app => ({ appId: app.id, iconUri: getIconUri(packName, app.packageName) })),
    ),
  };
}

export function createLauncherFakes(base: BaseFakes): LauncherFakes {
  const homeRole = createFakeHomeRole(base);
  return {
    homeRole,
    // The development server serves the Android assets.
    licenses: { readLicenses: async () => (await (await fetch('/licenses.json')).json()) as LicenseNotices },
    appManager: createFakeAppManager(base),
    shortcuts: createFakeShortcuts(base, homeRole.isHeld),
    workProfile: createFakeWorkProfile(base, homeRole.isHeld),
    iconPacks: createFakeIconPacks(base),
  };
}
