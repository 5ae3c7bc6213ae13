import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface ActiveWindowChange {
  windowId: string | null;
}

export interface Spec extends TurboModule {
  getActiveWindowId: () => string | null;
  closeWindow: (windowId: string) => void;
  readonly onActiveWindowChange: CodegenTypes.EventEmitter<ActiveWindowChange>;
  readonly onHomePress: CodegenTypes.EventEmitter<void>;
}

export const NativeWindowTracker = TurboModuleRegistry.getEnforcing<Spec>('NimboWindowTracker');
