import { addDays } from 'date-fns/addDays';
import { createDate, findNthWeekday } from './calendar';

type HolidayRule =
  { month: number; day: number } | { month: number; weekday: number; ordinal: number } | { daysAfterEaster: number };

const HOLIDAY_RULES = {
  newYear: { month: 1, day: 1 },
  epiphany: { month: 1, day: 6 },
  martinLutherKing: { month: 1, weekday: 1, ordinal: 3 },
  valentine: { month: 2, day: 14 },
  presidents: { month: 2, weekday: 1, ordinal: 3 },
  saintPatrick: { month: 3, day: 17 },
  ashWednesday: { daysAfterEaster: -46 },
  palmSunday: { daysAfterEaster: -7 },
  maundyThursday: { daysAfterEaster: -3 },
  goodFriday: { daysAfterEaster: -2 },
  easter: { daysAfterEaster: 0 },
  easterMonday: { daysAfterEaster: 1 },
  aprilFools: { month: 4, day: 1 },
  labor: { month: 5, day: 1 },
  mothers: { month: 5, weekday: 0, ordinal: 2 },
  memorial: { month: 5, weekday: 1, ordinal: -1 },
  fathers: { month: 6, weekday: 0, ordinal: 3 },
  juneteenth: { month: 6, day: 19 },
  usIndependence: { month: 7, day: 4 },
  hispanicDay: { month: 10, day: 12 },
  halloween: { month: 10, day: 31 },
  allSaints: { month: 11, day: 1 },
  dayOfTheDead: { month: 11, day: 2 },
  bonfireNight: { month: 11, day: 5 },
  veterans: { month: 11, day: 11 },
  thanksgiving: { month: 11, weekday: 4, ordinal: 4 },
  christmasEve: { month: 12, day: 24 },
  christmas: { month: 12, day: 25 },
  boxingDay: { month: 12, day: 26 },
  newYearsEve: { month: 12, day: 31 },
} satisfies Record<string, HolidayRule>;

export type HolidayId = keyof typeof HOLIDAY_RULES;

const REGIONAL_RULES: Partial<Record<HolidayId, [regions: string[], rule: HolidayRule][]>> = {
  labor: [[['US', 'CA', 'PR'], { month: 9, weekday: 1, ordinal: 1 }]],
  thanksgiving: [[['CA'], { month: 10, weekday: 1, ordinal: 2 }]],
  mothers: [
    [['ES', 'PT'], { month: 5, weekday: 0, ordinal: 1 }],
    [['MX', 'GT', 'SV'], { month: 5, day: 10 }],
    [['GB', 'IE'], { daysAfterEaster: -21 }],
    [['AR'], { month: 10, weekday: 0, ordinal: 3 }],
    [['PY'], { month: 5, day: 15 }],
    [['BO'], { month: 5, day: 27 }],
    [['NI'], { month: 5, day: 30 }],
    [['DO'], { month: 5, weekday: 0, ordinal: -1 }],
    [['CR'], { month: 8, day: 15 }],
    [['PA'], { month: 12, day: 8 }],
  ],
  fathers: [
    [['ES', 'PT', 'BO', 'HN'], { month: 3, day: 19 }],
    [['GT', 'SV'], { month: 6, day: 17 }],
    [['NI'], { month: 6, day: 23 }],
    [['UY'], { month: 7, weekday: 0, ordinal: 2 }],
    [['DO'], { month: 7, weekday: 0, ordinal: -1 }],
    [['AU', 'NZ'], { month: 9, weekday: 0, ordinal: 1 }],
  ],
};

/** Gregorian computus, in the form published by Oudin. */
function computeEaster(year: number): Date {
  const goldenNumber = year % 19;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const epact = (solarCorrection - Math.floor((8 * century + 13) / 25) + 19 * goldenNumber + 15) % 30;
  const fullMoonOffset = epact === 29 || (epact === 28 && goldenNumber > 10) ? epact - 1 : epact;
  const fullMoonWeekday = (year + Math.floor(year / 4) + fullMoonOffset + 2 - solarCorrection) % 7;
  return new Date(year, 2, 28 + fullMoonOffset - fullMoonWeekday);
}

/** Returns the date of `holiday` in `year`, as observed in `region` (ISO 3166-1 alpha-2). */
export function getHolidayDate(holiday: HolidayId, year: number, region = ''): Date | null {
  const rule: HolidayRule =
    REGIONAL_RULES[holiday]?.find(([regions]) => regions.includes(region))?.[1] ?? HOLIDAY_RULES[holiday];
  if ('daysAfterEaster' in rule) return addDays(computeEaster(year), rule.daysAfterEaster);
  if ('day' in rule) return createDate(year, rule.month, rule.day);
  return findNthWeekday(year, rule.month, rule.weekday, rule.ordinal);
}
