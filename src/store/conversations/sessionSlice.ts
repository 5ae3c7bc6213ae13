import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AssistantResult } from '../../domain/assistantResult';
import { truncateText } from '../../domain/text';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import { sessionSchema, type Message, type Session } from './schemas';

/** Keeps a pasted draft below the 2 MB limit of a stored value. */
const MAX_DRAFT_LENGTH = 100_000;

export interface PrivateResult {
  result: AssistantResult;
  expiresAt?: number;
}

interface SessionState {
  session: Session;
  /** Messages of the open conversation, oldest first. `null` until they are read. */
  messages: Message[] | null;
  /** By message id. These are displayed instead of the message's own result and are never stored. */
  privateResults: Record<string, PrivateResult>;
}

const NO_MESSAGES: Message[] = [];

const initialState: SessionState = {
  session: { conversationId: null, lastActiveAt: 0, draft: '' },
  messages: null,
  privateResults: {},
};

/** The conversation that is open in the assistant. */
export const sessionSlice = createSlice({
  name: 'conversationSession',
  initialState,
  reducers: {
    /** The payload is the conversation id, or `null` for a new conversation. */
    conversationOpened(state, action: PayloadAction<string | null>) {
      if (action.payload !== state.session.conversationId) state.messages = action.payload === null ? [] : null;
      state.session.conversationId = action.payload;
      state.session.lastActiveAt = getActionTimestamp(action);
    },
    messagesRead(state, { payload }: PayloadAction<{ conversationId: string | null; messages: Message[] }>) {
      if (payload.conversationId === state.session.conversationId) state.messages ??= payload.messages;
    },
    /** Storage was changed without this slice, as by a restore. */
    messagesInvalidated(state) {
      state.messages = null;
    },
    messageAdded(state, { payload }: PayloadAction<{ message: Message; privateResult?: PrivateResult }>) {
      state.messages?.push(payload.message);
      state.session.conversationId = payload.message.conversationId;
      state.session.lastActiveAt = payload.message.createdAt;
      if (payload.privateResult) state.privateResults[payload.message.id] = payload.privateResult;
    },
    /** `result` replaces the card, so that it shows what was confirmed. */
    messageResolved(
      state,
      action: PayloadAction<{ id: string; resolution: Message['resolution']; result?: AssistantResult }>,
    ) {
      const { id, resolution, result } = action.payload;
      const message = state.messages?.findLast(candidate => candidate.id === id);
      if (!message) return;
      message.resolution = resolution;
      message.updatedAt = Math.max(getActionTimestamp(action), message.updatedAt + 1);
      if (result) (state.privateResults[id] ?? message).result = result;
    },
    /** Drops the private results whose `expiresAt` is at most the payload. `Infinity` drops all that have one. */
    privateResultsExpired(state, { payload: now }: PayloadAction<number>) {
      for (const [messageId, { expiresAt }] of Object.entries(state.privateResults)) {
        if (expiresAt !== undefined && expiresAt <= now) delete state.privateResults[messageId];
      }
    },
    draftChanged(state, { payload }: PayloadAction<string>) {
      state.session.draft = truncateText(payload, MAX_DRAFT_LENGTH);
    },
    sessionRestored(state, { payload }: PayloadAction<Session>) {
      state.session = payload;
    },
  },
  selectors: {
    selectSession: state => state.session,
    selectDraft: state => state.session.draft,
    selectOpenConversationId: state => state.session.conversationId,
    selectAreMessagesRead: state => state.messages !== null,
    selectMessages: state => state.messages ?? NO_MESSAGES,
    selectPrivateResult: (state, messageId: string) => state.privateResults[messageId],
  },
});

export const {
  conversationOpened,
  messagesRead,
  messagesInvalidated,
  messageAdded,
  messageResolved,
  privateResultsExpired,
  draftChanged,
} = sessionSlice.actions;
export const {
  selectSession,
  selectDraft,
  selectOpenConversationId,
  selectAreMessagesRead,
  selectMessages,
  selectPrivateResult,
} = sessionSlice.selectors;

export const sessionBinding = persistValue({
  name: 'conversationSession',
  schema: sessionSchema,
  select: selectSession,
  restore: sessionSlice.actions.sessionRestored,
  loadsAtStartup: true,
});
