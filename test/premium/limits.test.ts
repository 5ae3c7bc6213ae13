import { ApiError } from '../../server/http/errors';
import { selectAccount } from '../../src/store/account/slice';
import { BACKUP_DELAY_MS } from '../../src/store/backup/automaticBackup';
import { MAX_RATE_LIMIT_RETRY_COUNT } from '../../src/store/backup/requests';
import { runBackup, runRestore } from '../../src/store/backup/sagas';
import {
  automaticBackupToggled,
  operationCancelled,
  selectBackupFailure,
  selectBackupOperation,
} from '../../src/store/backup/slice';
import { selectSettings, settingsChanged } from '../../src/store/settings/slice';
import { selectToast, toastDismissed } from '../../src/store/toasts/slice';
import { ApiClient, buildRecord } from '../server/apiClient';
import { waitUntil } from '../support/testApp';
import { addMessages, createLongTexts, deleteConversation, listUploads, readHistory, setUpCloud } from './harness';

let email, app;

function setUpPhone(cloud) {
  beforeEach(async () => {
    email = await cloud.createPremiumEmail();
    app = await cloud.startManualPhone(email);
  });
}

describe('rate limit', () => {
  const RETRY_AFTER_MS = 41_000;
  let remainingRequestCount, rejectionCount;
  const cloud = setUpCloud({
    async enforceRateLimit(name) {
      if (name !== 'backup' || remainingRequestCount-- > 0) return;
      rejectionCount++;
      throw new ApiError('rate_limited', 'Too many requests.', { retryAfterMs: RETRY_AFTER_MS });
    },
  });
  setUpPhone(cloud);

  /** Runs a saga on `phone` with `requestCount` requests allowed per window, and calls `handleWait` in each wait. */
  async function runLimited(phone, requestCount, sagaCall, handleWait = () => {}) {
    const scheduleTimeout = jest.spyOn(phone.phone.clock, 'scheduleTimeout');
    const isWaiting = () => scheduleTimeout.mock.calls.some(([, delayMs]) => delayMs === RETRY_AFTER_MS);
    [remainingRequestCount, rejectionCount] = [requestCount, 0];
    let outcome;
    void phone.runSaga(...sagaCall).then(result => (outcome = result));
    while (true) {
      await waitUntil(() => outcome || isWaiting());
      if (outcome) return outcome;
      scheduleTimeout.mockClear();
      await handleWait();
      remainingRequestCount = requestCount;
      await cloud.advanceTime(RETRY_AFTER_MS);
    }
  }

  test('a backup and a restore wait for Retry-After and continue', async () => {
    await addMessages(app, null, ...createLongTexts());
    const newPhone = await cloud.startManualPhone(email);
    expect(await runLimited(app, 1, [runBackup, 'manual'])).toBe('completed');
    // The status request uses up the first window, so each batch is rejected once.
    expect([rejectionCount, listUploads(app).length]).toEqual([4, 8]);
    expect(await runLimited(newPhone, 1, [runRestore])).toBe('completed');
    expect(rejectionCount).toBe(2);
    expect(await readHistory(newPhone)).toEqual(await readHistory(app));
  });

  test('a request that is always rejected fails the backup', async () => {
    expect(await runLimited(app, 0, [runBackup, 'manual'])).toBe('failed');
    expect(rejectionCount).toBe(MAX_RATE_LIMIT_RETRY_COUNT + 1);
  });

  test('the wait can be cancelled', async () => {
    expect(await runLimited(app, 0, [runRestore], () => app.dispatch(operationCancelled()))).toBe('skipped');
    expect(rejectionCount).toBe(1);
  });
});

describe('size limit', () => {
  const MAX_BYTES = 40_000;
  const cloud = setUpCloud({ maxBackupBytes: MAX_BYTES });
  setUpPhone(cloud);

  const addConversation = title => addMessages(app, null, title, 'x'.repeat(MAX_BYTES / 2));
  const listUploadedCollections = () => listUploads(app).map(records => records[0]?.collection);

  async function waitForAutomaticBackup() {
    await cloud.advanceTime(BACKUP_DELAY_MS);
    await waitUntil(() => !app.select(selectBackupOperation));
  }

  test('a full backup keeps its records, still takes settings, and leaves the phone unchanged', async () => {
    await addConversation('Old');
    await cloud.backUpPhone(app);
    const { lastBackupAt } = app.select(selectAccount);
    await addConversation('New');
    await app.dispatch(settingsChanged({ theme: 'dark' }));
    const history = await readHistory(app);

    expect(await cloud.backUpPhone(app)).toBe('failed');
    expect(app.select(selectBackupFailure)).toBe('backupFull');
    expect(app.select(selectAccount).lastBackupAt).toBe(lastBackupAt);
    expect(await readHistory(app)).toEqual(history);
    const newPhone = await cloud.restoreOnNewPhone(email);
    expect(await readHistory(newPhone)).toEqual({ Old: history.Old });
    expect(newPhone.select(selectSettings).theme).toBe('dark');
  });

  test.each([
    ['en', 'Your backup is full. Delete conversations to make room.'],
    ['es', 'Tu copia de seguridad está llena. Elimina conversaciones para liberar espacio.'],
  ])(
    'automatic backup announces it once in %s, and sends no conversation until one is deleted',
    async (language, expectedText) => {
      await app.dispatch(settingsChanged({ language }));
      const oldId = await addConversation('Old');
      await cloud.backUpPhone(app);
      await addConversation('New');
      await app.dispatch(automaticBackupToggled(true));
      await waitUntil(() => app.select(selectToast));
      expect(app.select(selectToast).text).toBe(expectedText);
      await app.dispatch(toastDismissed(app.select(selectToast)));
      const uploadCount = listUploads(app).length;

      await cloud.advanceTime(100 * BACKUP_DELAY_MS);
      await addMessages(app, null, 'Short');
      await app.dispatch(settingsChanged({ theme: 'dark' }));
      await waitForAutomaticBackup();
      expect(listUploadedCollections().slice(uploadCount)).toEqual(['settings']);
      expect(app.select(selectBackupFailure)).toBe('backupFull');
      expect(app.select(selectToast)).toBeNull();

      await deleteConversation(app, oldId);
      await waitForAutomaticBackup();
      expect(app.select(selectBackupFailure)).toBeNull();
      expect(await readHistory(await cloud.restoreOnNewPhone(email))).toEqual(await readHistory(app));
    },
  );

  test('a deletion reaches the backup although the other changes still do not fit', async () => {
    const secretId = await addMessages(app, null, 'Secret');
    await cloud.backUpPhone(app);
    await addConversation('First');
    await addConversation('Second');
    await deleteConversation(app, secretId);
    expect(await cloud.backUpPhone(app)).toBe('failed');
    expect(JSON.stringify(await cloud.downloadRecords(app))).not.toContain('Secret');
  });

  test('only deletions may exceed the limit, and by a bounded amount', async () => {
    const client = new ApiClient(cloud.url, await app.phone.tokenStore.getToken());
    const buildDeletions = length => Array.from({ length }, (_, index) => buildRecord(`${index}`, 1, null));
    expect(await client.uploadRecords([buildRecord('a', 1, 'x'.repeat(MAX_BYTES - 101))])).toHaveProperty('mergedAt');
    expect(await client.uploadRecords([buildRecord('b', 1, '')])).toMatchObject({ code: 'backup_full' });
    expect(await client.uploadRecords(buildDeletions(10))).toHaveProperty('mergedAt');
    expect(await client.uploadRecords(buildDeletions(200))).toMatchObject({ code: 'backup_full' });
  });
});
