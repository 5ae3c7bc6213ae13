import { select, type SagaGenerator } from 'typed-redux-saga';
import type { Command, ResultOption } from '../../domain/assistantResult';
import { isActive, type ItemKind, type ScheduledItem } from '../../domain/schedule/item';
import { matchItems, type ItemCriteria } from '../../domain/schedule/matching';
import { capitalizeText } from '../../domain/text';
import { getCurrentItems, readClock } from '../../store/schedule/currentItems';
import { selectTimers } from '../../store/schedule/slice';
import { getScheduleWording } from '../../store/schedule/wording';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import type { ItemSelection } from '../selection';
import type { CommandResult } from '../types';
import { createItemsBody, createShowAllAction } from './results';

const MAX_OPTION_COUNT = 8;

export type ItemSlots = ItemCriteria & ItemSelection;

/** Returns timers in the order of their creation, and other items in the order in which they are due. */
export function* getActiveItems(kind: ItemKind): SagaGenerator<ScheduledItem[]> {
  const items = yield* getCurrentItems();
  return kind === 'timer' ? yield* select(selectTimers) : items.filter(item => item.kind === kind && isActive(item));
}

export function* findItems(kind: ItemKind, criteria: ItemCriteria): SagaGenerator<ScheduledItem[]> {
  return matchItems(yield* getActiveItems(kind), criteria, yield* readClock());
}

export function* createNotFoundResult(kind: ItemKind): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const items = yield* getActiveItems(kind);
  const actions = [yield* createShowAllAction()];
  return items.length === 0
    ? { kind: 'answer', text: t(`${kind}.none`), actions }
    : { kind: 'answer', text: t(`${kind}.notFound`), body: createItemsBody(items), actions };
}

/** Returns a function that names an item inside a sentence, as "the “pasta” timer". */
export function* getItemDescriber(): SagaGenerator<(item: ScheduledItem) => string> {
  const t = yield* getTranslator('scheduleReplies');
  const { formatDuration } = yield* getFormatter();
  const { describeSchedule } = yield* getScheduleWording();
  const { now } = yield* readClock();
  return item =>
    t(`${item.kind}.${item.text ? 'named' : 'unnamed'}`, {
      text: item.text,
      when: describeSchedule(item, now),
      duration: formatDuration(item.durationSeconds ?? 0),
    });
}

/** Asks which of `items` is meant. The answer runs `command` again with the slot `itemId`. */
export function* createItemChoice(
  kind: ItemKind,
  items: ScheduledItem[],
  command: Command,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const { formatDuration } = yield* getFormatter();
  const { describeSchedule } = yield* getScheduleWording();
  const { now } = yield* readClock();
  const options = items.slice(0, MAX_OPTION_COUNT).map((item): ResultOption => {
    const timing = kind === 'timer' ? formatDuration(item.durationSeconds ?? 0) : describeSchedule(item, now);
    const [label = '', detail] = [item.text, timing].filter(Boolean).map(capitalizeText);
    return { label, detail, command: { ...command, slots: { ...command.slots, itemId: item.id } } };
  });
  return { kind: 'choice', text: t(`${kind}.which`), options };
}
