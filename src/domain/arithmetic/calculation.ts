export type ArithmeticOperator =
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'remainder'
  | 'power'
  | 'negate'
  | 'factorial'
  | 'absolute'
  | 'difference'
  | 'sin'
  | 'cos'
  | 'tan'
  | 'degrees'
  | 'ln'
  | 'average'
  | 'median'
  | 'minimum'
  | 'maximum'
  | 'gcd'
  | 'lcm'
  /** Operands: radicand, degree. */
  | 'root'
  /** Operands: value, base. */
  | 'log'
  /** Operands: value, step. */
  | 'round'
  /** Operands: amount, number of people. */
  | 'split';

/** Operators whose operands are an amount and a rate in percent. */
export type RateOperator =
  | 'percentOf'
  | 'increase'
  | 'decrease'
  | 'discount'
  | 'saving'
  | 'tip'
  | 'addTip'
  | 'tax'
  | 'addTax'
  | 'removeTax'
  | 'undoIncrease'
  | 'undoDiscount'
  | 'percentBase';

/** Operators whose result is a rate in percent. */
export type RatioOperator = 'asPercent' | 'percentChange' | 'percentDecrease';

export type Operator = ArithmeticOperator | RateOperator | RatioOperator;

export type RateLabel = 'tip' | 'tax' | 'vat' | 'discount' | 'increase';

export type CalculationErrorCode =
  | 'divisionByZero'
  | 'negativeRoot'
  | 'overflow'
  | 'underflow'
  | 'undefinedResult'
  | 'integerRequired'
  | 'malformedNumber'
  | 'missingRate'
  | 'mixedCurrencies'
  | 'tooLong';

/** Values are decimal strings. */
export type Expression =
  | { type: 'number'; value: string; currency?: string }
  | { type: 'fraction'; whole?: string; numerator: string; denominator: string }
  | { type: 'constant'; name: 'π' | 'e' }
  | { type: 'rate'; operands: [Expression]; label?: RateLabel }
  | { type: 'operation'; operator: Operator; operands: Expression[] }
  | { type: 'invalid'; errorCode: CalculationErrorCode };

export interface Comparison {
  type: 'comparison';
  relation: 'equal' | 'divisible';
  operands: [Expression, Expression];
}

/** A JSON-serializable syntax tree. */
export type Calculation = Expression | Comparison;

export const MAX_NODE_COUNT = 400;

/** Returns the nodes of `calculation` breadth first. It stops once their number exceeds `MAX_NODE_COUNT`. */
export function listNodes(calculation: Calculation): Calculation[] {
  const nodes = [calculation];
  for (const node of nodes) {
    if (nodes.length > MAX_NODE_COUNT) break;
    if ('operands' in node) nodes.push(...node.operands);
  }
  return nodes;
}

export function createNumber(value: string | number): Expression {
  return { type: 'number', value: String(value) };
}

export function createOperation(operator: Operator, ...operands: Expression[]): Expression {
  return { type: 'operation', operator, operands };
}

export function getOperator(calculation: Calculation): Operator | undefined {
  return calculation.type === 'operation' ? calculation.operator : undefined;
}

/** Returns the first operation whose rate was not stated, as in "50 plus tax". */
export function findOperationWithoutRate(
  calculation: Calculation,
): Extract<Expression, { type: 'operation' }> | undefined {
  return listNodes(calculation)
    .filter(node => node.type === 'operation')
    .findLast(({ operands: [, rate] }) => rate?.type === 'invalid' && rate.errorCode === 'missingRate');
}

/** Returns `calculation` with `rate` in place of its first missing rate. */
export function fillMissingRate(calculation: Calculation, rate: string): Calculation {
  const placeholder = findOperationWithoutRate(calculation)?.operands[1];
  const replaceNode = (node: Calculation): Calculation => {
    if (node === placeholder) return createNumber(rate);
    return 'operands' in node ? ({ ...node, operands: node.operands.map(replaceNode) } as Calculation) : node;
  };
  return replaceNode(calculation);
}
