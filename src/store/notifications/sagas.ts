import { buffers, eventChannel } from 'redux-saga';
import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import { listNewMessages } from '../../domain/messaging/threads';
import { getServices } from '../effects';
import type { StoreModule } from '../types';
import { messageReceived, notificationsListed, notificationsSlice, selectNotifications } from './slice';

export function* refreshNotifications(): SagaGenerator<void> {
  const { clock, notificationListener } = yield* getServices();
  const notifications = yield* call(notificationListener.getActiveNotifications);
  const previous = yield* select(selectNotifications);
  yield* put(notificationsListed(notifications));
  // The notifications that the listener finds on connecting have not just arrived.
  if (!previous.isConnected) return;
  for (const message of listNewMessages(previous.threads, notifications.threads, clock.getNow()))
    yield* put(messageReceived(message));
}

export const notificationsModule: StoreModule = {
  slice: notificationsSlice,
  *saga() {
    const { notificationListener } = yield* getServices();
    // The changes that occur during a refresh cause one further refresh.
    const changes = eventChannel<true>(emit => notificationListener.onChange(() => emit(true)), buffers.sliding(1));
    try {
      do yield* refreshNotifications();
      while (yield* take(changes));
    } finally {
      changes.close();
    }
  },
};
