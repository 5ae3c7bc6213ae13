import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { SummaryRequest, TurnRequest } from '../../../contracts/ai';
import type { Language } from '../../../contracts/language';
import { MAX_SUMMARY_TEXT_LENGTH } from '../../../contracts/limits';
import type { AiRequest } from '../../api/ai';
import { truncateText } from '../../domain/text';
import { accountBinding } from '../account/slice';
import { selectIsOnline, selectTimeZone } from '../device/slice';
import { callWithSignal, getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { selectLanguage } from '../settings/slice';
import { quotaBinding, quotaReported, selectRemainingTurnCount } from './slice';

export type CloudFailure = 'offline' | 'quotaExceeded' | 'unavailable';
export type CloudOutcome = { text: string } | { failure: CloudFailure };

function* getRequestLocale(): SagaGenerator<{ language: Language; timeZone: string }> {
  return { language: yield* select(selectLanguage), timeZone: yield* select(selectTimeZone) };
}

function* routeAiRequest(request: AiRequest): SagaGenerator<CloudOutcome> {
  const services = yield* getServices();
  if (!(yield* select(selectIsOnline))) return { failure: 'offline' };
  yield* loadPersisted(accountBinding, quotaBinding);
  if ((yield* select(selectRemainingTurnCount, services.clock.getNow())) === 0) return { failure: 'quotaExceeded' };
  try {
    const { sendAiRequest } = yield* call(() => import('../../api/ai'));
    const response = yield* callWithSignal(signal => sendAiRequest(services, request, signal));
    if (response === 'quotaExceeded') {
      yield* put(quotaReported({ remainingTurnCount: 0 }));
      return { failure: response };
    }
    yield* put(quotaReported({ remainingTurnCount: response.remainingTurnCount }));
    return { text: response.text };
  } catch (error) {
    services.logger.logError(`POST ${request.path}`, error);
    return { failure: 'unavailable' };
  }
}

export function* requestAnswer(
  turn: Pick<TurnRequest, 'text' | 'conversationId' | 'history'>,
): SagaGenerator<CloudOutcome> {
  return yield* routeAiRequest({ path: '/ai/turn', body: { ...turn, ...(yield* getRequestLocale()) } });
}

/** Summarizes the first `MAX_SUMMARY_TEXT_LENGTH` code units of `text`. */
export function* requestSummary(source: SummaryRequest['source'], text: string): SagaGenerator<CloudOutcome> {
  return yield* routeAiRequest({
    path: '/ai/summarize',
    body: { source, text: truncateText(text, MAX_SUMMARY_TEXT_LENGTH), ...(yield* getRequestLocale()) },
  });
}
