import { Decimal } from '../arithmetic/decimal';
import { formatNumber, type NumberFormatOptions, type NumberLocale } from '../arithmetic/numberFormat';
import { areUnitsProportional, convertUnit } from './conversion';
import type { UnitId } from './definitions';
import { getUnitLabel } from './names';

export const CONVERTED_AMOUNT_FORMAT: NumberFormatOptions = { significantDigitCount: 5 };

const SUBUNITS: Partial<Record<UnitId, UnitId>> = { foot: 'inch', stone: 'pound', pound: 'ounce', hour: 'minute' };

export function formatQuantity(amount: string, unitId: UnitId, locale: NumberLocale): string {
  return `${formatNumber(amount, locale, CONVERTED_AMOUNT_FORMAT)} ${getUnitLabel(unitId, locale.language, amount)}`;
}

/** Returns "1 mi = 1.6093 km", or `null` for units that are not proportional. */
export function formatConversionRate(from: UnitId, to: UnitId, locale: NumberLocale): string | null {
  const rate = areUnitsProportional(from, to) ? convertUnit('1', from, to) : null;
  return rate && `${formatQuantity('1', from, locale)} = ${formatQuantity(rate, to, locale)}`;
}

/** Returns "5 ft 6 in" for 5.5 feet, or `null` if `unitId` has no customary subunit or one of the parts is zero. */
export function formatMixedUnits(amount: string, unitId: UnitId, locale: NumberLocale): string | null {
  const subunitId = SUBUNITS[unitId];
  const ratio = subunitId && convertUnit('1', unitId, subunitId);
  if (!ratio) return null;
  const subunitCount = new Decimal(amount).times(ratio).toDecimalPlaces(1);
  const whole = subunitCount.dividedToIntegerBy(ratio);
  const remainder = subunitCount.modulo(ratio);
  if (whole.lessThan(1) || remainder.isZero()) return null;
  return `${formatQuantity(whole.toFixed(), unitId, locale)} ${formatQuantity(remainder.toFixed(), subunitId, locale)}`;
}
