import { createInstalledApp } from '../../../dev/fakes/apps';
import { take } from 'typed-redux-saga';
import { startTestApp, TEST_NOW } from '../../../test/support/testApp';
import { navigationRequested } from '../../store/navigation/routes';
import { handlers } from './handler';
import { resolveFile } from './resolveFile';

const ROOT = '/storage/emulated/0';
const DAY_MS = 86_400_000;

const APPS = [
  ['com.example.camera', 'Camera'],
  ['com.example.clock', 'Reloj'],
  ['com.example.notes', 'Notes'],
  ['com.google.android.apps.maps', 'Maps'],
  ['com.google.android.gm', 'Gmail', 'work'],
  ['com.google.android.gm', 'Gmail'],
  ['com.android.chrome', 'Chrome'],
  ['com.google.android.youtube', 'YouTube'],
  ['com.google.android.apps.youtube.kids', 'YouTube Kids'],
  ['com.instagram.android', 'Instagram'],
  ['com.whatsapp', 'WhatsApp'],
  ['com.whatsapp.w4b', 'WhatsApp Business'],
  ['com.squareup.cash', 'Cash App'],
  ['com.amazon.shopping', 'Amazon Shopping'],
  ['com.amazon.mp3', 'Amazon Music'],
  ['com.example.trips', 'Trip Planner'],
].map(fields => createInstalledApp(...fields));

const FILES = [
  { path: 'Documents/Payroll_2027.xlsx', modifiedAt: TEST_NOW - DAY_MS, size: 48_200 },
  { path: 'Payroll_2026.xlsx', modifiedAt: TEST_NOW - 35 * DAY_MS, size: 41_000 },
  { path: 'Documents/Camera warranty.pdf' },
  { path: 'Documents/Trip to Rome.pdf' },
  { path: 'Download/Hulu receipt.pdf' },
  { path: 'Download/Telegram/flyer.png' },
];

async function startApp(options = {}) {
  const app = await startTestApp({
    ...options,
    preparePhone(phone) {
      phone.apps.installedApps.set(APPS);
      phone.fileSystem.replaceFiles(FILES);
    },
  });
  const routes = [];
  app.runtime.runSaga(function* recordRoutes() {
    while (true) routes.push((yield* take(navigationRequested)).payload);
  });
  return { ...app, routes, runCommand: ({ intent, slots }) => app.runSaga(handlers[intent], slots) };
}

describe.each(['app.open', 'file.open'])('%s', intent => {
  it.each([
    ['the camera', 'Camera'],
    ['la cámara', 'Camera'],
    ['the clock app', 'Reloj'],
    ['the notes app', 'Notes'],
    ['Google Maps', 'Maps'],
    ['la aplicación de mapas', 'Maps'],
    ['my email', 'Gmail'],
    ['g mail', 'Gmail'],
    ['el navegador', 'Chrome'],
    ['you tube', 'YouTube'],
    ['insta', 'Instagram'],
    ["what's app", 'WhatsApp'],
    ['el whats app', 'WhatsApp'],
    ['WhatsApp', 'WhatsApp'],
    ['el guasap', 'WhatsApp'],
    ['my cash app', 'Cash App'],
    ['the planner', 'Trip Planner'],
  ])('opens "%s" as %s without the files permission', async (query, label) => {
    const app = await startApp();
    app.phone.permissions.setStatus('files', 'requestable');
    const result = await app.runCommand({ intent, slots: { query } });
    expect(result).toMatchObject({ kind: 'done', resolvedIntent: 'app.open', text: `Opening ${label}.` });
    expect(app.listCalls('apps.launchApp')).toEqual([APPS.findLast(installed => installed.label === label).id]);
    expect(app.listCalls('permissions.requestPermission')).toEqual([]);
  });

  it.each([
    ['the camera warranty', 'file.open', { name: 'Viewer', params: { path: `${ROOT}/Documents/Camera warranty.pdf` } }],
    ['my notes', 'tool.open', { name: 'Notes' }],
    ['la cámara de Nimbo', 'tool.open', { name: 'Camera' }],
    ['the calculator', 'tool.open', { name: 'Calculator' }],
    ['downloads', 'tool.open', { name: 'Files', params: { directoryPath: `${ROOT}/Download` } }],
    ['mis documentos', 'tool.open', { name: 'Files', params: { directoryPath: `${ROOT}/Documents` } }],
    ['the telegram folder', 'tool.open', { name: 'Files', params: { directoryPath: `${ROOT}/Download/Telegram` } }],
  ])('resolves "%s" to %s', async (query, resolvedIntent, route) => {
    const app = await startApp();
    expect(await app.runCommand({ intent, slots: { query } })).toMatchObject({ kind: 'done', resolvedIntent });
    expect(app.routes).toEqual([route]);
  });

  it('asks for a missing name', async () => {
    const app = await startApp();
    const expected = { kind: 'question', command: { intent }, slotName: 'query' };
    expect(await app.runCommand({ intent, slots: {} })).toMatchObject(expected);
    const query = intent === 'app.open' ? 'an app' : 'a file';
    expect(await app.runCommand({ intent, slots: { query } })).toMatchObject(expected);
  });
});

describe('apps and tools', () => {
  const openApp = (app, query) => app.runCommand({ intent: 'app.open', slots: { query } });

  it('opens the work profile only when it is named', async () => {
    const app = await startApp();
    await openApp(app, 'el correo del trabajo');
    expect(app.listCalls('apps.launchApp')).toEqual([APPS.find(({ profile }) => profile === 'work').id]);
  });

  it('offers equal apps and reports one that was uninstalled meanwhile', async () => {
    const app = await startApp();
    const { options, speech } = await openApp(app, 'amazon');
    expect(speech).toBe('I found two: Amazon Shopping and Amazon Music. Which one?');
    app.phone.apps.uninstallPackage('com.amazon.mp3');
    expect((await app.runCommand(options[0].command)).text).toBe('Opening Amazon Shopping.');
    expect((await app.runCommand(options[1].command)).text).toBe('Amazon Music isn’t available right now.');
  });

  it.each(['the Hulu app', 'Telegram', 'Excel'])(
    'opens no file or directory for "%s", which is not installed',
    async query => {
      const app = await startApp();
      expect((await openApp(app, query)).kind).toBe('error');
      expect(app.routes).toEqual([]);
    },
  );

  it.each(['my Pinterest', 'el banco'])('reports "%s" as a missing app although a file was requested', async query => {
    const result = await (await startApp()).runCommand({ intent: 'file.open', slots: { query } });
    expect(result).toMatchObject({ resolvedIntent: 'app.open', actions: [{ label: 'Find in the store' }] });
  });

  it('offers the store and, without the permission, a file search', async () => {
    const app = await startApp();
    app.phone.permissions.setStatus('files', 'denied');
    const { text, actions } = await openApp(app, 'H&M');
    expect(text).toBe('I couldn’t find “H&M” among your apps.');
    expect(actions.map(action => action.label)).toEqual(['Find in the store', 'Search my files']);
    await app.runCommand(actions[0].command);
    expect(app.listCalls('system.openUrl')).toEqual(['market://search?c=apps&q=H%26M']);
  });

  it('prefers the camera app to the tool by name, and offers the tool', async () => {
    const app = await startApp();
    const result = await app.runCommand({ intent: 'tool.open', slots: { tool: 'camera', query: 'the camera' } });
    expect(result.resolvedIntent).toBe('app.open');
    expect(result.actions[0].command.slots).toEqual({ route: { name: 'Camera' } });
    await app.runCommand({ intent: 'tool.open', slots: { tool: 'scanner' } });
    expect(app.routes).toEqual([{ name: 'Camera', params: { mode: 'document' } }]);
  });
});

describe('files', () => {
  const openFile = (app, query) => app.runCommand({ intent: 'file.open', slots: { query } });

  it('prefers a file to part of an app’s name', async () => {
    expect((await openFile(await startApp(), 'the trip')).resolvedSlots.path).toBe('Documents/Trip to Rome.pdf');
  });

  it('offers close matches and opens the chosen one', async () => {
    const app = await startApp();
    const result = await openFile(app, 'the payroll');
    expect(result).toMatchObject({
      text: 'I found two. Which one?',
      options: [
        { label: 'Payroll_2027.xlsx', detail: 'Documents · Yesterday · 48 KB', highlightRanges: [[0, 7]] },
        { label: 'Payroll_2026.xlsx', detail: 'Storage · Feb 3 · 41 KB' },
      ],
      resolvedSlots: { path: null, candidates: ['Documents/Payroll_2027.xlsx', 'Payroll_2026.xlsx'] },
    });
    expect(app.routes).toEqual([]);
    await app.runCommand(result.options[1].command);
    expect(app.routes).toEqual([{ name: 'Viewer', params: { path: `${ROOT}/Payroll_2026.xlsx` } }]);
  });

  it('suggests a near miss instead of opening it, and says when nothing fits', async () => {
    const app = await startApp({ language: 'es' });
    expect((await openFile(app, 'trip to Oslo')).text).toBe('No encuentro «trip to Oslo». ¿Te refieres a este?');
    expect((await openFile(app, 'la hipoteca')).text).toBe('No encuentro «la hipoteca» en tus archivos.');
    expect(app.routes).toEqual([]);
  });

  it('reports a file that was deleted after it was offered', async () => {
    const app = await startApp();
    const { options } = await openFile(app, 'the payroll');
    await app.phone.fileSystem.removePath(`${ROOT}/Payroll_2026.xlsx`);
    expect((await app.runCommand(options[1].command)).text).toMatch(/^Payroll_2026.xlsx is no longer there/);
    expect(app.routes).toEqual([]);
  });

  it('reports a deleted file that MediaStore still lists, and then forgets it', async () => {
    const app = await startApp();
    jest.spyOn(app.phone.fileSystem, 'exists').mockResolvedValueOnce(false);
    expect((await openFile(app, 'the warranty')).text).toMatch(/no longer there/);
    expect((await openFile(app, 'the warranty')).text).toMatch(/couldn’t find/);
  });

  it('needs the permission, and finds the file once it is granted', async () => {
    const app = await startApp();
    app.phone.permissions.setStatus('files', 'denied');
    await expect(openFile(app, 'the warranty')).rejects.toMatchObject({ permission: 'files' });
    app.phone.permissions.setStatus('files', 'granted');
    expect((await openFile(app, 'the warranty')).kind).toBe('done');
  });

  it.each([
    ['en', ['open the payroll', 'the second one']],
    ['en', ['open the payroll', 'the 2026 one']],
    ['es', ['abre el payroll', 'el de 2026']],
    ['en', ['open a file', 'payroll 2026']],
    ['en', ['open the 2026 payroll pdf', 'yes']],
  ])('opens a file in a dialog (%s): %j', async (language, utterances) => {
    const app = await startApp({ language });
    for (const utterance of utterances) await app.submitText(utterance);
    expect(app.routes).toEqual([{ name: 'Viewer', params: { path: `${ROOT}/Payroll_2026.xlsx` } }]);
  });

  it('resolves a file for another intent', async () => {
    const app = await startApp();
    const { reply } = await app.runSaga(resolveFile, 'document.summarize', { query: 'the payroll' });
    const { intent, slots } = reply.options[0].command;
    expect(intent).toBe('document.summarize');
    expect(await app.runSaga(resolveFile, intent, slots)).toEqual({ path: `${ROOT}/Documents/Payroll_2027.xlsx` });
  });
});
