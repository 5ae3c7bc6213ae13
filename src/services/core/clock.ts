import type { Subscribe, Unsubscribe } from '../subscription';

export interface ClockService {
  /** Epoch milliseconds. */
  getNow: () => number;
  /** IANA identifier. */
  getTimeZone: () => string;
  /** On Android the timeout does not fire while the app is in the background. */
  scheduleTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
  /** Emits when the system time or time zone is changed. `Date` uses the new zone by then. */
  onChange: Subscribe;
}
