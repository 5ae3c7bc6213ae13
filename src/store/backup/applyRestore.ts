import { all, call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { BackupRecord } from '../../../contracts/backup';
import { appendToGroup } from '../../domain/groups';
import { getMessageRepository, messageChunkFormat } from '../conversations/messageRepository';
import type { Message } from '../conversations/schemas';
import { loadOpenConversation } from '../conversations/sessionSagas';
import { messagesInvalidated } from '../conversations/sessionSlice';
import { selectConversation } from '../conversations/slice';
import { getServices } from '../effects';
import type { PersistenceBinding } from '../persistence/bindings';
import { decodeRecord } from '../persistence/recordStorage';
import { flushPersisted } from '../persistence/sagas';
import { linkBackup, writeRecordEntries } from './ledger';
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
import { FingerprintWriter, getMessageFingerprint } from './messageLedger';
import { operationProgressed } from './slice';
import {
  clearStaging,
  discardStaleDownload,
  readManifest,
  readStagedChunk,
  removeStagedChunks,
  type RestoreManifest,
} from './staging';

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
  yield* writeRecordEntries(
    updates
      .filter(({ local }) => !local || !hasChanged(local))
      .map(({ remote }) => [
        formatRecordKey(remote),
        { localUpdatedAt: remote.updatedAt, serverUpdatedAt: remote.updatedAt },
      ]),
  );
  yield* removeStagedChunks(recordChunkKeys);
}

/** Returns the `updatedAt` of each stored message by id. */
function* readMessageTimes(conversationId: string): SagaGenerator<Map<string, number>> {
  const repository = getMessageRepository(yield* getServices());
  const times = new Map<string, number>();
  for (let pageIndex = 0, pageCount = 1; pageIndex < pageCount; pageIndex++) {
    const page = yield* call(repository.readMessagePage, conversationId, pageIndex);
    pageCount = page.pageCount;
    page.messages.forEach(({ id, updatedAt }) => times.set(id, updatedAt));
  }
  return times;
}

function* omitDeletedConversations(messages: Map<string, Message[]>): SagaGenerator<[string, Message[]][]> {
  return yield* select((state: Parameters<typeof selectConversation>[0]) =>
    [...messages].filter(([id]) => {
      const conversation = selectConversation(state, id);
      return conversation && conversation.deletedAt === undefined;
    }),
  );
}

/** The server orders records by collection, so a conversation's messages are consecutive across the chunks. */
function* applyMessages({ messageChunkKeys }: RestoreManifest): SagaGenerator<void> {
  const repository = getMessageRepository(yield* getServices());
  const fingerprints = new FingerprintWriter();
  let current: { collection: string; conversationId: string; localTimes: Map<string, number> } | undefined;

  for (const [chunkIndex, key] of messageChunkKeys.entries()) {
    const newMessages = new Map<string, Message[]>();
    const changedMessages = new Map<string, Message[]>();
    for (const { collection, content } of yield* readStagedChunk(key)) {
      if (current?.collection !== collection) {
        const conversationId = collection.slice(MESSAGE_COLLECTION_PREFIX.length);
        current = { collection, conversationId, localTimes: yield* readMessageTimes(conversationId) };
        fingerprints.startConversation(conversationId);
      }
      for (const message of content === null ? [] : decodeRecord(messageChunkFormat, content)) {
        fingerprints.addFingerprint(getMessageFingerprint(message));
        const localTime = current.localTimes.get(message.id);
        if (localTime === undefined) appendToGroup(newMessages, current.conversationId, message);
        else if (message.updatedAt > localTime) appendToGroup(changedMessages, current.conversationId, message);
      }
    }
    yield* call(repository.insertMessages, yield* omitDeletedConversations(newMessages));
    const updates = yield* omitDeletedConversations(changedMessages);
    yield* all(updates.map(([conversationId, messages]) => call(repository.saveMessages, conversationId, messages)));
    yield* fingerprints.savePages();
    yield* removeStagedChunks([key]);
    yield* put(operationProgressed({ phase: 'apply', progress: (chunkIndex + 1) / messageChunkKeys.length }));
  }
  yield* put(messagesInvalidated());
  yield* loadOpenConversation();
}

/** Applies the committed restore, if there is one, and returns whether there was. Idempotent. */
export function* applyCommittedRestore(): SagaGenerator<boolean> {
  const manifest = yield* readManifest();
  if (!manifest) {
    yield* discardStaleDownload();
    return false;
  }
  yield* put(operationProgressed({ phase: 'apply', progress: 0 }));
  yield* linkBackup(manifest.link);
  yield* applyRecords(manifest);
  yield* applyMessages(manifest);
  yield* clearStaging();
  return true;
}
