import { addDays } from 'date-fns/addDays';
import { call, type SagaGenerator } from 'typed-redux-saga';
import { capitalizeText } from '../../domain/text';
import { resolveDateRange } from '../../domain/time/resolveDateRange';
import { isImpossibleDate, listCandidateDays } from '../../domain/time/resolveDay';
import type { ParseContext } from '../../nlu/types';
import type { CalendarEventDraft } from '../../services/schedule/calendar';
import { getServices } from '../../store/effects';
import { requirePermission } from '../../store/permissions/sagas';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { addDueAt } from '../dueSlots';
import type { CommandResult } from '../types';
import { getEventDescriber } from './queryEvents';
import type { CalendarCreateSlots } from './slots';

const DEFAULT_DURATION_SECONDS = 3_600;
const SECONDS_PER_DAY = 86_400;
const EVENING_TITLE_PATTERN =
  /^(?:(?:an?|the|my|team|family|el|la|una?) )*(?:dinner|supper|drinks|party|concert|movie|cenar?|copas|fiesta|concierto|cine)\b/i;

/** "Dinner on Friday at 7" is in the evening, although 7 on a later day is otherwise in the morning. */
function inferEvening(slots: CalendarCreateSlots, context: ParseContext): CalendarCreateSlots {
  const { dateTime, title = '' } = slots;
  const time = dateTime?.time;
  const isAmbiguous = time && time.hour >= 6 && time.hour < 12 && !time.meridiem && !time.is24Hour && !dateTime.period;
  if (!isAmbiguous || dateTime.end?.time?.meridiem || !EVENING_TITLE_PATTERN.test(title)) return slots;
  return addDueAt({ ...slots, dateTime: { ...dateTime, time: { ...time, meridiem: 'pm' } } }, context);
}

/** Returns `null` while the slots do not say when the event is. */
function resolveEventTimes(slots: CalendarCreateSlots, now: number): Omit<CalendarEventDraft, 'title'> | null {
  const { dateTime, dueAt, durationSeconds } = slots;
  const range = dateTime && resolveDateRange(dateTime, now);
  if (!dateTime || !range) return null;
  if (dueAt !== undefined) {
    const endAt = dateTime.end?.time ? range.endAt : dueAt + (durationSeconds || DEFAULT_DURATION_SECONDS) * 1000;
    return { startAt: dueAt, endAt, isAllDay: false };
  }
  const { day, time, period, end } = dateTime;
  const dayCount = (durationSeconds ?? 0) / SECONDS_PER_DAY;
  const namesDays = day && (end || day.unit === 'weekend' || listCandidateDays(day, now).length > 0);
  if (!namesDays || time || period || !Number.isInteger(dayCount)) return null;
  return { ...range, ...(dayCount > 0 && { endAt: addDays(range.startAt, dayCount).getTime() }), isAllDay: true };
}

export function* createEvent(request: CalendarCreateSlots): SagaGenerator<CommandResult> {
  const slots = inferEvening(request, yield* getParseContext());
  const { calendar, clock } = yield* getServices();
  const t = yield* getTranslator('calendar');
  const { dateTime = {}, title } = slots;
  const now = clock.getNow();
  const command = { intent: 'calendar.create', slots: { ...slots } };
  if (dateTime.recurrence) return { kind: 'error', text: t('unsupportedRepeat') };
  if (isImpossibleDate(dateTime, now))
    return { kind: 'error', text: (yield* getTranslator('scheduleReplies'))('impossibleDate') };
  const times = resolveEventTimes(slots, now);
  if (!times) return { kind: 'question', text: t('askWhen'), command, slotName: 'dueAt' };
  if (times.endAt <= now) return { kind: 'error', text: (yield* getTranslator('schedule'))('error.pastTime') };
  if (!title) return { kind: 'question', text: t('askTitle'), command, slotName: 'title' };
  yield* requirePermission('calendar');

  const event = yield* call(calendar.createEvent, { ...times, title: capitalizeText(title) });
  if (!event) return { kind: 'error', text: t('noWritableCalendar') };
  return {
    kind: 'done',
    title: t('addedTitle'),
    text: t('added', { event: (yield* getEventDescriber())(event) }),
    body: { type: 'calendarEvents', props: { events: [event], hiddenCount: 0 }, replacesText: true },
    undoCommand: { intent: 'calendar.undoCreate', slots: { eventId: event.id } },
    storedText: t('storedCreation'),
    resolvedSlots: { dueAt: slots.dueAt },
  };
}
