import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { ListRow, ListSection } from '../../../components/List';
import { Text } from '../../../components/Text';
import { formatNumber, formatPlainNumber } from '../../../domain/arithmetic/numberFormat';
import { parseTypedNumber } from '../../../domain/arithmetic/separators';
import { capitalizeText } from '../../../domain/text';
import { isBelowAbsoluteZero } from '../../../domain/units/absoluteZero';
import { convertUnit } from '../../../domain/units/conversion';
import type { UnitCategory } from '../../../domain/units/definitions';
import { formatConversionRate, formatMixedUnits, formatQuantity } from '../../../domain/units/format';
import { getUnitLabel, getUnitName } from '../../../domain/units/names';
import { converterPairSelected, selectConverterPair } from '../../../store/converter/slice';
import { ConversionCard, type AmountFieldProps } from '../components/ConversionCard';
import { UnitSelector } from '../components/UnitSelector';

const AMOUNT_FORMAT = { significantDigitCount: 8 };

export function UnitSection({
  category: { unitIds },
  ...amountField
}: AmountFieldProps & { category: UnitCategory }): ReactElement {
  const t = useTranslator('converter');
  const tUnits = useTranslator('units');
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const { language } = locale;
  const pair = useSelector(selectConverterPair);
  const from = unitIds.find(unitId => unitId === pair?.from) ?? unitIds[0]!;
  const to = unitIds.find(unitId => unitId === pair?.to) ?? unitIds[1]!;
  const typedAmount = parseTypedNumber(amountField.amountText, locale.region);
  const isOutOfRange = typedAmount !== null && isBelowAbsoluteZero(typedAmount, from);
  const amount = isOutOfRange ? null : typedAmount;
  const value = amount && convertUnit(amount, from, to);
  const mixedUnits = value && formatMixedUnits(value, to, locale);
  const errorText = isOutOfRange ? t('belowAbsoluteZero') : tUnits('undefinedResult');
  const otherAmounts = unitIds.flatMap(unitId => {
    const otherAmount = unitId !== from && unitId !== to && amount && convertUnit(amount, from, unitId);
    return otherAmount ? { unitId, otherAmount } : [];
  });
  return (
    <>
      <ConversionCard
        {...amountField}
        from={from}
        to={to}
        getSymbol={unitId => getUnitLabel(unitId, language, (unitId === to ? value : amount) ?? '0')}
        renderSelector={selectorProps => <UnitSelector {...selectorProps} unitIds={unitIds} />}
        result={
          value === null
            ? null
            : {
                text: formatNumber(value, locale, AMOUNT_FORMAT),
                clipboardText: formatPlainNumber(value, locale, AMOUNT_FORMAT),
              }
        }
        errorText={typedAmount !== null && value === null ? errorText : undefined}
        captions={[
          formatConversionRate(from, to, locale),
          amount && mixedUnits && `${formatQuantity(amount, from, locale)} = ${mixedUnits}`,
        ]}
      />
      {otherAmounts.length > 0 && (
        <ListSection title={t('otherUnits')}>
          {otherAmounts.map(({ unitId, otherAmount }) => (
            <ListRow
              key={unitId}
              title={capitalizeText(getUnitName(unitId, language))}
              trailing={
                <Text tone="muted" className="max-w-[60%] text-right">
                  {formatQuantity(otherAmount, unitId, locale)}
                </Text>
              }
              onPress={() => dispatch(converterPairSelected({ from, to: unitId }))}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
