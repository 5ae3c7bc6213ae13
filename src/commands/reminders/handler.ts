import type { SagaGenerator } from 'typed-redux-saga';
import { resolveFirstDueAt, type Timing } from '../../domain/schedule/transitions';
import { readClock } from '../../store/schedule/currentItems';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { getRequestText } from '../previousCard';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { moveItem } from '../scheduledItems/moveItem';
import { explainScheduleErrors } from '../scheduledItems/results';
import { obtainTiming, queryTimedItems, setTimedItem, setTimedItems } from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import { extractTrailingTime } from './extractTrailingTime';
import type { ReminderSelection, ReminderSetSlots } from './slots';
import { splitTimes } from './splitTimes';

function* askForText(slots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const command = { intent: 'reminder.set', slots: { ...slots } };
  return { kind: 'question', text: t('reminder.askText'), command, slotName: 'text' };
}

function* setReminders(reminders: ReminderSetSlots[], questionSlots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const timings: Timing[] = [];
  for (const reminder of reminders) {
    const timing = yield* obtainTiming('reminder', reminder);
    if ('kind' in timing) return timing;
    timings.push(timing);
  }
  const text = reminders[0]?.text;
  return yield* text ? setTimedItems('reminder', text, timings) : askForText(questionSlots);
}

function* setReminder(matchedSlots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const context = yield* getParseContext();
  const slots = extractTrailingTime(matchedSlots, context);
  if (slots.isChange) return yield* moveItem('reminder', slots, slots.text);
  if (!slots.text && !slots.dateTime) return yield* askForText({ mayEndWithTime: true });
  const timing = yield* obtainTiming('reminder', slots);
  if ('kind' in timing) return timing;
  const request = slots.request ?? (yield* getRequestText());
  const reminders = splitTimes(slots, request, context);
  if (reminders.length > 1) return yield* setReminders(reminders, { ...slots, text: undefined, request });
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
