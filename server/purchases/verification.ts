import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { findProductPlan, PRODUCT_IDS, type PurchaseRequest, type PurchaseResponse } from '../../contracts/purchases';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { PlayClient } from './playClient';
import type { PlayPurchase } from './playResponses';
import type { Entitlement } from './repository';

const RETRY_INTERVAL_MS = 10 * millisecondsInMinute;
const RECHECK_BATCH_SIZE = 200;

type PlayDependencies = Dependencies & { play: PlayClient };

/** An unpaid state never extends access, and keeps the time at which access ended. */
function getAccessEnd(purchase: PlayPurchase, stored: Entitlement | undefined, now: number): number | null {
  if (purchase.state === 'paid') {
    return purchase.expiresAt;
  }
  return stored ? Math.min(stored.expiresAt ?? now, now) : 0;
}

function getNextCheckTime({ state, expiresAt, isAcknowledged }: PlayPurchase, now: number): number | null {
  if (state === 'ended') {
    return null;
  }
  if (state === 'suspended') {
    return now + millisecondsInHour;
  }
  if (state === 'pending' || !isAcknowledged || (expiresAt ?? Infinity) <= now) {
    return now + RETRY_INTERVAL_MS;
  }
  return expiresAt === null ? null : Math.min(expiresAt, now + millisecondsInDay);
}

/** A purchase belongs to the user that registered it, else to the user it was made for, while that user exists. */
async function findOwnerId(
  { repositories }: Dependencies,
  purchase: PlayPurchase,
  stored: Entitlement | undefined,
): Promise<string | undefined> {
  const buyerId = z.uuid().safeParse(purchase.accountId).data;
  return stored?.userId ?? (buyerId && (await repositories.users.findUserById(buyerId))?.id);
}

/** Reads a purchase from Google Play, stores it for `userId`, and then acknowledges it. Idempotent. */
export async function verifyPurchase(
  dependencies: PlayDependencies,
  userId: string,
  request: PurchaseRequest,
): Promise<PurchaseResponse['status']> {
  const { play, logger, getNow } = dependencies;
  const { entitlements } = dependencies.repositories;
  const { purchaseToken } = request;

  const purchase = await play.getPurchase(request).catch((cause: unknown) => {
    throw new ApiError('store_unavailable', 'Google Play did not verify the purchase.', { cause });
  });
  const plan = purchase && findProductPlan(purchase.productId);
  if (!plan) {
    throw new ApiError('invalid_purchase', 'purchaseToken is not a Google Play purchase of a Nimbo plan.');
  }

  const now = getNow();
  const stored = await entitlements.findEntitlement(purchaseToken);
  const ownerId = (await findOwnerId(dependencies, purchase, stored)) ?? userId;
  const update = { id: purchaseToken, userId, plan, expiresAt: getAccessEnd(purchase, stored, now) };
  const saved =
    ownerId === userId
      ? await entitlements.saveEntitlement({ ...update, nextCheckAt: getNextCheckTime(purchase, now) })
      : undefined;
  if (saved?.isRevoked) {
    return 'inactive';
  }
  if (saved?.userId !== userId) {
    throw new ApiError('purchase_owned', 'purchaseToken belongs to another account.');
  }
  if (purchase.state !== 'paid') {
    return purchase.state === 'pending' ? 'pending' : 'inactive';
  }

  if (purchase.replacedToken) {
    await entitlements.revokeEntitlement(purchase.replacedToken, now);
  }
  if (!purchase.isAcknowledged) {
    try {
      await play.acknowledgePurchase({ productId: purchase.productId, purchaseToken });
      const nextCheckAt = getNextCheckTime({ ...purchase, isAcknowledged: true }, now);
      await entitlements.saveEntitlement({ ...update, nextCheckAt });
    } catch (error) {
      logger.warn({ error }, 'Purchase acknowledgement failed and will be retried');
    }
  }
  return (saved.expiresAt ?? Infinity) > now ? 'active' : 'inactive';
}

/** A failure leaves the plan as it is. The check is repeated unless Google Play has rejected the token. */
async function recheckEntitlement(dependencies: PlayDependencies, { id, userId, plan }: Entitlement): Promise<void> {
  const { repositories, logger, getNow } = dependencies;
  if (userId === null) {
    return;
  }
  try {
    await verifyPurchase(dependencies, userId, { productId: PRODUCT_IDS[plan], purchaseToken: id });
  } catch (error) {
    logger.warn({ error }, 'Purchase recheck failed');
    const isPermanent = error instanceof ApiError && error.code === 'invalid_purchase';
    await repositories.entitlements.scheduleCheck(id, isPermanent ? null : getNow() + RETRY_INTERVAL_MS);
  }
}

/** Follows renewals, expiries, pending payments and failed acknowledgements. */
export async function recheckDuePurchases(dependencies: PlayDependencies): Promise<void> {
  const { repositories, getNow } = dependencies;
  for (const entitlement of await repositories.entitlements.listDueEntitlements(getNow(), RECHECK_BATCH_SIZE)) {
    await recheckEntitlement(dependencies, entitlement);
  }
}

export async function revokeRefundedPurchases(dependencies: PlayDependencies): Promise<void> {
  const { entitlements } = dependencies.repositories;
  for (const token of new Set(await dependencies.play.listVoidedTokens())) {
    const entitlement = await entitlements.findEntitlement(token);
    if (entitlement?.plan === 'lifetime') {
      await entitlements.revokeEntitlement(token, dependencies.getNow());
    } else if (entitlement?.nextCheckAt) {
      // Renewals share a token, so the refund can be of an earlier period: the subscription's state decides.
      await recheckEntitlement(dependencies, entitlement);
    }
  }
}
