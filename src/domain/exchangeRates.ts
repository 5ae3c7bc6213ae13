import { parseISO } from 'date-fns/parseISO';
import type { Rates } from '../../contracts/rates';
import { Decimal, toDecimalString } from './arithmetic/decimal';
import { formatNumber, type NumberFormatOptions, type NumberLocale } from './arithmetic/numberFormat';

const DAY_MS = 86_400_000;
const RATE_FORMAT: NumberFormatOptions = { significantDigitCount: 5 };
const CURRENCIES_WITHOUT_MINOR_UNIT = ['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'VND', 'XAF'];

/** Converts a decimal string without rounding it. Returns `null` if `rates` lacks one of the currencies. */
export function convertCurrency(amount: string, from: string, to: string, { rates }: Rates): string | null {
  const [fromRate, toRate] = [rates[from], rates[to]];
  return fromRate && toRate ? toDecimalString(new Decimal(amount).times(toRate).dividedBy(fromRate)) : null;
}

/** Rounds to the minor unit of `currency`. An amount of less than ten such units keeps three significant digits. */
export function roundMoney(amount: string, currency: string): string {
  const value = new Decimal(amount);
  const decimalCount = CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
  return (value.e < 1 - decimalCount ? value.toSignificantDigits(3) : value.toDecimalPlaces(decimalCount)).toFixed();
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
