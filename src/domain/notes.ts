import * as z from 'zod';
import { capitalizeText, truncateText } from './text';

/** UTF-16 code units. JSON takes at most 6 bytes for each, so a note stays below the 2 MB limit of a record. */
export const MAX_NOTE_BODY_LENGTH = 100_000;
export const MAX_NOTE_TITLE_LENGTH = 120;
const MAX_PREVIEW_LENGTH = 240;

export const noteSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Note = z.infer<typeof noteSchema>;
export type NoteContent = Pick<Note, 'title' | 'body'>;

export function isNoteBlank({ title, body }: NoteContent): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

/** Returns the start of `body` without its empty lines. */
export function getNotePreview(body: string): string {
  return truncateText(body.trim(), MAX_PREVIEW_LENGTH).replace(/\s*\n\s*/g, '\n');
}

/** Returns the title, or the first line of an untitled note. */
export function getNoteHeading({ title, body }: NoteContent): string {
  return title.trim() || truncateText(getNotePreview(body).split('\n', 1).join(), MAX_NOTE_TITLE_LENGTH);
}

export function formatNoteAsText({ title, body }: NoteContent): string {
  return [title.trim(), body.trimEnd()].filter(Boolean).join('\n\n');
}

/** Inserts dictated text at `offset`, separated by spaces, and capitalized if it starts a sentence. */
export function insertTranscript(body: string, offset: number, transcript: string): string {
  const [head, tail] = [body.slice(0, offset), body.slice(offset)];
  const startsSentence = head.endsWith('\n') || '.?!'.includes(head.trimEnd().slice(-1));
  const text = startsSentence ? capitalizeText(transcript) : transcript;
  return `${head}${/\S/.test(head.slice(-1)) ? ' ' : ''}${text}${/^[^\s.,;:?!]/.test(tail) ? ' ' : ''}${tail}`;
}
