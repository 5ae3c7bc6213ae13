import { createAction, nanoid, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, all, call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import { planAlerts } from '../../domain/schedule/alertPlan';
import { DAY_MS } from '../../domain/schedule/occurrences';
import type { Alert } from '../../services/schedule/alerts';
import { appResumed, clockChanged } from '../device/slice';
import { getServices, waitForTimeout } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { settingsChanged } from '../settings/slice';
import { advanceItems, readClock } from './currentItems';
import { alertDelivered, itemsRemoved, scheduleBinding, selectEndedItems, selectItems } from './slice';
import { getScheduleWording } from './wording';

const RETRY_DELAY_MS = 5_000;
const ENDED_ITEM_RETENTION_MS = 7 * DAY_MS;
const MAX_ENDED_ITEM_COUNT = 30;

const syncRequested = createAction<string>('schedule/syncRequested');
const syncFinished = createAction<{ requestId: string; hasFailed: boolean }>('schedule/syncFinished');

function* removeOldItems(now: number): SagaGenerator<void> {
  const oldItems = (yield* select(selectEndedItems)).filter(
    ({ endedAt = 0 }, index) => index >= MAX_ENDED_ITEM_COUNT || now - endedAt > ENDED_ITEM_RETENTION_MS,
  );
  if (oldItems.length > 0) yield* put(itemsRemoved(oldItems.map(item => item.id)));
}

/**
 * Makes Android's alerts match the items, and returns the time of the next alert or `Infinity`.
 * `postedContents` holds the alerts that this process has posted. Others are posted again although they are listed
 * as pending, because a force stop removes the system's alarms and leaves that list.
 */
function* reconcileAlerts(postedContents: Set<string>): SagaGenerator<number> {
  const { alerts } = yield* getServices();
  // Throws when the items are unreadable, which leaves their alerts in place.
  yield* loadPersisted(scheduleBinding);
  const { pendingIds, displayedIds } = yield* call(alerts.listAlertIds);
  const reading = yield* readClock();
  const items = yield* advanceItems(reading);
  const { describeAlert } = yield* getScheduleWording();
  const plan = items.flatMap(item => planAlerts(item, reading).map(alert => describeAlert(item, alert)));
  const futureAlerts = plan.filter(alert => alert.displayAt > reading.now);
  const dueAlerts = plan.filter(alert => alert.displayAt <= reading.now);

  const deliveredIds = new Set([...displayedIds, ...items.map(item => item.deliveredAlertId)]);
  const isPosted = (alert: Alert): boolean =>
    pendingIds.includes(alert.id) && postedContents.has(JSON.stringify(alert));
  const missingAlerts = [
    ...dueAlerts.filter(alert => !deliveredIds.has(alert.id)),
    ...futureAlerts.filter(alert => !isPosted(alert)),
  ];
  const results = yield* call(() => Promise.allSettled(missingAlerts.map(alerts.postAlert)));

  const plannedIds = new Set(plan.map(alert => alert.id));
  const staleIds = [...pendingIds, ...displayedIds].filter(id => !plannedIds.has(id));
  if (staleIds.length > 0) yield* call(alerts.cancelAlerts, staleIds);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;

  const ringTimes = futureAlerts.filter(alert => alert.type === 'ring').map(alert => alert.displayAt);
  yield* call(alerts.saveRingTimes, ringTimes);
  postedContents.clear();
  for (const alert of futureAlerts) postedContents.add(JSON.stringify(alert));
  for (const alert of dueAlerts) yield* put(alertDelivered(alert));
  yield* removeOldItems(reading.now);
  return Math.min(...futureAlerts.map(alert => alert.displayAt));
}

/** Runs one reconciliation at a time, outside the requesting saga, whose cancellation must not interrupt it. */
export function* keepAlertsSynchronized(): SagaGenerator<void> {
  const { clock, logger } = yield* getServices();
  const triggers = yield* actionChannel<Action>(
    [syncRequested.type, appResumed.type, clockChanged.type, settingsChanged.type],
    buffers.expanding(),
  );
  const postedContents = new Set<string>();
  let trigger: Action | undefined;
  let hasFailed = false;
  while (true) {
    const requestId = syncRequested.match(trigger) ? trigger.payload : null;
    let nextSyncAt = Infinity;
    try {
      if (requestId || hasFailed || (yield* select(selectItems)).length > 0)
        nextSyncAt = yield* reconcileAlerts(postedContents);
      hasFailed = false;
    } catch (error) {
      logger.logError('synchronize alerts', error);
      hasFailed = true;
      nextSyncAt = clock.getNow() + RETRY_DELAY_MS;
    }
    if (requestId) yield* put(syncFinished({ requestId, hasFailed }));
    const delayMs = Math.min(nextSyncAt - clock.getNow(), DAY_MS);
    trigger =
      nextSyncAt === Infinity
        ? yield* take(triggers)
        : (yield* race({ action: take(triggers), timeout: call(waitForTimeout, delayMs) })).action;
  }
}

/** Returns whether Android's alerts now match the items. After a failure, the synchronization is retried. */
export function* synchronizeAlerts(): SagaGenerator<boolean> {
  const requestId = nanoid();
  const isResponse = (action: Action): boolean => syncFinished.match(action) && action.payload.requestId === requestId;
  const { response } = yield* all({
    response: take<ReturnType<typeof syncFinished>>(isResponse),
    request: put(syncRequested(requestId)),
  });
  return !response.payload.hasFailed;
}
