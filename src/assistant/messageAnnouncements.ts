import { buffers } from 'redux-saga';
import { actionChannel, call, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { ThreadMessage } from '../domain/messaging/threads';
import { truncateText } from '../domain/text';
import { getInstalledApps } from '../store/apps/sagas';
import { personMentioned } from '../store/contacts/slice';
import { messageReceived, selectMessageThreads } from '../store/notifications/slice';
import { getTranslator } from '../store/settings/localization';
import { selectSettings } from '../store/settings/slice';
import { speakText } from '../store/speech/sagas';
import type { StoreModule } from '../store/types';
import { phaseChanged, selectPhase } from './slice';

const MAX_QUEUED_MESSAGE_COUNT = 3;
const MAX_ANNOUNCED_LENGTH = 400;

function* canAnnounce({ thread }: ThreadMessage): SagaGenerator<boolean> {
  const { announceMessages, batterySaver } = yield* select(selectSettings);
  const isUnread = (yield* select(selectMessageThreads)).some(({ key }) => key === thread.key);
  return announceMessages && !batterySaver && !thread.isSilent && isUnread;
}

function* announceMessage(message: ThreadMessage): SagaGenerator<void> {
  if (!(yield* canAnnounce(message))) return;
  const { formatSpokenMessages } = yield* call(() => import('../commands/messages/messageSpeech'));
  const apps = yield* getInstalledApps();
  while ((yield* select(selectPhase)) !== 'idle') yield* take(phaseChanged);
  if (!(yield* canAnnounce(message))) return;
  const excerpt = { ...message, text: truncateText(message.text, MAX_ANNOUNCED_LENGTH) };
  yield* put(personMentioned({ name: message.thread.title, threadKey: message.thread.key }));
  yield* speakText(formatSpokenMessages([excerpt], apps, yield* getTranslator('messages')));
}

/** Speaks arriving messages one after another, and never during a turn. */
export const messageAnnouncementsModule: StoreModule = {
  *saga() {
    const arrivals = yield* actionChannel<ReturnType<typeof messageReceived>>(
      messageReceived.type,
      buffers.sliding(MAX_QUEUED_MESSAGE_COUNT),
    );
    while (true) yield* announceMessage((yield* take(arrivals)).payload);
  },
};
