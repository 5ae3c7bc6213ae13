export type { Calculation, CalculationErrorCode } from './calculation';
export { formatCalculation, formatCalculationValue } from './calculationFormat';
export { evaluateCalculation } from './evaluation';
export type { ByProduct, ByProductKind, CalculationOutcome, CalculationValue } from './evaluation';
export { formatAmount, formatNumber, type NumberLocale } from './numberFormat';
export { getNumberSeparators } from './separators';
