import type { HighlightRange } from './names/highlightRanges';
import { createNameIndex } from './names/nameIndex';
import { getNoteHeading, getNotePreview, type Note } from './notes';
import { foldText } from './text';

const MIN_HEADING_SCORE = 0.8;
/** A match further into the body than this moves the excerpt to it. */
const MAX_LEAD_LENGTH = 40;

function memoizeByIdentity<Input extends object, Output>(compute: (input: Input) => Output): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return input => outputs.get(input) ?? outputs.set(input, compute(input)).get(input)!;
}

const foldNote = memoizeByIdentity(({ title, body }: Note) => ({ title: foldText(title), body: foldText(body) }));
const getHeadingIndex = memoizeByIdentity((notes: readonly Note[]) => createNameIndex(notes, getNoteHeading));

function splitQuery(query: string): string[] {
  return foldText(query)
    .split(/[\s'’]+/)
    .filter(Boolean);
}

/** Returns the notes whose heading resembles `query`, best first. */
export function findNotesByHeading(notes: readonly Note[], query: string): Note[] {
  const matches = getHeadingIndex(notes).search(query, { minScore: MIN_HEADING_SCORE });
  return matches.filter(match => matches[0]?.score !== 1 || match.score === 1).map(match => match.item);
}

/** Returns the notes that contain every word of `query`, ignoring case and accents. */
export function findNotesByText(notes: readonly Note[], query: string): Note[] {
  const words = splitQuery(query);
  return notes.filter(note =>
    words.every(word => {
      const { title, body } = foldNote(note);
      return title.includes(word) || body.includes(word);
    }),
  );
}

/** Returns the notes that contain `query`, or else those with a similar heading. Pinned notes come first. */
export function searchNotes(notes: readonly Note[], query: string): Note[] {
  const literalMatches = findNotesByText(notes, query);
  const matches = literalMatches.length > 0 ? literalMatches : findNotesByHeading(notes, query);
  return [...matches.filter(note => note.pinned), ...matches.filter(note => !note.pinned)];
}

/** Returns the first occurrence in `text` of each word of `query`, or none if folding shifts the offsets of `text`. */
export function findQueryRanges(text: string, query: string, foldedText = foldText(text)): HighlightRange[] {
  if (foldedText.length !== text.length) return [];
  const ranges = splitQuery(query)
    .map((word): HighlightRange => [foldedText.indexOf(word), foldedText.indexOf(word) + word.length])
    .filter(([startOffset]) => startOffset >= 0)
    .sort(([first], [second]) => first - second);
  return ranges.filter(([startOffset], index) =>
    ranges.slice(0, index).every(([, endOffset]) => endOffset <= startOffset),
  );
}

/** Returns a preview of the body of `note` that starts shortly before the first match of `query`. */
export function getNoteExcerpt(note: Note, query: string): string {
  const { body } = note;
  const matchOffset = query === '' ? 0 : (findQueryRanges(body, query, foldNote(note).body)[0]?.[0] ?? 0);
  if (matchOffset <= MAX_LEAD_LENGTH) return getNotePreview(body);
  const lead = body.slice(matchOffset - MAX_LEAD_LENGTH, matchOffset).replace(/^[^]*\n|^\S*/, '');
  return `…${getNotePreview(lead + body.slice(matchOffset))}`;
}
