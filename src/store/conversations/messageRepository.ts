import { weakMapMemoize } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { CoreServices } from '../../services/core';
import { readRecords, writeRecords, type RecordFormat } from '../persistence/recordStorage';
import { messageSchema, type Message } from './schemas';

const PARTITION = 'messages';
/** Keeps a chunk of the longest messages below the 2 MB limit of a stored value. */
const MAX_CHUNK_MESSAGE_COUNT = 16;

export const messageChunkFormat: RecordFormat<Message[]> = { schema: z.array(messageSchema) };

type Chunks = Map<string, Message[]>;

/** Stores each conversation's messages in chunks with keys `<conversation id>/<chunk index>`. Calls run in order. */
export interface MessageRepository {
  /** Returns the messages oldest first. */
  readMessages: (conversationId: string) => Promise<Message[]>;
  /** Inserts or replaces `messages` by id, in one transaction. */
  saveMessages: (conversationId: string, messages: Message[]) => Promise<void>;
  deleteMessages: (conversationId: string) => Promise<void>;
}

function parseChunkKey(key: string): { conversationId: string; chunkIndex: number } {
  const separatorIndex = key.lastIndexOf('/');
  return { conversationId: key.slice(0, separatorIndex), chunkIndex: Number(key.slice(separatorIndex + 1)) };
}

/** Returns the chunks that change when `messages` are inserted into `chunks`. */
function upsertMessages(conversationId: string, chunks: Chunks, messages: Message[]): Chunks {
  const unsavedMessages = new Map(messages.map(message => [message.id, message]));
  const changedChunks: Chunks = new Map();
  let chunkIndex = 0;
  for (const [key, chunk] of chunks) {
    chunkIndex = Math.max(chunkIndex, parseChunkKey(key).chunkIndex);
    if (!chunk.some(message => unsavedMessages.has(message.id))) continue;
    changedChunks.set(
      key,
      chunk.map(message => unsavedMessages.get(message.id) ?? message),
    );
    chunk.forEach(message => unsavedMessages.delete(message.id));
  }
  const newMessages = [...unsavedMessages.values()];
  for (let offset = 0; offset < newMessages.length; chunkIndex++) {
    const key = `${conversationId}/${chunkIndex}`;
    const chunk = changedChunks.get(key) ?? chunks.get(key) ?? [];
    const appendedMessages = newMessages.slice(offset, offset + MAX_CHUNK_MESSAGE_COUNT - chunk.length);
    if (appendedMessages.length > 0) changedChunks.set(key, [...chunk, ...appendedMessages]);
    offset += appendedMessages.length;
  }
  return changedChunks;
}

function createMessageRepository(services: CoreServices): MessageRepository {
  let queue: Promise<unknown> = Promise.resolve();
  let keysByConversation: Map<string, string[]> | null = null;
  let cache: { conversationId: string; chunks: Chunks } | null = null;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => null);
    return result;
  }

  async function getKeyIndex(): Promise<Map<string, string[]>> {
    if (keysByConversation) return keysByConversation;
    const keyIndex = new Map<string, string[]>();
    for (const key of await services.storage.listKeys(PARTITION)) {
      const { conversationId } = parseChunkKey(key);
      const keys = keyIndex.get(conversationId) ?? [];
      keys.push(key);
      keyIndex.set(conversationId, keys);
    }
    keysByConversation = keyIndex;
    return keyIndex;
  }

  async function readChunks(conversationId: string): Promise<Chunks> {
    if (cache?.conversationId !== conversationId) {
      const keys = (await getKeyIndex()).get(conversationId) ?? [];
      cache = { conversationId, chunks: await readRecords(services, PARTITION, keys, messageChunkFormat) };
    }
    return cache.chunks;
  }

  return {
    readMessages: conversationId =>
      enqueueOperation(async () => {
        const chunks = await readChunks(conversationId);
        return [...chunks.values()].flat().sort((first, second) => first.createdAt - second.createdAt);
      }),
    saveMessages: (conversationId, messages) =>
      enqueueOperation(async () => {
        const chunks = await readChunks(conversationId);
        const changedChunks = upsertMessages(conversationId, chunks, messages);
        await writeRecords(services, PARTITION, [...changedChunks], messageChunkFormat);
        changedChunks.forEach((chunk, key) => chunks.set(key, chunk));
        (await getKeyIndex()).set(conversationId, [...chunks.keys()]);
      }),
    deleteMessages: conversationId =>
      enqueueOperation(async () => {
        const keyIndex = await getKeyIndex();
        await services.storage.removeItems(PARTITION, keyIndex.get(conversationId) ?? []);
        keyIndex.delete(conversationId);
        cache = null;
      }),
  };
}

export const getMessageRepository: (services: CoreServices) => MessageRepository =
  weakMapMemoize(createMessageRepository);
