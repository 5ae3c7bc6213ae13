import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { CommandResult } from '../commands/types';
import type { AssistantResult, Command, ResultOfKind } from '../domain/assistantResult';
import type { Message } from '../store/conversations/schemas';
import { messageResolved, selectMessages, selectPrivateResult } from '../store/conversations/sessionSlice';
import { getTranslator } from '../store/settings/localization';
import { isPromptResult, presentStep, runCommands, type TurnStep } from './execution';
import { promptChanged, type Prompt } from './slice';

/** Presents a reply that no handler produced. */
export function* presentReply(
  intent: string,
  result: CommandResult,
  queuedCommands?: Command[],
): SagaGenerator<TurnStep[]> {
  const step = { command: { intent, slots: {} }, result };
  yield* put(promptChanged(null));
  yield* presentStep(step, queuedCommands);
  return [step];
}

export function* cancelPrompt(prompt: Prompt): SagaGenerator<TurnStep[]> {
  const t = yield* getTranslator('assistant');
  yield* put(messageResolved({ id: prompt.messageId, resolution: 'cancelled' }));
  return yield* presentReply('dialog.cancel', { kind: 'done', text: t('dialog.cancelled') });
}

/** Runs the selected option of a confirmation, with the text as edited on its card. */
export function* confirmPrompt(prompt: Prompt, confirmation: ResultOfKind<'confirmation'>): SagaGenerator<TurnStep[]> {
  const option = confirmation.options[prompt.selectedIndex];
  const editableSlot = confirmation.editableSlot && {
    ...confirmation.editableSlot,
    text: (prompt.editedText ?? confirmation.editableSlot.text).trim(),
  };
  if (!option || editableSlot?.text === '') return [];
  const { kind, title, text, body, confirmLabel } = confirmation;
  yield* put(
    messageResolved({
      id: prompt.messageId,
      resolution: 'confirmed',
      result: { kind, title, text, body, confirmLabel, options: [option], editableSlot },
    }),
  );
  const slots = { ...option.command.slots, ...(editableSlot && { [editableSlot.slotName]: editableSlot.text }) };
  return yield* runCommands([{ intent: option.command.intent, slots }, ...prompt.queuedCommands]);
}

export function* getDisplayedResult(message: Message): SagaGenerator<AssistantResult | undefined> {
  return (yield* select(selectPrivateResult, message.id))?.result ?? message.result;
}

/** Runs the undo command of the newest of `messages` that still has one. Returns `null` if none has. */
export function* undoLatestAction(messages: Message[]): SagaGenerator<TurnStep[] | null> {
  for (const message of messages.toReversed()) {
    const result = yield* getDisplayedResult(message);
    if (message.resolution || result?.kind !== 'done' || !result.undoCommand) continue;
    const steps = yield* runCommands([result.undoCommand]);
    if (steps.every(step => step.result.kind !== 'error'))
      yield* put(messageResolved({ id: message.id, resolution: 'undone' }));
    return steps;
  }
  return null;
}

/** Presents the last reply again, as private as it was. Returns `null` if there is none. */
export function* repeatLastReply(): SagaGenerator<TurnStep[] | null> {
  const message = (yield* select(selectMessages)).findLast(({ role }) => role === 'assistant');
  const result = message && (yield* getDisplayedResult(message));
  if (!message || !result) return null;
  const privateResult = yield* select(selectPrivateResult, message.id);
  return yield* presentReply('dialog.repeat', {
    kind: 'answer',
    text: result.text,
    speech: result.speech,
    ...(!isPromptResult(result) && { body: result.body }),
    ...(result.kind === 'answer' && result.cloud && { cloud: {} }),
    ...(privateResult && { storedText: message.text, expiresAt: privateResult.expiresAt }),
  });
}
