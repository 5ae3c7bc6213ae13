import { addDays } from 'date-fns/addDays';
import { call, type SagaGenerator } from 'typed-redux-saga';
import { filterByText } from '../../domain/schedule/matching';
import { resolveDateRange } from '../../domain/time/resolveDateRange';
import type { DateRange } from '../../domain/time/types';
import type { CalendarEventDraft } from '../../services/schedule/calendar';
import { getServices } from '../../store/effects';
import { requirePermission } from '../../store/permissions/sagas';
import { getScheduleWording } from '../../store/schedule/wording';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import type { CalendarQuerySlots } from './slots';

const AGENDA_DAY_COUNT = 7;
const SEARCH_DAY_COUNT = 366;
const MAX_SHOWN_EVENT_COUNT = 8;
const MAX_SPOKEN_EVENT_COUNT = 4;

/** Returns a function that gives "“Lunch”, tomorrow at 1:00 PM". */
export function* getEventDescriber(): SagaGenerator<(event: CalendarEventDraft) => string> {
  const { clock } = yield* getServices();
  const t = yield* getTranslator('calendar');
  const tReplies = yield* getTranslator('scheduleReplies');
  const { describeDay, describeDayAndTime } = yield* getScheduleWording();
  return ({ title, startAt, isAllDay }) =>
    tReplies('textAndTime', {
      text: title || t('untitled'),
      when: (isAllDay ? describeDay : describeDayAndTime)(startAt, clock.getNow()),
    });
}

function resolveRange({ dateTime, query, isNext }: CalendarQuerySlots, now: number): DateRange | null {
  if (dateTime) return resolveDateRange(dateTime, now);
  return { startAt: now, endAt: addDays(now, query || isNext ? SEARCH_DAY_COUNT : AGENDA_DAY_COUNT).getTime() };
}

export function* queryEvents(slots: CalendarQuerySlots): SagaGenerator<CommandResult> {
  const { calendar, clock } = yield* getServices();
  const t = yield* getTranslator('calendar');
  const { dateTime, query, isNext } = slots;
  const now = clock.getNow();
  const range = resolveRange(slots, now);
  if (!range) return { kind: 'error', text: (yield* getTranslator('scheduleReplies'))('impossibleDate') };
  yield* requirePermission('calendar');

  let events = yield* call(calendar.listEvents, range.startAt, range.endAt);
  if (query) events = filterByText(events, query, event => `${event.title} ${event.location}`);
  if (isNext) events = events.filter(event => event.startAt > now).slice(0, 1);
  const scope = dateTime ? 'inRange' : 'upcoming';
  if (events.length === 0) return { kind: 'answer', text: query ? t('notFound', { query }) : t(`${scope}.none`) };

  const list = events
    .slice(0, MAX_SPOKEN_EVENT_COUNT)
    .map(yield* getEventDescriber())
    .join('; ');
  const summary = isNext ? t('next') : t(query ? 'found' : `${scope}.total`, { count: events.length });
  const shownEvents = events.slice(0, MAX_SHOWN_EVENT_COUNT);
  return {
    kind: 'answer',
    text: `${summary}:`,
    speech: `${summary}: ${list}.`,
    body: { type: 'calendarEvents', props: { events: shownEvents, hiddenCount: events.length - shownEvents.length } },
    storedText: t('storedQuery'),
  };
}
