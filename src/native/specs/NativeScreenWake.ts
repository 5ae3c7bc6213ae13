import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setKeepScreenOn: (keepsScreenOn: boolean) => void;
}

export const NativeScreenWake = TurboModuleRegistry.getEnforcing<Spec>('NimboScreenWake');
