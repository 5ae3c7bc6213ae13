import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { getThreadAppName } from '../../domain/messaging/apps';
import { getLatestMessageTime } from '../../domain/messaging/threads';
import type { MessageThread } from '../../services/communication/notificationListener';
import { getInstalledApps } from '../../store/apps/sagas';
import { personMentioned, selectRecentPerson } from '../../store/contacts/slice';
import { getServices } from '../../store/effects';
import { getTranslator } from '../../store/settings/localization';
import { createPersonOption } from '../contacts/confirmation';
import { createRecipientSlots, type RecipientSlots } from '../contacts/destinations';
import { getRequestText } from '../previousCard';
import type { CommandResult } from '../types';
import { restoreBodyStart } from './directSpeech';
import { createSenderResolver, getThreadAppLabel, loadThreads } from './inbox';
import { askForBody, confirmMessage, createSendFailure, splitRecipient } from './messagePrompts';
import { requestMessage } from './sendMessage';
import type { MessageSendSlots } from './slots';

interface ReplySlots extends MessageSendSlots, RecipientSlots {
  /** With `recipient` as the thread's title, identifies one conversation. */
  threadKey?: string;
}

const MAX_THREAD_OPTION_COUNT = 5;
const RECENT_PERSON_TIMEOUT_MS = 10 * 60_000;

function isTargetThread(thread: MessageThread, { threadKey, recipient }: ReplySlots): boolean {
  return thread.key === threadKey && thread.title === recipient;
}

/** Addresses a reply without a recipient to the person of the last turn, unless another message awaits a reply. */
function* addImpliedRecipient(slots: ReplySlots, threads: readonly MessageThread[]): SagaGenerator<ReplySlots> {
  const { clock } = yield* getServices();
  const person = yield* select(selectRecentPerson);
  if (!person || clock.getNow() - person.mentionedAt > RECENT_PERSON_TIMEOUT_MS) return slots;
  const { threadKey, mentionedAt } = person;
  const hasOtherThread = threads.some(
    thread => threadKey === undefined || (thread.key !== threadKey && getLatestMessageTime(thread) > mentionedAt),
  );
  return hasOtherThread ? slots : { ...slots, ...createRecipientSlots(person), threadKey };
}

function* findTargetThreads(request: ReplySlots): SagaGenerator<{ slots: ReplySlots; threads: MessageThread[] }> {
  const threads = yield* loadThreads(request.app);
  const resolver = yield* createSenderResolver(threads.map(thread => thread.title));
  const slots = yield* request.recipient || request.phoneNumber
    ? splitRecipient(request, resolver)
    : addImpliedRecipient(request, threads);
  const name = slots.recipient ?? slots.displayName ?? slots.phoneNumber;
  if (!name) return { slots, threads };
  if (slots.threadKey) return { slots, threads: threads.filter(thread => isTargetThread(thread, slots)) };
  const { matches } = resolver.resolveRecipient(name);
  // Without a matching sender, the address book decides where the recipient ends.
  if (matches.length === 0) return { slots: { ...slots, recipientAndBody: request.recipientAndBody }, threads: [] };
  return { slots, threads: matches.flatMap(({ person }) => threads.filter(({ title }) => title === person.name)) };
}

function* promptForReply(threads: readonly MessageThread[], body: string | undefined): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('messages');
  const apps = yield* getInstalledApps();
  const options = threads.slice(0, MAX_THREAD_OPTION_COUNT).map(thread => {
    const { title: name, key: threadKey, messages } = thread;
    const app = getThreadAppLabel(thread, apps);
    return createPersonOption(
      name,
      [app, threads.length > 1 && messages.at(-1)?.text],
      t('sendQuestion', { name, app }),
      {
        intent: body ? 'message.sendReply' : 'message.reply',
        slots: { threadKey, recipient: name, app: getThreadAppName(thread) },
      },
    );
  });
  const pickerText = t('whichConversation');
  const quote = threads[0]?.messages.at(-1)?.text;
  if (body) return yield* confirmMessage(body, { title: t('replyTitle'), options, pickerText, quote });
  if (options.length === 1) return yield* askForBody(options[0]!.label, options[0]!.command);
  return { kind: 'choice', text: pickerText, options, storedText: pickerText };
}

/** Replies through a notification. Where none accepts a reply, it prepares a new message instead. */
export function* requestReply(request: ReplySlots): SagaGenerator<CommandResult> {
  const { slots, threads } = yield* findTargetThreads(request);
  const body = restoreBodyStart(slots.body, yield* getRequestText());
  const [bestThread] = threads;
  if (bestThread?.canReply) {
    const result = yield* promptForReply(
      threads.filter(thread => thread.canReply),
      body,
    );
    return { ...result, resolvedSlots: { contactName: bestThread.title, body } };
  }
  if (bestThread)
    return yield* requestMessage({ recipient: bestThread.title, app: getThreadAppName(bestThread), body });
  const result = yield* requestMessage(slots);
  const t = yield* getTranslator('messages');
  return slots.recipient || slots.phoneNumber ? result : { ...result, text: t('nothingToReplyTo') };
}

export function* sendReply(slots: ReplySlots & { body: string }): SagaGenerator<CommandResult> {
  const { notificationListener } = yield* getServices();
  const t = yield* getTranslator('messages');
  const { recipient: name, app, body } = slots;
  const thread = (yield* loadThreads()).find(candidate => isTargetThread(candidate, slots));
  if (!thread || !(yield* call(notificationListener.sendReply, thread.key, body))) {
    const command = { intent: 'message.send', slots: { recipient: name, app, body } };
    return yield* createSendFailure(t('replyFailed', { name }), t('writeNewMessage'), command);
  }
  yield* put(personMentioned({ name: thread.title, threadKey: thread.key }));
  const text = t('replySent', { name, app: getThreadAppLabel(thread, yield* getInstalledApps()) });
  return { kind: 'done', title: t('replySentTitle'), text, storedText: t('stored.reply') };
}
