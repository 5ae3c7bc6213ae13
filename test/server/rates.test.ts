import { mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatEcbFeed } from '../../dev/backend/sampleRates';
import { startHttpServer } from '../../server/http/listen';
import { runDueJobs } from '../../server/jobs/scheduler';
import { ApiClient } from './apiClient';
import { describeBackends } from './harness';

const FEED = formatEcbFeed('2030-03-08', { USD: 1.25, GBP: 0.8 });
const directory = mkdtempSync(path.join(tmpdir(), 'nimbo-rates-'));
const filePath = path.join(directory, 'rates.json');
let feedServer;
let feedBody = '';
let feedRequestCount = 0;

beforeAll(async () => {
  feedServer = await startHttpServer((_request, response) => {
    feedRequestCount += 1;
    response.end(feedBody);
  });
});
afterEach(() => {
  feedBody = '';
  rmSync(filePath, { force: true });
});
afterAll(async () => {
  await feedServer.stop();
  rmSync(directory, { recursive: true });
});

describeBackends(
  context => {
    test('serves nothing before a source loads, then the last valid rates of each source', async () => {
      const getRates = () => new ApiClient(context.url).call('getRates');
      expect(await getRates()).toMatchObject({ code: 'rates_unavailable' });

      feedBody = FEED;
      await context.runJobsAfter(millisecondsInHour);
      const rates = { EUR: 1, USD: 1.25, GBP: 0.8 };
      const expected = {
        base: 'EUR',
        rates,
        fetchedAt: context.now,
        publicationDate: '2030-03-08',
        sourceNames: ['Sample Bank'],
      };
      expect(await getRates()).toEqual(expected);

      feedBody = FEED.slice(0, FEED.indexOf('GBP'));
      await context.runJobsAfter(2 * millisecondsInDay);
      expect(await getRates()).toEqual(expected);

      const modifiedAt = new Date('2030-03-01T08:00:00Z');
      writeFileSync(filePath, JSON.stringify({ base: 'USD', date: '2030-03-01', rates: { COP: 4_000, GBP: 9 } }));
      utimesSync(filePath, modifiedAt, modifiedAt);
      await context.runJobsAfter(millisecondsInHour);
      expect(await getRates()).toEqual({
        base: 'EUR',
        rates: { ...rates, COP: 5_000 },
        fetchedAt: modifiedAt.getTime(),
        publicationDate: '2030-03-01',
        sourceNames: ['Sample Bank', null],
      });
    });

    test('a due job runs once when several instances poll together', async () => {
      feedRequestCount = 0;
      context.now += millisecondsInHour;
      await Promise.all([1, 2, 3, 4].map(() => runDueJobs(context.dependencies)));
      expect(feedRequestCount).toBe(1);
    });
  },
  () => ({ overrides: { rateSources: [feedServer.url, filePath] } }),
);
