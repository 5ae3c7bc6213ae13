import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { createPageConnection } from './pageConnection';
import { readSentences } from './sagas';

function connectToSentences(sentences) {
  let index = 0;
  const connection = createPageConnection(json => {
    const { requestId, step } = JSON.parse(json);
    connection.receiveJson(
      JSON.stringify({ type: 'replied', requestId, text: sentences[(index += step)] ?? '', language: 'es' }),
    );
  }, jest.fn());
  return connection;
}

test('passes on only valid page messages', () => {
  const handleMessage = jest.fn();
  const { receiveJson } = createPageConnection(jest.fn(), handleMessage);
  const links = ['intent://scan', 'file:///data', 'https://example.com'].map(url => ({ type: 'linkPressed', url }));
  ['{', 'null', '{"type":"opened"}', ...links.map(link => JSON.stringify(link))].forEach(receiveJson);
  expect(handleMessage.mock.calls).toEqual([[links[2]]]);
});

test('reads each sentence in the language of the document', async () => {
  const app = await startTestApp();
  const reading = app.runSaga(readSentences, connectToSentences(['Uno.', 'Dos.']), 0, 1.5);
  for (let sentenceCount = 0; sentenceCount < 2; sentenceCount++) {
    await flushPromises();
    app.phone.clock.advanceBy(500);
  }
  expect(await reading).toBe('finished');
  expect(app.listCalls('speechSynthesizer.speakText')).toMatchObject(
    ['Uno.', 'Dos.'].map(text => ({ text, language: 'es', rate: 1.5 })),
  );
  expect(await app.runSaga(readSentences, connectToSentences([]), 0, 1)).toBe('noText');
});

test('a cancelled reading stops the speech and has no outcome', async () => {
  const app = await startTestApp();
  const handleOutcome = jest.fn();
  const task = app.runtime.runSaga(function* () {
    handleOutcome(yield* readSentences(connectToSentences(['Uno.']), 0, 1));
  });
  await flushPromises();
  expect(app.phone.speechSynthesizer.spokenText.get()).toBe('Uno.');
  task.cancel();
  await flushPromises();
  expect(app.phone.speechSynthesizer.spokenText.get()).toBeNull();
  expect(handleOutcome).not.toHaveBeenCalled();
});
