import {
  evaluateCalculation,
  formatCalculation,
  formatCalculationValue,
  type Calculation,
  type CalculationErrorCode,
  type CalculationValue,
  type NumberLocale,
} from '../../domain/arithmetic';
import {
  appendOperand,
  applyInputKey,
  formatInput,
  serializeInput,
  type InputKey,
  type InputToken,
} from '../../domain/arithmetic/keypadInput';
import { parseCalculationText } from '../../nlu/slots/calculation';
import { parseNumber } from '../../nlu/slots/number';
import { tokenizeText } from '../../nlu/tokenizer';
import type { ParseContext } from '../../nlu/types';

export type KeypadKey = InputKey | 'clear' | '=';

export interface KeypadState {
  tokens: readonly InputToken[];
  /** Set by `=` and by a spoken calculation. `tokens` then holds its value. */
  answer?: { calculation: Calculation; outcome: CalculationValue };
  /** Set by `=`. `tokens` is kept, so that the expression can be corrected. */
  errorCode?: CalculationErrorCode;
}

export interface KeypadDisplay {
  /** The expression that is being typed, or the answer. */
  primaryText: string;
  /** The live result of the typed expression, or the expression of the answer. It can be empty. */
  secondaryText: string;
}

export const EMPTY_KEYPAD: KeypadState = { tokens: [] };

const SERIALIZED_CONTEXT: ParseContext = { language: 'en', region: 'US', now: 0 };
const CONTINUATION_KEYS: readonly KeypadKey[] = ['+', '−', '×', '÷', '^', '%', '!'];

function parseTokens(tokens: readonly InputToken[]): Calculation | undefined {
  // The parser rejects a lone operand such as "π" or "50%", so the input is parsed as a function's argument.
  const call = parseCalculationText(`abs(${serializeInput(tokens)})`, SERIALIZED_CONTEXT);
  return call?.type === 'operation' ? call.operands[0] : (call ?? undefined);
}

function applyCalculation({ tokens }: KeypadState, calculation: Calculation): KeypadState {
  const outcome = evaluateCalculation(calculation);
  if ('errorCode' in outcome) return { tokens, errorCode: outcome.errorCode };
  return { tokens: [{ type: 'value', text: outcome.value }], answer: { calculation, outcome } };
}

/** After an answer, an operator continues from its value and any other key starts a new expression. */
export function pressKey(state: KeypadState, key: KeypadKey): KeypadState {
  if (key === 'clear') return EMPTY_KEYPAD;
  if (key !== '=') {
    return { tokens: applyInputKey(state.answer && !CONTINUATION_KEYS.includes(key) ? [] : state.tokens, key) };
  }
  const calculation = state.answer ? undefined : parseTokens(state.tokens);
  return calculation ? applyCalculation(state, calculation) : state;
}

/** Enters a decimal string as the next operand. It replaces a number at the end of the expression. */
export function insertValue({ tokens }: KeypadState, value: string): KeypadState {
  const precedingTokens = tokens.at(-1)?.type === 'symbol' ? tokens : tokens.slice(0, -1);
  return { tokens: appendOperand(precedingTokens, { type: 'value', text: value }) };
}

/** Returns the answer or the live result, or `null` if the expression has no value. */
export function evaluateKeypad({ tokens, answer }: KeypadState): CalculationValue | null {
  if (answer) return answer.outcome;
  const calculation = parseTokens(tokens);
  const outcome = calculation && evaluateCalculation(calculation);
  return outcome && 'value' in outcome ? outcome : null;
}

/** Applies a spoken calculation, follow-up or number. Returns `null` if `transcript` is none of them. */
export function applyTranscript(state: KeypadState, transcript: string, context: ParseContext): KeypadState | null {
  const calculation = parseCalculationText(transcript, { ...context, previousValue: evaluateKeypad(state)?.value });
  if (calculation) return applyCalculation(state, calculation);
  const tokens = tokenizeText(transcript.replace(/\.\s*$/, ''));
  const number = parseNumber(tokens, 0, context);
  return number?.endIndex === tokens.length ? insertValue(state, number.value) : null;
}

export function formatKeypad(state: KeypadState, locale: NumberLocale): KeypadDisplay {
  const outcome = evaluateKeypad(state);
  const result = outcome ? formatCalculationValue(outcome, locale) : '';
  if (state.answer) return { primaryText: result, secondaryText: formatCalculation(state.answer.calculation, locale) };
  const hasSymbol = state.tokens.some(token => token.type === 'symbol');
  return { primaryText: formatInput(state.tokens, locale) || '0', secondaryText: hasSymbol ? result : '' };
}
