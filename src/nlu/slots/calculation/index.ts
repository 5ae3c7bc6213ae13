import { listNodes, MAX_NODE_COUNT, type Calculation, type Expression } from '../../../domain/arithmetic/calculation';
import { getTokenText, isAttachedToken, tokenizeText } from '../../tokenizer';
import type { SlotMatch, SlotParser, Token } from '../../types';
import { DETERMINER_PATTERN } from '../conversion/soleAmount';
import { readUnit } from '../conversion/unit';
import { parseNumeral } from '../number';
import { getNumberLexicon } from '../number/lexicon';
import { expandFraction } from './builders';
import { ExpressionParser, ParseLimitError, type ExpressionMatch } from './expressionParser';
import { hasNumericValue, hasOperand, MAX_PREAMBLE_LENGTH, type CalculationContext } from './operands';
import { PRECEDENCES } from './syntax';

export type { CalculationContext };

const TOO_LONG: Calculation = { type: 'invalid', errorCode: 'tooLong' };
const DATE_PATTERN = /^[0-3]?\d([/-])[0-3]?\d\1(?:19|20)\d\d$/;
const VALUE_INTENT_PATTERN = /^(?:math|unit|currency|random|dialog)\./;

function isOperation(expression: Expression): boolean {
  return expression.type === 'operation' && (expression.operator !== 'negate' || expression.operands.some(isOperation));
}

/** Parses an operation that uses the parser's subject, through a pronoun or as its omitted left operand. */
function parseFollowUp(parser: ExpressionParser, startIndex: number): ExpressionMatch | null {
  const { subject } = parser;
  if (!subject) return null;
  const match = parser.parseExpression(startIndex, PRECEDENCES.clause);
  if (match && match.value !== subject && listNodes(match.value).includes(subject)) return match;
  // A leading percent sign continues nothing.
  if (parser.matchClass('percent', startIndex) !== null) return null;
  const continuation = parser.continueExpression({ value: subject, endIndex: startIndex }, PRECEDENCES.clause);
  // Prepositions alone, as in "a la una" or "by 5", are not a follow-up.
  for (let index = startIndex; index < continuation.endIndex; index += 1) {
    if ((parser.matchClass('operator', index) ?? parser.matchClass('minus', index)) !== null) return continuation;
  }
  return null;
}

function parseFirstClause(parser: ExpressionParser, startIndex: number): ExpressionMatch | null {
  const match = parser.parseExpression(startIndex, PRECEDENCES.clause);
  // "Minus 8" is a follow-up, whereas "minus 8 plus 3" is complete.
  if (!match || !isOperation(match.value)) return parseFollowUp(parser, startIndex) ?? match;
  return match;
}

function parseClauses(parser: ExpressionParser, startIndex: number): ExpressionMatch | null {
  let match = parseFirstClause(parser, startIndex);
  while (match) {
    const clauseIndex = parser.matchClass('then', match.endIndex);
    const clause = clauseIndex === null ? null : parseFollowUp(parser.withSubject(match.value), clauseIndex);
    if (!clause) break;
    match = clause;
  }
  return match;
}

/** Returns the division that a lone "10/4" or "-10/4" stands for, or `expression` if it is no fraction. */
function expandSignedFraction(expression: Expression): Expression {
  return expression.type === 'operation'
    ? { ...expression, operands: expression.operands.map(expandFraction) }
    : expandFraction(expression);
}

function parseStatement(parser: ExpressionParser, startIndex: number): SlotMatch<Calculation> | null {
  const match = parseClauses(parser, startIndex);
  if (!match) return null;
  const { endIndex } = match;
  if (listNodes(match.value).length > MAX_NODE_COUNT) return { value: TOO_LONG, endIndex };
  const divisorIndex = parser.matchClass('divisible', endIndex);
  const divisor = divisorIndex === null ? null : parser.parseExpression(divisorIndex, PRECEDENCES.sum);
  if (divisor)
    return {
      value: { type: 'comparison', relation: 'divisible', operands: [match.value, divisor.value] },
      endIndex: divisor.endIndex,
    };

  const isDivision =
    !isOperation(match.value) && parser.tokens.slice(startIndex, endIndex).some(token => token.text === '/');
  const value = isDivision ? expandSignedFraction(match.value) : match.value;
  if (!isOperation(value)) return null;
  const claimIndex = parser.matchClass('equals', endIndex);
  const claim = claimIndex === null ? null : parser.withSubject(null).parseExpression(claimIndex, PRECEDENCES.sum);
  return claim
    ? { value: { type: 'comparison', relation: 'equal', operands: [value, claim.value] }, endIndex: claim.endIndex }
    : { value, endIndex };
}

/** Whether ignoring `tokens[index]` could change the value of a calculation. `isAdjacent` means that it borders on it. */
function isSignificantToken(parser: ExpressionParser, index: number, isAdjacent: boolean): boolean {
  const { tokens, context } = parser;
  const token = tokens[index];
  if (!token) return false;
  if (token.kind === 'number' || parser.matchClass('operator', index) !== null) return true;
  if (!isAdjacent) return !DETERMINER_PATTERN.test(token.text) && parseNumeral(tokens, index, context) !== null;
  const word = getNumberLexicon(context.language).get(token.text);
  return hasNumericValue(word) || word?.role === 'point' || word?.role === 'sign';
}

function isComplete(parser: ExpressionParser, startIndex: number, endIndex: number): boolean {
  const { tokens, context } = parser;
  const span = tokens.slice(startIndex, endIndex);
  const isUnspaced = span.every((_, index) => index === 0 || isAttachedToken(span, index));
  if (isUnspaced && DATE_PATTERN.test(span.map(token => token.text).join(''))) return false;
  const isOutside = (index: number): boolean => index < startIndex || index >= endIndex;
  return (
    !tokens.some((_, index) => isOutside(index) && isSignificantToken(parser, index, index === endIndex)) &&
    !(tokens[endIndex]?.kind === 'word' && readUnit(tokens, endIndex, context))
  );
}

function createParser(tokens: readonly Token[], context: CalculationContext): ExpressionParser {
  const { previousValue, previousIntent } = context;
  const parser = new ExpressionParser(tokens, context, previousValue ? { type: 'number', value: previousValue } : null);
  if (!previousValue || !previousIntent || VALUE_INTENT_PATTERN.test(previousIntent)) return parser;
  // After another kind of request, "increase it by 10%" refers to that request. Only "the result" is unambiguous.
  return tokens.some((_, index) => parser.matchClass('result', index) !== null) ? parser : parser.withSubject(null);
}

/**
 * Parses an arithmetic or percentage phrase. Returns `null` for a bare number, and whenever a number or an operator
 * remains anywhere outside the phrase. Follow-ups are accepted only if `context` has a `previousValue`.
 */
export const parseCalculation: SlotParser<Calculation> = (tokens, startIndex, context) => {
  if (!hasOperand(tokens, startIndex, context)) return null;
  const parser = createParser(tokens, context);
  if (isSignificantToken(parser, startIndex - 1, true)) return null;
  try {
    const match = parseStatement(parser, startIndex);
    return match && isComplete(parser, startIndex, match.endIndex) ? match : null;
  } catch (error) {
    if (error instanceof ParseLimitError) return { value: TOO_LONG, endIndex: tokens.length };
    throw error;
  }
};

/** Parses `text` as one calculation, optionally inside a question such as "what is …?". Otherwise returns `null`. */
export function parseCalculationText(text: string, context: CalculationContext): Calculation | null {
  const tokens = tokenizeText(text);
  if (!hasOperand(tokens, 0, context)) return null;
  const parser = createParser(tokens, context);
  for (
    let startIndex: number | null = 0;
    startIndex !== null && startIndex < MAX_PREAMBLE_LENGTH;
    startIndex = parser.matchClass('carrier', startIndex)
  ) {
    const match = parseCalculation(tokens, startIndex, context);
    let endIndex = match?.endIndex ?? null;
    while (endIndex !== null && endIndex < tokens.length) {
      endIndex = getTokenText(tokens, endIndex) === '!' ? endIndex + 1 : parser.matchClass('carrier', endIndex);
    }
    if (match && endIndex !== null) return match.value;
  }
  return null;
}
