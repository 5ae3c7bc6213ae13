import type { HighlightRange } from './names/highlightRanges';
import { createNameIndex } from './names/nameIndex';
import { getNoteHeading, getNotePreview, type Note } from './notes';
import { foldText } from './text';

const MIN_HEADING_SCORE = 0.8;
/** A match further into the body than this moves the excerpt to it. */
const MAX_LEAD_LENGTH = 40;

const foldedTextsByNote = new WeakMap<Note, string>();

function foldNote(note: Note): string {
  const text = foldedTextsByNote.get(note) ?? foldText(`${note.title}\n${note.body}`);
  foldedTextsByNote.set(note, text);
  return text;
}

function splitQuery(query: string): string[] {
  return foldText(query)
    .split(/[\s'’]+/)
    .filter(Boolean);
}

/** Returns the notes whose heading resembles `query`, best first. */
export function findNotesByHeading(notes: readonly Note[], query: string): Note[] {
  const matches = createNameIndex(notes, getNoteHeading).search(query, { minScore: MIN_HEADING_SCORE });
  return matches.filter(match => matches[0]?.score !== 1 || match.score === 1).map(match => match.item);
}

/** Returns the notes that contain every word of `query`, ignoring case and accents. */
export function findNotesByText(notes: readonly Note[], query: string): Note[] {
  const words = splitQuery(query);
  return notes.filter(note => words.every(word => foldNote(note).includes(word)));
}

/** Returns the first occurrence in `text` of each word of `query`, or none if folding shifts the offsets of `text`. */
export function findQueryRanges(text: string, query: string): HighlightRange[] {
  const words = splitQuery(query);
  const foldedText = words.length > 0 ? foldText(text) : '';
  if (foldedText.length !== text.length) return [];
  const ranges = words
    .map((word): HighlightRange => [foldedText.indexOf(word), foldedText.indexOf(word) + word.length])
    .filter(([startOffset]) => startOffset >= 0)
    .sort(([first], [second]) => first - second);
  return ranges.filter(([startOffset], index) =>
    ranges.slice(0, index).every(([, endOffset]) => endOffset <= startOffset),
  );
}

/** Returns a preview of `body` that starts shortly before the first match of `query`. */
export function getNoteExcerpt(body: string, query: string): string {
  const matchOffset = findQueryRanges(body, query)[0]?.[0] ?? 0;
  if (matchOffset <= MAX_LEAD_LENGTH) return getNotePreview(body);
  const lead = body.slice(matchOffset - MAX_LEAD_LENGTH, matchOffset).replace(/^[^]*\n|^\S*/, '');
  return `…${getNotePreview(lead + body.slice(matchOffset))}`;
}
