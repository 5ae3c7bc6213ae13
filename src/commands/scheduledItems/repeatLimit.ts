import { foldText } from '../../domain/text';
import type { DateTimeParts } from '../../domain/time/types';
import { parseDateTime } from '../../nlu/slots/dateTime';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|miercoles|jueves|viernes|sabado|domingo';
const WEEKDAY_RANGE_PATTERN = new RegExp(`(?:${WEEKDAY}) (?:until|till|through|hasta(?: el)?) (?:${WEEKDAY})`, 'g');
const START_PATTERN = /\b(?:starting|beginning|from|desde|a partir de|empezando)\b/;
const SPAN_PATTERN =
  /\b(?:for|durante|por) (?!la semana|los fines|next|this|week)(?:\w+ ){1,3}(?:days|weeks?|months?|dias|semanas?|mes|meses)\b/;
const END_WORDS = new Set(['until', 'till', 'through', 'hasta']);

/** Returns whether `request`, whose time is `dateTime`, asks for a repetition that ends: "every day until Friday". */
export function hasRepeatLimit(request: string, dateTime: DateTimeParts | undefined, context: ParseContext): boolean {
  const { day, recurrence, end, time } = dateTime ?? {};
  if (time && (end?.day ?? end?.offset?.days)) return true;
  if (!recurrence || (recurrence.kind === 'weekly' && recurrence.isSingleWeek)) return false;
  const text = foldText(request).replace(WEEKDAY_RANGE_PATTERN, '');
  const tokens = tokenizeText(text);
  return (
    SPAN_PATTERN.test(text) ||
    (day?.unit !== undefined && day.weekday === undefined && !START_PATTERN.test(text)) ||
    tokens.some((token, index) => END_WORDS.has(token.text) && parseDateTime(tokens, index + 1, context)?.value.day)
  );
}
