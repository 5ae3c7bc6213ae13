import type { SagaGenerator } from 'typed-redux-saga';
import { resolveFirstDueAt } from '../../domain/schedule/transitions';
import { readClock } from '../../store/schedule/currentItems';
import { getTranslator } from '../../store/settings/localization';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { createNotFoundResult } from '../scheduledItems/lookup';
import { explainScheduleErrors } from '../scheduledItems/results';
import {
  moveTimedItem,
  obtainTiming,
  queryTimedItems,
  setTimedItem,
  type ChangeSlots,
} from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import type { ReminderSelection, ReminderSetSlots } from './slots';

function* setReminder(slots: ReminderSetSlots & ChangeSlots): SagaGenerator<CommandResult> {
  if (slots.isChange)
    return (yield* moveTimedItem('reminder', slots, slots.text)) ?? (yield* createNotFoundResult('reminder'));
  const timing = yield* obtainTiming('reminder', slots);
  if ('kind' in timing) return timing;
  if (slots.text) return yield* setTimedItem('reminder', slots.text, timing);

  // A past time is refused before the text is asked for.
  resolveFirstDueAt(timing, yield* readClock());
  const t = yield* getTranslator('scheduleReplies');
  const command = { intent: 'reminder.set', slots: { ...slots } };
  return { kind: 'question', text: t('reminder.askText'), command, slotName: 'text' };
}

export const handlers: CommandHandlers = explainScheduleErrors({
  ...createCancellationHandlers('reminder'),
  'reminder.set': setReminder,
  'reminder.query': (slots: ReminderSelection) => queryTimedItems('reminder', slots),
});
