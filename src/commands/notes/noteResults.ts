import { select, type SagaGenerator } from 'typed-redux-saga';
import { getNoteHeading, getNotePreview, type Note } from '../../domain/notes';
import { findNotesByHeading, findNotesByText } from '../../domain/noteSearch';
import { truncateText } from '../../domain/text';
import type { NotesCardProps } from '../../domain/toolCards';
import { getServices } from '../../store/effects';
import { notesBinding, selectNotes } from '../../store/notes/slice';
import { loadPersisted } from '../../store/persistence/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import { resolvePastDays } from '../pastDays';
import type { CommandResult } from '../types';
import type { NoteQuerySlots } from './slots';

/** `noteId` is set by a choice card, and replaces the other slots. */
export type NoteRequest = NoteQuerySlots & { noteId?: string };

const MAX_LISTED_NOTE_COUNT = 5;
/** A longer note is read up to here, and opens in full from its card. */
const MAX_READ_LENGTH = 1500;

function getReadableText({ body }: Note, noteCount: number): string {
  if (noteCount > 1) return getNotePreview(body);
  return body.length > MAX_READ_LENGTH ? `${truncateText(body, MAX_READ_LENGTH)}…` : body.trim();
}

export function* createNotesBody(notes: Note[]): SagaGenerator<{ type: string; props: NotesCardProps }> {
  const { formatDate, formatTime } = yield* getFormatter();
  const entries = notes.slice(0, MAX_LISTED_NOTE_COUNT).map(note => ({
    id: note.id,
    title: note.title.trim(),
    text: getReadableText(note, notes.length),
    date: `${formatDate(note.updatedAt, { month: 'short', day: 'numeric' })}, ${formatTime(note.updatedAt)}`,
  }));
  return { type: 'notes', props: { notes: entries } };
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

/** Returns the notes that `request` selects, newest first, or the error for the user if there are none. */
export function* findNotes(request: NoteRequest): SagaGenerator<Note[] | CommandResult> {
  const t = yield* getTranslator('notes');
  const { clock } = yield* getServices();
  const { noteId, query } = request;
  yield* loadPersisted(notesBinding);
  const notes = yield* select(selectNotes);
  if (notes.length === 0) return { kind: 'error', text: t('reply.noNotes') };
  const matches = noteId ? notes.filter(({ id }) => id === noteId) : filterNotes(notes, request, clock.getNow());
  if (matches.length > 0) return matches;
  return {
    kind: 'error',
    text: query ? t('reply.notFoundAbout', { query }) : t('reply.notFound'),
    actions: [createNavigationAction(t('reply.openNotes'), { name: 'Notes' })],
  };
}

export function* createNoteChoice(intent: string, request: NoteRequest, notes: Note[]): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('notes');
  const options = notes
    .slice(0, MAX_LISTED_NOTE_COUNT)
    .map(note => ({ label: getNoteHeading(note), command: { intent, slots: { ...request, noteId: note.id } } }));
  return { kind: 'choice', text: t('reply.whichNote'), options };
}
