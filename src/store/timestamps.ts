import type { Action, Middleware } from '@reduxjs/toolkit';
import type { ClockService } from '../services/core/clock';

/** Adds the dispatch time to every action, so that reducers can set `updatedAt` and stay pure. */
export function createTimestampMiddleware(clock: ClockService): Middleware {
  return () => next => action => next(addTimestamp(action as Action, clock.getNow()));
}

/** Returns the epoch milliseconds at which `action` was dispatched. */
export function getActionTimestamp(action: Action & { timestamp?: number }): number {
  return action.timestamp ?? 0;
}

/** Modifies `action` if it can, because a copy would lose the non-enumerable key with which redux-saga marks it. */
function addTimestamp(action: Action, timestamp: number): unknown {
  const target = Object.isExtensible(action) ? action : { ...action };
  return Object.defineProperty(target, 'timestamp', { value: timestamp, configurable: true });
}
