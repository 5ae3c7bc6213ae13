import type { CoreFakes } from '../core';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './speechRecognizer';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './speechSynthesizer';

export interface AssistantFakes {
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
}

export function createAssistantFakes(core: CoreFakes): AssistantFakes {
  return {
    speechRecognizer: createFakeSpeechRecognizer(core.device),
    speechSynthesizer: createFakeSpeechSynthesizer(core),
  };
}
