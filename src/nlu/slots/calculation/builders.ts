import {
  createNumber,
  createOperation,
  findOperationWithoutRate,
  getOperator,
  listNodes,
  type ArithmeticOperator,
  type Expression,
  type Operator,
  type RateLabel,
  type RateOperator,
  type RatioOperator,
} from '../../../domain/arithmetic/calculation';
import { Decimal } from '../../../domain/arithmetic/decimal';

/** Builds the expression of a rule from its captures `a` and `b`. `null` rejects the match. */
export type Builder = (...operands: Expression[]) => Expression | null;
type RateOperators = Partial<Record<RateLabel | 'unlabeled', RateOperator>>;

const INVERSE_OPERATORS: Partial<Record<Operator, RateOperator>> = {
  discount: 'undoDiscount',
  decrease: 'undoDiscount',
  increase: 'undoIncrease',
  addTip: 'undoIncrease',
  addTax: 'removeTax',
};

function getLabel(expression: Expression): RateLabel | undefined {
  return expression.type === 'rate' ? expression.label : undefined;
}

/** A labeled rate, such as "10% tip", is an operand only of the operators in `defineRateOperation`. */
function defineOperation(operator: ArithmeticOperator | RatioOperator): Builder {
  return (...operands) => (operands.some(getLabel) ? null : createOperation(operator, ...operands));
}

function defineRateOperation(operators: RateOperators): Builder {
  return (amount, rate) => {
    if (rate.type !== 'rate' || getLabel(amount)) return null;
    const operator = operators[rate.label ?? 'unlabeled'];
    if (!operator || (amount.type === 'rate' && operator !== 'percentOf')) return null;
    return createOperation(operator, amount, rate.operands[0]);
  };
}

function swapOperands(build: Builder): Builder {
  return (first, second) => build(second, first);
}

function foldOperands(build: Builder): Builder {
  return (first, ...rest) => rest.reduce<Expression | null>((left, right) => left && build(left, right), first);
}

function defineLabel(label: RateLabel): Builder {
  return rate => (rate.type === 'rate' && !rate.label ? { ...rate, label } : null);
}

function requireOperator(...operators: Operator[]): Builder {
  return expression => (expression.type === 'operation' && operators.includes(expression.operator) ? expression : null);
}

function containsPi(expression: Expression): boolean {
  return listNodes(expression).some(node => node.type === 'constant' && node.name === 'π');
}

/** An angle is in degrees, unless it contains π. */
function defineTrigonometry(operator: 'sin' | 'cos' | 'tan'): Builder {
  return angle => createOperation(operator, containsPi(angle) ? angle : createOperation('degrees', angle));
}

/** Rewrites a fraction as a division, and returns any other expression unchanged. */
export function expandFraction(expression: Expression): Expression {
  if (expression.type !== 'fraction') return expression;
  const quotient = createOperation('divide', createNumber(expression.numerator), createNumber(expression.denominator));
  return expression.whole ? createOperation('add', createNumber(expression.whole), quotient) : quotient;
}

/** Reads a proper fraction as a share of the amount: "a third off 90" is 60, whereas "90 minus a third" is not. */
function defineRelativeChange(build: Builder): Builder {
  return (amount, change) => {
    if (change.type !== 'fraction' || change.whole || amount.type === 'fraction') return build(amount, change);
    const numerator = new Decimal(change.numerator).times(100);
    const whole = numerator.dividedToIntegerBy(change.denominator).toFixed();
    const remainder = numerator.modulo(change.denominator).toFixed();
    return build(amount, {
      type: 'rate',
      operands: [remainder === '0' ? createNumber(whole) : { ...change, whole, numerator: remainder }],
    });
  };
}

const addLabeledRate = defineRateOperation({
  increase: 'increase',
  tip: 'addTip',
  tax: 'addTax',
  vat: 'addTax',
  discount: 'discount',
});
const increaseByRate = defineRateOperation({ unlabeled: 'increase' });
const decreaseByRate = defineRateOperation({ unlabeled: 'decrease', discount: 'discount', tax: 'decrease' });
const discountByRate = defineRateOperation({ unlabeled: 'discount', discount: 'discount' });
const takeRate = defineRateOperation({ unlabeled: 'percentOf' });
const takeLabeledRate = defineRateOperation({
  tip: 'tip',
  tax: 'tax',
  vat: 'tax',
  discount: 'discount',
  increase: 'increase',
});
const removeVat = defineRateOperation({ vat: 'removeTax' });
const findBase = defineRateOperation({ unlabeled: 'percentBase' });
const divide = defineOperation('divide');

const includeRate: Builder = (amount, rate) => {
  // "Split 90 three ways with a 10% tip" adds the tip to the bill.
  const [bill, count] = amount.type === 'operation' && amount.operator === 'split' ? amount.operands : [];
  const total = addLabeledRate(bill ?? amount, rate);
  return total && count ? createOperation('split', total, count) : total;
};
const add: Builder = (left, right) =>
  includeRate(left, right) ?? increaseByRate(left, right) ?? defineOperation('add')(left, right);
const subtract: Builder = (left, right) =>
  removeVat(left, right) ?? decreaseByRate(left, right) ?? defineOperation('subtract')(left, right);
const multiply: Builder = (left, right) =>
  takeRate(left, right) ?? takeRate(right, left) ?? defineOperation('multiply')(left, right);
const discount = defineRelativeChange(
  (amount, reduction) => discountByRate(amount, reduction) ?? subtract(amount, reduction),
);

const BUILDER_DEFINITIONS = {
  identity: expression => expression,
  // "A 4x4" is a noun, whereas "a 10% tip" and "a $50 bill" are operands.
  indefinite: expression => (expression.type === 'number' && !expression.currency ? null : expression),
  pi: () => ({ type: 'constant', name: 'π' }),
  euler: () => ({ type: 'constant', name: 'e' }),
  cents: amount =>
    amount.type === 'number' && !amount.currency && !amount.value.includes('.')
      ? createNumber(new Decimal(amount.value).dividedBy(100).toFixed())
      : null,
  add: foldOperands(add),
  addTo: swapOperands(add),
  subtract,
  increase: defineRelativeChange(add),
  decrease: defineRelativeChange(subtract),
  subtractFrom: swapOperands(subtract),
  multiply: foldOperands(multiply),
  divide,
  divideInto: swapOperands(divide),
  // "Divide 7 into 91" is 13, whereas "divide 91 into 7" names the dividend first.
  divideIntoMultiple: (divisor, dividend) =>
    divisor.type === 'number' &&
    dividend.type === 'number' &&
    !divisor.currency &&
    Number(divisor.value) > 1 &&
    Number(dividend.value) > 0 &&
    Number(dividend.value) % Number(divisor.value) === 0
      ? divide(dividend, divisor)
      : null,
  proportion: (part, whole) =>
    part.type === 'number' && whole.type === 'number' && Number(part.value) < Number(whole.value)
      ? divide(part, whole)
      : null,
  statedSum: requireOperator('add', 'subtract', 'increase', 'addTax', 'addTip'),
  statedDifference: requireOperator('subtract', 'decrease'),
  split: defineOperation('split'),
  share: quotient =>
    quotient.type === 'operation' && /^(?:divide|split)$/.test(quotient.operator)
      ? { ...quotient, operator: 'split' }
      : null,
  remainder: defineOperation('remainder'),
  remainderOf: expression => {
    const quotient = expandFraction(expression);
    return quotient.type === 'operation' && quotient.operator === 'divide'
      ? { ...quotient, operator: 'remainder' }
      : null;
  },
  decimal: value => (value.type === 'rate' ? divide(value.operands[0], createNumber(100)) : expandFraction(value)),
  power: defineOperation('power'),
  root: defineOperation('root'),
  negate: defineOperation('negate'),
  factorial: defineOperation('factorial'),
  absolute: defineOperation('absolute'),
  difference: defineOperation('difference'),
  round: defineOperation('round'),
  roundToDecimals: (value, count) =>
    count.type === 'number' && /^\d\d?$/.test(count.value)
      ? createOperation('round', value, createNumber(`1e-${count.value}`))
      : null,
  sin: defineTrigonometry('sin'),
  cos: defineTrigonometry('cos'),
  tan: defineTrigonometry('tan'),
  radians: call => {
    const angle = call.type === 'operation' ? call.operands[0] : undefined;
    return call.type === 'operation' && angle?.type === 'operation' && angle.operator === 'degrees'
      ? { ...call, operands: angle.operands }
      : null;
  },
  ln: defineOperation('ln'),
  log: defineOperation('log'),
  average: defineOperation('average'),
  median: defineOperation('median'),
  minimum: defineOperation('minimum'),
  maximum: defineOperation('maximum'),
  gcd: defineOperation('gcd'),
  lcm: defineOperation('lcm'),

  rate: value => (value.type === 'rate' ? null : { type: 'rate', operands: [value] }),
  tipRate: defineLabel('tip'),
  taxRate: defineLabel('tax'),
  vatRate: defineLabel('vat'),
  discountRate: defineLabel('discount'),
  increaseRate: defineLabel('increase'),
  partOf: (part, whole) => {
    // In "10% de propina de 50 €" the rate is the tip's own.
    if (findOperationWithoutRate(whole)) return null;
    return part.type === 'fraction' || (part.type === 'number' && part.value.startsWith('0.'))
      ? multiply(part, whole)
      : takeRate(whole, part);
  },
  labeledRateOf: (rate, amount) => {
    // Without a rate or a currency, "tax for 2025" is not a calculation.
    const isRateMissing = rate.type === 'rate' && rate.operands[0].type === 'invalid';
    return isRateMissing && !(amount.type === 'number' && amount.currency) ? null : takeLabeledRate(amount, rate);
  },
  rateOfAmount: defineRateOperation({ unlabeled: 'percentOf', tip: 'tip', tax: 'tax', vat: 'tax' }),
  savingAt: defineRateOperation({ unlabeled: 'saving', discount: 'saving' }),
  tip: defineRateOperation({ unlabeled: 'tip' }),
  tax: defineRateOperation({ unlabeled: 'tax' }),
  includeRate,
  excludeRate: defineRateOperation({
    tax: 'removeTax',
    vat: 'removeTax',
    tip: 'undoIncrease',
    increase: 'undoIncrease',
    discount: 'undoDiscount',
  }),
  discount,
  discountOrTipOn: swapOperands(defineRateOperation({ discount: 'discount', tip: 'tip' })),
  discountFrom: swapOperands(discount),
  saving: price =>
    price.type === 'operation' && price.operator === 'discount' ? { ...price, operator: 'saving' } : null,
  total: amount => {
    if (amount.type !== 'operation') return null;
    return amount.operator === 'tip' || amount.operator === 'tax'
      ? { ...amount, operator: amount.operator === 'tip' ? 'addTip' : 'addTax' }
      : amount;
  },
  original: price => {
    const operator = price.type === 'operation' && INVERSE_OPERATORS[price.operator];
    return operator ? { ...price, operator } : null;
  },
  percentBase: findBase,
  percentBaseOfRate: swapOperands(findBase),
  asPercent: value =>
    value.type === 'rate' || getOperator(value) === 'asPercent' ? null : createOperation('asPercent', value),
  ratio: (part, whole) =>
    part.type === 'rate' ? null : createOperation('asPercent', createOperation('divide', part, whole)),
  percentChange: defineOperation('percentChange'),
  percentDecrease: defineOperation('percentDecrease'),
  percentChangeFrom: swapOperands(defineOperation('percentChange')),
  percentDecreaseFrom: swapOperands(defineOperation('percentDecrease')),
} satisfies Record<string, Builder>;

export type BuilderName = keyof typeof BUILDER_DEFINITIONS;
export const BUILDERS: Record<BuilderName, Builder> = BUILDER_DEFINITIONS;
