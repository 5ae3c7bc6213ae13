import type { UnitId } from './definitions';
import { convertUnit } from './conversion';

export function isBelowAbsoluteZero(amount: string, unitId: UnitId): boolean {
  return Number(convertUnit(amount, unitId, 'kelvin')) < 0;
}
