import { startBackend } from '../../../dev/backend/startBackend';
import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { screenLockRequested } from '../../store/screenAccess';
import { settingsChanged } from '../../store/settings/slice';
import { selectToast } from '../../store/toasts/slice';

const SCREEN_TEXT = 'Zeppelins return';

let backend;
let app;

function openAssistantOverApp() {
  app.phone.windows.openExternalScreen({ title: SCREEN_TEXT });
  app.phone.screenAccess.openAssistWindow();
}

function serializeState() {
  return JSON.stringify(app.runtime.store.getState());
}

beforeAll(async () => {
  backend = await startBackend({ databaseUrl: null });
});
beforeEach(async () => {
  app = await startTestApp({ backendUrl: backend.url });
  app.phone.permissions.setStatus('accessibility', 'granted');
});
afterAll(() => backend.stop());

describe('global actions', () => {
  it.each([
    ['go back', 'back'],
    ['show recent apps', 'recents'],
    ['take a screenshot', 'screenshot'],
    ['lock the screen', 'lock'],
  ])('"%s" needs the service', async (text, action) => {
    expect((await app.submitText(text)).kind).toBe('done');
    app.phone.permissions.setStatus('accessibility', 'denied');
    expect((await app.submitText(text)).actions[0].command.slots.route.name).toBe('AccessibilityDisclosure');
    expect(app.listCalls('screenAccess.performGlobalAction')).toEqual([action]);
  });

  it('locks on request, or shows a hint without the service', async () => {
    await app.dispatch(screenLockRequested());
    expect(app.select(selectToast)).toBeNull();
    app.phone.permissions.setStatus('accessibility', 'denied');
    await app.dispatch(screenLockRequested());
    expect(app.select(selectToast).text).toContain('turn on Nimbo’s accessibility service');
    expect(app.listCalls('screenAccess.performGlobalAction')).toEqual(['lock']);
  });
});

describe('screen reading', () => {
  it.each(['read the screen', 'summarize the screen'])(
    'refuses "%s" and captures nothing while readScreen is off',
    async text => {
      openAssistantOverApp();
      expect((await app.submitText(text)).text).toContain('Settings › Appearance › Gestures');
      expect([...app.listCalls('screenAccess.captureScreen'), ...app.listCalls('network.fetch')]).toEqual([]);
    },
  );

  it.each([
    ['10 minutes after the capture', () => app.phone.clock.advanceBy(60_000)],
    [
      'on service stop',
      () => ['denied', 'granted'].forEach(status => app.phone.permissions.setStatus('accessibility', status)),
    ],
    [
      'when readScreen is turned off',
      () => [false, true].forEach(readScreen => app.runtime.store.dispatch(settingsChanged({ readScreen }))),
    ],
  ])('drops the snapshot and its cards %s', async (_description, dropSnapshot) => {
    await app.dispatch(settingsChanged({ readScreen: true }));
    openAssistantOverApp();
    app.phone.clock.advanceBy(9 * 60_000);
    expect((await app.submitText('read the screen')).text).toBe(SCREEN_TEXT);
    expect(JSON.stringify(app.listCalls('network.fetch'))).not.toContain(SCREEN_TEXT);
    await app.submitText('say that again');
    const summary = await app.submitText('summarize the screen');
    expect(summary.cloud).toBeDefined();

    dropSnapshot();
    await flushPromises();
    expect(serializeState()).not.toContain(SCREEN_TEXT);
    expect(serializeState()).not.toContain(JSON.stringify(summary.text));
    expect((await app.submitText('summarize the screen')).title).toBe('No screen captured');
  });

  it('discards a summary whose snapshot was dropped during the request', async () => {
    await app.dispatch(settingsChanged({ readScreen: true }));
    openAssistantOverApp();
    const { fetch } = app.phone.network;
    app.phone.network.fetch = (url, init) => {
      app.runtime.store.dispatch(settingsChanged({ readScreen: false }));
      return fetch(url, init);
    };
    expect((await app.submitText('summarize the screen')).title).toBe('Screen reading is off');
  });
});
