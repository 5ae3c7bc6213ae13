import { select, type SagaGenerator } from 'typed-redux-saga';
import { PersonIndex, type Person } from '../../domain/contacts/personIndex';
import { RecipientResolver } from '../../domain/contacts/recipients';
import { getThreadAppName, SMS_LABEL } from '../../domain/messaging/apps';
import type { InstalledApp } from '../../services/apps/apps';
import type { MessageThread } from '../../services/communication/notificationListener';
import { loadFacts } from '../../store/memory/sagas';
import { refreshNotifications } from '../../store/notifications/sagas';
import { selectMessageThreads } from '../../store/notifications/slice';
import { requirePermission } from '../../store/permissions/sagas';
import type { MessagingApp } from './slots';

/** Returns the conversations that have a notification, most recent first. */
export function* loadThreads(appName?: MessagingApp): SagaGenerator<MessageThread[]> {
  yield* requirePermission('notificationAccess');
  yield* refreshNotifications();
  return (yield* select(selectMessageThreads)).filter(thread => !appName || getThreadAppName(thread) === appName);
}

export function* createSenderResolver(names: readonly string[]): SagaGenerator<RecipientResolver<Person>> {
  return new RecipientResolver(new PersonIndex([...new Set(names)].map(name => ({ name }))), yield* loadFacts());
}

export function getThreadAppLabel(thread: MessageThread, apps: readonly InstalledApp[]): string {
  if (getThreadAppName(thread) === 'sms') return SMS_LABEL;
  return apps.find(app => app.packageName === thread.packageName)?.label ?? thread.packageName;
}
