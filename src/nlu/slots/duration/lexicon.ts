import type { Language } from '../../../../contracts/language';
import type { TimeSpan } from '../../../domain/time/types';
import { memoizeByLanguage } from '../number/lexicon';

export interface DurationWord {
  unit?: TimeSpan;
  /** The amount that a word other than a number stands for: "a", "couple". */
  amount?: number;
  /** May stand between an amount and its unit, as in "half of an hour" or "5 more minutes". */
  isFiller?: boolean;
  /** May stand between two terms. */
  isConjunction?: boolean;
  /** A noun before which "a second" is an ordinal. */
  isOrdinalNoun?: boolean;
}

export type DurationLexicon = ReadonlyMap<string, DurationWord>;

function defineUnit(unit: Partial<TimeSpan>): DurationWord {
  return { unit: { months: 0, days: 0, seconds: 0, ...unit } };
}

const WORDS: [DurationWord, Record<Language, string>][] = [
  [defineUnit({ seconds: 1 }), { en: 'second seconds sec secs s', es: 'segundo segundos segunditos seg segs sg s' }],
  [
    defineUnit({ seconds: 60 }),
    { en: 'minute minutes min mins minuets mn m', es: 'minuto minutos minutito minutitos min mins mn m' },
  ],
  [defineUnit({ seconds: 3600 }), { en: 'hour hours hr hrs h', es: 'hora horas horita horitas hr hrs hs h' }],
  [defineUnit({ days: 1 }), { en: 'day days d', es: 'dia dias d' }],
  [defineUnit({ days: 7 }), { en: 'week weeks wk wks', es: 'semana semanas sem' }],
  [defineUnit({ days: 14 }), { en: 'fortnight fortnights', es: '' }],
  [defineUnit({ days: 15 }), { en: '', es: 'quincena quincenas' }],
  [defineUnit({ months: 1 }), { en: 'month months mo mos', es: 'mes meses' }],
  [defineUnit({ months: 3 }), { en: '', es: 'trimestre trimestres' }],
  [defineUnit({ months: 6 }), { en: '', es: 'semestre semestres' }],
  [defineUnit({ months: 12 }), { en: 'year years yr yrs', es: 'ano anos' }],
  [defineUnit({ months: 120 }), { en: 'decade decades', es: 'decada decadas' }],
  [{ amount: 1 }, { en: 'a an another all whole entire full', es: 'otro otra todo toda' }],
  [{ amount: 2 }, { en: 'couple', es: 'par' }],
  [{ amount: 3 }, { en: 'few several some', es: 'unos unas pocos pocas varios varias algunos algunas' }],
  [
    { isFiller: true },
    { en: '- of a an more extra additional full whole entire', es: '- de un una el la cuantos cuantas' },
  ],
  [{ isConjunction: true }, { en: ', . - and & plus', es: ', . y con' }],
  [
    { isOrdinalNoun: true },
    { en: 'timer alarm reminder countdown time', es: 'temporizador cronometro recordatorio despertador' },
  ],
];

export const getDurationLexicon = memoizeByLanguage((language): DurationLexicon => {
  const lexicon = new Map<string, DurationWord>();
  for (const [roles, words] of WORDS) {
    for (const word of words[language].match(/\S+/g) ?? []) lexicon.set(word, { ...lexicon.get(word), ...roles });
  }
  return lexicon;
});
