import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { TextDialog } from '../../components/overlays/Dialog';
import { formatPlainNumber } from '../../domain/arithmetic/numberFormat';
import { parseTypedNumber } from '../../domain/arithmetic/separators';
import { estimateTextWidth } from '../../domain/widgets/fitting';
import { selectWidgetRecord, widgetRecordChanged, type WidgetRecord } from '../../store/widgets/slice';
import { useWidget } from '../context';
import { Glow } from '../graphics/Glow';
import { Figure, MIN_CAPTIONED_HEIGHT } from './FigureLayout';
import { Card, Header, HEADER_HEIGHT, PressArea, RoundButton } from './frame';
import { MIN_FONT_SIZE } from './WidgetText';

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
  /** Replaces the result's unit name. A small widget shows `shortText`. */
  warning?: { text: string; shortText: string };
  /** Draws the strip between the two quantities of a tall widget. */
  renderDivider: (width: number) => ReactNode;
}

/** A tap asks for the amount, and a button reverses the conversion. Requires `widgetRecordsBinding`. */
export function ConversionLayout({ source, result, warning, renderDivider }: ConversionLayoutProps): ReactElement {
  const t = useTranslator('converter');
  const dispatch = useDispatch();
  const locale = useNumberLocale();
  const { formatNumber } = useFormatter();
  const { item, definition, width, height } = useWidget();
  const { amount = '1', isSwapped } = useSelectorWith(selectWidgetRecord, item.id) ?? {};
  const [isEditing, setIsEditing] = useState(false);
  const changeRecord = (changes: Partial<WidgetRecord>): void =>
    void dispatch(widgetRecordChanged({ ...changes, itemId: item.id }));

  const isTall = height >= 90;
  const hasButton = isTall || width >= 130;
  const textWidth = hasButton && !isTall ? width - BUTTON_SIZE - 4 : width;
  const figureHeight = isTall ? Math.min(88, (height - BUTTON_SIZE) / 2) : height - HEADER_HEIGHT;
  const dividerWidth = width - BUTTON_SIZE - 10;
  const headerSuffix = warning && figureHeight < MIN_CAPTIONED_HEIGHT ? `· ${warning.shortText}` : '=';
  const getFittingText = (text: string): string | undefined =>
    estimateTextWidth(text) * MIN_FONT_SIZE <= textWidth ? text : undefined;

  return (
    <Card backdrop={<Glow color={definition.color} />}>
      <PressArea
        label={[`${source.text} = ${result.text}`, warning?.text].filter(Boolean).join(', ')}
        onPress={() => setIsEditing(true)}
        className="flex-1 justify-between"
      >
        {isTall ? (
          <>
            <Figure value={source.text} caption={getFittingText(source.unitName)} width={width} height={figureHeight} />
            <View
              className="absolute left-0 flex-row items-center"
              style={{ top: (height - BUTTON_SIZE) / 2, height: BUTTON_SIZE, width: dividerWidth }}
            >
              {renderDivider(dividerWidth)}
            </View>
          </>
        ) : (
          <Header title={`${source.text} ${headerSuffix}`} width={textWidth} />
        )}
        <Figure
          value={result.text}
          caption={getFittingText(warning?.text ?? result.unitName) ?? warning?.shortText}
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
          keyboardType="numeric"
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
