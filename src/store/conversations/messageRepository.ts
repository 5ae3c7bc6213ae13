import { weakMapMemoize } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { CoreServices } from '../../services/core';
import { readRecords, writeRecords, type RecordFormat } from '../persistence/recordStorage';
import { messageSchema, type Message } from './schemas';

const PARTITION = 'messages';
/** Keeps a chunk of the longest messages below the 2 MB limit of a stored value. */
const MAX_CHUNK_MESSAGE_COUNT = 16;
const PAGE_CHUNK_COUNT = 32;

export const messageChunkFormat: RecordFormat<Message[]> = { schema: z.array(messageSchema) };

type Chunks = Map<string, Message[]>;

interface LoadedConversation {
  conversationId: string;
  chunks: Chunks;
  keysByMessageId: Map<string, string>;
}

/** Stores each conversation's messages in chunks with keys `<conversation id>/<chunk index>`. Calls run in order. */
interface MessageRepository {
  /** Returns the messages oldest first. */
  readMessages: (conversationId: string) => Promise<Message[]>;
  /** Returns the messages of up to `PAGE_CHUNK_COUNT` chunks in storage order, without loading the conversation. */
  readMessagePage: (conversationId: string, pageIndex: number) => Promise<{ messages: Message[]; pageCount: number }>;
  /** Stores messages whose ids are not stored yet, in one transaction and without loading their conversations. */
  insertMessages: (entries: [conversationId: string, messages: Message[]][]) => Promise<void>;
  /** Inserts or replaces `messages` by id, in one transaction. */
  saveMessages: (conversationId: string, messages: Message[]) => Promise<void>;
  deleteMessages: (conversationId: string) => Promise<void>;
}

function formatChunkKey(conversationId: string, chunkIndex: number): string {
  return `${conversationId}/${chunkIndex}`;
}

function listChunkKeys(conversationId: string, startIndex: number, endIndex: number): string[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) =>
    formatChunkKey(conversationId, startIndex + offset),
  );
}

/** Returns each conversation's greatest chunk index plus 1. A quarantined chunk leaves a gap below that. */
function countChunks(keys: string[]): Map<string, number> {
  const chunkCounts = new Map<string, number>();
  for (const key of keys) {
    const separatorIndex = key.lastIndexOf('/');
    const conversationId = key.slice(0, separatorIndex);
    const chunkCount = Number(key.slice(separatorIndex + 1)) + 1;
    if (chunkCount > (chunkCounts.get(conversationId) ?? 0)) chunkCounts.set(conversationId, chunkCount);
  }
  return chunkCounts;
}

/** Puts `messages` into `chunks` from chunk `startIndex` on, and returns the index after the last such chunk. */
function fillChunks(chunks: Chunks, conversationId: string, startIndex: number, messages: Message[]): number {
  let chunkIndex = startIndex;
  for (let offset = 0; offset < messages.length; offset += MAX_CHUNK_MESSAGE_COUNT) {
    chunks.set(formatChunkKey(conversationId, chunkIndex++), messages.slice(offset, offset + MAX_CHUNK_MESSAGE_COUNT));
  }
  return chunkIndex;
}

function cacheChunks({ chunks, keysByMessageId }: LoadedConversation, storedChunks: Chunks): void {
  storedChunks.forEach((chunk, key) => {
    chunks.set(key, chunk);
    chunk.forEach(message => keysByMessageId.set(message.id, key));
  });
}

/** Returns the chunks that change when `messages` are saved, and the resulting chunk count. */
function upsertMessages(
  { conversationId, chunks, keysByMessageId }: LoadedConversation,
  chunkCount: number,
  messages: Message[],
): [changedChunks: Chunks, chunkCount: number] {
  const changedChunks: Chunks = new Map();
  const getChunk = (key: string): Message[] => changedChunks.get(key) ?? chunks.get(key) ?? [];
  const newMessages = new Map<string, Message>();
  for (const message of messages) {
    const key = keysByMessageId.get(message.id);
    if (key === undefined) newMessages.set(message.id, message);
    else
      changedChunks.set(
        key,
        getChunk(key).map(stored => (stored.id === message.id ? message : stored)),
      );
  }
  if (newMessages.size === 0) return [changedChunks, chunkCount];
  const lastIndex = Math.max(chunkCount - 1, 0);
  const lastMessages = [...getChunk(formatChunkKey(conversationId, lastIndex)), ...newMessages.values()];
  return [changedChunks, fillChunks(changedChunks, conversationId, lastIndex, lastMessages)];
}

function createMessageRepository(services: CoreServices): MessageRepository {
  let queue: Promise<unknown> = Promise.resolve();
  let storedChunkCounts: Map<string, number> | undefined;
  let cache: LoadedConversation | null = null;

  function enqueueOperation<Result>(operation: (chunkCounts: Map<string, number>) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () =>
      operation((storedChunkCounts ??= countChunks(await services.storage.listKeys(PARTITION)))),
    );
    queue = result.catch(() => null);
    return result;
  }

  async function loadConversation(conversationId: string, chunkCount = 0): Promise<LoadedConversation> {
    if (cache?.conversationId !== conversationId) {
      const keys = listChunkKeys(conversationId, 0, chunkCount);
      const storedChunks = await readRecords(services, PARTITION, keys, messageChunkFormat);
      cache = { conversationId, chunks: new Map(), keysByMessageId: new Map() };
      cacheChunks(cache, storedChunks);
    }
    return cache;
  }

  return {
    readMessages: conversationId =>
      enqueueOperation(async chunkCounts => {
        const { chunks } = await loadConversation(conversationId, chunkCounts.get(conversationId));
        return [...chunks.values()].flat().sort((first, second) => first.createdAt - second.createdAt);
      }),
    readMessagePage: (conversationId, pageIndex) =>
      enqueueOperation(async chunkCounts => {
        const chunkCount = chunkCounts.get(conversationId);
        if (!chunkCount) return { messages: [], pageCount: 0 };
        const startIndex = pageIndex * PAGE_CHUNK_COUNT;
        const keys = listChunkKeys(conversationId, startIndex, Math.min(startIndex + PAGE_CHUNK_COUNT, chunkCount));
        const chunks =
          cache?.conversationId === conversationId
            ? cache.chunks
            : await readRecords(services, PARTITION, keys, messageChunkFormat);
        const messages = keys.flatMap(key => chunks.get(key) ?? []);
        return { messages, pageCount: Math.ceil(chunkCount / PAGE_CHUNK_COUNT) };
      }),
    insertMessages: entries =>
      enqueueOperation(async chunkCounts => {
        const newChunks: Chunks = new Map();
        const newCounts = entries.map(([id, messages]) =>
          fillChunks(newChunks, id, chunkCounts.get(id) ?? 0, messages),
        );
        if (newChunks.size > 0) await writeRecords(services, PARTITION, [...newChunks], messageChunkFormat);
        entries.forEach(([id], index) => chunkCounts.set(id, newCounts[index]!));
        if (entries.some(([id]) => id === cache?.conversationId)) cache = null;
      }),
    saveMessages: (conversationId, messages) =>
      enqueueOperation(async chunkCounts => {
        const chunkCount = chunkCounts.get(conversationId) ?? 0;
        const conversation = await loadConversation(conversationId, chunkCount);
        const [changedChunks, newCount] = upsertMessages(conversation, chunkCount, messages);
        await writeRecords(services, PARTITION, [...changedChunks], messageChunkFormat);
        cacheChunks(conversation, changedChunks);
        chunkCounts.set(conversationId, newCount);
      }),
    deleteMessages: conversationId =>
      enqueueOperation(async chunkCounts => {
        const keys = listChunkKeys(conversationId, 0, chunkCounts.get(conversationId) ?? 0);
        await services.storage.removeItems(PARTITION, keys);
        chunkCounts.delete(conversationId);
        cache = null;
      }),
  };
}

export const getMessageRepository: (services: CoreServices) => MessageRepository =
  weakMapMemoize(createMessageRepository);
