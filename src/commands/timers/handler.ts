import type { SagaGenerator } from 'typed-redux-saga';
import {
  getRemainingMs,
  getRemainingSeconds,
  isPaused,
  isPending,
  type ScheduledItem,
} from '../../domain/schedule/item';
import { extendTimer, pauseTimer, restartTimer, resumeTimer, type Transition } from '../../domain/schedule/transitions';
import { capitalizeText } from '../../domain/text';
import { readClock } from '../../store/schedule/currentItems';
import { changeItems, createItem } from '../../store/schedule/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { cancelItems, createCancellationHandlers } from '../scheduledItems/cancellation';
import { cleanItemName } from '../scheduledItems/cleanItemName';
import {
  createItemChoice,
  createNotFoundResult,
  findItems,
  getItemDescriber,
  type ItemSlots,
} from '../scheduledItems/lookup';
import {
  createItemsBody,
  createRestoreCommand,
  createSetResult,
  explainScheduleErrors,
} from '../scheduledItems/results';
import { stopRingingItems } from '../scheduledItems/ringing';
import type { CommandHandlers, CommandResult } from '../types';
import type { TimerAdjustSlots, TimerCancelSlots, TimerResumeSlots, TimerSelection, TimerSetSlots } from './slots';
import { addStopwatchControl, controlStopwatch, restoreStopwatch } from './stopwatch';

function* describeTimers(timers: ScheduledItem[]): SagaGenerator<string> {
  const t = yield* getTranslator('scheduleReplies');
  const { formatDuration } = yield* getFormatter();
  const describeItem = yield* getItemDescriber();
  const { now } = yield* readClock();
  const sentences = timers.map(timer => {
    const runningKey = isPaused(timer) ? 'timer.paused' : 'timer.running';
    const values = { target: describeItem(timer), duration: formatDuration(getRemainingSeconds(timer, now)) };
    return capitalizeText(t(timer.state === 'fired' ? 'timer.finished' : runningKey, values));
  });
  return sentences.join(' ');
}

/** Applies `transition` to the timers that `slots` select and `isApplicable` accepts. */
function* changeTimers(
  intent: string,
  slots: ItemSlots,
  transition: Transition,
  isApplicable: (timer: ScheduledItem) => boolean = () => true,
): SagaGenerator<CommandResult> {
  const matches = yield* findItems('timer', slots);
  if (matches.length === 0) return yield* createNotFoundResult('timer');
  const timers = matches.filter(isApplicable);
  if (timers.length === 0) return yield* queryTimers(slots);
  if (timers.length > 1 && !slots.all) return yield* createItemChoice('timer', timers, { intent, slots: { ...slots } });
  const changedTimers = yield* changeItems(
    timers.map(timer => timer.id),
    transition,
  );
  const text = yield* describeTimers(changedTimers);
  return {
    kind: 'done',
    text,
    body: createItemsBody(changedTimers, text),
    undoCommand: createRestoreCommand('timer', timers),
  };
}

function* queryTimers(slots: TimerSelection): SagaGenerator<CommandResult> {
  const timers = yield* findItems('timer', slots);
  if (timers.length === 0) return yield* createNotFoundResult('timer');
  const text = yield* describeTimers(timers);
  return { kind: 'answer', text, body: createItemsBody(timers, text) };
}

function* resumeTimers(slots: TimerResumeSlots): SagaGenerator<CommandResult> {
  return yield* slots.restarts
    ? changeTimers('timer.resume', slots, restartTimer)
    : changeTimers('timer.resume', slots, resumeTimer, isPaused);
}

function* pauseTimers(slots: TimerSelection): SagaGenerator<CommandResult> {
  const hasFiredTimer = (yield* findItems('timer', slots)).some(timer => timer.state === 'fired');
  const stopResult = hasFiredTimer && !slots.all ? yield* stopRingingItems() : null;
  return stopResult ?? (yield* changeTimers('timer.pause', slots, pauseTimer, isPending));
}

function* setTimer(slots: TimerSetSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const { formatDuration } = yield* getFormatter();
  const { durationSeconds } = slots;
  const name = cleanItemName(slots.name);
  if (durationSeconds === undefined) {
    if (slots.isStopwatch) return yield* controlStopwatch(slots.isLap ? 'lap' : 'start');
    const command = { intent: 'timer.set', slots: { name } };
    return { kind: 'question', text: t('timer.askDuration'), command, slotName: 'durationSeconds' };
  }
  const timer = yield* createItem({ kind: 'timer', text: name, durationSeconds });
  const text = t(timer.text ? 'timer.setNamed' : 'timer.set', {
    text: timer.text,
    duration: formatDuration(durationSeconds),
  });
  return createSetResult(timer, { title: t('timer.setTitle'), text });
}

function* adjustTimers(slots: TimerAdjustSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('scheduleReplies');
  const { deltaSeconds, remainingSeconds } = slots;
  const timers = yield* findItems('timer', slots);
  if (timers.length === 0) return yield* createNotFoundResult('timer');
  if (remainingSeconds !== undefined) {
    return yield* changeTimers('timer.adjust', slots, (timer, reading) => {
      const restartedTimer = restartTimer(timer, reading, remainingSeconds);
      return isPaused(timer) ? pauseTimer(restartedTimer, reading) : restartedTimer;
    });
  }
  if (deltaSeconds === undefined) {
    const text = t(slots.sign === -1 ? 'timer.askReduction' : 'timer.askExtension');
    return {
      kind: 'question',
      text,
      command: { intent: 'timer.adjust', slots: { ...slots } },
      slotName: 'deltaSeconds',
    };
  }
  const { now } = yield* readClock();
  if (timers.every(timer => getRemainingMs(timer, now) / 1000 + deltaSeconds < 1))
    return { kind: 'error', text: `${t('timer.reductionTooLong')} ${yield* describeTimers(timers)}` };
  return yield* changeTimers('timer.adjust', slots, (timer, reading) => extendTimer(timer, reading, deltaSeconds));
}

export const handlers: CommandHandlers = explainScheduleErrors({
  ...createCancellationHandlers('timer'),
  'timer.set': setTimer,
  'timer.query': addStopwatchControl(queryTimers, () => 'query'),
  'timer.pause': addStopwatchControl(pauseTimers, () => 'pause'),
  'timer.resume': addStopwatchControl(resumeTimers, ({ isReset, restarts }) => {
    if (isReset) return 'reset';
    return restarts ? 'restart' : 'resume';
  }),
  'timer.cancel': addStopwatchControl(
    (slots: TimerCancelSlots) => cancelItems('timer', slots),
    ({ isReset }) => (isReset ? 'reset' : 'pause'),
  ),
  'timer.restoreStopwatch': restoreStopwatch,
  'timer.adjust': adjustTimers,
});
