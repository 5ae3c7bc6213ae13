import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { capitalizeWord } from '../../domain/capitalizeWord';
import { createId } from '../../domain/ids';
import { getNotePreview, MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH, type Note } from '../../domain/notes';
import { findNotesByHeading, findNotesByText } from '../../domain/noteSearch';
import { capitalizeText, truncateText } from '../../domain/text';
import type { NotesCardProps } from '../../domain/toolCards';
import { getServices } from '../../store/effects';
import { noteDeleted, noteSaved, notesBinding, selectNote, selectNotes } from '../../store/notes/slice';
import { loadPersisted } from '../../store/persistence/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import { resolvePastDays } from '../pastDays';
import type { CommandHandlers, CommandResult } from '../types';
import type { NoteCreateSlots, NoteQuerySlots } from './slots';

const MAX_LISTED_NOTE_COUNT = 5;
/** A longer note is read up to here, and opens in full from its card. */
const MAX_READ_LENGTH = 1500;

function getReadableText({ body }: Note, noteCount: number): string {
  if (noteCount > 1) return getNotePreview(body);
  return body.length > MAX_READ_LENGTH ? `${truncateText(body, MAX_READ_LENGTH)}…` : body.trim();
}

function* createNotesBody(notes: Note[]): SagaGenerator<{ type: string; props: NotesCardProps }> {
  const { formatDate, formatTime } = yield* getFormatter();
  const entries = notes.map(note => ({
    id: note.id,
    title: note.title.trim(),
    text: getReadableText(note, notes.length),
    date: `${formatDate(note.updatedAt, { month: 'short', day: 'numeric' })}, ${formatTime(note.updatedAt)}`,
  }));
  return { type: 'notes', props: { notes: entries } };
}

function* createNote({ text, title = '' }: NoteCreateSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  if (!text)
    return {
      kind: 'question',
      text: t('reply.whichText'),
      command: { intent: 'note.create', slots: { title } },
      slotName: 'text',
    };
  // A title that is too long becomes the first line, so that no word is lost.
  const content =
    title.length > MAX_NOTE_TITLE_LENGTH
      ? { title: '', body: `${title}\n${text}` }
      : { title: capitalizeText(title), body: capitalizeWord(text) };
  if (content.body.length > MAX_NOTE_BODY_LENGTH) {
    return { kind: 'error', text: t('tooLong', { limit: (yield* getFormatter()).formatNumber(MAX_NOTE_BODY_LENGTH) }) };
  }
  yield* loadPersisted(notesBinding);
  const noteId = createId();
  yield* put(noteSaved({ id: noteId, ...content }));
  const note = (yield* select(selectNote, noteId))!;
  return {
    kind: 'done',
    text: t('reply.saved'),
    body: yield* createNotesBody([note]),
    undoCommand: { intent: 'note.revertCreation', slots: { noteId, updatedAt: note.updatedAt } },
  };
}

function* revertCreation({ noteId, updatedAt }: { noteId: string; updatedAt: number }): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  yield* loadPersisted(notesBinding);
  const note = yield* select(selectNote, noteId);
  if (note && note.updatedAt !== updatedAt) return { kind: 'error', text: t('reply.editedSince') };
  yield* put(noteDeleted(noteId));
  return { kind: 'done', text: t('reply.removed') };
}

/** `notes` are newest first. "The last note" is the newest, and "the first note" the oldest. */
function filterNotes(notes: Note[], { query, dateTime, ordinal, all }: NoteQuerySlots, now: number): Note[] {
  let matches = notes;
  if (dateTime) {
    const { startAt = 0, endAt = 0 } = resolvePastDays(dateTime, now) ?? {};
    matches = matches.filter(note =>
      [note.createdAt, note.updatedAt].some(timestamp => timestamp >= startAt && timestamp < endAt),
    );
  }
  if (query) {
    const headingMatches = findNotesByHeading(matches, query);
    const textMatches = all || headingMatches.length === 0 ? findNotesByText(matches, query) : [];
    const matchSet = new Set([...headingMatches, ...textMatches]);
    matches = matches.filter(note => matchSet.has(note));
  }
  if (ordinal === undefined) return matches;
  const note = matches.at(ordinal < 0 ? -ordinal - 1 : -ordinal);
  return note ? [note] : [];
}

function* queryNotes(slots: NoteQuerySlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  const { clock } = yield* getServices();
  yield* loadPersisted(notesBinding);
  const notes = yield* select(selectNotes);
  if (notes.length === 0) return { kind: 'error', text: t('reply.noNotes') };
  const matches = filterNotes(notes, slots, clock.getNow());
  const actions = [createNavigationAction(t('reply.openNotes'), { name: 'Notes' })];
  if (matches.length === 0) {
    return {
      kind: 'error',
      text: slots.query ? t('reply.notFoundAbout', { query: slots.query }) : t('reply.notFound'),
      actions,
    };
  }
  const body = yield* createNotesBody(matches.slice(0, MAX_LISTED_NOTE_COUNT));
  const contents = body.props.notes.map(({ title, text }) => [title, text].filter(Boolean).join(': ')).join('\n\n');
  if (matches.length === 1) return { kind: 'answer', text: contents, body: { ...body, replacesText: true } };
  const text = t(matches.length === notes.length ? 'reply.overview' : 'reply.matches', { count: matches.length });
  return { kind: 'answer', text, speech: `${text}\n\n${contents}`, body, actions };
}

export const handlers: CommandHandlers = {
  'note.create': createNote,
  'note.query': queryNotes,
  'note.revertCreation': revertCreation,
};
