import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import type { AlertEvent, AlertService } from '../../services/schedule/alerts';
import type { Spec } from '../specs/NativeAlerts';
import { toAlertEvent, toAlertIds, toNotification, toNotificationId, toTrigger } from './notifications';

/** `TASK_KEY` in RescheduleReceiver.kt. */
const RESCHEDULE_TASK_KEY = 'NimboReschedule';

export function createAlertService(nativeAlerts: Spec): AlertService {
  let hasChannels = false;
  return {
    async listAlertIds() {
      // In this order, an alert that fires between the two calls is in both lists rather than in neither.
      const pendingIds = toAlertIds(await notifee.getTriggerNotificationIds());
      const displayedNotifications = await notifee.getDisplayedNotifications();
      return { pendingIds, displayedIds: toAlertIds(displayedNotifications.map(({ id }) => id)) };
    },
    async postAlert(alert) {
      // Notifee cannot create a channel that plays on the alarm stream, which silent mode does not mute.
      if (!hasChannels) await nativeAlerts.createChannels();
      hasChannels = true;
      const now = Date.now();
      if (alert.displayAt > now) {
        await notifee.createTriggerNotification(toNotification(alert, now), toTrigger(alert, now));
      } else {
        await notifee.displayNotification(toNotification(alert, now));
        await notifee.cancelTriggerNotification(toNotificationId(alert.id));
      }
    },
    cancelAlerts: ids => notifee.cancelAllNotifications(ids.map(toNotificationId)),
    stopSound: () => nativeAlerts.stopSound(),
    checkBlocked: type => notifee.isChannelBlocked(type),
    saveRingTimes: timestamps => nativeAlerts.saveRingTimes(timestamps),
    onEvent: listener =>
      notifee.onForegroundEvent(notifeeEvent => {
        const event = toAlertEvent(notifeeEvent);
        if (event) listener(event);
      }),
  };
}

/** Calls `runTask` for each alert event in the background, and without an event after a reboot or clock change. */
export function registerAlertTasks(runTask: (event?: AlertEvent) => Promise<void>): void {
  AppRegistry.registerHeadlessTask(RESCHEDULE_TASK_KEY, () => () => runTask());
  notifee.onBackgroundEvent(async notifeeEvent => {
    const event = toAlertEvent(notifeeEvent);
    if (event) await runTask(event);
  });
}
