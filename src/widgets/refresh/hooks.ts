import { weakMapMemoize } from '@reduxjs/toolkit';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useEffect, useReducer, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime, useServices } from '../../components/hooks/useRuntime';
import { selectIsBatterySaverOn } from '../../store/settings/slice';
import { useWidget } from '../context';
import { createQueryCache, type QueryResult, type WidgetQuery } from './queryCache';
import { createRefreshScheduler, getNextTickAt, type RefreshTask } from './scheduler';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

const getScheduler = weakMapMemoize(createRefreshScheduler);
const getQueryCache = weakMapMemoize(createQueryCache);

function getNextMidnight(now: number): number {
  return endOfDay(now).getTime() + 1;
}

function useScheduledNow(getDueAt: RefreshTask['getDueAt']): number {
  const { clock } = useServices();
  const { isVisible } = useWidget();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(
    () => (isVisible ? getScheduler(clock).addTask({ getDueAt, runTask: requestRender }) : undefined),
    [clock, getDueAt, isVisible],
  );
  return clock.getNow();
}

/** Returns the time, and renders a visible widget again at each multiple of `intervalMs` from `originAt`. */
export function useWidgetNow(intervalMs = MINUTE_MS, originAt = 0): number {
  return useScheduledNow(useCallback(now => getNextTickAt(now, intervalMs, originAt), [intervalMs, originAt]));
}

/** Returns the start of the local day, and renders a visible widget again at midnight. */
export function useWidgetToday(): number {
  return startOfDay(useScheduledNow(getNextMidnight)).getTime();
}

/** `query` must have a stable identity. */
export function useWidgetQuery<Data>(query: WidgetQuery<Data>): QueryResult<Data> & { refreshData: () => void } {
  const runtime = useRuntime();
  const cache = getQueryCache(runtime, getScheduler(runtime.services.clock));
  const { isVisible } = useWidget();
  const isBatterySaverOn = useSelector(selectIsBatterySaverOn);
  const observeQuery = useCallback(
    (listener: () => void) => cache.observeQuery(query, { isVisible, isBatterySaverOn }, listener),
    [cache, isBatterySaverOn, isVisible, query],
  );
  const refreshData = useCallback(() => cache.refreshQuery(query), [cache, query]);
  return { ...useSyncExternalStore(observeQuery, () => cache.getResult(query)), refreshData };
}
