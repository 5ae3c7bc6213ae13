import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { hasCriteria } from '../../domain/schedule/matching';
import { loadPersisted } from '../../store/persistence/sagas';
import { readClock } from '../../store/schedule/currentItems';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import {
  getElapsedMs,
  lapRecorded,
  selectStopwatch,
  stopwatchBinding,
  stopwatchReset,
  stopwatchSlice,
  stopwatchToggled,
  type Stopwatch,
} from '../../store/widgets/stopwatch';
import { getActiveItems } from '../scheduledItems/lookup';
import type { CommandHandler, CommandResult } from '../types';
import type { TimerSelection } from './slots';

type StopwatchAction = 'lap' | 'pause' | 'query' | 'reset' | 'restart' | 'resume' | 'start';

function* loadStopwatch(): SagaGenerator<Stopwatch> {
  yield* loadPersisted(stopwatchBinding);
  return yield* select(selectStopwatch);
}

function isIdle({ resumedAt, accumulatedMs }: Stopwatch): boolean {
  return resumedAt === null && accumulatedMs === 0;
}

function* describeStopwatch(stopwatch: Stopwatch, action: StopwatchAction): SagaGenerator<string> {
  const t = yield* getTranslator('scheduleReplies');
  const { formatDuration } = yield* getFormatter();
  const { resumedAt, lastLap } = stopwatch;
  const elapsedSeconds = Math.floor(getElapsedMs(stopwatch, (yield* readClock()).now) / 1000);
  const duration = formatDuration(elapsedSeconds);
  if (isIdle(stopwatch)) return t('stopwatch.idle');
  if (resumedAt === null) return t('stopwatch.stopped', { duration });
  if (action === 'lap' && lastLap)
    return t('stopwatch.lap', { number: lastLap.number, duration: formatDuration(lastLap.durationMs / 1000) });
  return elapsedSeconds === 0 ? t('stopwatch.started') : t('stopwatch.running', { duration });
}

/** Controls the stopwatch that the widget shows. `start` counts from zero, unless the stopwatch is running. */
export function* controlStopwatch(action: StopwatchAction): SagaGenerator<CommandResult> {
  const previous = yield* loadStopwatch();
  const wasRunning = previous.resumedAt !== null;
  const startsFromZero = action === 'restart' || (action === 'start' && !wasRunning);
  if (startsFromZero || action === 'reset') yield* put(stopwatchReset());
  if (startsFromZero || action === (wasRunning ? 'pause' : 'resume')) yield* put(stopwatchToggled());
  if (action === 'lap' && wasRunning) yield* put(lapRecorded());
  const current = yield* select(selectStopwatch);
  const text = yield* describeStopwatch(current, action);
  return current === previous
    ? { kind: 'answer', text }
    : { kind: 'done', text, undoCommand: { intent: 'timer.restoreStopwatch', slots: previous } };
}

export function* restoreStopwatch(stopwatch: Stopwatch): SagaGenerator<CommandResult> {
  yield* loadStopwatch();
  yield* put(stopwatchSlice.actions.stopwatchRestored(stopwatch));
  return { kind: 'done', text: yield* describeStopwatch(stopwatch, 'query') };
}

/** People call a countdown a "cronómetro" and the stopwatch a "timer", so the word decides only if both or neither is in use. */
function* selectsStopwatch(slots: TimerSelection): SagaGenerator<boolean> {
  const hasTimers = (yield* getActiveItems('timer')).length > 0;
  if (!slots.isStopwatch && (hasTimers || slots.all || hasCriteria(slots))) return false;
  return !isIdle(yield* loadStopwatch()) || (slots.isStopwatch === true && !hasTimers);
}

/** Returns a handler that applies the action from `getAction` if its slots select the stopwatch, and else `handleTimers`. */
export function addStopwatchControl<IntentSlots extends TimerSelection>(
  handleTimers: CommandHandler<IntentSlots>,
  getAction: (slots: IntentSlots) => StopwatchAction,
): CommandHandler<IntentSlots> {
  return function* (slots) {
    return yield* (yield* selectsStopwatch(slots)) ? controlStopwatch(getAction(slots)) : handleTimers(slots);
  };
}
