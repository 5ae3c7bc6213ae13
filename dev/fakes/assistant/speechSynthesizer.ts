import type { SpeechSynthesizerService } from '../../../src/services/assistant/speech';
import type { CoreFakes } from '../core';
import { convertToAsync, createState, type FakeState } from '../device';

const CHARACTER_DURATION_MS = 60;
const LANGUAGE_TAGS = ['en-US', 'en-US', 'en-GB', 'en-AU', 'es-ES', 'es-ES', 'es-MX', 'es-US'];

export interface FakeSpeechSynthesizer extends SpeechSynthesizerService {
  /** The text being spoken. Speech is silent and lasts 60 ms per character on the fake clock. */
  spokenText: FakeState<string | null>;
}

export function createFakeSpeechSynthesizer({ clock, device }: CoreFakes): FakeSpeechSynthesizer {
  const spokenText = createState<string | null>(null);
  let endSpeech: ((outcome: 'finished' | 'interrupted') => void) | null = null;
  return {
    spokenText,
    listVoices: convertToAsync(language =>
      LANGUAGE_TAGS.map((languageTag, index) => ({ id: `${languageTag}-${index}`, languageTag })).filter(voice =>
        voice.languageTag.startsWith(language),
      ),
    ),
    speakText(request) {
      device.logCall('speechSynthesizer.speakText', request);
      endSpeech?.('interrupted');
      spokenText.set(request.text);
      return new Promise(resolve => {
        const cancelTimeout = clock.scheduleTimeout(
          () => endSpeech?.('finished'),
          (request.text.length * CHARACTER_DURATION_MS) / request.rate,
        );
        endSpeech = outcome => {
          endSpeech = null;
          cancelTimeout();
          spokenText.set(null);
          resolve(outcome);
        };
      });
    },
    stopSpeaking: () => endSpeech?.('interrupted'),
  };
}
