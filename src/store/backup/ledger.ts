import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import type { Message } from '../conversations/schemas';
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
/** Message fingerprints by conversation id. */
export const MESSAGE_LEDGER: LedgerTable<string[]> = { partition: 'backupMessageLedger', schema: z.array(z.string()) };

/** Identifies a version of a message within its conversation. 100,000 of them fit in one stored value. */
export function getMessageFingerprint({ id, updatedAt }: Message): string {
  return id.slice(-8) + updatedAt.toString(36);
}

export function* readLedger<Entry>(table: LedgerTable<Entry>, keys: string[]): SagaGenerator<Map<string, Entry>> {
  const services = yield* getServices();
  return yield* call(() => readRecords(services, table.partition, keys, table));
}

export function* writeLedger<Entry>(table: LedgerTable<Entry>, entries: [string, Entry][]): SagaGenerator<void> {
  const services = yield* getServices();
  if (entries.length > 0) yield* call(() => writeRecords(services, table.partition, entries, table));
}

export function* clearPartition(partition: string): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const keys = yield* call(storage.listKeys, partition);
  if (keys.length > 0) yield* call(storage.removeItems, partition, keys);
}

/** Makes the ledger describe `link`, emptying it if it described another backup. */
export function* linkBackup(link: BackupLink): SagaGenerator<void> {
  if (yield* select(selectIsLinkedTo, link)) return;
  yield* clearPartition(RECORD_LEDGER.partition);
  yield* clearPartition(MESSAGE_LEDGER.partition);
  yield* put(backupLinked(link));
  yield* flushPersisted();
}
