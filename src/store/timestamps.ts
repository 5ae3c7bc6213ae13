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

/** Copies property descriptors because redux-saga marks the actions that it dispatches with a non-enumerable key. */
function addTimestamp(action: Action, timestamp: number): unknown {
  return Object.defineProperties({}, { ...Object.getOwnPropertyDescriptors(action), timestamp: { value: timestamp } });
}
