import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CommandResult } from '../commands/types';
import type { Command } from '../domain/assistantResult';
import type { Permission } from '../services/core/permissions';
import { conversationOpened } from '../store/conversations/sessionSlice';
import { homePressed } from '../store/device/slice';
import { getActionTimestamp } from '../store/timestamps';

export type AssistantPhase = 'idle' | 'listening' | 'processing' | 'speaking' | 'error';

/** The question, choice or confirmation that the next utterance may answer. */
export interface Prompt {
  messageId: string;
  intent: string;
  result: CommandResult;
  /** Time of the prompt or of its last edit. */
  activeAt: number;
  selectedIndex: number;
  editedText: string | null;
  /** The rest of a joined request, which runs once the prompt is answered. */
  queuedCommands: Command[];
}

interface BlockedCommand {
  command: Command;
  permission: Permission;
  blockedAt: number;
}

interface AssistantState {
  phase: AssistantPhase;
  transcript: string;
  prompt: Prompt | null;
  /** A card that is not part of the conversation, such as a microphone error. */
  notice: CommandResult | null;
  blockedCommand: BlockedCommand | null;
  /** The question of the running `/ai/turn` request. */
  cloudQuestion: string | null;
  /** Whether the assistant's screen was left after listening began. */
  isDismissed: boolean;
}

const initialState: AssistantState = {
  phase: 'idle',
  transcript: '',
  prompt: null,
  notice: null,
  blockedCommand: null,
  cloudQuestion: null,
  isDismissed: false,
};

/** The user entered the assistant from outside it. A conversation that has been idle for long is not continued. */
export const assistantOpened = createAction('assistant/assistantOpened');
/** The assistant's screen was covered or removed. */
export const assistantDismissed = createAction('assistant/assistantDismissed');
/** Starts listening, ends the utterance, or interrupts speech, depending on the phase. */
export const orbPressed = createAction('assistant/orbPressed');
export const listeningRequested = createAction('assistant/listeningRequested');
export const textSubmitted = createAction<string>('assistant/textSubmitted');
/** Runs a command as a turn of the conversation, as a card's button does. */
export const commandRequested = createAction<Command>('assistant/commandRequested');
export const promptAnswered = createAction<{ messageId: string; isConfirmed: boolean }>('assistant/promptAnswered');
export const undoRequested = createAction<{ messageId: string }>('assistant/undoRequested');
/** Stops listening, speech and a running cloud request. */
export const turnCancelled = createAction('assistant/turnCancelled');

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<AssistantPhase>) {
      state.phase = payload;
    },
    transcriptUpdated(state, { payload }: PayloadAction<string>) {
      state.phase = 'listening';
      state.transcript = payload;
    },
    promptChanged(state, { payload }: PayloadAction<Prompt | null>) {
      state.prompt = payload;
    },
    promptEdited(state, action: PayloadAction<Partial<Pick<Prompt, 'selectedIndex' | 'editedText'>>>) {
      if (state.prompt) Object.assign(state.prompt, action.payload, { activeAt: getActionTimestamp(action) });
    },
    noticeShown(state, { payload }: PayloadAction<CommandResult>) {
      state.notice = payload;
    },
    blockedCommandChanged(state, { payload }: PayloadAction<BlockedCommand | null>) {
      state.blockedCommand = payload;
    },
    cloudQuestionChanged(state, { payload }: PayloadAction<string | null>) {
      state.cloudQuestion = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(listeningRequested, state => {
        state.isDismissed = false;
      })
      .addMatcher(isAnyOf(assistantDismissed, homePressed), state => {
        state.isDismissed = true;
      })
      .addMatcher(isAnyOf(assistantOpened, conversationOpened), state => {
        state.prompt = null;
      })
      .addMatcher(
        isAnyOf(
          assistantOpened,
          conversationOpened,
          listeningRequested,
          textSubmitted,
          commandRequested,
          undoRequested,
        ),
        state => {
          state.notice = null;
          state.cloudQuestion = null;
        },
      ),
  selectors: {
    selectPhase: state => state.phase,
    selectTranscript: state => state.transcript,
    selectPrompt: state => state.prompt,
    selectMessagePrompt: ({ prompt }, messageId: string | undefined) =>
      prompt?.messageId === messageId ? prompt : null,
    selectNotice: state => state.notice,
    selectBlockedCommand: state => state.blockedCommand,
    selectCloudQuestion: state => state.cloudQuestion,
    selectIsDismissed: state => state.isDismissed,
  },
});

export const {
  phaseChanged,
  transcriptUpdated,
  promptChanged,
  promptEdited,
  noticeShown,
  blockedCommandChanged,
  cloudQuestionChanged,
} = assistantSlice.actions;
export const {
  selectPhase,
  selectTranscript,
  selectPrompt,
  selectMessagePrompt,
  selectNotice,
  selectBlockedCommand,
  selectCloudQuestion,
  selectIsDismissed,
} = assistantSlice.selectors;
