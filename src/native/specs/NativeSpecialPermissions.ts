import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `permission` is a `SpecialPermission`. */
export interface Spec extends TurboModule {
  checkPermission: (permission: string) => Promise<boolean>;
  openPermissionSettings: (permission: string) => Promise<void>;
}

export const NativeSpecialPermissions = TurboModuleRegistry.getEnforcing<Spec>('NimboSpecialPermissions');
