import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  openAppInfo: (appId: string) => Promise<void>;
  requestUninstall: (appId: string) => Promise<void>;
  listDefaultPackages: () => Promise<string[]>;
}

export const NativeAppManager = TurboModuleRegistry.getEnforcing<Spec>('NimboAppManager');
