import type { Money } from '../../nlu/slots/conversion';

export interface CurrencyConvertSlots {
  /** Decimal string. Absent for a request for the rate. */
  amount?: string;
  /** ISO 4217 codes. */
  from?: string;
  to?: string;
}

export function buildCurrencySlots({
  money,
  ...slots
}: CurrencyConvertSlots & { money?: Money }): CurrencyConvertSlots {
  return money ? { ...slots, amount: money.amount, from: money.currency } : slots;
}
