import { flushPromises, startTestApp, TEST_NOW, waitUntil } from '../../../test/support/testApp';

const HOUR_MS = 3_600_000;
const RATES = {
  base: 'EUR',
  rates: { EUR: 1, USD: 1.1, GBP: 0.85, JPY: 165.37, COP: 4400 },
  fetchedAt: TEST_NOW,
  publicationDate: '2027-03-10',
};

async function startOnlineApp(language = 'en') {
  const app = await startTestApp({ language, preparePhone: phone => phone.network.isOnline.set(true) });
  await app.phone.tokenStore.setToken('token');
  app.phone.network.fetch = jest.fn(async () => Response.json(RATES));
  return app;
}

test.each([
  ['en', '50 dollars in euros', '50 US dollars = 45.45 euros'],
  ['en', '19.99 pounds in dollars', '19.99 British pounds = 25.87 US dollars'],
  ['en', '10 euros in yen', '10 euros = 1,654 Japanese yen'],
  ['en', '1 Colombian peso in dollars', '1 Colombian peso = 0.00025 US dollars'],
  ['en', 'how is the euro doing', '1 euro = 1.10 US dollars'],
  ['es', '1.500 euros en libras', '1.500 euros = 1.275 libras esterlinas'],
])('in %s, "%s" is converted', async (language, request, text) => {
  const app = await startOnlineApp(language);
  expect((await app.submitText(request)).text).toBe(text);
});

test('asks for the target currency, and accepts another in a follow-up', async () => {
  const app = await startOnlineApp();
  expect((await app.submitText('convert 20 euros')).kind).toBe('question');
  expect((await app.submitText('pounds')).resolvedSlots).toEqual({ value: 17 });
  expect((await app.submitText('and in dollars')).text).toBe('20 euros = 22 US dollars');
});

test('cached rates work offline after a restart, and show their date after 24 hours', async () => {
  let app = await startOnlineApp();
  await app.submitText('10 euros in dollars');
  await app.submitText('10 euros in pounds');
  expect(app.phone.network.fetch).toHaveBeenCalledTimes(1);
  app.phone.network.isOnline.set(false);
  app = await app.restartApp();
  app.phone.clock.advanceBy(24 * HOUR_MS);
  expect((await app.submitText('10 euros in dollars')).text).toBe('10 euros = 11 US dollars');
  app.phone.clock.advanceBy(1);
  expect((await app.submitText('10 euros in dollars')).text).toBe('10 euros = 11 US dollars. Rates from Mar 10, 2027.');
});

test('rates that were just fetched show their date if they were published days ago', async () => {
  const app = await startOnlineApp();
  app.phone.network.fetch.mockResolvedValue(Response.json({ ...RATES, publicationDate: '2027-03-05' }));
  expect((await app.submitText('10 euros in dollars')).body.props.chips).toContain('Rates from Mar 5, 2027');
});

test('a slow server does not hold up an answer from stale rates', async () => {
  const app = await startOnlineApp();
  await app.submitText('10 euros in dollars');
  app.phone.clock.advanceBy(48 * HOUR_MS);
  let sendResponse;
  app.phone.network.fetch.mockImplementation(() => new Promise(resolve => (sendResponse = resolve)));
  const reply = app.submitText('10 euros in dollars');
  await waitUntil(() => sendResponse);
  app.phone.clock.advanceBy(2000);
  expect((await reply).text).toContain('Rates from');
  sendResponse(Response.json(RATES));
  await flushPromises();
});

test.each([
  ['no network', phone => phone.network.isOnline.set(false), 'Connect to the internet'],
  [
    'a server error',
    phone => phone.network.fetch.mockResolvedValue(new Response('', { status: 503 })),
    'aren’t available',
  ],
  [
    'a rate of zero',
    phone => phone.network.fetch.mockResolvedValue(Response.json({ ...RATES, rates: { EUR: 1, CHF: 0 } })),
    'aren’t available',
  ],
  ['no rate for the currency', () => {}, 'no exchange rate for Swiss francs'],
])('with %s, it reports an error instead of a figure', async (_, preparePhone, text) => {
  const app = await startOnlineApp();
  preparePhone(app.phone);
  expect(await app.submitText('10 euros in Swiss francs')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining(text),
  });
});
