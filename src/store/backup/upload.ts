import { call, type SagaGenerator } from 'typed-redux-saga';
import type * as z from 'zod';
import { COLLECTION_TOMBSTONE_ID, type BackupRecord } from '../../../contracts/backup';
import type { LoggerService } from '../../services/core/system';
import { getMessageRepository, messageChunkFormat } from '../conversations/messageRepository';
import { messageSchema, type Conversation } from '../conversations/schemas';
import { conversationsBinding, isAwaitingPurge } from '../conversations/slice';
import { getServices } from '../effects';
import { encodeRecord } from '../persistence/recordStorage';
import { BatchUploader } from './batchUploader';
import { MESSAGE_LEDGER, readLedger } from './ledger';
import {
  formatRecordKey,
  getServerUpdatedAt,
  hasChanged,
  listLocalRecords,
  MESSAGE_COLLECTION_PREFIX,
  type LocalRecord,
} from './localRecords';
import { getMessageFingerprint, readFingerprints } from './messageLedger';

function isUndoableDeletion({ binding, data }: LocalRecord): boolean {
  return binding === conversationsBinding && isAwaitingPurge(data as Conversation);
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

/** Uploads the messages of the conversation `record` that are not in `uploadedFingerprints`, a page at a time. */
function* uploadMessages(
  uploader: BatchUploader,
  { id, content, updatedAt }: BackupRecord,
  uploadedFingerprints: Set<string>,
  progressShare: number,
): SagaGenerator<void> {
  const collection = MESSAGE_COLLECTION_PREFIX + id;
  uploader.fingerprints.startConversation(id);
  if (content === null)
    return yield* uploader.addRecord({ collection, id: COLLECTION_TOMBSTONE_ID, updatedAt, content });

  const services = yield* getServices();
  for (let pageIndex = 0, pageCount = 1; pageIndex < pageCount; pageIndex++) {
    const page = yield* call(getMessageRepository(services).readMessagePage, id, pageIndex);
    pageCount = page.pageCount;
    for (const message of page.messages) {
      const fingerprint = getMessageFingerprint(message);
      if (!uploadedFingerprints.has(fingerprint) && checkRestorable(messageSchema, message, services.logger)) {
        yield* uploader.addRecord({
          collection,
          id: message.id,
          updatedAt: Math.round(message.updatedAt),
          content: encodeRecord(messageChunkFormat, [message]),
        });
      }
      uploader.fingerprints.addFingerprint(fingerprint);
      uploader.progress += progressShare / pageCount / page.messages.length;
    }
  }
}

/**
 * Uploads every changed record and returns the time of the backup. The server rejects a whole batch that does not fit,
 * so deletions, which make room, are sent first and on their own, and conversations last. If the backup `isFull` and
 * nothing was deleted, conversations are left out and the result is `null`.
 */
export function* uploadChanges(
  generation: number,
  clockOffsetMs: number,
  isFull: boolean,
): SagaGenerator<number | null> {
  const { clock } = yield* getServices();
  const changes = yield* listChangedRecords();
  const deletions = changes.filter(({ data }) => data.deletedAt !== undefined);
  const edits = changes.filter(({ data }) => data.deletedAt === undefined);
  const conversations = edits.filter(({ binding }) => binding === conversationsBinding);
  const firstPages = yield* readLedger(
    MESSAGE_LEDGER,
    conversations.map(({ id }) => id),
  );
  const uploader = new BatchUploader(generation);
  let addedCount = 0;

  function* uploadGroup(group: LocalRecord[]): SagaGenerator<void> {
    if (group.length > 0) yield* uploader.sendPartialBatch();
    for (const change of group) {
      const { collection, id, binding, data } = change;
      const updatedAt = getServerUpdatedAt(change, clockOffsetMs, clock.getNow());
      const content = data.deletedAt === undefined ? encodeRecord(binding, data) : null;
      const record = { collection, id, updatedAt, content };
      yield* uploader.addRecord(record);
      if (binding === conversationsBinding) {
        yield* uploadMessages(uploader, record, yield* readFingerprints(id, firstPages.get(id)), 1 / changes.length);
      }
      const entry = { localUpdatedAt: data.updatedAt, serverUpdatedAt: updatedAt };
      uploader.recordEntries.push([formatRecordKey(change), entry]);
      uploader.progress = ++addedCount / changes.length;
    }
  }

  yield* uploadGroup(deletions);
  yield* uploadGroup(edits.filter(({ binding }) => binding !== conversationsBinding));
  if (isFull && deletions.length === 0 && conversations.length > 0) {
    yield* uploader.sendPartialBatch();
    return null;
  }
  yield* uploadGroup(conversations);
  return yield* uploader.sendLastBatch();
}
