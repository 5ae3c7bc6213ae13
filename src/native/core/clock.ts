import type { ClockService } from '../../services/core/clock';
import { adaptEventEmitter } from '../adaptEventEmitter';
import type { Spec } from '../specs/NativeSystem';

export function createClockService(nativeSystem: Spec): ClockService {
  let engineTimeZone: string | undefined;

  /** Hermes caches the UTC offsets of `Date`, and React Native does not reset them when the time zone changes. */
  function syncTimeZone(): string {
    const timeZone = nativeSystem.getTimeZone();
    if (timeZone !== engineTimeZone) nativeSystem.resetTimeZoneCache();
    engineTimeZone = timeZone;
    return timeZone;
  }

  return {
    getNow: Date.now,
    getTimeZone: syncTimeZone,
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    onChange: listener =>
      adaptEventEmitter(nativeSystem.onClockChange)(() => {
        syncTimeZone();
        listener();
      }),
  };
}
