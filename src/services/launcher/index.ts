export interface HomeRoleService {
  /** Resolves to whether Nimbo is the default home app. */
  checkHomeRole: () => Promise<boolean>;
  /** Shows the system's chooser and resolves to whether Nimbo is the default home app afterwards. */
  requestHomeRole: () => Promise<boolean>;
  openHomeSettings: () => Promise<void>;
}

export interface AppManagerService {
  openAppInfo: (appId: string) => Promise<void>;
  /** Shows the system's confirmation. */
  requestUninstall: (appId: string) => Promise<void>;
  /** Package names of the default phone, messaging, browser and camera apps, where there is one. */
  listDefaultPackages: () => Promise<string[]>;
}

export interface AppShortcut {
  appId: string;
  shortcutId: string;
  label: string;
  /** URI of a cached image file, or an empty string. */
  iconUri: string;
}

/** Android gives shortcuts only to the default home app. For any other, the lists are empty. */
export interface ShortcutService {
  /** Manifest shortcuts, then dynamic ones, each by rank. */
  listShortcuts: (appId: string) => Promise<AppShortcut[]>;
  launchShortcut: (appId: string, shortcutId: string) => Promise<void>;
  /** A pinned shortcut stays launchable after its app stops publishing it. */
  setShortcutPinned: (appId: string, shortcutId: string, isPinned: boolean) => Promise<void>;
  /** The durable queue of other apps' pin requests that the user has accepted. */
  listPendingShortcuts: () => Promise<AppShortcut[]>;
  removePendingShortcut: (appId: string, shortcutId: string) => Promise<void>;
}

/** A change of the paused state is reported by `AppService.onAppsChange`. */
export interface WorkProfileService {
  checkPaused: () => Promise<boolean>;
  /** Rejects unless Nimbo is the default home app. */
  setPaused: (isPaused: boolean) => Promise<void>;
}

export interface IconPack {
  packageName: string;
  label: string;
  iconUri: string;
}

export interface IconPackService {
  listIconPacks: () => Promise<IconPack[]>;
  /** Renders the pack's icons for the installed apps to files. The list is empty when the pack is not installed. */
  loadPackIcons: (packageName: string) => Promise<{ appId: string; iconUri: string }[]>;
}

/** The content of the `licenses.json` asset. */
export interface LicenseNotices {
  packages: { name: string; license: string; textIndex: number }[];
  texts: string[];
}

export interface LauncherServices {
  licenses: { readLicenses: () => Promise<LicenseNotices> };
  homeRole: HomeRoleService;
  appManager: AppManagerService;
  shortcuts: ShortcutService;
  workProfile: WorkProfileService;
  iconPacks: IconPackService;
}
