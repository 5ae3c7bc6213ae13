import { call, select, type SagaGenerator } from 'typed-redux-saga';
import type { CommandResult } from '../commands/types';
import type { Command, ResultOption } from '../domain/assistantResult';
import { foldText } from '../domain/text';
import type { MatchContext } from '../nlu/types';
import { selectAppLabels } from '../store/apps/slice';
import { appendMessage } from '../store/conversations/sessionSagas';
import { selectMessages } from '../store/conversations/sessionSlice';
import { getParseContext } from '../store/settings/localization';
import { createCloudCommand } from './cloudQuestion';
import { cancelPrompt, confirmPrompt, presentReply, repeatLastReply, undoLatestAction } from './dialog';
import { runCommands, type TurnStep } from './execution';
import { selectPrompt, type Prompt } from './slice';

/** After these delays, "yes" no longer accepts a confirmation and "undo" no longer reverts an action. */
const CONFIRMATION_TIMEOUT_MS = 2 * 60_000;
const UNDO_TIMEOUT_MS = 10 * 60_000;

const REJECTED_OPTION_PATTERN = /^(?:no,? )?(?:the other(?: one)?|(?:el|la|al|a la) otr[oa]|not (.+))\.?$/;
const MESSAGE_INTENTS = ['message.send', 'message.reply'];
/** Begins an answer to a choice or confirmation. If the rest is not understood, it is not a question for the cloud AI. */
const ANSWER_START_PATTERN =
  /^(?:(?:yes|yeah|ok|okay|si|vale),? (?:but|pero)|no(?=,)|not|the other|(?:el|la|al|a la) otr[oa])\b[^?]*$/;

function* loadUnderstanding(): SagaGenerator<typeof import('./understanding')> {
  return yield* call(() => import('./understanding'));
}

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
  const { matchCommands } = yield* loadUnderstanding();
  const context = yield* getMatchContext();
  for (const text of ['1 + 1', 'alarm 7:30', 'alarma 7:30']) matchCommands(text, context);
}

function getOptionText({ label, detail = '' }: ResultOption): string {
  return `${label} ${detail}`.trim();
}

/** Selects a file by a detail that its label does not spell out: "the presentation", "the older one". */
function* findFileOption(
  result: CommandResult,
  text: string,
  context: MatchContext,
): SagaGenerator<ResultOption | undefined> {
  const query = result.resolvedSlots?.query;
  if (result.kind !== 'choice' || typeof query !== 'string') return undefined;
  const { narrowFileChoice } = yield* call(() => import('./storedFileRequest'));
  const path = yield* narrowFileChoice(query, text, context);
  return result.options.find(({ command }) => command.slots.path === path);
}

/** Of a confirmation's two options, selects the one that "the other one" or "not Vidal" leaves. */
function* findOtherOption(
  { result, selectedIndex }: Prompt,
  text: string,
  context: MatchContext,
): SagaGenerator<ResultOption | undefined> {
  const { matchOption } = yield* loadUnderstanding();
  const options = result.kind === 'confirmation' ? result.options : [];
  const match = options.length === 2 && REJECTED_OPTION_PATTERN.exec(foldText(text));
  if (!match) return undefined;
  const rejectedIndex = match[1] ? matchOption(match[1], options.map(getOptionText), context) : selectedIndex;
  return rejectedIndex === null ? undefined : options[1 - rejectedIndex];
}

/** A verb confirms only its own action: "call her" does not send a pending message. */
function acceptsPrompt(prompt: Prompt, text: string, command: Command | undefined): boolean {
  const isCallPrompt = prompt.intent === 'contact.call';
  if (command?.intent === 'contact.call') {
    return isCallPrompt && !text.includes(' ') && Object.keys(command.slots).length === 0;
  }
  if (command?.intent !== 'dialog.yes') return false;
  const { action } = command.slots;
  return !action || (action === 'call' ? isCallPrompt : prompt.intent.startsWith('message.'));
}

/** Returns the prompt's result with the text as it was edited on its card. */
function restatePrompt({ result, editedText }: Prompt): CommandResult {
  if (result.kind !== 'confirmation' || !result.editableSlot || editedText === null) return result;
  // `text` and `speech` quote the unedited text.
  const question = result.options[0]?.question;
  const text = (result.options.length === 1 && question) || result.text;
  return { ...result, text, speech: question, editableSlot: { ...result.editableSlot, text: editedText } };
}

/** Returns the command for "no, send it to Ana" or "by WhatsApp", which keeps the rest of the pending message. */
function* matchCorrection(
  { result, selectedIndex, editedText }: Prompt,
  text: string,
  request: Command | undefined,
  context: MatchContext,
): SagaGenerator<Command | null> {
  if (result.kind !== 'confirmation' || result.editableSlot?.slotName !== 'body') return null;
  if (request && (!MESSAGE_INTENTS.includes(request.intent) || (request.slots.recipient && request.slots.body)))
    return null;
  const { matchAnswer } = yield* loadUnderstanding();
  const { CORRECTION_PATTERNS, createCorrectedCommand } = yield* call(() => import('../commands/messages/correction'));
  const correction = matchAnswer(text, CORRECTION_PATTERNS[context.language], context);
  const option = result.options[selectedIndex];
  if (!option || !(correction?.recipient ?? correction?.app ?? correction?.body)) return null;
  return createCorrectedCommand(option, editedText ?? result.editableSlot.text, correction);
}

/** Treats `text` as the answer to `prompt`. Returns `null` when it is a new request instead. */
function* answerPrompt(
  prompt: Prompt,
  text: string,
  request: Command | undefined,
  context: MatchContext,
): SagaGenerator<TurnStep[] | null> {
  const { matchOption, matchSlotAnswer } = yield* loadUnderstanding();
  const { result, queuedCommands } = prompt;
  const intent = request?.intent;
  // "No" is a valid text for a message.
  const isDictating = result.kind === 'question' && result.slotName === 'body';
  if (intent === 'dialog.cancel' || (intent === 'dialog.no' && !isDictating)) return yield* cancelPrompt(prompt);
  if (intent === 'dialog.repeat') return yield* presentReply(prompt.intent, restatePrompt(prompt), queuedCommands);
  if (result.kind === 'question') {
    const command = matchSlotAnswer(text, result.command, result.slotName, context);
    return command && (yield* runCommands([command, ...queuedCommands]));
  }
  if (result.kind !== 'choice' && result.kind !== 'confirmation') return null;
  const isAccepted = acceptsPrompt(prompt, text, request);
  if (result.kind === 'confirmation' && isAccepted) {
    return Math.abs(context.now - prompt.activeAt) <= CONFIRMATION_TIMEOUT_MS
      ? yield* confirmPrompt(prompt, result)
      : null;
  }
  const correction = yield* matchCorrection(prompt, text, request, context);
  const isOnlyOptionAccepted = isAccepted && result.options.length === 1;
  const option =
    result.options[isOnlyOptionAccepted ? 0 : (matchOption(text, result.options.map(getOptionText), context) ?? -1)] ??
    (request
      ? undefined
      : ((yield* findOtherOption(prompt, text, context)) ?? (yield* findFileOption(result, text, context))));
  if (correction && (!option || result.options.length === 1))
    return yield* runCommands([correction, ...queuedCommands]);
  if (!option) {
    const isUnclearAnswer = !request && ANSWER_START_PATTERN.test(foldText(text));
    return isUnclearAnswer ? yield* presentReply(prompt.intent, restatePrompt(prompt), queuedCommands) : null;
  }
  if (result.kind === 'choice') return yield* runCommands([option.command, ...queuedCommands]);
  // Selecting a recipient is not yet the confirmation.
  const narrowedResult = {
    ...restatePrompt(prompt),
    text: option.question ?? option.label,
    speech: undefined,
    options: [option],
    resolvedSlots: { ...result.resolvedSlots, ...(option.icon?.type === 'person' && { contactName: option.label }) },
  };
  return yield* presentReply(prompt.intent, narrowedResult, queuedCommands);
}

function* answerFromHistory(intent: string | undefined, now: number): SagaGenerator<TurnStep[] | null> {
  if (intent === 'dialog.repeat') return yield* repeatLastReply();
  if (intent !== 'dialog.undo') return null;
  const messages = yield* select(selectMessages);
  return yield* undoLatestAction(messages.filter(({ createdAt }) => now - createdAt <= UNDO_TIMEOUT_MS));
}

/** Adds `text` to the conversation and answers it: from the dialog, else the offline grammar, else the cloud AI. */
export function* routeUtterance(text: string): SagaGenerator<TurnStep[]> {
  yield* appendMessage({ role: 'user', text, source: 'offline' });
  const { matchCommands } = yield* loadUnderstanding();
  const context = yield* getMatchContext();
  const { preferStoredFile } = yield* call(() => import('./storedFileRequest'));
  const { preferStoredFact } = yield* call(() => import('./storedFactRequest'));
  const commands = yield* preferStoredFile(
    text,
    yield* preferStoredFact(text, matchCommands(text, context), context),
    context,
  );
  const prompt = yield* select(selectPrompt);
  return (
    (prompt && (yield* answerPrompt(prompt, text, commands[0], context))) ??
    (yield* answerFromHistory(commands[0]?.intent, context.now)) ??
    (yield* runCommands(commands.length > 0 ? commands : [createCloudCommand(text)]))
  );
}
