import { parseISO } from 'date-fns/parseISO';
import type { Rates } from '../../contracts/rates';
import { Decimal, toDecimalString } from './arithmetic/decimal';
import {
  formatAmount,
  formatNumber,
  formatPlainNumber,
  type NumberFormatOptions,
  type NumberLocale,
} from './arithmetic/numberFormat';
import { CURRENCIES, getRegionCurrency } from './currencies';

export interface FormattedMoney {
  /** Decimal string. */
  value: string;
  text: string;
  clipboardText: string;
}

const DAY_MS = 86_400_000;
const RATE_FORMAT: NumberFormatOptions = { significantDigitCount: 5 };
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'MXN', 'CAD', 'JPY', 'CHF', 'CNY'];
const CURRENCIES_WITHOUT_MINOR_UNIT = ['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'VND', 'XAF'];

/** Converts a decimal string without rounding it. Returns `null` if `rates` lacks one of the currencies. */
export function convertCurrency(amount: string, from: string, to: string, { rates }: Rates): string | null {
  const [fromRate, toRate] = [rates[from], rates[to]];
  return fromRate && toRate ? toDecimalString(new Decimal(amount).times(toRate).dividedBy(fromRate)) : null;
}

/** Rounds to the minor unit of `currency`. An amount of less than ten such units keeps three significant digits. */
function roundMoney(amount: string, currency: string): string {
  const value = new Decimal(amount);
  const decimalCount = CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
  return (value.e < 1 - decimalCount ? value.toSignificantDigits(3) : value.toDecimalPlaces(decimalCount)).toFixed();
}

/** Rounds a decimal string like `roundMoney` and formats it, with both decimals unless it is whole. */
export function formatMoney(amount: string, currency: string, locale: NumberLocale): FormattedMoney {
  const value = roundMoney(amount, currency);
  return { value, text: formatAmount(value, locale), clipboardText: formatPlainNumber(value, locale) };
}

/** Returns the currencies that have a rate, or without `rates` all known ones. The region's and common ones come first. */
export function listCurrencyCodes(rates: Rates | null, region: string): string[] {
  const codes = rates ? Object.keys(rates.rates) : CURRENCIES.map(({ code }) => code);
  const leadingCodes = [getRegionCurrency(region), ...COMMON_CURRENCIES].filter(code => codes.includes(code));
  return [...new Set([...leadingCodes, ...codes.sort()])];
}

/** Returns "1 USD = 0.90909 EUR", or `null` if `rates` lacks one of the currencies. */
export function formatExchangeRate(from: string, to: string, rates: Rates, locale: NumberLocale): string | null {
  const rate = convertCurrency('1', from, to, rates);
  return rate && `1 ${from} = ${formatNumber(rate, locale, RATE_FORMAT)} ${to}`;
}

/** Returns the local midnight of the publication date, in epoch milliseconds. */
export function getPublicationTimestamp({ publicationDate }: Rates): number {
  return parseISO(publicationDate).getTime();
}

/** Whether more than 24 hours have passed since `rates` were fetched, or since their publication day ended. */
export function areRatesStale(rates: Rates, now: number): boolean {
  return now - Math.min(rates.fetchedAt, Date.parse(rates.publicationDate) + DAY_MS) > DAY_MS;
}
