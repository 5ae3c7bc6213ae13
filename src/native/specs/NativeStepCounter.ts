import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface StepReading {
  totalSteps: number;
  bootCount: number;
  timestamp: number;
  uptimeMs: number;
  lastStepUptimeMs: number;
}

export interface Spec extends TurboModule {
  checkSensor: () => Promise<boolean>;
  startCounting: () => Promise<void>;
  readSamples: () => Promise<StepReading[]>;
  readonly onSample: CodegenTypes.EventEmitter<StepReading>;
}

export const NativeStepCounter = TurboModuleRegistry.getEnforcing<Spec>('NimboStepCounter');
