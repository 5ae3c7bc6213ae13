import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { capitalizeText, truncateText } from '../../domain/text';
import { persistLayeredCollection, type LayeredRecords } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import { conversationSchema, MAX_TITLE_LENGTH, type Conversation } from './schemas';
import { messageAdded } from './sessionSlice';

const MAX_PREVIEW_LENGTH = 120;

type ConversationsState = LayeredRecords<Conversation>;

const initialState: ConversationsState = { base: {}, edits: {} };

/** Reducers pass the `original` state, because reading a record through a draft copies its whole layer. */
function findConversation({ base, edits }: ConversationsState, id: string): Conversation | undefined {
  return edits[id] ?? base[id];
}

function createExcerpt(text: string, maxLength: number): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
}

function updateConversation(
  state: ConversationsState,
  action: PayloadAction<{ id: string }>,
  changes: Partial<Conversation>,
): void {
  const { id } = action.payload;
  const conversation = findConversation(original(state), id);
  if (conversation) state.edits[id] = { ...conversation, ...changes, updatedAt: getActionTimestamp(action) };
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
      if (findConversation(original(state), action.payload.id)?.title)
        updateConversation(state, action, { deletedAt: undefined });
    },
    /** The messages of a deleted conversation are gone; its tombstone keeps no text. */
    conversationPurged(state, action: PayloadAction<{ id: string }>) {
      updateConversation(state, action, { title: '', preview: '' });
    },
    conversationsRestored(state, { payload }: PayloadAction<Conversation[]>) {
      // Plain copies, because a draft takes several times longer for each record.
      const [base, edits] = [{ ...original(state.base) }, { ...original(state.edits) }];
      for (const conversation of payload) {
        base[conversation.id] = conversation;
        delete edits[conversation.id];
      }
      return { base, edits };
    },
  },
  extraReducers: builder =>
    builder.addCase(messageAdded, (state, { payload: { message } }) => {
      const { conversationId: id, createdAt, text } = message;
      state.edits[id] = {
        ...(findConversation(original(state), id) ?? {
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
  selectors: {
    selectConversation: findConversation,
    selectLayers: state => state,
    selectBase: state => state.base,
    selectEdits: state => state.edits,
  },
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
export const { selectConversation } = conversationsSlice.selectors;
const { selectLayers, selectBase, selectEdits } = conversationsSlice.selectors;

function applyEdits(conversations: Conversation[], edits: ConversationsState['edits']): Conversation[] {
  return [...conversations.filter(({ id }) => !edits[id]), ...Object.values(edits)];
}

/** Leaves out deleted conversations. Pinned first, then by latest message. */
function sortConversations(conversations: Conversation[]): Conversation[] {
  return conversations
    .filter(conversation => conversation.deletedAt === undefined)
    .sort(
      (first, second) => Number(second.pinned) - Number(first.pinned) || second.lastMessageAt - first.lastMessageAt,
    );
}

/** A deleted conversation keeps its title and messages while its Undo is on screen. */
export function isAwaitingPurge({ deletedAt, title }: Conversation): boolean {
  return deletedAt !== undefined && title !== '';
}

const selectSortedBase = createSelector([selectBase], base => sortConversations(Object.values(base)));
const selectBaseAwaitingPurge = createSelector([selectBase], base => Object.values(base).filter(isAwaitingPurge));

export const selectConversations = createSelector([selectSortedBase, selectEdits], (conversations, edits) =>
  sortConversations(applyEdits(conversations, edits)),
);

/** The first of `selectConversations`, without sorting the history after each message. */
export const selectFirstConversation = createSelector([selectSortedBase, selectEdits], (conversations, edits) =>
  sortConversations(applyEdits(conversations.slice(0, Object.keys(edits).length + 1), edits)).at(0),
);

export const selectConversationsAwaitingPurge = createSelector(
  [selectBaseAwaitingPurge, selectEdits],
  (conversations, edits) => applyEdits(conversations, edits).filter(isAwaitingPurge),
);

export const conversationsBinding = persistLayeredCollection({
  name: 'conversations',
  schema: conversationSchema,
  select: selectLayers,
  restore: conversationsRestored,
  isBackedUp: true,
});
