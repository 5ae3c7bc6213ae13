import type { TFunction } from 'i18next';
import { estimateDistance, MAX_STEP_GOAL, MIN_STEP_GOAL } from '../../domain/steps';
import type { Formatter } from '../../i18n/formatter';

/** Returns "6,214 steps". */
export function formatSteps(count: number, t: TFunction<'steps'>, { formatNumber }: Formatter): string {
  return t('stepCount', { count, steps: formatNumber(count) });
}

export function formatStepDistance(steps: number, region: string, { formatNumber }: Formatter): string {
  const { value, unit } = estimateDistance(steps, region);
  return `${formatNumber(value, { maximumFractionDigits: 1 })} ${unit}`;
}

export function formatInvalidGoalMessage(t: TFunction<'steps'>, { formatNumber }: Formatter): string {
  return t('invalidGoal', { min: formatNumber(MIN_STEP_GOAL), max: formatNumber(MAX_STEP_GOAL) });
}
