import type { AppProfile, InstalledApp } from '../../services/apps/apps';

export type AppResolver = (appId: string) => InstalledApp | undefined;

export interface RemovedPackage {
  packageName: string;
  profile: AppProfile;
  personalSerialNumber: string;
}

export function getPackageName(appId: string): string {
  return appId.split('/', 1)[0]!;
}

function getSerialNumber(appId: string): string {
  return appId.slice(appId.lastIndexOf('#') + 1);
}

/** The personal profile's serial number is 0 only for the phone's first user. */
export function getPersonalSerialNumber(apps: readonly InstalledApp[]): string {
  return getSerialNumber(apps.find(app => app.profile === 'personal')?.id ?? '#0');
}

function getProfile(appId: string, personalSerialNumber: string): AppProfile {
  return getSerialNumber(appId) === personalSerialNumber ? 'personal' : 'work';
}

export function isAppOfPackage(appId: string, { packageName, profile, personalSerialNumber }: RemovedPackage): boolean {
  return getPackageName(appId) === packageName && getProfile(appId, personalSerialNumber) === profile;
}

/**
 * Returns a lookup for stored app ids. It falls back to the package and profile type, because an app changes its icon
 * by switching to another activity, and a work profile has another serial number on a new phone.
 */
export function createAppResolver(apps: readonly InstalledApp[]): AppResolver {
  const personalSerialNumber = getPersonalSerialNumber(apps);
  const appsById = new Map(apps.map(app => [app.id, app]));
  const appsByPackage = new Map(apps.toReversed().map(app => [`${app.packageName} ${app.profile}`, app]));
  return appId =>
    appsById.get(appId) ?? appsByPackage.get(`${getPackageName(appId)} ${getProfile(appId, personalSerialNumber)}`);
}

/** Returns the installed apps of `appIds`, each once. */
export function resolveApps(appIds: readonly string[], resolveApp: AppResolver): InstalledApp[] {
  return [...new Set(appIds.flatMap(appId => resolveApp(appId) ?? []))];
}
