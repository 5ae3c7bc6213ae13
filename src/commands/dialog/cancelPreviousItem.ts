import { put, type SagaGenerator } from 'typed-redux-saga';
import { messageResolved } from '../../store/conversations/sessionSlice';
import { getPreviousCardProps, getPreviousReply } from '../previousCard';
import { findHandler } from '../registry';
import type { CommandResult } from '../types';
import { CANCELLABLE_INTENTS } from './slots';

/** Removes what the last reply created or showed, for "cancel it". Returns `null` if there is no such item. */
export function* cancelPreviousItem(): SagaGenerator<CommandResult | null> {
  const reply = yield* getPreviousReply();
  if (!reply?.intent || reply.resolution || !CANCELLABLE_INTENTS.includes(reply.intent)) return null;
  const { itemIds = [] } = (yield* getPreviousCardProps<{ itemIds: string[] }>('scheduledItems')) ?? {};
  const undoCommand = reply.result?.kind === 'done' ? reply.result.undoCommand : undefined;
  // Undoing a move or a pause would leave the item scheduled.
  const command =
    itemIds.length === 1
      ? { intent: reply.intent.replace(/\w+$/, 'cancel'), slots: { itemId: itemIds[0] } }
      : undoCommand;
  if (!command) return null;
  const result = yield* findHandler(command.intent)!(command.slots as never);
  if (undoCommand && result?.kind === 'done') yield* put(messageResolved({ id: reply.id, resolution: 'undone' }));
  return result;
}
