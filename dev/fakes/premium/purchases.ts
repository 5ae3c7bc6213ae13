import { PRODUCT_IDS } from '../../../contracts/purchases';
import { createId } from '../../../src/domain/ids';
import type { Purchase, PurchaseService } from '../../../src/services/premium/purchases';
import type { FakePurchase } from '../../backend/devContracts';
import { requestActivityResult } from '../activities';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, createState, type FakeState } from '../device';

export const PAYMENT_RESULTS = ['approved', 'pending', 'cancelled', 'declined'] as const;
export type PaymentResult = (typeof PAYMENT_RESULTS)[number];

const SAMPLE_PRICES_MICROS = {
  [PRODUCT_IDS.monthly]: 2_990_000,
  [PRODUCT_IDS.yearly]: 19_990_000,
  [PRODUCT_IDS.lifetime]: 49_990_000,
};
const OWNED_STATES: FakePurchase['state'][] = ['active', 'pending', 'grace', 'canceled'];

export interface FakePurchases extends PurchaseService {
  /** What happens in the payment sheet. */
  paymentResult: FakeState<PaymentResult>;
  /** The tokens of the store account, oldest first. */
  purchaseTokens: FakeState<string[]>;
  /** Changes the latest purchase in the store and emits it. */
  updateLatestPurchase: (changes: Partial<FakePurchase>) => Promise<void>;
}

/** Keeps its purchases in the development backend's fake Google Play, where the real server verifies them. */
export function createFakePurchases({ device, network, system, windows }: BaseFakes): FakePurchases {
  const paymentResult = createState<PaymentResult>('approved');
  const purchaseTokens = device.createDurableState<string[]>('purchaseTokens', []);
  const changes = createEmitter<Purchase>();

  function assertOnline(): void {
    if (!network.isOnline.get()) throw new Error('the store is unreachable');
  }

  /** Stores `purchase` if it is given, and returns the stored purchase. */
  async function requestPurchase(purchaseToken: string, purchase?: FakePurchase): Promise<FakePurchase & Purchase> {
    assertOnline();
    const response = await fetch(`${network.backendUrl}/dev/purchases/${purchaseToken}`, {
      method: purchase ? 'PUT' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(purchase),
    });
    return { isAcknowledged: false, ...((await response.json()) as FakePurchase), purchaseToken };
  }

  return {
    paymentResult,
    purchaseTokens,
    async updateLatestPurchase(purchaseChanges) {
      const token = purchaseTokens.get().at(-1);
      if (token) changes.emit(await requestPurchase(token, { ...(await requestPurchase(token)), ...purchaseChanges }));
    },
    listProducts: convertToAsync(() => {
      assertOnline();
      const currencyCode = system.getLocale().region === 'ES' ? 'EUR' : 'USD';
      return Object.entries(SAMPLE_PRICES_MICROS).map(([productId, priceMicros]) => ({
        productId,
        priceMicros,
        currencyCode,
      }));
    }),
    async buyProduct(productId, options) {
      device.logCall('purchases.buyProduct', { productId, ...options });
      const result = await requestActivityResult(windows, 'Google Play', paymentResult.get);
      if (result === 'cancelled') return null;
      if (result === 'declined') throw new Error('the payment was declined');
      const state = result === 'pending' ? 'pending' : 'active';
      const purchase = await requestPurchase(createId(), { productId, state, ...options });
      purchaseTokens.set([
        ...purchaseTokens.get().filter(token => token !== options.replacedToken),
        purchase.purchaseToken,
      ]);
      return purchase;
    },
    async restorePurchases() {
      assertOnline();
      const purchases = await Promise.all(purchaseTokens.get().map(token => requestPurchase(token)));
      return purchases.filter(({ state }) => OWNED_STATES.includes(state));
    },
    onEntitlementChange: changes.subscribe,
  };
}
