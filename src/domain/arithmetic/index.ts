export { fillMissingRate, findOperationWithoutRate, type Calculation, type CalculationErrorCode } from './calculation';
export { formatCalculation, formatCalculationValue } from './calculationFormat';
export { evaluateCalculation } from './evaluation';
export type { ByProduct, ByProductKind, CalculationOutcome, CalculationValue } from './evaluation';
export { formatAmount, formatNumber, formatPlainNumber, type NumberLocale } from './numberFormat';
export { getNumberSeparators } from './separators';
