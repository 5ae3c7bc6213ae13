import { ApiClient, buildTurn, generateEmail } from './apiClient';
import { describeBackends } from './harness';

describe('request handling', () => {
  describeBackends(context => {
    test.each([
      ['truncated JSON', { body: '{"text":' }, 'invalid_request'],
      ['no body', { body: undefined }, 'invalid_request'],
      ['an array', { body: '[]' }, 'invalid_request'],
      ['another content type', { headers: { 'Content-Type': 'text/plain' } }, 'invalid_request'],
      ['a corrupt encoding', { headers: { 'Content-Encoding': 'gzip' } }, 'invalid_request'],
      ['an oversized body', { body: JSON.stringify({ text: 'a'.repeat(600_000) }) }, 'payload_too_large'],
    ])('rejects %s', async (_description, options, code) => {
      const phone = await context.registerPhone();
      expect(await phone.askQuestion({}, options)).toMatchObject({ code });
    });

    test('answers an unknown path in the error format, uncached', async () => {
      const response = await fetch(`${context.url}/unknown/%E0%A4%A`);
      expect(await response.json()).toMatchObject({ code: 'not_found' });
      expect(response.headers.get('Cache-Control')).toBe('no-store');
    });

    test('logs no user text, address, code or token', async () => {
      const phone = await context.signIn('confidential@example.com');
      await phone.askQuestion({ text: 'confidential question' });
      await phone.askQuestion({}, { body: '{confidential' });
      await fetch(`${context.url}/confidential?confidential`);
      jest.spyOn(context.dependencies.repositories.reports, 'addReport').mockRejectedValueOnce(
        new Error('Failed query\nparams: confidential\n    at confidential', {
          cause: Object.assign(new Error('confidential'), { code: '53100' }),
        }),
      );
      const failure = await phone.call('reportAnswer', { answer: 'confidential', reason: 'other', language: 'en' });

      const log = context.logLines.join('');
      expect(failure.code).toBe('internal_error');
      expect(log).toContain('"route":"/ai/turn","status":200');
      expect(log).toContain('"code":"53100"');
      expect(log + failure.message).not.toContain('confidential');
      expect(log).not.toContain(phone.token);
    });

    test('reports an SMTP failure and an unreachable database', async () => {
      const phone = await context.registerPhone();
      jest.spyOn(context.dependencies.mailer, 'sendSignInCode').mockRejectedValueOnce(new Error('550'));
      jest.spyOn(context.dependencies.repositories, 'checkConnection').mockRejectedValueOnce(new Error('refused'));
      const input = { email: generateEmail(), language: 'en' };
      expect(await phone.call('requestCode', input)).toMatchObject({ code: 'mail_unavailable' });
      expect(await phone.call('checkHealth')).toMatchObject({ code: 'service_unavailable' });
      expect(await phone.call('checkHealth')).toEqual({ status: 'ok' });
    });

    test.each([
      ['refuse', 503],
      ['quota', 429],
      ['none', 200],
    ])('development fault %s answers a turn with %d', async (mode, status) => {
      const setFault = body =>
        fetch(`${context.url}/dev/fault`, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
      const phone = await context.registerPhone();
      await setFault(JSON.stringify({ mode }));
      expect((await phone.send('answerTurn', buildTurn())).status).toBe(status);
      await setFault('{"mode":"none"}');
    });
  });
});

describe('production rate limits', () => {
  describeBackends(
    context => {
      let phone;
      beforeAll(async () => (phone = await context.registerPhone()));

      async function countAccepted(requestCount, sendRequest) {
        const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
        return responses.filter(response => response.code !== 'rate_limited').length;
      }

      test('limit device registration per client, whatever X-Forwarded-For says', async () => {
        const client = new ApiClient(context.url);
        const registerDevice = index =>
          client.call('registerDevice', undefined, { headers: { 'X-Forwarded-For': `192.0.2.${index}` } });
        expect(await countAccepted(30, registerDevice)).toBe(19);
        expect(Number((await client.send('registerDevice')).headers.get('Retry-After'))).toBeGreaterThan(0);
      });

      test('limit codes per address and per client', async () => {
        const requestCode = email => phone.call('requestCode', { email, language: 'en' });
        expect(await countAccepted(8, index => requestCode(`${' '.repeat(index)}Same@example.com`))).toBe(5);
        expect(await countAccepted(20, () => requestCode(generateEmail()))).toBe(12);
        expect(context.inbox.listMail()).toHaveLength(17);
      });
    },
    () => ({ rateLimitMultipliers: {} }),
  );
});
