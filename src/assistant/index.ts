import { isAnyOf } from '@reduxjs/toolkit';
import type { Task } from 'redux-saga';
import { cancel, fork, put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { conversationOpened, selectSession } from '../store/conversations/sessionSlice';
import { activeWindowChanged, homePressed } from '../store/device/slice';
import { getServices, waitForTimeout } from '../store/effects';
import { permissionChecked } from '../store/permissions/slice';
import { preloadRequested } from '../store/speech/slice';
import type { StoreModule } from '../store/types';
import { executeCommand } from './execution';
import { resumeBlockedCommand } from './permissionFlow';
import { storeEditedText } from './promptText';
import {
  assistantDismissed,
  assistantOpened,
  assistantSlice,
  commandRequested,
  listeningRequested,
  orbPressed,
  promptAnswered,
  promptEdited,
  selectMessagePrompt,
  selectPhase,
  textSubmitted,
  turnCancelled,
  undoRequested,
} from './slice';
import { loadRouting, runTurn } from './turn';

const CONVERSATION_IDLE_TIMEOUT_MS = 30 * 60_000;
const PRELOAD_DELAY_MS = 2_000;

/** A link only opens something, so it is not a turn and keeps the dialog state. */
function isLinkRequest(action: unknown): action is ReturnType<typeof commandRequested> {
  return commandRequested.match(action) && action.payload.intent.startsWith('link.');
}

const isTurnAction = isAnyOf(
  commandRequested,
  conversationOpened,
  listeningRequested,
  promptAnswered,
  textSubmitted,
  turnCancelled,
  undoRequested,
);

function isTurnTrigger(action: unknown): boolean {
  return !isLinkRequest(action) && isTurnAction(action);
}

/** Runs the latest turn. An answer to a prompt that is no longer open, as from a double tap, cancels nothing. */
function* watchTurns(): SagaGenerator<void> {
  let turnTask: Task | undefined;
  while (true) {
    const action = yield* take(isTurnTrigger);
    if (promptAnswered.match(action) && !(yield* select(selectMessagePrompt, action.payload.messageId))) continue;
    if (turnTask) yield* cancel(turnTask);
    turnTask = yield* fork(runTurn, action);
  }
}

function* preloadRouting(): SagaGenerator<void> {
  const { preloadGrammar } = yield* loadRouting();
  yield* preloadGrammar();
}

function* handleOrbPress(): SagaGenerator<void> {
  const { speechRecognizer, system } = yield* getServices();
  const phase = yield* select(selectPhase);
  system.playHaptic('tick');
  if (phase === 'listening') speechRecognizer.finishListening();
  else yield* put(phase === 'speaking' ? turnCancelled() : listeningRequested());
}

function* closeIdleConversation(): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const { conversationId, lastActiveAt } = yield* select(selectSession);
  if (conversationId !== null && clock.getNow() - lastActiveAt > CONVERSATION_IDLE_TIMEOUT_MS)
    yield* put(conversationOpened(null));
}

function* stopListeningInBackground({ payload }: ReturnType<typeof activeWindowChanged>): SagaGenerator<void> {
  if (payload === null && (yield* select(selectPhase)) === 'listening') yield* put(turnCancelled());
}

/** Stops listening or speaking, and lets a request that is being answered finish. */
function* stopAudio(): SagaGenerator<void> {
  const phase = yield* select(selectPhase);
  if (phase === 'listening' || phase === 'speaking') yield* put(turnCancelled());
}

export const assistantModule: StoreModule = {
  slice: assistantSlice,
  *saga() {
    yield* fork(watchTurns);
    yield* takeEvery(isLinkRequest, ({ payload }) => executeCommand(payload));
    yield* takeEvery(orbPressed, handleOrbPress);
    yield* takeEvery(promptEdited, storeEditedText);
    yield* takeEvery(assistantOpened, closeIdleConversation);
    yield* takeEvery(permissionChecked, resumeBlockedCommand);
    yield* takeEvery(activeWindowChanged, stopListeningInBackground);
    yield* takeEvery([assistantDismissed, homePressed], stopAudio);
    yield* takeEvery(preloadRequested, preloadRouting);
    yield* waitForTimeout(PRELOAD_DELAY_MS);
    yield* put(preloadRequested());
  },
};
