import { createFakeClock } from '../../../dev/fakes/core/clock';
import { createEmitter, createFakeDevice } from '../../../dev/fakes/device';
import { createQueryCache } from './queryCache';
import { createRefreshScheduler, getNextTickAt } from './scheduler';

const MINUTE_MS = 60_000;
const VISIBLE = { isVisible: true, isBatterySaverOn: false };

function createHarness() {
  const fakeClock = createFakeClock(createFakeDevice(new Map()), 0);
  const timeouts = new Set();
  const clockChanges = createEmitter();
  const clock = {
    getNow: fakeClock.getNow,
    onChange: clockChanges.subscribe,
    scheduleTimeout(callback, delayMs) {
      const cancelTimeout = fakeClock.scheduleTimeout(callback, delayMs);
      timeouts.add(cancelTimeout);
      return () => timeouts.delete(cancelTimeout) && cancelTimeout();
    },
  };
  const scheduler = createRefreshScheduler(clock);
  return {
    scheduler,
    timeouts,
    cache: createQueryCache({ services: { clock, logger: { logError: jest.fn() } } }, scheduler),
    query: { key: 'polled', intervalMs: MINUTE_MS, loadData: jest.fn(async () => clock.getNow()) },
    advanceMinutes(minuteCount) {
      for (let second = 0; second < minuteCount * 60; second++) fakeClock.advanceBy(1000);
    },
    changeSystemTime(offsetMs) {
      fakeClock.advanceBy(offsetMs);
      clockChanges.emit();
    },
  };
}

test('all tasks share one timeout, which ends with the last task', () => {
  const { scheduler, timeouts, advanceMinutes } = createHarness();
  const tasks = [1000, MINUTE_MS, 5 * MINUTE_MS].map(intervalMs => ({
    getDueAt: now => getNextTickAt(now, intervalMs),
    runTask: jest.fn(),
  }));
  const removers = tasks.map(scheduler.addTask);
  advanceMinutes(5);
  expect(tasks.map(task => task.runTask.mock.calls.length)).toEqual([300, 5, 1]);
  expect(timeouts.size).toBe(1);

  removers.forEach(removeTask => removeTask());
  expect(timeouts.size).toBe(0);
});

test.each([
  ['at its interval', VISIBLE, 61],
  ['every 30 minutes in battery saver', { isVisible: true, isBatterySaverOn: true }, 3],
  ['once while hidden', { isVisible: false, isBatterySaverOn: false }, 1],
])('a query that two widgets observe for an hour is read %s', (_name, options, expectedCount) => {
  const { cache, query, advanceMinutes } = createHarness();
  cache.observeQuery(query, options, jest.fn());
  cache.observeQuery(query, options, jest.fn());
  advanceMinutes(60);
  expect(query.loadData).toHaveBeenCalledTimes(expectedCount);
});

test('returning to Home does not bypass the battery saver limit', () => {
  const { cache, query, advanceMinutes } = createHarness();
  cache.observeQuery(query, { isVisible: false, isBatterySaverOn: true }, jest.fn());
  for (let visitIndex = 0; visitIndex < 4; visitIndex++) {
    cache.observeQuery(query, { isVisible: true, isBatterySaverOn: true }, jest.fn())();
    advanceMinutes(10);
  }
  expect(query.loadData).toHaveBeenCalledTimes(2);
});

test('polling continues after the system time is set back', () => {
  const { cache, query, advanceMinutes, changeSystemTime } = createHarness();
  cache.observeQuery(query, VISIBLE, jest.fn());
  changeSystemTime(-600 * MINUTE_MS);
  advanceMinutes(1);
  expect(query.loadData).toHaveBeenCalledTimes(3);
});

test('a change event is read in battery saver, and a slower, older read does not replace it', async () => {
  const { cache } = createHarness();
  const changes = createEmitter();
  const resolvers = [];
  const query = {
    key: 'observed',
    loadData: () => new Promise(resolve => resolvers.push(resolve)),
    subscribe: (_services, listener) => changes.subscribe(listener),
  };
  cache.observeQuery(query, { isVisible: true, isBatterySaverOn: true }, jest.fn());
  changes.emit();
  resolvers[1]('newer');
  resolvers[0]('older');
  await new Promise(setImmediate);
  expect(cache.getResult(query)).toEqual({ data: 'newer', hasFailed: false });
});

test('a failed read is reported and recovers at the next interval', async () => {
  const { cache, query, advanceMinutes } = createHarness();
  query.loadData.mockRejectedValueOnce(new Error('read failed'));
  cache.observeQuery(query, VISIBLE, jest.fn());
  await new Promise(setImmediate);
  expect(cache.getResult(query)).toEqual({ hasFailed: true });

  advanceMinutes(1);
  await new Promise(setImmediate);
  expect(cache.getResult(query)).toEqual({ data: MINUTE_MS, hasFailed: false });
});
