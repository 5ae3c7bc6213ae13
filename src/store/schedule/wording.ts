import { createSelector } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import { select, type SagaGenerator } from 'typed-redux-saga';
import type { PlannedAlert } from '../../domain/schedule/alertPlan';
import {
  isRepeating,
  MAX_ACTIVE_ITEM_COUNT,
  MAX_TEXT_LENGTH,
  type ScheduledItem,
  type ScheduleError,
} from '../../domain/schedule/item';
import { DAY_MS, getWallClock, toWallClock } from '../../domain/schedule/occurrences';
import { capitalizeText } from '../../domain/text';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import type { Alert, AlertAction } from '../../services/schedule/alerts';
import { selectTimeZone } from '../device/slice';
import { selectFormatter } from '../settings/localization';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const FIRST_SUNDAY_AT = Date.UTC(1970, 0, 4);
const REPEAT_KEYS = new Map<string, 'daily' | 'weekdays' | 'weekends'>([
  ['1234560', 'daily'],
  ['12345', 'weekdays'],
  ['60', 'weekends'],
]);

/** The phrases that replies, screens and notifications share. */
export interface ScheduleWording {
  t: TFunction<'schedule'>;
  /** The item's text, or else "Alarm" or "Timer". */
  getTitle: (item: ScheduledItem) => string;
  formatWeekday: (weekday: number, width: 'long' | 'short' | 'narrow') => string;
  /** "every day", "on weekdays" or "every Monday and Friday". */
  describeRepeat: (weekdays: number[], width?: 'long' | 'short') => string;
  /** "tomorrow" or "Fri, Mar 12". */
  formatShortDay: (timestamp: number, now: number) => string;
  /** "tomorrow" or "on Friday, March 12". */
  describeDay: (timestamp: number, now: number) => string;
  /** "at 9:00 AM". */
  describeTime: (timestamp: number) => string;
  /** "tomorrow at 9:00 AM". */
  describeDayAndTime: (timestamp: number, now: number) => string;
  /** "tomorrow at 9:00 AM" or "on weekdays at 7:00 AM". */
  describeSchedule: (item: ScheduledItem, now: number) => string;
  describeError: (error: ScheduleError) => string;
  describeAlert: (item: ScheduledItem, alert: PlannedAlert) => Alert;
}

function listAlertActions({ kind }: ScheduledItem, { type }: PlannedAlert): AlertAction[] {
  if (type === 'countdown') return ['addMinute', 'cancel'];
  if (type === 'notice' && kind !== 'reminder') return [];
  return [kind === 'timer' ? 'addMinute' : 'snooze', 'dismiss'];
}

function createScheduleWording(formatter: Formatter, timeZone: string): ScheduleWording {
  const t = i18n.getFixedT(formatter.language, 'schedule');

  function describeWallClock(wallClock: number): string {
    const time = formatter.formatTime(wallClock, 'UTC');
    return t(parseInt(time, 10) === 1 ? 'atOneOClock' : 'atTime', { time });
  }

  function formatDay(timestamp: number, now: number, width: 'long' | 'short'): string {
    if (Math.abs(differenceInCalendarDays(timestamp, now)) <= 1) return formatter.formatDay(timestamp, now);
    const options = { weekday: width, month: width, day: 'numeric' } as const;
    const date = formatter.formatDate(
      timestamp,
      isSameYear(timestamp, now) ? options : { ...options, year: 'numeric' },
    );
    return width === 'long' ? t('onDate', { date }) : date;
  }

  const wording: ScheduleWording = {
    t,
    getTitle: ({ kind, text }) => capitalizeText(text) || t(`${kind}.name`),
    formatWeekday: (weekday, width) =>
      formatter.formatDate(FIRST_SUNDAY_AT + weekday * DAY_MS, { weekday: width, timeZone: 'UTC' }),
    describeRepeat(weekdays, width = 'long') {
      const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => weekdays.includes(weekday));
      const key = REPEAT_KEYS.get(orderedWeekdays.join(''));
      if (key) return t(`repeat.${key}`);
      const names = orderedWeekdays.map(weekday => wording.formatWeekday(weekday, width));
      if (width === 'short') return names.join(', ');
      // Spanish takes the plural, which only "sábado" and "domingo" mark.
      return t('repeat.days', { days: formatter.formatList(names.map(name => name.replace(/o$/, 'os'))) });
    },
    formatShortDay: (timestamp, now) => formatDay(timestamp, now, 'short'),
    describeDay: (timestamp, now) => formatDay(timestamp, now, 'long'),
    describeTime: timestamp => describeWallClock(toWallClock(timestamp, timeZone)),
    describeDayAndTime: (timestamp, now) => `${wording.describeDay(timestamp, now)} ${wording.describeTime(timestamp)}`,
    describeSchedule: (item, now) =>
      isRepeating(item) && !item.isSnoozed
        ? `${wording.describeRepeat(item.weekdays)} ${describeWallClock(getWallClock(item, timeZone))}`
        : wording.describeDayAndTime(item.dueAt, now),
    describeError: ({ code }) => t(`error.${code}`, { maxLength: MAX_TEXT_LENGTH, maxCount: MAX_ACTIVE_ITEM_COUNT }),
    describeAlert(item, alert) {
      const isMissed = alert.type === 'notice' && item.kind !== 'reminder';
      const detail =
        item.kind === 'timer' ? formatter.formatDuration(item.durationSeconds ?? 0) : formatter.formatTime(alert.dueAt);
      const status = alert.type === 'countdown' ? [] : [t(`${item.kind}.${isMissed ? 'missed' : 'due'}`)];
      const [title = wording.getTitle(item), ...bodyParts] = item.text ? [wording.getTitle(item), ...status] : status;
      const buttons = listAlertActions(item, alert).map(action => ({
        action,
        label: t(action === 'dismiss' && alert.type === 'ring' ? 'action.stop' : `action.${action}`),
      }));
      return { ...alert, title, body: [...bodyParts, detail].join(' · '), buttons };
    },
  };
  return wording;
}

export const selectScheduleWording = createSelector([selectFormatter, selectTimeZone], createScheduleWording);

export function* getScheduleWording(): SagaGenerator<ScheduleWording> {
  return yield* select(selectScheduleWording);
}
