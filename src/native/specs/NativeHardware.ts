import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getProcessor: () => Promise<{ chipset: string; coreCount: number }>;
  getMemoryUsage: () => Promise<{ totalBytes: number; availableBytes: number }>;
  measureWorkload: (workloadId: string, durationMs: number) => Promise<number>;
}

export const NativeHardware = TurboModuleRegistry.getEnforcing<Spec>('NimboHardware');
