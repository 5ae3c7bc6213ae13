import { useEffect, useRef, useState } from 'react';
import { call, put } from 'typed-redux-saga';
import { commandRequested } from '../../assistant/slice';
import { createSpeechFailureResult } from '../../assistant/speechFailures';
import { recognizeUtterance } from '../../store/speech/sagas';
import { toastShown } from '../../store/toasts/slice';
import { useServices } from './useRuntime';
import { useSagaTask } from './useSagaTask';
import { useIsScreenVisible } from './useWindow';

export interface Dictation {
  /** The live transcript, or `null` while the microphone is closed. */
  partialTranscript: string | null;
  /** Starts listening, or ends the utterance. */
  toggleDictation: () => void;
}

/** On-device dictation outside the assistant. A failure is shown as a toast, and an interruption keeps the words heard. */
export function useDictation(onTranscript: (transcript: string) => void): Dictation {
  const { speechRecognizer } = useServices();
  const { startTask, cancelTask } = useSagaTask();
  const [partialTranscript, setPartialTranscript] = useState<string | null>(null);
  const isListening = partialTranscript !== null;
  const isVisible = useIsScreenVisible();
  const latestOnTranscript = useRef(onTranscript);

  useEffect(() => {
    latestOnTranscript.current = onTranscript;
  });
  useEffect(() => {
    if (isListening && !isVisible) cancelTask();
  }, [cancelTask, isListening, isVisible]);

  function startDictation(): void {
    startTask(function* () {
      let heardText = '';
      try {
        const outcome = yield* recognizeUtterance(transcript => call(setPartialTranscript, (heardText = transcript)));
        if ('transcript' in outcome) {
          heardText = outcome.transcript;
          return;
        }
        if (outcome.failure === 'cancelled') return;
        const { text, actions } = yield* createSpeechFailureResult(outcome.failure);
        const action = actions?.find(
          ({ command }) => command.intent.endsWith('Settings') || command.intent === 'speech.download',
        );
        yield* put(
          toastShown({ text, button: action && { label: action.label, action: commandRequested(action.command) } }),
        );
      } finally {
        setPartialTranscript(null);
        if (heardText !== '') latestOnTranscript.current(heardText);
      }
    });
  }

  return {
    partialTranscript,
    toggleDictation: isListening ? () => speechRecognizer.finishListening() : startDictation,
  };
}
