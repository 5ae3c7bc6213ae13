import type { SagaGenerator } from 'typed-redux-saga';
import { isActive, isRinging, type ScheduledItem } from '../../domain/schedule/item';
import { matchItems } from '../../domain/schedule/matching';
import { DAY_MS } from '../../domain/schedule/occurrences';
import {
  extendTimer,
  resolveFirstDueAt,
  snoozeItem,
  switchAlarmOn,
  type Timing,
} from '../../domain/schedule/transitions';
import { getCurrentItems, readClock } from '../../store/schedule/currentItems';
import { changeItems } from '../../store/schedule/sagas';
import { getScheduleWording } from '../../store/schedule/wording';
import { getTranslator } from '../../store/settings/localization';
import { createCancellationHandlers } from '../scheduledItems/cancellation';
import { getActiveItems } from '../scheduledItems/lookup';
import { moveItem } from '../scheduledItems/moveItem';
import { createItemsBody, explainScheduleErrors } from '../scheduledItems/results';
import { obtainTimings, queryTimedItems, setTimedItem, setTimedItems } from '../scheduledItems/timedItems';
import type { CommandHandlers, CommandResult } from '../types';
import type { AlarmSelection, AlarmSetSlots, AlarmSnoozeSlots } from './slots';

/** Returns the listed alarm that a new one with `timing` and `name` would duplicate. */
function* findEqualAlarm(timing: Timing, name?: string): SagaGenerator<ScheduledItem | undefined> {
  const { wallClock = NaN, weekdays = [] } = timing;
  const dueAt = resolveFirstDueAt(timing, yield* readClock());
  return (yield* getCurrentItems()).find(
    item =>
      item.kind === 'alarm' &&
      (name === undefined || name === item.text) &&
      [...item.weekdays].sort().join() === [...weekdays].sort().join() &&
      (isActive(item)
        ? item.dueAt === dueAt
        : item.isSwitchedOff && ((item.wallClock ?? NaN) - wallClock) % DAY_MS === 0),
  );
}

/** Handles "turn on my gym alarm". Returns `null` unless `name` selects one alarm that is switched off. */
function* switchNamedAlarmOn(name: string): SagaGenerator<CommandResult | null> {
  const switchedOffAlarms = (yield* getCurrentItems()).filter(item => item.isSwitchedOff);
  const reading = yield* readClock();
  const [alarm, otherAlarm] = matchItems(switchedOffAlarms, { name }, reading);
  if (!alarm || otherAlarm) return null;
  const { wallClock, weekdays } = switchAlarmOn(alarm, reading);
  return yield* setTimedItem('alarm', alarm.text, { wallClock, weekdays }, alarm);
}

function* setAlarm(slots: AlarmSetSlots): SagaGenerator<CommandResult> {
  const { name, dateTime, isChange } = slots;
  if (isChange && (yield* getActiveItems('alarm')).length > 0) return yield* moveItem('alarm', slots, name);
  const result = name && !dateTime ? yield* switchNamedAlarmOn(name) : null;
  if (result) return result;
  const timings = yield* obtainTimings('alarm', slots);
  if ('kind' in timings) return timings;
  if (timings.length > 1)
    return yield* setTimedItems(
      'alarm',
      timings.map(timing => ({ ...timing, text: name })),
    );
  const timing = timings[0]!;
  const equalAlarm = yield* findEqualAlarm(timing, name);
  return yield* setTimedItem('alarm', name ?? equalAlarm?.text ?? '', timing, equalAlarm);
}

/** Snoozes what rings, or else the item that has fired last. */
function* snoozeAlert({ durationSeconds }: AlarmSnoozeSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const { describeDayAndTime } = yield* getScheduleWording();
  const firedItems = (yield* getCurrentItems())
    .filter(item => item.state === 'fired' || (isActive(item) && item.isSnoozed))
    .sort((first, second) => (first.firedAt ?? 0) - (second.firedAt ?? 0));
  const { now } = yield* readClock();
  const ringingItems = firedItems.filter(item => isRinging(item, now));
  const ids = (ringingItems.length > 0 ? ringingItems : firedItems.slice(-1)).map(item => item.id);
  if (ids.length === 0) return { kind: 'answer', text: t('nothingToSnooze') };

  const items = yield* changeItems(ids, (item, reading) =>
    (item.kind === 'timer' ? extendTimer : snoozeItem)(item, reading, durationSeconds),
  );
  const when = describeDayAndTime(Math.min(...items.map(item => item.dueAt)), now);
  return { kind: 'done', text: t('snoozed', { when }), body: createItemsBody(items) };
}

export const handlers: CommandHandlers = explainScheduleErrors({
  ...createCancellationHandlers('alarm'),
  'alarm.set': setAlarm,
  'alarm.query': (slots: AlarmSelection) => queryTimedItems('alarm', slots),
  'alarm.snooze': snoozeAlert,
});
