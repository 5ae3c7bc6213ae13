import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface SnapshotRecord {
  text: string;
  packageName: string;
  capturedAt: number;
  expiresAt: number;
}

export interface Spec extends TurboModule {
  performGlobalAction: (action: string) => Promise<boolean>;
  setCaptureEnabled: (isEnabled: boolean) => void;
  getSnapshot: () => Promise<SnapshotRecord | null>;
  readonly onServiceStop: CodegenTypes.EventEmitter<void>;
}

export const NativeScreenAccess = TurboModuleRegistry.getEnforcing<Spec>('NimboScreenAccess');
