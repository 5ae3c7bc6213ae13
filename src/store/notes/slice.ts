import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { noteSchema, type Note, type NoteContent } from '../../domain/notes';
import { persistCollection } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

const initialState: Record<string, Note> = {};

export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    /** Creates the note if `id` is new. */
    noteSaved(state, action: PayloadAction<Pick<Note, 'id'> & NoteContent>) {
      const updatedAt = getActionTimestamp(action);
      const { id } = action.payload;
      state[id] = { pinned: false, createdAt: updatedAt, ...state[id], ...action.payload, updatedAt };
    },
    notePinned(state, { payload }: PayloadAction<Pick<Note, 'id' | 'pinned'>>) {
      const note = state[payload.id];
      if (note) note.pinned = payload.pinned;
    },
    notesDeleted(state, { payload: noteIds }: PayloadAction<string[]>) {
      for (const noteId of noteIds) delete state[noteId];
    },
    notesRestored(state, { payload }: PayloadAction<Note[]>) {
      for (const note of payload) state[note.id] = note;
    },
  },
  selectors: {
    selectNotesById: state => state,
    selectNoteCount: state => Object.keys(state).length,
    selectNote: (state, noteId: string): Note | undefined => state[noteId],
  },
});

export const { noteSaved, notePinned, notesDeleted, notesRestored } = notesSlice.actions;
export const { selectNotesById, selectNoteCount, selectNote } = notesSlice.selectors;

/** Most recently edited first. */
export const selectNotes = createSelector([selectNotesById], notesById =>
  Object.values(notesById)
    .reverse()
    .sort((first, second) => second.updatedAt - first.updatedAt),
);

export const notesBinding = persistCollection({
  name: 'notes',
  schema: noteSchema,
  select: selectNotesById,
  restore: notesRestored,
});
