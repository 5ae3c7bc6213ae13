import { Decimal } from './decimal';
import { formatNumber, type NumberLocale } from './numberFormat';
import { getNumberSeparators } from './separators';

const OPERATOR_KEYS = ['+', '−', '×', '÷', '^'] as const;
const FUNCTION_KEYS = ['√', 'sin', 'cos', 'tan', 'ln', 'log'] as const;
const POSTFIX_KEYS = ['%', '!'] as const;
const CONSTANT_KEYS = ['π', 'e'] as const;

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
type OperatorKey = (typeof OPERATOR_KEYS)[number];
type SymbolKey = OperatorKey | (typeof FUNCTION_KEYS | typeof POSTFIX_KEYS | typeof CONSTANT_KEYS)[number] | '(' | ')';
/** `()` closes a parenthesis where that is possible, and otherwise opens one. */
export type InputKey = DigitKey | SymbolKey | '()' | 'backspace';

/** The text of `digits` is a number as typed, with a period. That of a `value` is an earlier result's decimal string. */
export type InputToken = { type: 'digits' | 'value'; text: string } | { type: 'symbol'; text: SymbolKey };

const MAX_DIGIT_COUNT = 20;
const MAX_TOKEN_COUNT = 200;
/** The number parser reads at most 100 characters, so a longer value is passed to it in scientific notation. */
const MAX_VALUE_LENGTH = 80;

function isOneOf<Key extends string>(keys: readonly Key[], text: string | undefined): text is Key {
  return keys.includes(text as Key);
}

function createSymbol(text: SymbolKey): InputToken {
  return { type: 'symbol', text };
}

function opensGroup({ text }: InputToken): boolean {
  return text === '(' || isOneOf(FUNCTION_KEYS, text);
}

function endsOperand(token: InputToken | undefined): boolean {
  return token !== undefined && !opensGroup(token) && !isOneOf(OPERATOR_KEYS, token.text);
}

function countOpenGroups(tokens: readonly InputToken[]): number {
  return tokens.filter(opensGroup).length - tokens.filter(token => token.text === ')').length;
}

/** Appends a token that starts an operand, after a multiplication sign if it follows another operand. */
export function appendOperand(tokens: readonly InputToken[], token: InputToken): InputToken[] {
  return endsOperand(tokens.at(-1)) ? [...tokens, createSymbol('×'), token] : [...tokens, token];
}

function appendDigit(tokens: readonly InputToken[], key: DigitKey): readonly InputToken[] {
  const lastToken = tokens.at(-1);
  if (lastToken?.type !== 'digits') return appendOperand(tokens, { type: 'digits', text: key === '.' ? '0.' : key });
  const { text } = lastToken;
  if (text.replace('.', '').length >= MAX_DIGIT_COUNT || (key === '.' && text.includes('.'))) return tokens;
  return [...tokens.slice(0, -1), { type: 'digits', text: text === '0' && key !== '.' ? key : text + key }];
}

/** An operator replaces a preceding one, except that a minus after ×, ÷ or ^ is a sign. */
function appendOperator(tokens: readonly InputToken[], key: OperatorKey): readonly InputToken[] {
  const lastToken = tokens.at(-1);
  const isSign = key === '−' && lastToken?.text !== '+' && lastToken?.text !== '−';
  if (endsOperand(lastToken) || isSign) return [...tokens, createSymbol(key)];
  return isOneOf(OPERATOR_KEYS, lastToken?.text) ? appendOperator(tokens.slice(0, -1), key) : tokens;
}

function deleteLastCharacter(tokens: readonly InputToken[]): InputToken[] {
  const lastToken = tokens.at(-1);
  return lastToken?.type === 'digits' && lastToken.text.length > 1
    ? [...tokens.slice(0, -1), { type: 'digits', text: lastToken.text.slice(0, -1) }]
    : tokens.slice(0, -1);
}

/** Returns `tokens` after a press of `key`. A key that cannot continue the expression is ignored. */
export function applyInputKey(tokens: readonly InputToken[], key: InputKey): readonly InputToken[] {
  if (key === 'backspace') return deleteLastCharacter(tokens);
  if (tokens.length >= MAX_TOKEN_COUNT) return tokens;
  const lastToken = tokens.at(-1);
  if (key === '()' || key === ')') {
    if (endsOperand(lastToken) && countOpenGroups(tokens) > 0) return [...tokens, createSymbol(')')];
    return key === ')' ? tokens : applyInputKey(tokens, '(');
  }
  if (isOneOf(OPERATOR_KEYS, key)) return appendOperator(tokens, key);
  if (isOneOf(POSTFIX_KEYS, key)) {
    return lastToken && (lastToken.type !== 'symbol' || lastToken.text === ')')
      ? [...tokens, createSymbol(key)]
      : tokens;
  }
  if (key === '(' || isOneOf(FUNCTION_KEYS, key) || isOneOf(CONSTANT_KEYS, key)) {
    return appendOperand(tokens, createSymbol(key));
  }
  return appendDigit(tokens, key);
}

function joinTokens(tokens: readonly InputToken[], formatOperand: (token: InputToken) => string): string {
  return tokens
    .map((token, index) => {
      const { type, text } = token;
      if (type !== 'symbol') return formatOperand(token);
      if (isOneOf(FUNCTION_KEYS, text)) return `${text}(`;
      return isOneOf(OPERATOR_KEYS, text) && text !== '^' && endsOperand(tokens[index - 1]) ? ` ${text} ` : text;
    })
    .join('')
    .trimEnd();
}

/** Returns the expression as typed so far, with the separators of `locale`. */
export function formatInput(tokens: readonly InputToken[], locale: NumberLocale): string {
  const expression = joinTokens(tokens, ({ type, text }) => {
    if (type === 'value') {
      const value = formatNumber(text, locale);
      return tokens.length > 1 && /[−×]/.test(value) ? `(${value})` : value;
    }
    const [integer = '0', ...decimals] = text.split('.');
    return [formatNumber(integer, locale), ...decimals].join(getNumberSeparators(locale.region).decimal);
  });
  return locale.language === 'es' ? expression.replaceAll('sin', 'sen') : expression;
}

/** Returns a complete expression in US notation: without trailing operators, and with every parenthesis closed. */
export function serializeInput(tokens: readonly InputToken[]): string {
  const completeTokens = tokens.slice(0, tokens.findLastIndex(endsOperand) + 1);
  const expression = joinTokens(completeTokens, ({ type, text }) => {
    if (type === 'digits') return text.replace(/\.$/, '');
    return `(${text.length > MAX_VALUE_LENGTH ? new Decimal(text).toExponential(MAX_VALUE_LENGTH) : text})`;
  });
  return expression + ')'.repeat(countOpenGroups(completeTokens));
}
