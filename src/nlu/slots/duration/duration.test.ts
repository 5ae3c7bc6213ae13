import fc from 'fast-check';
import { parseSlotText } from '../../../../test/nlu/parseSlotText';
import { parseDuration, parseTimeSpan } from '.';

const LOCALES = { en: 'en-US', es: 'es-ES' };

function parseText(language, text) {
  const match = parseSlotText(parseDuration, LOCALES[language], text);
  return match && { seconds: match.value, rest: match.rest };
}

const PHRASES_BY_SECONDS = {
  en: {
    1: 'a second|one sec',
    20: 'twenty second|20s|20-second',
    30: 'half a minute|thirty seconds',
    90: 'a minute and a half|1m30s|1.5 mins|one minute thirty|1:30 minutes',
    120: 'a couple of minutes|couple minutes',
    300: 'five more minutes|another 5 minutes|a 5-minute|an extra minute 240 seconds',
    900: 'a quarter of an hour|quarter hour|1/4 hour',
    1800: 'a half hour|half-hour|half of an hour|0.5 h|.5 hours|1/2 an hour',
    2700: 'three quarters of an hour|forty-five min|¾ hour',
    4500: 'an hour and a quarter|one and a quarter hours|one hour and quarter|1 hr, 15 min|1 hour 15',
    5400: 'hour and a half|1h30|1 1/2 hours|an hour and half|ninety minutes|an hour-and-a-half',
    7384: '2 hours, 3 minutes, and 4 seconds|2h3m4s',
    86400: 'one day|all day|24 hrs',
  },
  es: {
    30: 'medio minuto|treinta segundos|30 seg',
    90: 'minuto y medio|un minuto con treinta segundos|1,5 minutos',
    120: 'un par de minutos|dos minutitos',
    600: 'unos diez minutos|10min',
    900: 'cuarto de hora|1/4 de hora',
    1800: 'media hora|media horita|una media hora',
    2100: 'treinta y cinco minutos',
    2700: 'tres cuartos de hora',
    3630: 'una hora y medio minuto',
    4500: 'hora y cuarto|una hora y un cuarto|una hora y quince',
    9000: 'dos horas y media|2 h 30 min|2 h. 30 min|dos y media horas',
    86400: 'todo el día|24 hs',
  },
};

describe.each(Object.entries(PHRASES_BY_SECONDS))('parseDuration in %s', (language, phrasesBySeconds) => {
  const cases = Object.entries(phrasesBySeconds).flatMap(([seconds, phrases]) =>
    phrases.split('|').map(phrase => [phrase, Number(seconds)]),
  );
  test.each(cases)('reads "%s" as %d seconds', (text, seconds) => {
    expect(parseText(language, text)).toEqual({ seconds, rest: '' });
  });
});

test.each([
  ['en', 'a second timer'],
  ['en', '20 an hour'],
  ['en', '7 a m'],
  ['en', 'minutes'],
  ['en', '12 eggs'],
  ['es', 'un segundo temporizador'],
  ['es', 'hora y fecha'],
])('rejects %s "%s"', (language, text) => {
  expect(parseText(language, text)).toBeNull();
});

test.each([
  ['en', '5 minutes and 10 minutes', 300, 'and 10 minutes'],
  ['en', '8 minutes 3 eggs', 480, '3 eggs'],
  ['es', 'diez minutos y una alarma', 600, 'y una alarma'],
])('stops before unrelated words in %s "%s"', (language, text, seconds, rest) => {
  expect(parseText(language, text)).toEqual({ seconds, rest });
});

test('keeps calendar units apart from elapsed time', () => {
  const match = parseSlotText(parseTimeSpan, 'en-US', 'a year, 2 weeks and 3 hours');
  expect(match?.value).toEqual({ months: 12, days: 14, seconds: 10800 });
});

test('sums any hours, minutes and seconds', () => {
  fc.assert(
    fc.property(fc.nat(99), fc.nat(99), fc.nat(99), (hours, minutes, seconds) => {
      const expected = { seconds: hours * 3600 + minutes * 60 + seconds, rest: '' };
      expect(parseText('en', `${hours} hours ${minutes} minutes and ${seconds} seconds`)).toEqual(expected);
      expect(parseText('es', `${hours}h${minutes}min${seconds}s`)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
