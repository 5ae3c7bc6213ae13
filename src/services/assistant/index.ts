import type { SpeechRecognizerService, SpeechSynthesizerService } from './speech';

export interface AssistantServices {
  speechRecognizer: SpeechRecognizerService;
  speechSynthesizer: SpeechSynthesizerService;
}
