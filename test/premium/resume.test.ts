import { ACCOUNT_STARTUP_DELAY_MS } from '../../src/store/account';
import { endSession } from '../../src/store/account/sagas';
import { MESSAGE_LEDGER, readLedger, writeLedger } from '../../src/store/backup/ledger';
import { FINGERPRINT_PAGE_LENGTH, getMessageFingerprint } from '../../src/store/backup/messageLedger';
import { deleteCloudData, runRestore } from '../../src/store/backup/sagas';
import { CHECKPOINT_LIFETIME_MS } from '../../src/store/backup/staging';
import { getMessageRepository } from '../../src/store/conversations/messageRepository';
import {
  addMessages,
  createLongTexts,
  failRequests,
  failWrites,
  listUploads,
  readHistory,
  setUpCloud,
} from './harness';

const cloud = setUpCloud();
let oldPhone, newPhone;

beforeEach(async () => {
  const email = await cloud.createPremiumEmail();
  [oldPhone, newPhone] = [await cloud.startManualPhone(email), await cloud.startManualPhone(email)];
  await cloud.backUpPhone(oldPhone);
});

const listUploadedMessageIds = phone =>
  listUploads(phone).flatMap(records =>
    records.filter(({ collection }) => collection.startsWith('messages/')).map(({ id }) => id),
  );

describe('a conversation that is longer than a ledger page', () => {
  let conversationId, messages;

  beforeEach(async () => {
    conversationId = await addMessages(oldPhone, null, 'Long');
    const { readMessages, insertMessages } = getMessageRepository(oldPhone.phone);
    const [first] = await readMessages(conversationId);
    const addedMessages = Array.from({ length: FINGERPRINT_PAGE_LENGTH + 50 }, (_, index) => ({
      ...first,
      id: `m${index}`,
      text: `${index}`,
      createdAt: first.createdAt - index - 1,
    }));
    await insertMessages([[conversationId, addedMessages]]);
    messages = [first, ...addedMessages];
  });

  async function expectOnlyNewMessageUploaded(phone) {
    const restartedPhone = await cloud.restartPhone(phone);
    await addMessages(restartedPhone, conversationId, 'One more');
    expect(await cloud.backUpPhone(restartedPhone)).toBe('completed');
    expect(listUploadedMessageIds(restartedPhone)).toHaveLength(1);
  }

  test('resumes its upload after a restart, sends each message once, and restores', async () => {
    failRequests(oldPhone, /^PUT/, count => count === 2);
    expect(await cloud.backUpPhone(oldPhone)).toBe('failed');
    const firstIds = listUploadedMessageIds(oldPhone);
    expect(firstIds).not.toEqual([]);
    oldPhone = await cloud.restartPhone(oldPhone);
    expect(await cloud.backUpPhone(oldPhone)).toBe('completed');
    expect([...firstIds, ...listUploadedMessageIds(oldPhone)]).toEqual(messages.map(({ id }) => id));

    await newPhone.runSaga(runRestore);
    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
    for (const phone of [oldPhone, newPhone]) {
      const keys = await phone.phone.storage.listKeys(MESSAGE_LEDGER.partition);
      const pages = await phone.runSaga(readLedger, MESSAGE_LEDGER, keys);
      expect([...pages.values()].map(page => page.length)).toEqual([FINGERPRINT_PAGE_LENGTH, 51]);
      await expectOnlyNewMessageUploaded(phone);
    }
  });

  test('uses the single ledger entry that release 1.0.0 wrote', async () => {
    await oldPhone.runSaga(writeLedger, MESSAGE_LEDGER, [[conversationId, messages.map(getMessageFingerprint)]]);
    await expectOnlyNewMessageUploaded(oldPhone);
  });
});

describe('an interrupted restore', () => {
  const listStagedKeys = () => newPhone.phone.storage.listKeys('restoreStaging');
  const listDownloadUrls = () =>
    newPhone
      .listCalls('network.fetch')
      .filter(({ method, url }) => method === 'GET' && /\/backup($|\?)/.test(url))
      .map(({ url }) => url);

  async function restartNewPhone() {
    newPhone = await cloud.restartPhone(newPhone);
    await cloud.advanceTime(ACCOUNT_STARTUP_DELAY_MS);
  }

  beforeEach(async () => {
    await addMessages(oldPhone, null, ...createLongTexts());
    await cloud.backUpPhone(oldPhone);
    failRequests(newPhone, /cursor=/, count => count === 1);
    await newPhone.runSaga(runRestore);
  });

  test('has changed nothing, and continues at its next page after a restart', async () => {
    await restartNewPhone();
    expect(await readHistory(newPhone)).toEqual({});
    expect(await cloud.backUpPhone(newPhone)).toBe('conflict');
    expect(await newPhone.runSaga(runRestore)).toBe('completed');
    expect(listDownloadUrls()).toEqual([expect.stringContaining('cursor=')]);
    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
    expect(await listStagedKeys()).toEqual([]);
  });

  test('starts again if the backup has changed', async () => {
    await addMessages(oldPhone, null, 'Added in between');
    await cloud.backUpPhone(oldPhone);
    await newPhone.runSaga(runRestore);
    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
  });

  test('applies only its remaining chunks, and no message twice', async () => {
    failWrites(newPhone, 'backupMessageLedger', count => count > 1);
    expect(await newPhone.runSaga(runRestore)).toBe('failed');
    expect((await listStagedKeys()).filter(key => key.includes('/'))).toEqual(['messages/1', 'messages/2']);
    await restartNewPhone();
    expect(await readHistory(newPhone)).toEqual(await readHistory(oldPhone));
  });

  test.each([
    ['signing out', () => newPhone.runSaga(endSession, 'signOut')],
    ['deleting the cloud data', () => newPhone.runSaga(deleteCloudData)],
    ['its expiry', () => cloud.advanceTime(CHECKPOINT_LIFETIME_MS).then(restartNewPhone)],
  ])('is erased after %s', async (_description, runAction) => {
    expect(await listStagedKeys()).toContain('checkpoint');
    await runAction();
    await cloud.advanceTime();
    expect(await listStagedKeys()).toEqual([]);
  });
});
