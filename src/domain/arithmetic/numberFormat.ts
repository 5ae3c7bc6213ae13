import type { Language } from '../../../contracts/language';
import { getCurrencySymbol } from '../currencies';
import { Decimal } from './decimal';
import { getNumberSeparators } from './separators';

export interface NumberLocale {
  language: Language;
  /** ISO 3166-1 alpha-2 code. It selects the separators. */
  region: string;
}

export interface NumberFormatOptions {
  /** Limits the decimals. Integer digits are never rounded, except in scientific notation. */
  significantDigitCount?: number;

  minDecimalCount?: number;
}

const DISPLAYED_DIGIT_COUNT = 10;
const MAX_PLAIN_EXPONENT = 20;
const MIN_PLAIN_EXPONENT = -9;
const NO_BREAK_SPACE = '\u00a0';

export function formatSuperscript(integer: string | number): string {
  return String(integer).replace(/./g, character => (character === '-' ? '⁻' : '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(character))));
}

/** Formats a decimal string with the separators that the number parser expects in `locale.region`. */
export function formatNumber(
  value: string,
  locale: NumberLocale,
  { significantDigitCount = DISPLAYED_DIGIT_COUNT, minDecimalCount = 0 }: NumberFormatOptions = {},
): string {
  const number = new Decimal(value);
  const separators = getNumberSeparators(locale.region);
  const sign = number.lessThan(0) ? '−' : '';
  if (number.e > MAX_PLAIN_EXPONENT || number.e < MIN_PLAIN_EXPONENT) {
    const [mantissa = '', exponent] = number
      .abs()
      .toSignificantDigits(significantDigitCount)
      .toExponential()
      .split('e');
    return `${sign}${mantissa.replace('.', separators.decimal)} × 10${formatSuperscript(Number(exponent))}`;
  }
  const decimalCount = Math.max(2, significantDigitCount - number.e - 1);
  const [integer = '', decimals = ''] = number.abs().toDecimalPlaces(decimalCount).toFixed().split('.');
  const groupedInteger = integer.replace(/\B(?=(?:\d{3})+$)/g, separators.group);
  const paddedDecimals = decimals.padEnd(minDecimalCount, '0');
  return sign + groupedInteger + (paddedDecimals && separators.decimal + paddedDecimals);
}

/** Formats a decimal string like money, with the symbol of `currency` if it is given. */
export function formatAmount(
  value: string,
  locale: NumberLocale,
  currency?: string,
  hasCents = value.includes('.'),
): string {
  const text = formatNumber(value, locale, { minDecimalCount: hasCents ? 2 : 0 });
  if (!currency) return text;
  const symbol = getCurrencySymbol(currency);
  if (locale.language === 'es' && (locale.region === 'ES' || currency === 'EUR')) return text + NO_BREAK_SPACE + symbol;
  return text.replace(/^−?/, sign => sign + symbol + (/\p{Sc}$/u.test(symbol) ? '' : NO_BREAK_SPACE));
}

/** Formats a decimal string for the clipboard or a text field: ASCII, with no thousands separators. */
export function formatPlainNumber(value: string, locale: NumberLocale, options?: NumberFormatOptions): string {
  return formatNumber(value, locale, options)
    .replaceAll(getNumberSeparators(locale.region).group, '')
    .replace(' × 10', 'e')
    .normalize('NFKD')
    .replaceAll('−', '-');
}

export function appendPercentSign(text: string, locale: NumberLocale): string {
  return locale.language === 'es' ? `${text}${NO_BREAK_SPACE}%` : `${text}%`;
}
