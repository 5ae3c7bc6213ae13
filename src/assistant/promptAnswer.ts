import type { SagaGenerator } from 'typed-redux-saga';
import { CORRECTION_PATTERNS, createCorrectedCommand } from '../commands/messages/correction';
import type { CommandResult } from '../commands/types';
import type { Command, ResultOption } from '../domain/assistantResult';
import { foldText } from '../domain/text';
import type { MatchContext } from '../nlu/types';
import { cancelPrompt, confirmPrompt, presentReply } from './dialog';
import { runCommands, type TurnStep } from './execution';
import type { Prompt } from './slice';
import { narrowFileChoice } from './storedFileRequest';
import { matchAnswer, matchOption, matchSlotAnswer } from './understanding';

/** After this delay, "yes" no longer accepts a confirmation. */
const CONFIRMATION_TIMEOUT_MS = 2 * 60_000;
const REJECTED_OPTION_PATTERN = /^(?:no,? )?(?:the other(?: one)?|(?:el|la|al|a la) otr[oa]|not (.+))\.?$/;
const MESSAGE_INTENTS = ['message.send', 'message.reply'];
/** Begins an answer to a choice or confirmation. If the rest is not understood, it is not a question for the cloud AI. */
const ANSWER_START_PATTERN =
  /^(?:(?:ok|okay|si|vale),? (?:but|pero|no|wait|espera)|yes|yeah|no(?=,)|not|the other|(?:el|la|al|a la) otr[oa])\b[^?]*$/;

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
  const path = yield* narrowFileChoice(query, text, context);
  return result.options.find(({ command }) => command.slots.path === path);
}

/** Of a confirmation's two options, selects the one that "the other one" or "not Vidal" leaves. */
function findOtherOption(
  { result, selectedIndex }: Prompt,
  text: string,
  context: MatchContext,
): ResultOption | undefined {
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
function matchCorrection(
  { result, selectedIndex, editedText }: Prompt,
  text: string,
  request: Command | undefined,
  context: MatchContext,
): Command | null {
  if (result.kind !== 'confirmation' || result.editableSlot?.slotName !== 'body') return null;
  if (request && (!MESSAGE_INTENTS.includes(request.intent) || (request.slots.recipient && request.slots.body)))
    return null;
  const correction = matchAnswer(text, CORRECTION_PATTERNS[context.language], context);
  const option = result.options[selectedIndex];
  if (!option || !(correction?.recipient ?? correction?.app ?? correction?.body)) return null;
  return createCorrectedCommand(option, editedText ?? result.editableSlot.text, correction);
}

/** Treats `text` as the answer to `prompt`. Returns `null` when it is a new request instead. */
export function* answerPrompt(
  prompt: Prompt,
  text: string,
  request: Command | undefined,
  context: MatchContext,
): SagaGenerator<TurnStep[] | null> {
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
  const correction = matchCorrection(prompt, text, request, context);
  const isOnlyOptionAccepted = isAccepted && result.options.length === 1;
  const option =
    result.options[isOnlyOptionAccepted ? 0 : (matchOption(text, result.options.map(getOptionText), context) ?? -1)] ??
    (request ? undefined : (findOtherOption(prompt, text, context) ?? (yield* findFileOption(result, text, context))));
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
