import { select, type SagaGenerator } from 'typed-redux-saga';
import type { BackupKey } from '../../../contracts/backup';
import type { PersistenceBinding } from '../persistence/bindings';
import { getPersister, loadPersisted } from '../persistence/sagas';
import { getRecordEntries, type RecordEntry } from './ledger';

/** The messages of a conversation form the collection `messages/<conversation id>`. */
export const MESSAGE_COLLECTION_PREFIX = 'messages/';

/** A smaller difference between the clocks cannot be told from network latency. */
const CLOCK_TOLERANCE_MS = 30_000;

export interface SyncedData {
  updatedAt: number;
  deletedAt?: number;
}

export interface LocalRecord extends BackupKey {
  binding: PersistenceBinding;
  data: SyncedData;
  entry: RecordEntry | undefined;
}

export function formatRecordKey({ collection, id }: BackupKey): string {
  return `${collection}/${id}`;
}

/** Returns what to add to a time on the phone's clock to get the server's. */
export function getClockOffset(serverTime: number, phoneTime: number): number {
  return Math.abs(serverTime - phoneTime) > CLOCK_TOLERANCE_MS ? serverTime - phoneTime : 0;
}

/** A default, which has `updatedAt` 0, is never uploaded. */
export function hasChanged({ data, entry }: LocalRecord): boolean {
  return data.updatedAt !== 0 && data.updatedAt !== entry?.localUpdatedAt;
}

/** Converts `updatedAt` to the server's clock. An edit is always newer than the version that it was made to. */
export function getServerUpdatedAt(record: LocalRecord, clockOffsetMs: number, phoneTime: number): number {
  const syncedAt = record.entry?.serverUpdatedAt ?? 0;
  if (record.data.updatedAt === 0) return 0;
  if (!hasChanged(record)) return syncedAt;
  return Math.max(Math.round(Math.min(record.data.updatedAt, phoneTime) + clockOffsetMs), syncedAt + 1);
}

export function* listBackedUpBindings(): SagaGenerator<PersistenceBinding[]> {
  return (yield* getPersister()).bindings.filter(binding => binding.isBackedUp);
}

/** Returns the records of every backed-up binding, as they are at the time of the return. */
export function* listLocalRecords(): SagaGenerator<LocalRecord[]> {
  const bindings = yield* listBackedUpBindings();
  yield* loadPersisted(...bindings);
  const entries = yield* getRecordEntries();
  return yield* select((state: unknown) =>
    bindings.flatMap(binding =>
      binding.selectRecords(state).map(([id, data]) => {
        const entry = entries.get(formatRecordKey({ collection: binding.name, id }));
        return { collection: binding.name, id, binding, data: data as SyncedData, entry };
      }),
    ),
  );
}
