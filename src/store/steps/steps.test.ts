import fc from 'fast-check';
import { flushPromises, startTestApp, TEST_NOW } from '../../../test/support/testApp';
import { countStreakDays, distributeSteps } from '../../domain/steps';
import { settingsChanged } from '../settings/slice';
import { selectStepsByDate, selectStepSensorStatus } from './slice';

const HOUR_MS = 3_600_000;

async function startCountingApp(preparePhone) {
  const app = await startTestApp({
    preparePhone(phone) {
      phone.permissions.grantPermissions(['activityRecognition']);
      preparePhone?.(phone);
    },
  });
  await flushPromises();
  return app;
}

async function runInBackground({ phone }, operation) {
  phone.windows.openExternalScreen({ title: 'Another app' });
  operation(phone);
  phone.windows.pressBack();
  await flushPromises();
}

test('counts from the first sample, live, and only once after a restart', async () => {
  const app = await startCountingApp(phone => phone.stepCounter.addSteps(90_000));
  app.phone.stepCounter.addSteps(120);
  app.phone.stepCounter.recordSample();
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 120 });
  const restartedApp = await app.restartApp();
  await flushPromises();
  expect(restartedApp.select(selectStepsByDate)).toEqual({ '2027-03-10': 120 });
});

test.each([40, 500, 900])('adds the %i steps after a reboot to the 500 before it', async stepCount => {
  const app = await startCountingApp();
  await runInBackground(app, ({ stepCounter }) => {
    stepCounter.addSteps(500);
    stepCounter.recordSample();
    stepCounter.rebootSensor();
    stepCounter.addSteps(stepCount);
  });
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 500 + stepCount });
});

test('assigns background steps to the day on which they were taken', async () => {
  const app = await startCountingApp();
  await runInBackground(app, ({ clock, stepCounter }) => {
    clock.advanceBy(8 * HOUR_MS);
    stepCounter.addSteps(3000);
    clock.advanceBy(3 * HOUR_MS);
    stepCounter.recordSample();
    clock.advanceBy(6 * HOUR_MS);
    stepCounter.addSteps(25);
  });
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 3000, '2027-03-11': 25 });
});

test('divides a walk across midnight in proportion to time', async () => {
  const app = await startCountingApp(phone => phone.clock.setNow(new Date(2027, 2, 10, 23, 45).getTime()));
  await runInBackground(app, ({ clock, stepCounter }) => {
    clock.advanceBy(HOUR_MS / 3);
    stepCounter.addSteps(2000);
  });
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 1500, '2027-03-11': 500 });
});

test('battery saver defers the count to the next resume and loses no step', async () => {
  const app = await startCountingApp();
  await app.dispatch(settingsChanged({ batterySaver: true }));
  app.phone.stepCounter.addSteps(70);
  expect(app.select(selectStepsByDate)).toEqual({});
  await runInBackground(app, phone => phone.stepCounter.addSteps(5));
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 75 });
});

test.each([
  ['missing', 'noSensor', 'no step sensor'],
  ['failing', 'failed', 'couldn’t read'],
])('reports a %s sensor', async (sensorState, status, text) => {
  const app = await startCountingApp(phone => phone.stepCounter.sensorState.set(sensorState));
  expect(app.select(selectStepSensorStatus)).toBe(status);
  expect(await app.submitText('how many steps have I taken')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining(text),
  });
});

test('starts counting when the permission is granted', async () => {
  const app = await startTestApp({
    preparePhone: phone => phone.permissions.setStatus('activityRecognition', 'denied'),
  });
  expect((await app.submitText('how many steps have I taken')).text).toContain('physical activity');
  expect(app.select(selectStepSensorStatus)).toBe('noPermission');
  app.phone.permissions.setStatus('activityRecognition', 'granted');
  await flushPromises();
  app.phone.stepCounter.addSteps(9);
  expect(app.select(selectStepsByDate)).toEqual({ '2027-03-10': 9 });
});

test('the shares of any two samples are positive integers that add up to the steps taken', () => {
  const duration = fc.integer({ min: 60_000, max: 400 * HOUR_MS });
  const count = fc.nat(100_000);
  fc.assert(
    fc.property(
      count,
      count,
      duration,
      duration,
      duration,
      fc.boolean(),
      (first, second, uptimeMs, gapMs, lastStepUptimeMs, isRebooted) => {
        const previous = { totalSteps: first, bootCount: 1, timestamp: TEST_NOW, uptimeMs, lastStepUptimeMs: 0 };
        const sample = {
          totalSteps: (isRebooted ? 0 : first) + second,
          bootCount: isRebooted ? 2 : 1,
          timestamp: TEST_NOW + gapMs,
          uptimeMs: (isRebooted ? 0 : uptimeMs) + gapMs,
          lastStepUptimeMs,
        };
        const shares = distributeSteps(previous, sample).map(([, steps]) => steps);
        expect(shares.every(steps => Number.isInteger(steps) && steps > 0)).toBe(true);
        expect(shares.reduce((sum, steps) => sum + steps, 0)).toBe(second);
      },
    ),
    { seed: 7 },
  );
});

test.each([
  ['a restart of the sensor hub', { totalSteps: 30 }, [['2027-03-10', 30]]],
  ['an older value that arrives late', { totalSteps: 4999 }, []],
  ['a restart of the system process', { totalSteps: 5020, bootCount: 2 }, [['2027-03-10', 20]]],
])('%s adds only the steps that were taken', (_, changes, expected) => {
  const previous = { totalSteps: 5000, bootCount: 1, timestamp: TEST_NOW, uptimeMs: HOUR_MS, lastStepUptimeMs: 0 };
  const sample = { ...previous, timestamp: TEST_NOW + 60_000, uptimeMs: HOUR_MS + 60_000, ...changes };
  expect(distributeSteps(previous, sample)).toEqual(expected);
});

test('a streak survives an unfinished today and ends at a missed day', () => {
  const stepsByDate = { '2027-03-06': 9000, '2027-03-08': 8000, '2027-03-09': 8200, '2027-03-10': 10 };
  expect(countStreakDays(stepsByDate, 8000, TEST_NOW)).toBe(2);
  expect(countStreakDays({ ...stepsByDate, '2027-03-10': 8000 }, 8000, TEST_NOW)).toBe(3);
});
