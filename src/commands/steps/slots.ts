import type { DateTimeParts } from '../../domain/time/types';

export interface StepsQuerySlots {
  /** Absent for today. */
  dateTime?: DateTimeParts;
}

/** Slots of `steps.setGoal`. */
export interface StepsGoalSlots {
  stepCount?: number;
}

/** "Since Monday" is the range from that day to today. */
export function buildStepsQuerySlots({
  since,
  dateTime,
}: StepsQuerySlots & { since?: DateTimeParts }): StepsQuerySlots {
  return { dateTime: since ? { ...since, end: { day: { dayOffset: 0 } } } : dateTime };
}
