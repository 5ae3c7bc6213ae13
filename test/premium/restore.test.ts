import { createInstalledApp } from '../../dev/fakes/apps';
import { getSampleAppId } from '../../dev/samples/apps';
import { applySetup } from '../../dev/samples/setup';
import { ACCOUNT_STARTUP_DELAY_MS } from '../../src/store/account';
import { selectMissingApps } from '../../src/store/backup/appList';
import { listLocalRecords } from '../../src/store/backup/localRecords';
import { runBackup, runRestore } from '../../src/store/backup/sagas';
import {
  operationCancelled,
  selectBackupFailure,
  selectBackupOperation,
  setupChosen,
} from '../../src/store/backup/slice';
import { appendMessage } from '../../src/store/conversations/sessionSagas';
import { selectMessages } from '../../src/store/conversations/sessionSlice';
import { conversationRenamed } from '../../src/store/conversations/slice';
import { itemsAdded, selectHomeItems } from '../../src/store/layout/slice';
import { factsDeleted, factsSaved, selectFacts } from '../../src/store/memory/slice';
import { selectSettings, settingsChanged } from '../../src/store/settings/slice';
import { ApiClient, buildRecord } from '../server/apiClient';
import { waitUntil } from '../support/testApp';
import {
  addMessages,
  createLongTexts,
  failRequests,
  failWrites,
  interceptRequests,
  listUploads,
  readHistory,
  setUpCloud,
} from './harness';

const cloud = setUpCloud();
const { backUpPhone } = cloud;
let oldPhone, newPhone;

beforeEach(async () => {
  const email = await cloud.createPremiumEmail();
  [oldPhone, newPhone] = [await cloud.startManualPhone(email), await cloud.startManualPhone(email)];
  await oldPhone.dispatch(settingsChanged({ theme: 'dark' }));
});

const listMissingLabels = phone => phone.select(selectMissingApps).map(app => app.label);

test('restores any text and the settings, with progress, and uploads none of it again', async () => {
  await addMessages(oldPhone, null, 'Hola 👩‍👩‍👧', 'a\0b', 'cut \ud83d', '__proto__', ...createLongTexts());
  await backUpPhone(oldPhone);
  const operations = new Set();
  newPhone.runtime.store.subscribe(() => operations.add(newPhone.select(selectBackupOperation)));
  expect(await newPhone.runSaga(runRestore)).toBe('completed');
  const partialPhases = [...operations].filter(item => item?.progress > 0 && item.progress < 1).map(item => item.phase);
  expect(new Set(partialPhases)).toEqual(new Set(['download', 'apply']));

  newPhone = await cloud.restartPhone(newPhone);
  expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
  expect(newPhone.select(selectSettings)).toEqual(oldPhone.select(selectSettings));
  await backUpPhone(newPhone);
  expect(listUploads(newPhone)).toEqual([[]]);
});

test('restores every backed-up record of a phone in everyday use, and no private result', async () => {
  await oldPhone.runSaga(applySetup, oldPhone.phone, 'sample');
  const item = {
    id: 'chess',
    type: 'app',
    label: 'Chess',
    config: {},
    ref: getSampleAppId('org.example.chess', 'personal'),
  };
  await oldPhone.dispatch(itemsAdded([{ ...item, page: 0, x: 1, y: 2, w: 1, h: 1 }]));
  const privateResult = { result: { kind: 'answer', text: 'Laura says: bring the cake' } };
  await oldPhone.runSaga(
    appendMessage,
    { role: 'assistant', source: 'offline', text: 'I read a message.' },
    privateResult,
  );
  await backUpPhone(oldPhone);
  newPhone.phone.apps.uninstallPackage('org.example.chess');
  await newPhone.runSaga(runRestore);
  newPhone = await cloud.restartPhone(newPhone);

  const readRecords = async phone =>
    new Map(
      (await phone.runSaga(listLocalRecords)).map(({ collection, id, data }) => [
        `${collection}/${id}`,
        { ...data, updatedAt: 0 },
      ]),
    );
  expect(await readRecords(newPhone)).toEqual(await readRecords(oldPhone));
  expect(newPhone.select(selectHomeItems)).toContainEqual(expect.objectContaining(item));
  expect(newPhone.select(selectFacts)).toContainEqual(expect.objectContaining({ key: 'sister' }));
  expect(JSON.stringify(await cloud.downloadRecords(oldPhone))).not.toContain('bring the cake');
});

test('restores the records that release 1.0.0 uploads', async () => {
  const conversation =
    '{"id":"c","title":"Hi","preview":"Hi","pinned":false,"createdAt":1,"lastMessageAt":1,"updatedAt":1}';
  const message =
    '{"id":"m","conversationId":"c","role":"user","text":"Hi","source":"offline","createdAt":1,"updatedAt":1}';
  await new ApiClient(cloud.url, await oldPhone.phone.tokenStore.getToken()).uploadRecords([
    buildRecord('c', 1, `{"version":1,"data":${conversation}}`, 'conversations'),
    buildRecord('m', 1, `{"version":1,"data":[${message}]}`, 'messages/c'),
    buildRecord('deleted', 1, null, 'conversations'),
    buildRecord('', 1, null, 'messages/deleted'),
  ]);
  expect(await newPhone.runSaga(runRestore)).toBe('completed');
  expect(await readHistory(newPhone)).toEqual({ Hi: ['Hi'] });
});

test('a forgotten fact is erased from the backup and from the other phone', async () => {
  const fact = { id: 'fact', key: 'locker code', value: 'blue-falcon' };
  for (const action of [factsSaved([fact]), factsDeleted([fact])]) {
    await oldPhone.dispatch(action);
    await backUpPhone(oldPhone);
    await newPhone.runSaga(runRestore);
    const storedText = JSON.stringify([await cloud.downloadRecords(oldPhone), [...newPhone.phone.device.disk]]);
    expect(storedText.includes(fact.value)).toBe(factsSaved.match(action));
    expect(newPhone.select(selectFacts)).toHaveLength(factsSaved.match(action) ? 1 : 0);
  }
});

test('keeps newer local records, and combines the messages that two phones added', async () => {
  const id = await addMessages(oldPhone, null, 'One');
  await backUpPhone(oldPhone);
  await newPhone.runSaga(runRestore);
  await newPhone.dispatch(settingsChanged({ theme: 'light' }));
  await addMessages(newPhone, id, 'Two');
  await cloud.advanceTime();
  await addMessages(oldPhone, id, 'Three');
  await oldPhone.dispatch(conversationRenamed({ id, title: 'Numbers' }));
  await backUpPhone(oldPhone);

  await newPhone.runSaga(runRestore);
  expect(newPhone.select(selectSettings).theme).toBe('light');
  expect(newPhone.select(selectMessages).map(message => message.text)).toEqual(['One', 'Two', 'Three']);
  await backUpPhone(newPhone);
  await oldPhone.runSaga(runRestore);
  expect(await readHistory(oldPhone)).toEqual({ Numbers: ['One', 'Two', 'Three'] });
});

test.each([
  ['backup', 'dark'],
  ['phone', 'light'],
])('asks when a new phone has newer settings: choosing the %s gives theme %s', async (choice, expectedTheme) => {
  await backUpPhone(oldPhone);
  await newPhone.dispatch(settingsChanged({ theme: 'light' }));
  const restore = newPhone.runSaga(runRestore);
  await waitUntil(() => newPhone.select(selectBackupOperation)?.phase === 'setupChoice');
  await newPhone.dispatch(setupChosen(choice));
  expect(await restore).toBe('completed');
  expect(newPhone.select(selectSettings).theme).toBe(expectedTheme);
});

test('lists missing apps until they are installed, and not those that were uninstalled', async () => {
  await backUpPhone(oldPhone);
  oldPhone.phone.apps.uninstallPackage('org.example.news');
  await cloud.advanceTime();
  expect(listMissingLabels(oldPhone)).toEqual([]);
  await backUpPhone(oldPhone);
  ['news', 'chess', 'bank'].forEach(name => newPhone.phone.apps.uninstallPackage(`org.example.${name}`));
  await newPhone.runSaga(runRestore);
  await backUpPhone(newPhone);
  expect(listMissingLabels(newPhone)).toEqual(['Bank', 'Chess']);

  const { installedApps } = newPhone.phone.apps;
  installedApps.set([...installedApps.get(), createInstalledApp('org.example.chess', 'Chess')]);
  await cloud.advanceTime();
  expect(listMissingLabels(newPhone)).toEqual(['Bank']);
});

describe('is all or nothing', () => {
  beforeEach(async () => {
    await addMessages(oldPhone, null, ...createLongTexts());
    await backUpPhone(oldPhone);
  });

  async function uploadRecord(content, collection) {
    const client = new ApiClient(cloud.url, await oldPhone.phone.tokenStore.getToken());
    await client.uploadRecords([buildRecord('a', 1, content, collection)]);
  }

  test.each([
    ['the connection is lost', () => failRequests(newPhone, /cursor=/), 'restoreFailed', true],
    [
      'the user cancels',
      () => interceptRequests(newPhone, /cursor=/, () => newPhone.dispatch(operationCancelled())),
      null,
    ],
    ['storage is full', () => failWrites(newPhone, 'restoreStaging'), 'restoreFailed'],
    ['a record is invalid', () => uploadRecord('{"version":1,"data":[{}]}', 'messages/z'), 'restoreUnreadable'],
    ['a record is too new', () => uploadRecord('{"version":99,"data":[]}', 'messages/z'), 'restoreUnreadable'],
  ])('nothing changes when %s', async (_description, injectFault, expectedFailure, keepsDownload = false) => {
    await injectFault();
    await newPhone.runSaga(runRestore);
    expect(newPhone.select(selectBackupFailure)).toBe(expectedFailure);
    expect(await readHistory(newPhone)).toEqual({});
    expect(newPhone.select(selectSettings).theme).toBe('system');
    expect((await newPhone.phone.storage.listKeys('restoreStaging')).length > 0).toBe(keepsDownload);
    expect(await newPhone.runSaga(runBackup, 'manual')).toBe('conflict');
  });

  test('a restore that is interrupted while it is applied completes at the next start, offline', async () => {
    failWrites(newPhone, 'messages');
    await newPhone.runSaga(runRestore);
    expect(newPhone.select(selectBackupFailure)).toBe('restoreUnfinished');
    newPhone.phone.network.isOnline.set(false);
    newPhone = await cloud.restartPhone(newPhone);
    await cloud.advanceTime(ACCOUNT_STARTUP_DELAY_MS);
    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
  });

  test('a collection from a later version of the app is ignored', async () => {
    await uploadRecord('unknown format', 'laterFeature');
    expect(await newPhone.runSaga(runRestore)).toBe('completed');
  });
});
