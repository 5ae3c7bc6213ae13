import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  checkHomeRole: () => Promise<boolean>;
  requestHomeRole: () => Promise<boolean>;
  openHomeSettings: () => Promise<void>;
}

export const NativeHomeRole = TurboModuleRegistry.getEnforcing<Spec>('NimboHomeRole');
