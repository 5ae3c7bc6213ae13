import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  checkPaused: () => Promise<boolean>;
  setPaused: (isPaused: boolean) => Promise<void>;
}

export const NativeWorkProfile = TurboModuleRegistry.getEnforcing<Spec>('NimboWorkProfile');
