import type { Language } from '../../../contracts/language';
import { getOperator, type Calculation, type Expression, type Operator } from './calculation';
import type { CalculationValue } from './evaluation';
import { appendPercentSign, formatAmount, formatNumber, formatSuperscript, type NumberLocale } from './numberFormat';

const PHRASE = 0;
const SUM = 1;
const PRODUCT = 2;
const FACTOR = 3;
const ATOM = 4;

/**
 * A template's placeholder is an operand's index and the minimum precedence that needs no parentheses; `%` marks
 * a rate. `{list}` is all operands.
 */
type Notation = [precedence: number, template: string, spanishTemplate?: string];

const ADDED_RATE: Notation = [PHRASE, '{0:2} + {1:%}'];
const SUBTRACTED_RATE: Notation = [PHRASE, '{0:2} − {1:%}'];
const UNDONE_RATE: Notation = [PRODUCT, '{0:2} ÷ (1 + {1:%})'];
const QUOTIENT: Notation = [PRODUCT, '{0:2} ÷ {1:3}'];

const NOTATIONS: Record<Operator, Notation> = {
  add: [SUM, '{0:1} + {1:1}'],
  subtract: [SUM, '{0:1} − {1:2}'],
  multiply: [PRODUCT, '{0:2} × {1:3}'],
  divide: QUOTIENT,
  split: QUOTIENT,
  remainder: [PRODUCT, '{0:2} mod {1:3}'],
  power: [FACTOR, '{0:4}^{1:4}'],
  root: [FACTOR, '{0:4}^(1 ÷ {1:3})'],
  negate: [FACTOR, '−{0:3}'],
  factorial: [FACTOR, '{0:4}!'],
  absolute: [ATOM, '|{0:0}|'],
  difference: [ATOM, '|{0:1} − {1:2}|'],
  round: [PHRASE, '{0:1} to the nearest {1:4}', '{0:1} redondeado a {1:4}'],
  sin: [ATOM, 'sin({list})', 'sen({list})'],
  cos: [ATOM, 'cos({list})'],
  tan: [ATOM, 'tan({list})'],
  degrees: [FACTOR, '{0:4}°'],
  ln: [ATOM, 'ln({list})'],
  log: [PHRASE, 'log({0:0}) base {1:4}', 'log({0:0}) en base {1:4}'],
  average: [PHRASE, 'Average of {list}', 'Media de {list}'],
  median: [PHRASE, 'Median of {list}', 'Mediana de {list}'],
  minimum: [PHRASE, 'Minimum of {list}', 'Mínimo de {list}'],
  maximum: [PHRASE, 'Maximum of {list}', 'Máximo de {list}'],
  gcd: [ATOM, 'GCD({list})', 'MCD({list})'],
  lcm: [ATOM, 'LCM({list})', 'mcm({list})'],
  percentOf: [PRODUCT, '{1:%} of {0:3}', '{1:%} de {0:3}'],
  saving: [PRODUCT, '{1:%} of {0:3}', '{1:%} de {0:3}'],
  tip: [PHRASE, '{1:%} tip on {0:3}', '{1:%} de propina sobre {0:3}'],
  tax: [PHRASE, '{1:%} tax on {0:3}', '{1:%} de impuesto sobre {0:3}'],
  increase: ADDED_RATE,
  addTip: ADDED_RATE,
  addTax: ADDED_RATE,
  decrease: SUBTRACTED_RATE,
  discount: SUBTRACTED_RATE,
  removeTax: UNDONE_RATE,
  undoIncrease: UNDONE_RATE,
  undoDiscount: [PRODUCT, '{0:2} ÷ (1 − {1:%})'],
  percentBase: [PRODUCT, '{0:2} ÷ {1:%}'],
  asPercent: [PHRASE, '{0:1} as a percentage', '{0:1} en porcentaje'],
  percentChange: [PHRASE, 'Change from {0:2} to {1:2}', 'Variación de {0:2} a {1:2}'],
  percentDecrease: [PHRASE, 'Decrease from {0:2} to {1:2}', 'Bajada de {0:2} a {1:2}'],
};

const LIST_SEPARATORS: Record<Language, string> = { en: ', ', es: '; ' };

function getPrecedence(expression: Expression): number {
  if (expression.type === 'operation') return NOTATIONS[expression.operator][0];
  if (expression.type === 'number') return expression.value.startsWith('-') ? FACTOR : ATOM;
  return expression.type === 'constant' ? ATOM : FACTOR;
}

function formatOperand(expression: Expression, minPrecedence: number, locale: NumberLocale): string {
  const text = formatExpression(expression, locale);
  const isScientific = expression.type === 'number' && text.includes('×');
  return (isScientific ? PRODUCT : getPrecedence(expression)) < minPrecedence ? `(${text})` : text;
}

function formatRate(rate: Expression, locale: NumberLocale): string {
  return appendPercentSign(formatOperand(rate, rate.type === 'fraction' ? FACTOR : ATOM, locale), locale);
}

function formatOperation(operator: Operator, operands: Expression[], locale: NumberLocale): string {
  const [first, second] = operands;
  if (first && second?.type === 'number' && /^\d{1,4}$/.test(second.value)) {
    if (operator === 'power') return formatOperand(first, ATOM, locale) + formatSuperscript(second.value);
    if (operator === 'root')
      return `${second.value === '2' ? '' : formatSuperscript(second.value)}√${formatOperand(first, ATOM, locale)}`;
  }
  const [, template, spanishTemplate = template] = NOTATIONS[operator];
  return (locale.language === 'es' ? spanishTemplate : template).replace(
    /\{(?:list|(\d):(.))\}/g,
    (_, index?: string, precedence?: string) => {
      const operand = operands[Number(index)];
      if (!operand) return operands.map(item => formatExpression(item, locale)).join(LIST_SEPARATORS[locale.language]);
      if (precedence === '%') return formatRate(operand, locale);
      const isSignAfterOperator = getOperator(operand) === 'negate' && (index === '1' || operator === 'negate');
      return formatOperand(operand, isSignAfterOperator ? ATOM : Number(precedence), locale);
    },
  );
}

function formatExpression(expression: Expression, locale: NumberLocale): string {
  switch (expression.type) {
    case 'number':
      return expression.currency
        ? formatAmount(expression.value, locale, expression.currency)
        : formatNumber(expression.value, locale);
    case 'fraction':
      return `${expression.whole ? `${formatNumber(expression.whole, locale)} ` : ''}${expression.numerator}/${expression.denominator}`;
    case 'constant':
      return expression.name;
    case 'rate':
      return formatRate(expression.operands[0], locale);
    case 'operation':
      return formatOperation(expression.operator, expression.operands, locale);
    case 'invalid':
      return '?';
  }
}

/** Returns `calculation` as it was understood, with parentheses wherever precedence requires them. */
export function formatCalculation(calculation: Calculation, locale: NumberLocale): string {
  if (calculation.type !== 'comparison') return formatExpression(calculation, locale);
  return calculation.relation === 'equal'
    ? formatExpression(calculation.operands[0], locale)
    : formatOperation('divide', calculation.operands, locale);
}

export function formatCalculationValue({ value, style, currency }: CalculationValue, locale: NumberLocale): string {
  if (style === 'amount') return formatAmount(value, locale, currency);
  const text = formatNumber(value, locale);
  return style === 'rate' ? appendPercentSign(text, locale) : text;
}
