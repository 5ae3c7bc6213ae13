import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { BackupRecord } from '../../../contracts/backup';
import { getMessageRepository, messageChunkFormat } from '../conversations/messageRepository';
import { loadOpenConversation } from '../conversations/sessionSagas';
import { messagesInvalidated } from '../conversations/sessionSlice';
import { selectConversationRecords } from '../conversations/slice';
import { getServices } from '../effects';
import type { PersistenceBinding } from '../persistence/bindings';
import { decodeRecord } from '../persistence/recordStorage';
import { flushPersisted } from '../persistence/sagas';
import { getMessageFingerprint, linkBackup, MESSAGE_LEDGER, RECORD_LEDGER, writeLedger } from './ledger';
import {
  formatRecordKey,
  getServerUpdatedAt,
  hasChanged,
  listBackedUpBindings,
  listLocalRecords,
  MESSAGE_COLLECTION_PREFIX,
  type LocalRecord,
  type SyncedData,
} from './localRecords';
import { operationProgressed } from './slice';
import { clearStaging, readManifest, readStagedChunk, type RestoreManifest } from './staging';

interface Comparison {
  remote: BackupRecord;
  local: LocalRecord | undefined;
  isRemoteNewer: boolean;
  /** The record is a single value, such as the layout or the settings. */
  isSetup: boolean;
}

export function* compareStagedRecords(chunkKeys: string[], clockOffsetMs: number): SagaGenerator<Comparison[]> {
  const { clock } = yield* getServices();
  const chunks: BackupRecord[][] = [];
  for (const key of chunkKeys) chunks.push(yield* readStagedChunk(key));
  const localRecords = new Map((yield* listLocalRecords()).map(record => [formatRecordKey(record), record]));
  return chunks.flat().map(remote => {
    const local = localRecords.get(formatRecordKey(remote));
    const isRemoteNewer = local
      ? remote.updatedAt > getServerUpdatedAt(local, clockOffsetMs, clock.getNow())
      : remote.content !== null;
    return { remote, local, isRemoteNewer, isSetup: Boolean(local?.binding.fixedKeys) };
  });
}

function getRestoredData(
  binding: PersistenceBinding,
  { remote: { content, updatedAt }, local }: Comparison,
): SyncedData {
  return content === null
    ? { ...local?.data, updatedAt, deletedAt: updatedAt }
    : { ...(decodeRecord(binding, content) as SyncedData), updatedAt };
}

function* applyRecords({ recordChunkKeys, clockOffsetMs, replacesSetup }: RestoreManifest): SagaGenerator<void> {
  const comparisons = yield* compareStagedRecords(recordChunkKeys, clockOffsetMs);
  const updates = comparisons.filter(({ isRemoteNewer, isSetup }) => isRemoteNewer || (isSetup && replacesSetup));
  for (const binding of yield* listBackedUpBindings()) {
    const records = updates
      .filter(({ remote }) => remote.collection === binding.name)
      .map(update => getRestoredData(binding, update));
    if (records.length > 0) yield* put(binding.createRestoreAction(records));
  }
  yield* flushPersisted();
  // A record that had local changes stays changed, because a conversation can have messages that the backup lacks.
  yield* writeLedger(
    RECORD_LEDGER,
    updates
      .filter(({ local }) => !local || !hasChanged(local))
      .map(({ remote }) => [
        formatRecordKey(remote),
        { localUpdatedAt: remote.updatedAt, serverUpdatedAt: remote.updatedAt },
      ]),
  );
}

/** Saves those of a conversation's `records` that are new to this phone, and returns the conversation's ledger entry. */
function* applyConversationMessages(conversationId: string, records: BackupRecord[]): SagaGenerator<string[]> {
  const conversation = (yield* select(selectConversationRecords))[conversationId];
  const repository = getMessageRepository(yield* getServices());
  const localMessages = yield* call(repository.readMessages, conversationId);
  if (!conversation || conversation.deletedAt !== undefined) return [];

  const localTimes = new Map(localMessages.map(({ id, updatedAt }) => [id, updatedAt]));
  const messages = records.flatMap(({ content }) =>
    content === null ? [] : decodeRecord(messageChunkFormat, content),
  );
  const newMessages = messages.filter(({ id, updatedAt }) => updatedAt > (localTimes.get(id) ?? -Infinity));
  if (newMessages.length > 0) yield* call(repository.saveMessages, conversationId, newMessages);
  return messages.map(getMessageFingerprint);
}

/** The server orders records by collection, so a conversation's messages are consecutive across the chunks. */
function* applyMessages({ messageChunkKeys }: RestoreManifest): SagaGenerator<void> {
  const conversationRecords: BackupRecord[] = [];
  const entries: [string, string[]][] = [];

  function* applyConversationUnless(nextCollection: string | null): SagaGenerator<void> {
    const collection = conversationRecords[0]?.collection;
    if (collection === undefined || collection === nextCollection) return;
    const conversationId = collection.slice(MESSAGE_COLLECTION_PREFIX.length);
    entries.push([conversationId, yield* applyConversationMessages(conversationId, conversationRecords.splice(0))]);
  }

  for (const [chunkIndex, key] of messageChunkKeys.entries()) {
    for (const record of yield* readStagedChunk(key)) {
      yield* applyConversationUnless(record.collection);
      conversationRecords.push(record);
    }
    yield* put(operationProgressed({ phase: 'apply', progress: (chunkIndex + 1) / messageChunkKeys.length }));
  }
  yield* applyConversationUnless(null);
  yield* writeLedger(MESSAGE_LEDGER, entries);
  yield* put(messagesInvalidated());
  yield* loadOpenConversation();
}

/** Applies the committed restore, if there is one, and returns whether there was. Idempotent. */
export function* applyCommittedRestore(): SagaGenerator<boolean> {
  const manifest = yield* readManifest();
  if (manifest) {
    yield* put(operationProgressed({ phase: 'apply', progress: 0 }));
    yield* linkBackup(manifest.link);
    yield* applyRecords(manifest);
    yield* applyMessages(manifest);
  }
  yield* clearStaging();
  return manifest !== undefined;
}
