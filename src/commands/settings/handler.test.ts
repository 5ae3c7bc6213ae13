import { startTestApp } from '../../../test/support/testApp';
import { i18n } from '../../i18n';
import { selectHomeMode } from '../../store/layout/slice';
import { selectSettings } from '../../store/settings/slice';

const getPreferences = app => ({ ...app.select(selectSettings), homeMode: app.select(selectHomeMode), updatedAt: 0 });

test.each([
  ['en', 'turn on battery saver', { batterySaver: true }],
  ['en', 'turn off read aloud', { readAloud: false }],
  ['en', 'announce my messages', { announceMessages: true }],
  ['en', 'switch to dark mode', { theme: 'dark' }],
  ['en', 'switch to orbit mode', { homeMode: 'orbit' }],
  ['es', 'activa el ahorro de batería', { batterySaver: true }],
  ['es', 'pon el tema claro', { theme: 'light' }],
  ['es', 'cambia al modo onda', { homeMode: 'wave' }],
  ['es', 'activa el modo minimalista', { homeMode: 'minimal' }],
])('%s: "%s" sets %j and can be undone', async (language, text, expectedChange) => {
  const app = await startTestApp({ language });
  const initialPreferences = getPreferences(app);
  expect(await app.submitText(text)).toMatchObject({ kind: 'done' });
  expect(getPreferences(app)).toEqual({ ...initialPreferences, ...expectedChange });
  await app.submitText(language === 'es' ? 'deshacer' : 'undo');
  expect(getPreferences(app)).toEqual(initialPreferences);
});

test('a language change is answered, and followed, in the new language', async () => {
  const app = await startTestApp();
  expect(await app.submitText('speak Spanish')).toMatchObject({ text: 'De acuerdo, hablaré en español.' });
  expect(await app.submitText('habla en inglés')).toMatchObject({ text: 'Okay, I’ll speak English.' });
});

test('a system switch opens its page and does not claim to have been switched', async () => {
  const app = await startTestApp();
  expect((await app.submitText('turn on wifi')).text).toContain('only you');
  expect(app.listCalls('system.openSettingsPage')).toEqual(['wifi']);
});

test('announcements stay off without notification access', async () => {
  const app = await startTestApp({
    preparePhone: phone => phone.permissions.setStatus('notificationAccess', 'denied'),
  });
  expect(await app.submitText('announce my messages')).toMatchObject({ kind: 'error' });
  expect(getPreferences(app).announceMessages).toBe(false);
});

test.each(
  ['en', 'es'].flatMap(language =>
    Object.values(i18n.getResource(language, 'home', 'hints')).map(hint => [language, hint]),
  ),
)('%s: the home screen’s hint "%s" is answered offline', async (language, hint) => {
  const app = await startTestApp({ language, preparePhone: phone => phone.network.isOnline.set(false) });
  expect(['answer', 'done']).toContain((await app.submitText(hint)).kind);
});
