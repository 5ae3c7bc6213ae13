import { actionChannel, all, call, put, race, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { buffers } from 'redux-saga';
import { createId } from '../../domain/ids';
import { appResumed, clockChanged } from '../device/slice';
import { getServices, waitForTimeout } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { saveFailed } from '../persistence/slice';
import type { StoreModule } from '../types';
import { getMessageRepository } from './messageRepository';
import type { Message } from './schemas';
import {
  messageAdded,
  messageResolved,
  messagesRead,
  privateResultsExpired,
  selectAreMessagesRead,
  selectMessages,
  selectOpenConversationId,
  sessionBinding,
  sessionSlice,
  type PrivateResult,
} from './sessionSlice';
import { conversationsBinding, conversationTouched } from './slice';

const SAVE_RETRY_DELAY_MS = 5_000;

/** Reads the messages of the open conversation unless they are in the store. */
export function* loadOpenConversation(): SagaGenerator<void> {
  const repository = getMessageRepository(yield* getServices());
  while (!(yield* select(selectAreMessagesRead))) {
    const conversationId = yield* select(selectOpenConversationId);
    const messages = conversationId === null ? [] : yield* call(repository.readMessages, conversationId);
    yield* put(messagesRead({ conversationId, messages }));
  }
}

/** Appends a message to the open conversation, which is created if it is new, and returns the message id. */
export function* appendMessage(
  content: Omit<Message, 'id' | 'conversationId' | 'createdAt' | 'updatedAt'>,
  privateResult?: PrivateResult,
): SagaGenerator<string> {
  const { clock } = yield* getServices();
  yield* all([call(loadOpenConversation), call(loadPersisted, conversationsBinding)]);
  const conversationId = (yield* select(selectOpenConversationId)) ?? createId();
  const previousMessage = (yield* select(selectMessages)).at(-1);
  const createdAt = Math.max(clock.getNow(), (previousMessage?.createdAt ?? 0) + 1);
  const message = { ...content, id: createId(), conversationId, createdAt, updatedAt: createdAt };
  yield* put(messageAdded({ message, privateResult }));
  return message.id;
}

/** Writes each added or changed message, and keeps it for a retry while storage refuses it. */
function* saveChangedMessages(): SagaGenerator<void> {
  const services = yield* getServices();
  const unsavedMessages = new Map<string, Message>();
  yield* takeEvery([messageAdded, messageResolved], function* (action) {
    const message = messageAdded.match(action)
      ? action.payload.message
      : (yield* select(selectMessages)).findLast(({ id }) => messageResolved.match(action) && id === action.payload.id);
    if (message) unsavedMessages.set(message.id, message);
  });
  const changes = yield* actionChannel([messageAdded, messageResolved], buffers.sliding(1));
  let isFailing = false;
  while (true) {
    yield* isFailing ? race([take(changes), call(waitForTimeout, SAVE_RETRY_DELAY_MS)]) : take(changes);
    try {
      for (const message of unsavedMessages.values()) {
        yield* call(getMessageRepository(services).saveMessages, message.conversationId, [message]);
        if (unsavedMessages.get(message.id) === message) unsavedMessages.delete(message.id);
      }
      isFailing = false;
    } catch (error) {
      if (isFailing) continue;
      isFailing = true;
      services.logger.logError('save a message', error);
      yield* put(saveFailed());
    }
  }
}

function* touchOpenConversation(): SagaGenerator<void> {
  const id = yield* select(selectOpenConversationId);
  yield* loadPersisted(conversationsBinding);
  if (id !== null) yield* put(conversationTouched({ id }));
}

function* expirePrivateResults(): SagaGenerator<void> {
  const { clock } = yield* getServices();
  yield* put(privateResultsExpired(clock.getNow()));
}

function* scheduleExpiry({ payload }: ReturnType<typeof messageAdded>): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const expiresAt = payload.privateResult?.expiresAt;
  if (expiresAt === undefined) return;
  yield* waitForTimeout(expiresAt - clock.getNow());
  yield* put(privateResultsExpired(expiresAt));
}

export const sessionModule: StoreModule = {
  slice: sessionSlice,
  persistence: [sessionBinding],
  *saga() {
    yield* takeEvery(messageAdded, scheduleExpiry);
    yield* takeEvery(messageResolved, touchOpenConversation);
    yield* takeEvery([appResumed, clockChanged], expirePrivateResults);
    yield* saveChangedMessages();
  },
};
