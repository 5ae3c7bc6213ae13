import type { SagaGenerator } from 'typed-redux-saga';
import type { AssistantResult, Command } from '../../domain/assistantResult';
import { ScheduleError, type ItemKind, type ScheduledItem } from '../../domain/schedule/item';
import { getScheduleWording } from '../../store/schedule/wording';
import type { CommandHandlers, CommandResult } from '../types';

/** Returns a card body that follows the items live. With `replacedText`, it stands in for that sentence. */
export function createItemsBody(items: ScheduledItem[], replacedText?: string): AssistantResult['body'] {
  const props = { itemIds: items.map(item => item.id), replacedText };
  return { type: 'scheduledItems', props, replacesText: replacedText !== undefined };
}

export function createRestoreCommand(kind: ItemKind, items: ScheduledItem[]): Command {
  return { intent: `${kind}.restore`, slots: { items } };
}

/** Reports a new item, or the new version of `previousItem`. */
export function createSetResult(
  item: ScheduledItem,
  { title, text }: { title: string; text: string },
  previousItem?: ScheduledItem,
): CommandResult {
  const undoCommand = previousItem
    ? createRestoreCommand(item.kind, [previousItem])
    : { intent: `${item.kind}.cancelConfirmed`, slots: { itemIds: [item.id], isUndo: true } };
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
