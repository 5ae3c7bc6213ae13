import fc from 'fast-check';
import { planAlerts } from './alertPlan';
import { formatCountdown } from './item';
import { DAY_MS, toWallClock } from './occurrences';
import { advanceItem, buildItem, dismissItem, snoozeItem } from './transitions';

const timeZones = fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
const steps = fc.record({
  elapsedMs: fc.integer({ min: 0, max: 20 * DAY_MS }),
  timeZone: timeZones,
  respond: fc.constantFrom(dismissItem, snoozeItem, item => item),
});

test('a repeating alarm always has a planned ring at its local time within a week', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 4 * 60, max: 24 * 60 - 1 }),
      fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      fc.array(steps, { minLength: 1, maxLength: 10 }),
      (minuteOfDay, weekdays, history) => {
        let reading = { now: Date.UTC(2027, 2, 10), timeZone: 'Europe/Madrid' };
        let item = buildItem({ kind: 'alarm', wallClock: Date.UTC(2027, 2, 9, 0, minuteOfDay), weekdays }, reading);
        for (const { elapsedMs, timeZone, respond } of history) {
          reading = { now: reading.now + elapsedMs, timeZone };
          item = advanceItem(item, reading);
          if (item.state === 'fired') item = respond(item, reading);
          expect(advanceItem(item, reading)).toBe(item);

          const regularRings = planAlerts(item, reading).filter(({ type, displayAt }) => {
            const wallClock = toWallClock(displayAt, timeZone);
            const isRegular =
              wallClock % DAY_MS === minuteOfDay * 60_000 && weekdays.includes(new Date(wallClock).getUTCDay());
            return type === 'ring' && isRegular && displayAt > reading.now;
          });
          expect(regularRings[0].displayAt - reading.now).toBeLessThan(7.1 * DAY_MS);
        }
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});

test.each([
  [0, '0:00'],
  [545, '9:05'],
  [3_605, '1:00:05'],
  [86_400, '24:00:00'],
])('formatCountdown(%i) is %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
