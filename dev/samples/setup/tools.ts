import { addDays } from 'date-fns/addDays';
import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { Language } from '../../../contracts/language';
import { createId } from '../../../src/domain/ids';
import { DEFAULT_STEP_GOAL, getDateKey } from '../../../src/domain/steps';
import { listsBinding, listsRestored } from '../../../src/store/lists/slice';
import { notesBinding, notesRestored } from '../../../src/store/notes/slice';
import { checkPermission } from '../../../src/store/permissions/sagas';
import { loadPersisted } from '../../../src/store/persistence/sagas';
import { selectLanguage } from '../../../src/store/settings/slice';
import { stepRecordRestored, stepsBinding } from '../../../src/store/steps/slice';
import type { FakePhone } from '../../fakes';

const HOUR_MS = 3_600_000;

/** Today first. */
const DAILY_STEPS = [6214, 3120, 8460, 11_230, 4870, 9680, 5940, 7310, 8820, 2650, 12_480, 6730, 8090, 7560];

/** Newest first. The first note is pinned. */
const NOTES: Record<Language, [title: string, body: string][]> = {
  en: [
    ['Apartment', 'Gate code 4417\nBins go out on Tuesday night\nParking space 23, level −2'],
    ['', 'Ask the dentist about a night guard'],
    [
      'Lisbon in May',
      'Tram 28 early, before the queues. Day trip to Sintra on Friday. Book the fado dinner in Alfama.',
    ],
    ['Pancakes', '2 eggs, 250 ml milk, 200 g flour and a pinch of salt. Rest the batter for 20 minutes.'],
    ['Gift ideas', 'Laura: pottery class\nDad: a good thermos'],
    ['Shelf measurements', '82 cm wide, 30 cm deep, 190 cm to the ceiling'],
  ],
  es: [
    ['Piso', 'Código del portal 4417\nLa basura se saca el martes por la noche\nPlaza de garaje 23, planta −2'],
    ['', 'Preguntar al dentista por la férula'],
    [
      'Lisboa en mayo',
      'Tranvía 28 temprano, antes de las colas. Excursión a Sintra el viernes. Reservar la cena con fado en Alfama.',
    ],
    ['Tortitas', '2 huevos, 250 ml de leche, 200 g de harina y una pizca de sal. Dejar reposar la masa 20 minutos.'],
    ['Ideas de regalo', 'Laura: clase de cerámica\nPapá: un buen termo'],
    ['Medidas de la estantería', '82 cm de ancho, 30 cm de fondo, 190 cm hasta el techo'],
  ],
};

const LISTS: Record<Language, [name: string, openTexts: string[], completedTexts: string[]][]> = {
  en: [
    ['Shopping', ['Tomatoes', 'Olive oil', 'Coffee', 'Dish soap'], ['Rice', 'Bananas']],
    ['To-do', ['Renew the passport', 'Return the library books'], ['Pay the electricity bill']],
    ['Weekend trip', [], ['Charger', 'Raincoat', 'Hiking boots']],
  ],
  es: [
    ['Compra', ['Tomates', 'Aceite de oliva', 'Café', 'Lavavajillas'], ['Arroz', 'Plátanos']],
    ['Tareas', ['Renovar el pasaporte', 'Devolver los libros a la biblioteca'], ['Pagar la luz']],
    ['Escapada', [], ['Cargador', 'Chubasquero', 'Botas de montaña']],
  ],
};

export function* addToolsSamples({ clock }: FakePhone): SagaGenerator<void> {
  const now = clock.getNow();
  const language = yield* select(selectLanguage);
  yield* loadPersisted(notesBinding, listsBinding, stepsBinding);
  const notes = NOTES[language].map(([title, body], index) => {
    const createdAt = now - (1 + 9 * index ** 2) * HOUR_MS;
    return { id: createId(), title, body, pinned: index === 0, createdAt, updatedAt: createdAt };
  });
  const lists = LISTS[language].map(([name, openTexts, completedTexts], index) => ({
    id: createId(),
    name,
    items: [...openTexts, ...completedTexts].map(text => ({
      id: createId(),
      text,
      done: completedTexts.includes(text),
    })),
    createdAt: now - (72 - index) * HOUR_MS,
  }));
  const stepsByDate = Object.fromEntries(DAILY_STEPS.map((steps, index) => [getDateKey(addDays(now, -index)), steps]));
  yield* put(notesRestored(notes));
  yield* put(listsRestored(lists));
  yield* put(stepRecordRestored({ goal: DEFAULT_STEP_GOAL, stepsByDate, lastSample: null }));
  yield* checkPermission('activityRecognition');
}
