import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isActive, isPending, scheduledItemSchema, type ScheduledItem } from '../../domain/schedule/item';
import type { ItemAction, ItemDraft } from '../../domain/schedule/transitions';
import type { Permission } from '../../services/core/permissions';
import type { Alert } from '../../services/schedule/alerts';
import { persistCollection } from '../persistence/bindings';

const initialState: Record<string, ScheduledItem> = {};

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    itemsStored(state, { payload }: PayloadAction<ScheduledItem[]>) {
      for (const item of payload) state[item.id] = item;
    },
    itemsRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state[id];
    },
    alertDelivered(state, { payload }: PayloadAction<Pick<Alert, 'id' | 'itemId'>>) {
      const item = state[payload.itemId];
      if (item) item.deliveredAlertId = payload.id;
    },
  },
  selectors: { selectItemsById: state => state },
});

export const { itemsStored, itemsRemoved, alertDelivered } = scheduleSlice.actions;
export const { selectItemsById } = scheduleSlice.selectors;

/** Every item, ordered by `dueAt`. */
export const selectItems = createSelector([selectItemsById], itemsById =>
  Object.values(itemsById).sort((first, second) => first.dueAt - second.dueAt),
);

/** The reminders and alarms that are going to fire, soonest first. */
export const selectUpcomingItems = createSelector([selectItems], items =>
  items.filter(item => item.kind !== 'timer' && isPending(item)),
);

/** Running, paused and fired timers, oldest first. */
export const selectTimers = createSelector([selectItemsById], itemsById =>
  Object.values(itemsById)
    .filter(item => item.kind === 'timer' && isActive(item))
    .sort((first, second) => first.createdAt - second.createdAt),
);

/** Dismissed and cancelled items, newest first, without the alarms that are switched off. */
export const selectEndedItems = createSelector([selectItems], items =>
  items
    .filter(item => !isActive(item) && !item.isSwitchedOff)
    .sort((first, second) => (second.endedAt ?? 0) - (first.endedAt ?? 0)),
);

// Requests of screens, cards and widgets. A failure is shown as a toast.
export const itemCreationRequested = createAction<ItemDraft>('schedule/itemCreationRequested');
export const itemActionRequested = createAction<{ id: string; action: ItemAction }>('schedule/itemActionRequested');
export const itemRestoreRequested = createAction<ScheduledItem[]>('schedule/itemRestoreRequested');
export const ringingStopRequested = createAction('schedule/ringingStopRequested');
export const permissionSettingsRequested = createAction<Permission>('schedule/permissionSettingsRequested');

export const scheduleBinding = persistCollection({
  name: 'scheduledItems',
  schema: scheduledItemSchema,
  loadsAtStartup: true,
  select: selectItemsById,
  restore: itemsStored,
});
