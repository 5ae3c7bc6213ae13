import { endSession } from '../../src/store/account/sagas';
import {
  addMessages,
  createLongTexts,
  deleteConversation,
  interceptRequests,
  readHistory,
  setUpCloud,
} from './harness';

const cloud = setUpCloud();
let email, phone, conversationId;

beforeEach(async () => {
  email = await cloud.createPremiumEmail();
  phone = await cloud.startManualPhone(email);
  await addMessages(phone, null, 'First');
  await cloud.backUpPhone(phone);
  conversationId = await addMessages(phone, null, ...createLongTexts());
  await cloud.advanceTime();
});

/** Runs `runAction` between the two batches of the long conversation, and then a second backup. */
async function interruptBackup(runAction) {
  let completion;
  interceptRequests(phone, /^PUT/, requestCount => requestCount === 2 && (completion = runAction()));
  await cloud.backUpPhone(phone);
  expect(completion).toBeDefined();
  await completion;
  expect(await cloud.backUpPhone(phone)).toBe('completed');
}

test.each([
  ['a new message', () => addMessages(phone, conversationId, 'Added')],
  ['signing out and in', () => phone.runSaga(endSession, 'signOut').then(() => cloud.signIn(phone, email))],
])('%s between the batches of a conversation loses no message', async (_description, runAction) => {
  await interruptBackup(runAction);
  expect(await readHistory(await cloud.restoreOnNewPhone(email))).toEqual(await readHistory(phone));
});

test('a conversation that is deleted between its batches leaves no text in the backup', async () => {
  await interruptBackup(() => deleteConversation(phone, conversationId));
  expect(JSON.stringify(await cloud.downloadRecords(phone))).not.toContain('xxxxx');
  expect(await readHistory(await cloud.restoreOnNewPhone(email))).toEqual({ First: ['First'] });
});
