import { call, type SagaGenerator } from 'typed-redux-saga';
import { MAX_SUMMARY_TEXT_LENGTH } from '../../../contracts/limits';
import type { PageReply, SentenceStep } from '../../../contracts/viewer';
import { speakText } from '../speech/sagas';
import type { PageConnection } from './pageConnection';

export type ReadingOutcome = 'finished' | 'interrupted' | 'failed' | 'noText';

/** Speaks from the sentence `firstStep` away from the current one to the end of the document. */
export function* readSentences(
  connection: PageConnection,
  firstStep: SentenceStep,
  rate: number,
): SagaGenerator<ReadingOutcome> {
  for (let step = firstStep; ; step = 1) {
    const { text, language } = yield* call(() => connection.sendRequest({ type: 'moveSentence', step }));
    if (text === '') return step === 1 ? 'finished' : 'noText';
    const outcome = yield* call(speakText, text, rate, language);
    if (outcome !== 'finished') return outcome;
  }
}

/** Returns as much of the document's text as a summary request can carry. */
export function* getSummaryText(connection: PageConnection): SagaGenerator<PageReply> {
  return yield* call(() => connection.sendRequest({ type: 'getText', maxLength: MAX_SUMMARY_TEXT_LENGTH }));
}
