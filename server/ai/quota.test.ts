import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { getQuotaResetTime } from './quota';

test.each([
  ['Europe/Madrid', '2030-01-15T23:59:59+01:00', '2030-01-16T00:00:00+01:00'],
  ['Asia/Kathmandu', '2030-01-15T00:00:00+05:45', '2030-01-16T00:00:00+05:45'],
  ['Mars/Olympus', '2030-01-15T10:00:00Z', '2030-01-16T00:00:00Z'],
])('the first day in %s at %s ends at %s', (timeZone, now, expected) => {
  expect(getQuotaResetTime(0, timeZone, Date.parse(now))).toBe(Date.parse(expected));
});

// Santiago and Havana change to and from daylight saving time at midnight.
test.each(['Europe/Madrid', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])(
  'daily use in %s resets at the first instant of every date of a year',
  timeZone => {
    const { format } = new Intl.DateTimeFormat('en-CA', { timeZone });
    let resetsAt = getQuotaResetTime(0, timeZone, Date.parse('2029-12-31T12:00:00Z'));
    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      const expectedDate = new Date(Date.UTC(2030, 0, 1 + dayIndex)).toISOString().slice(0, 10);
      expect(format(resetsAt)).toBe(expectedDate);
      expect(format(resetsAt - 1)).not.toBe(expectedDate);
      resetsAt = getQuotaResetTime(resetsAt, timeZone, resetsAt);
    }
  },
);

test('after travelling east, the reset returns to midnight following a day without turns', () => {
  const previousResetsAt = Date.parse('2030-01-15T00:00:00-05:00');
  const getReset = now => getQuotaResetTime(previousResetsAt, 'Europe/Madrid', Date.parse(now));
  expect(getReset('2030-01-15T10:00:00+01:00')).toBe(Date.parse('2030-01-16T06:00:00+01:00'));
  expect(getReset('2030-01-16T10:00:00+01:00')).toBe(Date.parse('2030-01-17T00:00:00+01:00'));
});

test('no sequence of time zones makes a day shorter than 24 hours', () => {
  const zoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(fc.array(fc.tuple(zoneArbitrary, fc.nat(3 * millisecondsInHour))), steps => {
      let resetsAt = Date.parse('2030-06-01T00:00:00Z');
      for (const [timeZone, idleMs] of steps) {
        const nextResetsAt = getQuotaResetTime(resetsAt, timeZone, resetsAt + idleMs);
        expect(nextResetsAt - resetsAt).toBeGreaterThanOrEqual(millisecondsInDay);
        resetsAt = nextResetsAt;
      }
    }),
    { seed: 2 },
  );
});
