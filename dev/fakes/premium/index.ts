import type { BaseFakes } from '../base';

export type PremiumFakes = object;

export function createPremiumFakes(_base: BaseFakes): PremiumFakes {
  return {};
}
