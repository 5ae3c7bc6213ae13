/**
 * @jest-environment ./test/jest/timeZoneEnvironment.js
 * @time-zone Europe/Madrid
 */
import { createMarchTime, MINUTE_MS, startScheduleApp } from '../../../test/support/scheduleApp';
import { flushPromises, TEST_NOW } from '../../../test/support/testApp';
import { MAX_ACTIVE_ITEM_COUNT } from '../../domain/schedule/item';
import { settingsChanged } from '../settings/slice';
import { selectToast } from '../toasts/slice';
import { createItem, handleAlertEvent } from './sagas';
import { itemActionRequested, itemCreationRequested, ringingStopRequested } from './slice';

async function startWithRequests(...texts) {
  const app = await startScheduleApp();
  await app.submitTexts(...texts);
  return app;
}

async function restartApp(app) {
  const restartedApp = await app.restartApp();
  await flushPromises();
  return restartedApp;
}

describe('firing', () => {
  test('a reminder fires at its time, once, and a tap dismisses it', async () => {
    const app = await startWithRequests('remind me tomorrow at 9 to call the vet');
    await app.setNow(createMarchTime(11, 9) - 1);
    expect(app.listDisplayedAlerts()).toEqual([]);

    await app.setNow(createMarchTime(11, 9));
    await app.setNow(createMarchTime(11, 12));
    expect(app.listCalls('alerts.display')).toMatchObject([{ type: 'notice', title: 'Call the vet' }]);
    expect(app.listItems()).toMatchObject([{ state: 'fired' }]);

    await app.respondToAlert('press');
    expect(app.listItems()).toMatchObject([{ state: 'dismissed' }]);
  });

  test('the end of the countdown notification does not dismiss the ringing timer', async () => {
    const app = await startWithRequests('set a 1 second timer');
    await app.setNow(TEST_NOW + 1000);
    expect(app.listDisplayedAlerts()).toMatchObject([{ type: 'ring' }]);

    await app.respondToAlert('addMinute');
    expect(app.listItems()).toMatchObject([{ state: 'scheduled', dueAt: TEST_NOW + 61_000 }]);
    expect(app.listDisplayedAlerts()).toMatchObject([{ type: 'countdown' }]);
  });

  test('an unanswered alarm sounds again each minute, ends after ten and is reported as missed', async () => {
    const app = await startWithRequests('wake me up at 7');
    for (let minute = 0; minute <= 10; minute++) {
      await app.setNow(createMarchTime(11, 7, minute));
      expect(app.listDisplayedAlerts()).toHaveLength(1);
    }
    expect(app.listCalls('alerts.display').filter(({ type }) => type === 'ring')).toHaveLength(10);
    expect(app.listDisplayedAlerts()).toMatchObject([{ type: 'notice', title: 'Missed alarm' }]);
    expect(app.listPendingTimes()).toEqual([]);
  });

  test('a weekday alarm keeps its time after a snooze and continues after the weekend', async () => {
    const app = await startWithRequests('set an alarm for 7 am on weekdays');
    await app.setNow(createMarchTime(12, 7));
    await app.respondToAlert('snooze');
    expect(app.listDisplayedAlerts()).toEqual([]);
    expect(app.listPendingTimes().slice(0, 2)).toEqual([createMarchTime(12, 7, 10), createMarchTime(15, 7)]);

    await app.setNow(createMarchTime(12, 7, 10));
    await app.respondToAlert('dismiss');
    expect(app.listItems()).toMatchObject([{ state: 'scheduled', dueAt: createMarchTime(15, 7) }]);
    expect(app.phone.alerts.ringTimes.get()).toEqual([15, 16, 17].map(day => createMarchTime(day, 7)));
  });

  test('ended items are removed after a week, but an alarm that is switched off stays', async () => {
    const app = await startWithRequests('set a 5 minute timer', 'cancel the timer', 'wake me up at 7');
    await app.dispatch(itemActionRequested({ id: app.listItems()[1].id, action: 'switchOff' }));
    await app.setNow(createMarchTime(20, 12));
    expect(app.listItems()).toMatchObject([{ kind: 'alarm' }]);

    await app.dispatch(itemActionRequested({ id: app.listItems()[0].id, action: 'switchOn' }));
    expect(app.listPendingTimes()).toEqual([createMarchTime(21, 7)]);
  });
});

describe('without a running app', () => {
  test('a daily alarm rings on three days and stops by itself', async () => {
    const app = await startWithRequests('set an alarm for 7 am every day');
    app.runtime.stopSagas();
    await flushPromises();
    for (const day of [11, 12, 13]) {
      await app.setNow(createMarchTime(day, 7));
      expect(app.listDisplayedAlerts()).toMatchObject([{ type: 'ring' }]);
      await app.setNow(createMarchTime(day, 7, 10));
      expect(app.listDisplayedAlerts()).toEqual([]);
    }
  });

  test('a new process posts the pending alerts again, since a force stop removes them unnoticed', async () => {
    const { phone } = await startWithRequests('wake me up at 7');
    const app = await startScheduleApp({
      disk: phone.device.disk,
      preparePhone: ({ alerts }) => void jest.spyOn(alerts, 'postAlert'),
    });
    await app.runSaga(handleAlertEvent);
    expect(app.phone.alerts.postAlert.mock.calls.map(([alert]) => alert.displayAt)).toEqual([createMarchTime(11, 7)]);
  });

  test.each([
    [3, 'ring'],
    [90, 'notice'],
  ])('an alarm that was due %i minutes before the phone was turned on gives a %s', async (minutes, type) => {
    const { phone } = await startWithRequests('wake me up at 7');
    const app = await startScheduleApp({ disk: phone.device.disk, frozenAt: createMarchTime(11, 7, minutes) });
    await app.runSaga(handleAlertEvent);
    expect(app.listDisplayedAlerts()).toMatchObject([{ type }]);
  });

  test('a paused timer keeps its remaining time', async () => {
    let app = await startWithRequests('set a 10 minute timer');
    await app.setNow(TEST_NOW + 4 * MINUTE_MS);
    await app.submitText('pause the timer');
    await app.setNow(TEST_NOW + 60 * MINUTE_MS);
    app = await restartApp(app);
    expect(app.listPendingTimes()).toEqual([]);
    await app.submitText('resume the timer');
    expect(app.listPendingTimes()).toEqual([TEST_NOW + 66 * MINUTE_MS]);
  });
});

describe('clock and zone changes', () => {
  async function changeTimeZone(app, timeZone) {
    app.phone.clock.getTimeZone = () => timeZone;
    await app.runSaga(handleAlertEvent);
  }

  test('a time of day follows the zone, and a duration does not', async () => {
    const app = await startWithRequests('wake me up at 7', 'remind me in 3 hours to stretch', 'set a 2 hour timer');
    await changeTimeZone(app, 'America/New_York');
    expect(app.listPendingTimes()).toEqual([
      TEST_NOW + 120 * MINUTE_MS,
      TEST_NOW + 180 * MINUTE_MS,
      Date.parse('2027-03-11T07:00-05:00'),
    ]);
  });

  test.each(['remind me at 4 pm to check in', 'remind me every day at 4 pm to check in'])(
    '"%s" fires when the new zone is already past its time',
    async text => {
      const app = await startWithRequests(text);
      await changeTimeZone(app, 'Asia/Dubai');
      expect(app.listDisplayedAlerts()).toMatchObject([{ title: 'Check in' }]);
    },
  );

  test.each([
    ['2027-03-27T12:00', '7', ['2027-03-28T07:00+02:00', '2027-03-29T07:00+02:00']],
    ['2027-03-27T12:00', '2:30', ['2027-03-28T03:30+02:00', '2027-03-29T02:30+02:00']],
    ['2027-10-30T12:00', '2:30', ['2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00']],
  ])('a daily alarm set on %s for %s am keeps its time across daylight saving', async (now, time, expectedTimes) => {
    const app = await startScheduleApp({ frozenAt: Date.parse(now) });
    await app.submitText(`set an alarm for ${time} am every day`);
    expect(app.listPendingTimes().slice(0, 2)).toEqual(expectedTimes.map(Date.parse));
  });

  test('a daily alarm recovers from a clock that was wrongly set ahead', async () => {
    const app = await startWithRequests('set an alarm for 7 am every day');
    await app.setNow(Date.parse('2035-01-01T12:00'));
    await app.respondToAlert('remove');
    await app.setNow(TEST_NOW);
    expect(app.listPendingTimes()[0]).toBe(createMarchTime(11, 7));
  });
});

describe('failures', () => {
  test.each(['notifications', 'exactAlarms'])('nothing is scheduled until %s is granted', async permission => {
    const app = await startScheduleApp();
    app.phone.permissions.setStatus(permission, 'denied');
    expect(await app.submitText('remind me in 1 minute to stir')).toMatchObject({
      kind: 'error',
      actions: [{ command: { slots: { permission } } }],
    });
    expect(app.listItems()).toEqual([]);

    await app.setNow(TEST_NOW + 2 * MINUTE_MS);
    app.phone.permissions.setStatus(permission, 'granted');
    await flushPromises();
    expect(app.listPendingTimes()).toEqual([TEST_NOW + 3 * MINUTE_MS]);
  });

  test('a blocked alarm channel counts as a missing permission', async () => {
    const app = await startScheduleApp();
    app.phone.alerts.blockedTypes.set(['ring']);
    await app.dispatch(itemCreationRequested({ kind: 'timer', durationSeconds: 60 }));
    expect(app.listItems()).toEqual([]);
    await app.dispatch(app.select(selectToast).button.action);
    expect(app.listCalls('permissions.openPermissionSettings')).toEqual(['notifications']);
  });

  test('after a permission is revoked, an alarm is not reported as set but can be cancelled', async () => {
    const app = await startWithRequests('wake me up at 7');
    app.phone.permissions.setStatus('exactAlarms', 'denied');
    expect(await app.submitText('what alarms do I have')).toMatchObject({ kind: 'error' });
    expect(await app.submitText('cancel my alarm')).toMatchObject({ kind: 'done' });
  });

  test.each([
    ['storage is full', phone => phone.storage.failure.set('write')],
    ['Android rejects the alert', phone => (phone.alerts.postAlert = () => Promise.reject(new Error('rejected')))],
  ])('a new item is reverted when %s', async (_description, injectFault) => {
    const app = await startWithRequests('wake me up at 7');
    injectFault(app.phone);
    await app.dispatch(itemCreationRequested({ kind: 'timer', durationSeconds: 60 }));
    expect(app.select(selectToast).text).toContain('nothing was changed');
    expect(app.listItems()).toMatchObject([{ kind: 'alarm' }]);
    expect(app.listPendingTimes()).toEqual([createMarchTime(11, 7)]);
  });

  test('with unreadable storage, an alarm still rings and can be stopped', async () => {
    const { phone } = await startWithRequests('wake me up at 7');
    const app = await startScheduleApp({
      disk: phone.device.disk,
      preparePhone: ({ storage }) => storage.failure.set('read'),
    });
    await app.runSaga(handleAlertEvent);
    await app.setNow(createMarchTime(11, 7));
    expect(app.listDisplayedAlerts()).toMatchObject([{ type: 'ring' }]);
    await app.dispatch(ringingStopRequested());
    expect(app.listDisplayedAlerts()).toEqual([]);
  });

  test('an item past the limit is refused', async () => {
    const app = await startScheduleApp();
    for (let index = 1; index <= MAX_ACTIVE_ITEM_COUNT; index++)
      await app.runSaga(createItem, { kind: 'timer', durationSeconds: index });
    expect(await app.submitText('wake me up at 7')).toMatchObject({
      kind: 'error',
      text: expect.stringContaining('100'),
    });
  });
});

test('pending notifications follow the language', async () => {
  const app = await startWithRequests('wake me up at 7');
  await app.dispatch(settingsChanged({ language: 'es' }));
  expect(app.phone.alerts.pendingAlerts.get()).toMatchObject([{ title: 'Alarma' }]);
});
