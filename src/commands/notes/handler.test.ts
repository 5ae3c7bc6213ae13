import { startTestApp, TEST_NOW } from '../../../test/support/testApp';
import { MAX_NOTE_BODY_LENGTH } from '../../domain/notes';
import { noteSaved, notesRestored, selectNotes } from '../../store/notes/slice';

const NOTES = [
  ['', 'Call the plumber'],
  ['Pancakes', 'Two eggs'],
  ['Flat', 'The gate code is 4417'],
].map(([title, body], index) => {
  const timestamp = TEST_NOW - 1000 - index * 86_400_000;
  return { id: `note-${index}`, title, body, pinned: false, createdAt: timestamp, updatedAt: timestamp };
});

async function startWithNotes(notes = NOTES) {
  const app = await startTestApp();
  await app.dispatch(notesRestored(notes));
  return app;
}

test.each([
  ['read my last note', 'answer', 'Call the plumber'],
  ['read my first note', 'answer', 'Flat: The gate code is 4417'],
  ['read my note about pancake', 'answer', 'Pancakes: Two eggs'],
  ['read my note about the gate code', 'answer', 'Flat: The gate code is 4417'],
  ['read my notes from yesterday', 'answer', 'Pancakes: Two eggs'],
  ['read my notes from Monday', 'answer', 'Flat: The gate code is 4417'],
  ['read my notes', 'answer', 'You have 3 notes.'],
  ['read my note about zebras', 'error', 'I couldn’t find a note about “zebras”.'],
])('"%s" is answered', async (request, kind, text) => {
  const app = await startWithNotes();
  expect(await app.submitText(request)).toMatchObject({ kind, text });
});

test.each([
  [['take a note: buy a bulb'], 4, { title: '', body: 'Buy a bulb' }],
  [['take a note', 'call the bank'], 4, { body: 'Call the bank' }],
  [['create a note called router saying x7Rq2'], 4, { title: 'Router', body: 'x7Rq2' }],
  [['add more salt to my pancakes note'], 3, { title: 'Pancakes', body: 'Two eggs\nMore salt' }],
  [['add sunscreen to my holiday note'], 4, { title: 'Holiday', body: 'Sunscreen' }],
  [['delete my last note', 'yes'], 2, { title: 'Pancakes' }],
  [['delete a note', 'the plumber', 'yes'], 2, { title: 'Pancakes' }],
  [['delete all my notes', 'yes'], 0, {}],
])('%j leaves %i notes and can be undone', async (requests, noteCount, latestNote) => {
  const app = await startWithNotes();
  for (const request of requests) {
    expect(app.select(selectNotes)).toEqual(NOTES);
    await app.submitText(request);
  }
  expect(app.select(selectNotes)).toHaveLength(noteCount);
  expect(app.select(selectNotes)[0] ?? {}).toMatchObject(latestNote);
  await app.submitText('undo');
  expect(app.select(selectNotes)).toEqual(NOTES);
});

test('undo keeps a note that has been edited since', async () => {
  const app = await startTestApp({ language: 'es' });
  await app.submitText('anota que mañana viene el fontanero');
  app.phone.clock.advanceBy(1000);
  await app.dispatch(noteSaved({ id: app.select(selectNotes)[0].id, title: '', body: 'Viene el jueves' }));
  expect((await app.submitText('deshacer')).kind).toBe('error');
  expect(app.select(selectNotes)).toMatchObject([{ body: 'Viene el jueves' }]);
});

test('the longest note fits in a record, whatever its characters, and takes no further line', async () => {
  const notes = [{ ...NOTES[0], body: '\u0001'.repeat(MAX_NOTE_BODY_LENGTH) }];
  const app = await (await startWithNotes(notes)).restartApp();
  expect((await app.submitText('add milk to my last note')).text).toContain('up to 100,000 characters');
  expect(app.select(selectNotes)).toEqual(notes);
});
