import type { Language } from '../../contracts/language';
import type { MatchContext } from '../../src/nlu/types';

/** English and Spanish text by slot type, by `name:type` or, for a free-text slot, by slot name. */
const SAMPLE_VALUES: Record<string, [english: string, spanish: string]> = {
  addedHours: ['and 8', 'y 8'],
  addedItems: ['rice', 'arroz'],
  addedTimes: ['and at 8', 'y a las 8'],
  appLabel: ['Maps', 'Mapas'],
  body: ['running late', 'llego tarde'],
  calculation: ['14 times 3', '14 por 3'],
  currency: ['euros', 'euros'],
  dateTime: ['tomorrow at 5 pm', 'mañana a las 5'],
  day: ['Friday', 'el viernes'],
  duration: ['7 minutes', '7 minutos'],
  hour: ['6', '6'],
  integer: ['4', '4'],
  items: ['lemons', 'limones'],
  key: ['locker', 'taquilla'],
  listName: ['camping', 'playa'],
  money: ['30 dollars', '30 dólares'],
  name: ['soup', 'sopa'],
  number: ['12', '12'],
  ordinal: ['third', 'tercera'],
  phoneNumber: ['5550142', '5550142'],
  place: ['Lisbon', 'Lisboa'],
  quantity: ['3 miles', '3 millas'],
  query: ['orchard', 'huerto'],
  recipient: ['Nora', 'Nora'],
  recipientAndBody: ['Nora running late', 'Nora llego tarde'],
  sender: ['Nora', 'Nora'],
  sourcePlace: ['Lima', 'Lima'],
  text: ['water the ferns', 'regar los helechos'],
  timeAnswer: ['at 6:15', 'a las 6:15'],
  'to:currency': ['yen', 'yenes'],
  'to:unitName': ['meters', 'metros'],
  title: ['choir', 'coro'],
  unit: ['meters', 'metros'],
  unitName: ['yards', 'yardas'],
  value: ['Nora', 'Nora'],
  word: ['Orion', 'Orion'],
};

export function getSampleValue(key: string, language: Language): string {
  const values = SAMPLE_VALUES[key] ?? SAMPLE_VALUES[key.replace(/^\w+:/, '')];
  if (!values) throw new Error(`SAMPLE_VALUES has no entry for "${key}"`);
  return values[language === 'en' ? 0 : 1];
}

export function createSampleContext(language: Language): MatchContext {
  return {
    language,
    region: language === 'en' ? 'US' : 'ES',
    now: new Date(2027, 2, 10, 14, 20).getTime(),
    previousIntent: null,
    previousValue: null,
    appLabels: ['Maps', 'Mapas'],
  };
}
