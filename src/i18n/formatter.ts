import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { Language } from '../../contracts/language';
import type { DeviceLocale } from '../services/core/system';
import { i18n } from '.';

/** Timestamps are epoch milliseconds. */
export interface Formatter {
  language: Language;
  /** BCP 47 tag of the app's language in the phone's region. */
  locale: string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  formatDate: (timestamp: number, options: Intl.DateTimeFormatOptions) => string;
  /** "9:05 AM" or "09:05", as set on the phone. */
  formatTime: (timestamp: number, timeZone?: string) => string;
  /** "today", "tomorrow", "yesterday", "Feb 3" or "Feb 3, 2025". */
  formatDay: (timestamp: number, now: number) => string;
  /** "tomorrow, 09:00". */
  formatDayAndTime: (timestamp: number, now: number) => string;
  /** "1 hour and 30 minutes". */
  formatDuration: (totalSeconds: number) => string;
  /** "48 KB", in the decimal units that Android uses. */
  formatFileSize: (byteCount: number) => string;
  /** "milk, eggs and bread". */
  formatList: (items: string[]) => string;
}

const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
const DURATION_UNITS = [
  ['days', 86_400, Infinity],
  ['hours', 3_600, 24],
  ['minutes', 60, 60],
  ['seconds', 1, 60],
] as const;

/** Constructing an Intl formatter calls into Java on Hermes, so instances are reused. */
function cacheByOptions<Options, Instance>(
  createInstance: (options: Options) => Instance,
): (options: Options) => Instance {
  const instances = new Map<string, Instance>();
  return options => {
    const key = JSON.stringify(options);
    const instance = instances.get(key) ?? createInstance(options);
    instances.set(key, instance);
    return instance;
  };
}

export function createFormatter(language: Language, deviceLocale: DeviceLocale, deviceTimeZone: string): Formatter {
  const locale = `${language}-${deviceLocale.region}`;
  const t = i18n.getFixedT(language, 'common');
  const getNumberFormat = cacheByOptions((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, { timeZone: deviceTimeZone, ...options }),
  );
  const timeOptions: Intl.DateTimeFormatOptions = deviceLocale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const formatter: Formatter = {
    language,
    locale,
    formatNumber: (value, options = {}) => getNumberFormat(options).format(value),
    formatDate: (timestamp, options) => getDateFormat(options).format(timestamp),
    formatTime: (timestamp, timeZone = deviceTimeZone) => formatter.formatDate(timestamp, { ...timeOptions, timeZone }),
    formatDay(timestamp, now) {
      const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(timestamp, now) + 1];
      if (relativeDayKey) return t(relativeDayKey);
      return formatter.formatDate(timestamp, {
        month: 'short',
        day: 'numeric',
        ...(!isSameYear(timestamp, now) && { year: 'numeric' }),
      });
    },
    formatDayAndTime: (timestamp, now) => `${formatter.formatDay(timestamp, now)}, ${formatter.formatTime(timestamp)}`,
    formatDuration(totalSeconds) {
      const parts = DURATION_UNITS.flatMap(([key, unitSeconds, modulus]) => {
        const count = Math.floor(Math.round(totalSeconds) / unitSeconds) % modulus;
        return count > 0 ? [t(key, { count })] : [];
      });
      return parts.length > 0 ? formatter.formatList(parts) : t('seconds', { count: 0 });
    },
    formatFileSize(byteCount) {
      const roundedCount = Number(byteCount.toPrecision(3));
      const exponent = Math.min(Math.floor(Math.log10(Math.max(roundedCount, 1)) / 3), FILE_SIZE_UNITS.length - 1);
      const value = roundedCount / 1000 ** exponent;
      return `${formatter.formatNumber(value, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${FILE_SIZE_UNITS[exponent]}`;
    },
    formatList: items =>
      items.length > 1 ? `${items.slice(0, -1).join(', ')} ${t('and')} ${items.at(-1)}` : items.join(''),
  };
  return formatter;
}
