import type { IncomingMessage, MessageThread } from '../../services/communication/notificationListener';

export interface ThreadMessage extends IncomingMessage {
  thread: MessageThread;
}

/** An app that posts an older message again, as after a snooze, has not received it just now. */
const MAX_NEW_MESSAGE_AGE_MS = 5 * 60_000;

export function getLatestMessageTime({ messages }: MessageThread): number {
  return messages.at(-1)?.sentAt ?? 0;
}

export function sortThreads(threads: readonly MessageThread[]): MessageThread[] {
  return [...threads].sort((first, second) => getLatestMessageTime(second) - getLatestMessageTime(first));
}

/** Returns the messages of `threads`, most recent first. */
export function listMessages(threads: readonly MessageThread[]): ThreadMessage[] {
  return threads
    .flatMap(thread => thread.messages.map(message => ({ ...message, thread })).reverse())
    .sort((first, second) => second.sentAt - first.sentAt);
}

function getMessageKey({ thread, sender, sentAt, text }: ThreadMessage): string {
  return JSON.stringify([thread.packageName, sender, sentAt, text]);
}

/** Returns the recent messages that `previousThreads` lacks, oldest first. */
export function listNewMessages(
  previousThreads: readonly MessageThread[],
  threads: readonly MessageThread[],
  now: number,
): ThreadMessage[] {
  const previousKeys = new Set(listMessages(previousThreads).map(getMessageKey));
  return listMessages(threads)
    .filter(message => now - message.sentAt <= MAX_NEW_MESSAGE_AGE_MS && !previousKeys.has(getMessageKey(message)))
    .reverse();
}

/** Groups `messages`, which are most recent first, by thread and then into chronological runs of one sender. */
export function groupMessages(messages: readonly ThreadMessage[]): [ThreadMessage, ...ThreadMessage[]][] {
  const groups: [ThreadMessage, ...ThreadMessage[]][] = [];
  for (const thread of new Set(messages.map(message => message.thread))) {
    for (const message of messages.filter(candidate => candidate.thread === thread).reverse()) {
      const group = groups.at(-1);
      if (group?.[0].thread === thread && group[0].sender === message.sender) group.push(message);
      else groups.push([message]);
    }
  }
  return groups;
}
