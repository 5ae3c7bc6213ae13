import { startBackend } from '../../dev/backend/startBackend';
import { startTestApp, waitUntil } from '../../test/support/testApp';
import { selectRemainingTurnCount } from '../store/cloud/slice';
import { selectDraft, selectMessages } from '../store/conversations/sessionSlice';
import { selectPhase, textSubmitted, turnCancelled } from './slice';

const QUESTION = 'why is the sky blue';

let backend;
let app;

function setFault(mode) {
  return fetch(`${backend.url}/dev/fault`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
}

function listTurnRequests() {
  return app
    .listCalls('network.fetch')
    .filter(({ url }) => url.endsWith('/ai/turn'))
    .map(({ body }) => JSON.parse(body));
}

function getRemainingTurnCount() {
  return app.select(selectRemainingTurnCount, app.phone.clock.getNow());
}

/** Replaces the network with one that never answers, and returns the signals of its requests. */
function stallNetwork() {
  const signals = [];
  app.phone.network.fetch = (_url, { signal }) => {
    signals.push(signal);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  };
  return signals;
}

beforeAll(async () => {
  backend = await startBackend({ databaseUrl: null });
});
beforeEach(async () => {
  await setFault('none');
  app = await startTestApp({ backendUrl: backend.url });
});
afterEach(() => jest.useRealTimers());
afterAll(() => backend.stop());

describe('cloud fallback', () => {
  it('makes no request for a recognized command, even when its file does not exist', async () => {
    await app.submitText('15% of 80');
    await app.submitText('open the file zzyzx');
    expect(app.listCalls('network.fetch')).toEqual([]);
  });

  it('says that it needs internet while offline', async () => {
    app.phone.network.isOnline.set(false);
    expect((await app.submitText(QUESTION)).text).toBe('I need internet for that.');
    expect(app.listCalls('network.fetch')).toEqual([]);
  });

  it('sends only earlier cloud exchanges as history', async () => {
    const { text: answer } = await app.submitText(QUESTION);
    await app.submitText('open the budget');
    await app.submitText('who discovered that effect');
    expect(listTurnRequests()[1]).toEqual({
      text: 'who discovered that effect',
      language: 'en',
      conversationId: listTurnRequests()[0].conversationId,
      timeZone: app.phone.clock.getTimeZone(),
      history: [{ question: QUESTION, answer }],
    });
    expect(getRemainingTurnCount()).toBe(18);
  });

  it('offers Premium without a request after 20 turns, also after a restart, until local midnight', async () => {
    for (let turnIndex = 0; turnIndex < 20; turnIndex++) await app.submitText(QUESTION);
    app = await app.restartApp();
    expect((await app.submitText(QUESTION)).actions[0].command.slots.route.name).toBe('Premium');
    expect(app.listCalls('network.fetch')).toEqual([]);
    app.phone.clock.setNow(new Date(2027, 2, 11).getTime());
    expect(getRemainingTurnCount()).toBe(20);
  });

  it('offers Premium when the server answers 429', async () => {
    await setFault('quota');
    expect((await app.submitText(QUESTION)).title).toBe('Nimbo Premium');
    expect(getRemainingTurnCount()).toBe(0);
  });

  it('keeps the text and the turn when the server refuses', async () => {
    await setFault('refuse');
    expect((await app.submitText(QUESTION)).title).toBe('AI unavailable');
    expect([app.select(selectDraft), getRemainingTurnCount()]).toEqual([QUESTION, 20]);
  });

  it('times out when the server never answers', async () => {
    stallNetwork();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    await app.dispatch(textSubmitted(QUESTION));
    await jest.advanceTimersByTimeAsync(14_000);
    expect(app.select(selectPhase)).toBe('processing');
    await jest.advanceTimersByTimeAsync(2_000);
    expect([app.select(selectMessages).at(-1).result.title, app.select(selectDraft)]).toEqual([
      'AI unavailable',
      QUESTION,
    ]);
  });

  it.each([
    [turnCancelled(), 'Stopped.'],
    [textSubmitted('2 plus 2'), '4'],
  ])('aborts the request on %o', async (action, expectedText) => {
    await app.submitText(QUESTION);
    const signals = stallNetwork();
    await app.dispatch(textSubmitted(QUESTION));
    await waitUntil(() => signals.length > 0);
    await app.dispatch(action);
    expect(signals[0].aborted).toBe(true);
    expect(app.select(selectMessages).at(-1).text).toContain(expectedText);
  });

  it('registers the device again when its token is rejected', async () => {
    await app.phone.tokenStore.setToken('revoked');
    expect((await app.submitText(QUESTION)).cloud).toEqual({ question: QUESTION });
  });

  it('refuses more than 4,000 characters and keeps the text', async () => {
    const text = 'a'.repeat(4_001);
    expect((await app.submitText(text)).text).toContain('4,001 characters, and I can take 4,000');
    expect([app.select(selectDraft), app.select(selectMessages), app.listCalls('network.fetch')]).toEqual([
      text,
      [],
      [],
    ]);
  });
});
