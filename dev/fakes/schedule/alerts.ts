import type { Alert, AlertAction, AlertEvent, AlertService, AlertType } from '../../../src/services/schedule/alerts';
import type { Unsubscribe } from '../../../src/services/subscription';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, createState, type FakeState } from '../device';

export interface FakeAlerts extends AlertService {
  pendingAlerts: FakeState<Alert[]>;
  displayedAlerts: FakeState<Alert[]>;
  blockedTypes: FakeState<AlertType[]>;
  ringTimes: FakeState<number[]>;
  /** A `ring` alert then opens the ringing screen by itself, as it does on a locked phone. */
  opensFullScreen: FakeState<boolean>;
  /** Taps the notification (`press`), swipes it away (`remove`) or taps one of its buttons. */
  respondToAlert: (alert: Alert, action: AlertAction | 'press' | 'remove') => void;
}

/** Like Android, it displays and removes alerts without the app, and silently drops them without a permission. */
export function createFakeAlerts({ clock, device, permissions, windows }: BaseFakes): FakeAlerts {
  const pendingAlerts = device.createDurableState<Alert[]>('pendingAlerts', []);
  const displayedAlerts = device.createDurableState<Alert[]>('displayedAlerts', []);
  const blockedTypes = createState<AlertType[]>([]);
  const ringTimes = createState<number[]>([]);
  const opensFullScreen = createState(false);
  const events = createEmitter<AlertEvent>();
  let cancelTimeout: Unsubscribe | undefined;

  const emitEvent = ({ itemId, type, dueAt }: Alert, action: AlertEvent['action']): void =>
    events.emit({ itemId, type, dueAt, action });

  function removeAlerts(state: FakeState<Alert[]>, isRemoved: (alert: Alert) => boolean): Alert[] {
    const removedAlerts = state.get().filter(isRemoved);
    if (removedAlerts.length > 0) state.set(state.get().filter(alert => !isRemoved(alert)));
    return removedAlerts;
  }

  function openWindowOnce(name: string): void {
    const topActivity = windows.activityStack.get().at(-1);
    if (!topActivity || !('windowId' in topActivity) || topActivity.initialRoute?.name !== name)
      windows.openWindow({ name });
  }

  function displayAlert(alert: Alert): void {
    if (permissions.statuses.get().notifications !== 'granted') return;
    displayedAlerts.set([...displayedAlerts.get().filter(({ id }) => id !== alert.id), alert]);
    device.logCall('alerts.display', { type: alert.type, title: alert.title, body: alert.body });
    if (alert.type === 'ring' && opensFullScreen.get()) openWindowOnce('Ringing');
    emitEvent(alert, 'display');
  }

  function scheduleNextChange(): void {
    cancelTimeout?.();
    const changeAt = Math.min(
      ...pendingAlerts.get().map(alert => alert.displayAt),
      ...displayedAlerts.get().map(alert => alert.endsAt ?? Infinity),
    );
    if (changeAt < Infinity) cancelTimeout = clock.scheduleTimeout(applyDueChanges, changeAt - clock.getNow());
  }

  function applyDueChanges(): void {
    const now = clock.getNow();
    const dueAlerts = removeAlerts(pendingAlerts, alert => alert.displayAt <= now);
    if (permissions.statuses.get().exactAlarms === 'granted') dueAlerts.forEach(displayAlert);
    for (const alert of removeAlerts(displayedAlerts, ({ endsAt = Infinity }) => endsAt <= now))
      emitEvent(alert, 'remove');
    scheduleNextChange();
  }

  scheduleNextChange();
  return {
    pendingAlerts,
    displayedAlerts,
    blockedTypes,
    ringTimes,
    opensFullScreen,
    respondToAlert(alert, action) {
      if (action !== 'press' || alert.type === 'notice') removeAlerts(displayedAlerts, ({ id }) => id === alert.id);
      emitEvent(alert, action);
      if (action === 'press') openWindowOnce(alert.type === 'ring' ? 'Ringing' : 'Schedule');
    },
    listAlertIds: convertToAsync(() => ({
      pendingIds: pendingAlerts.get().map(alert => alert.id),
      displayedIds: displayedAlerts.get().map(alert => alert.id),
    })),
    postAlert: convertToAsync(alert => {
      removeAlerts(pendingAlerts, ({ id }) => id === alert.id);
      if (alert.displayAt <= clock.getNow()) displayAlert(alert);
      else pendingAlerts.set([...pendingAlerts.get(), alert]);
      scheduleNextChange();
    }),
    cancelAlerts: convertToAsync(ids => {
      for (const state of [pendingAlerts, displayedAlerts]) removeAlerts(state, ({ id }) => ids.includes(id));
    }),
    stopSound: convertToAsync(() => void removeAlerts(displayedAlerts, ({ type }) => type === 'ring')),
    checkBlocked: convertToAsync(type => blockedTypes.get().includes(type)),
    saveRingTimes: convertToAsync(ringTimes.set),
    onEvent: events.subscribe,
  };
}
