import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createModelClient } from '../../server/ai/modelClient';
import { buildTurn } from './apiClient';
import { describeBackends, sendCompletion, setUpModelServer, waitUntil } from './harness';

const SUMMARY = { text: 'Rent is due on the first.', source: 'document', language: 'es', timeZone: 'UTC' };
const model = setUpModelServer();
let modelTimeoutMs;
beforeEach(() => (modelTimeoutMs = undefined));

function completeChat(messages, signal) {
  return createModelClient({ baseUrl: model.url, timeoutMs: modelTimeoutMs }).completeChat(messages, signal);
}

describeBackends(
  context => {
    test('answers with the history and language in the prompt, and counts the turn', async () => {
      const phone = await context.registerPhone();
      const history = [{ question: '¿Qué es Marte?', answer: 'Un planeta.' }];
      expect(await phone.askQuestion({ text: ' ¿Y Venus? ', language: 'es', history })).toEqual({
        text: 'Light scatters.',
        remainingTurnCount: 19,
      });
      expect(model.requests[0].body.messages).toEqual([
        { role: 'system', content: expect.stringContaining('Responde en español') },
        { role: 'user', content: '¿Qué es Marte?' },
        { role: 'assistant', content: 'Un planeta.' },
        { role: 'user', content: '¿Y Venus?' },
      ]);
      expect(await phone.getAccount()).toMatchObject({ email: null, plan: 'free', remainingTurnCount: 19 });
    });

    test('omits the oldest exchanges of a long history', async () => {
      const phone = await context.registerPhone();
      const history = ['first', 'second', 'third'].map(question => ({ question, answer: 'a'.repeat(5_000) }));
      await phone.askQuestion({ text: 'fourth', history });
      const questions = model.requests[0].body.messages.filter(message => message.role === 'user');
      expect(questions.map(message => message.content)).toEqual(['second', 'third', 'fourth']);
    });

    test('a summary counts as one turn', async () => {
      const phone = await context.registerPhone();
      expect(await phone.call('summarizeText', SUMMARY)).toMatchObject({ remainingTurnCount: 19 });
      expect(model.requests[0].body.messages[1]).toEqual({ role: 'user', content: SUMMARY.text });
    });

    test('refuses the 21st turn without calling the model, for that phone only', async () => {
      const phone = await context.registerPhone();
      expect(await phone.useTurns(25)).toBe(20);
      const refusal = { code: 'quota_exceeded', remainingTurnCount: 0 };
      expect(await phone.askQuestion()).toMatchObject(refusal);
      expect(await phone.call('summarizeText', SUMMARY)).toMatchObject(refusal);
      expect(model.requests).toHaveLength(20);
      expect(await (await context.registerPhone()).useTurns(1)).toBe(1);
    });

    test('resets at local midnight, which Retry-After announces', async () => {
      const phone = await context.registerPhone();
      const zone = { timeZone: 'America/Mexico_City' };
      context.now = Date.parse('2030-04-01T17:00:00-06:00');
      await phone.useTurns(20, zone);
      context.now = Date.parse('2030-04-01T23:59:00-06:00');
      expect((await phone.send('answerTurn', buildTurn(zone))).headers.get('Retry-After')).toBe('60');
      context.now = Date.parse('2030-04-02T00:00:00-06:00');
      expect(await phone.getAccount()).toMatchObject({ remainingTurnCount: 20 });
      expect(await phone.useTurns(21, zone)).toBe(20);
    });

    test('changing the time zone yields no extra day', async () => {
      const phone = await context.registerPhone();
      context.now = Date.parse('2030-05-01T12:00:00Z');
      await phone.useTurns(20, { timeZone: 'UTC' });
      expect(await phone.useTurns(1, { timeZone: 'Pacific/Kiritimati' })).toBe(0);
      expect(await phone.useTurns(1, { timeZone: 'Pacific/Pago_Pago' })).toBe(0);

      // The next day begins at 23:00 in Cape Verde, and does not end one hour later.
      context.now = Date.parse('2030-05-02T00:00:00Z');
      expect(await phone.useTurns(20, { timeZone: 'Atlantic/Cape_Verde' })).toBe(20);
      context.now += 23 * millisecondsInHour;
      expect(await phone.useTurns(1, { timeZone: 'Atlantic/Cape_Verde' })).toBe(0);
    });

    test('a premium account has no limit until its plan lapses', async () => {
      const phone = await context.signInAsPremium(context.now + 1_000);
      expect(await phone.useTurns(25)).toBe(25);
      expect(await phone.askQuestion()).toMatchObject({ remainingTurnCount: null });
      context.now += 1_000;
      expect(await phone.askQuestion()).toMatchObject({ remainingTurnCount: 19 });
    });

    test.each([
      ['refuses', response => response.status(503).json({ error: { type: 'unavailable_error' } })],
      ['is rate limited', response => response.sendStatus(429)],
      ['closes the connection', response => response.destroy()],
      ['returns an empty answer', response => sendCompletion(response, ' \n')],
      ['returns HTML', response => response.send('<html>')],
    ])('does not count the turn when the model server %s', async (_description, respond) => {
      const phone = await context.registerPhone();
      model.respond = respond;
      expect(await phone.askQuestion()).toMatchObject({ code: 'ai_unavailable' });
      expect(await phone.getAccount()).toMatchObject({ remainingTurnCount: 20 });
    });

    test('does not count a turn that times out', async () => {
      const phone = await context.registerPhone();
      modelTimeoutMs = 50;
      model.respond = () => {};
      expect(await phone.askQuestion()).toMatchObject({ code: 'ai_unavailable' });
      expect(await phone.getAccount()).toMatchObject({ remainingTurnCount: 20 });
    });

    test('a cancelled turn aborts the model request and is not counted', async () => {
      const phone = await context.registerPhone();
      const controller = new AbortController();
      model.respond = () => controller.abort();
      await expect(phone.askQuestion({}, { signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });
      await waitUntil(() => model.requests[0].socket.destroyed);
      await waitUntil(async () => (await phone.getAccount()).remainingTurnCount === 20);
    });

    test('a turn that fails after midnight is not credited to the new day', async () => {
      const phone = await context.registerPhone();
      model.respond = async firstResponse => {
        model.respond = response => sendCompletion(response, 'Yes.');
        context.now += millisecondsInDay;
        await phone.useTurns(3);
        firstResponse.sendStatus(500);
      };
      await phone.askQuestion();
      expect(await phone.getAccount()).toMatchObject({ remainingTurnCount: 17 });
    });

    test.each([
      [{ text: 'a'.repeat(4_001) }, /^text: .*4000/],
      [{ text: '   ' }, /^text: /],
      [{ language: 'fr' }, /^language: /],
      [{ conversationId: 'abc' }, /^conversationId: /],
    ])('names the invalid field (case %#)', async (overrides, expectedMessage) => {
      const phone = await context.registerPhone();
      expect(await phone.askQuestion(overrides)).toEqual({
        code: 'invalid_request',
        message: expect.stringMatching(expectedMessage),
      });
      expect(model.requests).toHaveLength(0);
    });

    test('accepts the longest valid requests', async () => {
      const phone = await context.registerPhone();
      const text = '\u0001'.repeat(4_000);
      const history = Array(6).fill({ question: text, answer: text.repeat(2) });
      expect(await phone.askQuestion({ text, history })).toHaveProperty('text');
      expect(await phone.call('summarizeText', { ...SUMMARY, text: text.repeat(3) })).toHaveProperty('text');
    });

    test('stores a reported answer for 90 days', async () => {
      const phone = await context.registerPhone();
      const { reports } = context.dependencies.repositories;
      const report = { answer: 'Wrong \u0000 🙃', reason: 'inaccurate', language: 'en' };
      await phone.call('reportAnswer', report);
      expect(await reports.listReports(10)).toEqual([{ ...report, createdAt: context.now }]);
      await context.runJobsAfter(91 * millisecondsInDay);
      expect(await reports.listReports(10)).toEqual([]);
    });
  },
  () => ({ overrides: { model: { completeChat } } }),
);
