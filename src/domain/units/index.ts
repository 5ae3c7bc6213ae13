export { areUnitsCompatible, convertUnit, resolveUnitPair } from './conversion';
export { UNIT_CATEGORIES, UNIT_IDS, UNITS } from './definitions';
export type { Dimension, UnitCategory, UnitCategoryId, UnitId } from './definitions';
export { getUnitName, getUnitSpellings, getUnitSymbol } from './names';
