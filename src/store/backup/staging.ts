import { millisecondsInDay } from 'date-fns/constants';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import * as z from 'zod';
import type { BackupRecord, BackupStatus } from '../../../contracts/backup';
import { selectAccount } from '../account/slice';
import { messageChunkFormat } from '../conversations/messageRepository';
import { getServices } from '../effects';
import type { PersistenceBinding } from '../persistence/bindings';
import { decodeRecord, readRecords, writeRecords } from '../persistence/recordStorage';
import { clearPartition } from './ledger';
import { listBackedUpBindings, MESSAGE_COLLECTION_PREFIX } from './localRecords';
import { RecordBatch } from './recordBatch';
import { requestBackupEndpoint } from './requests';
import { backupLinkSchema, operationProgressed } from './slice';

// A restore is atomic because it is first staged in full. Nothing is applied before its manifest is written, and
// from then on it is applied, at a later start if necessary, until it is complete.

const PARTITION = 'restoreStaging';
const MANIFEST_KEY = 'manifest';
const CHECKPOINT_KEY = 'checkpoint';
export const CHECKPOINT_LIFETIME_MS = 2 * millisecondsInDay;
/** Keeps a chunk below the 2 MB limit of a stored value. */
const MAX_CHUNK_LENGTH = 550_000;

const chunkKeysSchema = z.object({ recordChunkKeys: z.array(z.string()), messageChunkKeys: z.array(z.string()) });
type ChunkKeys = z.infer<typeof chunkKeysSchema>;

const manifestSchema = chunkKeysSchema.extend({
  link: backupLinkSchema,
  clockOffsetMs: z.number(),
  /** The backup's single-value records replace this phone's, even if those are newer. */
  replacesSetup: z.boolean(),
});
export type RestoreManifest = z.infer<typeof manifestSchema>;

/** The state of a download after its last staged page. */
const checkpointSchema = z.object({
  userId: z.string(),
  /** Staged pages are reused only for the same revision of the backup. */
  revision: z.string(),
  startedAt: z.number(),
  chunkKeys: chunkKeysSchema,
  recordCount: z.int(),
  /** Absent before the first page, and `null` after the last. */
  cursor: z.string().nullish(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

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

function* readStagedValue<Data>(key: string, schema: z.ZodType<Data>): SagaGenerator<Data | undefined> {
  const services = yield* getServices();
  return (yield* call(() => readRecords(services, PARTITION, [key], { schema }))).get(key);
}

function* writeStagedValue<Data>(key: string, schema: z.ZodType<Data>, data: Data): SagaGenerator<void> {
  const services = yield* getServices();
  yield* call(() => writeRecords(services, PARTITION, [[key, data]], { schema }));
}

/** Stores `records` in chunks and appends their keys to `chunkKeys`. */
function* stageRecords(records: BackupRecord[], keyPrefix: string, chunkKeys: string[]): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const chunk = new RecordBatch(MAX_CHUNK_LENGTH);
  for (const [index, record] of records.entries()) {
    chunk.addRecord(record);
    const nextRecord = records[index + 1];
    if (nextRecord && chunk.acceptsRecord(nextRecord)) continue;
    const key = `${keyPrefix}/${chunkKeys.length}`;
    yield* call(storage.setItems, PARTITION, { [key]: JSON.stringify(chunk.takeRecords()) });
    chunkKeys.push(key);
  }
}

/** Downloads, validates and stages the page at `checkpoint`, and advances it. Only a failed request keeps earlier pages. */
function* stageNextPage(checkpoint: Checkpoint, generation: number): SagaGenerator<void> {
  const bindings = yield* listBackedUpBindings();
  const page = yield* requestBackupEndpoint('downloadBackup', { cursor: checkpoint.cursor ?? undefined });
  try {
    if (page.generation !== generation)
      throw new Error(`backup generation ${generation} was deleted during the restore`);
    page.records.forEach(record => validateRecord(record, bindings));
    const { recordChunkKeys, messageChunkKeys } = checkpoint.chunkKeys;
    const otherRecords = page.records.filter(record => !isMessageRecord(record));
    yield* stageRecords(otherRecords, 'records', recordChunkKeys);
    yield* stageRecords(page.records.filter(isMessageRecord), 'messages', messageChunkKeys);
    checkpoint.recordCount += page.records.length;
    checkpoint.cursor = page.nextCursor;
    yield* writeStagedValue(CHECKPOINT_KEY, checkpointSchema, checkpoint);
  } catch (error) {
    yield* clearStaging();
    throw error;
  }
}

/** Stages every page of the backup. It continues an interrupted download if the backup has not changed since. */
export function* stageBackup({
  userId,
  generation,
  lastBackupAt,
  recordCount,
}: BackupStatus): SagaGenerator<ChunkKeys> {
  const { clock } = yield* getServices();
  const revision = [generation, lastBackupAt, recordCount].join('/');
  let checkpoint = yield* readStagedValue(CHECKPOINT_KEY, checkpointSchema);
  if (checkpoint?.userId !== userId || checkpoint.revision !== revision) {
    yield* clearStaging();
    const chunkKeys = { recordChunkKeys: [], messageChunkKeys: [] };
    checkpoint = { userId, revision, startedAt: clock.getNow(), chunkKeys, recordCount: 0 };
  }
  while (true) {
    yield* put(operationProgressed({ phase: 'download', progress: Math.min(checkpoint.recordCount / recordCount, 1) }));
    if (checkpoint.cursor === null) return checkpoint.chunkKeys;
    yield* stageNextPage(checkpoint, generation);
  }
}

/** A removed chunk is empty. */
export function* readStagedChunk(key: string): SagaGenerator<BackupRecord[]> {
  const { storage } = yield* getServices();
  const items = yield* call(storage.getItems, PARTITION, [key]);
  return JSON.parse(items[key] ?? '[]') as BackupRecord[];
}

/** Frees the storage of applied chunks, which an interrupted restore then does not apply again. */
export function* removeStagedChunks(keys: string[]): SagaGenerator<void> {
  const { storage } = yield* getServices();
  yield* call(storage.removeItems, PARTITION, keys);
}

export function* commitRestore(manifest: RestoreManifest): SagaGenerator<void> {
  yield* writeStagedValue(MANIFEST_KEY, manifestSchema, manifest);
}

export function* readManifest(): SagaGenerator<RestoreManifest | undefined> {
  return yield* readStagedValue(MANIFEST_KEY, manifestSchema);
}

export function* clearStaging(): SagaGenerator<void> {
  // Removing many keys takes several transactions, and a checkpoint must not outlive any of its chunks.
  yield* removeStagedChunks([CHECKPOINT_KEY]);
  yield* clearPartition(PARTITION);
}

/** Keeps an uncommitted download only while it is recent and its account is signed in. */
export function* discardStaleDownload(): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const checkpoint = yield* readStagedValue(CHECKPOINT_KEY, checkpointSchema);
  const isResumable =
    checkpoint !== undefined &&
    checkpoint.userId === (yield* select(selectAccount))?.userId &&
    Math.abs(clock.getNow() - checkpoint.startedAt) < CHECKPOINT_LIFETIME_MS;
  if (!isResumable) yield* clearStaging();
}
