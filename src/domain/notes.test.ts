import { insertTranscript } from './notes';
import { findNotesByText, findQueryRanges, getNoteExcerpt } from './noteSearch';

test.each([
  ['|', 'Buy milk'],
  ['Done.|', 'Done. Buy milk'],
  ['Monday\n|', 'Monday\nBuy milk'],
  ['First|, then cook', 'First buy milk, then cook'],
  ['First |today', 'First buy milk today'],
])('dictation at the cursor of %j gives %j', (text, expected) => {
  expect(insertTranscript(text.replace('|', ''), text.indexOf('|'), 'buy milk')).toBe(expected);
});

test('search needs every word, in the title or the body, and treats symbols as text', () => {
  const notes = [
    { title: 'Café', body: 'Molido (250 g)' },
    { title: 'Cafe\u0301', body: 'En grano' },
  ];
  expect(findNotesByText(notes, ' CAFE ')).toEqual(notes);
  expect(findNotesByText(notes, '(250 café')).toEqual([notes[0]]);
  expect(findNotesByText(notes, '.*')).toEqual([]);
});

test('the excerpt moves to a match deep in the note, and highlights never overlap', () => {
  const excerpt = getNoteExcerpt({ title: '', body: `${'filler '.repeat(200)}\nThe código is 4417` }, 'codigo');
  expect(excerpt).toBe('…The código is 4417');
  expect(findQueryRanges(excerpt, '4417 codigo digo')).toEqual([
    [5, 11],
    [15, 19],
  ]);
});
