import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { capitalizeText, truncateText } from '../../domain/text';
import { persistCollection } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import { conversationSchema, MAX_TITLE_LENGTH, type Conversation } from './schemas';
import { messageAdded } from './sessionSlice';

const MAX_PREVIEW_LENGTH = 120;

const initialState: Record<string, Conversation> = {};

function createExcerpt(text: string, maxLength: number): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
}

function updateConversation(
  state: typeof initialState,
  action: PayloadAction<{ id: string }>,
  changes: Partial<Conversation>,
): void {
  const conversation = state[action.payload.id];
  if (conversation) Object.assign(conversation, changes, { updatedAt: getActionTimestamp(action) });
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationRenamed(state, action: PayloadAction<{ id: string; title: string }>) {
      updateConversation(state, action, { title: createExcerpt(action.payload.title, MAX_TITLE_LENGTH) });
    },
    conversationPinned(state, action: PayloadAction<{ id: string; pinned: boolean }>) {
      updateConversation(state, action, { pinned: action.payload.pinned });
    },
    /** One of its messages changed. Backup examines the messages of a conversation only when `updatedAt` has changed. */
    conversationTouched(state, action: PayloadAction<{ id: string }>) {
      updateConversation(state, action, {});
    },
    conversationDeleted(state, action: PayloadAction<{ id: string }>) {
      updateConversation(state, action, { deletedAt: getActionTimestamp(action) });
    },
    conversationDeletionUndone(state, action: PayloadAction<{ id: string }>) {
      if (state[action.payload.id]?.title) updateConversation(state, action, { deletedAt: undefined });
    },
    /** The messages of a deleted conversation are gone; its tombstone keeps no text. */
    conversationPurged(state, action: PayloadAction<{ id: string }>) {
      updateConversation(state, action, { title: '', preview: '' });
    },
    conversationsRestored(state, { payload }: PayloadAction<Conversation[]>) {
      for (const conversation of payload) state[conversation.id] = conversation;
    },
  },
  extraReducers: builder =>
    builder.addCase(messageAdded, (state, { payload: { message } }) => {
      const { conversationId: id, createdAt, text } = message;
      state[id] = {
        ...(state[id] ?? {
          id,
          title: capitalizeText(createExcerpt(text, MAX_TITLE_LENGTH)),
          pinned: false,
          createdAt,
        }),
        preview: createExcerpt(text, MAX_PREVIEW_LENGTH),
        lastMessageAt: createdAt,
        updatedAt: createdAt,
      };
    }),
  selectors: { selectConversationRecords: state => state },
});

export const {
  conversationRenamed,
  conversationPinned,
  conversationTouched,
  conversationDeleted,
  conversationDeletionUndone,
  conversationPurged,
  conversationsRestored,
} = conversationsSlice.actions;
export const { selectConversationRecords } = conversationsSlice.selectors;

/** Pinned first, then by latest message. */
export const selectConversations = createSelector([selectConversationRecords], records =>
  Object.values(records)
    .filter(conversation => conversation.deletedAt === undefined)
    .sort(
      (first, second) => Number(second.pinned) - Number(first.pinned) || second.lastMessageAt - first.lastMessageAt,
    ),
);

export const conversationsBinding = persistCollection({
  name: 'conversations',
  schema: conversationSchema,
  select: selectConversationRecords,
  restore: conversationsRestored,
  isBackedUp: true,
});
