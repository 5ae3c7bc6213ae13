import fc from 'fast-check';
import { createFakePhone } from '../../../dev/fakes';
import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { loadPersisted } from '../persistence/sagas';
import { selectToast, toastDismissed } from '../toasts/slice';
import { getMessageRepository } from './messageRepository';
import { searchMessages } from './sagas';
import { loadOpenConversation } from './sessionSagas';
import { conversationOpened, selectMessages, selectOpenConversationId } from './sessionSlice';
import {
  conversationDeleted,
  conversationPinned,
  conversationRenamed,
  conversationsBinding,
  conversationsRestored,
  conversationsSlice,
  selectConversations,
  selectFirstConversation,
} from './slice';

async function createConversation(app, text) {
  app.phone.clock.advanceBy(100);
  await app.dispatch(conversationOpened(null));
  await app.submitText(text);
  return app.select(selectOpenConversationId);
}

function readDisk(app) {
  return [...app.phone.device.disk.values()].join('\n');
}

describe('conversations', () => {
  it('keeps names, pins and cards across a restart, and continues a calculation', async () => {
    const app = await startTestApp();
    const id = await createConversation(app, '6 times 7');
    await createConversation(app, '1 plus 1');
    await app.dispatch(conversationRenamed({ id, title: '  Rent\nsplit ' }));
    await app.dispatch(conversationPinned({ id, pinned: true }));

    const restartedApp = await app.restartApp();
    await restartedApp.runSaga(loadPersisted, conversationsBinding);
    expect(restartedApp.select(selectConversations).map(({ title }) => title)).toEqual(['Rent split', '1 plus 1']);
    await restartedApp.dispatch(conversationOpened(id));
    expect((await restartedApp.submitText('plus 8')).resolvedSlots.value).toBe(50);
    expect(restartedApp.select(selectMessages)[1].result.body).toBeDefined();
    expect(await restartedApp.listQuarantinedKeys()).toEqual([]);
  });

  it('saves a turn without visiting the other conversations', async () => {
    const firstApp = await startTestApp();
    await createConversation(firstApp, '6 times 7');
    await createConversation(firstApp, '1 plus 1');
    const app = await firstApp.restartApp();
    await app.runSaga(loadPersisted, conversationsBinding);
    await flushPromises();
    const selectRecords = jest.spyOn(conversationsBinding, 'selectRecords');
    await app.submitText('2 plus 2');
    await createConversation(app, '3 plus 3');
    expect(selectRecords).not.toHaveBeenCalled();

    const restartedApp = await app.restartApp();
    await restartedApp.runSaga(loadPersisted, conversationsBinding);
    expect(restartedApp.select(selectConversations)).toHaveLength(3);
    expect(restartedApp.select(selectConversations)).toEqual(app.select(selectConversations));
  });

  it('lists the last version of each conversation after any sequence of edits and restores', () => {
    const step = fc.record({
      kind: fc.constantFrom('restore', 'pin', 'delete'),
      index: fc.nat(5),
      pinned: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 30, size: 'max' }), steps => {
        const expectedById = new Map();
        let state = {};
        for (const { kind, index, pinned } of steps) {
          const conversation = { id: `c${index}`, title: 't', pinned, lastMessageAt: index };
          const createAction = {
            restore: payload => conversationsRestored([payload]),
            pin: conversationPinned,
            delete: conversationDeleted,
          }[kind];
          state = { conversations: conversationsSlice.reducer(state.conversations, createAction(conversation)) };
          if (kind === 'delete') expectedById.delete(conversation.id);
          else if (kind === 'restore' || expectedById.has(conversation.id))
            expectedById.set(conversation.id, conversation);

          const expected = [...expectedById.values()].sort(
            (first, second) => second.pinned - first.pinned || second.lastMessageAt - first.lastMessageAt,
          );
          expect(selectConversations(state)).toMatchObject(expected);
          expect(selectFirstConversation(state)?.id).toBe(expected[0]?.id);
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('restores a deleted conversation on Undo', async () => {
    const app = await startTestApp();
    const id = await createConversation(app, '6 times 7');
    await app.dispatch(conversationDeleted({ id }));
    expect(app.select(selectConversations)).toEqual([]);
    const toast = app.select(selectToast);
    await app.dispatch(toast.button.action);
    await app.dispatch(toastDismissed(toast));
    await app.dispatch(conversationOpened(id));
    await app.runSaga(loadOpenConversation);
    expect(app.select(selectMessages)).toHaveLength(2);
  });

  it('erases the text of a deleted conversation when Undo is dismissed, or after a restart', async () => {
    const app = await startTestApp();
    await app.dispatch(conversationDeleted({ id: await createConversation(app, 'who was firstmarker') }));
    await app.dispatch(toastDismissed(app.select(selectToast)));
    expect(readDisk(app)).not.toContain('firstmarker');

    await app.dispatch(conversationDeleted({ id: await createConversation(app, 'who was secondmarker') }));
    const restartedApp = await app.restartApp();
    await restartedApp.runSaga(loadPersisted, conversationsBinding);
    await flushPromises();
    expect(readDisk(restartedApp)).not.toContain('secondmarker');
  });

  it('searches message text without accents or case', async () => {
    const app = await startTestApp();
    const id = await createConversation(app, '1 plus 1');
    await app.submitText('who founded Bogotá');
    await createConversation(app, '2 plus 2');
    const onMatch = jest.fn();
    await app.runSaga(searchMessages, 'BOGOTA', onMatch);
    expect(onMatch.mock.calls).toEqual([[id, 'who founded Bogotá']]);
  });

  it('saves the messages of a full disk once it has room', async () => {
    const app = await startTestApp();
    app.phone.storage.failure.set('write');
    await createConversation(app, '6 times 7');
    await flushPromises();
    app.phone.storage.failure.set('none');
    app.phone.clock.advanceBy(5_000);
    const restartedApp = await app.restartApp();
    await restartedApp.runSaga(loadOpenConversation);
    expect(restartedApp.select(selectMessages).map(({ role }) => role)).toEqual(['user', 'assistant']);
  });

  it('stores the last version of each message after any sequence of saves', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.uniqueArray(fc.nat(60), { maxLength: 40, size: 'max' })), async batches => {
        const disk = new Map();
        const repository = getMessageRepository(createFakePhone({ disk }));
        const expectedMessages = [];
        for (const [updatedAt, indexes] of batches.entries()) {
          const messages = indexes.map(index => ({
            id: `m${index}`,
            conversationId: 'c',
            role: 'user',
            text: 't',
            source: 'offline',
            createdAt: index,
            updatedAt,
          }));
          messages.forEach(message => (expectedMessages[message.createdAt] = message));
          await repository.saveMessages('c', messages);
        }
        expect(await getMessageRepository(createFakePhone({ disk })).readMessages('c')).toEqual(
          expectedMessages.filter(Boolean),
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
