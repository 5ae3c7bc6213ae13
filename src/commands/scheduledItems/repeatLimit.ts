import { foldText } from '../../domain/text';
import type { DateTimeParts } from '../../domain/time/types';

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|miercoles|jueves|viernes|sabado|domingo';
const WEEKDAY_RANGE_PATTERN = new RegExp(`(?:${WEEKDAY}) (?:until|till|through|hasta(?: el)?) (?:${WEEKDAY})`, 'g');
const START_PATTERN = /\b(?:starting|beginning|from|desde|a partir de|empezando) (?:this|next|esta|la proxima|la) \w+/g;
const LIMIT_PATTERN = new RegExp(
  [
    `\\b(?:until|till|hasta|through (?:${WEEKDAY}))\\b`,
    '\\b(?:for|durante|por) (?:\\w+ ){1,3}(?:days|weeks?|months?|dias|semanas?|mes|meses)\\b',
    '\\b(?:this|next) (?:week|month)\\b',
    '\\b(?:est[ae]|proxim[ao]) (?:semana|mes)\\b|\\bsemana que viene\\b',
  ].join('|'),
);

/** Returns whether `request`, whose time is `dateTime`, asks for a repetition that ends: "every day until Friday". */
export function hasRepeatLimit(request: string, { recurrence, end, time }: DateTimeParts = {}): boolean {
  if (time && (end?.day ?? end?.offset?.days)) return true;
  const text = foldText(request).replace(WEEKDAY_RANGE_PATTERN, '').replace(START_PATTERN, '');
  return (
    recurrence !== undefined && LIMIT_PATTERN.test(text.replace(/durante la semana|fines de semana|for week days/g, ''))
  );
}
