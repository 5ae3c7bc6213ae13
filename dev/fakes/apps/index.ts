import type { AppProfile, AppsChange, AppService, InstalledApp } from '../../../src/services/apps/apps';
import { getSampleAppId, SAMPLE_APPS } from '../../samples/apps';
import type { CoreFakes } from '../core';
import { convertToAsync, createEmitter, type FakeState } from '../device';

export interface FakeApps extends AppService {
  /** Setting it emits a change without a removed package, as an install, an update or an unmount does. */
  installedApps: FakeState<InstalledApp[]>;
  /** A paused profile's apps are listed, but its shortcuts and widget providers are not. */
  isWorkProfilePaused: FakeState<boolean>;
  /** Falls back to another activity of the package and profile, and throws if there is none. */
  resolveApp: (appId: string) => InstalledApp;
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
  const isWorkProfilePaused = device.createDurableState('isWorkProfilePaused', false);
  const changes = createEmitter<AppsChange>();
  let removedPackage: AppsChange['removedPackage'] = null;
  for (const state of [installedApps, isWorkProfilePaused]) state.subscribe(() => changes.emit({ removedPackage }));

  function resolveApp(appId: string): InstalledApp {
    const omitClassName = (id: string): string => id.replace(/\/.*#/, '#');
    const candidates = installedApps.get().filter(({ id }) => omitClassName(id) === omitClassName(appId));
    const app = candidates.find(({ id }) => id === appId) ?? candidates[0];
    if (!app) throw new Error(`app ${appId} is not installed`);
    return app;
  }

  return {
    apps: {
      installedApps,
      isWorkProfilePaused,
      resolveApp,
      uninstallPackage(packageName, profile = 'personal') {
        removedPackage = { packageName, profile };
        installedApps.set(
          installedApps.get().filter(app => app.packageName !== packageName || app.profile !== profile),
        );
        removedPackage = null;
      },
      listApps: convertToAsync(installedApps.get),
      launchApp: convertToAsync(appId => {
        const app = resolveApp(appId);
        device.logCall('apps.launchApp', appId);
        windows.openExternalScreen({ title: app.label, iconUri: app.iconUri });
      }),
      onAppsChange: changes.subscribe,
    },
  };
}
