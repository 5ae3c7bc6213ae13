import type { SagaGenerator } from 'typed-redux-saga';
import { truncateText } from '../../domain/text';
import { isImpossibleDate, resolveDateRange, resolveDueAt, type DateTimeParts } from '../../domain/time';
import { findPlace, getPlaceLabel, getZonePlace, isLocalPlace, type Place } from '../../domain/time/places';
import { getZonedDate } from '../../domain/time/zonedTime';
import { getServices } from '../../store/effects';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';
import type { AnswerContext } from './answer';
import {
  answerDate,
  answerDayCount,
  answerDayCountdown,
  answerDayDistance,
  answerLeapYear,
  answerMonth,
  answerWeekNumber,
  answerYear,
} from './dateAnswers';
import type { ClockDateSlots, ClockTimeSlots } from './slots';
import { answerConversion, answerDifference, answerTime, answerTimeCountdown, answerTimeZone } from './timeAnswers';

const MAX_QUOTED_LENGTH = 60;

const DATE_ANSWERS = {
  date: answerDate,
  countdown: answerDayCountdown,
  dayCount: answerDayCount,
  year: answerYear,
  month: answerMonth,
  weekNumber: answerWeekNumber,
  leapYear: answerLeapYear,
};

/** Looks up `placeTexts` and calls `answer`, unless one is unknown. `undefined` stands for the phone's own zone. */
function* answerForPlaces(
  placeTexts: (string | undefined)[],
  answer: (context: AnswerContext, places: (Place | undefined)[]) => CommandResult,
): SagaGenerator<CommandResult> {
  const { clock } = yield* getServices();
  const t = yield* getTranslator('clock');
  const places: (Place | undefined)[] = [];
  for (const text of placeTexts) {
    const place = text && !isLocalPlace(text) ? findPlace(text) : undefined;
    if (place === null)
      return { kind: 'error', text: t('unknownPlace', { place: truncateText(text ?? '', MAX_QUOTED_LENGTH) }) };
    places.push(place);
  }
  return answer({ t, formatter: yield* getFormatter(), now: clock.getNow(), timeZone: clock.getTimeZone() }, places);
}

function getQueriedDateTime({ dateTime = {}, query, isPast, year }: ClockDateSlots): DateTimeParts {
  const { day } = dateTime;
  if (year !== undefined) return { day: { year } };
  if (!day) return dateTime;
  if (isPast) return { ...dateTime, day: { direction: 'previous', ...day } };
  // "How many days does February have?" asks about this year, also after February.
  const isBareMonth = query === 'dayCount' && day.month !== undefined && Object.keys(day).length === 1;
  return isBareMonth ? { day: { ...day, unit: 'year', unitOffset: 0 } } : dateTime;
}

function answerDateQuery(
  context: AnswerContext,
  dateTime: DateTimeParts,
  query: keyof typeof DATE_ANSWERS,
): CommandResult {
  const range = resolveDateRange(dateTime, context.now);
  if (!range) return { kind: 'error', text: context.t('impossibleDate') };
  const hasTime = Boolean(dateTime.time ?? dateTime.period ?? dateTime.offset?.seconds);
  const dueAt = query === 'countdown' && hasTime ? resolveDueAt(dateTime, context.now) : null;
  if (dueAt !== null) return answerTimeCountdown(context, dueAt);
  return (dateTime.end ? answerDayDistance : DATE_ANSWERS[query])(context, range);
}

function answerTimeQuery(
  context: AnswerContext,
  slots: ClockTimeSlots,
  place?: Place,
  namedSource?: Place,
): CommandResult {
  const { dateTime = {}, query } = slots;
  const { t, now } = context;
  if (query === 'countdown') return answerDateQuery(context, { timeZone: place?.timeZone, ...dateTime }, query);
  if (query === 'timeZone') return answerTimeZone(context, place ?? namedSource);
  if (query === 'difference') {
    if (place) return answerDifference(context, place, namedSource);
    if (namedSource) return answerDifference(context, namedSource);
    return {
      kind: 'question',
      text: t('askPlace'),
      command: { intent: 'clock.time', slots: { query } },
      slotName: 'place',
    };
  }
  if (isImpossibleDate(dateTime, now)) return { kind: 'error', text: t('impossibleDate') };

  const source = namedSource ?? (dateTime.timeZone ? getZonePlace(dateTime.timeZone) : undefined);
  const timestamp =
    (dateTime.time ?? dateTime.offset) ? (resolveDueAt({ ...dateTime, timeZone: source?.timeZone }, now) ?? now) : now;
  if (dateTime.time && (place ?? source)) return answerConversion(context, timestamp, place, source);
  return answerTime(context, timestamp, place ?? source);
}

export const handlers: CommandHandlers = {
  'clock.time': (slots: ClockTimeSlots) =>
    answerForPlaces([slots.place, slots.sourcePlace], (context, [place, source]) =>
      answerTimeQuery(context, slots, place, source),
    ),
  'clock.date': (slots: ClockDateSlots) =>
    answerForPlaces([slots.place], (context, [place]) => {
      const { query = 'date' } = slots;
      const dateTime = getQueriedDateTime(slots);
      if (!place) return answerDateQuery(context, dateTime, query);
      const now = dateTime.time ? context.now : getZonedDate(context.now, place.timeZone).getTime();
      const result = answerDateQuery({ ...context, now }, { timeZone: place.timeZone, ...dateTime }, query);
      return { ...result, title: getPlaceLabel(place, context.formatter.language) };
    }),
};
