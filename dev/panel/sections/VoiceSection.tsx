import type { ReactElement } from 'react';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, TextControl, type SectionProps } from '../controls';

const WORD_DELAY_MS = 220;
const SAMPLE_PHRASES = ['what is 15% of 80', 'open the budget', 'set a 10 minute timer', 'why is the sky blue'];
const RECOGNIZER_STATES = [
  'working',
  'noSpeech',
  'recognizerUnavailable',
  'languageNotDownloaded',
  'languageUnsupported',
  'recognizerError',
] as const;

export function VoiceSection({ phone: { speechRecognizer, speechSynthesizer } }: SectionProps): ReactElement {
  const isListening = useFakeState(speechRecognizer.isListening);
  const failure = useFakeState(speechRecognizer.failure);
  const spokenText = useFakeState(speechSynthesizer.spokenText);
  const speakPhrase = (phrase: string): void => speechRecognizer.speakPhrase(phrase, WORD_DELAY_MS);
  return (
    <PanelSection title="Voice" isOpen>
      <p>
        {isListening
          ? 'The microphone is open.'
          : 'Tap the orb, then enter a phrase here. The browser’s microphone is never used.'}
      </p>
      <TextControl placeholder="Phrase to speak" submitLabel="Speak" onSubmit={speakPhrase} />
      {SAMPLE_PHRASES.map(phrase => (
        <button key={phrase} onClick={() => speakPhrase(phrase)}>
          “{phrase}”
        </button>
      ))}
      <SelectControl
        label="Recognizer"
        options={RECOGNIZER_STATES}
        value={failure ?? 'working'}
        onChange={state => speechRecognizer.failure.set(state === 'working' ? null : state)}
      />
      {spokenText !== null && <p>Speaker: {spokenText}</p>}
    </PanelSection>
  );
}
