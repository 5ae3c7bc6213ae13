import { call, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../../store/effects';
import { requirePermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';
import { createEvent } from './createEvent';
import { queryEvents } from './queryEvents';

function* deleteEvent({ eventId }: { eventId: string }): SagaGenerator<CommandResult> {
  const { calendar } = yield* getServices();
  const t = yield* getTranslator('calendar');
  yield* requirePermission('calendar');
  yield* call(calendar.deleteEvent, eventId);
  return { kind: 'done', text: t('removed') };
}

export const handlers: CommandHandlers = {
  'calendar.query': queryEvents,
  'calendar.create': createEvent,
  'calendar.undoCreate': deleteEvent,
};
