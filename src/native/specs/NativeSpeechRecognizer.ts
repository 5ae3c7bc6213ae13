import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** BCP 47 tags, spelled as the recognizer expects them. */
export interface LanguageSupport {
  installedTags: string[];
  /** Includes languages whose download is pending. */
  downloadableTags: string[];
}

export interface ListeningResult {
  transcript: string;
  /** A `SpeechRecognizer.ERROR_*` constant, or 0 after a result or a cancellation. */
  errorCode: number;
}

export interface Spec extends TurboModule {
  checkAvailability: () => Promise<boolean>;
  /** Resolves to `null` before Android 13 and when the recognizer does not answer. */
  getLanguageSupport: (languageTag: string) => Promise<LanguageSupport | null>;
  /** Resolves to `false` before Android 13. */
  downloadLanguage: (languageTag: string) => Promise<boolean>;
  startListening: (languageTag: string, biasingPhrases: string[]) => Promise<ListeningResult>;
  stopListening: () => void;
  cancelListening: () => void;
  readonly onPartialTranscript: CodegenTypes.EventEmitter<string>;
  /** Input level in decibels. */
  readonly onRmsChange: CodegenTypes.EventEmitter<number>;
}

export const NativeSpeechRecognizer = TurboModuleRegistry.getEnforcing<Spec>('NimboSpeechRecognizer');
