import type { HolidayId } from '../../../domain/time/holidays';
import type { TimeSpan, Weekday } from '../../../domain/time/types';
import { createSpan, type Fields } from './fields';
import type { Rule, RuleTable } from './ruleTable';

export const MERIDIEMS = 'am|pm|a_m|p_m|a_._m|p_._m';
export const WEAK: Fields = { evidence: 'weak' };
/** Clears the `evidence` of a rule's elements. */
export const STRONG: Fields = { evidence: undefined };
export const NOON: Fields = { hour: 12, is24Hour: true };
export const MIDNIGHT: Fields = { hour: 24, is24Hour: true };
export const END_OF_DAY: Fields = { hour: 23, minute: 59, second: 59, is24Hour: true };
export const NOW: Fields = { span: createSpan({}), spanRole: 'ahead' };

export function createInterval(span: Partial<TimeSpan>): Fields {
  return { span: createSpan(span), spanRole: 'interval' };
}

/** `names` lists the weekdays from Sunday on, separated by spaces. */
export function defineWeekdays(names: string, getFields: (weekday: Weekday) => Fields): Rule[] {
  return names.split(' ').map((pattern, index) => [pattern, getFields(index as Weekday)]);
}

/** `names` lists the months from January on, separated by spaces. */
export function defineMonths(names: string): Rule[] {
  return names.split(' ').map((pattern, index) => [pattern, { month: index + 1 }]);
}

export function defineHolidays(patterns: Record<HolidayId, string>): Rule[] {
  return Object.entries(patterns).map(([holiday, pattern]) => [pattern, { holiday: holiday as HolidayId }]);
}

/** Notation that both languages write alike. */
export const SHARED_RULES: RuleTable = {
  meridiem: [
    ['am|a_m|a_._m|a_._m_.', { meridiem: 'am' }],
    ['pm|p_m|p_._m|p_._m_.|p', { meridiem: 'pm' }],
    ['+a', { meridiem: 'am' }],
  ],
  digitalTime: ['<hour> : <minute>', '<hour> : <minute> +: <second>', ['<hour> +h <minute>', { is24Hour: true }]],
  dayOfMonth: ['<dayOrdinal>', `<dayNumber> !:|%|${MERIDIEMS}`],
  weekdayList: [
    '<listedWeekday> <nextWeekday> <nextWeekday>? <nextWeekday>? <nextWeekday>? <nextWeekday>? <nextWeekday>?',
  ],
  anyTime: ['<markedTime>', '<reading>'],
};
