import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface LaunchableActivity {
  id: string;
  packageName: string;
  label: string;
  profile: 'personal' | 'work';
  /** Empty when the icon cannot be rendered or stored. */
  iconUri: string;
  isSystemApp: boolean;
}

export interface PackageChange {
  removedPackage: { packageName: string; profile: 'personal' | 'work' } | null;
}

export interface Spec extends TurboModule {
  listApps: () => Promise<LaunchableActivity[]>;
  launchApp: (appId: string) => Promise<void>;
  readonly onAppsChange: CodegenTypes.EventEmitter<PackageChange>;
}

export const NativeApps = TurboModuleRegistry.getEnforcing<Spec>('NimboApps');
