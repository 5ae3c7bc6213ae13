import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getOpenItems, listSchema, type IndexedListItem, type List, type ListItem } from '../../domain/lists';
import { persistCollection } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';

type ListAction<Fields> = PayloadAction<{ listId: string } & Fields>;

const initialState: Record<string, List> = {};

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    listCreated(state, action: ListAction<{ name: string }>) {
      const { listId, name } = action.payload;
      state[listId] = { id: listId, name, items: [], createdAt: getActionTimestamp(action) };
    },
    listRenamed(state, { payload }: ListAction<{ name: string }>) {
      const list = state[payload.listId];
      if (list) list.name = payload.name;
    },
    listDeleted(state, { payload: listId }: PayloadAction<string>) {
      delete state[listId];
    },
    listsRestored(state, { payload }: PayloadAction<List[]>) {
      for (const list of payload) state[list.id] = list;
    },
    listItemsAdded(state, { payload }: ListAction<{ items: ListItem[] }>) {
      state[payload.listId]?.items.push(...payload.items);
    },
    listItemsChecked(state, { payload }: ListAction<{ itemIds: string[]; done: boolean }>) {
      const itemIds = new Set(payload.itemIds);
      for (const item of state[payload.listId]?.items ?? []) {
        if (itemIds.has(item.id)) item.done = payload.done;
      }
    },
    listItemEdited(state, { payload }: ListAction<{ itemId: string; text: string }>) {
      const item = state[payload.listId]?.items.find(({ id }) => id === payload.itemId);
      if (item) item.text = payload.text;
    },
    /** Moves an item to the index of the item `targetItemId`. */
    listItemMoved(state, { payload }: ListAction<{ itemId: string; targetItemId: string }>) {
      const items = state[payload.listId]?.items ?? [];
      const sourceIndex = items.findIndex(({ id }) => id === payload.itemId);
      const targetIndex = items.findIndex(({ id }) => id === payload.targetItemId);
      if (sourceIndex >= 0 && targetIndex >= 0) items.splice(targetIndex, 0, ...items.splice(sourceIndex, 1));
    },
    listItemsRemoved(state, { payload }: ListAction<{ itemIds: string[] }>) {
      const list = state[payload.listId];
      const itemIds = new Set(payload.itemIds);
      if (list) list.items = list.items.filter(({ id }) => !itemIds.has(id));
    },
    /** Reverts `listItemsRemoved` and keeps the changes made since. `entries` are in ascending order of index. */
    listItemsReinserted(state, { payload }: ListAction<{ entries: IndexedListItem[] }>) {
      const items = state[payload.listId]?.items ?? [];
      const presentIds = new Set(items.map(({ id }) => id));
      for (const { index, item } of payload.entries) {
        if (!presentIds.has(item.id)) items.splice(index, 0, item);
      }
    },
  },
  selectors: {
    selectListsById: state => state,
    selectList: (state, listId: string): List | undefined => state[listId],
  },
});

export const {
  listCreated,
  listRenamed,
  listDeleted,
  listsRestored,
  listItemsAdded,
  listItemsChecked,
  listItemEdited,
  listItemMoved,
  listItemsRemoved,
  listItemsReinserted,
} = listsSlice.actions;
export const { selectList } = listsSlice.selectors;
const { selectListsById } = listsSlice.selectors;

/** Oldest first. */
export const selectLists = createSelector([selectListsById], listsById =>
  Object.values(listsById).sort((first, second) => first.createdAt - second.createdAt),
);

export const selectOpenItemCount = createSelector([selectLists], lists => lists.flatMap(getOpenItems).length);

export const listsBinding = persistCollection({
  name: 'lists',
  schema: listSchema,
  select: selectListsById,
  restore: listsRestored,
});
