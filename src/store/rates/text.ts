import type { TFunction } from 'i18next';
import { ECB_SOURCE_NAME, type Rates } from '../../../contracts/rates';
import { areRatesStale, getPublicationTimestamp } from '../../domain/exchangeRates';
import type { Formatter } from '../../i18n/formatter';

/** Returns "Rates from Mar 8, 2027", or `null` while `rates` are current. */
export function formatStaleRatesNotice(
  rates: Rates,
  now: number,
  t: TFunction<'converter'>,
  { formatDate }: Formatter,
): string | null {
  if (!areRatesStale(rates, now)) return null;
  return t('staleRates', {
    date: formatDate(getPublicationTimestamp(rates), { day: 'numeric', month: 'short', year: 'numeric' }),
  });
}

/** Returns "Source: European Central Bank." */
export function formatRateSources(
  { sourceNames }: Rates,
  t: TFunction<'converter'>,
  { formatList }: Formatter,
): string {
  const names = [...new Set(sourceNames)].map(name =>
    name === ECB_SOURCE_NAME ? t('centralBank') : (name ?? t('unnamedSource')),
  );
  return t('sources', { count: names.length, names: formatList(names) });
}
