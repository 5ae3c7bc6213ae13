import { inspect } from 'node:util';
import { startBackend } from '../dev/backend/startBackend';
import { PERMISSIONS } from '../dev/fakes/core/permissions';
import { createContact } from '../dev/samples/contacts';
import { COMMAND_DOMAINS } from '../src/commands/registry';
import { saveFact } from '../src/store/memory/sagas';
import { flushPersisted } from '../src/store/persistence/sagas';
import { settingsChanged } from '../src/store/settings/slice';
import { flushPromises, startTestApp, TEST_NOW } from './support/testApp';

const MARKERS = {
  contactName: 'Qzcontact',
  contactNumber: '2025550177',
  fact: 'Qzfact',
  calendar: 'Qzcalendar',
  notification: 'Qznotification',
  screen: 'Qzscreen',
};
const PHRASES = {
  en: { yes: 'yes', cancel: 'cancel', repeat: 'say that again', openQuestion: 'why is the sky blue' },
  es: { yes: 'sí', cancel: 'cancela', repeat: 'repite', openQuestion: 'por qué el cielo es azul' },
};
const HOUR_MS = 3_600_000;

let backend;

function listMarkers(value) {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null }).toLowerCase();
  return Object.keys(MARKERS).filter(name => text.includes(MARKERS[name].toLowerCase()));
}

/** Runs before each example, since one can delete a marker or change a setting. */
async function plantMarkers({ dispatch, phone, runSaga }, language) {
  await dispatch(settingsChanged({ language, readScreen: true, announceMessages: true, batterySaver: false }));
  phone.contacts.addressBook.set(
    ['Laura', 'Mom', 'Mamá'].map(name => createContact(`${name} ${MARKERS.contactName}`, [MARKERS.contactNumber])),
  );
  await runSaga(saveFact, { key: 'locker code', value: MARKERS.fact });
  phone.calendar.events.set(
    Array.from({ length: 8 }, (_, dayIndex) => ({
      id: String(dayIndex),
      title: `Review ${MARKERS.calendar}`,
      location: MARKERS.calendar,
      startAt: TEST_NOW + (24 * dayIndex + 1) * HOUR_MS,
      endAt: TEST_NOW + (24 * dayIndex + 2) * HOUR_MS,
      isAllDay: false,
      color: '#0A68F0',
    })),
  );
  phone.notificationListener.threads.set([]);
  phone.notificationListener.receiveMessage({ sender: `Laura ${MARKERS.notification}`, text: MARKERS.notification });
  phone.windows.activityStack.set([{ title: 'Article', text: MARKERS.screen }]);
  phone.screenAccess.openAssistWindow();
  await flushPromises();
}

beforeAll(async () => {
  backend = await startBackend({ databaseUrl: null });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => backend.stop());

test.each(['en', 'es'])(
  'no command leaks personal data to a request, storage or a log (%s)',
  async language => {
    const { yes, cancel, repeat, openQuestion } = PHRASES[language];
    const app = await startTestApp({ language, backendUrl: backend.url });
    app.phone.permissions.grantPermissions(PERMISSIONS);
    const storageWrites = jest.spyOn(app.phone.device.disk, 'set').mock.calls;
    const consoleCalls = ['debug', 'error', 'info', 'log', 'warn'].map(level => jest.spyOn(console, level).mock.calls);
    const examples = Object.values(COMMAND_DOMAINS).flatMap(domain =>
      domain.loadGrammar[language]().rules.flatMap(rule => rule.examples ?? []),
    );

    const results = [];
    for (const example of examples) {
      await plantMarkers(app, language);
      const result = await app.submitText(example);
      await app.dispatch(settingsChanged({ language }));
      results.push(
        result,
        await app.submitText(repeat),
        await app.submitText(result?.kind === 'confirmation' ? yes : cancel),
      );
    }
    expect((await app.submitText(openQuestion)).cloud).toEqual({ question: openQuestion });
    await flushPromises();
    await app.runSaga(flushPersisted);

    // Every marker reached a reply, so each had the opportunity to leak.
    expect(listMarkers(results)).toEqual(Object.keys(MARKERS));
    const leakingRequests = app
      .listCalls('network.fetch')
      .map(request => ({ path: new URL(request.url).pathname, markers: listMarkers(request) }))
      .filter(({ markers }) => markers.length > 0);
    expect(leakingRequests).toEqual([{ path: '/ai/summarize', markers: ['screen'] }]);
    expect(listMarkers(storageWrites.filter(([key]) => key.startsWith('storage/')))).toEqual(['fact']);
    expect(listMarkers([app.phone.logger.entries.get(), consoleCalls])).toEqual([]);
  },
  60_000,
);
