/**
 * @jest-environment <rootDir>/test/jest/timeZoneEnvironment.js
 * @time-zone Europe/Madrid
 */
import { parseSlotText } from '../../../test/nlu/parseSlotText';
import { startTestApp } from '../../../test/support/testApp';
import { parseDateTime } from '../../nlu/slots/dateTime';
import { handlers } from './handler';

/** New York has moved its clocks forward and Madrid has not, so they are 5 hours apart instead of 6. */
const NOW = Date.parse('2027-03-16T17:05+01:00');
const LOCALES = { en: 'en-US', es: 'es-ES' };

async function runHandler(language, intent, { phrase, ...slots }) {
  const app = await startTestApp({ frozenAt: NOW, language });
  const dateTime = phrase && parseSlotText(parseDateTime, LOCALES[language], phrase).value;
  const result = await app.runSaga(handlers[intent], { ...slots, dateTime });
  return { ...result, text: result.text.replace(/\s/g, ' ') };
}

test.each([
  ['en', {}, 'It’s 5:05 PM.'],
  ['en', { place: 'my time zone', phrase: 'right now' }, 'It’s 5:05 PM.'],
  ['en', { place: 'new york' }, 'It’s 12:05 PM in New York.'],
  ['en', { place: 'DC' }, 'It’s 12:05 PM in Washington, D.C.'],
  ['en', { place: 'Brazil' }, 'It’s 1:05 PM in São Paulo. There is more than one time zone in Brazil.'],
  ['en', { phrase: 'in 90 minutes' }, 'It will be 6:35 PM.'],
  [
    'en',
    { phrase: '9 pm', sourcePlace: 'London', place: 'Tokyo' },
    'When it’s 9:00 PM in London, it’s 6:00 AM in Tokyo, the next day.',
  ],
  ['en', { phrase: '3pm EST' }, 'When it’s 3:00 PM in Eastern Time, it’s 8:00 PM here.'],
  ['en', { query: 'difference', place: 'Nepal' }, 'It’s 4 hours and 45 minutes later in Nepal than here.'],
  ['en', { query: 'difference', place: 'Rome', sourcePlace: 'Oslo' }, 'It’s the same time in Rome as in Oslo.'],
  ['en', { query: 'difference' }, 'With which city or country?'],
  ['en', { query: 'timeZone', place: 'India' }, 'The time zone in India is UTC+5:30.'],
  ['en', { query: 'countdown', phrase: '8 pm' }, 'It’s 2 hours and 55 minutes until today, 8:00 PM.'],
  ['es', {}, 'Son las 17:05.'],
  ['es', { place: 'tokyo' }, 'Es la 01:05 en Tokio.'],
  ['es', { query: 'difference', place: 'canarias' }, 'En Canarias el reloj marca 1 hora menos que aquí.'],
])('clock.time in %s with %j', async (language, slots, expected) => {
  expect((await runHandler(language, 'clock.time', slots)).text).toBe(expected);
});

test.each([
  ['en', {}, 'Today is Tuesday, March 16, 2027.'],
  ['en', { place: 'Auckland' }, 'Today is Wednesday, March 17, 2027.'],
  ['en', { phrase: 'in 45 days' }, 'That will be Friday, April 30, 2027.'],
  ['en', { phrase: 'in 8 hours' }, 'Tomorrow is Wednesday, March 17, 2027.'],
  ['en', { phrase: 'July 20, 1969' }, 'That was Sunday, July 20, 1969.'],
  ['en', { phrase: '3 weeks ago', isPast: true }, 'That was Tuesday, February 23, 2027.'],
  ['en', { query: 'countdown', phrase: 'Christmas' }, 'There are 284 days until Saturday, December 25, 2027.'],
  [
    'en',
    { query: 'countdown', phrase: 'Christmas', isPast: true },
    '81 days have passed since Friday, December 25, 2026.',
  ],
  ['en', { query: 'countdown', phrase: 'this month' }, 'There are 15 days until Wednesday, March 31, 2027.'],
  ['en', { query: 'dayCount', phrase: 'in February' }, 'From Feb 1, 2027 to Feb 28, 2027 is 28 days.'],
  ['en', { query: 'dayCount', phrase: 'between March 3 and April 9' }, 'From Mar 3, 2027 to Apr 9, 2027 is 37 days.'],
  ['en', { query: 'year', phrase: '30 years ago' }, 'The year is 1997.'],
  ['en', { query: 'weekNumber' }, 'It’s week 11 of the year.'],
  ['en', { query: 'leapYear', phrase: 'in 2100' }, '2100 isn’t a leap year. The next one is 2104.'],
  ['es', { phrase: 'Viernes Santo' }, 'Será el viernes, 26 de marzo de 2027.'],
  ['es', { query: 'leapYear', year: 2028 }, '2028 es bisiesto. El siguiente es 2032.'],
  ['es', { query: 'month' }, 'Es el mes de marzo.'],
  ['es', { query: 'countdown', phrase: 'el día del padre' }, 'Faltan 3 días para el viernes, 19 de marzo de 2027.'],
  ['es', { query: 'countdown', phrase: 'el miércoles' }, 'Falta 1 día para el miércoles, 17 de marzo de 2027.'],
])('clock.date in %s with %j', async (language, slots, expected) => {
  expect((await runHandler(language, 'clock.date', slots)).text).toBe(expected);
});

describe.each(['clock.time', 'clock.date'])('%s', intent => {
  test('names a place that it does not know', async () => {
    expect(await runHandler('en', intent, { place: 'Narnia' })).toEqual({
      kind: 'error',
      text: expect.stringContaining('“Narnia”'),
    });
  });

  test('refuses an impossible date', async () => {
    expect(await runHandler('en', intent, { phrase: 'February 30' })).toEqual({
      kind: 'error',
      text: expect.stringContaining('doesn’t exist'),
    });
  });
});

test('the card of a country lists its other zones', async () => {
  expect((await runHandler('es', 'clock.time', { place: 'Portugal' })).body.props).toEqual({
    caption: 'Lisboa',
    value: '16:05',
    details: ['Martes, 16 de marzo', '1 hora menos'],
    rows: [{ label: 'Azores', value: '15:05' }],
  });
});
