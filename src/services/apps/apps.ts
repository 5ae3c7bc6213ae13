import type { Subscribe } from '../subscription';

export type AppProfile = 'personal' | 'work';

export interface InstalledApp {
  /** `<package name>/<activity class>#<profile serial number>`. */
  id: string;
  packageName: string;
  label: string;
  profile: AppProfile;
  /** URI of a cached image file. It changes when the icon does. */
  iconUri: string;
  isSystemApp: boolean;
}

export interface AppsChange {
  /** Set only by an uninstall, never by an update, a paused profile or an unmounted volume. */
  removedPackage: { packageName: string; profile: AppProfile } | null;
}

export interface AppService {
  /** Launchable activities of every profile. */
  listApps: () => Promise<InstalledApp[]>;
  /** Rejects when the app cannot be started. */
  launchApp: (appId: string) => Promise<void>;
  onAppsChange: Subscribe<AppsChange>;
}
