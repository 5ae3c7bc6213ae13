import type { UnknownAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RecordFormat } from './recordStorage';

/** Fields of a backed-up record. A deleted record stays as a tombstone with `deletedAt` set. */
export const syncFields = { updatedAt: z.number(), deletedAt: z.number().optional() };

interface BindingOptions<Data> extends RecordFormat<Data> {
  /** Part of the storage format: never rename it. */
  name: string;
  /** Only for what Home's first frame needs. Other bindings load through `loadPersisted` or `usePersisted`. */
  loadsAtStartup?: boolean;
  /** Requires `syncFields` in each record. A default that the user has not changed has `updatedAt` 0. */
  isBackedUp?: boolean;
}

/** Connects part of the state to storage. Changes are detected by reference and written automatically. */
export interface PersistenceBinding extends BindingOptions<unknown> {
  partition: string;
  /** `null` when the binding owns every key of `partition`. */
  fixedKeys: string[] | null;
  /** Returns a value whose identity changes whenever a record does. */
  selectSource: (state: unknown) => unknown;
  selectRecords: (state: unknown) => [key: string, data: unknown][];
  /** Returns the only records that can differ from those of `previousSource`, or `null` if any can. */
  selectEdits?: (state: unknown, previousSource: unknown) => [key: string, data: unknown][] | null;
  createRestoreAction: (records: unknown[]) => UnknownAction;
}

/** Records by id. A change copies only `edits`, so its cost does not depend on the size of `base`. */
export interface LayeredRecords<Data> {
  /** Changes only when records are restored. */
  base: Record<string, Data>;
  /** Records added or changed since then. They take precedence over `base`. */
  edits: Record<string, Data>;
}

/** Persists one value. `restore` replaces it, so a binding that loads on demand must be loaded before it changes. */
export function persistValue<State, Data>({
  select,
  restore,
  ...options
}: BindingOptions<Data> & {
  select: (state: State) => NoInfer<Data>;
  restore: (data: NoInfer<Data>) => UnknownAction;
}): PersistenceBinding {
  return {
    ...options,
    partition: 'values',
    fixedKeys: [options.name],
    selectSource: state => select(state as State),
    selectRecords: state => [[options.name, select(state as State)]],
    createRestoreAction: ([data]) => restore(data as Data),
  };
}

/** Persists records by id, one key each. `restore` inserts or replaces the given records and keeps the others. */
export function persistCollection<State, Data>({
  select,
  restore,
  ...options
}: BindingOptions<Data> & {
  select: (state: State) => Record<string, NoInfer<Data>>;
  restore: (records: NoInfer<Data>[]) => UnknownAction;
}): PersistenceBinding {
  return {
    ...options,
    partition: options.name,
    fixedKeys: null,
    selectSource: state => select(state as State),
    selectRecords: state => Object.entries(select(state as State)),
    createRestoreAction: records => restore(records as Data[]),
  };
}

/** Like `persistCollection`, for a large collection that changes often. */
export function persistLayeredCollection<State, Data>({
  select,
  ...options
}: BindingOptions<Data> & {
  select: (state: State) => LayeredRecords<NoInfer<Data>>;
  restore: (records: NoInfer<Data>[]) => UnknownAction;
}): PersistenceBinding {
  return {
    ...persistCollection({ ...options, select: (state: State) => ({ ...select(state).base, ...select(state).edits }) }),
    selectSource: state => select(state as State),
    selectEdits(state, previousSource) {
      const { base, edits } = select(state as State);
      return base === (previousSource as LayeredRecords<Data>).base ? Object.entries(edits) : null;
    },
  };
}
