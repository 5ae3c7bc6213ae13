import type { ArithmeticOperator, CalculationErrorCode, Operator, RateOperator, RatioOperator } from './calculation';
import { Decimal, WORKING_PRECISION } from './decimal';

export class CalculationError extends Error {
  constructor(readonly code: CalculationErrorCode) {
    super(`Calculation failed with code ${code}`);
  }
}

type Operation = (...operands: Decimal[]) => Decimal;

/** Results stay below 1e308, within the range of a JavaScript number. */
const MAX_EXPONENT = 307;
const MAX_FACTORIAL_OPERAND = 170;
const MAX_ANGLE_EXPONENT = 12;
const RELIABLE_DIGIT_COUNT = WORKING_PRECISION - 8;

/** Series expansions run at a lower precision, since their time grows faster than the square of it. */
const SeriesDecimal = Decimal.clone({ precision: 44 });
const SERIES_DIGIT_COUNT = 40;

export const PI = new Decimal(SeriesDecimal.acos(-1));

export function checkRange(value: Decimal): Decimal {
  if (value.isNaN()) throw new CalculationError('undefinedResult');
  if (!value.isFinite() || value.e > MAX_EXPONENT) throw new CalculationError('overflow');
  if (value.e < -MAX_EXPONENT) throw new CalculationError('underflow');
  return value;
}

function dropGuardDigits(value: Decimal): Decimal {
  return value.toSignificantDigits(RELIABLE_DIGIT_COUNT);
}

export function evaluateSeries(value: Decimal, evaluate: (operand: Decimal) => Decimal): Decimal {
  return new Decimal(evaluate(new SeriesDecimal(value).toSignificantDigits()).toSignificantDigits(SERIES_DIGIT_COUNT));
}

/** A sum that consists only of the guard digits of its terms is zero: 1/3 × 3 − 1. */
function addValues(left: Decimal, right: Decimal): Decimal {
  const sum = left.plus(right);
  return sum.e < left.e - RELIABLE_DIGIT_COUNT ? new Decimal(0) : sum;
}

function divideValues(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) throw new CalculationError('divisionByZero');
  return dividend.dividedBy(divisor);
}

/** Throws if the units digit of `value` lies beyond the working precision. */
function checkUnitsDigit(value: Decimal): Decimal {
  if (value.e >= RELIABLE_DIGIT_COUNT) throw new CalculationError('overflow');
  return dropGuardDigits(value);
}

function checkNaturalNumber(value: Decimal): Decimal {
  const integer = checkUnitsDigit(value);
  if (!integer.isInteger() || integer.lessThan(0)) throw new CalculationError('integerRequired');
  return integer;
}

function computeRemainder(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) throw new CalculationError('divisionByZero');
  return addValues(dividend, checkUnitsDigit(dividend.dividedBy(divisor)).floor().times(divisor).negated());
}

function computeRoot(radicand: Decimal, degree: Decimal): Decimal {
  if (radicand.lessThan(0)) {
    if (!degree.abs().modulo(2).equals(1)) throw new CalculationError('negativeRoot');
    return computeRoot(radicand.negated(), degree).negated();
  }
  if (degree.equals(2)) return radicand.squareRoot();
  return degree.equals(3) ? radicand.cubeRoot() : computePower(radicand, divideValues(new Decimal(1), degree));
}

function computePower(base: Decimal, unroundedExponent: Decimal): Decimal {
  const exponent = dropGuardDigits(unroundedExponent);
  if (base.isZero()) return exponent.lessThan(0) ? divideValues(exponent, base) : base.pow(exponent);
  const magnitude = exponent.toNumber() * Math.log10(base.abs().toNumber());
  if (Math.abs(magnitude) > MAX_EXPONENT + 1) throw new CalculationError(magnitude > 0 ? 'overflow' : 'underflow');
  if (exponent.abs().greaterThan(Number.MAX_SAFE_INTEGER)) throw new CalculationError('overflow');
  if (exponent.isInteger()) return base.pow(exponent);
  if (base.isNegative()) return computeRoot(base, dropGuardDigits(unroundedExponent.pow(-1)));
  return evaluateSeries(base, operand => operand.pow(exponent));
}

function computeFactorial(value: Decimal): Decimal {
  const count = checkNaturalNumber(value).toNumber();
  if (count > MAX_FACTORIAL_OPERAND) throw new CalculationError('overflow');
  let product = new Decimal(1);
  for (let factor = 2; factor <= count; factor += 1) product = product.times(factor);
  return product;
}

function computeGcd(left: Decimal, right: Decimal): Decimal {
  return right.isZero() ? left : computeGcd(right, left.modulo(right));
}

function computeLcm(left: Decimal, right: Decimal): Decimal {
  return left.isZero() ? left : checkUnitsDigit(left.dividedBy(computeGcd(left, right)).times(right));
}

function computeAverage(...values: Decimal[]): Decimal {
  return values.reduce(addValues).dividedBy(values.length);
}

function computeMedian(...values: Decimal[]): Decimal {
  const middle = (values.length - 1) / 2;
  return computeAverage(
    ...values.sort((left, right) => left.comparedTo(right)).slice(Math.floor(middle), Math.ceil(middle) + 1),
  );
}

function computeSine(angle: Decimal): Decimal {
  if (angle.e > MAX_ANGLE_EXPONENT) throw new CalculationError('overflow');
  // The absolute error grows with the angle. Rounding it off makes sin(π) zero.
  return evaluateSeries(angle, operand => operand.sine()).toDecimalPlaces(SERIES_DIGIT_COUNT - angle.e);
}

function computeCosine(angle: Decimal): Decimal {
  return computeSine(angle.abs().plus(PI.dividedBy(2)));
}

function computeTangent(angle: Decimal): Decimal {
  const cosine = computeCosine(angle);
  if (cosine.isZero()) throw new CalculationError('undefinedResult');
  return computeSine(angle).dividedBy(cosine);
}

function computeLogarithm(value: Decimal, base?: Decimal): Decimal {
  if (value.lessThanOrEqualTo(0) || base?.equals(1)) throw new CalculationError('undefinedResult');
  return evaluateSeries(value, operand => (base ? operand.logarithm(base) : operand.naturalLogarithm()));
}

const computePortion: Operation = (amount, rate) => amount.times(rate).dividedBy(100);
const addPortion: Operation = (amount, rate) => amount.plus(computePortion(amount, rate));
const subtractPortion: Operation = (amount, rate) => amount.minus(computePortion(amount, rate));
const computeRate: Operation = (part, whole) => divideValues(part.times(100), whole);
const undoIncrease: Operation = (amount, rate) => computeRate(amount, rate.plus(100));

const ARITHMETIC_OPERATIONS: Record<ArithmeticOperator, Operation> = {
  add: addValues,
  subtract: (left, right) => addValues(left, right.negated()),
  multiply: (left, right) => left.times(right),
  divide: divideValues,
  split: divideValues,
  remainder: computeRemainder,
  power: computePower,
  root: computeRoot,
  negate: value => value.negated(),
  factorial: computeFactorial,
  absolute: value => value.abs(),
  difference: (left, right) => addValues(left, right.negated()).abs(),
  round: (value, step) => dropGuardDigits(value).toNearest(step),
  sin: computeSine,
  cos: computeCosine,
  tan: computeTangent,
  degrees: angle => computeRemainder(angle, new Decimal(360)).times(PI).dividedBy(180),
  ln: computeLogarithm,
  log: computeLogarithm,
  average: computeAverage,
  median: computeMedian,
  minimum: (...values) => Decimal.min(...values),
  maximum: (...values) => Decimal.max(...values),
  gcd: (...values) => values.map(checkNaturalNumber).reduce(computeGcd),
  lcm: (...values) => values.map(checkNaturalNumber).reduce(computeLcm),
};

export const RATE_OPERATIONS: Record<RateOperator, Operation> = {
  percentOf: computePortion,
  saving: computePortion,
  tip: computePortion,
  tax: computePortion,
  increase: addPortion,
  addTip: addPortion,
  addTax: addPortion,
  decrease: subtractPortion,
  discount: subtractPortion,
  removeTax: undoIncrease,
  undoIncrease,
  undoDiscount: (amount, rate) => undoIncrease(amount, rate.negated()),
  percentBase: computeRate,
};

export const RATIO_OPERATIONS: Record<RatioOperator, Operation> = {
  asPercent: value => value.times(100),
  percentChange: (initial, final) => computeRate(final.minus(initial), initial.abs()),
  percentDecrease: (initial, final) => computeRate(initial.minus(final), initial.abs()),
};

export const OPERATIONS: Record<Operator, Operation> = {
  ...ARITHMETIC_OPERATIONS,
  ...RATE_OPERATIONS,
  ...RATIO_OPERATIONS,
};
