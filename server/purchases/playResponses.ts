import { z } from 'zod';

/** The state of a subscription or one-time purchase in Google Play. */
export interface PlayPurchase {
  productId: string;
  /** A `suspended` subscription (on hold or paused) can become `paid` again; an `ended` purchase cannot. */
  state: 'paid' | 'pending' | 'suspended' | 'ended';
  /** Null for a one-time purchase, and 0 for a subscription that has not started. */
  expiresAt: number | null;
  isAcknowledged: boolean;
  /** The user id that the app passed to Google Play with the purchase. */
  accountId?: string;
  /** The token of the subscription that this one replaces. */
  replacedToken?: string;
}

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const STATES = new Map<string, PlayPurchase['state']>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'paid'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'paid'],
  // Canceled means that it will not renew: the period that was paid for continues.
  ['SUBSCRIPTION_STATE_CANCELED', 'paid'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'ended'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'ended'],
  ['PURCHASED', 'paid'],
  ['PENDING', 'pending'],
  ['CANCELLED', 'ended'],
]);

/** ON_HOLD, PAUSED and any state that Google adds later grant nothing and are checked again. */
const stateSchema = z.string().transform(name => STATES.get(name) ?? 'suspended');

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso
    .datetime({ offset: true })
    .transform(text => Date.parse(text))
    .default(0),
});

/** The `SubscriptionPurchaseV2` resource. */
export const subscriptionSchema = z
  .object({
    subscriptionState: stateSchema,
    acknowledgementState: z.string().optional(),
    linkedPurchaseToken: z.string().optional(),
    externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
    lineItems: z.array(lineItemSchema).min(1),
  })
  .transform((subscription): PlayPurchase => {
    // A deferred plan change lists both products; the one that has not started has no expiry time.
    const currentItem = subscription.lineItems.reduce((a, b) => (b.expiryTime > a.expiryTime ? b : a));
    return {
      productId: currentItem.productId,
      state: subscription.subscriptionState,
      expiresAt: currentItem.expiryTime,
      isAcknowledged: subscription.acknowledgementState === ACKNOWLEDGED,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      replacedToken: subscription.linkedPurchaseToken,
    };
  });

/** The `ProductPurchaseV2` resource. */
export const productSchema = z
  .object({
    purchaseStateContext: z.object({ purchaseState: stateSchema }),
    acknowledgementState: z.string().optional(),
    obfuscatedExternalAccountId: z.string().optional(),
    productLineItem: z.array(z.object({ productId: z.string() })).min(1),
  })
  .transform((product): PlayPurchase => ({
    productId: product.productLineItem[0]!.productId,
    state: product.purchaseStateContext.purchaseState,
    expiresAt: null,
    isAcknowledged: product.acknowledgementState === ACKNOWLEDGED,
    accountId: product.obfuscatedExternalAccountId,
  }));

export const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});
