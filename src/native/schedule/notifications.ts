import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
} from '@notifee/react-native';
import type { Alert, AlertAction, AlertEvent, AlertType } from '../../services/schedule/alerts';

/** Tells alerts from the app's other notifications, which Notifee lists too. */
const ID_PREFIX = 'alert/';
/** Notifee rejects a trigger that is not in the future, and stores it asynchronously before it can fire. */
const MIN_TRIGGER_DELAY_MS = 500;
/** A title has one line. A longer one is repeated in the expanded notification. */
const MAX_TITLE_LENGTH = 30;

const OPEN_RINGING = { id: 'open', launchActivity: 'app.nimbo.alerts.RingingActivity' };
const OPEN_SCHEDULE = { id: 'open', launchActivity: 'app.nimbo.alerts.ScheduleActivity' };

/** `lightUpScreen` is not used: Notifee never releases its wake locks. */
const OPTIONS_BY_TYPE: Record<AlertType, NotificationAndroid> = {
  ring: {
    autoCancel: false,
    category: AndroidCategory.ALARM,
    fullScreenAction: OPEN_RINGING,
    importance: AndroidImportance.HIGH,
    loopSound: true,
    ongoing: true,
    pressAction: OPEN_RINGING,
    visibility: AndroidVisibility.PUBLIC,
  },
  notice: { category: AndroidCategory.REMINDER, importance: AndroidImportance.HIGH, pressAction: OPEN_SCHEDULE },
  countdown: {
    autoCancel: false,
    chronometerDirection: 'down',
    ongoing: true,
    pressAction: OPEN_SCHEDULE,
    showChronometer: true,
  },
};

/** Notifee parses titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

export function toNotificationId(alertId: string): string {
  return ID_PREFIX + alertId;
}

export function toAlertIds(notificationIds: (string | undefined)[]): string[] {
  return notificationIds.flatMap(id => (id?.startsWith(ID_PREFIX) ? [id.slice(ID_PREFIX.length)] : []));
}

export function toNotification(alert: Alert, now: number): Notification {
  const { itemId, type, dueAt, displayAt, endsAt } = alert;
  const title = escapeHtml(alert.title);
  const body = escapeHtml(alert.body);
  return {
    id: toNotificationId(alert.id),
    title,
    body,
    data: { itemId, type, dueAt },
    android: {
      ...OPTIONS_BY_TYPE[type],
      actions: alert.buttons.map(({ action, label }) => ({ title: label, pressAction: { id: action } })),
      channelId: type,
      smallIcon: 'ic_notification',
      ...(alert.title.length > MAX_TITLE_LENGTH && { style: { type: AndroidStyle.BIGTEXT, title: body, text: title } }),
      ...(endsAt !== undefined && { timeoutAfter: Math.max(endsAt - Math.max(displayAt, now), 1) }),
      ...(type === 'countdown' && { timestamp: endsAt }),
    },
  };
}

/** Notifee's default, WorkManager, is inexact. Only what rings is an alarm clock, which Android shows as the next alarm. */
export function toTrigger({ type, displayAt }: Alert, now: number): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(displayAt, now + MIN_TRIGGER_DELAY_MS),
    alarmManager: { type: type === 'ring' ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  };
}

const ACTIONS_BY_EVENT_TYPE: Partial<Record<EventType, AlertEvent['action']>> = {
  [EventType.DELIVERED]: 'display',
  [EventType.DISMISSED]: 'remove',
  [EventType.PRESS]: 'press',
};

export function toAlertEvent({ type, detail: { notification, pressAction } }: Event): AlertEvent | null {
  const action = type === EventType.ACTION_PRESS ? (pressAction?.id as AlertAction) : ACTIONS_BY_EVENT_TYPE[type];
  if (!action || !notification?.id?.startsWith(ID_PREFIX)) return null;
  return { ...(notification.data as Omit<AlertEvent, 'action'>), action };
}
