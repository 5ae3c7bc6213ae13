import { addMonths } from 'date-fns/addMonths';
import type { PaidPlan } from '../../contracts/purchases';
import type { Repositories } from '../repositories';

function getGrantId(userId: string): string {
  return `grant:${userId}`;
}

/** Returns the end of one billing period of `plan` that starts at `now`. */
export function getPeriodEnd(plan: PaidPlan, now: number): number | null {
  return plan === 'lifetime' ? null : addMonths(now, plan === 'yearly' ? 12 : 1).getTime();
}

/** Gives a plan without a purchase, replacing the user's previous grant. */
export async function grantPlan(
  { entitlements }: Repositories,
  userId: string,
  plan: PaidPlan,
  expiresAt: number | null,
): Promise<void> {
  await entitlements.saveEntitlement({ id: getGrantId(userId), userId, plan, expiresAt, nextCheckAt: null });
}

/** Ends the user's grant, and resolves to whether one was active. Purchases are not affected. */
export async function revokeGrant(repositories: Repositories, userId: string, now: number): Promise<boolean> {
  const grant = await repositories.entitlements.findEntitlement(getGrantId(userId));
  if (!grant || (grant.expiresAt ?? Infinity) <= now) {
    return false;
  }
  await grantPlan(repositories, userId, grant.plan, now);
  return true;
}
