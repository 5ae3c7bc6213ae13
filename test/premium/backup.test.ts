import { millisecondsInDay } from 'date-fns/constants';
import { ACCOUNT_STARTUP_DELAY_MS } from '../../src/store/account';
import { endSession, refreshAccount } from '../../src/store/account/sagas';
import { selectAccount } from '../../src/store/account/slice';
import { BACKUP_DELAY_MS } from '../../src/store/backup/automaticBackup';
import { deleteCloudData, runBackup, runRestore } from '../../src/store/backup/sagas';
import {
  automaticBackupToggled,
  selectBackupConflict,
  selectBackupFailure,
  selectBackupOperation,
  selectIsAutomaticBackupOn,
} from '../../src/store/backup/slice';
import { appendMessage } from '../../src/store/conversations/sessionSagas';
import { messageResolved, selectMessages } from '../../src/store/conversations/sessionSlice';
import {
  conversationDeleted,
  conversationDeletionUndone,
  conversationRenamed,
} from '../../src/store/conversations/slice';
import { selectSettings, settingsChanged } from '../../src/store/settings/slice';
import { waitUntil } from '../support/testApp';
import {
  addMessages,
  createLongTexts,
  deleteConversation,
  failRequests,
  interceptRequests,
  listUploads,
  readHistory,
  setUpCloud,
} from './harness';

const cloud = setUpCloud();
const { backUpPhone } = cloud;
let email, app;

beforeEach(async () => {
  email = await cloud.createPremiumEmail();
  app = await cloud.startManualPhone(email);
});

const restoreOnNewPhone = () => cloud.restoreOnNewPhone(email);

function waitForUploadCount(phone, uploadCount) {
  return waitUntil(() => listUploads(phone).length === uploadCount && !phone.select(selectBackupOperation));
}

test('uploads only what changed, also after a restart', async () => {
  const id = await addMessages(app, null, 'One', 'Two');
  await addMessages(app, null, 'Other');
  await backUpPhone(app);
  app = await cloud.restartPhone(app);
  await backUpPhone(app);
  await addMessages(app, id, 'Three');
  await backUpPhone(app);
  await app.dispatch(messageResolved({ id: app.select(selectMessages)[0].id, resolution: 'undone' }));
  await backUpPhone(app);
  expect(listUploads(app)).toMatchObject([
    [],
    [{ collection: 'conversations', id }, { content: expect.stringContaining('Three') }],
    [{ collection: 'conversations', id }, { content: expect.stringContaining('undone') }],
  ]);
});

test('an invalid record is left out, so that the backup still restores', async () => {
  await app.dispatch(settingsChanged({ theme: 'dark' }));
  await backUpPhone(app);
  await app.dispatch(settingsChanged({ theme: 'invalid' }));
  await addMessages(app, null, 'One');
  await app.runSaga(appendMessage, { role: 'invalid', source: 'offline', text: 'Two' });
  await backUpPhone(app);
  const newPhone = await restoreOnNewPhone();
  expect(newPhone.select(selectSettings).theme).toBe('dark');
  expect(await readHistory(newPhone)).toEqual({ One: ['One'] });
});

test('a change made during an upload is in the next backup', async () => {
  const id = await addMessages(app, null, 'One');
  interceptRequests(app, /^PUT/, count => count === 1 && addMessages(app, id, 'Two'));
  await backUpPhone(app);
  await backUpPhone(app);
  expect(await readHistory(await restoreOnNewPhone())).toEqual({ One: ['One', 'Two'] });
});

test('an interrupted backup keeps lastBackupAt, and the next one completes it', async () => {
  await backUpPhone(app);
  const { lastBackupAt } = app.select(selectAccount);
  await addMessages(app, null, ...createLongTexts());
  failRequests(app, /^PUT/, count => count === 2);
  expect(await backUpPhone(app)).toBe('failed');
  await app.runSaga(refreshAccount);
  expect(app.select(selectAccount).lastBackupAt).toBe(lastBackupAt);

  expect(await backUpPhone(app)).toBe('completed');
  expect(app.select(selectAccount).lastBackupAt).toBeGreaterThan(lastBackupAt);
  expect(await readHistory(await restoreOnNewPhone())).toEqual(await readHistory(app));
});

test.each([
  [1_000, 3],
  [20_000, 5],
])('with requests of %d ms, 1,700,000 three-byte characters take %d batches', async (durationMs, expectedCount) => {
  await backUpPhone(app);
  await addMessages(app, null, ...Array(85).fill('€'.repeat(20_000)));
  interceptRequests(app, /^PUT/, () => app.phone.clock.advanceBy(durationMs));
  expect(await backUpPhone(app)).toBe('completed');
  expect(listUploads(app).slice(1)).toHaveLength(expectedCount);
});

test('a deleted conversation leaves no text in the cloud and stays deleted on every phone', async () => {
  const id = await addMessages(app, null, 'Secret');
  await addMessages(app, null, 'Kept');
  await backUpPhone(app);
  const tablet = await restoreOnNewPhone();
  await addMessages(tablet, id, 'Secret from the tablet');
  await cloud.advanceTime();

  await deleteConversation(app, id);
  await app.runSaga(runRestore);
  await backUpPhone(app);
  await backUpPhone(tablet);
  await tablet.runSaga(runRestore);

  expect(JSON.stringify(await cloud.downloadRecords(app))).not.toContain('Secret');
  for (const phone of [app, tablet, await restoreOnNewPhone()]) {
    expect(await readHistory(phone)).toEqual({ Kept: ['Kept'] });
    expect([...phone.phone.device.disk.values()].join()).not.toContain('Secret');
  }
});

test('a deletion that is undone after a backup loses no message', async () => {
  const id = await addMessages(app, null, 'One');
  await backUpPhone(app);
  for (const action of [conversationDeleted({ id }), conversationDeletionUndone({ id })]) {
    await app.dispatch(action);
    await backUpPhone(app);
  }
  expect(await readHistory(await restoreOnNewPhone())).toEqual({ One: ['One'] });
});

test.each([10, -10])('a clock that is wrong by %d years freezes no record', async yearCount => {
  const id = await addMessages(app, null, 'One');
  await backUpPhone(app);
  const tablet = await restoreOnNewPhone();

  async function expectRenameToWin(editor, title) {
    await editor.dispatch(conversationRenamed({ id, title }));
    await backUpPhone(editor);
    for (const phone of [app, tablet]) {
      await phone.runSaga(runRestore);
      expect(Object.keys(await readHistory(phone))).toEqual([title]);
    }
  }

  app.phone.clock.advanceBy(yearCount * 365 * millisecondsInDay);
  await expectRenameToWin(app, 'Wrong clock');
  await expectRenameToWin(tablet, 'Right clock');
  await expectRenameToWin(app, 'Wrong clock again');
  app.phone.clock.advanceBy(-yearCount * 365 * millisecondsInDay);
  await expectRenameToWin(app, 'Corrected clock');
});

test("a new phone's defaults never overwrite the backup", async () => {
  await app.dispatch(settingsChanged({ theme: 'dark' }));
  await backUpPhone(app);
  const newPhone = await cloud.startPhone();
  newPhone.phone.apps.uninstallPackage('org.example.chess');
  await cloud.signIn(newPhone, email);
  expect(await backUpPhone(newPhone)).toBe('conflict');
  expect(newPhone.select(selectBackupConflict)).toBe('existingBackup');
  expect(listUploads(newPhone)).toEqual([]);

  await newPhone.runSaga(runBackup, 'agreed');
  expect(
    new Set(
      listUploads(newPhone)
        .flat()
        .map(record => record.collection),
    ),
  ).toEqual(new Set(['appList']));
  expect(JSON.stringify(await cloud.downloadRecords(app))).toContain('Chess');
  expect((await restoreOnNewPhone()).select(selectSettings).theme).toBe('dark');
});

test("one account's data is uploaded to another only with agreement", async () => {
  await addMessages(app, null, 'First account');
  await backUpPhone(app);
  await app.runSaga(endSession, 'signOut');
  await app.dispatch(automaticBackupToggled(true));
  email = await cloud.createPremiumEmail();
  await cloud.signIn(app, email);
  expect(await backUpPhone(app)).toBe('conflict');
  expect(app.select(selectBackupConflict)).toBe('otherAccount');
  expect(await cloud.downloadRecords(app)).toEqual([]);

  await app.runSaga(runBackup, 'agreed');
  expect(await readHistory(await restoreOnNewPhone())).toEqual({ 'First account': ['First account'] });
});

test('automatic backup collects changes, waits for a connection, and sends nothing when nothing changed', async () => {
  await app.dispatch(automaticBackupToggled(true));
  await waitForUploadCount(app, 1);
  app.phone.network.isOnline.set(false);
  await addMessages(app, null, 'One', 'Two');
  await cloud.advanceTime(BACKUP_DELAY_MS);
  expect(app.select(selectBackupFailure)).toBeNull();
  app.phone.network.isOnline.set(true);
  await waitForUploadCount(app, 2);
  expect(listUploads(app)[1]).toHaveLength(3);

  app = await cloud.restartPhone(app);
  await cloud.advanceTime(ACCOUNT_STARTUP_DELAY_MS);
  await cloud.advanceTime(BACKUP_DELAY_MS);
  expect(app.listCalls('network.fetch').map(call => call.url)).toEqual([`${cloud.url}/account`]);
});

test('a failed automatic backup is retried with growing delays', async () => {
  let attemptCount = 0;
  failRequests(app, /backup\/status/, count => (attemptCount = count) <= 3);
  await app.dispatch(automaticBackupToggled(true));
  for (const [index, delayMs] of [5_000, 10_000, 20_000].entries()) {
    await cloud.advanceTime(0.7 * delayMs);
    expect(attemptCount).toBe(index + 1);
    await cloud.advanceTime(0.3 * delayMs);
  }
  await waitForUploadCount(app, 1);
  expect(app.select(selectBackupFailure)).toBeNull();
});

test('after deleting cloud data, automatic backup stays off on every phone until it is turned on', async () => {
  await addMessages(app, null, 'One');
  await app.dispatch(automaticBackupToggled(true));
  await waitForUploadCount(app, 2);
  const tablet = await restoreOnNewPhone();
  await tablet.dispatch(automaticBackupToggled(true));
  await backUpPhone(tablet);

  await app.runSaga(deleteCloudData);
  const phones = [app, tablet, await cloud.signIn(await cloud.startPhone(), email)];
  for (const phone of phones) await addMessages(phone, null, 'Two');
  await cloud.advanceTime(BACKUP_DELAY_MS);
  await waitUntil(() =>
    phones.every(phone => !phone.select(selectIsAutomaticBackupOn) && !phone.select(selectBackupOperation)),
  );
  expect(await cloud.downloadRecords(app)).toEqual([]);

  await app.dispatch(automaticBackupToggled(true));
  await waitForUploadCount(app, 4);
  expect(await readHistory(await restoreOnNewPhone())).toEqual({ One: ['One'], Two: ['Two'] });
});
