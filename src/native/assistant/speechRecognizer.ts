import type {
  RecognitionFailure,
  RecognitionOutcome,
  RecognitionRequest,
  SpeechRecognizerService,
} from '../../services/assistant/speech';
import { adaptEventEmitter } from '../adaptEventEmitter';
import type { Spec } from '../specs/NativeSpeechRecognizer';
import { listPreferredTags, rankVariants } from './languageVariants';

/** Keeps the recognition intent far below the 1 MB Binder transaction limit. */
const MAX_BIASING_PHRASE_COUNT = 500;
const MAX_BIASING_PHRASE_LENGTH = 100;
/** Some recognizers deliver no result after `stopListening`. */
const FINAL_RESULT_TIMEOUT_MS = 2500;
/** Android documents no range for `onRmsChanged`; Google's recognizer uses this one. */
const SILENCE_DB = -2;
const PEAK_DB = 10;

/** Keyed by `SpeechRecognizer.ERROR_*`. */
const FAILURES: Partial<Record<number, RecognitionFailure>> = {
  0: 'noSpeech', // Empty result
  6: 'noSpeech', // SPEECH_TIMEOUT
  7: 'noSpeech', // NO_MATCH
  9: 'permissionDenied', // INSUFFICIENT_PERMISSIONS
  12: 'languageUnsupported', // LANGUAGE_NOT_SUPPORTED
  13: 'languageNotDownloaded', // LANGUAGE_UNAVAILABLE
};
/** CLIENT, RECOGNIZER_BUSY and SERVER_DISCONNECTED, which occur while the previous session is still closing. */
const TRANSIENT_ERROR_CODES = [5, 8, 11];
const RETRY_DELAY_MS = 250;

interface Session {
  request: RecognitionRequest;
  resolve: (outcome: RecognitionOutcome) => void;
  partialTranscript: string;
  hasStartedListening: boolean;
  finalResultTimeoutId?: ReturnType<typeof setTimeout>;
}

export function createSpeechRecognizerService(recognizer: Spec): SpeechRecognizerService {
  /** Saves the language support query, which delays the microphone. Keyed by the requested tag. */
  const workingTags = new Map<string, string>();
  let activeSession: Session | null = null;

  recognizer.onPartialTranscript(transcript => {
    if (activeSession?.hasStartedListening) activeSession.partialTranscript = transcript;
  });

  function endSession(session: Session, outcome: RecognitionOutcome): void {
    if (session !== activeSession) return;
    activeSession = null;
    clearTimeout(session.finalResultTimeoutId);
    session.resolve(outcome);
  }

  function abortActiveSession(outcome: RecognitionOutcome): void {
    if (!activeSession) return;
    recognizer.cancelListening();
    endSession(activeSession, outcome);
  }

  function canListen(session: Session): boolean {
    return session === activeSession && session.finalResultTimeoutId === undefined;
  }

  async function listenInVariant(session: Session, tag: string): Promise<RecognitionOutcome> {
    if (!canListen(session)) return { failure: 'noSpeech' };
    session.hasStartedListening = true;
    const phrases = limitBiasingPhrases(session.request.biasingPhrases);
    let result = await recognizer.startListening(tag, phrases);
    if (TRANSIENT_ERROR_CODES.includes(result.errorCode) && session.partialTranscript === '' && canListen(session)) {
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      if (canListen(session)) result = await recognizer.startListening(tag, phrases);
    }
    const wasStoppedByUser = session.finalResultTimeoutId !== undefined;
    const failure = FAILURES[result.errorCode] ?? (wasStoppedByUser ? 'noSpeech' : 'recognizerError');
    // After any other failure the partial transcript may be a truncated command, so it is discarded.
    return failure === 'noSpeech' ? toOutcome(result.transcript.trim() || session.partialTranscript) : { failure };
  }

  async function findCandidateTags({ language, region }: RecognitionRequest): Promise<string[] | RecognitionFailure> {
    if (!(await recognizer.checkAvailability())) return 'recognizerUnavailable';
    const support = await recognizer.getLanguageSupport(`${language}-${region}`);
    if (!support || support.installedTags.length + support.downloadableTags.length === 0) {
      return listPreferredTags(language, region);
    }
    const installedTags = rankVariants(support.installedTags, language, region);
    if (installedTags.length > 0) return installedTags;
    const isDownloadable = rankVariants(support.downloadableTags, language, region).length > 0;
    return isDownloadable ? 'languageNotDownloaded' : 'languageUnsupported';
  }

  async function runSession(session: Session): Promise<RecognitionOutcome> {
    const requestedTag = `${session.request.language}-${session.request.region}`;
    const workingTag = workingTags.get(requestedTag);
    if (workingTag) {
      const outcome = await listenInVariant(session, workingTag);
      if (!getLanguageFailure(outcome)) return outcome;
      workingTags.delete(requestedTag);
    }

    const candidateTags = await findCandidateTags(session.request);
    if (typeof candidateTags === 'string') return { failure: candidateTags };
    let failure: RecognitionFailure = 'languageUnsupported';
    for (const tag of candidateTags) {
      const outcome = await listenInVariant(session, tag);
      if ('transcript' in outcome) workingTags.set(requestedTag, tag);
      const languageFailure = getLanguageFailure(outcome);
      if (!languageFailure) return outcome;
      if (languageFailure === 'languageNotDownloaded') failure = languageFailure;
    }
    return { failure };
  }

  return {
    recognizeSpeech(request) {
      abortActiveSession({ failure: 'cancelled' });
      return new Promise(resolve => {
        const session: Session = { request, resolve, partialTranscript: '', hasStartedListening: false };
        activeSession = session;
        runSession(session).then(
          outcome => endSession(session, outcome),
          () => endSession(session, { failure: 'recognizerError' }),
        );
      });
    },
    finishListening() {
      const session = activeSession;
      if (!session || !canListen(session)) return;
      if (!session.hasStartedListening) return endSession(session, { failure: 'noSpeech' });
      session.finalResultTimeoutId = setTimeout(
        () => abortActiveSession(toOutcome(session.partialTranscript)),
        FINAL_RESULT_TIMEOUT_MS,
      );
      recognizer.stopListening();
    },
    cancelListening: () => abortActiveSession({ failure: 'cancelled' }),
    async downloadLanguage(language, region) {
      if (!(await recognizer.checkAvailability())) return false;
      workingTags.clear();
      const support = await recognizer.getLanguageSupport(`${language}-${region}`);
      const [tag] = support
        ? rankVariants(support.downloadableTags, language, region)
        : listPreferredTags(language, region);
      return tag !== undefined && recognizer.downloadLanguage(tag);
    },
    onPartialTranscript: adaptEventEmitter(recognizer.onPartialTranscript),
    onLevel: listener => adaptEventEmitter(recognizer.onRmsChange)(decibels => listener(toLevel(decibels))),
  };
}

function toOutcome(transcript: string): RecognitionOutcome {
  return transcript === '' ? { failure: 'noSpeech' } : { transcript };
}

function getLanguageFailure(outcome: RecognitionOutcome): RecognitionFailure | null {
  if ('transcript' in outcome) return null;
  return outcome.failure === 'languageNotDownloaded' || outcome.failure === 'languageUnsupported'
    ? outcome.failure
    : null;
}

function limitBiasingPhrases(phrases: string[]): string[] {
  return [...new Set(phrases)]
    .filter(phrase => phrase !== '' && phrase.length <= MAX_BIASING_PHRASE_LENGTH)
    .slice(0, MAX_BIASING_PHRASE_COUNT);
}

function toLevel(decibels: number): number {
  return Math.min(1, Math.max(0, (decibels - SILENCE_DB) / (PEAK_DB - SILENCE_DB)));
}
