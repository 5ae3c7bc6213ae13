export { canCombineDateTimeParts, mergeDateTimeParts } from './mergeDateTimeParts';
export { getNextOccurrence, resolveRepeatWeekdays, type WeeklySchedule } from './recurrence';
export { resolveDateRange } from './resolveDateRange';
export { isImpossibleDate } from './resolveDay';
export { resolveDueAt, type DueAtOptions } from './resolveDueAt';
export { listCandidateHours } from './timeOfDay';
export type { DateRange, DateTimeParts, Recurrence, TimeOfDay, TimeSpan, Weekday } from './types';
