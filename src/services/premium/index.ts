import type { PurchaseService } from './purchases';

export interface PremiumServices {
  /** `null` in a build without a billing client. */
  purchases: PurchaseService | null;
}
