import { createFormatter } from './formatter';
import { en } from './locales/en';
import { es } from './locales/es';

const TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const english = createFormatter('en', { region: 'US', uses24HourClock: false }, TIME_ZONE);
const spanish = createFormatter('es', { region: 'ES', uses24HourClock: true }, TIME_ZONE);

function listPlaceholders(resource) {
  if (typeof resource !== 'string')
    return Object.fromEntries(Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]));
  // A singular form may spell out its count.
  return [...new Set(resource.match(/{{\w+/g))].filter(placeholder => placeholder !== '{{count').sort();
}

describe('localization', () => {
  it('has the same placeholders in both languages', () => {
    expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
  });

  it.each([
    [0, '0 B'],
    [48_000, '48 KB'],
    [999_999, '1 MB'],
    [1_230_000_000, '1.2 GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(english.formatFileSize(byteCount)).toBe(expectedText);
  });

  it('formats durations', () => {
    expect(english.formatDuration(3_725)).toBe('1 hour, 2 minutes and 5 seconds');
    expect(spanish.formatDuration(86_400 * 1_000_000)).toBe('1000000 días');
  });

  it('formats days relative to now', () => {
    const now = new Date(2027, 2, 10, 23, 59).getTime();
    expect(spanish.formatDayAndTime(new Date(2027, 2, 11, 9).getTime(), now)).toBe('mañana, 09:00');
    expect(english.formatDay(new Date(2027, 1, 3).getTime(), now)).toBe('Feb 3');
    expect(english.formatDay(new Date(2025, 1, 3).getTime(), now)).toBe('Feb 3, 2025');
  });
});
