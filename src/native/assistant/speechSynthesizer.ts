import type { Language } from '../../../contracts/language';
import type { SpeechSynthesizerService, Voice } from '../../services/assistant/speech';
import type { EngineVoice, Spec } from '../specs/NativeSpeechSynthesizer';
import { rankVariants } from './languageVariants';
import { splitIntoChunks } from './speechChunks';

function compareVoices(first: EngineVoice, second: EngineVoice): number {
  return (
    Number(second.isDefault) - Number(first.isDefault) ||
    second.quality - first.quality ||
    (first.id < second.id ? -1 : 1)
  );
}

export function createSpeechSynthesizerService(synthesizer: Spec, getRegion: () => string): SpeechSynthesizerService {
  /** Incremented by every call that interrupts speech. */
  let generation = 0;

  async function listVoices(language: Language): Promise<Voice[]> {
    const engineVoices = await synthesizer.listVoices().catch((error: Error & { code?: string }) => {
      if (error.code === 'engineUnavailable') return [];
      // Android has stopped or updated the engine, and the next call reconnects.
      if (error.code === 'engineDisconnected') return synthesizer.listVoices();
      throw error;
    });
    const voices = engineVoices.filter(voice => voice.isInstalled && !voice.requiresNetwork);
    const tags = voices.map(voice => voice.languageTag);
    return rankVariants(tags, language, getRegion())
      .flatMap(tag => voices.filter(voice => voice.languageTag === tag).sort(compareVoices))
      .map(({ id, languageTag }) => ({ id, languageTag }));
  }

  function stopSpeaking(): void {
    generation += 1;
    synthesizer.stopSpeaking();
  }

  return {
    listVoices,
    stopSpeaking,
    async speakText({ text, language, voiceId, rate }) {
      stopSpeaking();
      const requestGeneration = generation;
      const chunks = splitIntoChunks(text);
      if (chunks.length === 0) return 'finished';
      const voices = await listVoices(language);
      if (requestGeneration !== generation) return 'interrupted';
      const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
      if (!voice) throw new Error(`No offline voice is installed for language "${language}"`);
      return (await synthesizer.speakChunks(chunks, voice.id, rate)) ? 'finished' : 'interrupted';
    },
  };
}
