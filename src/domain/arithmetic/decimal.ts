import BaseDecimal from 'decimal.js';

export const WORKING_PRECISION = 128;

export const Decimal = BaseDecimal.clone({ precision: WORKING_PRECISION, rounding: BaseDecimal.ROUND_HALF_UP });
export type Decimal = BaseDecimal;

const RESULT_PRECISION = 34;
const MAX_RESTORED_DENOMINATOR = 1e12;

/** Returns `value` without an exponent. A non-integer loses its guard digits, so that 1/3 × 3 is 1. */
export function toDecimalString(value: Decimal): string {
  return value.toSignificantDigits(RESULT_PRECISION + Math.max(0, value.e)).toFixed();
}

/** Inverts `toDecimalString`: a rounded repeating decimal regains its guard digits. */
export function parseDecimal(text: string): Decimal {
  const value = new Decimal(text);
  if (value.decimalPlaces() < RESULT_PRECISION - 4) return value;
  const [numerator = value, denominator = 1] = value.toFraction(MAX_RESTORED_DENOMINATOR);
  const quotient = numerator.dividedBy(denominator);
  return toDecimalString(quotient) === text ? quotient : value;
}
