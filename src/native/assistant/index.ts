import type { AssistantServices } from '../../services/assistant';
import { toDeviceLocale } from '../core/deviceLocale';
import { deferService } from '../deferService';
import { NativeSystem } from '../specs/NativeSystem';
import { createSpeechRecognizerService } from './speechRecognizer';
import { createSpeechSynthesizerService } from './speechSynthesizer';

type RecognizerSpecModule = typeof import('../specs/NativeSpeechRecognizer');
type SynthesizerSpecModule = typeof import('../specs/NativeSpeechSynthesizer');

export function createAssistantServices(): AssistantServices {
  return {
    speechRecognizer: deferService(() =>
      createSpeechRecognizerService(
        (require('../specs/NativeSpeechRecognizer') as RecognizerSpecModule).NativeSpeechRecognizer,
      ),
    ),
    speechSynthesizer: deferService(() =>
      createSpeechSynthesizerService(
        (require('../specs/NativeSpeechSynthesizer') as SynthesizerSpecModule).NativeSpeechSynthesizer,
        () => toDeviceLocale(NativeSystem.getLocale()).region,
      ),
    ),
  };
}
