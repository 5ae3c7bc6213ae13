import { select, type SagaGenerator } from 'typed-redux-saga';
import type { Command } from '../domain/assistantResult';
import type { MatchContext } from '../nlu/types';
import { selectAppLabels } from '../store/apps/slice';
import { appendMessage } from '../store/conversations/sessionSagas';
import { selectMessages } from '../store/conversations/sessionSlice';
import { getParseContext } from '../store/settings/localization';
import { cancelPreviousItem } from './cancelPreviousItem';
import { createCloudCommand } from './cloudQuestion';
import { repeatLastReply, undoLatestAction } from './dialog';
import { runCommands, type TurnStep } from './execution';
import { answerPrompt } from './promptAnswer';
import { selectPrompt } from './slice';
import { preferStoredFact } from './storedFactRequest';
import { preferStoredFile } from './storedFileRequest';
import { matchCommands } from './understanding';
import { verifyPersonName } from './understanding/verifyPersonName';

/** After this delay, "undo" no longer reverts an action. */
const UNDO_TIMEOUT_MS = 10 * 60_000;

function* getMatchContext(): SagaGenerator<MatchContext> {
  const messages = yield* select(selectMessages);
  return {
    ...(yield* getParseContext()),
    appLabels: yield* select(selectAppLabels),
    previousIntent: messages.findLast(({ role }) => role === 'assistant')?.intent ?? null,
    previousValue: messages.findLast(({ followUpValue }) => followUpValue !== undefined)?.followUpValue ?? null,
  };
}

/** Compiles the grammar of the active language, and loads the number and date parsers, ahead of the first request. */
export function* preloadGrammar(): SagaGenerator<void> {
  const context = yield* getMatchContext();
  for (const text of ['1 + 1', 'alarm 7:30', 'alarma 7:30']) matchCommands(text, context);
}

function* answerFromHistory(command: Command | undefined, now: number): SagaGenerator<TurnStep[] | null> {
  const intent = command?.intent;
  if (intent === 'dialog.cancel' && command?.slots.hasPronoun) return yield* cancelPreviousItem();
  if (intent === 'dialog.repeat') return yield* repeatLastReply();
  if (intent !== 'dialog.undo') return null;
  const messages = yield* select(selectMessages);
  return yield* undoLatestAction(messages.filter(({ createdAt }) => now - createdAt <= UNDO_TIMEOUT_MS));
}

/** Adds `text` to the conversation and answers it: from the dialog, else the offline grammar, else the cloud AI. */
export function* routeUtterance(text: string): SagaGenerator<TurnStep[]> {
  yield* appendMessage({ role: 'user', text, source: 'offline' });
  const context = yield* getMatchContext();
  const commands = yield* preferStoredFile(
    text,
    yield* preferStoredFact(text, yield* verifyPersonName(matchCommands(text, context)), context),
    context,
  );
  const prompt = yield* select(selectPrompt);
  return (
    (prompt && (yield* answerPrompt(prompt, text, commands[0], context))) ??
    (yield* answerFromHistory(commands[0], context.now)) ??
    (yield* runCommands(commands.length > 0 ? commands : [createCloudCommand(text)]))
  );
}
