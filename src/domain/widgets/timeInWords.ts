import type { Language } from '../../../contracts/language';

interface TimePhrase {
  lines: [introduction: string, first: string, second: string];
  hourLineIndex: 1 | 2;
}

const NUMBER_WORDS = {
  en: {
    units:
      'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    tens: 'twenty thirty forty fifty',
    separator: '-',
  },
  es: {
    units:
      'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve',
    tens: 'veinte treinta cuarenta cincuenta',
    separator: ' y ',
  },
};

/** `value` is from 1 to 59. */
function spellNumber(value: number, language: Language): string {
  const { units, tens, separator } = NUMBER_WORDS[language];
  const unitWords = units.split(' ');
  const words = [tens.split(' ')[Math.floor(value / 10) - 2], unitWords[(value % 10) - 1]];
  return unitWords[value - 1] ?? words.filter(Boolean).join(separator);
}

/** Returns the exact time as people say it. `hour` is from 0 to 23. */
export function spellTime(hour: number, minute: number, language: Language): TimePhrase {
  const isBeforeHour = minute > 30 && (minute % 5 === 0 || minute > 50);
  const offset = isBeforeHour ? 60 - minute : minute;
  const namedHour = (hour + Number(isBeforeHour)) % 12 || 12;
  const hourText = spellNumber(namedHour, language);
  const offsetText = spellNumber(offset, language);

  if (language === 'es') {
    const fractionText = { 15: 'cuarto', 30: 'media' }[offset] ?? offsetText;
    const minuteText = minute === 0 ? 'en punto' : `${isBeforeHour ? 'menos' : 'y'} ${fractionText}`;
    return {
      lines: namedHour === 1 ? ['Es la', 'una', minuteText] : ['Son las', hourText, minuteText],
      hourLineIndex: 1,
    };
  }
  if (minute === 0) return { lines: ['It’s', hourText, 'o’clock'], hourLineIndex: 1 };
  if (offset > 10 && offset % 5 !== 0) return { lines: ['It’s', hourText, offsetText], hourLineIndex: 1 };
  const fractionText = { 15: 'quarter', 30: 'half' }[offset] ?? offsetText;
  return { lines: ['It’s', `${fractionText} ${isBeforeHour ? 'to' : 'past'}`, hourText], hourLineIndex: 2 };
}
