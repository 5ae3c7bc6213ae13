import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  createChannels: () => Promise<void>;
  stopSound: () => Promise<void>;
  saveRingTimes: (timestamps: number[]) => Promise<void>;
}

export const NativeAlerts = TurboModuleRegistry.getEnforcing<Spec>('NimboAlerts');
