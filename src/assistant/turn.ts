import type { UnknownAction } from '@reduxjs/toolkit';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { MAX_TURN_TEXT_LENGTH } from '../../contracts/limits';
import type { CommandResult } from '../commands/types';
import type { Command } from '../domain/assistantResult';
import { selectMessages } from '../store/conversations/sessionSlice';
import { selectActiveWindowId } from '../store/device/slice';
import { getServices, waitForTimeout } from '../store/effects';
import { getFormatter, getTranslator } from '../store/settings/localization';
import { recognizeUtterance } from '../store/speech/sagas';
import { requestReceived } from '../store/speech/slice';
import { clearMatchingDraft, CLOUD_INTENT, createCloudCommand, restoreDraft } from './cloudQuestion';
import { cancelPrompt, confirmPrompt, presentReply, undoLatestAction } from './dialog';
import { isPromptResult, runCommands, type TurnStep } from './execution';
import {
  commandRequested,
  cloudQuestionChanged,
  listeningRequested,
  noticeShown,
  phaseChanged,
  promptAnswered,
  selectCloudQuestion,
  selectIsDismissed,
  selectPrompt,
  textSubmitted,
  transcriptUpdated,
  undoRequested,
} from './slice';
import { createSpeechFailureResult } from './speechFailures';
import { speakResults } from './spokenReply';

const ERROR_PHASE_DURATION_MS = 1_500;

/** The grammar is not evaluated before Home's first frame. */
export function* loadRouting(): SagaGenerator<typeof import('./routing')> {
  return yield* call(() => import('./routing'));
}

function* showNotice(result: CommandResult): SagaGenerator<TurnStep[]> {
  yield* put(noticeShown(result));
  return [{ command: { intent: 'input.reject', slots: {} }, result }];
}

export function* runTextTurn(input: string, isSpoken = false): SagaGenerator<TurnStep[]> {
  const text = input.trim();
  if (text === '') return [];
  if (text.length > MAX_TURN_TEXT_LENGTH) {
    const t = yield* getTranslator('assistant');
    const { formatNumber } = yield* getFormatter();
    yield* restoreDraft(text);
    const lengths = { length: formatNumber(text.length), limit: formatNumber(MAX_TURN_TEXT_LENGTH) };
    return yield* showNotice({ kind: 'error', title: t('tooLongTitle'), text: t('tooLong', lengths) });
  }
  yield* put(phaseChanged('processing'));
  yield* put(requestReceived({ isSpoken }));
  yield* clearMatchingDraft(text);
  const { routeUtterance } = yield* loadRouting();
  return yield* routeUtterance(text);
}

/** Listens and answers, then listens again for as long as the reply awaits an answer. */
function* runVoiceTurn(isFollowUp = false): SagaGenerator<TurnStep[]> {
  const outcome = yield* recognizeUtterance(transcript => put(transcriptUpdated(transcript)));
  if ('failure' in outcome) {
    if (outcome.failure === 'cancelled' || (isFollowUp && outcome.failure === 'noSpeech')) return [];
    return yield* showNotice(yield* createSpeechFailureResult(outcome.failure));
  }
  const steps = yield* runTextTurn(outcome.transcript, true);
  const isDismissed = yield* select(selectIsDismissed);
  // Without its screen, the assistant only confirms an action: it neither reads an answer nor opens the microphone.
  const results = steps.map(step => step.result).filter(({ kind }) => !isDismissed || kind === 'done');
  yield* speakResults(results);
  const isInForeground = (yield* select(selectActiveWindowId)) !== null;
  return isInForeground && results.some(isPromptResult) ? yield* runVoiceTurn(true) : steps;
}

function* runCardCommand(command: Command): SagaGenerator<TurnStep[]> {
  const prompt = yield* select(selectPrompt);
  const answersPrompt =
    prompt?.result.kind === 'choice' && prompt.result.options.some(option => option.command === command);
  yield* put(phaseChanged('processing'));
  return yield* runCommands([command, ...(answersPrompt ? prompt.queuedCommands : [])]);
}

function* answerPromptByTap({ payload }: ReturnType<typeof promptAnswered>): SagaGenerator<TurnStep[]> {
  const prompt = yield* select(selectPrompt);
  if (!prompt) return [];
  yield* put(phaseChanged('processing'));
  return yield* payload.isConfirmed && prompt.result.kind === 'confirmation'
    ? confirmPrompt(prompt, prompt.result)
    : cancelPrompt(prompt);
}

function* reportStoppedQuestion(): SagaGenerator<TurnStep[]> {
  const question = yield* select(selectCloudQuestion);
  if (question === null) return [];
  const t = yield* getTranslator('assistant');
  const tCommon = yield* getTranslator('common');
  yield* put(cloudQuestionChanged(null));
  const actions = [{ label: tCommon('retry'), command: createCloudCommand(question) }];
  return yield* presentReply(CLOUD_INTENT, { kind: 'done', text: t('cloud.stopped'), actions });
}

function* runTrigger(action: UnknownAction): SagaGenerator<TurnStep[]> {
  if (listeningRequested.match(action)) return yield* runVoiceTurn();
  if (textSubmitted.match(action)) return yield* runTextTurn(action.payload);
  if (commandRequested.match(action)) return yield* runCardCommand(action.payload);
  if (promptAnswered.match(action)) return yield* answerPromptByTap(action);
  if (!undoRequested.match(action)) return yield* reportStoppedQuestion();
  const messages = yield* select(selectMessages);
  return (yield* undoLatestAction(messages.filter(({ id }) => id === action.payload.messageId))) ?? [];
}

/** Runs the turn that `action` starts, then returns the assistant to the idle phase. */
export function* runTurn(action: UnknownAction): SagaGenerator<void> {
  let steps: TurnStep[];
  try {
    steps = yield* runTrigger(action);
  } catch (error) {
    const { logger } = yield* getServices();
    const t = yield* getTranslator('assistant');
    logger.logError('run an assistant turn', error);
    if (textSubmitted.match(action)) yield* restoreDraft(action.payload);
    steps = yield* showNotice({ kind: 'error', text: t('commandFailed') });
  }
  if (steps.at(-1)?.result.kind === 'error') {
    yield* put(phaseChanged('error'));
    yield* waitForTimeout(ERROR_PHASE_DURATION_MS);
  }
  yield* put(phaseChanged('idle'));
}
