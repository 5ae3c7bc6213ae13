import type { MatchContext } from '../../nlu/types';

const MIN_YEAR = 1000;
/** Without its accent, "-ó" is also the first-person present, as in "cuándo trabajo". */
const PRETERITE_ENDING_PATTERN = /(ó|ujo|uvo|[ae]ron)$/i;

/** Rejects a match unless `year` is a four-digit year before the current one. */
export function requireHistoricalYear(slots: { year: number }, { now }: MatchContext): { year: number } | null {
  return slots.year >= MIN_YEAR && slots.year < new Date(now).getFullYear() ? slots : null;
}

/** Rejects a match unless `verb` has the ending of a Spanish third-person preterite. */
export function requirePreteriteVerb(slots: { verb: string }): { verb: string } | null {
  return PRETERITE_ENDING_PATTERN.test(slots.verb.normalize()) ? slots : null;
}
