import {
  getOperator,
  listNodes,
  MAX_NODE_COUNT,
  type Calculation,
  type CalculationErrorCode,
  type Comparison,
  type Expression,
  type Operator,
} from './calculation';
import { Decimal, parseDecimal, toDecimalString } from './decimal';
import {
  CalculationError,
  checkRange,
  evaluateSeries,
  OPERATIONS,
  PI,
  RATE_OPERATIONS,
  RATIO_OPERATIONS,
} from './operations';

export type ByProductKind =
  'saved' | 'finalPrice' | 'total' | 'tip' | 'tax' | 'added' | 'removed' | 'each' | 'remainder' | 'unrounded';

export interface ByProduct {
  kind: ByProductKind;
  value: string;
}

export interface CalculationValue {
  /** Decimal string, rounded to 2 decimals if the calculation involves a percentage or a split. */
  value: string;
  /** An `amount` is displayed like money, and a `rate` with a percent sign. */
  style: 'number' | 'amount' | 'rate';
  /** ISO code of the currency that the operands name. */
  currency?: string;
  byProducts: ByProduct[];
  /** The truth value of a comparison. */
  isTrue?: boolean;
}

export type CalculationOutcome = CalculationValue | { errorCode: CalculationErrorCode };

const PERCENTAGE_DECIMAL_COUNT = 2;

/** The name of the distance between an operator's first operand and its result. */
const DISTANCE_KINDS: Partial<Record<Operator, ByProductKind>> = {
  increase: 'added',
  decrease: 'removed',
  discount: 'saved',
  saving: 'finalPrice',
  addTip: 'tip',
  addTax: 'tax',
  removeTax: 'tax',
  undoIncrease: 'added',
  undoDiscount: 'saved',
};

function evaluateExpression(expression: Expression): Decimal {
  switch (expression.type) {
    case 'number':
      return checkRange(parseDecimal(expression.value));
    case 'fraction':
      return OPERATIONS.divide(new Decimal(expression.numerator), new Decimal(expression.denominator)).plus(
        expression.whole ?? 0,
      );
    case 'constant':
      return expression.name === 'π' ? PI : evaluateSeries(new Decimal(1), operand => operand.exp());
    case 'rate':
      return evaluateExpression(expression.operands[0]).dividedBy(100);
    case 'operation':
      return checkRange(OPERATIONS[expression.operator](...expression.operands.map(evaluateExpression)));
    case 'invalid':
      throw new CalculationError(expression.errorCode);
  }
}

function roundAmount(value: Decimal): Decimal {
  return value.toDecimalPlaces(PERCENTAGE_DECIMAL_COUNT);
}

function createByProduct(kind: ByProductKind, value: Decimal): ByProduct {
  return { kind, value: roundAmount(value).toFixed() };
}

/** By-products derive from the rounded `result`, so that the displayed amounts add up. */
function listByProducts(expression: Expression, result: Decimal): ByProduct[] {
  if (expression.type !== 'operation') return [];
  const { operator, operands } = expression;
  const [first, second] = operands;
  if (!first || !second) return [];
  const distanceKind = DISTANCE_KINDS[operator];
  if (distanceKind) return [createByProduct(distanceKind, evaluateExpression(first).minus(result).abs())];
  switch (operator) {
    case 'tip':
    case 'tax':
      return [createByProduct('total', evaluateExpression(first).plus(result))];
    case 'split':
      return [
        createByProduct('each', result),
        ...(first.type === 'operation' ? [createByProduct('total', evaluateExpression(first))] : []),
      ];
    case 'percentChange':
    case 'percentDecrease': {
      const change = evaluateExpression(second).minus(evaluateExpression(first));
      return [createByProduct(change.isNegative() ? 'removed' : 'added', change.abs())];
    }
    default:
      return [];
  }
}

function isRoundedOperation(node: Calculation): boolean {
  return (
    node.type === 'operation' &&
    (node.operator === 'split' || node.operator in RATE_OPERATIONS || node.operator in RATIO_OPERATIONS)
  );
}

/** Returns the currency of the value of `expression`. The ratio or product of two amounts has none. */
function getCurrency(expression: Expression): string | undefined {
  if (expression.type === 'number') return expression.currency;
  if (expression.type !== 'operation') return undefined;
  const currencies = expression.operands.map(getCurrency);
  const currency = currencies.find(Boolean);
  if (currencies.some(other => other && other !== currency)) throw new CalculationError('mixedCurrencies');
  const isDimensionless =
    currencies[1] && (expression.operator === 'divide' || (expression.operator === 'multiply' && currencies[0]));
  return isDimensionless ? undefined : currency;
}

function computeValue(expression: Expression): CalculationValue {
  const currency = getCurrency(expression);
  const unrounded = new Decimal(toDecimalString(evaluateExpression(expression)));
  const result = listNodes(expression).some(isRoundedOperation) ? roundAmount(unrounded) : unrounded;
  const byProducts = listByProducts(expression, result);
  const isRate = (getOperator(expression) ?? '') in RATIO_OPERATIONS;
  const style = isRate ? 'rate' : currency || byProducts.length > 0 ? 'amount' : 'number';
  if (result.abs().lessThan(0.1) && !result.equals(unrounded))
    byProducts.push({ kind: 'unrounded', value: unrounded.toFixed() });
  return { value: result.toFixed(), style, currency, byProducts };
}

function compareValues({ relation, operands: [left, right] }: Comparison): CalculationValue {
  if (relation === 'equal') {
    const outcome = computeValue(left);
    return {
      ...outcome,
      isTrue:
        outcome.value ===
        computeValue(outcome.style === 'rate' && right.type === 'rate' ? right.operands[0] : right).value,
    };
  }
  const remainder = OPERATIONS.remainder(evaluateExpression(left), evaluateExpression(right));
  return {
    ...computeValue({ type: 'operation', operator: 'divide', operands: [left, right] }),
    byProducts: [{ kind: 'remainder', value: toDecimalString(remainder) }],
    isTrue: remainder.isZero(),
  };
}

/** Evaluates `calculation` in decimal arithmetic, rounding half up. A mathematical error is returned, not thrown. */
export function evaluateCalculation(calculation: Calculation): CalculationOutcome {
  if (listNodes(calculation).length > MAX_NODE_COUNT) return { errorCode: 'tooLong' };
  try {
    return calculation.type === 'comparison' ? compareValues(calculation) : computeValue(calculation);
  } catch (error) {
    if (error instanceof CalculationError) return { errorCode: error.code };
    throw error;
  }
}
