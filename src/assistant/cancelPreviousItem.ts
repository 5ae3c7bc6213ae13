import { put, type SagaGenerator } from 'typed-redux-saga';
import { CANCELLABLE_INTENTS } from '../commands/dialog/slots';
import { getPreviousCardProps, getPreviousReply } from '../commands/previousCard';
import { messageResolved } from '../store/conversations/sessionSlice';
import { getRingingItems } from '../store/schedule/sagas';
import { undoLatestAction } from './dialog';
import { runCommands, type TurnStep } from './execution';

/** Removes what the last reply created or showed, for "cancel it". Returns `null` if no such item is meant. */
export function* cancelPreviousItem(): SagaGenerator<TurnStep[] | null> {
  const reply = yield* getPreviousReply();
  if (!reply?.intent || reply.resolution || !CANCELLABLE_INTENTS.includes(reply.intent)) return null;
  if ((yield* getRingingItems()).length > 0) return null;
  const { itemIds = [] } = (yield* getPreviousCardProps<{ itemIds: string[] }>('scheduledItems')) ?? {};
  if (itemIds.length !== 1) return yield* undoLatestAction([reply]);

  // Undoing a move or a pause would leave the item scheduled.
  const steps = yield* runCommands([{ intent: reply.intent.replace(/\w+$/, 'cancel'), slots: { itemId: itemIds[0] } }]);
  if (reply.result?.kind === 'done' && steps[0]?.result.kind === 'done')
    yield* put(messageResolved({ id: reply.id, resolution: 'undone' }));
  return steps;
}
