import type { Subscribe } from '../subscription';

/** `ring` loops the alarm sound, `notice` plays the notification sound once, and `countdown` is silent. */
export type AlertType = 'ring' | 'notice' | 'countdown';

export type AlertAction = 'addMinute' | 'cancel' | 'dismiss' | 'snooze';

/** One notification of a reminder, alarm or timer. Times are epoch milliseconds. */
export interface Alert {
  id: string;
  itemId: string;
  type: AlertType;
  /** The occurrence of the item that the alert is about. */
  dueAt: number;
  displayAt: number;
  /** When Android removes the notification, which ends its sound. */
  endsAt?: number;
  title: string;
  body: string;
  buttons: { action: AlertAction; label: string }[];
}

export interface AlertEvent extends Pick<Alert, 'itemId' | 'type' | 'dueAt'> {
  /** `remove` is a swipe or the arrival of `endsAt`: Android does not tell them apart. */
  action: AlertAction | 'display' | 'press' | 'remove';
}

export interface AlertService {
  listAlertIds: () => Promise<{ pendingIds: string[]; displayedIds: string[] }>;
  /** Displays `alert` at its `displayAt`, or at once if that has passed. It replaces an alert with the same id. */
  postAlert: (alert: Alert) => Promise<void>;
  cancelAlerts: (ids: string[]) => Promise<void>;
  /** Removes every displayed `ring` alert. */
  stopSound: () => Promise<void>;
  /** Resolves to whether the user has turned off the notification channel of `type`. */
  checkBlocked: (type: AlertType) => Promise<boolean>;
  /** Sets the times at which the phone rings between a reboot and the first unlock, while alerts are unreadable. */
  saveRingTimes: (timestamps: number[]) => Promise<void>;
  /** Events while the app is in the foreground. The entry point receives the others as background tasks. */
  onEvent: Subscribe<AlertEvent>;
}
