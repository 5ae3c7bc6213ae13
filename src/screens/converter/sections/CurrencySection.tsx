import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { CurrencySheet } from '../../../components/CurrencySheet';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { useRates } from '../../../components/hooks/useRates';
import { useIsScreenVisible } from '../../../components/hooks/useWindow';
import { ListRow, ListSection } from '../../../components/List';
import { EmptyState, LoadingState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { parseTypedNumber } from '../../../domain/arithmetic/separators';
import { getCurrencyName, getRegionCurrency } from '../../../domain/currencies';
import {
  convertCurrency,
  formatExchangeRate,
  formatMoney,
  listCurrencyCodes,
  type FormattedMoney,
} from '../../../domain/exchangeRates';
import { capitalizeText } from '../../../domain/text';
import { converterPairSelected, selectConverterPair } from '../../../store/converter/slice';
import { selectIsOnline } from '../../../store/device/slice';
import { formatRateSources, formatStaleRatesNotice } from '../../../store/rates/text';
import { ConversionCard, type AmountFieldProps } from '../components/ConversionCard';
import { SheetSelector } from '../components/SheetSelector';

const OTHER_CURRENCY_COUNT = 6;

export function CurrencySection(amountField: AmountFieldProps): ReactElement {
  const t = useTranslator('converter');
  const tCommon = useTranslator('common');
  const formatter = useFormatter();
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const { rates, hasFailed, retryRefresh } = useRates(useIsScreenVisible());
  const localCode = getRegionCurrency(locale.region);
  const { from, to } = useSelector(selectConverterPair) ?? { from: localCode === 'USD' ? 'EUR' : 'USD', to: localCode };

  if (!rates) {
    if (!hasFailed) return <LoadingState />;
    return (
      <EmptyState
        icon={WifiOff}
        iconColor="warning"
        title={t('noRatesTitle')}
        message={t(isOnline ? 'noRatesOnline' : 'noRatesOffline')}
      >
        <Button label={tCommon('retry')} onPress={retryRefresh} />
      </EmptyState>
    );
  }
  const getLabel = (code: string): string => capitalizeText(getCurrencyName(code, locale.language));
  const amount = parseTypedNumber(amountField.amountText, locale.region);
  const convertAmount = (code: string): FormattedMoney | null => {
    const value = amount && convertCurrency(amount, from, code, rates);
    return value === null ? null : formatMoney(value, code, locale);
  };
  const missingCode = [from, to].find(code => !rates.rates[code]);
  const staleNotice = formatStaleRatesNotice(rates, now, t, formatter);
  const otherCodes = listCurrencyCodes(rates, locale.region).filter(code => code !== from && code !== to);
  return (
    <>
      <View className="gap-1">
        <ConversionCard
          {...amountField}
          from={from}
          to={to}
          getSymbol={code => code}
          renderSelector={({ label, value, onChange }) => (
            <SheetSelector
              label={label}
              valueLabel={getLabel(value)}
              renderSheet={closeSheet => (
                <CurrencySheet title={label} selectedCode={value} onSelect={onChange} onClose={closeSheet} />
              )}
            />
          )}
          result={convertAmount(to)}
          errorText={missingCode && t('missingRate', { currency: getCurrencyName(missingCode, locale.language, '2') })}
          captions={[formatExchangeRate(from, to, rates, locale), formatExchangeRate(to, from, rates, locale)]}
        />
        <View className="min-h-6 flex-row items-center pl-1">
          <Text variant="footnote" weight="medium" tone={staleNotice ? 'caution' : 'muted'} className="flex-1">
            {staleNotice ?? t('currentRates')}
          </Text>
          {hasFailed && isOnline && <Button label={t('refresh')} variant="plain" onPress={retryRefresh} />}
        </View>
      </View>
      <ListSection
        title={t('otherCurrencies')}
        footer={`${formatRateSources(rates, t, formatter)} ${t('attribution')}`}
      >
        {otherCodes.slice(0, OTHER_CURRENCY_COUNT).map(code => (
          <ListRow
            key={code}
            title={getLabel(code)}
            value={`${convertAmount(code)?.text ?? '–'} ${code}`}
            trailing={null}
            onPress={() => dispatch(converterPairSelected({ from, to: code }))}
          />
        ))}
      </ListSection>
    </>
  );
}
