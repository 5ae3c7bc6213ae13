import type { SagaGenerator } from 'typed-redux-saga';
import { isPending, isRepeating, type ScheduledItem } from '../../domain/schedule/item';
import { findOccurrence, matchItems, resolveNamedDays } from '../../domain/schedule/matching';
import { resolveTiming, splitSingleWeek } from '../../domain/schedule/spokenTiming';
import { buildItem, type Timing } from '../../domain/schedule/transitions';
import { listCandidateDays } from '../../domain/time/resolveDay';
import { readClock } from '../../store/schedule/currentItems';
import { createItem, requireAlertPermissions } from '../../store/schedule/sagas';
import { getScheduleWording } from '../../store/schedule/wording';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import type { DueSlots } from '../dueSlots';
import { getRequestText } from '../previousCard';
import type { CommandResult } from '../types';
import { createNotFoundResult, findItems, type ItemSlots } from './lookup';
import { hasRepeatLimit } from './repeatLimit';
import { createCancelCommand, createItemsBody, createSetResult, createShowAllAction } from './results';

const MAX_SPOKEN_ITEM_COUNT = 5;
/** Asks for a repetition from outside the date phrase: "a recurring alarm for Monday and Thursday". */
const REPEAT_WORD_PATTERN = /\b(?:recurr|repeat|weekly|every week|rep[ií]t|semanal|cada semana)/i;

export type TimedKind = 'alarm' | 'reminder';

/** Returns the timing that `slots` give, or else the question or explanation for the user. */
export function* obtainTiming(kind: TimedKind, slots: DueSlots): SagaGenerator<Timing | CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const reading = yield* readClock();
  const timing = hasRepeatLimit(yield* getRequestText(), slots.dateTime, yield* getParseContext())
    ? 'unsupportedRepeatLimit'
    : resolveTiming(slots, reading);
  if (typeof timing !== 'string') return timing;
  if (timing !== 'missingTime') return { kind: 'error', text: t(timing) };
  const day = slots.dateTime?.day;
  const partialKey = day && listCandidateDays(day, reading.now).length === 0 ? 'askDay' : 'askTime';
  const text = t(slots.dateTime ? partialKey : `${kind}.askWhen`);
  return { kind: 'question', text, command: { intent: `${kind}.set`, slots: { ...slots } }, slotName: 'dueAt' };
}

/** Like `obtainTiming`, for new items, of which one request can name several. */
export function* obtainTimings(
  kind: TimedKind,
  slots: DueSlots & { text?: string },
): SagaGenerator<Timing[] | CommandResult> {
  const timing = yield* obtainTiming(kind, slots);
  if ('kind' in timing) return timing;
  const requestWithoutText = (yield* getRequestText()).replace(slots.text ?? '', '');
  return REPEAT_WORD_PATTERN.test(requestWithoutText) ? [timing] : splitSingleWeek(timing, slots.dateTime);
}

/** Undo restores `previousItems`, or else cancels `item`. */
export function* reportTimedItem(
  kind: TimedKind,
  item: ScheduledItem,
  previousItems?: ScheduledItem[],
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const { describeSchedule } = yield* getScheduleWording();
  const values = { text: item.text, when: describeSchedule(item, item.createdAt) };
  const reply = { title: t(`${kind}.setTitle`), text: t(item.text ? `${kind}.setNamed` : 'alarm.set', values) };
  return createSetResult(item, reply, previousItems);
}

/** Schedules a new item, or the new version of `previousItem`, and reports it. */
export function* setTimedItem(
  kind: TimedKind,
  text: string,
  timing: Timing,
  previousItem?: ScheduledItem,
): SagaGenerator<CommandResult> {
  const item = yield* createItem({ id: previousItem?.id, kind, text, ...timing });
  return yield* reportTimedItem(kind, item, previousItem && [previousItem]);
}

/** Schedules each of `drafts`, or none if one of them is invalid, and reports them together. */
export function* setTimedItems(kind: TimedKind, drafts: (Timing & { text?: string })[]): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const reading = yield* readClock();
  for (const draft of drafts) buildItem({ kind, ...draft }, reading);
  const items: ScheduledItem[] = [];
  const sentences: string[] = [];
  for (const draft of drafts) {
    const item = yield* createItem({ kind, ...draft });
    items.push(item);
    sentences.push((yield* reportTimedItem(kind, item)).text);
  }
  const reply = sentences.join(' ');
  const undoCommand = createCancelCommand(kind, items);
  return { kind: 'done', title: t(`${kind}.setTitle`), text: reply, body: createItemsBody(items, reply), undoCommand };
}

export function* queryTimedItems(kind: TimedKind, slots: ItemSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const wording = yield* getScheduleWording();
  const matches = yield* findItems(kind, { ...slots, ordinal: undefined });
  const reading = yield* readClock();
  const range = resolveNamedDays(slots.dateTime, reading.now);
  const getDueAt = (item: ScheduledItem): number =>
    (range && findOccurrence(item, range, reading.timeZone)) ?? item.dueAt;
  const candidates = matches
    .filter(item => isPending(item) || (kind === 'reminder' && !slots.ordinal))
    .sort((first, second) => getDueAt(first) - getDueAt(second));
  const items = matchItems(candidates, { ordinal: slots.ordinal }, reading);
  if (items.length === 0) return yield* createNotFoundResult(kind);
  yield* requireAlertPermissions(kind);

  const descriptions = items.slice(0, MAX_SPOKEN_ITEM_COUNT).map(item => {
    const showsRepeat = isRepeating(item) && !range && !slots.ordinal;
    const when = showsRepeat
      ? wording.describeSchedule(item, reading.now)
      : wording.describeDayAndTime(getDueAt(item), reading.now);
    return item.text ? t('textAndTime', { text: item.text, when }) : when;
  });
  const target = t(`${kind}.count`, { count: items.length });
  const list = descriptions.join('; ');
  return {
    kind: 'answer',
    text: items.length > 1 ? t('total', { target }) : t(`${kind}.${slots.ordinal === 1 ? 'next' : 'only'}`, { list }),
    speech: items.length > 1 ? t('totalAndList', { target, list }) : undefined,
    body: createItemsBody(items),
    actions: [yield* createShowAllAction()],
  };
}
