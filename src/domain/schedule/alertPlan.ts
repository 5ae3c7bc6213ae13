import type { Alert, AlertType } from '../../services/schedule/alerts';
import {
  isPending,
  isRepeating,
  isRinging,
  RING_DURATION_MS,
  type ClockReading,
  type ItemKind,
  type ScheduledItem,
} from './item';
import { listOccurrences } from './occurrences';

/** Occurrences after the next one that Android holds, so that an item repeats even if a background task fails. */
const SPARE_OCCURRENCE_COUNT = 2;
/** Another app's notification, or opening the shade, ends a looping sound. A new alert starts it again. */
const RING_RENEWAL_INTERVAL_MS = 60_000;

export type PlannedAlert = Omit<Alert, 'title' | 'body' | 'buttons'>;

function createAlert(item: ScheduledItem, type: AlertType, dueAt: number, displayAt = dueAt): PlannedAlert {
  const endsAt = { ring: dueAt + RING_DURATION_MS, countdown: dueAt, notice: undefined }[type];
  return { id: [item.id, type, dueAt, displayAt].join('/'), itemId: item.id, type, dueAt, displayAt, endsAt };
}

export function getDueAlertType(kind: ItemKind): AlertType {
  return kind === 'reminder' ? 'notice' : 'ring';
}

function planFiredAlerts(item: ScheduledItem, now: number): PlannedAlert[] {
  const { firedAt } = item;
  if (item.state !== 'fired' || firedAt === undefined) return [];
  if (item.kind === 'reminder') return [createAlert(item, 'notice', firedAt)];
  const missedAlert = createAlert(item, 'notice', firedAt, firedAt + RING_DURATION_MS);
  if (!isRinging(item, now)) return [missedAlert];
  const renewedAt = Math.max(firedAt, now - ((now - firedAt) % RING_RENEWAL_INTERVAL_MS));
  const ringTimes = [renewedAt, renewedAt + RING_RENEWAL_INTERVAL_MS].filter(time => time < missedAlert.displayAt);
  return [...ringTimes.map(displayAt => createAlert(item, 'ring', firedAt, displayAt)), missedAlert];
}

/** Returns the alerts of `item` that Android should display now or later. */
export function planAlerts(item: ScheduledItem, { now, timeZone }: ClockReading): PlannedAlert[] {
  const firedAlerts = planFiredAlerts(item, now);
  if (!isPending(item)) return firedAlerts;
  const spareOccurrences = isRepeating(item) ? listOccurrences(item, item.dueAt, timeZone, SPARE_OCCURRENCE_COUNT) : [];
  return [
    ...firedAlerts,
    ...[item.dueAt, ...spareOccurrences].map(dueAt => createAlert(item, getDueAlertType(item.kind), dueAt)),
    ...(item.kind === 'timer' ? [createAlert(item, 'countdown', item.dueAt, 0)] : []),
  ];
}
