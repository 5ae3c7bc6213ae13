import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { formatNumber } from '../../domain/arithmetic/numberFormat';
import { getCurrencyName, getCurrencySymbol } from '../../domain/currencies';
import { areRatesStale, convertCurrency, formatMoney, getPublicationTimestamp } from '../../domain/exchangeRates';
import { capitalizeText } from '../../domain/text';
import { getCurrencyPair } from '../../domain/widgets/conversionPairs';
import { refreshRates } from '../../store/rates/sagas';
import { selectHasRatesRefreshFailed, selectRates } from '../../store/rates/slice';
import { widgetRecordsBinding } from '../../store/widgets/slice';
import { ConversionLayout, useConversionInput, type Quantity } from '../components/ConversionLayout';
import { Notice, PendingCard } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useWidgetConfig } from '../context';
import { HOUR_MS, MINUTE_MS, useWidgetNow, useWidgetQuery } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

/** The rates themselves are in the store. `refreshRates` requests them at most once an hour. */
const QUERY: WidgetQuery<void> = {
  key: 'rates',
  intervalMs: 10 * MINUTE_MS,
  loadData: ({ runSaga }) => runSaga(refreshRates).toPromise(),
};

function Coin({ code, color }: { code: string; color: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-8 w-8 items-center justify-center rounded-full border-2 border-[#00000024]"
      style={{ backgroundColor: color }}
    >
      <WidgetText size={15} fitWidth={24} weight="bold" style={{ color: '#14172E' }}>
        {getCurrencySymbol(code)}
      </WidgetText>
    </View>
  );
}

function ExchangeRate(): ReactElement {
  const t = useTranslator('widgets');
  const locale = useNumberLocale();
  const { formatDate } = useFormatter();
  const now = useWidgetNow(HOUR_MS);
  const { refreshData } = useWidgetQuery(QUERY);
  const rates = useSelector(selectRates);
  const hasFailed = useSelector(selectHasRatesRefreshFailed);
  const { amount, from, to } = useConversionInput(...getCurrencyPair(useWidgetConfig('exchangeRate'), locale.region));
  if (!rates) {
    return hasFailed ? (
      <Notice title={t('exchangeRate.empty')} actionLabel={t('state.retry')} onPress={refreshData} />
    ) : (
      <PendingCard />
    );
  }

  const result = convertCurrency(amount, from, to, rates);
  // The rate of one unit needs more digits than an amount of money has.
  const resultText =
    result &&
    (amount === '1'
      ? formatNumber(result, locale, { significantDigitCount: 5 })
      : formatMoney(result, to, locale).text);
  const describeQuantity = (text: string | null, code: string): Quantity => ({
    text: `${text ?? '–'} ${code}`,
    unitName: capitalizeText(getCurrencyName(code, locale.language)),
  });
  const date = formatDate(getPublicationTimestamp(rates), { day: 'numeric', month: 'short' });
  const staleWarning = areRatesStale(rates, now)
    ? { text: t('exchangeRate.stale', { date }), shortText: date }
    : undefined;
  return (
    <ConversionLayout
      renderDivider={width => (
        <>
          <Coin code={from} color="#DDE2EE" />
          {width >= 76 && (
            <>
              <View className="mx-1 h-0.5 flex-1 rounded-full bg-track" />
              <Coin code={to} color="#FFD666" />
            </>
          )}
        </>
      )}
      source={describeQuantity(formatNumber(amount, locale), from)}
      result={describeQuantity(resultText, to)}
      warning={result === null ? { text: t('exchangeRate.missing'), shortText: '?' } : staleWarning}
    />
  );
}

export const exchangeRate: WidgetDefinition = {
  icon: Coins,
  color: 'teal',
  binding: widgetRecordsBinding,
  Content: ExchangeRate,
};
