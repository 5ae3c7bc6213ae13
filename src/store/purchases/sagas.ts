import { call, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import { PRODUCT_IDS, type PaidPlan } from '../../../contracts/purchases';
import type { Purchase, PurchaseService } from '../../services/premium/purchases';
import { hasErrorCode, requestEndpoint, waitForRetry, waitUntilOnline } from '../account/requests';
import { storeAccount } from '../account/sagas';
import { getServices, watchEvents } from '../effects';
import { selectUnfinishedStatus, unfinishedStatusChanged } from './slice';

/** The outcome of several purchases is the first of these that any of them has. */
const OUTCOMES = ['unverified', 'pending', 'active', 'otherAccount', 'inactive'] as const;
type PurchaseOutcome = (typeof OUTCOMES)[number];

function* verifyPurchase({ productId, purchaseToken }: Purchase): SagaGenerator<PurchaseOutcome> {
  try {
    const { status, account } = yield* requestEndpoint('verifyPurchase', { productId, purchaseToken });
    yield* storeAccount(account);
    return status;
  } catch (error) {
    if (hasErrorCode(error, 'purchase_owned')) return 'otherAccount';
    if (hasErrorCode(error, 'invalid_purchase')) return 'inactive';
    (yield* getServices()).logger.logError('verify a purchase', error);
    return 'unverified';
  }
}

function* verifyPurchases(purchases: Purchase[]): SagaGenerator<PurchaseOutcome> {
  const outcomes: PurchaseOutcome[] = [];
  for (const purchase of purchases) outcomes.push(yield* verifyPurchase(purchase));
  const outcome = OUTCOMES.find(candidate => outcomes.includes(candidate)) ?? 'inactive';
  yield* put(unfinishedStatusChanged(outcome === 'unverified' || outcome === 'pending' ? outcome : null));
  return outcome;
}

export function* buyPlan(store: PurchaseService, plan: PaidPlan): SagaGenerator<PurchaseOutcome | 'cancelled'> {
  // The user is charged only if the server is reachable, the session is valid and the account lacks the plan.
  const account = yield* requestEndpoint('getAccount');
  yield* storeAccount(account);
  if (account.email === null) return 'cancelled';
  if (account.plan === plan || account.plan === 'lifetime') return 'active';

  const productId = PRODUCT_IDS[plan];
  const ownedPurchase = (yield* call(store.restorePurchases)).find(
    purchase => (purchase.productId === PRODUCT_IDS.lifetime) === (plan === 'lifetime'),
  );
  if (ownedPurchase) {
    // Only a subscription of this account may be replaced.
    const outcome = yield* verifyPurchases([ownedPurchase]);
    const canProceed = outcome === 'inactive' || (outcome === 'active' && ownedPurchase.productId !== productId);
    if (!canProceed) return outcome;
  }
  const replacedToken = ownedPurchase?.productId === productId ? undefined : ownedPurchase?.purchaseToken;
  const purchase = yield* call(store.buyProduct, productId, { accountId: account.userId, replacedToken });
  return purchase ? yield* verifyPurchases([purchase]) : 'cancelled';
}

export function* restorePurchases(store: PurchaseService): SagaGenerator<PurchaseOutcome> {
  return yield* verifyPurchases(yield* call(store.restorePurchases));
}

/** The store lists a purchase as unacknowledged until the server has it, so none is lost if the process ends. */
function* retryUnverifiedPurchases(store: PurchaseService): SagaGenerator<void> {
  for (let failureCount = 1; ; failureCount++) {
    yield* waitUntilOnline();
    try {
      const hasFailed = (yield* select(selectUnfinishedStatus)) === 'unverified';
      const purchases = yield* call(store.restorePurchases);
      if (!hasFailed && purchases.every(purchase => purchase.isAcknowledged)) return;
      if ((yield* verifyPurchases(purchases)) !== 'unverified') return;
    } catch (error) {
      (yield* getServices()).logger.logError('list purchases', error);
    }
    yield* waitForRetry(failureCount);
  }
}

export function* watchPurchases(): SagaGenerator<void> {
  const { purchases: store } = yield* getServices();
  if (!store) return;
  yield* fork(() => watchEvents(store.onEntitlementChange, purchase => verifyPurchases([purchase])));
  while (true) {
    yield* retryUnverifiedPurchases(store);
    while ((yield* select(selectUnfinishedStatus)) !== 'unverified') yield* take(unfinishedStatusChanged);
  }
}
