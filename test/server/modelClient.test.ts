import { MAX_ANSWER_LENGTH } from '../../contracts/limits';
import { createModelClient } from '../../server/ai/modelClient';
import { sendCompletion, setUpModelServer } from './harness';

const model = setUpModelServer();

function completeChat(options = {}, content = 'Hello') {
  const client = createModelClient({ baseUrl: model.url, ...options });
  return client.completeChat([{ role: 'user', content }], new AbortController().signal);
}

test.each([
  ['', '/v1/chat/completions'],
  ['/', '/v1/chat/completions'],
  ['/v1/', '/v1/chat/completions'],
  ['/models/v1', '/models/v1/chat/completions'],
])('base path "%s" posts to %s', async (basePath, expectedPath) => {
  await completeChat({ baseUrl: model.url + basePath });
  expect(model.requests[0].originalUrl).toBe(expectedPath);
});

test('sends the key, the model name and well-formed text', async () => {
  await completeChat({ apiKey: 'key', model: 'small' }, 'cut \ud83d');
  expect(model.requests[0].headers.authorization).toBe('Bearer key');
  expect(model.requests[0].body).toMatchObject({ model: 'small', messages: [{ content: 'cut \ufffd' }] });
});

test.each([
  ['<think>Hmm.</think>\n\nYes.', 'stop', 'Yes.'],
  ['Hmm.</think>Yes.', 'stop', 'Yes.'],
  ['It depends on', 'length', 'It depends on…'],
])('%j ending with %s gives %j', async (content, finishReason, expectedAnswer) => {
  model.respond = response => sendCompletion(response, content, finishReason);
  expect(await completeChat()).toBe(expectedAnswer);
});

test.each(['<think>Still reasoning', null])('rejects content %j as empty', async content => {
  model.respond = response => sendCompletion(response, content, 'length');
  await expect(completeChat()).rejects.toThrow('empty answer');
});

test('truncates a long answer between characters', async () => {
  model.respond = response => sendCompletion(response, '😀'.repeat(MAX_ANSWER_LENGTH));
  expect(await completeChat()).toBe(`${'😀'.repeat(MAX_ANSWER_LENGTH / 2 - 1)}…`);
});

test('the timeout covers the response body', async () => {
  model.respond = response => response.type('json').write('{"choices":');
  await expect(completeChat({ timeoutMs: 100 })).rejects.toThrow('within 100 ms');
});

test('does not follow a redirect with the prompt', async () => {
  model.respond = response => response.redirect(307, '/elsewhere');
  await expect(completeChat()).rejects.toThrow('fetch failed');
  expect(model.requests).toHaveLength(1);
});
