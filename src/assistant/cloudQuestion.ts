import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { Exchange } from '../../contracts/ai';
import { MAX_HISTORY_EXCHANGE_COUNT } from '../../contracts/limits';
import { createCloudResult } from '../commands/cloudResult';
import type { CommandResult } from '../commands/types';
import type { Command } from '../domain/assistantResult';
import { createId } from '../domain/ids';
import { requestAnswer } from '../store/cloud/sagas';
import type { Message } from '../store/conversations/schemas';
import {
  draftChanged,
  selectDraft,
  selectMessages,
  selectOpenConversationId,
} from '../store/conversations/sessionSlice';
import { cloudQuestionChanged } from './slice';

export const CLOUD_INTENT = 'cloud.ask';

export function createCloudCommand(text: string): Command {
  return { intent: CLOUD_INTENT, slots: { text } };
}

/** Only answered `/ai/turn` exchanges are sent as history; offline turns and summaries never are. */
function listCloudExchanges(messages: Message[]): Exchange[] {
  return messages
    .flatMap(({ result }) =>
      result?.kind === 'answer' && result.cloud?.question
        ? [{ question: result.cloud.question, answer: result.text }]
        : [],
    )
    .slice(-MAX_HISTORY_EXCHANGE_COUNT);
}

/** Puts an unanswered request back in the text field, unless the user has typed something else since. */
export function* restoreDraft(text: string): SagaGenerator<void> {
  if ((yield* select(selectDraft)) === '') yield* put(draftChanged(text));
}

export function* clearMatchingDraft(text: string): SagaGenerator<void> {
  if ((yield* select(selectDraft)).trim() === text) yield* put(draftChanged(''));
}

export function* askCloud({ text }: { text: string }): SagaGenerator<CommandResult> {
  yield* clearMatchingDraft(text);
  yield* put(cloudQuestionChanged(text));
  const outcome = yield* requestAnswer({
    text,
    conversationId: (yield* select(selectOpenConversationId)) ?? createId(),
    history: listCloudExchanges(yield* select(selectMessages)),
  });
  yield* put(cloudQuestionChanged(null));
  if ('failure' in outcome && outcome.failure === 'unavailable') yield* restoreDraft(text);
  return yield* createCloudResult(outcome, createCloudCommand(text), text);
}
