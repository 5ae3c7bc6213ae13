import type { Rates } from '../../contracts/rates';

/** Adds the currencies that `merged` lacks, converted through `sharedCode`, which both list. */
function addMissingRates(merged: Rates, snapshot: Rates, sharedCode: string): Rates {
  const factor = merged.rates[sharedCode]! / snapshot.rates[sharedCode]!;
  const missingRates = Object.entries(snapshot.rates)
    .filter(([code]) => !(code in merged.rates))
    .map(([code, rate]) => [code, rate * factor] as const);
  if (missingRates.length === 0) {
    return merged;
  }
  return {
    base: merged.base,
    rates: { ...merged.rates, ...Object.fromEntries(missingRates) },
    fetchedAt: Math.min(merged.fetchedAt, snapshot.fetchedAt),
    publicationDate: [merged.publicationDate, snapshot.publicationDate].sort()[0]!,
    sourceNames: [...new Set([...merged.sourceNames, ...snapshot.sourceNames])],
  };
}

/**
 * Merges snapshots into the base of the first; an earlier snapshot takes precedence. One that shares no currency
 * with the others is omitted, since no cross rate can be derived for it.
 */
export function mergeRates([merged, ...remaining]: Rates[]): Rates | undefined {
  if (!merged) {
    return undefined;
  }
  for (const snapshot of remaining) {
    const sharedCode = [snapshot.base, ...Object.keys(snapshot.rates)].find(code => code in merged.rates);
    if (sharedCode) {
      return mergeRates([
        addMissingRates(merged, snapshot, sharedCode),
        ...remaining.filter(item => item !== snapshot),
      ]);
    }
  }
  return merged;
}
