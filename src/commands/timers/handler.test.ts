import { MINUTE_MS, startScheduleApp } from '../../../test/support/scheduleApp';
import { TEST_NOW } from '../../../test/support/testApp';

let app;
beforeEach(async () => {
  app = await startScheduleApp();
});

const listRemainingMinutes = () => app.listPendingTimes().map(time => (time - app.phone.clock.getNow()) / MINUTE_MS);

test.each([
  ['1 second', 'done'],
  ['24 hours', 'done'],
  ['0 seconds', 'error'],
  ['24 hours and 1 second', 'error'],
])('a timer for %s gives %s', async (duration, kind) => {
  expect(await app.submitText(`set a timer for ${duration}`)).toMatchObject({ kind });
  expect(app.listPendingTimes()).toHaveLength(kind === 'done' ? 1 : 0);
});

test('asks for a missing duration, and Undo cancels the timer', async () => {
  expect(await app.submitText('set a rice timer')).toMatchObject({ kind: 'question' });
  expect((await app.submitText('12')).text).toBe('Timer “rice” set for 12 minutes.');
  await app.submitText('undo');
  expect(app.listPendingTimes()).toEqual([]);
});

test.each([
  [['add 2 minutes to the rice timer'], [4, 21]],
  [['take 3 minutes off the 5 minute timer'], [1, 19]],
  [['take 30 minutes off the rice timer'], [4, 19]],
  [['add 24 hours to the rice timer'], [4, 19]],
  [
    ['shorten the rice timer', '9 minutes'],
    [4, 10],
  ],
  [['change the rice timer to 7 minutes'], [4, 7]],
  [
    ['change the rice timer to 7 minutes', 'undo'],
    [4, 19],
  ],
  [['restart the first timer'], [4, 20]],
  [['pause the timer', 'rice'], [4]],
  [
    ['pause the rice timer', 'resume the timer'],
    [4, 19],
  ],
  [['pause all timers'], []],
  [['cancel the egg timer'], [4, 19]],
  [['cancel the last timer'], [19]],
  [['cancel all timers'], [4, 19]],
  [['cancel all timers', 'yes'], []],
  [
    ['cancel all timers', 'yes', 'undo'],
    [4, 19],
  ],
])('%j leaves timers of %j minutes', async (texts, expectedMinutes) => {
  await app.submitTexts('set a rice timer for 20 minutes', 'set a 5 minute timer');
  await app.setNow(TEST_NOW + MINUTE_MS);
  await app.submitTexts(...texts);
  expect(listRemainingMinutes()).toEqual(expectedMinutes);
});

test('"stop the timer" stops the one that rings and leaves the other', async () => {
  await app.submitTexts('set a rice timer for 20 minutes', 'set a 5 minute timer');
  await app.setNow(TEST_NOW + 5 * MINUTE_MS);
  expect((await app.submitText('stop the timer')).text).toBe('Timer stopped.');
  expect((await app.submitText('how much time is left')).text).toBe('The “rice” timer has 15 minutes left.');
});

test('Undo does not bring back a timer whose time has passed', async () => {
  await app.submitTexts('set a 1 minute timer', 'cancel the timer');
  await app.setNow(TEST_NOW + 2 * MINUTE_MS);
  expect(await app.submitText('undo')).toMatchObject({ kind: 'error' });
  expect(app.listDisplayedAlerts()).toEqual([]);
});

test.each([
  [[], 'The stopwatch is running, at 3 minutes.'],
  [['start the stopwatch'], 'The stopwatch is running, at 3 minutes.'],
  [['stop the stopwatch'], 'The stopwatch is stopped at 2 minutes.'],
  [['pause the timer'], 'The stopwatch is stopped at 2 minutes.'],
  [['set a 9 minute timer', 'pause the timer'], 'The stopwatch is running, at 3 minutes.'],
  [['pause the stopwatch', 'resume the stopwatch'], 'The stopwatch is running, at 3 minutes.'],
  [['restart the stopwatch'], 'The stopwatch is running, at 1 minute.'],
  [['reset the stopwatch'], 'The stopwatch is at zero.'],
  [['clear the stopwatch', 'undo'], 'The stopwatch is running, at 3 minutes.'],
])('after %j at 2 minutes, the reply at 3 minutes is "%s"', async (texts, expectedText) => {
  expect((await app.submitText('start a stopwatch')).text).toBe('Stopwatch started.');
  await app.setNow(TEST_NOW + 2 * MINUTE_MS);
  await app.submitTexts(...texts);
  await app.setNow(TEST_NOW + 3 * MINUTE_MS);
  expect((await app.submitText('check the stopwatch')).text).toBe(expectedText);
});

test('records a lap', async () => {
  await app.submitText('start timing');
  await app.setNow(TEST_NOW + MINUTE_MS);
  expect((await app.submitText('lap')).text).toBe('Lap 1: 1 minute.');
});

test('a "stopwatch" with a duration is a timer', async () => {
  await app.submitText('set a stopwatch for 5 minutes');
  expect(listRemainingMinutes()).toEqual([5]);
  await app.submitText('cancel the stopwatch');
  expect(listRemainingMinutes()).toEqual([]);
});
