import { createSpan, WEEKEND_WEEKDAYS, WORKING_WEEKDAYS } from './fields';
import { ENGLISH_HOLIDAY_PATTERNS } from './holidayPatterns';
import type { LanguageRules, RuleTable } from './ruleTable';
import {
  createInterval,
  defineHolidays,
  defineMonths,
  defineWeekdays,
  END_OF_DAY,
  MIDNIGHT,
  NOON,
  NOW,
  SHARED_RULES,
  STRONG,
  WEAK,
} from './sharedRules';

const WEEKDAYS =
  'sunday|sun monday|mon tuesday|tue|tues wednesday|wed|weds|wensday thursday|thu|thur|thurs friday|fri saturday|sat|saterday';
const PLURAL_WEEKDAYS = 'sundays mondays tuesdays wednesdays thursdays fridays saturdays';
const MONTHS =
  'january|jan february|feb|febuary march|mar april|apr may june|jun july|jul august|aug september|sep|sept ' +
  'october|oct november|nov december|dec';
const MINUTES = 'minutes|minute|mins|min';
const ABOUT = 'about|around|approximately|approx|roughly|exactly|precisely|like|just';
const UNTIL = 'to|through|thru|until|till|til|-|–';
const NOT_QUANTITY = `!${MINUTES}|seconds|secs|hour|hours|days|weeks|months|years|percent|degrees|dollars|point|st|nd|rd|th|%|:|/`;

const BOUNDARY_PATTERN =
  /^(?:[.,;!?)]|to|about|that|and|or|for|at|on|in|with|so|i|is|was|be|will|falls?|please|thanks|called|named|label+ed|remind|wake|set|what|whats|do)$/;

function createTimeRules(): RuleTable {
  return {
    namedHour: [
      ['12|twelve|high? noon|midday|mid_day|mid_-_day|noontime|noonish', NOON],
      ['12|twelve? midnight|mid_night|mid_-_night', MIDNIGHT],
    ],
    spokenMinute: ['<minute>', 'oh|o|zero -? <minuteCount>'],
    quarter: [['a? quarter', { minute: 15 }]],
    minutesFromHour: [
      `<minuteCount> ${MINUTES}? past|after`,
      '<quarter> past|after',
      ['half -? past', { minute: 30 }],
      [`<minuteCount> ${MINUTES} to|till|til|before|of`, { isBeforeHour: true }],
      ['<quarter> to|till|til|before|of', { isBeforeHour: true }],
    ],
    reading: [
      '<hour>',
      '<hour> -? <spokenMinute>',
      '<compactTime>',
      ['half <hour>', { minute: 30 }],
      ['<roundMinuteCount> to|till|til|before <hour> !:', { isBeforeHour: true }],
      ['oh|o|zero <hour> <spokenMinute>', { is24Hour: true }],
      'oh|o|zero? <hundredsTime>',
    ],
    clockFace: ['<digitalTime>', '<hour> oclock|o_clock|o_’_clock', '<minutesFromHour> <hour> oclock|o_clock?'],
    markedTime: [
      '<clockFace> <meridiem>?',
      '<reading> +.? <meridiem>',
      '<reading> -? ish <meridiem>?',
      '<minutesFromHour>? <namedHour>',
      ['<roundMinuteCount> to|till|til|before <namedHour>', { isBeforeHour: true }],
      ['<digitalTime> h|hrs|hours', { is24Hour: true }],
      '<lateHour> +h',
      ['<clockFace> noon|midday', { period: 'midday' }],
      ['<clockFace> midnight', { period: 'night' }],
      ['<clockFace> in_the_morning', { meridiem: 'am' }],
      ['<reading> in_the_morning', { meridiem: 'am' }],
    ],
    timeSuffix: ['sharp|exactly|on_the_dot|or_so'],
    misheardHour: [
      ['to|too', { hour: 2 }],
      ['for|fore', { hour: 4 }],
      ['ate', { hour: 8 }],
    ],
    boundTime: ['<anyTime> <periodPhrase>?'],
    timePhrase: [
      `from <boundTime> ${UNTIL} <end:boundTime> ${NOT_QUANTITY}`,
      `between <boundTime> and|- <end:boundTime> ${NOT_QUANTITY}`,
      `at|@? ${ABOUT}? <markedTime> <timeSuffix>? <zone>?`,
      `<anyTime> ${UNTIL} <end:markedTime>`,
      `at|@ ${ABOUT}? <reading> ${NOT_QUANTITY} <timeSuffix>? <zone>?`,
      'at <misheardHour> <spokenMinute>? <meridiem>',
      'at <misheardHour> oclock',
      `at <misheardHour> <spokenMinute> ${NOT_QUANTITY}`,
      ['<markedTime> of <dayNumber>', WEAK],
      ['at <reading> h|hrs|hours', { is24Hour: true }],
      [`for|by|around|before ${ABOUT}? <reading> <timeSuffix>? <zone>?`, WEAK],
      ['<hour> -? <spokenMinute>', WEAK],
      ['<reading>', { evidence: 'bare' }],
      ['the? end_of_day|end_of_the_day|eod', END_OF_DAY],
      ['the? end_of <nearDay>', END_OF_DAY],
      ['the? end_of_the <weekday>', END_OF_DAY],
      ['the? close_of_business|end_of_business|cob', { hour: 17, is24Hour: true }],
    ],
    period: [
      ['morning|morn', { period: 'morning' }],
      ['afternoon|arvo', { period: 'afternoon' }],
      ['evening|eve', { period: 'evening' }],
      ['night|nite|nighttime', { period: 'night' }],
    ],
    periodPhrase: [
      'early|late|later? in_the|during_the|at early|late? <period>',
      ['early|late|later? this <period>', { dayOffset: 0 }],
      ['late|later? tonight|tonite|tonights', { dayOffset: 0, period: 'night' }],
      ['last_night', { dayOffset: -1, period: 'night' }],
      ['first_thing|in_the_am|at_breakfast|breakfast_time', { period: 'morning' }],
      ['at_dawn|at_daybreak|in_the_early_hours', { period: 'dawn' }],
      ['at_lunch|lunchtime|lunch_time', { period: 'midday' }],
      ['after_lunch|in_the_pm', { period: 'afternoon' }],
      ['at_dinner|dinnertime|dinner_time|suppertime|at_dusk', { period: 'evening' }],
      ['after_dinner|at_bedtime|before_bed', { period: 'night' }],
    ],
  };
}

function createDayRules(): RuleTable {
  return {
    weekday: defineWeekdays(WEEKDAYS, weekday => ({ weekday })),
    month: defineMonths(MONTHS),
    holiday: defineHolidays(ENGLISH_HOLIDAY_PATTERNS),
    unit: [
      ['week|weeks', { unit: 'week' }],
      ['weekend|weekends|week_end', { unit: 'weekend' }],
      ['month|months', { unit: 'month' }],
      ['year|years', { unit: 'year' }],
    ],
    relativeUnit: [
      ['this|the_current|the_rest_of_the|the_rest_of_this <unit>', { unitOffset: 0 }],
      ['the|for|this_coming|the_coming|over_the weekend', { unit: 'weekend', unitOffset: 0 }],
      ['for_the <unit>', { unitOffset: 0 }],
      ['the|this? next|following|coming|upcoming <unit>', { unitOffset: 1 }],
      ['the? <unit> after_next', { unitOffset: 2 }],
      ['the|this? last|previous|past <unit>', { unitOffset: -1 }],
    ],
    nearDay: [
      ['later? today|todays', { dayOffset: 0 }],
      ['tomorrow|tomorrows|tomorow|tommorow|tommorrow|tmrw|tmr|tmw|the_next_day|the_following_day', { dayOffset: 1 }],
      ['the? day_after_tomorrow|overmorrow', { dayOffset: 2 }],
      ['yesterday|yesterdays', { dayOffset: -1 }],
      ['the? day_before_yesterday', { dayOffset: -2 }],
      '!sun|sat|wed|mon <weekday>',
      'this|on <weekday>',
      ['^the <weekday>', WEAK],
      ['this|the? coming|upcoming <weekday>', { direction: 'next' }],
      ['this|the next <weekday>', { direction: 'next' }],
      ['next|the_following <weekday>', { unit: 'week', unitOffset: 1 }],
      ['the? <weekday> after_next', { unit: 'week', unitOffset: 2 }],
      ['this|the? last|past|previous <weekday>', { direction: 'previous' }],
    ],
    yearSuffix: [',|-|of|in? <year> !am|pm|hours', "'|’ <shortYear>"],
    monthReference: [
      '<month> <yearSuffix>?',
      '<relativeUnit>',
      'the? month',
      ['every|each month', createInterval({ months: 1 })],
    ],
    nthWeekday: ['<weekOrdinal> <weekday>', ['last|final <weekday>', { weekdayOrdinal: -1 }]],
    date: [
      '<month> .|-|the? <dayOfMonth> <yearSuffix>?',
      '^at the? <dayOfMonth> of|day_of|-? <month> <yearSuffix>?',
      'the? <dayOrdinal> day? of <monthReference>',
      'the? <nthWeekday> of|in <monthReference>',
      ['the? end|last_day of <monthReference>', { dayOfMonth: -1 }],
      ['the? end|last_day of the? <unit>', { dayOfMonth: -1, unitOffset: 0 }],
      ['the? start|beginning of <monthReference>', { dayOfMonth: 1 }],
      ['on <numericDate>', STRONG],
      '<numericDate>',
      ['the|on <dayOrdinal>', WEAK],
      ['on the? <dayNumber>', WEAK],
      'on|this <holiday> <yearSuffix>?',
      ['next <holiday>', { direction: 'next' }],
      ['last <holiday>', { direction: 'previous' }],
      ['<holiday> <yearSuffix>?', WEAK],
    ],
    day: ['<nearDay>', '<date>'],
    dayPhrase: [
      '<day>',
      '<weekday> the? <dayOrdinal>',
      '<relativeUnit>',
      'in|during|this|the_month_of <month> <yearSuffix>?',
      ['next <month>', { direction: 'next' }],
      ['last <month>', { direction: 'previous' }],
      '<month> <yearSuffix>',
      ['!may|mar|jan <month>', WEAK],
      ['for|of <month>', WEAK],
      ['in|the_year <year>', WEAK],
      `from? <date> ${UNTIL} <end:date>`,
      `from <day> ${UNTIL} <end:day>`,
      [`from? <month> <dayOfMonth> through|thru|to|-|– <end:dayOfMonth>`, WEAK],
      'between <day> and <end:day>',
    ],
    offsetPhrase: [
      [`in|within|after ${ABOUT}? <span> '|’? time|from_now|or_so?`, { spanRole: 'ahead' }],
      ['<span> from_now|from_right_now|later|hence', { spanRole: 'ahead' }],
      ['<span> ago', { spanRole: 'before' }],
      ['in? <span> from|after <day>', { spanRole: 'after' }],
      ['<span> before|prior_to <day>', { spanRole: 'before' }],
      ['<span> after <markedTime>', { spanRole: 'after' }],
      ['<span> before <markedTime>', { spanRole: 'before' }],
      ['the? day|date after <day>', { span: createSpan({ days: 1 }), spanRole: 'after' }],
      ['the? day|date before <day>', { span: createSpan({ days: 1 }), spanRole: 'before' }],
      ['^once|twice|times a_week <nearDay>', { span: createSpan({ days: 7 }), spanRole: 'after' }],
      ['within|over? the? next|coming <span>', { spanRole: 'nextWindow' }],
      ['within|over? the last|past <span>', { spanRole: 'pastWindow' }],
    ],
  };
}

function createRecurrenceRules(): RuleTable {
  return {
    pluralWeekday: [
      ...defineWeekdays(PLURAL_WEEKDAYS, weekday => ({ weekdays: [weekday] })),
      ['weekdays|week_days|workdays|work_days|working_days|business_days|school_days', { weekdays: WORKING_WEEKDAYS }],
      ['weeknights', { weekdays: WORKING_WEEKDAYS, period: 'night' }],
      ['weekends', { weekdays: WEEKEND_WEEKDAYS }],
    ],
    listedWeekday: [
      ...defineWeekdays(WEEKDAYS, weekday => ({ weekdays: [weekday] })),
      ['<pluralWeekday>', { isRecurring: true }],
    ],
    nextWeekday: [',|and|,_and|&|/? <listedWeekday>'],
    excludedWeekday: [
      ...[WEEKDAYS, PLURAL_WEEKDAYS].flatMap(names =>
        defineWeekdays(names, weekday => ({ excludedWeekdays: [weekday] })),
      ),
      ['the? weekend|weekends', { excludedWeekdays: WEEKEND_WEEKDAYS }],
    ],
    lastWeekday: defineWeekdays(WEEKDAYS, lastWeekday => ({ lastWeekday })),
    repeatedDay: ['<weekday>', '<period>', '<nthWeekday> of_the_month?', '<date>', '<dayOrdinal>'],
    recurrence: [
      ['every|each <repeatedDay>', { isRecurring: true }],
      'every|each|all <weekdayList>',
      ['this? <weekdayList>', { isSingleWeek: true }],
      'every|all|the? <pluralWeekday>',
      `every|each|from? <weekday> ${UNTIL} <lastWeekday>`,
      ['every|each weekday|week_day|workday|work_day|working_day|business_day', { weekdays: WORKING_WEEKDAYS }],
      ['during_the_week', { weekdays: WORKING_WEEKDAYS }],
      ['every|each weekend', { weekdays: WEEKEND_WEEKDAYS }],
      ['the? mornings', { isRecurring: true, period: 'morning' }],
      ['the? afternoons', { isRecurring: true, period: 'afternoon' }],
      ['the? evenings', { isRecurring: true, period: 'evening' }],
      ['nightly|at_nights', { isRecurring: true, period: 'night' }],
      ['every|each <span>', { spanRole: 'interval' }],
      ['every|each minute', createInterval({ seconds: 60 })],
      ['hourly|every_hour|each_hour|once_an_hour', createInterval({ seconds: 3600 })],
      ['daily|everyday|every_day|each_day|every_single_day|once_a_day of_the_week?', createInterval({ days: 1 })],
      ['twice|two_times|2_times a_day|daily', createInterval({ seconds: 12 * 3600 })],
      ['three_times|3_times a_day|daily', createInterval({ seconds: 8 * 3600 })],
      ['every_other_day|every_second_day', createInterval({ days: 2 })],
      ['weekly|every_week|each_week|once_a_week', createInterval({ days: 7 })],
      ['biweekly|fortnightly|every_fortnight|every_other_week', createInterval({ days: 14 })],
      ['every_other <weekday>', createInterval({ days: 14 })],
      ['monthly|every_month|each_month|once_a_month', createInterval({ months: 1 })],
      ['every_other_month', createInterval({ months: 2 })],
      ['yearly|annually|every_year|each_year|once_a_year', createInterval({ months: 12 })],
    ],
    excludedWeekdays: ['<excludedWeekday>', '<excludedWeekday> and|or <excludedWeekday>'],
    exception: ['except|but|but_not|excluding on|for? <excludedWeekdays>'],
  };
}

function createRuleTable(): RuleTable {
  return {
    ...SHARED_RULES,
    ...createTimeRules(),
    ...createDayRules(),
    ...createRecurrenceRules(),
    phrase: [
      '^the|my|our <recurrence> <exception>?',
      ['except|but_not|excluding on|for? <excludedWeekdays>', { isRecurring: true }],
      '<timePhrase>',
      ['<month> <dayOfMonth> <digitalTime> <year>', STRONG],
      '<periodPhrase>',
      '<dayPhrase>',
      '<offsetPhrase>',
      ['^good|one|a|movie|date|game the? early|late|mid|mid_-? <period>', WEAK],
      ['^from right? now', NOW],
    ],
    preposition: ['at|on|in|for|by|before|around|from|starting|beginning|sometime|as_of'],
    connector: ['<preposition>', ',|-|(|)|of|about', '+t|.'],
  };
}

export const englishRules: LanguageRules = {
  createRuleTable,
  boundaryPattern: BOUNDARY_PATTERN,
  functionWords: 'a an the this all at on in for by from of about',
};
