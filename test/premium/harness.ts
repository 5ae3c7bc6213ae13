import { startBackend } from '../../dev/backend/startBackend';
import { createLogger } from '../../server/logger';
import { grantPlan } from '../../server/purchases/grants';
import { requestSignInCode, signIn } from '../../src/store/account/sagas';
import { runBackup, runRestore } from '../../src/store/backup/sagas';
import { automaticBackupToggled, backupSettingsBinding } from '../../src/store/backup/slice';
import { getMessageRepository } from '../../src/store/conversations/messageRepository';
import { appendMessage } from '../../src/store/conversations/sessionSagas';
import { conversationOpened, selectOpenConversationId } from '../../src/store/conversations/sessionSlice';
import { conversationDeleted, conversationsBinding, selectConversations } from '../../src/store/conversations/slice';
import { loadPersisted } from '../../src/store/persistence/sagas';
import { selectToast, toastDismissed } from '../../src/store/toasts/slice';
import { ApiClient, generateEmail } from '../server/apiClient';
import { flushPromises, startTestApp, TEST_NOW } from '../support/testApp';

/** Runs the real server for the enclosing suite. It and every phone share one clock, which `advanceTime` moves. */
export function setUpCloud(dependencies = {}) {
  let now = TEST_NOW;
  let apps = [];
  const cloud = {
    async advanceTime(durationMs = 1_000) {
      await flushPromises();
      now += durationMs;
      apps.forEach(app => app.phone.clock.advanceBy(durationMs));
      await flushPromises();
    },
    async createPremiumEmail() {
      const { repositories } = cloud.dependencies;
      const { id, email } = await repositories.users.ensureUser(generateEmail(), now);
      await grantPlan(repositories, id, 'lifetime', null);
      return email;
    },
    async startPhone() {
      apps.push(await startTestApp({ backendUrl: cloud.url, frozenAt: now }));
      return apps.at(-1);
    },
    async restartPhone(app) {
      apps = [...apps.filter(other => other !== app), await app.restartApp()];
      return apps.at(-1);
    },
    async signIn(app, email) {
      await app.runSaga(requestSignInCode, email);
      await app.runSaga(signIn, email, cloud.inbox.listMail()[0].subject.slice(0, 6));
      await flushPromises();
      return app;
    },
    /** Returns a new phone that is signed in as `email`, with automatic backup off. */
    async startManualPhone(email) {
      const app = await cloud.startPhone();
      await app.runSaga(loadPersisted, backupSettingsBinding);
      await app.dispatch(automaticBackupToggled(false));
      return cloud.signIn(app, email);
    },
    /** Runs a manual backup, lets a second pass and returns the outcome. */
    async backUpPhone(app) {
      const outcome = await app.runSaga(runBackup, 'manual');
      await cloud.advanceTime();
      return outcome;
    },
    async restoreOnNewPhone(email) {
      const app = await cloud.startManualPhone(email);
      expect(await app.runSaga(runRestore)).toBe('completed');
      return app;
    },
    downloadRecords: async app => new ApiClient(cloud.url, await app.phone.tokenStore.getToken()).downloadRecords(),
  };

  beforeAll(async () => {
    const overrides = { getNow: () => now, logger: createLogger('silent'), ...dependencies };
    Object.assign(cloud, await startBackend({ databaseUrl: null, overrides }));
  });
  afterEach(() => apps.splice(0).forEach(app => app.runtime.stopSagas()));
  afterAll(() => cloud.stop());
  return cloud;
}

/** Appends `texts` to a conversation, or to a new one if `conversationId` is null, and returns its id. */
export async function addMessages(app, conversationId, ...texts) {
  await app.dispatch(conversationOpened(conversationId));
  for (const text of texts) await app.runSaga(appendMessage, { role: 'user', source: 'offline', text });
  await flushPromises();
  return app.select(selectOpenConversationId);
}

/** Deletes a conversation and dismisses its Undo. */
export async function deleteConversation(app, id) {
  await app.dispatch(conversationDeleted({ id }));
  await app.dispatch(toastDismissed(app.select(selectToast)));
}

/** Returns the stored message texts by conversation title. */
export async function readHistory(app) {
  await app.runSaga(loadPersisted, conversationsBinding);
  const history = {};
  for (const { id, title } of app.select(selectConversations)) {
    history[title] = (await getMessageRepository(app.phone).readMessages(id)).map(message => message.text);
  }
  return history;
}

/** 120 messages that need two upload batches and two download pages. */
export function createLongTexts() {
  return Array.from({ length: 120 }, (_, index) => `${index} `.padEnd(9_000, 'x'));
}

export function listUploads(app) {
  return app
    .listCalls('network.fetch')
    .filter(({ method }) => method === 'PUT')
    .map(({ body }) => JSON.parse(body).records);
}

/** Runs `intercept` before each request whose method and URL match `pattern`, with the 1-based count of matches. */
export function interceptRequests(app, pattern, intercept) {
  const { fetch } = app.phone.network;
  let requestCount = 0;
  return jest.spyOn(app.phone.network, 'fetch').mockImplementation(async (url, init) => {
    if (pattern.test(`${init.method} ${url}`)) await intercept(++requestCount);
    return fetch(url, init);
  });
}

/** Fails the matching requests for whose 1-based count `shouldFail` returns true. */
export function failRequests(app, pattern, shouldFail = () => true) {
  return interceptRequests(app, pattern, requestCount => {
    if (shouldFail(requestCount)) throw new TypeError('Network request failed');
  });
}

/** Fails the writes to `failingPartition` for whose 1-based count `shouldFail` returns true. */
export function failWrites(app, failingPartition, shouldFail = () => true) {
  const { setItems } = app.phone.storage;
  let writeCount = 0;
  jest.spyOn(app.phone.storage, 'setItems').mockImplementation(async (partition, items) => {
    if (partition === failingPartition && shouldFail(++writeCount)) throw new Error('disk full');
    return setItems(partition, items);
  });
}
