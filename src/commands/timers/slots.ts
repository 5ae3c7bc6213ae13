import type { ItemSelection } from '../selection';

export interface TimerSetSlots {
  durationSeconds?: number;
  /** "pizza" in "a pizza timer" or "a timer for the pizza". */
  name?: string;
  /** Without `durationSeconds`, the stopwatch is started. */
  isStopwatch?: boolean;
  /** Records a lap of the stopwatch. */
  isLap?: boolean;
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
