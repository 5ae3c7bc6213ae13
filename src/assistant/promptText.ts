import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { messageResolved, selectMessages } from '../store/conversations/sessionSlice';
import { getDisplayedResult } from './dialog';
import { selectPrompt } from './slice';

/** Copies the prompt's `editedText` to its card, where the text stays after the prompt is discarded. */
export function* storeEditedText(): SagaGenerator<void> {
  const prompt = yield* select(selectPrompt);
  if (!prompt || prompt.editedText === null) return;
  const message = (yield* select(selectMessages)).findLast(({ id }) => id === prompt.messageId);
  const result = message && (yield* getDisplayedResult(message));
  if (result?.kind !== 'confirmation' || !result.editableSlot) return;
  const editableSlot = { ...result.editableSlot, text: prompt.editedText };
  yield* put(messageResolved({ id: prompt.messageId, resolution: undefined, result: { ...result, editableSlot } }));
}
