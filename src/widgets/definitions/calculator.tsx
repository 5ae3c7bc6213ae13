import Calculator from 'lucide-react-native/icons/calculator';
import Delete from 'lucide-react-native/icons/delete';
import { memo, useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAIN_KEY_ROWS, useCalculatorKeys } from '../../components/hooks/useCalculatorKeys';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNumberLocale } from '../../components/hooks/useNumberLocale';
import { Icon } from '../../components/Icon';
import { clampNumber } from '../../domain/numbers';
import { truncateStart } from '../../domain/widgets/fitting';
import { EMPTY_KEYPAD, formatKeypad, pressKey, type KeypadKey } from '../../store/calculator/keypad';
import { Card, PressArea, TOUCH_TARGET_SIZE } from '../components/frame';
import { getLineHeight, WidgetText } from '../components/WidgetText';
import { useWidget } from '../context';
import type { WidgetDefinition } from '../types';

const WIDE_KEY_ROWS: KeypadKey[][] = [
  ['7', '8', '9', '÷', 'clear'],
  ['4', '5', '6', '×', '()'],
  ['1', '2', '3', '−', '%'],
  ['0', '.', 'backspace', '+', '='],
];

const Keys = memo(function Keys({
  height,
  onKeyPress,
}: {
  height: number;
  onKeyPress: (key: KeypadKey) => void;
}): ReactElement[] {
  const { getKeyLabel, getKeySymbol } = useCalculatorKeys();
  const rows = height >= 5 * TOUCH_TARGET_SIZE ? MAIN_KEY_ROWS : WIDE_KEY_ROWS;
  const rowHeight = height / rows.length;
  const size = clampNumber(rowHeight * 0.38, 14, 26);

  function renderKey(key: KeypadKey): ReactElement {
    const isOperand = /^[\d.]$|backspace/.test(key);
    const background = key === '=' ? 'bg-primary' : isOperand ? 'bg-control' : 'bg-[#5AA8FF33]';
    return (
      <PressArea
        key={key}
        label={getKeyLabel(key)}
        onPress={() => onKeyPress(key)}
        className="flex-1"
        style={{ padding: rowHeight < 44 ? 2 : 3 }}
      >
        <View className={`flex-1 items-center justify-center ${background}`} style={{ borderRadius: rowHeight * 0.28 }}>
          {key === 'backspace' ? (
            <Icon icon={Delete} size={size} />
          ) : (
            <WidgetText size={key === 'clear' ? size * 0.85 : size} weight="medium">
              {getKeySymbol(key)}
            </WidgetText>
          )}
        </View>
      </PressArea>
    );
  }

  return rows.map((row, index) => (
    <View key={index} className="-mx-0.5 flex-row" style={{ height: rowHeight }}>
      {row.map(renderKey)}
    </View>
  ));
});

function CalculatorWidget(): ReactElement {
  const t = useTranslator('math');
  const { width, height } = useWidget();
  const [state, handleKeyPress] = useReducer(pressKey, EMPTY_KEYPAD);
  const { primaryText, secondaryText } = formatKeypad(state, useNumberLocale());
  const displayHeight = clampNumber(height * 0.23, 42, 110);
  const secondarySize = clampNumber(displayHeight * 0.18, 11, 16);
  const primarySize = (displayHeight - getLineHeight(secondarySize) - 3) / 1.3;
  return (
    <Card>
      <View aria-live="polite" className="justify-center px-1" style={{ height: displayHeight }}>
        <WidgetText
          size={secondarySize}
          fitWidth={width - 8}
          tone={state.errorCode ? 'critical' : 'muted'}
          className="text-right"
        >
          {state.errorCode ? t(`error.${state.errorCode}`) : secondaryText || ' '}
        </WidgetText>
        <WidgetText
          testID="calculator-widget-display"
          size={primarySize}
          fitWidth={width - 8}
          weight="semibold"
          className="text-right"
        >
          {truncateStart(primaryText || '0', (width - 8) / 14)}
        </WidgetText>
      </View>
      <Keys height={height - displayHeight} onKeyPress={handleKeyPress} />
    </Card>
  );
}

export const calculator: WidgetDefinition = { icon: Calculator, color: 'warning', Content: CalculatorWidget };
