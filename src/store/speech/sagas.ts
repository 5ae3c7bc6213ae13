import { cancel, fork, select, type SagaGenerator } from 'typed-redux-saga';
import type { Language } from '../../../contracts/language';
import type { RecognitionOutcome } from '../../services/assistant/speech';
import { selectAppLabels } from '../apps/slice';
import { callCancellable, getServices, watchEvents } from '../effects';
import { requestPermission } from '../permissions/sagas';
import { getParseContext } from '../settings/localization';
import { selectSettings } from '../settings/slice';
import { selectContactNames } from './slice';

const MAX_BIASING_PHRASES_PER_SOURCE = 250;

/**
 * Listens for one utterance. `handlePartialTranscript` first receives an empty string, when the microphone opens.
 * Cancelling the saga closes the microphone.
 */
export function* recognizeUtterance(
  handlePartialTranscript: (transcript: string) => SagaGenerator<unknown>,
): SagaGenerator<RecognitionOutcome> {
  const { logger, speechRecognizer, speechSynthesizer } = yield* getServices();
  if (!(yield* requestPermission('microphone'))) return { failure: 'permissionDenied' };
  const { language, region } = yield* getParseContext();
  const biasingPhrases = [yield* select(selectContactNames), yield* select(selectAppLabels)].flatMap(phrases =>
    phrases.slice(0, MAX_BIASING_PHRASES_PER_SOURCE),
  );
  speechSynthesizer.stopSpeaking();
  yield* handlePartialTranscript('');
  const partialsTask = yield* fork(() => watchEvents(speechRecognizer.onPartialTranscript, handlePartialTranscript));
  const outcome = yield* callCancellable(
    () =>
      speechRecognizer.recognizeSpeech({ language, region, biasingPhrases }).catch((error): RecognitionOutcome => {
        logger.logError('recognize speech', error);
        return { failure: 'recognizerError' };
      }),
    speechRecognizer.cancelListening,
  );
  yield* cancel(partialsTask);
  return 'transcript' in outcome && outcome.transcript.trim() === '' ? { failure: 'noSpeech' } : outcome;
}

/** Speaks `text` in the selected voice, or in the best voice of another `textLanguage`. Cancelling the saga stops the speech. */
export function* speakText(
  text: string,
  rate = 1,
  textLanguage?: Language,
): SagaGenerator<'finished' | 'interrupted' | 'failed'> {
  const { logger, speechSynthesizer } = yield* getServices();
  const settings = yield* select(selectSettings);
  const language = textLanguage ?? settings.language;
  const voiceId = language === settings.language ? settings.voiceId : null;
  try {
    return yield* callCancellable(
      () => speechSynthesizer.speakText({ text, language, voiceId, rate }),
      speechSynthesizer.stopSpeaking,
    );
  } catch (error) {
    logger.logError('speak text', error);
    return 'failed';
  }
}
