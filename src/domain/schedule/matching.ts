import { createNameIndex } from '../names/nameIndex';
import { resolveDateRange } from '../time/resolveDateRange';
import { listCandidateHours, PERIOD_HOURS } from '../time/timeOfDay';
import type { DateRange, DateTimeParts } from '../time/types';
import { isActive, type ClockReading, type ScheduledItem } from './item';
import { getWallClock, listOccurrences } from './occurrences';

const MIN_TEXT_SCORE = 0.7;

/** What a request says about the items that it means. Every given field must match. */
export interface ItemCriteria {
  /** Set by the option of a choice. It overrides the other fields. */
  itemId?: string;
  name?: string;
  query?: string;
  dateTime?: DateTimeParts;
  durationSeconds?: number;
  /** 1 is the first item, and -1 the one that was set last. */
  ordinal?: number;
}

export function hasCriteria({ itemId, name, query, dateTime, durationSeconds, ordinal }: ItemCriteria): boolean {
  return [itemId, name, query, dateTime, durationSeconds, ordinal].some(field => field !== undefined);
}

/** Returns the items whose text has the words of `query`, in their original order. */
export function filterByText<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const matches = createNameIndex(items, getText).search(query, { minScore: MIN_TEXT_SCORE });
  const matchedItems = new Set(matches.map(match => match.item));
  return items.filter(item => matchedItems.has(item));
}

/** Returns the days that `parts` names, or `null` for a time of day or a recurrence alone. */
export function resolveNamedDays(parts: DateTimeParts | undefined, now: number): DateRange | null {
  if (!parts || parts.recurrence || !(parts.day ?? parts.offset ?? parts.end?.offset)) return null;
  const { day, offset, end } = parts;
  return resolveDateRange({ day, offset, end: (end?.day ?? end?.offset) && { day: end.day, offset: end.offset } }, now);
}

/** Returns the first occurrence of `item` in `range` that is still to come, or `undefined`. */
export function findOccurrence(item: ScheduledItem, range: DateRange, timeZone: string): number | undefined {
  const laterOccurrences = listOccurrences(item, Math.max(range.startAt - 1, item.dueAt), timeZone);
  return [item.dueAt, ...laterOccurrences].find(dueAt => dueAt >= range.startAt && dueAt < range.endAt);
}

function matchesTimeOfDay(wallClock: number, { time, period, end }: DateTimeParts): boolean {
  const date = new Date(wallClock);
  const hour = date.getUTCHours() + date.getUTCMinutes() / 60;
  if (!time) return !period || (hour >= PERIOD_HOURS[period].startHour && hour < PERIOD_HOURS[period].endHour);
  const startHours = listCandidateHours(time, period).map(candidate => (candidate % 24) + time.minute / 60);
  const endTime = end?.time;
  if (!endTime) return startHours.includes(hour);
  const endHours = listCandidateHours(endTime, end.period).map(candidate => candidate + endTime.minute / 60);
  return startHours.some(start => hour >= start && hour <= (endHours.find(endHour => endHour > start) ?? 24));
}

function matchesDateTime(item: ScheduledItem, parts: DateTimeParts, { now, timeZone }: ClockReading): boolean {
  if (!matchesTimeOfDay(getWallClock(item, timeZone), parts)) return false;
  const { recurrence } = parts;
  if (recurrence) return recurrence.kind === 'weekly' && recurrence.weekdays.every(day => item.weekdays.includes(day));
  const range = resolveNamedDays(parts, now);
  return range ? isActive(item) && findOccurrence(item, range, timeZone) !== undefined : !parts.day;
}

export function matchItems(items: ScheduledItem[], criteria: ItemCriteria, reading: ClockReading): ScheduledItem[] {
  const { itemId, name, query = name, dateTime, durationSeconds, ordinal } = criteria;
  if (itemId !== undefined) return items.filter(item => item.id === itemId);
  const matches = (query ? filterByText(items, query, item => item.text) : items)
    .filter(item => durationSeconds === undefined || item.durationSeconds === durationSeconds)
    .filter(item => !dateTime || matchesDateTime(item, dateTime, reading));
  if (!ordinal) return matches;
  const item =
    ordinal > 0
      ? matches[ordinal - 1]
      : matches.sort((first, second) => first.createdAt - second.createdAt).at(ordinal);
  return item ? [item] : [];
}
