import { call, put, type SagaGenerator } from 'typed-redux-saga';
import type * as z from 'zod';
import { COLLECTION_TOMBSTONE_ID, type BackupRecord } from '../../../contracts/backup';
import { MAX_BACKUP_BATCH_RECORD_COUNT } from '../../../contracts/limits';
import type { LoggerService } from '../../services/core/system';
import { requestEndpoint } from '../account/requests';
import { getMessageRepository, messageChunkFormat } from '../conversations/messageRepository';
import { messageSchema, type Conversation } from '../conversations/schemas';
import { conversationsBinding } from '../conversations/slice';
import { getServices } from '../effects';
import { encodeRecord } from '../persistence/recordStorage';
import {
  getMessageFingerprint,
  MESSAGE_LEDGER,
  readLedger,
  RECORD_LEDGER,
  writeLedger,
  type RecordEntry,
} from './ledger';
import {
  formatRecordKey,
  getServerUpdatedAt,
  hasChanged,
  listLocalRecords,
  MESSAGE_COLLECTION_PREFIX,
  type LocalRecord,
} from './localRecords';
import { operationProgressed } from './slice';

/** Keeps a request short on a slow connection, and a staged chunk below the 2 MB limit of a stored value. */
const MAX_BATCH_LENGTH = 400_000;

export function getRecordLength({ collection, id, content }: BackupRecord): number {
  return collection.length + id.length + (content?.length ?? 0);
}

/** Returns whether a batch of `recordCount` records and `totalLength` characters must end before `record`. */
export function isBatchFull(recordCount: number, totalLength: number, record: BackupRecord): boolean {
  if (recordCount === 0) return false;
  return recordCount === MAX_BACKUP_BATCH_RECORD_COUNT || totalLength + getRecordLength(record) > MAX_BATCH_LENGTH;
}

/** A deleted conversation keeps its title and messages while its Undo is on screen. */
function isUndoableDeletion({ binding, data }: LocalRecord): boolean {
  return binding === conversationsBinding && data.deletedAt !== undefined && (data as Conversation).title !== '';
}

/** One invalid record would replace its valid version and make the whole backup fail to restore. */
function checkRestorable(schema: z.ZodType, data: unknown, logger: LoggerService): boolean {
  const { error } = schema.safeParse(data);
  if (error) logger.logError('validate a record for backup', error);
  return !error;
}

export function* listChangedRecords(): SagaGenerator<LocalRecord[]> {
  const { logger } = yield* getServices();
  return (yield* listLocalRecords()).filter(
    record =>
      hasChanged(record) && !isUndoableDeletion(record) && checkRestorable(record.binding.schema, record.data, logger),
  );
}

/** Returns the records that bring a conversation's messages up to date, and its ledger entry after their upload. */
function* diffMessages(
  { id, content, updatedAt }: BackupRecord,
  uploadedFingerprints: Set<string>,
): SagaGenerator<[BackupRecord[], string[]]> {
  const collection = MESSAGE_COLLECTION_PREFIX + id;
  if (content === null) return [[{ collection, id: COLLECTION_TOMBSTONE_ID, updatedAt, content }], []];

  const services = yield* getServices();
  const messages = yield* call(getMessageRepository(services).readMessages, id);
  const records = messages
    .filter(message => !uploadedFingerprints.has(getMessageFingerprint(message)))
    .filter(message => checkRestorable(messageSchema, message, services.logger))
    .map(message => ({
      collection,
      id: message.id,
      updatedAt: Math.round(message.updatedAt),
      content: encodeRecord(messageChunkFormat, [message]),
    }));
  return [records, messages.map(getMessageFingerprint)];
}

/**
 * Uploads every changed record and returns the time of the backup. A ledger entry is written once the server has
 * acknowledged all that it covers, so an interrupted backup resumes at its last batch.
 */
export function* uploadChanges(generation: number, clockOffsetMs: number): SagaGenerator<number> {
  const { clock } = yield* getServices();
  const changes = yield* listChangedRecords();
  const conversationIds = changes.filter(({ binding }) => binding === conversationsBinding).map(({ id }) => id);
  const messageLedger = yield* readLedger(MESSAGE_LEDGER, conversationIds);
  const records: BackupRecord[] = [];
  const recordEntries: [string, RecordEntry][] = [];
  const messageEntries: [string, string[]][] = [];
  let batchLength = 0;
  let progress = 0;

  function* sendBatch(isPartial: boolean): SagaGenerator<number> {
    const { mergedAt } = yield* requestEndpoint('uploadBackup', { generation, records: records.splice(0), isPartial });
    batchLength = 0;
    for (const [, entry] of recordEntries) entry.serverUpdatedAt = Math.min(entry.serverUpdatedAt, mergedAt);
    yield* writeLedger(MESSAGE_LEDGER, messageEntries.splice(0));
    yield* writeLedger(RECORD_LEDGER, recordEntries.splice(0));
    yield* put(operationProgressed({ phase: 'upload', progress }));
    return mergedAt;
  }

  function* addRecords(addedRecords: BackupRecord[]): SagaGenerator<void> {
    for (const record of addedRecords) {
      if (isBatchFull(records.length, batchLength, record)) yield* sendBatch(true);
      records.push(record);
      batchLength += getRecordLength(record);
      progress += 1 / addedRecords.length / changes.length;
    }
  }

  for (const change of changes) {
    const { collection, id, binding, data } = change;
    const updatedAt = getServerUpdatedAt(change, clockOffsetMs, clock.getNow());
    const content = data.deletedAt === undefined ? encodeRecord(binding, data) : null;
    const record = { collection, id, updatedAt, content };
    if (binding === conversationsBinding) {
      const [messageRecords, fingerprints] = yield* diffMessages(record, new Set(messageLedger.get(id)));
      yield* addRecords([record, ...messageRecords]);
      messageEntries.push([id, fingerprints]);
    } else {
      yield* addRecords([record]);
    }
    recordEntries.push([formatRecordKey(change), { localUpdatedAt: data.updatedAt, serverUpdatedAt: updatedAt }]);
  }
  return yield* sendBatch(false);
}
