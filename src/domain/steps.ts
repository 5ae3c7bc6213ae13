import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { StepSample } from '../services/tools/stepCounter';

export const DEFAULT_STEP_GOAL = 8_000;
export const MIN_STEP_GOAL = 100;
export const MAX_STEP_GOAL = 100_000;
export const DAYS_PER_WEEK = 7;

const MAX_CLOCK_DRIFT_MS = 5_000;
const MIN_STEP_DURATION_MS = 200;
const METERS_PER_STEP = 0.74;
const METERS_PER_MILE = 1609.344;
const MILE_REGIONS = ['US', 'GB', 'PR'];

/** Steps by local date, as `YYYY-MM-DD`. */
type StepsByDate = Record<string, number>;

export interface StepDay {
  /** Epoch milliseconds of the local midnight that starts the day. */
  startAt: number;
  steps: number;
}

export function getDateKey(timestamp: number | Date): string {
  return formatISO(timestamp, { representation: 'date' });
}

export function isValidStepGoal(goal: number): boolean {
  return Number.isInteger(goal) && goal >= MIN_STEP_GOAL && goal <= MAX_STEP_GOAL;
}

export function isNewerSample(sample: StepSample, previous: StepSample): boolean {
  return sample.bootCount === previous.bootCount
    ? sample.uptimeMs > previous.uptimeMs
    : sample.bootCount > previous.bootCount;
}

/**
 * Returns the steps taken between two samples, divided among the dates in proportion to time. The interval is measured
 * in uptime, so a change of the clock does not stretch it.
 */
export function distributeSteps(previous: StepSample, sample: StepSample): [dateKey: string, steps: number][] {
  const bootedAt = sample.timestamp - sample.uptimeMs;
  // A restart of the system process alone raises `bootCount`, while the uptime and the counter continue.
  const isSameBoot =
    sample.bootCount === previous.bootCount ||
    Math.abs(bootedAt - (previous.timestamp - previous.uptimeMs)) < MAX_CLOCK_DRIFT_MS;
  const startAt = bootedAt + (isSameBoot ? previous.uptimeMs : 0);
  const hasDropped = isSameBoot && sample.totalSteps < previous.totalSteps;
  // A drop is a restart of the sensor hub, unless nobody could have walked the new total since.
  if (hasDropped && sample.totalSteps > (sample.timestamp - startAt) / MIN_STEP_DURATION_MS) return [];
  const stepCount = sample.totalSteps - (isSameBoot && !hasDropped ? previous.totalSteps : 0);
  const lastStepAt = bootedAt + sample.lastStepUptimeMs;
  const endAt = lastStepAt > startAt && lastStepAt < sample.timestamp ? lastStepAt : sample.timestamp;

  const shares: [string, number][] = [];
  let assignedCount = 0;
  for (let day = startOfDay(startAt); assignedCount < stepCount; day = addDays(day, 1)) {
    const dayEndAt = startOfDay(addDays(day, 1)).getTime();
    const cumulativeCount =
      dayEndAt >= endAt ? stepCount : Math.round((stepCount * (dayEndAt - startAt)) / (endAt - startAt));
    if (cumulativeCount > assignedCount) shares.push([getDateKey(day), cumulativeCount - assignedCount]);
    assignedCount = cumulativeCount;
  }
  return shares;
}

/** Returns the `dayCount` days that end with the day of `lastDayAt`, oldest first. */
export function listStepDays(stepsByDate: StepsByDate, lastDayAt: number, dayCount = DAYS_PER_WEEK): StepDay[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const day = startOfDay(addDays(lastDayAt, index + 1 - dayCount));
    return { startAt: day.getTime(), steps: stepsByDate[getDateKey(day)] ?? 0 };
  });
}

export function sumSteps(days: readonly StepDay[]): number {
  return days.reduce((total, day) => total + day.steps, 0);
}

/** Days without any step are left out, since the phone was not counting on them. */
export function getDailyAverage(days: readonly StepDay[]): number {
  return Math.round(sumSteps(days) / Math.max(1, days.filter(day => day.steps > 0).length));
}

/** Returns the number of consecutive days on which `goal` was reached. An unfinished today does not end a streak. */
export function countStreakDays(stepsByDate: StepsByDate, goal: number, now: number): number {
  const isReached = (dayOffset: number): boolean => (stepsByDate[getDateKey(addDays(now, dayOffset))] ?? 0) >= goal;
  let pastDayCount = 0;
  while (isReached(-1 - pastDayCount)) pastDayCount += 1;
  return pastDayCount + Number(isReached(0));
}

/** Estimates the distance from an average adult's step length. */
export function estimateDistance(steps: number, region: string): { value: number; unit: 'km' | 'mi' } {
  const meters = steps * METERS_PER_STEP;
  return MILE_REGIONS.includes(region)
    ? { value: meters / METERS_PER_MILE, unit: 'mi' }
    : { value: meters / 1000, unit: 'km' };
}
