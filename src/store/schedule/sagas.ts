import { all, call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { getDueAlertType } from '../../domain/schedule/alertPlan';
import {
  isActive,
  isPending,
  isRinging,
  MAX_ACTIVE_ITEM_COUNT,
  ScheduleError,
  type ItemKind,
  type ScheduledItem,
} from '../../domain/schedule/item';
import {
  buildItem,
  dismissItem,
  ITEM_ACTIONS,
  restoreItem,
  type ItemAction,
  type ItemDraft,
  type Transition,
} from '../../domain/schedule/transitions';
import type { AlertEvent } from '../../services/schedule/alerts';
import { getServices } from '../effects';
import { checkPermission, PermissionDeniedError, requirePermission } from '../permissions/sagas';
import { flushPersisted } from '../persistence/sagas';
import { synchronizeAlerts } from './alertSync';
import { getCurrentItems, readClock } from './currentItems';
import { itemsRemoved, itemsStored, selectItemsById } from './slice';

/** Throws `PermissionDeniedError` unless Android can alert the user of an item of `kind` on time. */
export function* requireAlertPermissions(kind: ItemKind): SagaGenerator<void> {
  const { alerts } = yield* getServices();
  for (const permission of ['notifications', 'exactAlarms'] as const) {
    // A request needs an activity, which a background task does not have.
    if (!(yield* checkPermission(permission))) yield* requirePermission(permission);
  }
  if (yield* call(alerts.checkBlocked, getDueAlertType(kind))) throw new PermissionDeniedError('notifications');
}

/** Returns once `items` are in storage and scheduled with Android. Otherwise it reverts them and throws. */
function* commitItems(items: ScheduledItem[]): SagaGenerator<ScheduledItem[]> {
  const ids = items.map(item => item.id);
  const otherItems = (yield* getCurrentItems()).filter(item => !ids.includes(item.id));
  if ([...otherItems, ...items].filter(isActive).length > MAX_ACTIVE_ITEM_COUNT) throw new ScheduleError('itemLimit');
  for (const kind of new Set(items.filter(isPending).map(item => item.kind))) yield* requireAlertPermissions(kind);

  const previousItemsById = yield* select(selectItemsById);
  yield* put(itemsStored(items));
  try {
    const { isSynchronized } = yield* all({ isSynchronized: call(synchronizeAlerts), flush: call(flushPersisted) });
    if (!isSynchronized) throw new Error(`alerts of ${items.length} items were not scheduled`);
    return items;
  } catch (error) {
    yield* put(itemsRemoved(ids.filter(id => !previousItemsById[id])));
    yield* put(itemsStored(ids.flatMap(id => previousItemsById[id] ?? [])));
    yield* synchronizeAlerts();
    throw error;
  }
}

/** Creates an item, or replaces the one with the id of `draft`. */
export function* createItem(draft: ItemDraft): SagaGenerator<ScheduledItem> {
  // An invalid draft fails before the permission dialog, and a timer starts after it.
  buildItem(draft, yield* readClock());
  yield* requireAlertPermissions(draft.kind);
  const item = buildItem(draft, yield* readClock());
  yield* commitItems([item]);
  return item;
}

function* applyTransition(ids: string[], transition: Transition): SagaGenerator<ScheduledItem[]> {
  const items = (yield* getCurrentItems()).filter(item => ids.includes(item.id));
  const reading = yield* readClock();
  return items.map(item => transition(item, reading));
}

/** Returns the changed items. An id that no longer exists is ignored. */
export function* changeItems(ids: string[], transition: Transition): SagaGenerator<ScheduledItem[]> {
  return yield* commitItems(yield* applyTransition(ids, transition));
}

export function* restoreItems(items: ScheduledItem[]): SagaGenerator<ScheduledItem[]> {
  const reading = yield* readClock();
  return yield* commitItems(items.map(item => restoreItem(item, reading)));
}

/** Needs no permission and is never reverted, so that nothing keeps an item ringing. */
export function* dismissItems(ids: string[]): SagaGenerator<void> {
  yield* put(itemsStored(yield* applyTransition(ids, dismissItem)));
  yield* synchronizeAlerts();
}

export function* runItemAction(id: string, action: ItemAction): SagaGenerator<void> {
  if (action === 'dismiss') yield* dismissItems([id]);
  else yield* changeItems([id], ITEM_ACTIONS[action]);
}

export function* getRingingItems(): SagaGenerator<ScheduledItem[]> {
  const items = yield* getCurrentItems();
  const { now } = yield* readClock();
  return items.filter(item => isRinging(item, now));
}

/** Stops the sound before it reads the items, which can fail. */
export function* stopRinging(): SagaGenerator<void> {
  const { alerts } = yield* getServices();
  yield* call(alerts.stopSound);
  yield* dismissItems((yield* getRingingItems()).map(item => item.id));
}

function getEventAction({ type, dueAt, action }: AlertEvent, item: ScheduledItem, now: number): ItemAction | null {
  if (action === 'display') return null;
  if (action !== 'press' && action !== 'remove') return action;
  if (item.state !== 'fired' || item.firedAt !== dueAt) return null;
  const isRingSwiped = action === 'remove' && type === 'ring' && isRinging(item, now);
  return type === 'notice' || isRingSwiped ? 'dismiss' : null;
}

/** Brings items, alerts and storage up to date after `event`, or after a reboot or clock change if there is none. */
export function* handleAlertEvent(event?: AlertEvent): SagaGenerator<void> {
  const { clock, logger } = yield* getServices();
  try {
    const item = (yield* getCurrentItems()).filter(isActive).find(({ id }) => id === event?.itemId);
    const action = event && item && getEventAction(event, item, clock.getNow());
    if (action) yield* runItemAction(item.id, action);
    else yield* synchronizeAlerts();
    yield* flushPersisted();
  } catch (error) {
    logger.logError('handle an alert event', error);
  }
}
