import { createFakePhone } from '../../dev/fakes';
import { writeMessageHistory } from '../../dev/samples/messageHistory';
import { flushPromises, startTestApp, TEST_NOW } from '../../test/support/testApp';
import { assistantOpened } from '../assistant/slice';
import { loadOpenConversation } from '../store/conversations/sessionSagas';
import { selectMessages } from '../store/conversations/sessionSlice';
import { selectConversations } from '../store/conversations/slice';

/** Returns everything that storage delivers in the first minute, which includes the delayed start-up tasks. */
async function captureStartupReads(conversationCount, messageCount) {
  const previousPhone = createFakePhone({ frozenAt: TEST_NOW });
  await writeMessageHistory(previousPhone, conversationCount, messageCount);
  let readSpies;
  const app = await startTestApp({
    disk: previousPhone.device.disk,
    preparePhone: ({ storage }) => (readSpies = ['listKeys', 'getItems'].map(name => jest.spyOn(storage, name))),
  });
  app.phone.clock.setNow(TEST_NOW + 60_000);
  await flushPromises();
  return { app, reads: await Promise.all(readSpies.flatMap(spy => spy.mock.results.map(({ value }) => value))) };
}

test.each([
  [1_000, 50],
  [1, 50_000],
])('start-up reads the same data with %i conversations of %i messages as with none', async (...counts) => {
  const { reads: expectedReads } = await captureStartupReads(0, 0);
  const { app, reads } = await captureStartupReads(...counts);
  expect(reads).not.toEqual([]);
  expect(reads).toEqual(expectedReads);

  await app.dispatch(assistantOpened());
  expect(app.select(selectConversations).length).toBe(counts[0]);
  await app.runSaga(loadOpenConversation);
  expect(app.select(selectMessages).length).toBe(counts[1]);
});
