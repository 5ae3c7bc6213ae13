import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { startMailInbox } from '../../dev/backend/mailInbox';
import { startServerProcess } from '../../dev/backend/serverProcess';
import { buildServer } from '../../scripts/buildServer';
import { connectClient } from '../../server/database/connection';
import { ApiClient, buildRecord, generateEmail } from './apiClient';
import { sendCompletion, setUpModelServer, waitUntil } from './harness';

// These tests run the output of `npm run build:server` as separate processes, in a directory without node_modules.

const BATCH_SIZE = 200;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'nimbo-server-'));
const model = setUpModelServer();
const servers = [];
let database, inbox, sqlClient, first, second;

async function startServer(environment = {}) {
  const server = await startServerProcess(path.join(outputDirectory, 'main.js'), {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    CLIENT_LIMIT_MULTIPLIER: '100',
    AI_BASE_URL: model.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    ...environment,
  });
  servers.push(server);
  return server;
}

function runScript(name, commandLine, env = { DATABASE_URL: database.url }) {
  return promisify(execFile)(process.execPath, [name, ...commandLine], { cwd: outputDirectory, env });
}

async function signInAsPremium(server) {
  const email = generateEmail();
  await runScript('admin.js', ['grant', email, 'lifetime']);
  return (await ApiClient.register(server.url)).signIn(inbox, email);
}

/** Uploads numbered batches on three connections while `disruptServer` runs, and returns the acknowledged numbers. */
async function uploadDuring(phone, disruptServer) {
  const acknowledged = [];
  let batchCount = 0;
  let isRunning = true;
  const uploads = [1, 2, 3].map(async () => {
    while (isRunning) {
      const batchIndex = batchCount++;
      const records = Array.from({ length: BATCH_SIZE }, (_, index) =>
        buildRecord(`${batchIndex}/${index}`, batchIndex),
      );
      const receipt = await phone.uploadRecords(records).catch(() => ({}));
      if (receipt.mergedAt) {
        acknowledged.push(batchIndex);
      }
    }
  });
  await waitUntil(() => acknowledged.length >= 3);
  await disruptServer(acknowledged);
  isRunning = false;
  await Promise.all(uploads);
  return acknowledged;
}

async function expectCompleteBatches(phone, acknowledged) {
  const records = await phone.downloadRecords();
  const storedBatches = [...new Set(records.map(record => record.updatedAt))];
  expect(storedBatches).toEqual(expect.arrayContaining(acknowledged));
  expect(records).toHaveLength(storedBatches.length * BATCH_SIZE);
}

beforeAll(async () => {
  [database, inbox] = [await createTemporaryDatabase(), await startMailInbox()];
  await buildServer(outputDirectory);
  // Both instances migrate the empty database at the same time.
  [first, second] = await Promise.all([startServer(), startServer()]);
  sqlClient = await connectClient(database.url);
});

afterAll(async () => {
  await Promise.all([...servers.map(server => server.stop('SIGKILL')), inbox?.stop(), sqlClient?.end()]);
  await database?.drop();
  rmSync(outputDirectory, { recursive: true });
});

test('the build contains no development code and no React Native', async () => {
  const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, 'main.js.map'), 'utf8'));
  expect(sources.filter(source => /dev\/backend|node_modules\/react/.test(source))).toEqual([]);
  expect((await fetch(`${first.url}/dev/mail`)).status).toBe(404);
});

test('exactly 20 of 200 concurrent turns pass across two processes', async () => {
  const { token } = await ApiClient.register(first.url);
  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) => new ApiClient([first, second][index % 2].url, token).askQuestion()),
  );
  expect(responses.filter(response => response.text)).toHaveLength(20);
  expect(responses.filter(response => response.code === 'quota_exceeded')).toHaveLength(180);
  expect(model.requests).toHaveLength(20);
});

test('the database holds no token, code, unverified address, question or answer', async () => {
  const phone = await ApiClient.register(first.url);
  const code = await phone.requestCode(inbox, 'unverified@example.com');
  await phone.askQuestion();
  const { rows } = await sqlClient.query(`select schema_to_xml('public', false, false, '')::text as dump`);
  expect(rows[0].dump).toContain('<code_hash>');
  for (const secret of [phone.token, `>${code}<`, 'unverified', 'sky blue', 'Light scatters', '127.0.0.1']) {
    expect(rows[0].dump).not.toContain(secret);
  }
});

test('killing the server during a backup loses no acknowledged write', async () => {
  const server = await startServer();
  const phone = await signInAsPremium(server);
  const acknowledged = await uploadDuring(phone, () => server.stop('SIGKILL'));
  await expectCompleteBatches(new ApiClient(second.url, phone.token), acknowledged);
});

test('dropping the database connections loses no acknowledged write, and the server recovers', async () => {
  const phone = await signInAsPremium(first);
  const acknowledged = await uploadDuring(phone, async batches => {
    for (let round = 0; round < 12; round += 1) {
      await sqlClient.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
      const previousCount = batches.length;
      await waitUntil(() => batches.length > previousCount);
    }
  });
  await expectCompleteBatches(phone, acknowledged);
});

test('SIGTERM lets a running turn finish', async () => {
  const server = await startServer();
  const phone = await ApiClient.register(server.url);
  let exit;
  model.respond = async response => {
    exit = server.stop();
    await waitUntil(() =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    sendCompletion(response, 'Finished.');
  };
  expect(await phone.askQuestion()).toMatchObject({ text: 'Finished.' });
  expect(await exit).toBe(0);
});

test('behind a trusted proxy, limits apply to the forwarded client', async () => {
  const client = new ApiClient((await startServer({ TRUSTED_PROXY_COUNT: '1', CLIENT_LIMIT_MULTIPLIER: '1' })).url);
  const registerDevice = addresses =>
    client.call('registerDevice', undefined, { headers: { 'X-Forwarded-For': addresses } });
  await Promise.all(Array.from({ length: 20 }, () => registerDevice('192.0.2.1')));
  expect(await registerDevice('192.0.2.9, 192.0.2.1')).toMatchObject({ code: 'rate_limited' });
  expect(await registerDevice('192.0.2.2')).toHaveProperty('token');
});

test('a service that is not configured answers 503, and is never simulated', async () => {
  const { token } = await (await ApiClient.register(first.url)).signIn(inbox);
  const phone = new ApiClient((await startServer({ AI_BASE_URL: '', SMTP_URL: '' })).url, token);
  const responses = [
    await phone.askQuestion(),
    await phone.call('requestCode', { email: generateEmail(), language: 'en' }),
    await phone.call('verifyPurchase', { productId: 'premium_lifetime', purchaseToken: 'token' }),
    await phone.call('getRates'),
  ];
  expect(responses.map(response => response.code)).toEqual([
    'ai_unavailable',
    'mail_unavailable',
    'store_unavailable',
    'rates_unavailable',
  ]);
});

test('invalid configuration ends the process with one line', async () => {
  await expect(runScript('main.js', [], { AI_BASE_URL: 'localhost:8080' })).rejects.toMatchObject({
    code: 1,
    stderr: 'Invalid configuration. DATABASE_URL: required; AI_BASE_URL: expected an http:// or https:// URL\n',
  });
  await expect(
    runScript('main.js', [], { DATABASE_URL: `postgresql://a:secret@localhost/a?host=${outputDirectory}` }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL (?!.*secret).*DATABASE_URL.*\n$/),
  });
});
