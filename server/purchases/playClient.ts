import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { PRODUCT_IDS, type PurchaseRequest } from '../../contracts/purchases';
import { UpstreamError } from '../logger';
import { productSchema, subscriptionSchema, voidedPageSchema, type PlayPurchase } from './playResponses';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
/** Malformed, unknown and long-expired tokens. Other failures say nothing about the purchase. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

export interface PlayClient {
  /** Resolves to undefined if Google Play rejects the token permanently. */
  getPurchase: (purchase: PurchaseRequest) => Promise<PlayPurchase | undefined>;
  acknowledgePurchase: (purchase: PurchaseRequest) => Promise<void>;
  /** Returns the tokens that had an order refunded or charged back in the last 30 days. */
  listVoidedTokens: () => Promise<string[]>;
}

export interface PlayOptions {
  packageName: string;
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  fetch: typeof fetch;
}

/** A client of the Google Play Developer API. */
export function createPlayClient({ packageName, serviceAccount, fetch }: PlayOptions): PlayClient {
  const credentials = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [SCOPE],
    transporterOptions: { fetchImplementation: fetch, timeout: REQUEST_TIMEOUT_MS },
  });

  /** Resolves to the response body, or to undefined for one of `ignoredStatuses`. */
  async function sendRequest(method: 'GET' | 'POST', path: string, ignoredStatuses: number[] = []): Promise<unknown> {
    const { token } = await credentials.getAccessToken();
    const response = await fetch(`${API_URL}/${packageName}/purchases/${path}`, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: method === 'POST' ? '{}' : undefined,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (ignoredStatuses.includes(response.status)) {
      return undefined;
    }
    if (!response.ok) {
      throw new UpstreamError(`Google Play answered with status ${response.status}.`);
    }
    return JSON.parse(body || '{}');
  }

  return {
    async getPurchase({ productId, purchaseToken }) {
      const isOneTime = productId === PRODUCT_IDS.lifetime;
      const path = `${isOneTime ? 'productsv2' : 'subscriptionsv2'}/tokens/${encodeURIComponent(purchaseToken)}`;
      const body = await sendRequest('GET', path, INVALID_TOKEN_STATUSES);
      return (isOneTime ? productSchema : subscriptionSchema).optional().parse(body);
    },

    async acknowledgePurchase({ productId, purchaseToken }) {
      const resource = productId === PRODUCT_IDS.lifetime ? 'products' : 'subscriptions';
      await sendRequest('POST', `${resource}/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`);
    },

    async listVoidedTokens() {
      const tokens: string[] = [];
      let pageToken: string | undefined;
      do {
        // Type 1 includes subscriptions.
        const query = new URLSearchParams({ type: '1', ...(pageToken && { token: pageToken }) });
        const page = voidedPageSchema.parse(await sendRequest('GET', `voidedpurchases?${query.toString()}`));
        tokens.push(...page.voidedPurchases.map(purchase => purchase.purchaseToken));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return tokens;
    },
  };
}
