import { collectText } from './documentText';
import { GrowingText } from './growingText';

function createSource(...sections) {
  return { sectionCount: sections.length, getParagraphs: index => [{ text: sections[index] }] };
}

function readPrefix(text, maxLength) {
  return text.runQuery(
    source => collectText(source, maxLength),
    reply => reply.isTruncated,
  );
}

test('answers from the first preview that is long enough, without its last section', async () => {
  const text = new GrowingText();
  const reply = readPrefix(text, 6);
  text.addPreview(createSource('one', 'provisional'));
  await new Promise(setImmediate);
  text.addPreview(createSource('one', 'two', 'three'));
  expect(await reply).toEqual({ text: 'one\ntw', isTruncated: true });
});

test('waits for the whole document when a preview fails', async () => {
  const text = new GrowingText();
  text.addPreview({ sectionCount: 2, getParagraphs: () => Promise.reject(new Error('destroyed')) });
  const [reply, loading] = [readPrefix(text, 100), text.waitUntilLoaded()];
  await new Promise(setImmediate);
  const source = createSource('one', 'two');
  text.finishLoading(source);
  expect(await reply).toEqual({ text: 'one\ntwo', isTruncated: false });
  expect(await loading).toBe(source);
});
