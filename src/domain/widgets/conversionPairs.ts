import { getRegionCurrency } from '../currencies';
import { areUnitsCompatible, UNIT_IDS, type UnitId } from '../units';
import type { WidgetConfig } from './configs';

/** An unknown or incompatible pair is replaced by miles and kilometers. */
export function getUnitPair(config: WidgetConfig<'unitConverter'>): [from: UnitId, to: UnitId] {
  const from = UNIT_IDS.find(unitId => unitId === config.from);
  const to = UNIT_IDS.find(unitId => unitId === config.to);
  return from && to && areUnitsCompatible(from, to) ? [from, to] : ['mile', 'kilometer'];
}

/** By default, converts a major currency to that of `region`. */
export function getCurrencyPair(config: WidgetConfig<'exchangeRate'>, region: string): [from: string, to: string] {
  const to = config.to ?? getRegionCurrency(region);
  return [config.from ?? (to === 'USD' ? 'EUR' : 'USD'), to];
}
