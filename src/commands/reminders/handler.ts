import type { SagaGenerator } from 'typed-redux-saga';
import { resolveFirstDueAt, type Timing } from '../../domain/schedule/transitions';
import { readClock } from '../../store/schedule/currentItems';
import { getParseContext, getTranslator } from '../../store/settings/localization';
import { getRequestText } from '../previousCard';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { moveItem } from '../scheduledItems/moveItem';
import { explainScheduleErrors } from '../scheduledItems/results';
import { obtainTimings, queryTimedItems, setTimedItems } from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import { extractTrailingTime } from './extractTrailingTime';
import type { ReminderSelection, ReminderSetSlots } from './slots';
import { splitTimes } from './splitTimes';

function* askForText(slots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const command = { intent: 'reminder.set', slots: { ...slots } };
  return { kind: 'question', text: t('reminder.askText'), command, slotName: 'text' };
}

function* setReminder(matchedSlots: ReminderSetSlots): SagaGenerator<CommandResult> {
  const context = yield* getParseContext();
  const slots = extractTrailingTime(matchedSlots, context);
  if (slots.isChange) return yield* moveItem('reminder', slots, slots.text);
  if (!slots.text && !slots.dateTime) return yield* askForText({ mayEndWithTime: true });
  const request = slots.request ?? (yield* getRequestText());
  const reminders = splitTimes(slots, request, context);
  const drafts: (Timing & { text?: string })[] = [];
  for (const reminder of reminders) {
    const result = yield* obtainTimings('reminder', reminder);
    if ('kind' in result) return result;
    drafts.push(...result.map(timing => ({ ...timing, text: reminder.text })));
  }
  if (drafts[0]?.text) return yield* setTimedItems('reminder', drafts);

  // A past time is refused before the text is asked for.
  resolveFirstDueAt(drafts[0]!, yield* readClock());
  return yield* askForText(reminders.length > 1 ? { ...slots, text: undefined, request } : slots);
}

export const handlers: CommandHandlers = explainScheduleErrors({
  ...createCancellationHandlers('reminder'),
  'reminder.set': setReminder,
  'reminder.query': (slots: ReminderSelection) => queryTimedItems('reminder', slots),
});
