import type { DateTimeParts } from '../../domain/time/types';

export interface StepsQuerySlots {
  /** Absent for today. */
  dateTime?: DateTimeParts;
}

/** Slots of `steps.setGoal`. */
export interface StepsGoalSlots {
  stepCount?: number;
}
