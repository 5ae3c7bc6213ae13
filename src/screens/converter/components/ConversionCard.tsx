import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { CopyButton } from '../../../components/CopyButton';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextField';
import { formatNumber } from '../../../domain/arithmetic/numberFormat';
import { parseTypedNumber } from '../../../domain/arithmetic/separators';
import { converterPairSelected, type UnitPair } from '../../../store/converter/slice';

export interface AmountFieldProps {
  amountText: string;
  onAmountTextChange: (text: string) => void;
}

export interface SelectorProps<Value> {
  label: string;
  value: Value;
  onChange: (value: string) => void;
}

interface ConversionCardProps<Value> extends AmountFieldProps {
  from: Value;
  to: Value;
  getSymbol: (value: Value) => string;
  renderSelector: (props: SelectorProps<Value>) => ReactElement;
  /** `null` while there is no result. */
  result: { text: string; clipboardText: string } | null;
  /** Why a valid amount has no result. */
  errorText?: string;
  /** Lines such as the rate, beside the swap button. */
  captions: (string | null)[];
}

const MAX_AMOUNT_LENGTH = 24;
const MAX_TITLE_VARIANT_LENGTH = 12;

export function ConversionCard<Value extends string>({
  amountText,
  onAmountTextChange,
  from,
  to,
  getSymbol,
  renderSelector,
  result,
  errorText,
  captions,
}: ConversionCardProps<Value>): ReactElement {
  const t = useTranslator('converter');
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const isMalformed = /[^\s.,−-]/.test(amountText) && parseTypedNumber(amountText, locale.region) === null;
  const message = isMalformed ? t('invalidAmount', { example: formatNumber('1234.5', locale) }) : errorText;
  const swapUnits = (): void => void dispatch(converterPairSelected({ from: to, to: from }));

  function selectPair(pair: UnitPair): void {
    if (pair.from === pair.to) swapUnits();
    else dispatch(converterPairSelected(pair));
  }

  return (
    <View className="gap-1 rounded-card bg-card p-3.5 pt-1">
      <View className="flex-row items-center gap-2 pr-3">
        <TextInput
          label={t('amountLabel')}
          placeholder="0"
          value={amountText}
          // Unlike `decimal`, Android's `numeric` keypad has a minus sign.
          keyboardType="numeric"
          maxLength={MAX_AMOUNT_LENGTH}
          selectTextOnFocus
          onChangeText={onAmountTextChange}
          className={`min-h-14 flex-1 px-3 font-strong ${amountText.length > MAX_TITLE_VARIANT_LENGTH ? 'text-[18px]' : 'text-[30px]'}`}
        />
        <Text tone="muted" weight="medium">
          {getSymbol(from)}
        </Text>
      </View>
      {message !== undefined && (
        <Text role="alert" variant="footnote" tone="critical" className="px-3">
          {message}
        </Text>
      )}
      {renderSelector({ label: t('from'), value: from, onChange: value => selectPair({ from: value, to }) })}
      <View className="flex-row items-center gap-3 pl-3 pt-1">
        <View className="flex-1">
          {captions.filter(Boolean).map(caption => (
            <Text key={caption} variant="footnote" tone="muted">
              {caption}
            </Text>
          ))}
        </View>
        <IconButton icon={ArrowDownUp} size={20} variant="primary" label={t('swap')} onPress={swapUnits} />
      </View>
      <View className="min-h-14 flex-row items-center gap-2 pl-3">
        <Text
          selectable
          testID="converter-result"
          aria-live="polite"
          variant={(result?.text.length ?? 0) > MAX_TITLE_VARIANT_LENGTH ? 'header' : 'title'}
          weight="semibold"
          tone={result ? 'link' : 'muted'}
          className="flex-1"
        >
          {result?.text ?? '–'}
          {result && <Text tone="muted" weight="medium" className="tracking-normal">{` ${getSymbol(to)}`}</Text>}
        </Text>
        {result && <CopyButton text={result.clipboardText} />}
      </View>
      {renderSelector({ label: t('to'), value: to, onChange: value => selectPair({ from, to: value }) })}
    </View>
  );
}
