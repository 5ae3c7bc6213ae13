import type { BaseFakes } from '../base';
import { createFakePurchases, type FakePurchases } from './purchases';

export interface PremiumFakes {
  purchases: FakePurchases;
}

export function createPremiumFakes(base: BaseFakes): PremiumFakes {
  return { purchases: createFakePurchases(base) };
}
