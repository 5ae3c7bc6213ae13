import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { HighlightRange } from '../../domain/names/highlightRanges';
import { HighlightedText } from '../HighlightedText';
import { useTranslator } from '../hooks/useLocalization';
import { Text } from '../Text';
import { getActionProps, type AccessibilityAction } from './accessibility';

export const LONG_PRESS_DURATION_MS = 380;
/** Keeps white text legible on a bright part of the background. */
export const TEXT_SHADOW = '[text-shadow:0_1px_4px_#00000099]';
/** A tile has a fixed height. */
const MAX_FONT_SCALE = 1.25;

export interface TileProps {
  iconSize: number;
  /** `textLine` and `textCell` have no icon. */
  variant?: 'labeled' | 'icon' | 'textLine' | 'textCell';
  highlightRanges?: HighlightRange[];
  actions?: AccessibilityAction[];
  onLongPress?: () => void;
}

interface TileContentProps {
  icon: ReactNode;
  label: string;
  accessibleName?: string;
  hasDot?: boolean;
  onPress: () => void;
}

/** The pressable form of an app, app folder or shortcut. It fills its parent. */
export function Tile({
  icon,
  iconSize,
  label,
  accessibleName = label,
  variant = 'labeled',
  hasDot = false,
  highlightRanges,
  actions = [],
  onPress,
  onLongPress,
}: TileProps & TileContentProps): ReactElement {
  const t = useTranslator('home');
  const pressableProps = {
    ...getActionProps(actions),
    role: 'button',
    'aria-label': hasDot ? t('withNotifications', { name: accessibleName }) : accessibleName,
    delayLongPress: LONG_PRESS_DURATION_MS,
    onPress: () => onPress(),
    onLongPress,
  } as const;

  if (variant === 'textLine' || variant === 'textCell') {
    const isLine = variant === 'textLine';
    return (
      <Pressable
        {...pressableProps}
        className={`flex-1 scale-100 flex-row items-center active:opacity-50 ${isLine ? 'gap-2 pl-[13px]' : 'justify-center px-0.5'}`}
      >
        <Text
          variant="custom"
          numberOfLines={isLine || !label.includes(' ') ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`shrink ${TEXT_SHADOW} ${isLine ? 'tracking-[-0.5px]' : 'text-center'}`}
          style={{ fontSize: Math.round(isLine ? iconSize * 0.43 : Math.max(iconSize * 0.26, 12)) }}
        >
          {label}
        </Text>
        {hasDot && (
          <View
            testID="notification-dot"
            className={`h-1.5 w-1.5 rounded-full bg-cyan ${isLine ? '' : '-mr-1.5 mb-4'}`}
          />
        )}
      </Pressable>
    );
  }
  return (
    <Pressable {...pressableProps} className="flex-1 scale-100 items-center justify-center gap-1.5 active:scale-90">
      <View>
        {icon}
        {hasDot && (
          <View
            testID="notification-dot"
            className="absolute -right-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-background bg-cyan"
          />
        )}
      </View>
      {variant === 'labeled' && (
        <HighlightedText
          text={label}
          ranges={highlightRanges}
          variant="custom"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`max-w-full px-0.5 ${TEXT_SHADOW} ${iconSize < 50 ? 'text-[11px] leading-[14px]' : 'text-[12px] leading-[16px]'}`}
        />
      )}
    </Pressable>
  );
}
