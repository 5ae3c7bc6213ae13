import { Decimal, parseDecimal, toDecimalString } from '../arithmetic/decimal';
import { UNITS, type UnitId } from './definitions';

/** Distance from absolute zero to the scale's zero, in the scale's own degrees. */
const OFFSETS: Partial<Record<UnitId, string>> = { celsius: '273.15', fahrenheit: '459.67' };
const RECIPROCAL_UNIT_ID: UnitId = 'literPer100Kilometers';

/** What a unit's name can also mean, in order of preference: "ounces in a cup", "100 km/h in miles". */
const ALTERNATIVE_MEANINGS: Partial<Record<UnitId, readonly UnitId[]>> = {
  ounce: ['fluidOunce'],
  pound: ['psi'],
  mile: ['milePerHour'],
  kilometer: ['kilometerPerHour'],
  meter: ['minute'],
  kelvin: ['kilometer', 'kilogram'],
  kilowatt: ['kilowattHour'],
};

export function areUnitsCompatible(from: UnitId, to: UnitId): boolean {
  return UNITS[from].dimension === UNITS[to].dimension;
}

/** Whether one factor converts every amount, which is not so between temperature scales. */
export function areUnitsProportional(from: UnitId, to: UnitId): boolean {
  return convertUnit('0', from, to) === '0';
}

function getFactorTerms(unitId: UnitId): [numerator: string, denominator: string] {
  const [numerator = '1', denominator = '1'] = UNITS[unitId].factor.split('/');
  return [numerator, denominator];
}

/** Converts a decimal string. Returns `null` if the dimensions differ or the result is undefined (0 mpg in L/100 km). */
export function convertUnit(amount: string, from: UnitId, to: UnitId): string | null {
  if (!areUnitsCompatible(from, to)) return null;
  const [fromNumerator, fromDenominator] = getFactorTerms(from);
  const [toNumerator, toDenominator] = getFactorTerms(to);
  const value = parseDecimal(amount)
    .plus(OFFSETS[from] ?? 0)
    .pow(from === RECIPROCAL_UNIT_ID ? -1 : 1)
    .times(fromNumerator)
    .times(toDenominator)
    .dividedBy(new Decimal(fromDenominator).times(toNumerator))
    .pow(to === RECIPROCAL_UNIT_ID ? -1 : 1)
    .minus(OFFSETS[to] ?? 0);
  return value.isFinite() ? toDecimalString(value) : null;
}

function resolveUnit(unitId: UnitId, counterpartId: UnitId): UnitId {
  if (unitId === 'degree' && UNITS[counterpartId].dimension === 'temperature') {
    return counterpartId === 'celsius' ? 'fahrenheit' : 'celsius';
  }
  if (unitId === 'leapYear' && counterpartId === 'month') return 'year';
  if (unitId === 'ounce' && counterpartId.startsWith('imperial')) return 'imperialFluidOunce';
  return ALTERNATIVE_MEANINGS[unitId]?.find(meaning => areUnitsCompatible(meaning, counterpartId)) ?? unitId;
}

/** Selects, for each of two spoken units, the meaning that is compatible with the other. */
export function resolveUnitPair(from: UnitId, to: UnitId): { from: UnitId; to: UnitId } {
  const resolvedFrom = resolveUnit(from, to);
  return { from: resolvedFrom, to: resolveUnit(to, resolvedFrom) };
}
