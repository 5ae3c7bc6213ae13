import type {
  MessageThread,
  NotificationListenerService,
  NotifyingApp,
} from '../../../src/services/communication/notificationListener';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, createState, type FakeState } from '../device';

export const SMS_PACKAGE_NAME = 'org.example.messages';

export interface FakeNotificationListener extends NotificationListenerService {
  threads: FakeState<MessageThread[]>;
  /** Apps with a notification that is not a message. */
  otherNotifications: FakeState<NotifyingApp[]>;
  /** `false` simulates a listener that Android has stopped. */
  isRunning: FakeState<boolean>;
  /** Posts a message, by default as an SMS. `title` names a group. */
  receiveMessage: (message: { sender: string; text: string; sentAt?: number } & Partial<MessageThread>) => void;
}

export function createFakeNotificationListener({ clock, device, permissions }: BaseFakes): FakeNotificationListener {
  const threads = device.createDurableState<MessageThread[]>('messageThreads', []);
  const otherNotifications = device.createDurableState<NotifyingApp[]>('otherNotifications', []);
  const isRunning = createState(true);
  const changes = createEmitter();
  for (const state of [threads, otherNotifications, isRunning, permissions.statuses])
    state.subscribe(() => changes.emit());

  const isConnected = (): boolean => isRunning.get() && permissions.statuses.get().notificationAccess === 'granted';
  const findThread = (key: string): MessageThread | undefined => threads.get().find(thread => thread.key === key);
  const listOtherThreads = (key: string): MessageThread[] => threads.get().filter(thread => thread.key !== key);

  return {
    threads,
    otherNotifications,
    isRunning,
    receiveMessage({ sender, text, sentAt = clock.getNow(), ...fields }) {
      const { packageName = SMS_PACKAGE_NAME, title = sender, key = `${packageName}|${title}` } = fields;
      const messages = [...(findThread(key)?.messages ?? []), { sender, text, sentAt }];
      const isSms = packageName === SMS_PACKAGE_NAME;
      threads.set([
        { key, packageName, profile: 'personal', title, isSms, canReply: true, isSilent: false, messages, ...fields },
        ...listOtherThreads(key),
      ]);
    },
    getActiveNotifications: convertToAsync(() =>
      isConnected()
        ? { isConnected: true, dottedApps: [...otherNotifications.get(), ...threads.get()], threads: threads.get() }
        : { isConnected: false, dottedApps: [], threads: [] },
    ),
    sendReply: convertToAsync((threadKey, text) => {
      if (!isConnected() || !findThread(threadKey)?.canReply) return false;
      device.logCall('notificationListener.sendReply', { threadKey, text });
      threads.set(listOtherThreads(threadKey));
      return true;
    }),
    onChange: changes.subscribe,
  };
}
