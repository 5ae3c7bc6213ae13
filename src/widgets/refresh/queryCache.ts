import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { Runtime } from '../../store/runtime';
import type { RefreshScheduler } from './scheduler';

const BATTERY_SAVER_INTERVAL_MS = 30 * 60_000;

/** Data from outside the store. It is polled at `intervalMs`, or read again when `subscribe` reports a change. */
export type WidgetQuery<Data> = { key: string; loadData: (runtime: Runtime) => Promise<Data> } & (
  { intervalMs: number } | { subscribe: (services: Services, listener: () => void) => Unsubscribe }
);

export interface QueryResult<Data> {
  data?: Data;
  hasFailed: boolean;
}

interface ObserverOptions {
  isVisible: boolean;
  isBatterySaverOn: boolean;
}

interface QueryCache {
  getResult: <Data>(query: WidgetQuery<Data>) => QueryResult<Data>;
  /** A hidden observer causes only the first read. */
  observeQuery: (query: WidgetQuery<unknown>, options: ObserverOptions, listener: () => void) => Unsubscribe;
  refreshQuery: (query: WidgetQuery<unknown>) => void;
}

interface CacheEntry {
  result: QueryResult<unknown>;
  requestedAt: number;
  requestCount: number;
  listeners: Set<() => void>;
}

const PENDING_RESULT: QueryResult<unknown> = { hasFailed: false };

/** Widgets with the same query key share its result and its polling interval. */
export function createQueryCache(runtime: Runtime, scheduler: RefreshScheduler): QueryCache {
  const { services } = runtime;
  const entries = new Map<string, CacheEntry>();

  function getEntry(key: string): CacheEntry {
    const entry = entries.get(key) ?? {
      result: PENDING_RESULT,
      requestedAt: -Infinity,
      requestCount: 0,
      listeners: new Set<() => void>(),
    };
    entries.set(key, entry);
    return entry;
  }

  async function loadResult({ key, loadData }: WidgetQuery<unknown>): Promise<void> {
    const entry = getEntry(key);
    const requestNumber = ++entry.requestCount;
    entry.requestedAt = services.clock.getNow();
    let result: QueryResult<unknown> = { hasFailed: true };
    try {
      result = { data: await loadData(runtime), hasFailed: false };
    } catch (error) {
      services.logger.logError('load widget data', error);
    }
    if (requestNumber !== entry.requestCount || JSON.stringify(result) === JSON.stringify(entry.result)) return;
    entry.result = result;
    entry.listeners.forEach(listener => listener());
  }

  function startRefreshing(query: WidgetQuery<unknown>, entry: CacheEntry, isBatterySaverOn: boolean): Unsubscribe {
    if ('subscribe' in query) {
      void loadResult(query);
      return query.subscribe(services, () => void loadResult(query));
    }
    const intervalMs = Math.max(query.intervalMs, isBatterySaverOn ? BATTERY_SAVER_INTERVAL_MS : 0);
    function refreshIfStale(): void {
      const ageMs = services.clock.getNow() - entry.requestedAt;
      if (ageMs < 0 || ageMs >= intervalMs) void loadResult(query);
    }
    refreshIfStale();
    return scheduler.addTask({ getDueAt: () => entry.requestedAt + intervalMs, runTask: refreshIfStale });
  }

  return {
    getResult: <Data>({ key }: WidgetQuery<Data>) => (entries.get(key)?.result ?? PENDING_RESULT) as QueryResult<Data>,
    observeQuery(query, { isVisible, isBatterySaverOn }, listener) {
      const entry = getEntry(query.key);
      entry.listeners.add(listener);
      const stopRefreshing = isVisible ? startRefreshing(query, entry, isBatterySaverOn) : undefined;
      if (entry.requestCount === 0) void loadResult(query);
      return () => {
        entry.listeners.delete(listener);
        stopRefreshing?.();
        // Deferred, since an observer whose options change subscribes again within the same React commit.
        void Promise.resolve().then(() => entry.listeners.size === 0 && entries.delete(query.key));
      };
    },
    refreshQuery: query => void loadResult(query),
  };
}
