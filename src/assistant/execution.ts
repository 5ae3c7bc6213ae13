import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { findHandler } from '../commands/registry';
import type { CommandHandler, CommandResult } from '../commands/types';
import type { Command } from '../domain/assistantResult';
import type { Permission } from '../services/core/permissions';
import type { SystemSettingsPage } from '../services/core/system';
import { appendMessage } from '../store/conversations/sessionSagas';
import { getServices } from '../store/effects';
import { navigationRequested, type Route } from '../store/navigation/routes';
import { PermissionDeniedError } from '../store/permissions/sagas';
import { getTranslator } from '../store/settings/localization';
import { askCloud, CLOUD_INTENT } from './cloudQuestion';
import { createPermissionResult } from './permissionFlow';
import { blockedCommandChanged, listeningRequested, promptChanged } from './slice';
import { downloadSpeechLanguage } from './speechFailures';

/** A command of a turn and its reply. */
export interface TurnStep {
  command: Command;
  result: CommandResult;
}

function* openRoute({ route }: { route: Route }): SagaGenerator<null> {
  yield* put(navigationRequested(route));
  return null;
}

function* openMicrophone(): SagaGenerator<null> {
  yield* put(listeningRequested());
  return null;
}

function* openSystemSettings({ page }: { page: SystemSettingsPage }): SagaGenerator<null> {
  const { system } = yield* getServices();
  yield* call(system.openSettingsPage, page);
  return null;
}

function* openPermissionSettings({ permission }: { permission: Permission }): SagaGenerator<null> {
  const { permissions } = yield* getServices();
  yield* call(permissions.openPermissionSettings, permission);
  return null;
}

/** Intents without a grammar that belong to no command domain. */
const BUILT_IN_HANDLERS = new Map<string, CommandHandler>([
  [CLOUD_INTENT, askCloud],
  ['link.microphone', openMicrophone],
  ['link.permissionSettings', openPermissionSettings],
  ['link.route', openRoute],
  ['link.systemSettings', openSystemSettings],
  ['speech.download', downloadSpeechLanguage],
]);

export function* executeCommand(command: Command): SagaGenerator<CommandResult | null> {
  const { clock, logger } = yield* getServices();
  try {
    const handler = BUILT_IN_HANDLERS.get(command.intent) ?? findHandler(command.intent);
    if (!handler) throw new Error(`intent ${command.intent} has no handler`);
    return yield* call(() => handler(command.slots as never));
  } catch (error) {
    if (error instanceof PermissionDeniedError) {
      yield* put(blockedCommandChanged({ command, permission: error.permission, blockedAt: clock.getNow() }));
      return yield* createPermissionResult(error.permission);
    }
    logger.logError(`execute ${command.intent}`, error);
    const t = yield* getTranslator('assistant');
    return { kind: 'error', text: t('commandFailed') };
  }
}

export function isPromptResult({ kind }: CommandResult): boolean {
  return kind === 'question' || kind === 'choice' || kind === 'confirmation';
}

/** Adds the reply to the conversation, and makes it the prompt if it awaits an answer. */
export function* presentStep(
  { command, result: commandResult }: TurnStep,
  queuedCommands: Command[] = [],
): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const {
    resolvedIntent: intent = command.intent,
    resolvedSlots,
    followUpValue,
    storedText,
    expiresAt,
    ...result
  } = commandResult;
  const storedResult = storedText === undefined ? result : { kind: 'done' as const, text: storedText };
  const source = result.kind === 'answer' && result.cloud ? 'cloud' : 'offline';
  const messageId = yield* appendMessage(
    { role: 'assistant', text: storedResult.text, source, intent, result: storedResult, followUpValue },
    storedText === undefined ? undefined : { result, expiresAt },
  );
  if (!isPromptResult(commandResult)) return;
  yield* put(
    promptChanged({
      messageId,
      intent,
      result: commandResult,
      activeAt: clock.getNow(),
      selectedIndex: 0,
      editedText: null,
      queuedCommands,
    }),
  );
}

/** Runs `commands` in order. At a prompt, the remaining commands wait for its answer. */
export function* runCommands(commands: Command[]): SagaGenerator<TurnStep[]> {
  const steps: TurnStep[] = [];
  yield* put(promptChanged(null));
  yield* put(blockedCommandChanged(null));
  for (const [index, command] of commands.entries()) {
    const result = yield* executeCommand(command);
    if (!result) continue;
    steps.push({ command, result });
    yield* presentStep({ command, result }, commands.slice(index + 1));
    if (isPromptResult(result)) break;
  }
  return steps;
}
