import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../../src/domain/ids';
import { factsSaved, memoryBinding } from '../../../src/store/memory/slice';
import { loadPersisted } from '../../../src/store/persistence/sagas';
import { selectLanguage } from '../../../src/store/settings/slice';
import type { FakePhone } from '../../fakes';

const FACTS = {
  en: {
    sister: 'Laura Vidal',
    boss: 'Priya Raman',
    'Mom’s birthday': 'June 14',
    'locker code': '2580',
    parking: 'Level 2, row F',
    '': 'I’m allergic to walnuts',
  },
  es: {
    hermana: 'Laura Vidal',
    jefa: 'Priya Raman',
    'cumpleaños de mamá': '14 de junio',
    'código de la taquilla': '2580',
    aparcamiento: 'Planta 2, fila F',
    '': 'Tengo alergia a las nueces',
  },
};

const MESSAGES = [
  {
    sender: 'Daniel Okafor',
    ageMinutes: 26,
    en: 'I left the keys with the neighbor.',
    es: 'Le dejé las llaves a la vecina.',
  },
  {
    sender: 'Laura Vidal',
    packageName: 'com.whatsapp',
    ageMinutes: 9,
    en: 'Got us a table for eight o’clock!',
    es: '¡Tenemos mesa a las nueve!',
  },
  {
    sender: 'Laura Vidal',
    packageName: 'com.whatsapp',
    ageMinutes: 8,
    en: 'Can you bring the cake?',
    es: '¿Puedes traer la tarta?',
  },
];

export function* addCommunicationSamples({ clock, notificationListener }: FakePhone): SagaGenerator<void> {
  const language = yield* select(selectLanguage);
  yield* loadPersisted(memoryBinding);
  yield* put(factsSaved(Object.entries(FACTS[language]).map(([key, value]) => ({ id: createId(), key, value }))));
  notificationListener.otherNotifications.set([{ packageName: 'org.example.mail', profile: 'personal' }]);
  for (const { ageMinutes, en, es, ...message } of MESSAGES) {
    const sentAt = clock.getNow() - ageMinutes * 60_000;
    notificationListener.receiveMessage({ ...message, sentAt, text: { en, es }[language] });
  }
}
