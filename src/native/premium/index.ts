import type { PremiumServices } from '../../services/premium';

export function createPremiumServices(): PremiumServices {
  return { purchases: null };
}
