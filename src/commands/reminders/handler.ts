import type { SagaGenerator } from 'typed-redux-saga';
import { resolveFirstDueAt } from '../../domain/schedule/transitions';
import { readClock } from '../../store/schedule/currentItems';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { moveItem } from '../scheduledItems/moveItem';
import { explainScheduleErrors } from '../scheduledItems/results';
import { obtainTiming, queryTimedItems, setTimedItem } from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import { extractTrailingTime } from './extractTrailingTime';
import type { ReminderSelection, ReminderSetSlots } from './slots';

function* askForText(slots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const command = { intent: 'reminder.set', slots: { ...slots } };
  return { kind: 'question', text: t('reminder.askText'), command, slotName: 'text' };
}

function* setReminder(matchedSlots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const slots = extractTrailingTime(matchedSlots, yield* getParseContext());
  if (slots.isChange) return yield* moveItem('reminder', slots, slots.text);
  if (!slots.text && !slots.dateTime) return yield* askForText({ mayEndWithTime: true });
  const timing = yield* obtainTiming('reminder', slots);
  if ('kind' in timing) return timing;
  if (slots.text) return yield* setTimedItem('reminder', slots.text, timing);

  // A past time is refused before the text is asked for.
  resolveFirstDueAt(timing, yield* readClock());
  return yield* askForText(slots);
}

export const handlers: CommandHandlers = explainScheduleErrors({
  ...createCancellationHandlers('reminder'),
  'reminder.set': setReminder,
  'reminder.query': (slots: ReminderSelection) => queryTimedItems('reminder', slots),
});
