import { resolveDueAt } from '../../domain/time/resolveDueAt';
import type { DateTimeParts } from '../../domain/time/types';
import type { ParseContext } from '../../nlu/types';
import type { ItemSelection } from '../selection';

export interface TimerSetSlots {
  durationSeconds?: number;
  /** "pizza" in "a pizza timer" or "a timer for the pizza". */
  name?: string;
  /** Without `durationSeconds`, the stopwatch is started. */
  isStopwatch?: boolean;
  /** Records a lap of the stopwatch. */
  isLap?: boolean;
  /** The length of a second timer, which becomes a command of its own. */
  addedSeconds?: number;
}

/** Slots of `timer.pause` and `timer.query`. */
export interface TimerSelection extends ItemSelection {
  name?: string;
  /** The length that the timer was set to, as in "the 10 minute timer". */
  durationSeconds?: number;
  /** The request says "stopwatch" instead of "timer". */
  isStopwatch?: boolean;
}

export interface TimerCancelSlots extends TimerSelection {
  /** "Delete" rather than "stop": the stopwatch loses its elapsed time. */
  isReset?: boolean;
}

export interface TimerResumeSlots extends TimerSelection {
  /** "Restart" or "reset": the timer runs again from its full length. */
  restarts?: boolean;
  /** "Reset" leaves the stopwatch stopped at zero. */
  isReset?: boolean;
}

export interface TimerAdjustSlots extends TimerSelection {
  /** Negative to shorten the timer. */
  deltaSeconds?: number;
  /** The sign of a `deltaSeconds` that is still to be asked for. */
  sign?: 1 | -1;
  /** Replaces the remaining time: "change the timer to 10 minutes". */
  remainingSeconds?: number;
}

export function buildTimerAdjustSlots(captures: TimerAdjustSlots): TimerAdjustSlots {
  const { deltaSeconds, sign = 1 } = captures;
  return { ...captures, deltaSeconds: deltaSeconds && sign * Math.abs(deltaSeconds) };
}

interface TimerSetCaptures extends TimerSetSlots {
  /** Lengths without a unit. */
  amount?: number;
  addedAmount?: number;
  endTime?: DateTimeParts;
}

/** A length without a unit is in minutes, unless the other length is in seconds, or it is small and the other is in hours. */
export function buildTimerSetSlots(captures: TimerSetCaptures, { now }: ParseContext): TimerSetSlots | null {
  const { amount, addedAmount, durationSeconds, addedSeconds, endTime } = captures;
  if (endTime) {
    const endAt = endTime.time && resolveDueAt(endTime, now);
    return endAt ? { durationSeconds: Math.ceil((endAt - now) / 1000) } : null;
  }
  const statedSeconds = durationSeconds ?? addedSeconds ?? 60;
  const isHours = statedSeconds % 3600 === 0 && (amount ?? addedAmount ?? 0) < 5;
  const unitSeconds = (statedSeconds % 60 === 0 ? 60 : 1) * (isHours ? 60 : 1);
  return {
    durationSeconds: durationSeconds ?? (amount && amount * unitSeconds),
    addedSeconds: addedSeconds ?? (addedAmount && addedAmount * unitSeconds),
  };
}
