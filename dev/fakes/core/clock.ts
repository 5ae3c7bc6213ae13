import type { ClockService } from '../../../src/services/core/clock';
import { createEmitter, type FakeDevice } from '../device';

const TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const MAX_NATIVE_TIMEOUT_MS = 2 ** 31 - 1;

export interface FakeClock extends ClockService {
  /** Moves the clock and fires the timeouts that have become due, in order. */
  setNow: (timestamp: number) => void;
  advanceBy: (durationMs: number) => void;
  /** Drops every pending timeout, as the end of the process does. */
  cancelTimeouts: () => void;
}

interface Timeout {
  dueAt: number;
  callback: () => void;
}

/** With `frozenAt`, time moves only through `setNow` and `advanceBy`. */
export function createFakeClock(device: FakeDevice, frozenAt?: number): FakeClock {
  const offsetMs = device.createDurableState('clockOffsetMs', 0);
  const changes = createEmitter();
  const timeouts = new Set<Timeout>();
  let nativeTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const getNow = (): number => (frozenAt ?? Date.now()) + offsetMs.get();
  const listTimeouts = (): Timeout[] => [...timeouts].sort((first, second) => first.dueAt - second.dueAt);

  function scheduleNativeTimeout(): void {
    clearTimeout(nativeTimeoutId);
    const nextTimeout = frozenAt === undefined ? listTimeouts()[0] : undefined;
    if (nextTimeout)
      nativeTimeoutId = setTimeout(fireDueTimeouts, Math.min(nextTimeout.dueAt - getNow(), MAX_NATIVE_TIMEOUT_MS));
  }

  function fireDueTimeouts(): void {
    for (const timeout of listTimeouts()) {
      if (timeout.dueAt <= getNow() && timeouts.delete(timeout)) timeout.callback();
    }
    scheduleNativeTimeout();
  }

  function advanceBy(durationMs: number): void {
    offsetMs.set(offsetMs.get() + durationMs);
    fireDueTimeouts();
    changes.emit();
  }

  return {
    getNow,
    getTimeZone: () => TIME_ZONE,
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueAt: getNow() + delayMs, callback };
      timeouts.add(timeout);
      scheduleNativeTimeout();
      return () => {
        timeouts.delete(timeout);
        scheduleNativeTimeout();
      };
    },
    onChange: changes.subscribe,
    setNow: timestamp => advanceBy(timestamp - getNow()),
    advanceBy,
    cancelTimeouts: () => timeouts.clear(),
  };
}
