import type { ClockService } from '../../services/core/clock';
import type { Unsubscribe } from '../../services/subscription';

export interface RefreshTask {
  /** Returns the time of the next run, in epoch milliseconds. */
  getDueAt: (now: number) => number;
  runTask: () => void;
}

export interface RefreshScheduler {
  /** Runs `task` at each due time and after a change of the system time. */
  addTask: (task: RefreshTask) => Unsubscribe;
}

/** Serves all tasks from one timeout. Without tasks it holds no timeout and no subscription. */
export function createRefreshScheduler(clock: ClockService): RefreshScheduler {
  const dueTimes = new Map<RefreshTask, number>();
  let cancelTimeout: Unsubscribe | undefined;
  let unsubscribeFromClock: Unsubscribe | undefined;

  function scheduleNextRun(): void {
    cancelTimeout?.();
    if (dueTimes.size === 0) return;
    const delayMs = Math.min(...dueTimes.values()) - clock.getNow();
    cancelTimeout = clock.scheduleTimeout(() => runTasks(clock.getNow()), Math.max(delayMs, 1));
  }

  function runTasks(latestDueAt: number): void {
    for (const [task, dueAt] of [...dueTimes]) {
      if (dueAt > latestDueAt || !dueTimes.has(task)) continue;
      task.runTask();
      if (dueTimes.has(task)) dueTimes.set(task, task.getDueAt(clock.getNow()));
    }
    scheduleNextRun();
  }

  return {
    addTask(task) {
      if (dueTimes.size === 0) unsubscribeFromClock = clock.onChange(() => runTasks(Infinity));
      dueTimes.set(task, task.getDueAt(clock.getNow()));
      scheduleNextRun();
      return () => {
        dueTimes.delete(task);
        if (dueTimes.size === 0) unsubscribeFromClock?.();
        scheduleNextRun();
      };
    },
  };
}

/** Returns the first time after `now` that is a whole number of intervals from `originAt`. */
export function getNextTickAt(now: number, intervalMs: number, originAt = 0): number {
  return originAt + (Math.floor((now - originAt) / intervalMs) + 1) * intervalMs;
}
