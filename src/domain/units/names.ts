import type { Language } from '../../../contracts/language';
import type { UnitId } from './definitions';
import { ENGLISH_UNIT_NAMES } from './names.en';
import { SPANISH_UNIT_NAMES } from './names.es';

type UnitSpellings = [symbol: string, singularName: string, pluralName: string, ...aliases: string[]];

export function getUnitSpellings(unitId: UnitId, language: Language): UnitSpellings {
  return (language === 'en' ? ENGLISH_UNIT_NAMES : SPANISH_UNIT_NAMES)[unitId].split(',') as UnitSpellings;
}

export function getUnitSymbol(unitId: UnitId, language: Language): string {
  return getUnitSpellings(unitId, language)[0];
}

/** Returns the name that agrees with `amount`, a decimal string, or the plural name if `amount` is omitted. */
export function getUnitName(unitId: UnitId, language: Language, amount?: string): string {
  return getUnitSpellings(unitId, language)[Math.abs(Number(amount)) === 1 ? 1 : 2];
}

const SPELLED_UNIT_PATTERN = /(?:cup|spoon|day|week|month|year|decade|century)$/i;

/** Returns the symbol, or for a unit that has no customary symbol, the name that agrees with `amount`. */
export function getUnitLabel(unitId: UnitId, language: Language, amount: string): string {
  return SPELLED_UNIT_PATTERN.test(unitId) ? getUnitName(unitId, language, amount) : getUnitSymbol(unitId, language);
}
