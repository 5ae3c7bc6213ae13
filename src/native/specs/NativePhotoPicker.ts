import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to a content URI, or to `null` on cancellation. */
  choosePhoto: () => Promise<string | null>;
  importPhoto: (contentUri: string) => Promise<{ uri: string; width: number; height: number }>;
  hasPhoto: (uri: string) => Promise<boolean>;
  deletePhoto: (uri: string) => Promise<void>;
}

export const NativePhotoPicker = TurboModuleRegistry.getEnforcing<Spec>('NimboPhotoPicker');
