import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { AI_TIMEOUT_MS, MAX_BACKUP_BYTES } from '../contracts/limits';
import { createModelClient } from './ai/modelClient';
import { createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { parseConfig, type Config } from './config';
import { connectDatabase, migrateDatabase } from './database/connection';
import type { Dependencies } from './dependencies';
import { startHttpServer } from './http/listen';
import { createRateLimitEnforcer } from './http/rateLimits';
import { runScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { createPlayClient, serviceAccountSchema, type PlayOptions } from './purchases/playClient';
import { createPostgresRepositories } from './repositories';
import { runProgram } from './runProgram';

/** Long enough for an AI turn that started just before the signal. */
const DRAIN_TIMEOUT_MS = AI_TIMEOUT_MS + 5_000;

function readServiceAccount(filePath: string): PlayOptions['serviceAccount'] {
  try {
    return serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8').trim()));
  } catch (cause) {
    throw new Error(`PLAY_SERVICE_ACCOUNT_FILE: ${filePath} is not a readable service account key in JSON.`, { cause });
  }
}

function createClients(config: Config): Pick<Dependencies, 'model' | 'mailer' | 'play'> {
  const { AI_BASE_URL, SMTP_URL, MAIL_FROM, PLAY_SERVICE_ACCOUNT_FILE } = config;
  return {
    model: AI_BASE_URL
      ? createModelClient({ baseUrl: AI_BASE_URL, apiKey: config.AI_API_KEY, model: config.AI_MODEL })
      : null,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
    play: PLAY_SERVICE_ACCOUNT_FILE
      ? createPlayClient({
          packageName: config.PLAY_PACKAGE_NAME,
          serviceAccount: readServiceAccount(PLAY_SERVICE_ACCOUNT_FILE),
          fetch,
        })
      : null,
  };
}

runProgram(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const clients = createClients(config);
  await migrateDatabase(config.DATABASE_URL, path.join(__dirname, 'migrations'));
  for (const name of ['AI_BASE_URL', 'SMTP_URL', 'PLAY_SERVICE_ACCOUNT_FILE', 'RATES_SOURCES'] as const) {
    if (!config[name]?.length) {
      logger.warn(`${name} is not set: the endpoints that need it answer 503`);
    }
  }

  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const repositories = createPostgresRepositories(database);
  const dependencies: Dependencies = {
    ...clients,
    repositories,
    enforceRateLimit: createRateLimitEnforcer(repositories.createRateLimiter, {
      client: config.CLIENT_LIMIT_MULTIPLIER,
    }),
    rateSources: config.RATES_SOURCES,
    maxBackupBytes: MAX_BACKUP_BYTES,
    logger,
    getNow: Date.now,
  };

  const termination = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startHttpServer(createApp(dependencies, config.TRUSTED_PROXY_COUNT), config.HOST, config.PORT);
  const schedulerController = new AbortController();
  const scheduler = runScheduler(dependencies, schedulerController.signal);
  logger.info({ url: server.url }, 'Server listening');

  await termination;
  logger.info('Server stopping');
  schedulerController.abort();
  await Promise.all([server.stop(DRAIN_TIMEOUT_MS), Promise.race([scheduler, delay(DRAIN_TIMEOUT_MS)])]);
  await database.$client.end();
  process.exit(0);
});
