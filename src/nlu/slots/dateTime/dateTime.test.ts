import { format } from 'date-fns/format';
import fc from 'fast-check';
import { isImpossibleDate, resolveDateRange, resolveDueAt, resolveRepeatWeekdays } from '../../../domain/time';
import { tokenizeText } from '../../tokenizer';
import { parseDateTime, parseDateTimeAnswer } from '.';
import { listRulePatterns, listRuleWords } from './ruleTable';
import { englishRules } from './rules.en';
import { spanishRules } from './rules.es';
import { TERMINALS } from './terminals';

/** A Tuesday. */
const NOW = new Date(2027, 5, 8, 13, 10).getTime();
const REGIONS = { en: 'US', es: 'ES' };

function parseText(language, text, { region = REGIONS[language], parse = parseDateTime, startIndex = 0 } = {}) {
  const tokens = tokenizeText(text);
  const match = parse(tokens, startIndex, { language, region, now: NOW });
  return match && { parts: match.value, rest: text.slice(tokens[match.endIndex - 1].endOffset).trim() };
}

function parseWholeText(language, text, options = {}) {
  const match = parseText(language, text, options);
  expect(match?.rest).toBe('');
  return match.parts;
}

function formatTimestamp(timestamp) {
  return timestamp === null ? null : format(timestamp, 'yyyy-MM-dd HH:mm').replace('2027-', '');
}

function listCases(table) {
  return Object.entries(table).flatMap(([expected, [englishPhrases, spanishPhrases]]) =>
    Object.entries({ en: englishPhrases, es: spanishPhrases }).flatMap(([language, phrases]) =>
      phrases ? phrases.split('|').map(phrase => [language, phrase, expected]) : [],
    ),
  );
}

test.each(
  listCases({
    '06-08 13:10': ['right now', 'ahora mismo'],
    '06-08 13:30': [
      'in 20 minutes|twenty mins from now|after about 20 min|at half one|at half past one',
      'dentro de veinte minutos|en unos 20 min|20 minutos más tarde|a la una y media',
    ],
    '06-08 14:40': [
      "in an hour and a half|in 1h30|in 90 minutes' time|at twenty to three",
      'en hora y media|a las tres menos veinte|veinte para las tres|a las 2:40 del mediodía',
    ],
    '06-08 16:00': [
      "at 4|at four o'clock|4 PM|at 4 p.m.|4 p. m.|at 16:00|at sixteen hundred hours|4 in the afternoon|this afternoon at 4|4ish|by 4|today 4|@4|at 4 sharp",
      'a las 4|a las cuatro en punto|a las 16 h|a las 16 horas|16hs|a eso de las cuatro|sobre las 4 de la tarde|4 de la tarde|esta tarde a las 4|hoy tipo 4|a las 4 p. m.|las cuatro',
    ],
    '06-08 19:45': [
      'quarter to eight|at a quarter till 8 tonight|seven forty-five pm|745pm|at 7.45|at 7 45|19h45|15 minutes before 8 pm',
      'a las ocho menos cuarto|un cuarto para las ocho|al cuarto para las 8|a las siete y cuarenta y cinco|a las 7 con 45|a las 19:45 h|a las siete y tres cuartos',
    ],
    '06-08 21:00': [
      'tonight|9 tonight|at nine at night|this evening at 9',
      'esta noche|hoy por la noche|a las 9 de la noche|hoy en la noche a las 9|a las 09:00 de la noche',
    ],
    '06-08 23:45': ['quarter to midnight', 'a las doce menos cuarto de la noche'],
    '06-08 23:59': ['by end of day|eod|at the end of today', 'al final del día'],
    '06-09 00:00': [
      'at midnight|midnight tonight|tonight at 12|12 am',
      'a medianoche|a la medianoche|esta noche a las doce|a las 00:00|esta medianoche',
    ],
    '06-09 01:30': [
      'tonight at 1:30|at 1:30 in the morning',
      'a la una y media de la madrugada|esta madrugada a la 1:30',
    ],
    '06-09 09:00': [
      'tomorrow morning|first thing tomorrow|tmrw 9a|9 tomorrow morning|at 9 tomorrow|for 9 tomorrow|wed at 9|tomorrow, June 9 at 9',
      'mañana por la mañana|mañana a la mañana|mañana temprano|a las 9 de mañana|a las nueve de la mañana de mañana|para mañana en la mañana|por la mañana',
    ],
    '06-09 09:05': [
      'at 09:05|nine oh five am|five past nine tomorrow',
      'a las 09:05|mañana a las nueve y cinco|a las nueve cero cinco de la mañana',
    ],
    '06-09 12:00': [
      'at noon|12 noon|noon tomorrow|tomorrow at 12|tomorrow lunchtime',
      'al mediodía|mañana a mediodía|a las doce del mediodía|mañana a las 12 del día',
    ],
    '06-09 15:00': ['tomorrow at 3|tomorrow afternoon', 'mañana a las 3|mañana por la tarde|mañana tarde'],
    '06-10 08:00': [
      'the day after tomorrow at 8|in two days at 8|this Thursday at 8|on Thurs. at 8am|Thursday the 10th at 8|at 8 on the tenth',
      'pasado mañana a las 8|dentro de dos días a las ocho|el jueves que viene a las 8|el próximo jueves a las 8|el jueves 10 a las 8|a las 8 del jueves|el día 10 a las 8',
    ],
    '06-15 10:00': [
      'on Tuesday at 10|next Tuesday at 10|a week from today at 10|a week today at 10',
      'el martes a las 10|de hoy en ocho a las 10|en una semana a las 10',
    ],
    '06-18 18:00': [
      'next Friday at 6|Friday next week at 6pm|at 6 on Friday of next week|a week from Friday at 6|the third Friday of June at 6',
      'el viernes de la semana que viene a las 6|la próxima semana el viernes a las 6|el tercer viernes de junio a las 6',
    ],
    '06-21 10:00': ['in two weeks on Monday at 10', 'el lunes dentro de dos semanas a las 10'],
    '06-22 13:10': ['in a fortnight|14 days from now', 'dentro de dos semanas'],
    '06-30 17:00': [
      'at the end of the month at 5|the last day of this month at 5 pm',
      'a fin de mes a las 5|el último día del mes a las 5',
    ],
    '07-31 10:00': ['on the 31st at 10', 'el 31 a las 10'],
    '08-03 14:30': [
      'Aug. 3rd, 2027 at 2:30|on the third of August at 2:30|3 Aug 14:30|8/3 at 2:30pm|8/3/27 2:30 pm|2027-08-03T14:30|August three twenty twenty-seven at two thirty',
      'el tres de agosto a las dos y media|3 ago 14:30|el 3/8 a las 14:30|03.08.2027 14:30|el martes, 3 de agosto del 2027 a las 14:30|agosto 3 a las 2:30',
    ],
    '12-24 20:00': ['on Christmas Eve at 8pm|the day before Christmas at 8 pm', 'en Nochebuena a las 8 de la tarde'],
    '2028-02-29 10:00': ['February 29 at 10', 'el 29 de febrero a las 10'],
    '2028-05-01 07:15': [
      'May first at quarter past seven',
      'el primero de mayo a las siete y cuarto|el 1º de mayo a las 7:15',
    ],
    '06-09 06:45': ['quarter to seven tomorrow', "mañana a las siete menos cuarto|a las 6'45 de la mañana"],
    '06-09 16:30': [
      'tomorrow at for thirty',
      'a las cuatro y media mañana por la tarde|el miércoles 4 y media de la tarde',
    ],
    '06-11 17:00': [
      'at the end of the week at 5|at 5 June 11|11-Jun-2027 5pm|June 11 (Friday) 5pm',
      'el viernes 5 de la tarde',
    ],
    '06-07 17:00': ['yesterday at 5', 'ayer a las 5'],
  }),
)('resolves %s "%s" to %s', (language, text, expected) => {
  expect(formatTimestamp(resolveDueAt(parseWholeText(language, text), NOW))).toBe(expected);
});

test.each(
  listCases({
    '06-09 00:00/06-10 00:00': ["for tomorrow|tomorrow's", 'de mañana|el día de mañana'],
    '06-12 00:00/06-14 00:00': ['this weekend|over the weekend', 'este fin de semana|el finde'],
    '06-14 00:00/06-21 00:00': ['next week', 'la semana que viene|la próxima semana|la semana entrante'],
    '06-04 00:00/06-05 00:00': ['last Friday|4 days ago', 'el viernes pasado|hace cuatro días'],
    '06-08 00:00/06-12 00:00': ['in the next 3 days', 'en los próximos tres días'],
    '2028-03-01 00:00/2028-04-01 00:00': ['in March|March 2028|March next year', 'en marzo|marzo de 2028'],
    '07-03 00:00/07-06 00:00': [
      'from July 3 to July 5|July 3-5|between July 3rd and July 5th',
      'del 3 al 5 de julio|entre el 3 y el 5 de julio',
    ],
    '06-08 16:00/06-08 17:00': [
      'today between 4 and 5|from 4 to 5 pm|4-5pm',
      'hoy de 4 a 5|entre las cuatro y las cinco de la tarde',
    ],
    '06-09 10:00/06-09 14:00': ['tomorrow from 10 to 2pm', 'mañana de las diez a las dos de la tarde'],
    '03-28 00:00/03-29 00:00': ['Easter this year|Easter 2027', 'Pascua de este año'],
    '11-25 00:00/11-26 00:00': ['Thanksgiving', 'el día de Acción de Gracias'],
  }),
)('resolves %s "%s" to the range %s', (language, text, expected) => {
  const { startAt, endAt } = resolveDateRange(parseWholeText(language, text), NOW);
  expect(`${formatTimestamp(startAt)}/${formatTimestamp(endAt)}`).toBe(expected);
});

test.each(
  listCases({
    '0123456': [
      'every day at 7|at 7 daily|every morning',
      'todos los días a las 7|cada mañana|todas las noches|a diario',
    ],
    '12345': [
      'on weekdays|at 6am Mon-Fri|every weekday morning|every day except weekends',
      'de lunes a viernes|entre semana a las 7|los días laborables|todos los días menos sábados y domingos',
    ],
    '135': ['every Monday, Wednesday and Friday|Mondays Wednesdays & Fridays at 8', 'los lunes, miércoles y viernes'],
    '06': ['at 9 on weekends|every Saturday and Sunday', 'los fines de semana|sábados y domingos'],
    '0156': ['Friday through Monday', 'de viernes a lunes'],
    '4': ['on Thursdays|every week on Thursday', 'cada jueves|todos los jueves por la tarde'],
    '2': ['weekly', 'cada semana'],
    unsupported: [
      'every two hours|every other Friday|monthly|on the 1st of every month|every May 5',
      'cada 8 horas|cada dos martes|el 5 de cada mes|todos los años',
    ],
  }),
)('reads %s "%s" as recurring on %s', (language, text, expected) => {
  expect(resolveRepeatWeekdays(parseWholeText(language, text), NOW)?.join('') ?? 'unsupported').toBe(expected);
});

test.each(
  listCases({
    impossible: [
      'February 30 at 9|April 31st at noon|2/29/2027 at 9|March 32 at 9|2027-13-01 09:00|the fifth Monday of June 2027 at 9',
      'el 30 de febrero a las 9|el 31/11 a las 9|el 31 de este mes a las 9',
    ],
  }),
)('reports %s "%s" as %s', (language, text) => {
  const parts = parseWholeText(language, text);
  expect(isImpossibleDate(parts, NOW)).toBe(true);
  expect(resolveDueAt(parts, NOW)).toBeNull();
  expect(resolveDateRange(parts, NOW)).toBeNull();
});

test.each(
  listCases({
    'ordinary words': [
      '7|2 tickets|204 tomorrow|for 10 minutes|for 2 people|for 2 tomorrow at 8|the second alarm|may I|sun cream|Christmas presents|morning run|at 25:00|at 7:75|30th birthday|at 20 percent|1/2 cup|constructor',
      'una alarma|las 2 entradas|el 15 por ciento|para 10 minutos|para 2 horas|el segundo piso|mar|una tarde',
    ],
  }),
)('leaves %s "%s" as %s', (language, text) => {
  expect(parseText(language, text)).toBeNull();
});

test.each([
  ['en', 'at 5 to buy 2 lemons', 'to buy 2 lemons'],
  ['en', 'tomorrow 2 tickets', '2 tickets'],
  ['en', 'at 5 about the 7 pm show', 'about the 7 pm show'],
  ['en', 'tomorrow for Friday', 'for Friday'],
  ['en', 'at 7 for morning yoga', 'for morning yoga'],
  ['es', 'a las 5 a mi madre', 'a mi madre'],
  ['es', 'a las 7 y una alarma', 'y una alarma'],
  ['es', 'el 15 llamarle', 'llamarle'],
  ['es', 'mañana una alarma', 'una alarma'],
])('stops %s "%s" before "%s"', (language, text, rest) => {
  expect(parseText(language, text)?.rest).toBe(rest);
});

test('does not read the "mañana" of "por la mañana" as tomorrow', () => {
  expect(parseText('es', 'por la mañana', { startIndex: 2 })).toBeNull();
});

test.each(
  listCases({ 'America/New_York': ['3pm EST|at 3 eastern|at 3 New York time', 'a las 3 hora de Miami|15:00 EST'] }),
)('reads the zone of %s "%s" as %s', (language, text, expected) => {
  expect(parseWholeText(language, text).timeZone).toBe(expected);
});

test('orders a numeric date by region, unless only one order is possible', () => {
  expect(parseWholeText('en', '3/4', { region: 'US' }).day).toEqual({ month: 3, dayOfMonth: 4 });
  expect(parseWholeText('en', '3/4', { region: 'GB' }).day).toEqual({ month: 4, dayOfMonth: 3 });
  expect(parseWholeText('en', '25/4', { region: 'US' }).day).toEqual({ month: 4, dayOfMonth: 25 });
});

test.each(
  listCases({ '06-08 19:00': ['7|seven', 'siete|las 7'], '06-08 19:30': ['730|seven thirty', 'siete y media|7 30'] }),
)('reads the answer %s "%s" as %s', (language, text, expected) => {
  expect(formatTimestamp(resolveDueAt(parseWholeText(language, text, { parse: parseDateTimeAnswer }), NOW))).toBe(
    expected,
  );
});

test('reads back any formatted date and time', () => {
  const dates = fc.date({ min: new Date(2028, 0, 1), max: new Date(2060, 0, 1), noInvalidDate: true });
  const formats = fc.constantFrom(
    ['en', "MMMM do, yyyy 'at' h:mm a"],
    ['en', 'M/d/yy hmmaaa'],
    ['es', "dd/MM/yyyy 'a las' h:mm aaaa"],
  );
  fc.assert(
    fc.property(dates, formats, (date, [language, pattern]) => {
      expect(formatTimestamp(resolveDueAt(parseWholeText(language, format(date, pattern)), NOW))).toBe(
        formatTimestamp(date),
      );
    }),
    { seed: 1 },
  );
});

describe.each([
  ['en', englishRules.createRuleTable()],
  ['es', spanishRules.createRuleTable()],
])('the %s rules', (language, table) => {
  test('refer only to defined symbols', () => {
    const symbolNames = Array.from(
      listRulePatterns(table)
        .join(' ')
        .matchAll(/<(?:end:)?(\w+)>/g),
      match => match[1],
    );
    expect(symbolNames.filter(name => !table[name] && !TERMINALS[name])).toEqual([]);
  });

  test('give serializable parts that resolve to valid times for any word sequence', () => {
    const words = fc.constantFrom(...listRuleWords(table), ...':,/-');
    const numbers = fc.oneof(fc.nat(32), fc.maxSafeNat()).map(String);
    fc.assert(
      fc.property(fc.array(fc.oneof(words, words, numbers), { maxLength: 6 }), sequence => {
        const parts = parseText(language, sequence.join(' '), { parse: parseDateTimeAnswer })?.parts ?? {};
        expect(JSON.parse(JSON.stringify(parts))).toEqual(parts);
        expect(resolveDueAt(parts, NOW)).not.toBeNaN();
        const range = resolveDateRange(parts, NOW);
        expect(!range || range.startAt < range.endAt).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
