import type {
  RecognitionFailure,
  RecognitionOutcome,
  SpeechRecognizerService,
} from '../../../src/services/assistant/speech';
import { convertToAsync, createEmitter, createState, type FakeDevice, type FakeState } from '../device';

export interface FakeSpeechRecognizer extends SpeechRecognizerService {
  isListening: FakeState<boolean>;
  /** While set, every recognition ends with this failure. */
  failure: FakeState<RecognitionFailure | null>;
  /** Speaks `phrase` word by word and ends the utterance. If the microphone is closed, it waits until it opens. */
  speakPhrase: (phrase: string, wordDelayMs?: number) => void;
  /** Emits a partial transcript and keeps listening. */
  emitPartialTranscript: (transcript: string) => void;
}

interface Recognition {
  transcript: string;
  resolve: (outcome: RecognitionOutcome) => void;
}

export function createFakeSpeechRecognizer(device: FakeDevice): FakeSpeechRecognizer {
  const isListening = createState(false);
  const failure = createState<RecognitionFailure | null>(null);
  const partialTranscripts = createEmitter<string>();
  const levels = createEmitter<number>();
  const queuedPhrases: { phrase: string; wordDelayMs: number }[] = [];
  let recognition: Recognition | null = null;

  function endRecognition(outcome: RecognitionOutcome): void {
    recognition?.resolve(outcome);
    recognition = null;
    levels.emit(0);
    isListening.set(false);
  }

  function finishListening(): void {
    endRecognition(recognition?.transcript ? { transcript: recognition.transcript } : { failure: 'noSpeech' });
  }

  function emitPartialTranscript(transcript: string): void {
    if (!recognition) return;
    recognition.transcript = transcript;
    partialTranscripts.emit(transcript);
    levels.emit(0.35 + Math.random() * 0.65);
  }

  async function speakNextPhrase(): Promise<void> {
    const currentRecognition = recognition;
    const nextPhrase = currentRecognition && queuedPhrases.shift();
    if (!nextPhrase) return;
    const words = nextPhrase.phrase.split(' ');
    for (let wordCount = 1; wordCount <= words.length + 2; wordCount++) {
      await (nextPhrase.wordDelayMs > 0 ? new Promise(resolve => setTimeout(resolve, nextPhrase.wordDelayMs)) : null);
      if (recognition !== currentRecognition) return;
      if (wordCount <= words.length) emitPartialTranscript(words.slice(0, wordCount).join(' '));
    }
    finishListening();
  }

  return {
    isListening,
    failure,
    emitPartialTranscript,
    speakPhrase(phrase, wordDelayMs = 0) {
      queuedPhrases.push({ phrase, wordDelayMs });
      void speakNextPhrase();
    },
    recognizeSpeech(request) {
      device.logCall('speechRecognizer.recognizeSpeech', request);
      endRecognition({ failure: 'cancelled' });
      return new Promise(resolve => {
        const simulatedFailure = failure.get();
        if (simulatedFailure) return resolve({ failure: simulatedFailure });
        recognition = { transcript: '', resolve };
        isListening.set(true);
        void speakNextPhrase();
      });
    },
    finishListening,
    cancelListening: () => endRecognition({ failure: 'cancelled' }),
    downloadLanguage: convertToAsync(language => {
      device.logCall('speechRecognizer.downloadLanguage', language);
      failure.set(null);
      return true;
    }),
    onPartialTranscript: partialTranscripts.subscribe,
    onLevel: levels.subscribe,
  };
}
