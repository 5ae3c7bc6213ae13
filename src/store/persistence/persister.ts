import type { Store } from '@reduxjs/toolkit';
import type { CoreServices } from '../../services/core';
import type { Unsubscribe } from '../../services/subscription';
import type { PersistenceBinding } from './bindings';
import { readRecords, writeRecords } from './recordStorage';
import { loadStatusChanged, saveFailed } from './slice';

const RETRY_DELAY_MS = 5_000;

export interface Persister {
  bindings: PersistenceBinding[];
  /** Reads `binding` into the store once. After a rejection, the next call reads again. */
  loadBinding: (binding: PersistenceBinding) => Promise<void>;
  /** Resolves when the current state is in storage, and rejects when a write fails. */
  flushChanges: () => Promise<void>;
}

interface BindingState {
  savedSource: unknown;
  savedRecords: Map<string, unknown>;
  loadPromise: Promise<void> | null;
  isLoaded: boolean;
}

export function createPersister(services: CoreServices, store: Store, bindings: PersistenceBinding[]): Persister {
  const bindingStates = new Map(
    bindings.map((binding): [PersistenceBinding, BindingState] => [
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

  async function readBinding(binding: PersistenceBinding, bindingState: BindingState): Promise<void> {
    const keys = binding.fixedKeys ?? (await services.storage.listKeys(binding.partition));
    const records = await readRecords(services, binding.partition, keys, binding);
    if (!binding.fixedKeys) {
      // A record that changed in memory before the read is newer than its stored version.
      for (const [key, data] of binding.selectRecords(store.getState())) {
        if (data !== bindingState.savedRecords.get(key)) records.delete(key);
      }
    }
    records.forEach((data, key) => bindingState.savedRecords.set(key, data));
    if (records.size > 0) store.dispatch(binding.createRestoreAction([...records.values()]));
    bindingState.isLoaded = true;
    store.dispatch(loadStatusChanged({ bindingName: binding.name, status: 'loaded' }));
  }

  function loadBinding(binding: PersistenceBinding): Promise<void> {
    const bindingState = bindingStates.get(binding);
    if (!bindingState) throw new Error(`binding ${binding.name} is not registered in a store module`);
    bindingState.loadPromise ??= readBinding(binding, bindingState).catch((error: unknown) => {
      bindingState.loadPromise = null;
      services.logger.logError(`load ${binding.name}`, error);
      store.dispatch(loadStatusChanged({ bindingName: binding.name, status: 'failed' }));
      throw error;
    });
    return bindingState.loadPromise;
  }

  async function writeBinding([binding, bindingState]: [PersistenceBinding, BindingState]): Promise<void> {
    // Writing before a successful read could replace stored data with defaults.
    if (!bindingState.isLoaded) await loadBinding(binding);
    const source = binding.selectSource(store.getState());
    const records = new Map(binding.selectRecords(store.getState()));
    const changedRecords = [...records].filter(([key, data]) => data !== bindingState.savedRecords.get(key));
    const removedKeys = [...bindingState.savedRecords.keys()].filter(key => !records.has(key));
    if (changedRecords.length > 0) await writeRecords(services, binding.partition, changedRecords, binding);
    if (removedKeys.length > 0) await services.storage.removeItems(binding.partition, removedKeys);
    bindingState.savedSource = source;
    bindingState.savedRecords = records;
  }

  function listChangedBindings(): [PersistenceBinding, BindingState][] {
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

  return { bindings, loadBinding, flushChanges };
}
