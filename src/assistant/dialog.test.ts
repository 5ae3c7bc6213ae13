import { flushPromises, startTestApp, TEST_NOW, waitUntil } from '../../test/support/testApp';
import { selectMessages, selectPrivateResult } from '../store/conversations/sessionSlice';
import { presentReply } from './dialog';
import { assistantOpened, promptAnswered, promptEdited, selectPrompt } from './slice';

const LAUNCH_CALL = 'apps.launchApp';

function createOption(label) {
  return { label, command: { intent: 'app.open', slots: { query: label } } };
}

async function startWithResult(result) {
  const app = await startTestApp();
  await app.runSaga(presentReply, 'app.open', result);
  return app;
}

function startWithConfirmation(overrides = {}) {
  return startWithResult({
    kind: 'confirmation',
    text: 'Open it?',
    confirmLabel: 'Open',
    options: [createOption('Maps')],
    ...overrides,
  });
}

describe('a confirmation', () => {
  it('runs once on "yes"', async () => {
    const app = await startWithConfirmation();
    await app.submitText('yes');
    await app.submitText('yes');
    expect(app.listCalls(LAUNCH_CALL)).toEqual([expect.stringContaining('maps')]);
  });

  it.each([
    ['"no"', app => app.submitText('no')],
    ['another request', app => app.submitText('2 plus 2')],
    ['3 minutes', app => app.phone.clock.advanceBy(180_000)],
    ['reopening the assistant', app => app.dispatch(assistantOpened())],
  ])('is not accepted by a "yes" after %s', async (_description, invalidatePrompt) => {
    const app = await startWithConfirmation();
    await invalidatePrompt(app);
    expect((await app.submitText('yes')).text).toContain('nothing waiting');
    expect(app.listCalls(LAUNCH_CALL)).toEqual([]);
  });

  it.each(['yes no wait', 'yeah hang on a sec'])('is asked again after the unclear answer "%s"', async text => {
    const app = await startWithConfirmation();
    expect((await app.submitText(text)).kind).toBe('confirmation');
    expect(app.listCalls(LAUNCH_CALL)).toEqual([]);
  });

  it('asks again after an option is selected by voice', async () => {
    const app = await startWithConfirmation({ options: [createOption('Maps'), createOption('Music')] });
    expect((await app.submitText('the second one')).options).toEqual([createOption('Music')]);
    expect(app.listCalls(LAUNCH_CALL)).toEqual([]);
    await app.submitText('yes');
    expect(app.listCalls(LAUNCH_CALL)).toEqual([expect.stringContaining('music')]);
  });

  it('uses the edited text, and runs once and replies on a double tap', async () => {
    const app = await startWithConfirmation({ editableSlot: { slotName: 'query', label: 'App', text: 'Maps' } });
    await app.dispatch(promptEdited({ editedText: 'Photos' }));
    const answer = promptAnswered({ messageId: app.select(selectPrompt).messageId, isConfirmed: true });
    await Promise.all([app.dispatch(answer), app.dispatch(answer)]);
    expect(app.listCalls(LAUNCH_CALL)).toEqual([expect.stringContaining('photos')]);
    expect(app.select(selectMessages).map(({ result }) => result.kind)).toEqual(['confirmation', 'done']);
  });
});

describe('dialog', () => {
  it('runs the second of two joined commands after the first one’s choice', async () => {
    const app = await startTestApp();
    expect((await app.submitText('open the budget and flip a coin')).kind).toBe('choice');
    await app.submitText('the 2026 one');
    expect(app.select(selectMessages).slice(-2)).toMatchObject([
      { text: expect.stringContaining('2026') },
      { intent: 'random.generate' },
    ]);
  });

  it('resumes a command when its permission is granted', async () => {
    const app = await startTestApp();
    app.phone.permissions.setStatus('files', 'denied');
    expect((await app.submitText('open the file budget 2026')).title).toBe('File access');
    app.phone.permissions.setStatus('files', 'granted');
    await waitUntil(() => app.select(selectMessages).length === 3);
    expect(app.select(selectMessages).at(-1).result.kind).toBe('done');
  });

  it('undoes an action once', async () => {
    const app = await startWithResult({ kind: 'done', text: 'Done.', undoCommand: createOption('Maps').command });
    await app.submitText('undo');
    expect((await app.submitText('undo')).text).toBe('There’s nothing to undo.');
    expect(app.listCalls(LAUNCH_CALL)).toHaveLength(1);
  });

  it('keeps a private reply and its repetition out of storage, and drops both when they expire', async () => {
    const app = await startWithResult({
      kind: 'answer',
      text: 'privatemarker',
      storedText: 'Read it.',
      expiresAt: TEST_NOW + 1_000,
    });
    expect((await app.submitText('repeat that')).text).toBe('privatemarker');
    await flushPromises();
    expect([...app.phone.device.disk.values()].join()).not.toContain('privatemarker');
    expect(app.select(selectPrivateResult, app.select(selectMessages)[0].id)).toBeDefined();
    app.phone.clock.advanceBy(1_000);
    expect(JSON.stringify(app.runtime.store.getState())).not.toContain('privatemarker');
  });
});
