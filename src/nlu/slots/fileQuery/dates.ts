import { startOfWeek } from 'date-fns/startOfWeek';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { createDateKey, toDateKey } from '../../../domain/files/dateKeys';
import type { DateFilter } from '../../../domain/files/fileQuery';
import { ARTICLES } from './lexicon';
import { createPhraseTable, findPhrases, type Span } from './phrases';

export interface DateReference extends DateFilter {
  /** Words that a file name may use for the date. */
  spellings: readonly string[];
}

type DateRange = Pick<DateReference, 'minDate' | 'maxDate' | 'spellings'>;

/** Full names, then abbreviations. */
const MONTH_SPELLINGS = [
  'january enero jan ene',
  'february febrero feb',
  'march marzo mar',
  'april abril apr abr',
  'may mayo',
  'june junio jun',
  'july julio jul',
  'august agosto aug ago',
  'september septiembre sep sept setiembre',
  'october octubre oct',
  'november noviembre nov',
  'december diciembre dec dic',
].map(spellings => spellings.split(' '));

const MONTH_PHRASES = createPhraseTable(
  MONTH_SPELLINGS.map((names, index) => [`${names[0]}, ${names[0]}s, ${names[1]}`, index + 1]),
);

function getDayRange(firstDay: Date, lastDay = firstDay): DateRange {
  return { minDate: toDateKey(firstDay), maxDate: toDateKey(lastDay), spellings: [] };
}

function getWeekRange(day: Date): DateRange {
  const firstDay = startOfWeek(day, { weekStartsOn: 1 });
  return getDayRange(firstDay, subDays(firstDay, -6));
}

function getMonthRange(year: number, month: number): DateRange {
  const spellings = MONTH_SPELLINGS[month - 1] ?? [];
  return { minDate: createDateKey(year, month, 0), maxDate: createDateKey(year, month, 31), spellings };
}

function getYearRange(year: number): DateRange {
  return { minDate: createDateKey(year, 0, 0), maxDate: createDateKey(year, 12, 31), spellings: [String(year)] };
}

const RELATIVE_PHRASES = createPhraseTable<(now: Date) => DateRange>([
  ['today, todays, this morning, this afternoon, hoy, esta manana, esta tarde', now => getDayRange(now)],
  ['yesterday, yesterdays, last night, last nights, ayer, anoche', now => getDayRange(subDays(now, 1))],
  ['day before yesterday, anteayer, antier, antes de ayer', now => getDayRange(subDays(now, 2))],
  ...'sunday,domingo monday,lunes tuesday,martes wednesday,miercoles thursday,jueves friday,viernes saturday,sabado'
    .split(' ')
    .map(
      (names, weekday) => [names, (now: Date) => getDayRange(subDays(now, (now.getDay() - weekday + 7) % 7))] as const,
    ),
  ['this week, this weeks, esta semana', getWeekRange],
  ['last week, last weeks, semana pasada', now => getWeekRange(subDays(now, 7))],
  ['this month, this months, este mes', now => getMonthRange(now.getFullYear(), now.getMonth() + 1)],
  [
    'last month, last months, mes pasado',
    now => getMonthRange(subMonths(now, 1).getFullYear(), subMonths(now, 1).getMonth() + 1),
  ],
  ['this year, this years, este ano', now => getYearRange(now.getFullYear())],
  ['last year, last years, ano pasado', now => getYearRange(now.getFullYear() - 1)],
  ['next year, next years, proximo ano, ano que viene', now => getYearRange(now.getFullYear() + 1)],
]);

/** Returns whether only articles and "of" lie between two spans. */
function areAdjacent(words: readonly string[], first: Span<unknown>, second: Span<unknown>): boolean {
  const gap = words.slice(Math.min(first.endIndex, second.endIndex), Math.max(first.startIndex, second.startIndex));
  return gap.every(word => word === 'of' || ARTICLES.has(word));
}

/** Returns the dates in `words`. The day, month and year of one date are separate references. */
export function findDates(words: readonly string[], numbers: readonly Span<string>[], now: number): DateReference[] {
  const references = findPhrases(words, RELATIVE_PHRASES).map(({ value: getRange, wordMask }): DateReference => ({
    ...getRange(new Date(now)),
    wordMask,
    isRelative: true,
  }));
  const addAbsoluteDate = (range: DateRange, { wordMask }: Span<unknown>): void => {
    references.push({ ...range, wordMask, isRelative: false });
  };
  const months = findPhrases(words, MONTH_PHRASES);
  for (const month of months) addAbsoluteDate(getMonthRange(0, month.value), month);
  for (const number of numbers) {
    const value = Number(number.value);
    if (value >= 1990 && value < 2100) addAbsoluteDate(getYearRange(value), number);
    const month = value >= 1 && value <= 31 && months.find(span => areAdjacent(words, span, number));
    if (!month) continue;
    const date = createDateKey(0, month.value, value);
    addAbsoluteDate({ minDate: date, maxDate: date, spellings: [] }, number);
  }
  return references;
}
