import { endOfDay } from 'date-fns/endOfDay';
import type { SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import {
  isRepeating,
  isRinging,
  scheduledItemSchema,
  type ItemKind,
  type ScheduledItem,
} from '../../domain/schedule/item';
import { hasCriteria, resolveNamedDays } from '../../domain/schedule/matching';
import { cancelItem, skipOccurrences, switchAlarmOff } from '../../domain/schedule/transitions';
import type { DateRange } from '../../domain/time/types';
import { readClock } from '../../store/schedule/currentItems';
import { changeItems, dismissItems, getRingingItems, restoreItems } from '../../store/schedule/sagas';
import { getScheduleWording } from '../../store/schedule/wording';
import { getTranslator } from '../../store/settings/localization';
import type { AlarmCancelSlots } from '../alarms/slots';
import type { CommandHandlers, CommandResult } from '../types';
import {
  createItemChoice,
  createNotFoundResult,
  findItems,
  getActiveItems,
  getItemDescriber,
  type ItemSlots,
} from './lookup';
import { createItemsBody, createRestoreCommand } from './results';
import { stopRingingItems } from './ringing';

type CancelSlots = ItemSlots & AlarmCancelSlots;

interface Cancellation {
  itemIds: string[];
  /** Repeating items lose only their occurrences in this range. */
  skippedRange?: DateRange | null;
  /** Alarms are switched off and stay in the list. */
  isStop?: boolean;
  isUndo?: boolean;
}

function* describeTarget(kind: ItemKind, items: ScheduledItem[]): SagaGenerator<string> {
  const t = yield* getTranslator('scheduleReplies');
  return items.length > 1 ? t(`${kind}.count`, { count: items.length }) : items.map(yield* getItemDescriber()).join();
}

/** "Tomorrow's alarm", "my next alarm" and "skip the alarm" name occurrences and not the whole series. */
function resolveSkippedRange(slots: CancelSlots, items: ScheduledItem[], now: number): DateRange | null {
  const dueAt = items[0]?.dueAt;
  const meansNext = dueAt !== undefined && (slots.isSkip || slots.ordinal === 1);
  return (
    resolveNamedDays(slots.dateTime, now) ?? (meansNext ? { startAt: dueAt, endAt: endOfDay(dueAt).getTime() } : null)
  );
}

function* applyCancellation(kind: ItemKind, cancellation: Cancellation): SagaGenerator<CommandResult> {
  const { itemIds, skippedRange, isStop, isUndo } = cancellation;
  const t = yield* getTranslator('scheduleReplies');
  const items = (yield* getActiveItems(kind)).filter(item => itemIds.includes(item.id));
  if (items.length === 0) return { kind: 'answer', text: t('alreadyEnded') };

  const changedItems = yield* changeItems(
    items.map(item => item.id),
    (item, reading) => {
      if (skippedRange && isRepeating(item)) return skipOccurrences(item, reading, skippedRange);
      return isStop ? switchAlarmOff(item, reading) : cancelItem(item, reading);
    },
  );
  const { describeDayAndTime } = yield* getScheduleWording();
  const { now } = yield* readClock();
  const target = yield* describeTarget(kind, items);
  const nextDueAt = Math.min(...changedItems.filter(item => item.state !== 'cancelled').map(item => item.dueAt));
  const text =
    nextDueAt < Infinity
      ? t('skipped', { target, when: describeDayAndTime(nextDueAt, now), count: items.length })
      : t(isStop ? 'switchedOff' : 'cancelled', { target });
  return { kind: 'done', text, undoCommand: isUndo ? undefined : createRestoreCommand(kind, items) };
}

function* askToCancel(
  kind: ItemKind,
  items: ScheduledItem[],
  cancellation: Cancellation,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const target = yield* describeTarget(kind, items);
  return {
    kind: 'confirmation',
    text: t(cancellation.isStop ? 'confirmSwitchOff' : 'confirmCancel', { target }),
    confirmLabel: t(cancellation.isStop ? 'switchOff' : 'remove'),
    isDestructive: true,
    options: [{ label: '', command: { intent: `${kind}.cancelConfirmed`, slots: { ...cancellation } } }],
  };
}

/** A request that names no item means the one that rings, has just rung or is snoozed, and ends only that alert. */
function* dismissCurrentAlert(kind: ItemKind, { isStop }: CancelSlots): SagaGenerator<CommandResult | null> {
  const t = yield* getTranslator('scheduleReplies');
  const ringingItems = yield* getRingingItems();
  if (ringingItems.some(item => isStop || item.kind === kind)) return yield* stopRingingItems();
  const items = isStop ? (yield* getActiveItems(kind)).filter(item => item.state === 'fired' || item.isSnoozed) : [];
  if (items.length === 0) return null;
  yield* dismissItems(items.map(item => item.id));
  return { kind: 'done', text: t(`${kind}.stopped`) };
}

export function* cancelItems(kind: ItemKind, slots: CancelSlots): SagaGenerator<CommandResult> {
  const isVague = !slots.all && !hasCriteria(slots);
  const dismissal = isVague ? yield* dismissCurrentAlert(kind, slots) : null;
  if (dismissal) return dismissal;

  const items = yield* findItems(kind, slots);
  const { now } = yield* readClock();
  const skippedRange = resolveSkippedRange(slots, items, now);
  const meansRinging = slots.isStop && !skippedRange && items.some(item => isRinging(item, now));
  const stopResult = meansRinging ? yield* stopRingingItems() : null;
  if (stopResult) return stopResult;
  if (items.length === 0) return yield* createNotFoundResult(kind);
  if (items.length > 1 && !slots.all)
    return yield* createItemChoice(kind, items, { intent: `${kind}.cancel`, slots: { ...slots } });

  const cancellation = { itemIds: items.map(item => item.id), skippedRange, isStop: slots.isStop };
  // "Stop the alarm", said just after it has stopped, must not end the next days' alarms unasked.
  const needsConfirmation = items.length > 1 || (isVague && !skippedRange && items.some(isRepeating));
  return yield* needsConfirmation ? askToCancel(kind, items, cancellation) : applyCancellation(kind, cancellation);
}

function* restoreVersions({ items }: { items: unknown }): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const restoredItems = yield* restoreItems(z.array(scheduledItemSchema).parse(items));
  return { kind: 'done', text: t('restored'), body: createItemsBody(restoredItems) };
}

/** `cancelConfirmed` and `restore` have no grammar: only a confirmation or Undo runs them. */
export function createCancellationHandlers(kind: ItemKind): CommandHandlers {
  return {
    [`${kind}.cancel`]: (slots: CancelSlots) => cancelItems(kind, slots),
    [`${kind}.cancelConfirmed`]: (slots: Cancellation) => applyCancellation(kind, slots),
    [`${kind}.restore`]: restoreVersions,
  };
}
