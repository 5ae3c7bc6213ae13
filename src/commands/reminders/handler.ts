import type { SagaGenerator } from 'typed-redux-saga';
import { resolveFirstDueAt } from '../../domain/schedule/transitions';
import { readClock } from '../../store/schedule/currentItems';
import { getTranslator } from '../../store/settings/localization';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { moveItem } from '../scheduledItems/moveItem';
import { explainScheduleErrors } from '../scheduledItems/results';
import { obtainTiming, queryTimedItems, setTimedItem } from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import type { ReminderSelection, ReminderSetSlots } from './slots';

function* setReminder(slots: ReminderSetSlots): SagaGenerator<CommandResult> {
  if (slots.isChange) return yield* moveItem('reminder', slots, slots.text);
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
