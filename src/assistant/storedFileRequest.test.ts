import { startTestApp, TEST_NOW } from '../../test/support/testApp';
import { preferStoredFile } from './storedFileRequest';
import { matchCommands } from './understanding';

const PATHS = [
  'Documents/GardenLayout.docx',
  'Documents/Newsletter.pdf',
  'Documents/Pancake recipe.txt',
  'Documents/Menú de la boda.pdf',
  'Documents/Biology notes.docx',
  'Documents/School calendar.pdf',
  'Documents/lista-invitados.txt',
  'Music/Clair de Lune.mp3',
  'Pictures/Eiffel Tower.jpg',
];

async function matchRequest(text, language, preparePhone = () => undefined) {
  const app = await startTestApp({ language });
  app.phone.fileSystem.replaceFiles(PATHS.map(path => ({ path })));
  preparePhone(app.phone);
  const context = { language, region: 'US', now: TEST_NOW, appLabels: [], previousIntent: null, previousValue: null };
  const commands = await app.runSaga(preferStoredFile, text, matchCommands(text, context), context);
  return commands.find(command => ['file.open', 'document.read'].includes(command.intent)) ?? null;
}

it.each([
  ['could you show me the garden layout please', 'en', 'the garden layout'],
  ['where’s my pancake recipe', 'en', 'my pancake recipe'],
  ['I want to listen to Clair de Lune', 'en', 'Clair de Lune'],
  ['show me the biology notes', 'en', 'biology notes'],
  ['abre la lista de invitados', 'es', 'lista de invitados'],
  ['Newsletter.pdf', 'en', 'Newsletter.pdf'],
  ['quiero ver el menú', 'es', 'el menú'],
])('takes "%s" for a file request', async (text, language, query) => {
  expect(await matchRequest(text, language)).toEqual({
    intent: 'file.open',
    slots: { query: expect.stringContaining(query) },
  });
});

it.each([
  ['read the biology notes out loud', 'en'],
  ['lee en voz alta la lista de invitados', 'es'],
])('reads a file for "%s"', async (text, language) => {
  expect(await matchRequest(text, language)).toMatchObject({ intent: 'document.read' });
});

it.each([
  ['find a pancake recipe', 'en'],
  ['show me the news', 'en'],
  ['show me the best garden layout', 'en'],
  ['where is the Eiffel Tower', 'en'],
  ['who wrote Clair de Lune', 'en'],
  ['show me my calendar for today', 'en'],
  ['show my notes', 'en'],
  ['busca bodas', 'es'],
])('does not take "%s" for a file request', async (text, language) => {
  expect(await matchRequest(text, language)).toBeNull();
});

it.each([
  ['the permission is not granted', phone => phone.permissions.setStatus('files', 'requestable')],
  ['the index fails', phone => jest.spyOn(phone.fileIndex, 'listFiles').mockRejectedValue(new Error('provider died'))],
])('matches nothing when %s', async (_condition, preparePhone) => {
  expect(await matchRequest('play Clair de Lune', 'en', preparePhone)).toBeNull();
});

it('picks one of several files by its type', async () => {
  const app = await startTestApp();
  app.phone.fileSystem.replaceFiles([{ path: 'Documents/Roadmap.pdf' }, { path: 'Documents/Roadmap.pptx' }]);
  expect((await app.submitText('open the roadmap')).kind).toBe('choice');
  expect((await app.submitText('the slides')).resolvedSlots.path).toBe('Documents/Roadmap.pptx');
});
