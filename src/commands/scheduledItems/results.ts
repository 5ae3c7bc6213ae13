import type { SagaGenerator } from 'typed-redux-saga';
import type { AssistantResult, CardAction, Command } from '../../domain/assistantResult';
import { ScheduleError, type ItemKind, type ScheduledItem } from '../../domain/schedule/item';
import { getScheduleWording } from '../../store/schedule/wording';
import { createNavigationAction } from '../cardActions';
import type { CommandHandlers, CommandResult } from '../types';

/** Returns a card body that follows the items live. With `replacedText`, it stands in for that sentence. */
export function createItemsBody(items: ScheduledItem[], replacedText?: string): AssistantResult['body'] {
  const props = { itemIds: items.map(item => item.id), replacedText };
  return { type: 'scheduledItems', props, replacesText: replacedText !== undefined };
}

export function createRestoreCommand(kind: ItemKind, items: ScheduledItem[]): Command {
  return { intent: `${kind}.restore`, slots: { items } };
}

/** Returns the command that undoes the creation of `items`. */
export function createCancelCommand(kind: ItemKind, items: ScheduledItem[]): Command {
  return { intent: `${kind}.cancelConfirmed`, slots: { itemIds: items.map(item => item.id), isUndo: true } };
}

export function* createShowAllAction(): SagaGenerator<CardAction> {
  const { t } = yield* getScheduleWording();
  return createNavigationAction(t('showAll'), { name: 'Schedule' });
}

export function createSetResult(
  item: ScheduledItem,
  { title, text }: { title: string; text: string },
  previousItems?: ScheduledItem[],
): CommandResult {
  const undoCommand = previousItems
    ? createRestoreCommand(item.kind, previousItems)
    : createCancelCommand(item.kind, [item]);
  return { kind: 'done', title, text, body: createItemsBody([item], text), undoCommand };
}

/** Makes each handler answer a violated scheduling rule with its explanation. */
export function explainScheduleErrors(handlers: CommandHandlers): CommandHandlers {
  return Object.fromEntries(
    Object.entries(handlers).map(([intent, handler]) => [
      intent,
      function* (slots: never): SagaGenerator<CommandResult | null> {
        try {
          return yield* handler(slots);
        } catch (error) {
          if (!(error instanceof ScheduleError)) throw error;
          return { kind: 'error', text: (yield* getScheduleWording()).describeError(error) };
        }
      },
    ]),
  );
}
