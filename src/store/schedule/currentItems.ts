import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { ClockReading, ScheduledItem } from '../../domain/schedule/item';
import { advanceItem } from '../../domain/schedule/transitions';
import { getServices } from '../effects';
import { loadPersisted } from '../persistence/sagas';
import { itemsStored, scheduleBinding, selectItems } from './slice';

export function* readClock(): SagaGenerator<ClockReading> {
  const { clock } = yield* getServices();
  return { now: clock.getNow(), timeZone: clock.getTimeZone() };
}

export function* advanceItems(reading: ClockReading): SagaGenerator<ScheduledItem[]> {
  const items = yield* select(selectItems);
  const changedItems = items.map(item => advanceItem(item, reading)).filter((item, index) => item !== items[index]);
  if (changedItems.length > 0) yield* put(itemsStored(changedItems));
  return yield* select(selectItems);
}

/** Returns every item as of now, ordered by `dueAt`. Throws when storage cannot be read. */
export function* getCurrentItems(): SagaGenerator<ScheduledItem[]> {
  yield* loadPersisted(scheduleBinding);
  return yield* advanceItems(yield* readClock());
}
