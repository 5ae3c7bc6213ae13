import type { Language } from '../../../contracts/language';
import type { Subscribe } from '../subscription';

export interface RecognitionRequest {
  language: Language;
  /** Preferred regional variant of `language`; another installed variant is used when it is missing. */
  region: string;
  /** Contact and app names that the recognizer should favor. */
  biasingPhrases: string[];
}

export type RecognitionFailure =
  | 'cancelled'
  | 'languageNotDownloaded'
  | 'languageUnsupported'
  | 'noSpeech'
  | 'permissionDenied'
  | 'recognizerError'
  | 'recognizerUnavailable';

export type RecognitionOutcome = { transcript: string } | { failure: RecognitionFailure };

/** On-device speech recognition. Audio never leaves the phone. */
export interface SpeechRecognizerService {
  /** Listens for one utterance. A second call cancels the first. */
  recognizeSpeech: (request: RecognitionRequest) => Promise<RecognitionOutcome>;
  /** Ends the utterance; `recognizeSpeech` resolves with the speech captured so far. */
  finishListening: () => void;
  cancelListening: () => void;
  /** Resolves to `false` when this Android version cannot start the download. */
  downloadLanguage: (language: Language, region: string) => Promise<boolean>;
  onPartialTranscript: Subscribe<string>;
  /** Input level from 0 to 1. */
  onLevel: Subscribe<number>;
}

export interface Voice {
  id: string;
  /** BCP 47 tag, such as `es-MX`. */
  languageTag: string;
}

export interface SpeechRequest {
  text: string;
  language: Language;
  /** `null` selects the best installed voice of `language`. */
  voiceId: string | null;
  /** 1 is the normal speed. */
  rate: number;
}

export interface SpeechSynthesizerService {
  /** Installed voices of `language` that need no network, best first. */
  listVoices: (language: Language) => Promise<Voice[]>;
  /** Speaks text of any length and interrupts earlier speech. Rejects when no offline voice is installed. */
  speakText: (request: SpeechRequest) => Promise<'finished' | 'interrupted'>;
  stopSpeaking: () => void;
}
