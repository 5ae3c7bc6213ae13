import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { capitalizeText } from '../../domain/text';
import type { ClockCardProps } from '../../domain/time/clockCard';
import { getPlaceLabel, type Place } from '../../domain/time/places';
import { getUtcOffsetMinutes, getZonedDate } from '../../domain/time/zonedTime';
import type { CommandResult } from '../types';
import { createAnswer, type AnswerContext } from './answer';

/** Spanish says "es la 1:05" but "son las 2:05". */
function describeTime(
  { t, formatter }: AnswerContext,
  tense: 'present' | 'future' | 'past',
  timestamp: number,
  place?: Place,
): string {
  const time = formatter.formatTime(timestamp, place?.timeZone);
  return t(`${/^0?1\D/.test(time) ? 'firstHour' : 'otherHour'}.${tense}`, { time });
}

/** A region with several zones is answered for its most populous one. */
function getPrincipalPlace(place: Place): Place {
  return place.subdivisions?.[0] ?? place;
}

function describeLocation({ t, formatter }: AnswerContext, place?: Place): string {
  return place ? t('inPlace', { place: getPrincipalPlace(place).names[formatter.language] }) : t('here');
}

function getLabel({ t, formatter }: AnswerContext, place?: Place): string {
  return place ? getPlaceLabel(getPrincipalPlace(place), formatter.language) : t('localTime');
}

function formatDay({ formatter, timeZone }: AnswerContext, timestamp: number, place?: Place): string {
  const options = { weekday: 'long', month: 'long', day: 'numeric', timeZone: place?.timeZone ?? timeZone } as const;
  return capitalizeText(formatter.formatDate(timestamp, options));
}

function describeDifference({ t, formatter }: AnswerContext, timestamp: number, place?: Place, source?: Place): string {
  const minutes = getUtcOffsetMinutes(timestamp, place?.timeZone) - getUtcOffsetMinutes(timestamp, source?.timeZone);
  if (minutes === 0) return t('sameTime');
  return t(minutes > 0 ? 'ahead' : 'behind', { duration: formatter.formatDuration(Math.abs(minutes) * 60) });
}

function listOtherZones({ formatter }: AnswerContext, timestamp: number, place?: Place): ClockCardProps['rows'] {
  return place?.subdivisions?.slice(1).map(subdivision => ({
    label: getPlaceLabel(subdivision, formatter.language),
    value: formatter.formatTime(timestamp, subdivision.timeZone),
  }));
}

export function answerTime(context: AnswerContext, timestamp: number, place?: Place): CommandResult {
  const { t, formatter, now } = context;
  const tense = timestamp === now ? 'present' : timestamp > now ? 'future' : 'past';
  const clause = capitalizeText(describeTime(context, tense, timestamp, place));
  const sentences = [place ? `${clause} ${describeLocation(context, place)}.` : `${clause}.`];
  if (place?.subdivisions) sentences.push(t('severalZones', { place: place.names[formatter.language] }));
  const details = [formatDay(context, timestamp, place)];
  if (place) details.push(capitalizeText(describeDifference(context, timestamp, place)));
  if (tense !== 'present')
    details.unshift(t(`relative.${tense}`, { duration: formatter.formatDuration(Math.abs(timestamp - now) / 1000) }));
  return createAnswer(sentences.join(' '), {
    caption: getLabel(context, place),
    value: formatter.formatTime(timestamp, place?.timeZone),
    details,
    rows: listOtherZones(context, timestamp, place),
  });
}

/** An absent `place` or `source` is the phone's zone. */
export function answerConversion(
  context: AnswerContext,
  timestamp: number,
  place?: Place,
  source?: Place,
): CommandResult {
  const { t, formatter } = context;
  const dayShift = differenceInCalendarDays(
    getZonedDate(timestamp, place?.timeZone),
    getZonedDate(timestamp, source?.timeZone),
  );
  const dayNotes = dayShift === 0 ? [] : [t(dayShift > 0 ? 'nextDay' : 'previousDay')];
  const describeSide = (side?: Place): string =>
    `${describeTime(context, 'present', timestamp, side)} ${describeLocation(context, side)}`;
  return createAnswer(
    t('conversion', { source: describeSide(source), target: [describeSide(place), ...dayNotes].join(', ') }),
    {
      caption: `${formatter.formatTime(timestamp, source?.timeZone)} ${describeLocation(context, source)}`,
      value: formatter.formatTime(timestamp, place?.timeZone),
      details: [getLabel(context, place), ...dayNotes.map(capitalizeText)],
      rows: listOtherZones(context, timestamp, place),
    },
  );
}

export function answerDifference(context: AnswerContext, place: Place, source?: Place): CommandResult {
  const { t, formatter, now } = context;
  const minutes = getUtcOffsetMinutes(now, place.timeZone) - getUtcOffsetMinutes(now, source?.timeZone);
  const text = t(`difference.${minutes === 0 ? 'none' : minutes > 0 ? 'later' : 'earlier'}`, {
    duration: formatter.formatDuration(Math.abs(minutes) * 60),
    location: describeLocation(context, place),
    sourceLocation: describeLocation(context, source),
  });
  return createAnswer(capitalizeText(text), {
    caption: t('difference.caption'),
    value:
      minutes === 0
        ? capitalizeText(t('sameTime'))
        : `${minutes > 0 ? '+' : '−'}${formatMinutes(context, Math.abs(minutes))}`,
    details: [source, place].map(side => `${getLabel(context, side)} ${formatter.formatTime(now, side?.timeZone)}`),
  });
}

export function answerTimeZone(context: AnswerContext, place?: Place): CommandResult {
  const formatOffset = (timeZone?: string): string => {
    const minutes = getUtcOffsetMinutes(context.now, timeZone);
    const magnitude = Math.abs(minutes);
    return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(magnitude / 60)}${magnitude % 60 ? `:${magnitude % 60}` : ''}`;
  };
  const offset = formatOffset(place?.timeZone);
  return createAnswer(context.t('timeZone', { location: describeLocation(context, place), offset }), {
    caption: getLabel(context, place),
    value: offset,
    details: [
      place ? context.formatter.formatTime(context.now, place.timeZone) : context.timeZone.replaceAll('_', ' '),
    ],
    rows: place?.subdivisions
      ?.slice(1)
      .map(side => ({ label: getLabel(context, side), value: formatOffset(side.timeZone) })),
  });
}

/** "5 h 30 min". */
function formatMinutes({ formatter }: AnswerContext, totalMinutes: number): string {
  const hours = `${formatter.formatNumber(Math.floor(totalMinutes / 60))} h`;
  const minutes = `${totalMinutes % 60} min`;
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

export function answerTimeCountdown(context: AnswerContext, timestamp: number): CommandResult {
  const { t, formatter, now } = context;
  const minutes = Math.ceil(Math.abs(timestamp - now) / 60_000);
  const direction = timestamp < now ? 'since' : 'until';
  const moment = formatter.formatDayAndTime(timestamp, now);
  return createAnswer(t(`timeCountdown.${direction}`, { duration: formatter.formatDuration(minutes * 60), moment }), {
    caption: t(`countdownCaption.${direction}`),
    value: formatMinutes(context, minutes),
    details: [capitalizeText(moment)],
  });
}
