import type { Store } from '@reduxjs/toolkit';
import type { CoreServices } from '../../services/core';
import type { Unsubscribe } from '../../services/subscription';
import type { PersistenceBinding } from './bindings';
import { decodeRecords, writeRecords } from './recordStorage';
import { loadStatusesChanged, saveFailed, type LoadStatus } from './slice';

const RETRY_DELAY_MS = 5_000;

export interface Persister {
  bindings: PersistenceBinding[];
  /** Reads each binding into the store once. Rejects when one fails; the next call reads that one again. */
  loadBindings: (bindings: PersistenceBinding[]) => Promise<void>;
  /** Resolves when the current state is in storage, and rejects when a write fails. */
  flushChanges: () => Promise<void>;
}

interface BindingState {
  savedSource: unknown;
  savedRecords: Map<string, unknown>;
  loadPromise: Promise<void> | null;
  isLoaded: boolean;
}

type BindingEntry = [PersistenceBinding, BindingState];
type StoredItems = Record<string, string | null>;

export function createPersister(services: CoreServices, store: Store, bindings: PersistenceBinding[]): Persister {
  const bindingStates = new Map(
    bindings.map((binding): BindingEntry => [
      binding,
      {
        savedSource: binding.selectSource(store.getState()),
        savedRecords: new Map(binding.selectRecords(store.getState())),
        loadPromise: null,
        isLoaded: false,
      },
    ]),
  );
  let runningFlush: Promise<unknown> = Promise.resolve();
  let queuedFlush: Promise<void> | null = null;
  let cancelRetry: Unsubscribe | null = null;

  async function readPartition(partition: string, entries: BindingEntry[]): Promise<StoredItems> {
    const fixedKeys = entries.flatMap(([binding]) => (binding.partition === partition && binding.fixedKeys) || []);
    const keys = fixedKeys.length > 0 ? fixedKeys : await services.storage.listKeys(partition);
    return services.storage.getItems(partition, keys);
  }

  async function restoreBinding([binding, bindingState]: BindingEntry, partitionItems: StoredItems): Promise<void> {
    const items = Object.entries(partitionItems).filter(([key]) => binding.fixedKeys?.includes(key) ?? true);
    const records = await decodeRecords(services, binding.partition, items, binding);
    if (!binding.fixedKeys) {
      // A record that changed in memory before the read is newer than its stored version.
      for (const [key, data] of binding.selectRecords(store.getState())) {
        if (data !== bindingState.savedRecords.get(key)) records.delete(key);
      }
    }
    records.forEach((data, key) => bindingState.savedRecords.set(key, data));
    if (records.size > 0) store.dispatch(binding.createRestoreAction([...records.values()]));
    bindingState.isLoaded = true;
  }

  /** Reads each partition of `entries` once, and reports all statuses in one action. Sets every `loadPromise`. */
  function startLoading(entries: BindingEntry[]): void {
    const reads = new Map<string, Promise<StoredItems>>();
    const restorations = entries.map(async entry => {
      const [{ name, partition }] = entry;
      const read = reads.get(partition) ?? readPartition(partition, entries);
      reads.set(partition, read);
      try {
        await restoreBinding(entry, await read);
      } catch (error) {
        services.logger.logError(`load ${name}`, error);
        throw error;
      }
    });
    const completion = Promise.allSettled(restorations).then(() => {
      const statuses: Record<string, LoadStatus> = {};
      for (const [{ name }, bindingState] of entries) {
        statuses[name] = bindingState.isLoaded ? 'loaded' : 'failed';
        if (!bindingState.isLoaded) bindingState.loadPromise = null;
      }
      store.dispatch(loadStatusesChanged(statuses));
    });
    entries.forEach(([, bindingState], index) => {
      bindingState.loadPromise = completion.then(() => restorations[index]);
    });
  }

  async function loadBindings(requestedBindings: PersistenceBinding[]): Promise<void> {
    const entries = [...new Set(requestedBindings)].map((binding): BindingEntry => {
      const bindingState = bindingStates.get(binding);
      if (!bindingState) throw new Error(`binding ${binding.name} is not registered in a store module`);
      return [binding, bindingState];
    });
    const unreadEntries = entries.filter(([, { loadPromise }]) => !loadPromise);
    if (unreadEntries.length > 0) startLoading(unreadEntries);
    await Promise.all(entries.flatMap(([, { loadPromise }]) => loadPromise ?? []));
  }

  async function writeBinding([binding, bindingState]: BindingEntry): Promise<void> {
    // Writing before a successful read could replace stored data with defaults.
    if (!bindingState.isLoaded) await loadBindings([binding]);
    const source = binding.selectSource(store.getState());
    const { savedSource, savedRecords } = bindingState;
    const edits = binding.selectEdits?.(store.getState(), savedSource);
    const records = new Map(edits ?? binding.selectRecords(store.getState()));
    const changedRecords = [...records].filter(([key, data]) => data !== savedRecords.get(key));
    const removedKeys = edits ? [] : [...savedRecords.keys()].filter(key => !records.has(key));
    if (changedRecords.length > 0) await writeRecords(services, binding.partition, changedRecords, binding);
    if (removedKeys.length > 0) await services.storage.removeItems(binding.partition, removedKeys);
    bindingState.savedSource = source;
    for (const [key, data] of changedRecords) savedRecords.set(key, data);
    for (const key of removedKeys) savedRecords.delete(key);
  }

  function listChangedBindings(): BindingEntry[] {
    const state: unknown = store.getState();
    return [...bindingStates].filter(([binding, { savedSource }]) => binding.selectSource(state) !== savedSource);
  }

  async function writeChanges(): Promise<void> {
    queuedFlush = null;
    const results = await Promise.allSettled(listChangedBindings().map(writeBinding));
    const failure = results.find(result => result.status === 'rejected');
    const wasFailing = cancelRetry !== null;
    cancelRetry?.();
    cancelRetry = failure ? services.clock.scheduleTimeout(() => void flushChanges(), RETRY_DELAY_MS) : null;
    if (!failure) return;
    if (!wasFailing) {
      services.logger.logError('save state', failure.reason);
      store.dispatch(saveFailed());
    }
    throw failure.reason;
  }

  function flushChanges(): Promise<void> {
    if (!queuedFlush) {
      queuedFlush = runningFlush.then(writeChanges);
      runningFlush = queuedFlush.catch(() => null);
    }
    return queuedFlush;
  }

  store.subscribe(() => {
    if (!queuedFlush && !cancelRetry && listChangedBindings().length > 0) void flushChanges();
  });

  return { bindings, loadBindings, flushChanges };
}
