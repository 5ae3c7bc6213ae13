import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { type Router } from 'express';
import { findProductPlan, PRODUCT_IDS } from '../../contracts/purchases';
import { getPeriodEnd } from '../../server/purchases/grants';
import { createPlayClient, type PlayClient } from '../../server/purchases/playClient';
import type { FakePurchase } from './devContracts';

const PACKAGE_NAME = 'app.nimbo';
const VOIDED_PAGE_SIZE = 2;

/** The names of each state for a subscription and for a one-time product. */
const STATE_NAMES: Record<FakePurchase['state'], [subscription: string, product: string]> = {
  active: ['ACTIVE', 'PURCHASED'],
  pending: ['PENDING', 'PENDING'],
  pendingCanceled: ['PENDING_PURCHASE_CANCELED', 'CANCELLED'],
  grace: ['IN_GRACE_PERIOD', 'PURCHASED'],
  canceled: ['CANCELED', 'CANCELLED'],
  onHold: ['ON_HOLD', 'CANCELLED'],
  paused: ['PAUSED', 'CANCELLED'],
  expired: ['EXPIRED', 'CANCELLED'],
};

/** A mock of the Google Play Developer API and of Google's token endpoint, written from their documentation. */
export interface FakePlay {
  /** Keyed by purchase token. */
  purchases: Map<string, FakePurchase>;
  /** The status with which requests of an HTTP method fail. */
  failures: Map<string, number>;
  router: Router;
}

function isOneTime(purchase: FakePurchase): boolean {
  return purchase.productId === PRODUCT_IDS.lifetime;
}

function formatPurchase(purchase: FakePurchase, now: number): object {
  const { productId, state, accountId } = purchase;
  const [subscriptionState, purchaseState] = STATE_NAMES[state];
  const acknowledgementState = `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`;
  if (isOneTime(purchase)) {
    return {
      productLineItem: [{ productId }],
      purchaseStateContext: { purchaseState },
      obfuscatedExternalAccountId: accountId,
      acknowledgementState,
    };
  }
  const expiresAt = purchase.expiresAt ?? getPeriodEnd(findProductPlan(productId) ?? 'monthly', now)!;
  return {
    lineItems: [{ productId, expiryTime: state.startsWith('pending') ? undefined : new Date(expiresAt) }],
    subscriptionState: `SUBSCRIPTION_STATE_${subscriptionState}`,
    linkedPurchaseToken: purchase.replacedToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    acknowledgementState,
  };
}

export function createFakePlay(getNow: () => number): FakePlay {
  const purchases = new Map<string, FakePurchase>();
  const failures = new Map<string, number>();
  const accessToken = randomUUID();

  function findPurchase(resource: string, token: string): FakePurchase | undefined {
    const purchase = purchases.get(token);
    return purchase && resource === (isOneTime(purchase) ? 'products' : 'subscriptions') ? purchase : undefined;
  }

  const api = express.Router();
  api.use((request, response, next) => {
    const status = request.headers.authorization === `Bearer ${accessToken}` ? failures.get(request.method) : 401;
    return status ? response.sendStatus(status) : next();
  });
  for (const resource of ['products', 'subscriptions']) {
    api.get(`/${resource}v2/tokens/:token`, (request, response) => {
      const purchase = findPurchase(resource, request.params.token);
      return purchase ? response.json(formatPurchase(purchase, getNow())) : response.sendStatus(404);
    });
    api.post<{ productId: string; token: string }>(
      `/${resource}/:productId/tokens/:token\\:acknowledge`,
      (request, response) => {
        const purchase = findPurchase(resource, request.params.token);
        if (purchase?.productId !== request.params.productId || purchase.state === 'pending') {
          return response.sendStatus(400);
        }
        purchase.isAcknowledged = true;
        return response.sendStatus(204);
      },
    );
  }
  api.get('/voidedpurchases', (request, response) => {
    const voided = [...purchases]
      .filter(([, purchase]) => purchase.isVoided && (request.query.type === '1' || isOneTime(purchase)))
      .map(([purchaseToken]) => ({ purchaseToken }));
    const startIndex = Number(request.query.token ?? 0);
    const endIndex = startIndex + VOIDED_PAGE_SIZE;
    response.json({
      voidedPurchases: voided.length > 0 ? voided.slice(startIndex, endIndex) : undefined,
      tokenPagination: endIndex < voided.length ? { nextPageToken: String(endIndex) } : undefined,
    });
  });

  const router = express
    .Router()
    .post('/token', (_request, response) => response.json({ access_token: accessToken, expires_in: 3600 }))
    .use(`/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`, api);
  return { purchases, failures, router };
}

/** Creates the real client with a generated key, and with a `fetch` that sends every request to `fakePlayUrl`. */
export function connectFakePlay(fakePlayUrl: string): PlayClient {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });
  return createPlayClient({
    packageName: PACKAGE_NAME,
    serviceAccount: {
      client_email: 'development@nimbo.example',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    fetch(input, init) {
      const { pathname, search } = new URL(input instanceof Request ? input.url : input);
      return fetch(`${fakePlayUrl}${pathname}${search}`, init);
    },
  });
}
