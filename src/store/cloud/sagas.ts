import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { SummaryRequest, TurnRequest } from '../../../contracts/ai';
import type { Language } from '../../../contracts/language';
import { MAX_SUMMARY_TEXT_LENGTH } from '../../../contracts/limits';
import type { EndpointArguments } from '../../api/endpoints';
import { truncateText } from '../../domain/text';
import { accountBinding } from '../account/slice';
import { selectIsOnline, selectTimeZone } from '../device/slice';
import { getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { selectLanguage } from '../settings/slice';
import { quotaBinding, quotaReported, selectRemainingTurnCount } from './slice';

export type CloudFailure = 'offline' | 'quotaExceeded' | 'unavailable';
export type CloudOutcome = { text: string } | { failure: CloudFailure };

function* getRequestLocale(): SagaGenerator<{ language: Language; timeZone: string }> {
  return { language: yield* select(selectLanguage), timeZone: yield* select(selectTimeZone) };
}

function* routeAiRequest<Name extends 'answerTurn' | 'summarizeText'>(
  name: Name,
  ...input: EndpointArguments<Name>
): SagaGenerator<CloudOutcome> {
  const services = yield* getServices();
  if (!(yield* select(selectIsOnline))) return { failure: 'offline' };
  yield* loadPersisted(accountBinding, quotaBinding);
  if ((yield* select(selectRemainingTurnCount, services.clock.getNow())) === 0) return { failure: 'quotaExceeded' };
  const { hasErrorCode, requestEndpoint } = yield* call(() => import('../account/requests'));
  try {
    const { text, remainingTurnCount } = yield* requestEndpoint(name, ...input);
    yield* put(quotaReported({ remainingTurnCount }));
    return { text };
  } catch (error) {
    if (hasErrorCode(error, 'quota_exceeded')) {
      yield* put(quotaReported({ remainingTurnCount: 0 }));
      return { failure: 'quotaExceeded' };
    }
    services.logger.logError(`request ${name}`, error);
    return { failure: 'unavailable' };
  }
}

export function* requestAnswer(
  turn: Pick<TurnRequest, 'text' | 'conversationId' | 'history'>,
): SagaGenerator<CloudOutcome> {
  return yield* routeAiRequest('answerTurn', { ...turn, ...(yield* getRequestLocale()) });
}

/** Summarizes the first `MAX_SUMMARY_TEXT_LENGTH` code units of `text`. */
export function* requestSummary(source: SummaryRequest['source'], text: string): SagaGenerator<CloudOutcome> {
  return yield* routeAiRequest('summarizeText', {
    source,
    text: truncateText(text, MAX_SUMMARY_TEXT_LENGTH),
    ...(yield* getRequestLocale()),
  });
}
