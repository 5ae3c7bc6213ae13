import { call, put, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import type { BackupRecord, BackupStatus } from '../../../contracts/backup';
import { requestEndpoint } from '../account/requests';
import { messageChunkFormat } from '../conversations/messageRepository';
import { getServices } from '../effects';
import type { PersistenceBinding } from '../persistence/bindings';
import { decodeRecord, readRecords, writeRecords } from '../persistence/recordStorage';
import { clearPartition } from './ledger';
import { listBackedUpBindings, MESSAGE_COLLECTION_PREFIX } from './localRecords';
import { backupLinkSchema, operationProgressed } from './slice';
import { getRecordLength, isBatchFull } from './upload';

// A restore is atomic because it is first staged in full. Nothing is applied before its manifest is written, and
// from then on it is applied, at a later start if necessary, until it is complete.

const PARTITION = 'restoreStaging';
const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  link: backupLinkSchema,
  clockOffsetMs: z.number(),
  /** The backup's single-value records replace this phone's, even if those are newer. */
  replacesSetup: z.boolean(),
  recordChunkKeys: z.array(z.string()),
  messageChunkKeys: z.array(z.string()),
});
export type RestoreManifest = z.infer<typeof manifestSchema>;
type ChunkKeys = Pick<RestoreManifest, 'recordChunkKeys' | 'messageChunkKeys'>;

/** The backup has a record that this version of the app cannot read. */
export class UnreadableBackupError extends Error {
  override name = 'UnreadableBackupError';
}

function isMessageRecord({ collection }: BackupRecord): boolean {
  return collection.startsWith(MESSAGE_COLLECTION_PREFIX);
}

/** A collection without a binding was added by a later version of the app, and is ignored. */
function validateRecord(record: BackupRecord, bindings: PersistenceBinding[]): void {
  const format = isMessageRecord(record) ? messageChunkFormat : bindings.find(({ name }) => name === record.collection);
  try {
    if (format && record.content !== null) decodeRecord(format, record.content);
  } catch {
    throw new UnreadableBackupError(`a record of collection ${record.collection} is invalid or too new`);
  }
}

/** Stores `records` in chunks and appends their keys to `chunkKeys`. */
function* stageRecords(records: BackupRecord[], keyPrefix: string, chunkKeys: string[]): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const chunk: BackupRecord[] = [];
  let chunkLength = 0;
  for (const [index, record] of records.entries()) {
    chunk.push(record);
    chunkLength += getRecordLength(record);
    const nextRecord = records[index + 1];
    if (nextRecord && !isBatchFull(chunk.length, chunkLength, nextRecord)) continue;
    const key = `${keyPrefix}/${chunkKeys.length}`;
    yield* call(storage.setItems, PARTITION, { [key]: JSON.stringify(chunk.splice(0)) });
    chunkKeys.push(key);
    chunkLength = 0;
  }
}

/** Downloads, validates and stages every page of the backup. */
export function* stageBackup({ generation, recordCount }: BackupStatus): SagaGenerator<ChunkKeys> {
  const bindings = yield* listBackedUpBindings();
  const keys: ChunkKeys = { recordChunkKeys: [], messageChunkKeys: [] };
  let downloadedCount = 0;
  let cursor: string | undefined;
  do {
    const page = yield* requestEndpoint('downloadBackup', { cursor });
    if (page.generation !== generation)
      throw new Error(`backup generation ${generation} was deleted during the restore`);
    page.records.forEach(record => validateRecord(record, bindings));
    yield* stageRecords(
      page.records.filter(record => !isMessageRecord(record)),
      'records',
      keys.recordChunkKeys,
    );
    yield* stageRecords(page.records.filter(isMessageRecord), 'messages', keys.messageChunkKeys);
    downloadedCount += page.records.length;
    yield* put(operationProgressed({ phase: 'download', progress: Math.min(downloadedCount / recordCount, 1) }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return keys;
}

export function* readStagedChunk(key: string): SagaGenerator<BackupRecord[]> {
  const { storage } = yield* getServices();
  const items = yield* call(storage.getItems, PARTITION, [key]);
  return JSON.parse(items[key] ?? '[]') as BackupRecord[];
}

export function* commitRestore(manifest: RestoreManifest): SagaGenerator<void> {
  const services = yield* getServices();
  yield* call(() => writeRecords(services, PARTITION, [[MANIFEST_KEY, manifest]], { schema: manifestSchema }));
}

export function* readManifest(): SagaGenerator<RestoreManifest | undefined> {
  const services = yield* getServices();
  const records = yield* call(() => readRecords(services, PARTITION, [MANIFEST_KEY], { schema: manifestSchema }));
  return records.get(MANIFEST_KEY);
}

export function* clearStaging(): SagaGenerator<void> {
  yield* clearPartition(PARTITION);
}
