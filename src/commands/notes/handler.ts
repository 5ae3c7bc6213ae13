import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { capitalizeWord } from '../../domain/capitalizeWord';
import { createId } from '../../domain/ids';
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH, type Note, type NoteContent } from '../../domain/notes';
import {
  noteSaved,
  notesBinding,
  notesDeleted,
  notesRestored,
  selectNote,
  selectNotesById,
} from '../../store/notes/slice';
import { loadPersisted } from '../../store/persistence/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import type { CommandHandlers, CommandResult } from '../types';
import { createNoteChoice, createNotesBody, findNotes, type NoteRequest } from './noteResults';
import type { NoteCreateSlots } from './slots';

/** The slots of `note.revert`. Without `previous`, the note was new. */
type NoteReversal = { noteId: string; updatedAt: number; previous?: { bodyLength: number; updatedAt: number } };

/** Saves a new note, or `previousNote` with a longer body. */
function* saveNote(content: NoteContent, previousNote?: Note): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  if (content.body.length > MAX_NOTE_BODY_LENGTH) {
    return { kind: 'error', text: t('tooLong', { limit: (yield* getFormatter()).formatNumber(MAX_NOTE_BODY_LENGTH) }) };
  }
  const noteId = previousNote?.id ?? createId();
  yield* loadPersisted(notesBinding);
  yield* put(noteSaved({ id: noteId, ...content }));
  const note = (yield* select(selectNote, noteId))!;
  const slots: NoteReversal = {
    noteId,
    updatedAt: note.updatedAt,
    previous: previousNote && { bodyLength: previousNote.body.length, updatedAt: previousNote.updatedAt },
  };
  return {
    kind: 'done',
    text: t('reply.saved'),
    body: yield* createNotesBody([note]),
    undoCommand: { intent: 'note.revert', slots },
  };
}

function* createNote({ text, title = '' }: NoteCreateSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  if (!text) {
    return {
      kind: 'question',
      text: t('reply.whichText'),
      command: { intent: 'note.create', slots: { title } },
      slotName: 'text',
    };
  }
  // A title that is too long becomes the first line, so that no word is lost.
  if (title.length > MAX_NOTE_TITLE_LENGTH) return yield* saveNote({ title: '', body: `${title}\n${text}` });
  return yield* saveNote({ title: capitalizeWord(title), body: capitalizeWord(text) });
}

/** Adds a line to a note. If no note matches, it creates one with the requested title. */
function* appendToNote(request: NoteRequest & NoteCreateSlots): SagaGenerator<CommandResult> {
  const notes = yield* findNotes(request);
  if ('kind' in notes || !request.text) return yield* createNote({ text: request.text, title: request.query });
  if (notes.length > 1) return yield* createNoteChoice('note.append', request, notes);
  const note = notes[0]!;
  return yield* saveNote(
    { title: note.title, body: (note.body && `${note.body}\n`) + capitalizeWord(request.text) },
    note,
  );
}

function* revertChange({ noteId, updatedAt, previous }: NoteReversal): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  yield* loadPersisted(notesBinding);
  const note = yield* select(selectNote, noteId);
  if (note?.updatedAt !== updatedAt) return { kind: 'error', text: t(note ? 'reply.editedSince' : 'reply.notFound') };
  if (!previous) {
    yield* put(notesDeleted([noteId]));
    return { kind: 'done', text: t('reply.removed', { count: 1 }) };
  }
  yield* put(
    notesRestored([{ ...note, body: note.body.slice(0, previous.bodyLength), updatedAt: previous.updatedAt }]),
  );
  return { kind: 'done', text: t('reply.restored', { count: 1 }) };
}

function* queryNotes(request: NoteRequest): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  const notes = yield* findNotes(request);
  if ('kind' in notes) return notes;
  const body = yield* createNotesBody(notes);
  const contents = body.props.notes.map(({ title, text }) => [title, text].filter(Boolean).join(': ')).join('\n\n');
  if (notes.length === 1) return { kind: 'answer', text: contents, body: { ...body, replacesText: true } };
  const text = t((request.query ?? request.dateTime) ? 'reply.matches' : 'reply.overview', { count: notes.length });
  const actions = [createNavigationAction(t('reply.openNotes'), { name: 'Notes' })];
  return { kind: 'answer', text, speech: `${text}\n\n${contents}`, body, actions };
}

function* confirmDeletion(request: NoteRequest): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  const tCommon = yield* getTranslator('common');
  const notes = yield* findNotes(request);
  if ('kind' in notes) return notes;
  if (notes.length > 1 && !request.all) return yield* createNoteChoice('note.delete', request, notes);
  return {
    kind: 'confirmation',
    text: t('reply.confirmDeletion', { count: notes.length }),
    body: yield* createNotesBody(notes),
    confirmLabel: tCommon('delete'),
    isDestructive: true,
    options: [{ label: '', command: { intent: 'note.applyDeletion', slots: { noteIds: notes.map(({ id }) => id) } } }],
  };
}

function* applyDeletion({ noteIds }: { noteIds: string[] }): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  const notesById = yield* select(selectNotesById);
  const notes = noteIds.flatMap(noteId => notesById[noteId] ?? []);
  yield* put(notesDeleted(noteIds));
  const text = t('reply.removed', { count: notes.length });
  // `storedText` keeps the deleted notes, which can exceed the size of a record, out of the stored conversation.
  return { kind: 'done', text, storedText: text, undoCommand: { intent: 'note.restore', slots: { notes } } };
}

function* restoreNotes({ notes }: { notes: Note[] }): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  yield* put(notesRestored(notes));
  return { kind: 'done', text: t('reply.restored', { count: notes.length }) };
}

export const handlers: CommandHandlers = {
  'note.append': appendToNote,
  'note.applyDeletion': applyDeletion,
  'note.create': createNote,
  'note.delete': confirmDeletion,
  'note.query': queryNotes,
  'note.restore': restoreNotes,
  'note.revert': revertChange,
};
