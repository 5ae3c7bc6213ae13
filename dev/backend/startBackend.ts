import express from 'express';
import { MAX_BACKUP_BYTES } from '../../contracts/limits';
import { createModelClient } from '../../server/ai/modelClient';
import { createApp } from '../../server/app';
import { createSmtpMailer } from '../../server/auth/mailer';
import { connectDatabase } from '../../server/database/connection';
import type { Dependencies } from '../../server/dependencies';
import { createErrorHandler } from '../../server/http/errors';
import { startHttpServer } from '../../server/http/listen';
import { createRateLimitEnforcer, type RateLimitMultipliers } from '../../server/http/rateLimits';
import { createLogger } from '../../server/logger';
import { refreshRates } from '../../server/rates/refreshRates';
import { createPostgresRepositories } from '../../server/repositories';
import { prepareDatabase } from './database';
import { createDevRouter } from './devRoutes';
import { createFakeModelRouter } from './fakeModel';
import { connectFakePlay, createFakePlay, type FakePlay } from './fakePlay';
import { startMailInbox, type MailInbox } from './mailInbox';
import { createMemoryRepositories } from './memory/repositories';
import { createSampleRatesRouter, SAMPLE_RATE_PATHS } from './sampleRates';

const POOL_SIZE = 5;
/** Every simulated phone connects from the loopback address. */
const DEVELOPMENT_MULTIPLIERS: RateLimitMultipliers = { client: 1_000, email: 100, user: 10 };

interface BackendOptions {
  /** `null` selects the in-memory repositories. */
  databaseUrl: string | null;
  /** A real model server, used with AI_API_KEY and AI_MODEL of the environment. The default is the fake one. */
  aiBaseUrl?: string;
  rateLimitMultipliers?: RateLimitMultipliers;
  overrides?: Partial<Dependencies>;
}

interface Backend {
  url: string;
  stop: () => Promise<void>;
  dependencies: Dependencies;
  inbox: MailInbox;
  play: FakePlay;
}

/**
 * Starts the real server on loopback, behind the development routes. Its real clients talk to local stand-ins of the
 * model server, SMTP, Google Play and the rate sources. Periodic jobs are not scheduled.
 */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, aiBaseUrl, rateLimitMultipliers = DEVELOPMENT_MULTIPLIERS, overrides = {} } = options;
  const { logger = createLogger('warn'), getNow = Date.now } = overrides;

  if (databaseUrl !== null) {
    await prepareDatabase(databaseUrl);
  }
  const database = databaseUrl === null ? null : connectDatabase(databaseUrl, POOL_SIZE, logger);
  const repositories = database ? createPostgresRepositories(database) : createMemoryRepositories();

  const inbox = await startMailInbox();
  const play = createFakePlay(getNow);
  const upstream = await startHttpServer(
    express().use(createFakeModelRouter(), createSampleRatesRouter(), play.router),
  );

  const dependencies: Dependencies = {
    repositories,
    enforceRateLimit: createRateLimitEnforcer(repositories.createRateLimiter, rateLimitMultipliers),
    model: createModelClient(
      aiBaseUrl
        ? { baseUrl: aiBaseUrl, apiKey: process.env.AI_API_KEY, model: process.env.AI_MODEL }
        : { baseUrl: upstream.url },
    ),
    mailer: createSmtpMailer(inbox.smtpUrl, 'no-reply@nimbo.example'),
    play: connectFakePlay(upstream.url),
    rateSources: SAMPLE_RATE_PATHS.map(ratePath => upstream.url + ratePath),
    maxBackupBytes: MAX_BACKUP_BYTES,
    logger,
    getNow,
    ...overrides,
  };
  await refreshRates(dependencies);

  const server = await startHttpServer(
    express()
      .disable('x-powered-by')
      .use(createDevRouter(inbox, play), createApp(dependencies), createErrorHandler(logger)),
  );
  return {
    url: server.url,
    dependencies,
    inbox,
    play,
    async stop() {
      await server.stop();
      await Promise.all([upstream.stop(), inbox.stop(), database?.$client.end()]);
    },
  };
}
