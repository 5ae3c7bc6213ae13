/**
 * @jest-environment <rootDir>/test/jest/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import fc from 'fast-check';
import { canCombineDateTimeParts, getNextOccurrence, mergeDateTimeParts, resolveDateRange, resolveDueAt } from '.';
import { getHolidayDate } from './holidays';
import { convertWallClock, getUtcOffsetMinutes } from './zonedTime';

const HOUR_MS = 3_600_000;
const NOW = Date.parse('2027-06-08T13:10');
const TODAY = { dayOffset: 0 };
const TOMORROW = { dayOffset: 1 };

const createTime = (hour, minute = 0) => ({ hour, minute });
const createOffset = offset => ({ months: 0, days: 0, seconds: 0, ...offset });

describe('an ambiguous hour', () => {
  test.each([
    [undefined, 5, {}, '08T17:00'],
    [undefined, 1, {}, '09T01:00'],
    [TODAY, 9, {}, '08T21:00'],
    [TOMORROW, 7, {}, '09T07:00'],
    [TOMORROW, 11, {}, '09T11:00'],
    [TOMORROW, 12, {}, '09T12:00'],
    [TOMORROW, 6, {}, '09T18:00'],
    [undefined, 5, { prefersMorning: true }, '09T05:00'],
    [TODAY, 5, { prefersMorning: true }, '08T17:00'],
    [undefined, 5, { prefersMorningOnLaterDay: true }, '08T17:00'],
    [TOMORROW, 5, { prefersMorningOnLaterDay: true }, '09T05:00'],
    [TOMORROW, 12, { prefersMorningOnLaterDay: true }, '09T12:00'],
  ])('on day %j at %d with %j is %s', (day, hour, options, expected) => {
    expect(resolveDueAt({ day, time: createTime(hour) }, NOW, options)).toBe(Date.parse(`2027-06-${expected}`));
  });

  test('belongs to the night in progress after midnight', () => {
    const parts = { day: TODAY, time: createTime(2), period: 'night' };
    expect(resolveDueAt(parts, Date.parse('2027-06-08T00:30'))).toBe(Date.parse('2027-06-08T02:00'));
  });
});

test.each([
  { day: TOMORROW },
  { day: TODAY, period: 'morning' },
  { day: { unit: 'week', unitOffset: 1 }, time: createTime(9) },
  { recurrence: { kind: 'weekly', weekdays: [1] } },
])('derives no moment from %j', parts => {
  expect(resolveDueAt(parts, NOW)).toBeNull();
});

describe('daylight saving', () => {
  const springEve = Date.parse('2027-03-13T09:00-05:00');

  test('days keep the wall clock and hours are elapsed time', () => {
    expect(resolveDueAt({ offset: createOffset({ days: 1 }) }, springEve)).toBe(springEve + 23 * HOUR_MS);
    expect(resolveDueAt({ offset: createOffset({ seconds: 86_400 }) }, springEve)).toBe(springEve + 24 * HOUR_MS);
    expect(getNextOccurrence({ hour: 9, minute: 0, weekdays: [] }, springEve)).toBe(springEve + 23 * HOUR_MS);
  });

  test('a skipped time moves forward on that day only', () => {
    const schedule = { hour: 2, minute: 30, weekdays: [] };
    const firstAt = getNextOccurrence(schedule, springEve);
    expect(firstAt).toBe(Date.parse('2027-03-14T03:30-04:00'));
    expect(getNextOccurrence(schedule, firstAt)).toBe(Date.parse('2027-03-15T02:30-04:00'));
  });

  test('a repeated time occurs once', () => {
    const firstAt = Date.parse('2027-11-07T01:30-04:00');
    expect(getNextOccurrence({ hour: 1, minute: 30, weekdays: [] }, firstAt)).toBe(firstAt + 25 * HOUR_MS);
  });

  test('the range of the transition day has 23 hours', () => {
    const { startAt, endAt } = resolveDateRange({ day: TOMORROW }, springEve);
    expect(endAt - startAt).toBe(23 * HOUR_MS);
  });

  test('zone arithmetic agrees with Date around both transitions', () => {
    fc.assert(
      fc.property(fc.constantFrom([2, 13], [10, 6]), fc.nat(72 * 4), ([monthIndex, dayOfMonth], quarterCount) => {
        const fields = [2027, monthIndex, dayOfMonth, 0, quarterCount * 15];
        const expected = new Date(...fields).getTime();
        expect(convertWallClock(Date.UTC(...fields), 'America/New_York')).toBe(expected);
        expect(getUtcOffsetMinutes(expected, 'America/New_York')).toBe(getUtcOffsetMinutes(expected));
      }),
      { seed: 1, numRuns: 600 },
    );
  });
});

test('a time in another zone uses the date there', () => {
  const parts = { day: TOMORROW, time: createTime(9), timeZone: 'Asia/Tokyo' };
  expect(resolveDueAt(parts, NOW)).toBe(Date.parse('2027-06-10T09:00+09:00'));
});

test('a weekly schedule skips to its next weekday', () => {
  expect(getNextOccurrence({ hour: 13, minute: 10, weekdays: [2] }, NOW)).toBe(Date.parse('2027-06-15T13:10'));
});

describe('merging', () => {
  const time = createTime(9);
  const offset = createOffset({ seconds: 600 });
  const nextWeek = { unit: 'week', unitOffset: 1 };

  test.each([
    [{ day: TOMORROW }, { time }, { day: TOMORROW, time }, true],
    [{ day: nextWeek }, { day: { weekday: 2 } }, { day: { ...nextWeek, weekday: 2 } }, true],
    [{ day: TOMORROW, time }, { day: { weekday: 2 } }, { day: { weekday: 2 }, time }, false],
    [{ day: TODAY }, { offset }, { offset }, false],
    [{ offset }, { time }, { time }, false],
  ])('%j and %j', (base, addition, expected, canCombine) => {
    expect(mergeDateTimeParts(base, addition)).toEqual(expected);
    expect(canCombineDateTimeParts(base, addition)).toBe(canCombine);
  });
});

test.each([
  ['easter', 'US', '2024-03-31'],
  ['easter', 'US', '2038-04-25'],
  ['easter', 'US', '1981-04-19'],
  ['easter', 'US', '1954-04-18'],
  ['memorial', 'US', '2027-05-31'],
  ['labor', 'US', '2027-09-06'],
  ['labor', 'ES', '2027-05-01'],
  ['mothers', 'GB', '2027-03-07'],
  ['mothers', 'MX', '2027-05-10'],
])('%s in %s falls on %s', (holiday, region, expected) => {
  expect(getHolidayDate(holiday, parseInt(expected, 10), region)).toEqual(new Date(`${expected}T00:00`));
});
