import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISOWeek } from 'date-fns/getISOWeek';
import { capitalizeText } from '../../domain/text';
import type { DateRange } from '../../domain/time';
import { createDate } from '../../domain/time/calendar';
import type { CommandResult } from '../types';
import { createAnswer, type AnswerContext } from './answer';

function formatFullDate({ formatter }: AnswerContext, timestamp: number): string {
  return formatter.formatDate(timestamp, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' });
}

function formatShortDate({ formatter }: AnswerContext, timestamp: number): string {
  return formatter.formatDate(timestamp, { year: 'numeric', month: 'short', day: 'numeric' });
}

function formatDayCount({ t, formatter }: AnswerContext, dayCount: number): string {
  return dayCount === 1 ? t('oneDay') : t('days', { dayCount: formatter.formatNumber(dayCount) });
}

export function answerDayCount(context: AnswerContext, { startAt, endAt }: DateRange): CommandResult {
  return describeDayCount(context, startAt, endAt - 1, differenceInCalendarDays(endAt, startAt));
}

/** Counts the days between two dates, so one of them is not included. */
export function answerDayDistance(context: AnswerContext, { startAt, endAt }: DateRange): CommandResult {
  return describeDayCount(context, startAt, endAt - 1, differenceInCalendarDays(endAt - 1, startAt));
}

function describeDayCount(context: AnswerContext, firstAt: number, lastAt: number, dayCount: number): CommandResult {
  const [first, last] = [formatShortDate(context, firstAt), formatShortDate(context, lastAt)];
  const days = formatDayCount(context, dayCount);
  return createAnswer(context.t('dayCount', { first, last, days }), {
    caption: `${first} – ${last}`,
    value: days,
    details: [],
  });
}

export function answerDate(context: AnswerContext, range: DateRange): CommandResult {
  const { t, formatter, now } = context;
  const { startAt, endAt } = range;
  if (differenceInCalendarDays(endAt - 1, startAt) > 0) return answerDayCount(context, range);
  const dayOffset = differenceInCalendarDays(startAt, now);
  const nearDay = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
  const relation = nearDay ?? (dayOffset > 0 ? 'future' : 'past');
  return createAnswer(t(`date.${relation}`, { date: formatFullDate(context, startAt) }), {
    caption: capitalizeText(formatter.formatDate(startAt, { weekday: 'long' })),
    value: formatter.formatDate(startAt, { month: 'long', day: 'numeric' }),
    details: [
      t(`relative.${relation}`, { duration: formatDayCount(context, Math.abs(dayOffset)) }),
      String(new Date(startAt).getFullYear()),
    ],
  });
}

function describeWeekCount(context: AnswerContext, dayCount: number): string[] {
  if (dayCount < 14) return [];
  const weeks = context.t('weeks', { weekCount: context.formatter.formatNumber(Math.floor(dayCount / 7)) });
  return [dayCount % 7 === 0 ? weeks : context.formatter.formatList([weeks, formatDayCount(context, dayCount % 7)])];
}

/** Counts to the start of a future range, to the last day of a current one, and from the last day of a past one. */
export function answerDayCountdown(context: AnswerContext, range: DateRange): CommandResult {
  const { t, now } = context;
  const targetAt = range.startAt > now ? range.startAt : range.endAt - 1;
  const dayOffset = differenceInCalendarDays(targetAt, now);
  if (dayOffset === 0) return answerDate(context, { startAt: targetAt, endAt: targetAt + 1 });
  const direction = dayOffset > 0 ? 'until' : 'since';
  const days = formatDayCount(context, Math.abs(dayOffset));
  const date = formatFullDate(context, targetAt);
  return createAnswer(
    t(`${Math.abs(dayOffset) === 1 ? 'oneDayCountdown' : 'dayCountdown'}.${direction}`, { days, date }),
    {
      caption: t(`countdownCaption.${direction}`),
      value: days,
      details: [capitalizeText(date), ...describeWeekCount(context, Math.abs(dayOffset))],
    },
  );
}

export function answerYear(context: AnswerContext, { startAt }: DateRange): CommandResult {
  const value = String(new Date(startAt).getFullYear());
  return createAnswer(context.t('year.text', { value }), { caption: context.t('year.caption'), value, details: [] });
}

export function answerMonth({ t, formatter }: AnswerContext, { startAt }: DateRange): CommandResult {
  const value = formatter.formatDate(startAt, { month: 'long' });
  return createAnswer(t('month.text', { value }), {
    caption: t('month.caption'),
    value: capitalizeText(value),
    details: [String(new Date(startAt).getFullYear())],
  });
}

export function answerWeekNumber(context: AnswerContext, { startAt }: DateRange): CommandResult {
  const value = String(getISOWeek(startAt));
  return createAnswer(context.t('week.text', { value }), {
    caption: context.t('week.caption'),
    value,
    details: [formatShortDate(context, startAt)],
  });
}

export function answerLeapYear({ t }: AnswerContext, { startAt }: DateRange): CommandResult {
  const year = new Date(startAt).getFullYear();
  let nextYear = year + 1;
  while (!createDate(nextYear, 2, 29)) nextYear++;
  const verdict = createDate(year, 2, 29) ? 'yes' : 'no';
  return createAnswer(t(`leapYear.${verdict}Text`, { year, nextYear }), {
    caption: t('leapYear.caption', { year }),
    value: t(`leapYear.${verdict}`),
    details: [t('leapYear.next', { nextYear })],
  });
}
