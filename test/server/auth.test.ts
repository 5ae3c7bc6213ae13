import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { ENDPOINTS } from '../../contracts/endpoints';
import { ApiClient, buildRecord, generateEmail } from './apiClient';
import { describeBackends } from './harness';

const getWrongCode = code => (code === '000000' ? '000001' : '000000');
const listEndpointNames = (...levels) => Object.keys(ENDPOINTS).filter(name => levels.includes(ENDPOINTS[name].access));

describeBackends(context => {
  async function startSignIn() {
    const phone = await context.registerPhone();
    const email = generateEmail();
    return { phone, email, code: await phone.requestCode(context.inbox, email) };
  }

  test('every endpoint enforces its access level', async () => {
    const cases = [
      [new ApiClient(context.url), ['device', 'account', 'premium'], 'unauthorized'],
      [new ApiClient(context.url, 'unknown'), ['device', 'account', 'premium'], 'unauthorized'],
      [await context.registerPhone(), ['account', 'premium'], 'sign_in_required'],
      [await context.signIn(), ['premium'], 'premium_required'],
    ];
    for (const [client, levels, code] of cases) {
      for (const name of listEndpointNames(...levels)) {
        expect({ name, ...(await client.call(name)) }).toMatchObject({ name, code });
      }
    }
  });

  test.each([
    ['en', /^\d{6} is your Nimbo code$/, 'expires in 10 minutes'],
    ['es', /^\d{6} es tu código de Nimbo$/, 'caduca en 10 minutos'],
  ])('mails the code in language %s', async (language, subject, text) => {
    await (await context.registerPhone()).requestCode(context.inbox, 'reader@example.com', language);
    expect(context.inbox.listMail()[0]).toMatchObject({
      to: 'reader@example.com',
      subject: expect.stringMatching(subject),
      text: expect.stringContaining(text),
    });
  });

  test('ignores letter case and spaces in the address and the code', async () => {
    const phone = await context.registerPhone();
    const code = await phone.requestCode(context.inbox, ' Ana.Ruiz@Example. COM\u00a0');
    const input = { email: 'ANA.RUIZ@example.com', code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` };
    const { token } = await phone.call('signIn', input);
    const account = await new ApiClient(context.url, token).getAccount();
    expect(account.email).toBe('ana.ruiz@example.com');
    expect(await (await context.signIn('ana.ruiz@example.com')).getAccount()).toEqual(account);
  });

  test.each(['', 'ana', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a\0@example.com'])(
    'rejects the address %j',
    async email => {
      const phone = await context.registerPhone();
      expect(await phone.call('requestCode', { email, language: 'en' })).toMatchObject({ code: 'invalid_request' });
    },
  );

  test('a code is accepted once, even by concurrent requests', async () => {
    const { phone, email, code } = await startSignIn();
    const responses = await Promise.all([1, 2, 3, 4].map(() => phone.call('signIn', { email, code })));
    expect(responses.filter(response => response.token)).toHaveLength(1);
    expect(await phone.getAccount()).toMatchObject({ code: 'unauthorized' });
  });

  test.each([
    [10 * millisecondsInMinute - 1, { token: expect.any(String) }],
    [10 * millisecondsInMinute, { code: 'code_expired' }],
  ])('a code expires in 10 minutes (%d ms)', async (elapsedMs, expected) => {
    const { phone, email, code } = await startSignIn();
    context.now += elapsedMs;
    expect(await phone.call('signIn', { email, code })).toMatchObject(expected);
  });

  test.each([
    [4, 4, { token: expect.any(String) }],
    [12, 5, { code: 'code_expired' }],
  ])('of %d concurrent wrong attempts, %d are compared', async (attemptCount, comparedCount, expected) => {
    const { phone, email, code } = await startSignIn();
    const responses = await Promise.all(
      Array.from({ length: attemptCount }, () => phone.call('signIn', { email, code: getWrongCode(code) })),
    );
    expect(responses.filter(response => response.code === 'invalid_code')).toHaveLength(comparedCount);
    expect(await phone.call('signIn', { email, code })).toMatchObject(expected);
  });

  test('a code is valid only for its address and its session', async () => {
    const { phone, email, code } = await startSignIn();
    const otherPhone = await context.registerPhone();
    expect(await phone.call('signIn', { email: generateEmail(), code })).toMatchObject({ code: 'invalid_code' });
    expect(await otherPhone.call('signIn', { email, code })).toMatchObject({ code: 'code_expired' });
    await otherPhone.requestCode(context.inbox, email);
    expect(await phone.call('signIn', { email, code })).toHaveProperty('token');
  });

  test('responses do not reveal whether an account exists', async () => {
    const { email: knownEmail } = await (await context.signIn()).getAccount();
    const phone = await context.registerPhone();
    const failSignIn = async email =>
      phone.call('signIn', { email, code: getWrongCode(await phone.requestCode(context.inbox, email)) });
    expect(await failSignIn(knownEmail)).toEqual(await failSignIn(generateEmail()));
  });

  test("signing in, signing out and deleting the account keep the day's count", async () => {
    const phone = await context.registerPhone();
    await phone.useTurns(7);
    for (const name of ['signOut', 'deleteAccount']) {
      await phone.signIn(context.inbox);
      expect(await phone.getAccount()).toMatchObject({ remainingTurnCount: 13 });
      phone.token = (await phone.call(name)).token;
      expect(await phone.getAccount()).toMatchObject({ email: null, remainingTurnCount: 13 });
    }
  });

  test('signing out revokes that session only', async () => {
    const email = generateEmail();
    const [phone, tablet] = [await context.signIn(email), await context.signIn(email)];
    await phone.call('signOut');
    expect(await phone.getAccount()).toMatchObject({ code: 'unauthorized' });
    expect(await tablet.getAccount()).toMatchObject({ email });
  });

  test('deleting the account removes its sessions, plan and backup', async () => {
    const phone = await context.signInAsPremium();
    const { email, userId } = await phone.getAccount();
    const tablet = await context.signIn(email);
    await phone.uploadRecords([buildRecord('a', 1)]);
    await phone.call('deleteAccount');
    expect(await tablet.getAccount()).toMatchObject({ code: 'unauthorized' });
    expect(await context.dependencies.repositories.backups.countRecords(userId)).toBe(0);
    expect(await (await context.signIn(email)).getAccount()).toMatchObject({ plan: 'free', lastBackupAt: null });
  });

  test('purges anonymous devices that have been idle for 90 days', async () => {
    const phones = [await context.registerPhone(), await context.registerPhone(), await context.signIn()];
    context.now += 60 * millisecondsInDay;
    await phones[1].useTurns(1);
    await context.runJobsAfter(31 * millisecondsInDay);
    const accounts = await Promise.all(phones.map(phone => phone.getAccount()));
    expect(accounts.map(account => account.code)).toEqual(['unauthorized', undefined, undefined]);
  });
});
