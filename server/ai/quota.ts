import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { FREE_DAILY_TURN_LIMIT } from '../../contracts/limits';

/** Turns used in the day that ends at `quotaResetsAt`. */
export interface Quota {
  turnCount: number;
  quotaResetsAt: number;
}

export function getUsedTurnCount(quota: Quota, now: number): number {
  return quota.quotaResetsAt > now ? quota.turnCount : 0;
}

export function getRemainingTurnCount(quota: Quota, now: number): number {
  return Math.max(0, FREE_DAILY_TURN_LIMIT - getUsedTurnCount(quota, now));
}

/** A phone can have a newer time zone database than the server, so an unknown zone counts as UTC. */
function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

/**
 * Returns the end of the quota day that contains `now`. A day's end is fixed by its first turn: the next midnight in
 * `timeZone`. After a change of zone it is at least 24 hours after `previousResetsAt`, so no change shortens a day.
 */
export function getQuotaResetTime(previousResetsAt: number, timeZone: string, now: number): number {
  if (previousResetsAt > now) {
    return previousResetsAt;
  }
  const zone = resolveTimeZone(timeZone);
  const nextMidnight = startOfDay(addDays(startOfDay(new TZDate(now, zone)), 1)).getTime();
  const isZoneUnchanged = startOfDay(new TZDate(previousResetsAt, zone)).getTime() === previousResetsAt;
  return isZoneUnchanged ? nextMidnight : Math.max(nextMidnight, previousResetsAt + millisecondsInDay);
}
