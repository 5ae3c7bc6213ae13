import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { ResultOfKind } from '../../domain/assistantResult';
import {
  DAYS_PER_WEEK,
  getDailyAverage,
  getDateKey,
  isValidStepGoal,
  listStepDays,
  sumSteps,
  type StepDay,
} from '../../domain/steps';
import { capitalizeText } from '../../domain/text';
import type { DateTimeParts } from '../../domain/time/types';
import type { StepsCardProps } from '../../domain/toolCards';
import { selectDeviceLocale } from '../../store/device/slice';
import { getServices } from '../../store/effects';
import { requirePermission } from '../../store/permissions/sagas';
import { loadPersisted } from '../../store/persistence/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { refreshSteps } from '../../store/steps/sagas';
import { selectStepGoal, selectStepsByDate, stepGoalChanged, stepsBinding } from '../../store/steps/slice';
import { formatInvalidGoalMessage, formatStepDistance, formatSteps } from '../../store/steps/text';
import { resolvePastDays } from '../pastDays';
import type { CommandHandlers, CommandResult } from '../types';
import type { StepsGoalSlots, StepsQuerySlots } from './slots';

/** Ten years. It bounds the work for a range such as "since 1990". */
const MAX_DAY_COUNT = 3660;

function* listRequestedDays(dateTime: DateTimeParts, now: number): SagaGenerator<StepDay[]> {
  const range = resolvePastDays(dateTime, now);
  if (!range || range.startAt > now) return [];
  const lastDayAt = Math.min(range.endAt - 1, now);
  const dayCount = Math.min(differenceInCalendarDays(lastDayAt, range.startAt) + 1, MAX_DAY_COUNT);
  return listStepDays(yield* select(selectStepsByDate), lastDayAt, dayCount);
}

function* describeDays(days: StepDay[], now: number): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('steps');
  const formatter = yield* getFormatter();
  const { formatDay, formatNumber } = formatter;
  const { region } = yield* select(selectDeviceLocale);
  const goal = yield* select(selectStepGoal);
  const total = sumSteps(days);
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  const isToday = firstDay && getDateKey(firstDay.startAt) === getDateKey(now);
  if (!firstDay || !lastDay || (total === 0 && !isToday)) return { kind: 'answer', text: t('reply.noRecord') };

  const isRange = days.length > 1;
  const values = {
    period: capitalizeText(formatDay(firstDay.startAt, now)) + (isRange ? ` – ${formatDay(lastDay.startAt, now)}` : ''),
    steps: formatSteps(total, t, formatter),
    distance: formatStepDistance(total, region, formatter),
    average: formatNumber(getDailyAverage(days)),
    goal: formatNumber(goal),
  };
  const goalSentence =
    total >= goal
      ? t('reply.goalReached', values)
      : t('reply.remaining', { ...values, steps: formatSteps(goal - total, t, formatter) });
  const props: StepsCardProps = {
    period: isToday ? t('stepsToday') : `${t('title')} · ${values.period}`,
    total: formatNumber(total),
    caption: `${isRange ? t('dailyAverage', values) : t('ofGoal', values)} · ${values.distance}`,
    goal,
    progress: isRange ? undefined : total / goal,
    days: isRange && days.length <= DAYS_PER_WEEK ? days : undefined,
  };
  return {
    kind: 'answer',
    text: isToday ? `${t('reply.today', values)} ${goalSentence}` : t(isRange ? 'reply.range' : 'reply.day', values),
    body: { type: 'steps', props, replacesText: true },
    resolvedSlots: { value: total },
  };
}

function* querySteps({ dateTime = {} }: StepsQuerySlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('steps');
  const { clock, stepCounter } = yield* getServices();
  if (!(yield* call(stepCounter.checkSensor))) return { kind: 'error', text: t('noSensorMessage') };
  yield* requirePermission('activityRecognition');
  if ((yield* refreshSteps()) !== 'counting') return { kind: 'error', text: t('failedMessage') };
  const now = clock.getNow();
  return yield* describeDays(yield* listRequestedDays(dateTime, now), now);
}

function* setGoal({ stepCount }: StepsGoalSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('steps');
  const formatter = yield* getFormatter();
  if (stepCount === undefined) {
    return {
      kind: 'question',
      text: t('reply.whichGoal'),
      command: { intent: 'steps.setGoal', slots: {} },
      slotName: 'stepCount',
    };
  }
  if (!isValidStepGoal(stepCount)) return { kind: 'error', text: formatInvalidGoalMessage(t, formatter) };
  yield* loadPersisted(stepsBinding);
  const undoCommand = { intent: 'steps.restoreGoal', slots: { stepCount: yield* select(selectStepGoal) } };
  return { ...(yield* applyGoal({ stepCount })), undoCommand };
}

function* applyGoal({ stepCount }: Required<StepsGoalSlots>): SagaGenerator<ResultOfKind<'done'>> {
  const t = yield* getTranslator('steps');
  yield* loadPersisted(stepsBinding);
  yield* put(stepGoalChanged(stepCount));
  return { kind: 'done', text: t('reply.goalSet', { steps: formatSteps(stepCount, t, yield* getFormatter()) }) };
}

export const handlers: CommandHandlers = {
  'steps.query': querySteps,
  'steps.setGoal': setGoal,
  'steps.restoreGoal': applyGoal,
};
