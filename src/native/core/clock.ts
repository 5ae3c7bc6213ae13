import type { ClockService } from '../../services/core/clock';
import { adaptEventEmitter } from '../adaptEventEmitter';
import type { Spec } from '../specs/NativeSystem';

export function createClockService(nativeSystem: Spec): ClockService {
  return {
    getNow: Date.now,
    getTimeZone: () => nativeSystem.getTimeZone(),
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    onChange: adaptEventEmitter(nativeSystem.onClockChange),
  };
}
