import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { TextDialog } from '../../components/overlays/Dialog';
import { formatPlainNumber } from '../../domain/arithmetic/numberFormat';
import { parseTypedNumber } from '../../domain/arithmetic/separators';
import { selectWidgetRecord, widgetRecordChanged, type WidgetRecord } from '../../store/widgets/slice';
import { useWidget } from '../context';
import { Glow } from '../graphics/Glow';
import { Figure } from './FigureLayout';
import { Card, Header, HEADER_HEIGHT, PressArea, RoundButton } from './frame';

const MAX_AMOUNT_LENGTH = 14;
const BUTTON_SIZE = 36;

/** Returns the entered amount, and the configured pair in the direction that the user has chosen. */
export function useConversionInput<Unit>(first: Unit, second: Unit): { amount: string; from: Unit; to: Unit } {
  const { amount = '1', isSwapped } = useSelectorWith(selectWidgetRecord, useWidget().item.id) ?? {};
  return { amount, from: isSwapped ? second : first, to: isSwapped ? first : second };
}

export interface Quantity {
  /** The amount with its unit's symbol. */
  text: string;
  unitName: string;
}

interface ConversionLayoutProps {
  source: Quantity;
  result: Quantity;
  /** Replaces the result's unit name. */
  warning?: string;
}

/** A tap asks for the amount, and a button reverses the conversion. Requires `widgetRecordsBinding`. */
export function ConversionLayout({ source, result, warning }: ConversionLayoutProps): ReactElement {
  const t = useTranslator('converter');
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const { formatNumber } = useFormatter();
  const { item, definition, width, height } = useWidget();
  const { amount = '1', isSwapped } = useSelectorWith(selectWidgetRecord, item.id) ?? {};
  const [isEditing, setIsEditing] = useState(false);
  const changeRecord = (changes: Partial<WidgetRecord>): void =>
    void dispatch(widgetRecordChanged({ ...changes, itemId: item.id }));

  const isTall = height >= 140;
  const hasButton = isTall || width >= 135;
  const textWidth = hasButton && !isTall ? width - BUTTON_SIZE - 4 : width;
  const figureHeight = isTall ? (height - BUTTON_SIZE) / 2 : height - HEADER_HEIGHT;
  const hasCaption = figureHeight >= 42;

  return (
    <Card backdrop={<Glow color={definition.color} />}>
      <PressArea
        label={[`${source.text} = ${result.text}`, warning].filter(Boolean).join(', ')}
        onPress={() => setIsEditing(true)}
        className="flex-1 justify-between"
      >
        {isTall ? (
          <>
            <Figure value={source.text} caption={source.unitName} width={width} height={figureHeight} />
            <View className="absolute left-0 h-px bg-track" style={{ top: height / 2, right: BUTTON_SIZE + 8 }} />
          </>
        ) : (
          <Header title={`${source.text} ${warning && !hasCaption ? '≈' : '='}`} width={textWidth} />
        )}
        <Figure
          value={result.text}
          caption={warning ?? result.unitName}
          captionTone={warning ? 'caution' : 'muted'}
          width={textWidth}
          height={figureHeight}
        />
      </PressArea>
      {hasButton && (
        <View className="absolute right-0" style={{ top: (height - BUTTON_SIZE) / 2 }}>
          <RoundButton
            icon={ArrowUpDown}
            label={t('swap')}
            color={definition.color}
            size={BUTTON_SIZE}
            onPress={() => changeRecord({ isSwapped: !isSwapped })}
          />
        </View>
      )}
      {isEditing && (
        <TextDialog
          title={source.unitName}
          fieldLabel={t('amountLabel')}
          initialText={formatPlainNumber(amount, locale)}
          inputMode="decimal"
          maxLength={MAX_AMOUNT_LENGTH}
          validateText={text =>
            parseTypedNumber(text, locale.region) === null ? t('invalidAmount', { example: formatNumber(12.5) }) : null
          }
          onSubmit={text => changeRecord({ amount: parseTypedNumber(text, locale.region) ?? amount })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
