import type { AppProfile, AppsChange, AppService, InstalledApp } from '../../../src/services/apps/apps';
import { getSampleAppId, SAMPLE_APPS } from '../../samples/apps';
import type { CoreFakes } from '../core';
import { convertToAsync, createEmitter, type FakeState } from '../device';

export interface FakeApps extends AppService {
  /** Setting it emits a change without a removed package, as an install, an update or an unmount does. */
  installedApps: FakeState<InstalledApp[]>;
  uninstallPackage: (packageName: string, profile?: AppProfile) => void;
}

export interface AppFakes {
  apps: FakeApps;
}

export function createInstalledApp(packageName: string, label: string, profile: AppProfile = 'personal'): InstalledApp {
  return {
    id: getSampleAppId(packageName, profile),
    packageName,
    label,
    profile,
    iconUri: `/app-icons/${packageName}.svg`,
    isSystemApp: false,
  };
}

export function createAppFakes({ device, system, windows }: CoreFakes): AppFakes {
  const language = system.getLocale().languageCode === 'es' ? 'es' : 'en';
  const installedApps = device.createDurableState<InstalledApp[]>(
    'installedApps',
    SAMPLE_APPS.flatMap(({ packageName, labels, profiles, isSystemApp }) =>
      profiles.map(profile => ({ ...createInstalledApp(packageName, labels[language], profile), isSystemApp })),
    ),
  );
  const changes = createEmitter<AppsChange>();
  installedApps.subscribe(() => changes.emit({ removedPackage: null }));
  return {
    apps: {
      installedApps,
      uninstallPackage(packageName, profile = 'personal') {
        installedApps.set(
          installedApps.get().filter(app => app.packageName !== packageName || app.profile !== profile),
        );
        changes.emit({ removedPackage: { packageName, profile } });
      },
      listApps: convertToAsync(installedApps.get),
      launchApp: convertToAsync(appId => {
        const app = installedApps.get().find(({ id }) => id === appId);
        if (!app) throw new Error(`app ${appId} is not installed`);
        device.logCall('apps.launchApp', appId);
        windows.openExternalScreen({ title: app.label, iconUri: app.iconUri });
      }),
      onAppsChange: changes.subscribe,
    },
  };
}
