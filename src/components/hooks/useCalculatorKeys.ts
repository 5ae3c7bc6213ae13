import { getNumberSeparators } from '../../domain/arithmetic/separators';
import type { KeypadKey } from '../../store/calculator/keypad';
import { useTranslator } from './useLocalization';
import { useNumberLocale } from './useNumberLocale';

export const MAIN_KEY_ROWS: KeypadKey[][] = [
  ['clear', '()', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['0', '.', 'backspace', '='],
];

const KEY_NAMES = {
  clear: 'clear',
  backspace: 'backspace',
  '()': 'parentheses',
  '%': 'percent',
  '÷': 'divide',
  '×': 'multiply',
  '−': 'subtract',
  '+': 'add',
  '=': 'equals',
  '.': 'decimal',
  '√': 'root',
  π: 'pi',
  '^': 'power',
  '!': 'factorial',
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
  ln: 'ln',
  log: 'log',
  e: 'euler',
} as const;

/** Returns the text on each key and its accessibility label. */
export function useCalculatorKeys(): Record<'getKeySymbol' | 'getKeyLabel', (key: KeypadKey) => string> {
  const t = useTranslator('calculator');
  const { decimal } = getNumberSeparators(useNumberLocale().region);
  const symbols: Partial<Record<KeypadKey, string>> = { clear: 'AC', '()': '( )', '.': decimal, sin: t('sineSymbol') };
  return {
    getKeySymbol: key => symbols[key] ?? key,
    getKeyLabel: key => (key in KEY_NAMES ? t(`key.${KEY_NAMES[key as keyof typeof KEY_NAMES]}`) : key),
  };
}
