import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { startBackend } from '../../dev/backend/startBackend';
import { startHttpServer } from '../../server/http/listen';
import { runDueJobs } from '../../server/jobs/scheduler';
import { createLogger } from '../../server/logger';
import { grantPlan } from '../../server/purchases/grants';
import { ApiClient } from './apiClient';

export async function waitUntil(checkCondition) {
  while (!(await checkCondition())) {
    await delay(10);
  }
}

export function sendCompletion(response, content, finishReason = 'stop') {
  response.json({ choices: [{ message: { content }, finish_reason: finishReason }] });
}

/** Runs a model server for the enclosing suite. A test replaces `respond` to script it. */
export function setUpModelServer() {
  const model = {};
  beforeAll(async () => {
    const app = express().use(express.json({ limit: '1mb' }), (request, response) => {
      model.requests.push(request);
      model.respond(response);
    });
    Object.assign(model, await startHttpServer(app));
  });
  beforeEach(() => {
    model.requests = [];
    model.respond = response => sendCompletion(response, 'Light scatters.');
  });
  afterAll(() => model.stop());
  return model;
}

/** Defines the same tests for the PostgreSQL and the in-memory backend. The server's clock reads `context.now`. */
export function describeBackends(defineTests, getOptions = () => ({})) {
  describe.each(['PostgreSQL', 'in-memory'])('%s backend', storeName => {
    let database;
    const context = {
      now: Date.parse('2030-03-10T12:00:00Z'),
      logLines: [],
      registerPhone: () => ApiClient.register(context.url),
      signIn: async (email = undefined) => (await context.registerPhone()).signIn(context.inbox, email),
      async signInAsPremium(expiresAt = null) {
        const phone = await context.signIn();
        const { userId } = await phone.getAccount();
        await grantPlan(context.dependencies.repositories, userId, expiresAt ? 'monthly' : 'lifetime', expiresAt);
        return phone;
      },
      async runJobsAfter(elapsedMs) {
        context.now += elapsedMs;
        await runDueJobs(context.dependencies);
      },
    };

    beforeAll(async () => {
      database = storeName === 'PostgreSQL' ? await createTemporaryDatabase() : undefined;
      const { overrides, ...options } = getOptions();
      const logger = createLogger('debug', { write: line => context.logLines.push(line) });
      const backend = await startBackend({
        databaseUrl: database?.url ?? null,
        ...options,
        overrides: { logger, getNow: () => context.now, ...overrides },
      });
      Object.assign(context, backend);
    });
    afterAll(async () => {
      await context.stop?.();
      await database?.drop();
    });
    defineTests(context);
  });
}
