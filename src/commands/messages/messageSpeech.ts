import type { TFunction } from 'i18next';
import type { ThreadMessage } from '../../domain/messaging/threads';
import type { InstalledApp } from '../../services/apps/apps';
import { getThreadAppLabel } from './inbox';

export function formatSender({ sender, thread }: ThreadMessage, t: TFunction<'messages'>): string {
  return sender === thread.title ? sender : t('senderInGroup', { sender, group: thread.title });
}

/** `messages` have the same sender and thread. A link is read as its host name. */
export function formatSpokenMessages(
  messages: readonly [ThreadMessage, ...ThreadMessage[]],
  apps: readonly InstalledApp[],
  t: TFunction<'messages'>,
): string {
  const text = messages
    .map(message => message.text.trim().replace(/https?:\/\/(?:www\.)?([^\s/?#]+)\S*/gi, '$1'))
    .map(sentence => (/[.!?…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
  const [first] = messages;
  return t('spokenThread', { name: formatSender(first, t), app: getThreadAppLabel(first.thread, apps), text });
}
