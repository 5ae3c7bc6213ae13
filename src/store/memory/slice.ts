import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { getFactIdentity, type FactContent } from '../../domain/memory/facts';
import { persistCollection, syncFields } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import type { StoreModule } from '../types';

const factSchema = z.object({
  id: z.string(),
  key: z.string(),
  value: z.string(),
  createdAt: z.number(),
  ...syncFields,
});
export type MemoryFact = z.infer<typeof factSchema>;

type MemoryState = Record<string, MemoryFact>;
const initialState: MemoryState = {};

/** A tombstone keeps none of the fact's text. */
function createTombstone(fact: MemoryFact, deletedAt: number): MemoryFact {
  return { ...fact, key: '', value: '', updatedAt: deletedAt, deletedAt };
}

/** Deletes by identity, because a restore can add another phone's record of the same key. */
function deleteMatchingFacts(state: MemoryState, action: PayloadAction<FactContent[]>): void {
  const identities = new Set(action.payload.map(getFactIdentity));
  for (const fact of Object.values(original(state) ?? {})) {
    if (fact.deletedAt === undefined && identities.has(getFactIdentity(fact)))
      state[fact.id] = createTombstone(fact, getActionTimestamp(action));
  }
}

const memorySlice = createSlice({
  name: 'memory',
  initialState,
  reducers: {
    /** Adds, edits or undeletes facts. Each replaces the fact that has the same key. */
    factsSaved(state, action: PayloadAction<(FactContent & { id: string })[]>) {
      const updatedAt = getActionTimestamp(action);
      deleteMatchingFacts(state, action);
      for (const { id, key, value } of action.payload)
        state[id] = { id, key, value, createdAt: state[id]?.createdAt ?? updatedAt, updatedAt };
    },
    factsDeleted: deleteMatchingFacts,
    factsRestored(state, { payload }: PayloadAction<MemoryFact[]>) {
      for (const fact of payload)
        state[fact.id] = fact.deletedAt !== undefined && fact.value ? createTombstone(fact, fact.updatedAt) : fact;
    },
  },
  selectors: { selectFactRecords: state => state },
});

export const { factsSaved, factsDeleted, factsRestored } = memorySlice.actions;
const { selectFactRecords } = memorySlice.selectors;

/** The latest value of each key, newest first. Load `memoryBinding` before reading it. */
export const selectFacts = createSelector([selectFactRecords], records => {
  const facts = Object.values(records)
    .filter(fact => fact.deletedAt === undefined)
    .sort((first, second) => first.updatedAt - second.updatedAt);
  return [...new Map(facts.map(fact => [getFactIdentity(fact), fact])).values()].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
});

export const memoryBinding = persistCollection({
  name: 'memory',
  schema: factSchema,
  select: selectFactRecords,
  restore: factsRestored,
  isBackedUp: true,
});

export const memoryModule: StoreModule = { slice: memorySlice, persistence: [memoryBinding] };
