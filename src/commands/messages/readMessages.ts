import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { MessageListProps } from '../../domain/messaging/cards';
import { groupMessages, listMessages, type ThreadMessage } from '../../domain/messaging/threads';
import { getInstalledApps } from '../../store/apps/sagas';
import { personMentioned } from '../../store/contacts/slice';
import { getServices } from '../../store/effects';
import { selectNotifications } from '../../store/notifications/slice';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import { createSenderResolver, getThreadAppLabel, loadThreads } from './inbox';
import { formatSender, formatSpokenMessages } from './messageSpeech';
import type { MessageReadSlots } from './slots';

const MAX_MESSAGE_COUNT = 10;
const CARD_LIFETIME_MS = 10 * 60_000;

function* findMessages({ sender, app }: MessageReadSlots): SagaGenerator<ThreadMessage[]> {
  const messages = listMessages(yield* loadThreads(app));
  if (!sender) return messages;
  const resolver = yield* createSenderResolver(messages.flatMap(message => [message.sender, message.thread.title]));
  const names = resolver.resolveRecipient(sender).matches.map(match => match.person.name);
  return messages.filter(message => names.includes(message.sender) || names.includes(message.thread.title));
}

function* explainEmptyInbox({ sender, app }: MessageReadSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  if ((yield* select(selectNotifications)).isConnected) {
    if (sender) return { kind: 'answer', text: t('noMessagesFrom', { name: sender.replace(/['’]s$/, '') }) };
    return { kind: 'answer', text: t(app ? 'noMessagesInApp' : 'noMessages') };
  }
  const tPermissions = yield* getTranslator('permissions');
  const command = { intent: 'link.permissionSettings', slots: { permission: 'notificationAccess' } };
  return {
    kind: 'error',
    title: tPermissions('name.notificationAccess'),
    text: t('listenerStopped'),
    actions: [{ label: tPermissions('openSettings'), command }],
  };
}

export function* readMessages(slots: MessageReadSlots): SagaGenerator<CommandResult> {
  const messages = yield* findMessages(slots);
  const shownMessages = messages.slice(0, slots.isLatest ? 1 : MAX_MESSAGE_COUNT);
  const [latest] = shownMessages;
  if (!latest) return yield* explainEmptyInbox(slots);

  const t = yield* getTranslator('messages');
  const { formatDayAndTime } = yield* getFormatter();
  const apps = yield* getInstalledApps();
  const now = (yield* getServices()).clock.getNow();
  const isOneThread = shownMessages.every(({ thread }) => thread === latest.thread);
  yield* put(personMentioned(isOneThread ? { name: latest.thread.title, threadKey: latest.thread.key } : null));

  const groups = groupMessages(shownMessages);
  const props: MessageListProps = {
    groups: groups.map(group => ({
      name: formatSender(group[0], t),
      caption: `${getThreadAppLabel(group[0].thread, apps)} · ${formatDayAndTime(group.at(-1)!.sentAt, now)}`,
      texts: group.map(message => message.text),
    })),
  };
  const limitNote = messages.length > MAX_MESSAGE_COUNT ? ` ${t('latestOnly', { shownCount: MAX_MESSAGE_COUNT })}` : '';
  const text = slots.isLatest ? t('latestMessage') : t('unreadCount', { count: messages.length }) + limitNote;
  return {
    kind: 'answer',
    text,
    speech: [text, ...groups.map(group => formatSpokenMessages(group, apps, t))].join(' '),
    body: { type: 'messageList', props },
    actions: [{ label: t('reply'), command: { intent: 'message.reply', slots: { app: slots.app } } }],
    storedText: t('stored.read'),
    expiresAt: now + CARD_LIFETIME_MS,
  };
}
