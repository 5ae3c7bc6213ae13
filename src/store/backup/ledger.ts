import { weakMapMemoize } from '@reduxjs/toolkit';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import type { CoreServices } from '../../services/core';
import { getServices } from '../effects';
import { readRecords, writeRecords, type RecordFormat } from '../persistence/recordStorage';
import { flushPersisted } from '../persistence/sagas';
import { backupLinked, selectIsLinkedTo, type BackupLink } from './slice';

// The ledger lists the versions that the linked backup has. Losing an entry only causes a repeated upload.

interface LedgerTable<Entry> extends RecordFormat<Entry> {
  partition: string;
}

const recordEntrySchema = z.object({
  /** The record's own `updatedAt`. The record has changed if it has any other value, earlier or later. */
  localUpdatedAt: z.number(),
  /** The time of that version on the server's clock. */
  serverUpdatedAt: z.number(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

/** By record key. */
export const RECORD_LEDGER: LedgerTable<RecordEntry> = { partition: 'backupRecordLedger', schema: recordEntrySchema };
/** Pages of message fingerprints. The key of a conversation's first page is its id. */
export const MESSAGE_LEDGER: LedgerTable<string[]> = { partition: 'backupMessageLedger', schema: z.array(z.string()) };

/** Every backup compares all records with the record ledger, so it is read once and then kept up to date in memory. */
const getRecordLedgerCache = weakMapMemoize(
  (_services: CoreServices): { entries?: Promise<Map<string, RecordEntry>> } => ({}),
);

export function* readLedger<Entry>(table: LedgerTable<Entry>, keys: string[]): SagaGenerator<Map<string, Entry>> {
  const services = yield* getServices();
  return yield* call(() => readRecords(services, table.partition, keys, table));
}

export function* writeLedger<Entry>(table: LedgerTable<Entry>, entries: [string, Entry][]): SagaGenerator<void> {
  const services = yield* getServices();
  if (entries.length > 0) yield* call(() => writeRecords(services, table.partition, entries, table));
}

export function* getRecordEntries(): SagaGenerator<Map<string, RecordEntry>> {
  const services = yield* getServices();
  const cache = getRecordLedgerCache(services);
  const entries = (cache.entries ??= services.storage
    .listKeys(RECORD_LEDGER.partition)
    .then(keys => readRecords(services, RECORD_LEDGER.partition, keys, RECORD_LEDGER))
    .catch((error: unknown) => {
      cache.entries = undefined;
      throw error;
    }));
  return yield* call(() => entries);
}

export function* writeRecordEntries(entries: [string, RecordEntry][]): SagaGenerator<void> {
  const cachedEntries = yield* getRecordEntries();
  yield* writeLedger(RECORD_LEDGER, entries);
  for (const [key, entry] of entries) cachedEntries.set(key, entry);
}

export function* clearPartition(partition: string): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const keys = yield* call(storage.listKeys, partition);
  if (keys.length > 0) yield* call(storage.removeItems, partition, keys);
}

/** Makes the ledger describe `link`, emptying it if it described another backup. */
export function* linkBackup(link: BackupLink): SagaGenerator<void> {
  if (yield* select(selectIsLinkedTo, link)) return;
  getRecordLedgerCache(yield* getServices()).entries = Promise.resolve(new Map<string, RecordEntry>());
  yield* clearPartition(RECORD_LEDGER.partition);
  yield* clearPartition(MESSAGE_LEDGER.partition);
  yield* put(backupLinked(link));
  yield* flushPersisted();
}
