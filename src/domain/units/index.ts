export { areUnitsCompatible, areUnitsProportional, convertUnit, resolveUnitPair } from './conversion';
export { UNIT_CATEGORIES, UNIT_IDS, UNITS } from './definitions';
export type { Dimension, UnitCategory, UnitCategoryId, UnitId } from './definitions';
export { CONVERTED_AMOUNT_FORMAT, formatConversionRate, formatMixedUnits, formatQuantity } from './format';
export { getUnitLabel, getUnitName, getUnitSpellings, getUnitSymbol } from './names';
