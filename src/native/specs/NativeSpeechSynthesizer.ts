import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface EngineVoice {
  id: string;
  languageTag: string;
  /** From 100 (very low) to 500 (very high). */
  quality: number;
  isDefault: boolean;
  isInstalled: boolean;
  requiresNetwork: boolean;
}

export interface Spec extends TurboModule {
  /** Rejects with code `engineUnavailable` or `engineDisconnected`. */
  listVoices: () => Promise<EngineVoice[]>;
  /** `voiceId` comes from `listVoices`. Resolves to `true` after the last chunk, and to `false` when interrupted. */
  speakChunks: (chunks: string[], voiceId: string, rate: number) => Promise<boolean>;
  stopSpeaking: () => void;
}

export const NativeSpeechSynthesizer = TurboModuleRegistry.getEnforcing<Spec>('NimboSpeechSynthesizer');
