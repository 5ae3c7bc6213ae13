import { call, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { foldText } from '../../domain/text';
import { getServices } from '../effects';
import { getTranslator } from '../settings/localization';
import { selectToast, toastDismissed, toastShown } from '../toasts/slice';
import type { StoreModule } from '../types';
import { getMessageRepository } from './messageRepository';
import { conversationOpened, selectOpenConversationId } from './sessionSlice';
import {
  conversationDeleted,
  conversationDeletionUndone,
  conversationPurged,
  conversationsBinding,
  conversationsRestored,
  conversationsSlice,
  selectConversations,
  selectConversationsAwaitingPurge,
} from './slice';

/** Calls `onMatch` with the latest message that contains `query` in each conversation, newest conversation first. */
export function* searchMessages(
  query: string,
  onMatch: (conversationId: string, messageText: string) => void,
): SagaGenerator<void> {
  const repository = getMessageRepository(yield* getServices());
  const foldedQuery = foldText(query);
  for (const { id } of yield* select(selectConversations)) {
    const messages = yield* call(repository.readMessages, id);
    const message = messages.findLast(({ text }) => foldText(text).includes(foldedQuery));
    if (message) onMatch(id, message.text);
  }
}

function* closeConversation(id: string): SagaGenerator<void> {
  if ((yield* select(selectOpenConversationId)) === id) yield* put(conversationOpened(null));
}

function* offerUndo({ payload }: ReturnType<typeof conversationDeleted>): SagaGenerator<void> {
  const t = yield* getTranslator('conversations');
  yield* closeConversation(payload.id);
  yield* put(
    toastShown({ text: t('deleted'), button: { label: t('undo'), action: conversationDeletionUndone(payload) } }),
  );
}

/** Erases the messages of every deleted conversation whose Undo is no longer on screen. */
function* purgeDeletedConversations(): SagaGenerator<void> {
  const repository = getMessageRepository(yield* getServices());
  const toastAction = (yield* select(selectToast))?.button?.action;
  const undoableId = toastAction && conversationDeletionUndone.match(toastAction) ? toastAction.payload.id : null;
  for (const { id } of yield* select(selectConversationsAwaitingPurge)) {
    if (id === undoableId) continue;
    yield* closeConversation(id);
    yield* call(repository.deleteMessages, id);
    yield* put(conversationPurged({ id }));
  }
}

export const conversationsModule: StoreModule = {
  slice: conversationsSlice,
  persistence: [conversationsBinding],
  *saga() {
    yield* takeEvery(conversationDeleted, offerUndo);
    yield* takeEvery([toastShown, toastDismissed, conversationsRestored], purgeDeletedConversations);
  },
};
