import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Delete from 'lucide-react-native/icons/delete';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { MAIN_KEY_ROWS, useCalculatorKeys } from '../../../components/hooks/useCalculatorKeys';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { KeypadKey } from '../../../store/calculator/keypad';

const FUNCTION_ROW: KeypadKey[] = ['√', 'π', '^', '!'];
const SCIENTIFIC_ROW: KeypadKey[] = ['sin', 'cos', 'tan', 'ln', 'log', 'e'];

const KEY_STYLES = {
  digit: { background: 'bg-card', tone: 'foreground', size: 'text-[26px]' },
  command: { background: 'bg-control', tone: 'foreground', size: 'text-[22px]' },
  operator: { background: 'bg-control', tone: 'link', size: 'text-[30px]' },
  equals: { background: 'bg-primary', tone: 'white', size: 'text-[30px]' },
  function: { background: 'bg-transparent', tone: 'foreground', size: 'text-[18px]' },
} as const;

/** Share of the screen's height for one main row. A row is never lower than its 48 dp keys. */
const ROW_HEIGHT_RATIO = 0.076;

function getKeyStyle(key: KeypadKey): (typeof KEY_STYLES)[keyof typeof KEY_STYLES] {
  if (key === '=') return KEY_STYLES.equals;
  if ('÷×−+'.includes(key)) return KEY_STYLES.operator;
  if (FUNCTION_ROW.includes(key) || SCIENTIFIC_ROW.includes(key)) return KEY_STYLES.function;
  return MAIN_KEY_ROWS[0]?.includes(key) ? KEY_STYLES.command : KEY_STYLES.digit;
}

export const CalculatorKeypad = memo(function CalculatorKeypad({
  onKeyPress,
}: {
  onKeyPress: (key: KeypadKey) => void;
}): ReactElement {
  const t = useTranslator('calculator');
  const { getKeyLabel, getKeySymbol } = useCalculatorKeys();
  const { height } = useSafeAreaFrame();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderKey(key: KeypadKey): ReactElement {
    const { background, tone, size } = getKeyStyle(key);
    return (
      <Pressable
        key={key}
        role="button"
        testID={`key-${key}`}
        aria-label={getKeyLabel(key)}
        onPress={() => onKeyPress(key)}
        onLongPress={key === 'backspace' ? () => onKeyPress('clear') : undefined}
        className={`min-h-12 flex-1 items-center justify-center rounded-widget active:opacity-60 ${background}`}
      >
        {key === 'backspace' ? (
          <Icon icon={Delete} size={26} />
        ) : (
          <Text variant="custom" weight="medium" tone={tone} maxFontSizeMultiplier={1.2} className={size}>
            {getKeySymbol(key)}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View className="px-4 pb-3">
      <View className="flex-row border-t border-separator">
        {FUNCTION_ROW.map(renderKey)}
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="muted"
          label={t(isExpanded ? 'fewerFunctions' : 'functions')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <View className="flex-row">{SCIENTIFIC_ROW.map(renderKey)}</View>}
      <View className="gap-2">
        {MAIN_KEY_ROWS.map((row, index) => (
          <View key={index} className="flex-row gap-2" style={{ minHeight: height * ROW_HEIGHT_RATIO }}>
            {row.map(renderKey)}
          </View>
        ))}
      </View>
    </View>
  );
});
