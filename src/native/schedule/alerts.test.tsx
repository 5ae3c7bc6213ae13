import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

// Notifee's own JavaScript, with its validators, runs on a recording native module.
const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  getDisplayedNotifications: async () => [{ id: 'alert/shown' }, { id: '42' }],
  getTriggerNotificationIds: async () => ['alert/waiting'],
};
NativeModules.NotifeeApiModule = nativeNotifee;
const headlessTasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((key, getTask) => headlessTasks.set(key, getTask));
const { AlarmType, EventType } = jest.requireActual('@notifee/react-native');
const { createAlertService, registerAlertTasks } = jest.requireActual('./alerts');

const EVENT_NAME = 'app.notifee.notification-event';
const NOW = 1_800_000_000_000;
const ALERT = {
  id: 'first',
  itemId: 'item',
  type: 'ring',
  dueAt: NOW + 60_000,
  displayAt: NOW + 60_000,
  endsAt: NOW + 660_000,
  title: 'Alarm',
  body: '07:00',
  buttons: [{ action: 'dismiss', label: 'Stop' }],
};
const service = createAlertService({ createChannels: async () => {} });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

test('a ring is an alarm clock with a looping sound that times out', async () => {
  await service.postAlert(ALERT);
  expect(nativeNotifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        android: {
          channelId: 'ring',
          loopSound: true,
          timeoutAfter: 600_000,
          fullScreenAction: { launchActivity: 'app.nimbo.alerts.RingingActivity' },
        },
      },
      { timestamp: ALERT.displayAt, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ],
  ]);
});

test('a reminder is exact while the phone is idle, and its text is not read as HTML', async () => {
  await service.postAlert({
    ...ALERT,
    type: 'notice',
    endsAt: undefined,
    title: 'Check that a<b in the R&D report today',
  });
  const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.calls[0];
  expect(notification.title).toBe('Check that a&#60;b in the R&#38;D report today');
  expect(notification.android.style.text).toBe(notification.title);
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
});

test('an alert that becomes due while it is posted is not rejected', async () => {
  Date.now.mockReturnValueOnce(NOW).mockReturnValue(NOW + 5);
  await service.postAlert({ ...ALERT, displayAt: NOW + 1 });
  expect(nativeNotifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test.each(['ring', 'countdown'])('an overdue %s is displayed at once for its remaining time', async type => {
  await service.postAlert({ ...ALERT, type, displayAt: 0, endsAt: NOW + 5_000 });
  expect(nativeNotifee.displayNotification.mock.calls).toMatchObject([[{ android: { timeoutAfter: 5_000 } }]]);
  expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('lists no notification of another feature', async () => {
  expect(await service.listAlertIds()).toEqual({ pendingIds: ['waiting'], displayedIds: ['shown'] });
});

test('button presses arrive in the foreground and in the background', async () => {
  const handleEvent = jest.fn();
  service.onEvent(handleEvent);
  registerAlertTasks(handleEvent);
  const notification = { id: 'alert/first', data: { itemId: 'item', type: 'ring', dueAt: NOW } };
  const createPress = id => ({ type: EventType.ACTION_PRESS, detail: { notification, pressAction: { id } } });

  DeviceEventEmitter.emit(EVENT_NAME, { type: EventType.TRIGGER_NOTIFICATION_CREATED, detail: { notification } });
  DeviceEventEmitter.emit(EVENT_NAME, createPress('snooze'));
  await headlessTasks.get(EVENT_NAME)()(createPress('dismiss'));
  expect(handleEvent.mock.calls.flat()).toEqual([
    { itemId: 'item', type: 'ring', dueAt: NOW, action: 'snooze' },
    { itemId: 'item', type: 'ring', dueAt: NOW, action: 'dismiss' },
  ]);
});
