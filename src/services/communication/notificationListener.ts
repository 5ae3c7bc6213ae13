import type { AppProfile } from '../apps/apps';
import type { Subscribe } from '../subscription';

export interface NotifyingApp {
  packageName: string;
  profile: AppProfile;
}

export interface IncomingMessage {
  sender: string;
  text: string;
  sentAt: number;
}

/** The notification of one conversation. */
export interface MessageThread extends NotifyingApp {
  /** An app can reuse a key for another conversation. */
  key: string;
  /** The name of the group or of the only sender. */
  title: string;
  isSms: boolean;
  canReply: boolean;
  /** The conversation is muted, or the phone is silenced, in a call or in Do Not Disturb. */
  isSilent: boolean;
  /** The messages since the user's last one, oldest first. */
  messages: IncomingMessage[];
}

export interface ActiveNotifications {
  /** Android can stop the listener although access is granted. */
  isConnected: boolean;
  dottedApps: NotifyingApp[];
  threads: MessageThread[];
}

export interface NotificationListenerService {
  getActiveNotifications: () => Promise<ActiveNotifications>;
  /** Resolves to `false` if the notification or its reply action no longer exists. */
  sendReply: (threadKey: string, text: string) => Promise<boolean>;
  onChange: Subscribe;
}
